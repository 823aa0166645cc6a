import { once } from 'es-toolkit';
import type { Context } from '../../core/context';
import type { ServerSettings } from '../../core/settings';
import { findDuePages } from './due';
import { withSiteLease } from './lease';
import type { SitePage } from './model';
import { readSite, saveWalk } from './repository';

export const SCHOOLS_AT_ONCE = 8;

export interface CrawlerOptions {
  /** The least wait between two requests to a host. 0 turns all waits off. */
  pauseMs?: number;
  timeoutMs?: number;
  /** Reads no host but those of `CRAWL_ALLOW_HOSTS`. */
  onlyAllowedHosts?: boolean;
}

export interface Crawler {
  /** Reads a school's site, stores what it says, and gives the state of its pages. */
  crawlSchool(schoolId: string, options?: { onlyDue?: boolean; signal?: AbortSignal }): Promise<SitePage[]>;
}

interface CrawlerParts extends Pick<Context, 'db' | 'clock' | 'log'> {
  settings: Pick<ServerSettings, 'CRAWL' | 'CRAWL_ALLOW_HOSTS'> & { PUBLIC_URL?: string };
}

export function refuseIfOff({ CRAWL }: Pick<ServerSettings, 'CRAWL'>): void {
  if (CRAWL === 'off') throw new Error('No site is read while CRAWL is off.');
}

export function createCrawler(parts: CrawlerParts, options: CrawlerOptions = {}): Crawler {
  const { db, clock, settings } = parts;
  // The HTTP client and the reader are loaded on first use, so that the server starts without them.
  const loadFetcher = once(async () =>
    (await import('./fetcher')).createFetcher(clock, {
      userAgent: `Kayoeru/1.0 (school events for families${settings.PUBLIC_URL ? `; +${settings.PUBLIC_URL}` : ''})`,
      allowedHosts: settings.CRAWL_ALLOW_HOSTS,
      pauseMs: 1000,
      timeoutMs: 20_000,
      onlyAllowedHosts: false,
      ...options,
    }),
  );

  return {
    crawlSchool: async (schoolId, { onlyDue, signal } = {}) => {
      refuseIfOff(settings);
      const [fetch, { walkSite }] = await Promise.all([loadFetcher(), import('./site-walk')]);
      return withSiteLease(parts, schoolId, signal, async () => {
        const site = await readSite(db, schoolId);
        const due = onlyDue ? await findDuePages(db, schoolId, clock.now()) : site.pages;
        const isDue = (page: SitePage): boolean => due.some(({ url, kind }) => url === page.url && kind === page.kind);
        const walk = await walkSite(site, { fetch, clock, isDue, signal });
        await saveWalk(db, site, walk, clock.now());
        return walk.pages;
      });
    },
  };
}
