import { once } from 'node:events';
import { type IncomingMessage, type RequestListener, createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { readSiteStatuses } from '@kayoeru/server/domains/crawl/site-status';
import { events } from '@kayoeru/server/domains/event/model';
import { favorites } from '@kayoeru/server/domains/favorite/model';
import { newsItems } from '@kayoeru/server/domains/news/model';
import { schools } from '@kayoeru/server/domains/school/model';
import { eq } from 'drizzle-orm';
import { onTestFinished } from 'vitest';
import { createSiteCrawler } from '../sites/crawler';
import { addSchool } from './rows';
import type { TestServer } from './server';

export type TestPage = string | Buffer | RequestListener;

export function answer(status: number, headers: Record<string, string> = {}, body: string | Buffer = ''): TestPage {
  return (_, response) => response.writeHead(status, headers).end(body);
}

/** A site on loopback for the length of a test. Change `pages` to change it. */
export async function serveSite(pages: Record<string, TestPage>) {
  const requests: IncomingMessage[] = [];
  const server = createServer((request, response) => {
    requests.push(request);
    const page = pages[request.url?.split('?')[0] ?? ''] ?? answer(404);
    if (typeof page === 'function') page(request, response);
    else response.end(page);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { pages, requests, host, url: `http://${host}`, paths: () => requests.map(({ url }) => url) };
}

/** A school with a site of its own, and a parent who follows it. */
export async function addSchoolWithSite(
  server: TestServer,
  pages: Record<string, TestPage>,
  otherHosts: string[] = [],
) {
  const { db, context } = server;
  const site = await serveSite(pages);
  const { id } = await addSchool(db, { name: '青葉中学校', officialUrl: `${site.url}/` });
  const parent = await server.signIn();
  await db.insert(favorites).values({ userId: parent.id, schoolId: id, createdAt: new Date(0) });
  const settings = { CRAWL: 'on' as const, CRAWL_ALLOW_HOSTS: [site.host, ...otherHosts] };
  let heard = 0;

  return {
    ...site,
    id,
    parent,
    settings,
    crawl: (timeoutMs = 60_000) => createSiteCrawler({ ...context, settings }, { timeoutMs }).crawlSchool(id),
    events: () => db.select().from(events).where(eq(events.schoolId, id)).orderBy(events.startsAt),
    news: () => db.select().from(newsItems).where(eq(newsItems.schoolId, id)).orderBy(newsItems.publishedAt),
    status: async () => (await readSiteStatuses(db, eq(schools.id, id)))[0],
    /** The kinds of notification that the parent has had since the last call. */
    async newNotifications(): Promise<string[]> {
      await server.runJobs();
      const { notifications } = (await parent.get('/notifications')).body;
      const fresh = notifications.toReversed().slice(heard);
      heard = notifications.length;
      return fresh.map(({ kind }: { kind: string }) => kind);
    },
  };
}

export const HOME = '<a href="/events">学校説明会</a><a href="/news">お知らせ</a>';

/** A table of events, from rows of "name|date|venue|seats". */
export function schedule(...rows: string[]): string {
  const body = rows.map((row) => `<tr><td>${row.replaceAll('|', '<td>')}`).join('');
  return `<h1>イベント</h1><table><tr><th>名称<th>日時<th>会場<th>状況${body}</table>`;
}

/** A list of news, from rows of "date|title|link". */
export function newsList(...rows: string[]): string {
  const items = rows
    .map((row) => row.split('|'))
    .map(([date, title, link]) => `<li>${date} <a href="${link}">${title}</a>`);
  return `<h1>お知らせ</h1><ul>${items.join('')}</ul>`;
}
