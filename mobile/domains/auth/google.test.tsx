import { act, renderHook } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { startNodeService } from '@/test/node-service';
import { clientIdFor, useGooglePrompt } from './google';
import { redirectSystemPath } from './google-redirect';

// expo-auth-session is real here. Only the native modules beneath it are replaced.
jest.mock('expo-web-browser', () => ({ maybeCompleteAuthSession: jest.fn(), openAuthSessionAsync: jest.fn() }));
jest.mock(require.resolve('expo-crypto', { paths: [require.resolve('expo-auth-session')] }), () => {
  const { createHash, randomFillSync } = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomValues: randomFillSync,
    digestStringAsync: async (algorithm, text, { encoding }) => createHash(algorithm).update(text).digest(encoding),
  };
});
const starting = startNodeService(`import { openGoogleStandIn } from '@kayoeru/dev/stand-ins/google';
  process.send((await openGoogleStandIn()).verifier.client);`);
let issuer;
beforeAll(async () => {
  issuer = await starting;
});

async function chooseAccount(url) {
  const headers = { 'content-type': 'application/x-www-form-urlencoded' };
  const reply = await fetch(url, { method: 'POST', headers, body: 'email=hanako@kayoeru.test', redirect: 'manual' });
  return reply.headers.get('location');
}

async function askGoogle(inBrowser) {
  openAuthSessionAsync.mockImplementation(inBrowser);
  const { result } = renderHook(() => useGooglePrompt(issuer, issuer.webClientId));
  await act(async () => {});
  return act(() => result.current());
}

test('a phone exchanges its code for an ID token', async () => {
  const idToken = await askGoogle(async (url) => ({ type: 'success', url: await chooseAccount(url) }));
  expect(JSON.parse(Buffer.from(idToken.split('.')[1], 'base64url')).email).toBe('hanako@kayoeru.test');
});

test.each([
  ['code', 'invalid_grant'],
  ['state', 'state_mismatch'],
])('a reply with the wrong %s is a failure', async (name, code) => {
  const spoil = async (url) => ({ type: 'success', url: (await chooseAccount(url)).replace(`${name}=`, `${name}=x`) });
  await expect(askGoogle(spoil)).rejects.toMatchObject({ code });
});

test('backing out is no failure', async () => {
  expect(await askGoogle(async () => ({ type: 'cancel' }))).toBeNull();
});

test("a build without a client id of its own does not borrow the web's", () => {
  expect(clientIdFor(issuer)).toBeUndefined();
});

test("the router leaves Google's reply alone, and opens a mail's link", () => {
  expect(redirectSystemPath({ path: 'jp.kayoeru.app:/oauthredirect?code=a' })).toBeNull();
  expect(redirectSystemPath({ path: 'kayoeru://sign-in?code=a' })).toBe('kayoeru://sign-in?code=a');
});
