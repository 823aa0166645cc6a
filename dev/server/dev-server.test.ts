import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sitePages } from '@kayoeru/server/domains/crawl/model';
import { eventChanges, events } from '@kayoeru/server/domains/event/model';
import { memos } from '@kayoeru/server/domains/favorite/model';
import { scoreHistories } from '@kayoeru/server/domains/history/model';
import { interviews } from '@kayoeru/server/domains/interview/model';
import { newsItems } from '@kayoeru/server/domains/news/model';
import { examSessions, schools } from '@kayoeru/server/domains/school/model';
import { stations } from '@kayoeru/server/domains/station/model';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { apiClient } from '../testing/api-client';
import { createTestClock } from '../testing/clock';
import { type DevServer, startDevServer } from './assemble';
import { databaseFolderOf, inspectData } from './data';

const IN_MEMORY = {
  listenOn: '127.0.0.1',
  publicHost: '127.0.0.1',
  environment: { PORT: '0', DEV_DATABASE: 'memory' },
};

async function press({ pageUrl }: DevServer, button: string): Promise<any> {
  const response = await fetch(`${pageUrl}/${button}`, { method: 'POST' });
  expect(response.status).toBe(200);
  return response.json();
}

async function signInFamily(server: DevServer) {
  return apiClient(server.publicUrl, (await press(server, 'sign-in/family')).signIn.session.token);
}

describe('with the sample', async () => {
  const clock = createTestClock();
  clock.set('2031-05-12T10:00:00+09:00');
  const server = await startDevServer({ ...IN_MEMORY, clock });
  const { db } = server.context;
  afterAll(server.stop);

  test('the crawler finds on the sites just what the page’s buttons did', async () => {
    await server.jobs.runDue();
    const panel = await (await fetch(`${server.pageUrl}/events`)).text();
    for (const edit of ['fill', 'reopen', 'move']) await press(server, panel.match(`data-post="([^"]+/${edit})"`)![1]!);
    await press(server, 'events/tsukimizaka');
    const counts = () => Promise.all([db.$count(events), db.$count(eventChanges)]);
    const before = await counts();

    await db.update(sitePages).set({ triedAt: new Date(0) });
    await server.jobs.runDue();
    expect(await counts()).toEqual(before);
  });

  test('two months later the crawler has brought events that open that day, and fresh news', async () => {
    clock.set('2031-07-12T18:00:00+09:00');
    await server.jobs.runDue();
    const family = await signInFamily(server);
    const opening = expect.objectContaining({ bookingOpensAt: expect.stringContaining('2031-07-12') });
    expect((await family.get('/events')).body.events).toContainEqual(opening);
    expect((await family.get('/news')).body.news).toContainEqual(
      expect.objectContaining({ publishedAt: '2031-07-12' }),
    );
  });

  test('the family is back after deleting their account', async () => {
    expect((await (await signInFamily(server)).delete('/account')).status).toBe(200);
    expect((await (await signInFamily(server)).get('/favorites')).body.favorites).toHaveLength(6);
  });

  test.each([
    ['this machine', 200, '127.0.0.1', {}],
    ['the local network', 404, '192.0.2.7', {}],
    ['a name that was pointed here', 404, '127.0.0.1', { host: 'elsewhere.example:4700' }],
    ['a tunnel', 404, '127.0.0.1', { 'x-forwarded-for': '192.0.2.7' }],
    ['another site’s form', 404, '127.0.0.1', { origin: 'https://elsewhere.example' }],
  ])('the mailbox and the test logins answer %s with %i', async (_, status, remoteAddress, headers) => {
    const from = { remoteAddress, headers: { host: 'localhost:4700', ...headers } };
    expect((await server.app.inject({ ...from, url: '/dev/mailbox' })).statusCode).toBe(status);
    expect((await server.app.inject({ ...from, url: '/dev/sign-in/teacher', method: 'POST' })).statusCode).toBe(status);
  });

  test('a port that is taken is named before anything is loaded', async () => {
    const environment = { PORT: new URL(server.publicUrl).port };
    await expect(startDevServer({ ...IN_MEMORY, environment })).rejects.toThrow(/Port \d+ is in use/);
  });
});

describe('with a data folder', () => {
  async function folderWith(file: string, table: string) {
    const folder = await mkdtemp(join(tmpdir(), 'kayoeru-data-'));
    onTestFinished(() => rm(folder, { recursive: true }));
    await writeFile(join(folder, file), table);
    return folder;
  }
  async function startOn(dataFolder: string) {
    const server = await startDevServer({ ...IN_MEMORY, dataFolder });
    onTestFinished(server.stop);
    return server;
  }
  const SCHOOLS =
    'id,name,prefecture,type,lat,lng,official_url\nown,本物中学校,tokyo,private,35.61,139.67,https://school.example/';
  const STATIONS = 'id,name,kana,prefecture,lat,lng\nown,本物,ほんもの,tokyo,35.65,139.72';

  test('of schools: they get the sample’s rail, nothing is made up for them, and no site is read', async () => {
    const server = await startOn(await folderWith('schools.csv', SCHOOLS));
    await server.jobs.runDue();

    expect((await (await signInFamily(server)).get('/schools')).body.schools).toMatchObject([
      { id: 'own', fictional: false, commute: { estimated: true } },
    ]);
    for (const table of [examSessions, scoreHistories, events, newsItems, interviews, memos, sitePages]) {
      expect(await server.context.db.select().from(table)).toEqual([]);
    }
  });

  test('of stations: the sample adds its schools and none of its rail', async () => {
    const { db } = (await startOn(await folderWith('stations.csv', STATIONS))).context;
    expect(await db.$count(stations)).toBe(1);
    expect(await db.$count(schools)).toBeGreaterThan(150);
  });

  test('each folder has its own database, and one that is missing is named', async () => {
    const folders = [undefined, await folderWith('schools.csv', SCHOOLS), await folderWith('schools.csv', SCHOOLS)];
    expect(new Set((await Promise.all(folders.map(inspectData))).map(databaseFolderOf)).size).toBe(3);
    await expect(inspectData(join(folders[1]!, 'nowhere'))).rejects.toThrow(/no folder .*nowhere/);
  });
});
