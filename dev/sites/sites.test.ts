import { readSiteStatuses } from '@kayoeru/server/domains/crawl/site-status';
import { eventChanges, events } from '@kayoeru/server/domains/event/model';
import { newsItems } from '@kayoeru/server/domains/news/model';
import { readPage } from '@kayoeru/server/domains/page/read-page';
import { schools } from '@kayoeru/server/domains/school/model';
import { inArray } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { eventsOf } from '../sample/events';
import { loadSample } from '../sample/load';
import { newsOf } from '../sample/news';
import { SAMPLE_SCHOOLS } from '../sample/schools';
import { startTestServer } from '../testing/server';
import { createSiteCrawler } from './crawler';
import { LAYOUTS } from './layouts';
import { renderPage } from './pages';
import { startSchoolSites } from './server';

const contentAt = (now: Date) => (id: string) => ({
  name: '月見坂中学校',
  events: eventsOf(id, now),
  news: newsOf(id, now),
});

test.each(LAYOUTS)('the $name layout is read back in full, in every month', async (layout) => {
  const url = 'https://school.example/';
  for (let month = 1; month <= 12; month++) {
    const seenOn = `2027-${String(month).padStart(2, '0')}-15`;
    const content = contentAt(new Date(seenOn))('tsukimizaka');
    const read = (path: string) => {
      const page = renderPage({ ...content, url, layout, hue: 0, motto: '' }, path)?.source ?? '';
      return readPage(Buffer.from(page), { url: url + path, seenOn, charset: 'utf-8' });
    };
    expect(await read('events/')).toMatchObject({
      events: content.events.map(({ key, ...event }) => ({
        ...event,
        audience: event.audience?.replace('〜', '～'),
        bookingUrl: `${url}booking/${key}`,
      })),
      news: [],
      doubts: [],
    });
    expect(await read('news/')).toMatchObject({
      events: [],
      news: content.news.map(({ key, title, publishedAt }) => ({ title, publishedAt, url: `${url}news/${key}` })),
    });
  }
});

test('crawling the sample’s sites confirms what the sample holds, and changes nothing', async () => {
  const now = new Date('2027-05-10T12:00:00+09:00');
  const sites = await startSchoolSites({ contentOf: contentAt(now) });
  const server = await startTestServer({ environment: { CRAWL: 'on', CRAWL_ALLOW_HOSTS: sites.allowHosts.join() } });
  onTestFinished(() => server.close().then(() => sites.close()));
  const { db } = server;
  server.clock.set(now);
  await loadSample(db, { now, siteOf: sites.urlOf });
  const counts = () => Promise.all([events, newsItems, eventChanges].map((table) => db.$count(table)));
  const before = await counts();

  const crawler = createSiteCrawler(server.context);
  const ids = SAMPLE_SCHOOLS.slice(0, 16).map(({ id }) => id);
  for (const id of ids) await crawler.crawlSchool(id);

  expect(await counts()).toEqual(before);
  const ok = { state: 'ok', lastSuccessAt: '2027-05-10T12:00:00+09:00' };
  expect(await readSiteStatuses(db, inArray(schools.id, ids))).toMatchObject(ids.map(() => ({ events: ok, news: ok })));
});
