import { createHash, randomUUID } from 'node:crypto';
import { type GoogleVerifier, createGoogleVerifier } from '@kayoeru/server/core/google';
import fastify, { type FastifyInstance } from 'fastify';
import { type CryptoKey, type JWTPayload, SignJWT, exportJWK, generateKeyPair } from 'jose';
import { z } from 'zod';
import { ACCOUNT_PAGE } from './google-page';

const CLIENT_ID = 'stand-in.apps.kayoeru.test';
const KEY_HEADER = { alg: 'RS256', kid: 'stand-in' };
const TOKEN_SECONDS = 3600;

/** Makes a good ID token, but for the claims or the key that are given. */
type SignToken = (claims: JWTPayload, key?: CryptoKey) => Promise<string>;

export interface GoogleStandIn {
  /** The real verifier, set to trust this issuer in Google's place. */
  verifier: GoogleVerifier;
  signToken: SignToken;
  close(): Promise<void>;
}

/** An OpenID Connect issuer on loopback that vouches for whatever address is typed into it. */
export async function openGoogleStandIn(): Promise<GoogleStandIn> {
  const { publicKey, privateKey } = await generateKeyPair(KEY_HEADER.alg);
  const app = fastify({ forceCloseConnections: true });

  const signToken: SignToken = (claims, key = privateKey) => {
    const iat = Math.floor(Date.now() / 1000);
    const usual = { iss: app.listeningOrigin, aud: CLIENT_ID, iat, exp: iat + TOKEN_SECONDS, email_verified: true };
    return new SignJWT({ ...usual, ...claims }).setProtectedHeader(KEY_HEADER).sign(key);
  };

  app.get('/keys', async () => ({ keys: [{ ...(await exportJWK(publicKey)), ...KEY_HEADER }] }));
  serveFlows(app, signToken);
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });

  const verifier = createGoogleVerifier([CLIENT_ID], {
    names: [origin],
    keysUrl: `${origin}/keys`,
    authorizationEndpoint: `${origin}/authorize`,
    tokenEndpoint: `${origin}/token`,
  });
  return { verifier, signToken, close: () => app.close() };
}

const Client = z.object({
  client_id: z.literal(CLIENT_ID),
  redirect_uri: z.string().regex(/^(http:\/\/(127\.0\.0\.1|localhost):\d+|jp\.kayoeru\.app:)\//),
});
const Asking = Client.extend({ scope: z.string().includes('openid').includes('email'), state: z.string() });
const Authorization = z.discriminatedUnion('response_type', [
  Asking.extend({ response_type: z.literal('id_token'), nonce: z.string(), code_challenge: z.never().optional() }),
  Asking.extend({ response_type: z.literal('code'), code_challenge: z.string() }),
]);
const Account = z.object({ email: z.string() });
const Exchange = Client.extend({ code: z.string(), code_verifier: z.string() });

/** The web gets its ID token at once. A phone gets a code, which it exchanges under PKCE. */
function serveFlows(app: FastifyInstance, signToken: SignToken): void {
  const grants = new Map<string, { email: string; challenge: string }>();

  app.addContentTypeParser<string>('application/x-www-form-urlencoded', { parseAs: 'string' }, (_, form, done) =>
    done(null, Object.fromEntries(new URLSearchParams(form))),
  );

  app.get('/authorize', (_, reply) => reply.type('text/html; charset=utf-8').send(ACCOUNT_PAGE));

  app.post('/authorize', async (request, reply) => {
    const { redirect_uri: back, state, ...asked } = Authorization.parse(request.query);
    const { email } = Account.parse(request.body);
    if (asked.response_type === 'id_token') {
      const idToken = await signToken({ email, nonce: asked.nonce });
      return reply.redirect(`${back}#${new URLSearchParams({ state, id_token: idToken })}`, 303);
    }
    const code = randomUUID();
    grants.set(code, { email, challenge: asked.code_challenge });
    return reply.redirect(`${back}?${new URLSearchParams({ state, code })}`, 303);
  });

  app.post('/token', async (request, reply) => {
    const { code, code_verifier: verifier } = Exchange.parse(request.body);
    const grant = grants.get(code);
    grants.delete(code);
    if (grant?.challenge !== createHash('sha256').update(verifier).digest('base64url')) {
      return reply.status(400).send({ error: 'invalid_grant' });
    }
    return { token_type: 'Bearer', access_token: randomUUID(), id_token: await signToken({ email: grant.email }) };
  });
}
