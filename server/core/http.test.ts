import { openEmbeddedDatabase } from '@kayoeru/dev/stand-ins/embedded-database';
import { apiClient } from '@kayoeru/dev/testing/api-client';
import { startTestServer } from '@kayoeru/dev/testing/server';
import { afterAll, describe, expect, test } from 'vitest';
import { profiles } from '../domains/profile/model';
import { createLog } from './log';

const LIMIT = 5;
const lines: string[] = [];
const log = createLog('debug', { write: (line) => lines.push(line) });
const database = await openEmbeddedDatabase();
const serve = (environment) =>
  startTestServer({
    database: { ...database, close: async () => {} },
    log,
    environment: { REQUESTS_PER_MINUTE: String(LIMIT), ...environment },
  });
const proxied = await serve({ PUBLIC_URL: 'https://kayoeru.test' });
const exposed = await serve({ TRUST_PROXY: '192.0.2.1' });
afterAll(async () => {
  await Promise.all([proxied.close(), exposed.close()]);
  await database.close();
});

const from = (address: string) => ({ 'x-forwarded-for': address });

async function statusesOf(call: (n: number) => Promise<{ status: number }>) {
  const statuses = [];
  for (let n = 0; n <= LIMIT; n++) statuses.push((await call(n)).status);
  return statuses;
}
const thenRefused = (status: number) => [...Array.from({ length: LIMIT }, () => status), 429];

describe('the request limit', () => {
  test('holds a stranger who makes up tokens and addresses, and spares the neighbours', async () => {
    const guess = (n) =>
      apiClient(proxied.url, `guess-${n}`).get('/events', undefined, from(`10.0.0.${n}, 203.0.113.1`));
    expect(await statusesOf(guess)).toEqual(thenRefused(401));

    expect((await proxied.stranger.get('/events', undefined, from('203.0.113.2'))).status).toBe(401);
    expect((await (await proxied.signIn()).get('/events', undefined, from('203.0.113.1'))).status).toBe(200);
    expect((await proxied.stranger.get('/health', undefined, from('203.0.113.1'))).status).toBe(200);
  });

  test('counts an IPv6 network as one client', async () => {
    const call = (n) => proxied.stranger.get('/unsubscribe/none', undefined, from(`2001:db8::${n}`));
    expect(await statusesOf(call)).toEqual(thenRefused(404));
  });

  test('believes no forwarded address but those of a trusted proxy', async () => {
    const call = (n) => exposed.stranger.get('/events', undefined, from(`198.51.100.${n}`));
    expect(await statusesOf(call)).toEqual(thenRefused(401));
  });

  test('follows a user to another server, and says when to come back', async () => {
    const user = await proxied.signIn();
    let shared = 0;
    await database.listen(
      'requests_counted',
      (notice) => (shared += new Map(JSON.parse(notice).counts).get(user.id) ?? 0),
    );
    expect(await statusesOf(() => user.get('/events'))).toEqual(thenRefused(200));
    await expect.poll(() => shared).toBe(LIMIT + 1);

    const { status, headers, body } = await apiClient(exposed.url, user.token).get('/events');
    expect([status, body.code]).toEqual([429, 'too_many_requests']);
    expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
  });
});

test('replies carry security headers, and ask for https only where the site has it', async () => {
  const [secure, plain] = await Promise.all([proxied, exposed].map(({ stranger }) => stranger.get('/health')));
  expect(Object.fromEntries(secure.headers)).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': expect.stringContaining("script-src 'self';"),
    'referrer-policy': 'no-referrer',
    'strict-transport-security': expect.stringContaining('max-age'),
    'x-content-type-options': 'nosniff',
  });
  expect(plain.headers.has('strict-transport-security')).toBe(false);
  expect(plain.headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
});

test('a request with no body may name a content type', async () => {
  const user = await proxied.signIn();
  const form = { 'content-type': 'application/x-www-form-urlencoded' };
  const json = { 'content-type': 'application/json' };
  expect((await user.post('/calendar-subscription', undefined, form)).status).toBe(200);
  expect((await user.put('/profile', undefined, json)).body.code).toBe('invalid_request');
  expect((await user.delete('/account', undefined, json)).status).toBe(200);
});

test('the log names routes and causes, and holds no token or address', async () => {
  const user = await proxied.signIn();
  const link = new URL((await user.post('/calendar-subscription')).body.url);
  await fetch(`${proxied.url}${link.pathname}`, { headers: from('203.0.113.9') });
  await fetch(`${proxied.url}/sign-in?code=sign-in-secret`);
  const duplicate = proxied.db.insert(profiles).values({ email: user.email, pushToken: 'push-secret' });
  await duplicate.catch((err) => log.error({ err }, 'Not stored'));
  log.error({ err: Object.assign(new Error(`550 <${user.email}> unknown`), { rejected: [user.email] }) }, 'Not sent');

  const written = lines.join('');
  for (const shown of ['/api/calendars/:token/kayoeru.ics', 'violates unique constraint', '550 <[address]> unknown']) {
    expect(written).toContain(shown);
  }
  const secrets = [user.token, user.email, link.pathname.split('/')[3], 'sign-in-secret', 'push-secret', '203.0.113.'];
  for (const secret of secrets) expect(written).not.toContain(secret);
});
