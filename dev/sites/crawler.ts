import { type Crawler, type CrawlerOptions, createCrawler } from '@kayoeru/server/domains/crawl/crawler';

/** The real crawler, kept to the sites on loopback even when real schools are loaded, and not waiting between them. */
export function createSiteCrawler(parts: Parameters<typeof createCrawler>[0], options?: CrawlerOptions): Crawler {
  return createCrawler(parts, { pauseMs: 0, ...options, onlyAllowedHosts: true });
}
