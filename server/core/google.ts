import type { GoogleClient } from '@kayoeru/contract/auth';
import { EmailAddress } from '@kayoeru/contract/input';
import { type JWTVerifyGetKey, createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { z } from 'zod';

export interface GoogleVerifier {
  /** Null where Google sign-in is not set up. */
  client: GoogleClient | null;
  /** Gives the verified address in a Google ID token, or null if the token is not to be trusted. */
  verify(idToken: string): Promise<string | null>;
}

interface Issuer extends Omit<GoogleClient, 'webClientId'> {
  /** What its tokens may have as `iss`. */
  names: string[];
  keysUrl: string;
}

const GOOGLE: Issuer = {
  names: ['https://accounts.google.com', 'accounts.google.com'],
  keysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

const VerifiedAddress = z.object({ email: EmailAddress, email_verified: z.literal(true) });

/** Trusts tokens that were made for one of the clients. The first of them is the web app's. */
export function createGoogleVerifier(clientIds: string[], issuer: Issuer = GOOGLE): GoogleVerifier {
  const [webClientId] = clientIds;
  if (webClientId === undefined) return { client: null, verify: () => Promise.resolve(null) };

  const { names, keysUrl, ...endpoints } = issuer;
  const keys = publishedKeys(keysUrl);
  const rules = { algorithms: ['RS256'], issuer: names, audience: clientIds, requiredClaims: ['exp'] };
  return {
    client: { ...endpoints, webClientId },
    verify: async (idToken) => {
      try {
        const { payload } = await jwtVerify(idToken, keys, rules);
        return VerifiedAddress.safeParse(payload).data?.email ?? null;
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    },
  };
}

/** Keys that cannot be fetched are our failure, and must not pass for a bad token. */
function publishedKeys(url: string): JWTVerifyGetKey {
  const keyFor = createRemoteJWKSet(new URL(url));
  return (header, token) =>
    keyFor(header, token).catch((cause: unknown) => {
      if (cause instanceof errors.JWKSNoMatchingKey || cause instanceof errors.JWKSMultipleMatchingKeys) throw cause;
      throw new Error(`The signing keys at ${url} cannot be fetched.`, { cause });
    });
}
