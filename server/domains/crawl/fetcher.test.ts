import { gzipSync } from 'node:zlib';
import { createTestClock } from '@kayoeru/dev/testing/clock';
import { type TestPage, answer, serveSite } from '@kayoeru/dev/testing/site';
import { expect, test } from 'vitest';
import { createFetcher } from './fetcher';

const UNKNOWN = { etag: null, lastModified: null };

async function setUp(pages: Record<string, TestPage>, rules = {}) {
  const site = await serveSite(pages);
  const clock = createTestClock();
  clock.set('2027-04-15T12:00:00+09:00');
  const fetch = createFetcher(clock, {
    userAgent: 'Kayoeru/1.0',
    allowedHosts: [site.host],
    onlyAllowedHosts: false,
    pauseMs: 0,
    timeoutMs: 60_000,
    ...rules,
  });
  return { site, clock, fetch, get: (path: string) => fetch(site.url + path, UNKNOWN) };
}

test('robots.txt is obeyed, after a redirect too, and kept for a day', async () => {
  const { site, clock, get } = await setUp({
    '/robots.txt': 'User-agent: Kayoeru\nDisallow: /b',
    '/a': 'a',
    '/c': answer(301, { location: '/b' }),
  });
  await get('/a');
  await expect(get('/b')).rejects.toThrow(/robots/);
  await expect(get('/c')).rejects.toThrow(/robots/);
  clock.set('2027-04-16T12:00:00+09:00');
  await get('/a');
  expect(site.paths()).toEqual(['/robots.txt', '/a', '/c', '/robots.txt', '/a']);
});

test.each<[string, TestPage]>([
  ['answers 503', answer(503)],
  ['hangs up', (request) => request.destroy()],
])('a robots.txt that %s allows nothing until it answers 4xx', async (_, robots) => {
  const { site, get } = await setUp({ '/robots.txt': robots, '/a': 'a' });
  await expect(get('/a')).rejects.toThrow(/503|hang up/);
  site.pages['/robots.txt'] = answer(403);
  await get('/a');
  expect(site.paths()).toEqual(['/robots.txt', '/robots.txt', '/a']);
});

test('it names itself, and asks only for what has changed', async () => {
  const validators = { etag: '"1"', 'last-modified': 'Thu, 01 Apr 2027 00:00:00 GMT' };
  const { site, fetch, get } = await setUp({ '/a': answer(200, validators) });
  const first = await get('/a');
  site.pages['/a'] = answer(304);
  expect(await fetch(`${site.url}/a`, first ?? UNKNOWN)).toBeNull();
  expect(site.requests.at(-1)?.headers).toMatchObject({
    'user-agent': 'Kayoeru/1.0',
    'if-none-match': '"1"',
    'if-modified-since': validators['last-modified'],
  });
});

test('a host gets one request at a time, with a pause between', async () => {
  const gaps: number[] = [];
  let endedAt = -Infinity;
  const slow: TestPage = (_, response) => {
    gaps.push(performance.now() - endedAt);
    endedAt = Infinity;
    setTimeout(() => {
      endedAt = performance.now();
      response.end();
    }, 20);
  };
  const { get } = await setUp({ '/a': slow }, { pauseMs: 50 });
  await Promise.all([get('/a'), get('/a'), get('/a')]);
  expect(Math.min(...gaps)).toBeGreaterThan(40);
});

test('Retry-After pauses the whole host', async () => {
  const { site, clock, get } = await setUp({ '/a': answer(429, { 'retry-after': '600' }), '/b': 'b' });
  await expect(get('/a')).rejects.toMatchObject({ retryAt: new Date('2027-04-15T12:10:00+09:00') });
  await expect(get('/b')).rejects.toThrow(/pause/);
  clock.set('2027-04-15T12:10:00+09:00');
  await get('/b');
  expect(site.paths()).toEqual(['/robots.txt', '/a', '/b']);
});

test.each<[string, TestPage, RegExp]>([
  ['a loop of redirects', answer(302, { location: '/a' }), /more than 5/],
  ['a redirect off the web', answer(302, { location: 'data:text/html,a' }), /no web address/],
  [
    'a small file that unpacks to a huge one',
    answer(200, { 'content-encoding': 'gzip' }, gzipSync(Buffer.alloc(11 * 1024 * 1024))),
    /exceeded/,
  ],
])('%s is refused', async (_, page, reason) => {
  await expect((await setUp({ '/a': page })).get('/a')).rejects.toThrow(reason);
});

test('a page that never ends runs out of time', async () => {
  const { get } = await setUp({ '/a': (_, response) => response.write('a') }, { timeoutMs: 200 });
  await expect(get('/a')).rejects.toThrow(/No answer/);
});

test('a private address is refused unless it is listed: by number, by name and after a redirect', async () => {
  const hidden = await serveSite({ '/': 'secret' });
  const { fetch, get } = await setUp({ '/a': answer(302, { location: `${hidden.url}/` }) });
  await expect(fetch(hidden.url, UNKNOWN)).rejects.toThrow(/private/);
  await expect(fetch(hidden.url.replace('127.0.0.1', 'localhost'), UNKNOWN)).rejects.toThrow(/private/);
  await expect(get('/a')).rejects.toThrow(/private/);
  expect(hidden.requests).toEqual([]);
});

test('a confined fetcher does not even try a host that is not listed', async () => {
  const { get } = await setUp({}, { allowedHosts: [], onlyAllowedHosts: true });
  await expect(get('/')).rejects.toThrow(/CRAWL_ALLOW_HOSTS/);
});
