export interface GoogleVerifier {
  /** Gives the verified address in a Google ID token, or null if the token is not to be trusted. */
  verify(idToken: string): Promise<string | null>;
}

export function createGoogleVerifier(_clientIds: readonly string[]): GoogleVerifier {
  return { verify: () => Promise.resolve(null) }; // UNBUILT
}
