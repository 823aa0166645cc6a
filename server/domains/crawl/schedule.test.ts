import { createSiteCrawler } from '@kayoeru/dev/sites/crawler';
import { startTestServer } from '@kayoeru/dev/testing/server';
import { HOME, addSchoolWithSite, answer, newsList, schedule } from '@kayoeru/dev/testing/site';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { openJobs } from '../../core/jobs';
import { favorites } from '../favorite/model';
import { schools } from '../school/model';
import { sources } from './model';
import { startCrawling } from './schedule';

const server = await startTestServer();
afterAll(() => server.close());

async function setUp(seats: string, CRAWL: 'on' | 'off' = 'on') {
  server.clock.set('2027-04-15T12:00:00+09:00');
  await server.db.delete(schools);
  const pages = {
    '/': HOME,
    '/events': schedule(`学校説明会|6月12日(土)||${seats}`),
    '/news': newsList('2027.01.08|始業式を行いました|/n/1'),
  };
  const school = await addSchoolWithSite(server, pages);
  const context = { ...server.context, settings: { ...server.context.settings, ...school.settings, CRAWL } };
  const jobs = await openJobs(context);
  onTestFinished(() => jobs.stop());
  await startCrawling(context, jobs, createSiteCrawler(context));

  /** The pages that are read when the clock reaches a time in April. */
  async function readAt(time: string) {
    server.clock.set(`2027-04-${time}:00+09:00`);
    await jobs.runDue();
    return school.requests
      .splice(0)
      .map(({ url }) => url)
      .filter((path) => path !== '/robots.txt')
      .join(' ');
  }
  return { school, readAt, first: await readAt('15T12:00') };
}

test('a favourite’s pages are read hourly and before the digest', async () => {
  const { readAt, first } = await setUp('受付中');
  expect(first).toBe('/ /events /news');
  expect(await readAt('15T12:59')).toBe('');
  expect(await readAt('15T13:00')).toBe('/events /news');
  expect(await readAt('16T06:30')).toBe('/events /news');
  expect(await readAt('16T06:40')).toBe('/events /news');
  expect(await readAt('16T06:55')).toBe('');
});

test('other schools are read daily, and a new source at once', async () => {
  const { school, readAt } = await setUp('満席');
  await server.db.delete(favorites);
  expect(await readAt('16T11:59')).toBe('');
  expect(await readAt('16T12:00')).toBe('/ /events /news');
  await server.db.insert(sources).values({ schoolId: school.id, kind: 'events', url: `${school.url}/chosen` });
  expect(await readAt('16T12:01')).toBe('/chosen');
});

test('a full event is watched every two minutes while someone wants its seats', async () => {
  const { school, readAt } = await setUp('満席');
  expect(await readAt('15T12:01')).toBe('');
  expect(await readAt('15T12:02')).toBe('/events');
  await school.parent.put(`/event-prefs/${(await school.events())[0]?.id}`, { notify: false });
  expect(await readAt('15T12:04')).toBe('');
});

test('a failing page is tried less and less often, and never before its Retry-After', async () => {
  const { school, readAt } = await setUp('満席');
  school.pages['/events'] = answer(500);
  const tries = [];
  for (const minute of ['02', '04', '06', '08', '12']) tries.push(await readAt(`15T12:${minute}`));
  expect(tries).toEqual(['/events', '/events', '', '/events', '']);

  school.pages['/events'] = answer(503, { 'retry-after': '1800' });
  expect(await readAt('15T12:16')).toBe('/events');
  expect(await readAt('15T12:45')).toBe('');
  expect(await readAt('15T12:46')).toBe('/events');
});

test('two crawls of one school at once add each event once', async () => {
  const { school } = await setUp('', 'off');
  await Promise.all([school.crawl(), school.crawl()]);
  expect(await school.events()).toHaveLength(1);
});

test('nothing is read while CRAWL is off', async () => {
  expect((await setUp('満席', 'off')).first).toBe('');
});
