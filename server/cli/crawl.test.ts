import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runKayoeru } from '@kayoeru/dev/testing/command';
import { pdfOf } from '@kayoeru/dev/testing/pdf';
import { startPostgres } from '@kayoeru/dev/testing/postgres';
import { hasPostgres } from '@kayoeru/dev/testing/requirements';
import { addSchool } from '@kayoeru/dev/testing/rows';
import { HOME, answer, schedule, serveSite } from '@kayoeru/dev/testing/site';
import { expect, onTestFinished, test } from 'vitest';
import { createLog } from '../core/log';
import { openPostgres } from '../core/postgres';

test.each([
  ['HTML', schedule('学校説明会|6月12日(土) 14:00|講堂|満席')],
  ['PDF', pdfOf([['学校説明会', '6月12日(土) 14:00', '講堂', '満席']])],
])('read-page prints a saved %s page as JSON, with no database', async (_, page) => {
  const folder = await mkdtemp(join(tmpdir(), 'kayoeru-page-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, 'page'), page);
  const { stdout } = await runKayoeru(['read-page', join(folder, 'page'), '--seen-on', '2027-04-15'], {
    TZ: 'America/Los_Angeles',
  });
  expect(JSON.parse(stdout)).toMatchObject({
    events: [
      {
        title: '学校説明会',
        type: 'info_session',
        startsAt: '2027-06-12T14:00:00+09:00',
        venue: '講堂',
        bookingUrl: null,
        capacityStatus: 'full',
      },
    ],
    news: [],
  });
});

test.skipIf(!hasPostgres())('crawl reports its progress, and status what came of it', async () => {
  const postgres = await startPostgres();
  onTestFinished(() => postgres.remove());
  const nextYear = new Date().getFullYear() + 1;
  const site = await serveSite({
    '/': HOME,
    '/events': schedule(`学校説明会|${nextYear}年6月12日||`, '見学会|2月30日||'),
    '/news': answer(500),
  });
  const settings = { DATABASE_URL: await postgres.createDatabase(), CRAWL_ALLOW_HOSTS: site.host };
  const database = await openPostgres(settings.DATABASE_URL, createLog('silent'));
  await addSchool(database.db, { name: '青葉中学校', officialUrl: site.url });
  await addSchool(database.db);
  await database.close();

  expect(await runKayoeru(['crawl'], settings)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('CRAWL is off'),
  });
  expect(site.requests).toEqual([]);
  expect((await runKayoeru(['crawl', '--school', 'nowhere'], { ...settings, CRAWL: 'on' })).stderr).toContain(
    'nowhere',
  );
  expect((await runKayoeru(['crawl'], { ...settings, CRAWL: 'on' })).stdout).toContain(
    '[1/1] 青葉中学校: 3 pages, 2 ok, 1 failing',
  );

  const { stdout } = await runKayoeru(['status'], settings);
  for (const line of [
    /last failure: .* HTTP 500/,
    /unsure: "2月30日"/,
    /1 with no URL/,
    /Coming events: 1/,
    /Waiting jobs/,
  ]) {
    expect(stdout).toMatch(line);
  }
});
