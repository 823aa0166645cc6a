/** The reply to any of the page's buttons. */
export interface Outcome {
  message: string;
  signIn?: { session: { token: string; userId: string }; path: string };
}
