import { openGoogleStandIn } from '@kayoeru/dev/stand-ins/google';
import { apiClient } from '@kayoeru/dev/testing/api-client';
import { startTestServer } from '@kayoeru/dev/testing/server';
import { eq } from 'drizzle-orm';
import { SignJWT, UnsecuredJWT, decodeJwt, generateKeyPair } from 'jose';
import { afterAll, expect, test } from 'vitest';
import { profiles } from '../profile/model';

const google = await openGoogleStandIn();
const server = await startTestServer({ googleVerifier: google.verifier });
afterAll(() => Promise.all([server.close(), google.close()]));

const signIn = (idToken) => server.stranger.post('/auth/google', { idToken });

test('a verified address gets a parent account', async () => {
  const { token } = (await signIn(await google.signToken({ email: 'new@kayoeru.test', role: 'teacher' }))).body;
  const { body } = await apiClient(server.url, token).get('/profile');
  expect(body).toMatchObject({ email: 'new@kayoeru.test', role: 'parent' });
});

test('an address that signed in by mail is the same account', async () => {
  const { id } = await server.signIn({ email: 'hanako@kayoeru.test' });
  expect((await signIn(await google.signToken({ email: 'Hanako@Kayoeru.test' }))).body.userId).toBe(id);
});

const email = 'refused@kayoeru.test';
const goodClaims = decodeJwt(await google.signToken({ email }));
const { privateKey: otherKey } = await generateKeyPair('RS256');

test.each(
  Object.entries({
    'the wrong audience': () => google.signToken({ email, aud: 'another-app' }),
    'the wrong issuer': () => google.signToken({ email, iss: 'https://issuer.kayoeru.test' }),
    'the wrong key': () => google.signToken({ email }, otherKey),
    'an unpublished key': () => new SignJWT(goodClaims).setProtectedHeader({ alg: 'RS256', kid: 'x' }).sign(otherKey),
    'no signature': () => new UnsecuredJWT(goodClaims).encode(),
    'a past expiry': () => google.signToken({ email, exp: goodClaims.iat - 1 }),
    'no expiry': () => google.signToken({ email, exp: undefined }),
    'an unverified address': () => google.signToken({ email, email_verified: false }),
    'no word on its address': () => google.signToken({ email, email_verified: undefined }),
    'no address': () => google.signToken({}),
    'no form at all': () => 'hello',
  }),
)('a token with %s is refused', async (_, makeToken) => {
  expect(await signIn(await makeToken())).toMatchObject({ status: 401, body: { code: 'google_refused' } });
  expect(await server.db.$count(profiles, eq(profiles.email, email))).toBe(0);
});

test('keys that cannot be fetched are a failure, and no verdict on the token', async () => {
  const unreachable = await openGoogleStandIn();
  const idToken = await unreachable.signToken({ email });
  await unreachable.close();
  await expect(unreachable.verifier.verify(idToken)).rejects.toThrow('cannot be fetched');
});
