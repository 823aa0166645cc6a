import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import Encoding from 'encoding-japanese';
import { fastify } from 'fastify';
import { chanceFor } from '../sample/chance';
import type { SiteContent } from './content';
import { LAYOUTS } from './layouts';
import { type Site, renderFeed, renderPage } from './pages';

export interface SchoolSites {
  /** Ends in a slash. */
  urlOf: (schoolId: string) => string;
  /** For `CRAWL_ALLOW_HOSTS`. */
  allowHosts: string[];
  close(): Promise<void>;
}

interface SitesOptions {
  port?: number;
  /** Asked at every request, so a site changes as soon as its content does. */
  contentOf: (schoolId: string) => SiteContent | undefined;
}

const MOTTOES = [
  '自ら問い、ともに学ぶ。',
  '好きが、未来をひらく。',
  'のびやかに、たくましく。',
  '六年間で、世界とつながる。',
];

/** Serves a site for each sample school on loopback. A school's id settles its layout and colour. */
export async function startSchoolSites({ port = 0, contentOf }: SitesOptions): Promise<SchoolSites> {
  const app = fastify({ forceCloseConnections: true });
  const style = await readFile(new URL('site.css', import.meta.url));
  app.get('/site.css', (_, reply) => reply.type('text/css').send(style));
  app.get('/robots.txt', () => 'User-agent: *\nDisallow: /*/booking/\n');
  app.get<{ Params: { schoolId: string; '*': string } }>('/:schoolId/*', ({ params, headers }, reply) => {
    const content = contentOf(params.schoolId);
    const file = content && fileOf(siteOf(params.schoolId, urlOf(params.schoolId), content), params['*']);
    if (!file) return reply.code(404).send('ページが見つかりません。');
    const etag = `"${hash('sha1', file.bytes)}"`;
    return headers['if-none-match'] === etag
      ? reply.code(304).send()
      : reply.header('etag', etag).type(file.type).send(file.bytes);
  });

  const origin = await app.listen({ host: '127.0.0.1', port });
  function urlOf(schoolId: string): string {
    return `${origin}/${encodeURIComponent(schoolId)}/`;
  }
  return { urlOf, allowHosts: [new URL(origin).host], close: () => app.close() };
}

function siteOf(schoolId: string, url: string, content: SiteContent): Site {
  const chance = chanceFor(schoolId, 'site');
  return { ...content, url, layout: chance.pick(LAYOUTS), hue: chance.integer(0, 359), motto: chance.pick(MOTTOES) };
}

function fileOf(site: Site, path: string): { type: string; bytes: Buffer } | undefined {
  const { charset, hasFeed } = site.layout;
  if (path === 'feed.xml' && hasFeed) return { type: 'application/rss+xml', bytes: Buffer.from(renderFeed(site)) };
  const page = renderPage(site, path)?.source;
  if (!page) return undefined;
  const bytes =
    charset === 'UTF-8'
      ? Buffer.from(page)
      : Buffer.from(Encoding.convert(page, { from: 'UNICODE', to: 'SJIS', type: 'array', fallback: 'html-entity' }));
  return { type: `text/html; charset=${charset}`, bytes };
}
