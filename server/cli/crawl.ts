import { Command } from 'commander';
import { limitAsync } from 'es-toolkit';
import { systemClock } from '../core/clock';
import { createLog } from '../core/log';
import { CrawlSettings, ServerSettings, readSettings } from '../core/settings';
import { SCHOOLS_AT_ONCE, createCrawler, refuseIfOff } from '../domains/crawl/crawler';
import { describePage, summarisePages } from '../domains/crawl/report';
import { listSchoolsToRead } from '../domains/crawl/repository';
import { withDatabase } from './database';

const Settings = CrawlSettings.extend({ PUBLIC_URL: ServerSettings.shape.PUBLIC_URL.optional() });

export const crawlCommand = new Command('crawl')
  .description("Read schools' sites now.")
  .option('--school <id>', 'only this school, with every page listed')
  .action(async (options: { school?: string }) => {
    const settings = readSettings(Settings);
    refuseIfOff(settings);
    await withDatabase(async ({ db }) => {
      const crawler = createCrawler({ db, settings, clock: systemClock, log: createLog('warn') });
      const schools = await listSchoolsToRead(db, options.school);
      let done = 0;
      const crawl = limitAsync(async ({ id, name }: (typeof schools)[number]) => {
        const pages = await crawler.crawlSchool(id);
        console.log(`[${++done}/${schools.length}] ${name}: ${summarisePages(pages)}`);
        for (const page of pages) if (options.school ?? page.failuresInARow > 0) console.log(describePage(page));
        return pages;
      }, SCHOOLS_AT_ONCE);
      const pages = await Promise.all(schools.map((school) => crawl(school)));
      console.log(`In all: ${summarisePages(pages.flat())}`);
    });
  });
