import type { Context } from '../../core/context';
import type { Jobs } from '../../core/jobs';
import { type Crawler, SCHOOLS_AT_ONCE, createCrawler } from './crawler';
import { findDueSchools } from './due';

const SWEEP_MS = 10_000;

/** Keeps every school's site read. A job is never retried, since the next sweep finds what is still due. */
export async function startCrawling(
  context: Context,
  jobs: Jobs,
  crawler: Crawler = createCrawler(context),
): Promise<void> {
  if (context.settings.CRAWL === 'off') return;
  const { signal } = jobs;
  const limits = { concurrency: SCHOOLS_AT_ONCE, expireInSeconds: 900, retryLimit: 0 };
  const queue = await jobs.queue<{ schoolId: string }>('crawl', limits, async ({ schoolId }) => {
    await crawler.crawlSchool(schoolId, { onlyDue: true, signal }).catch((error: unknown) => {
      if (!signal.aborted) throw error;
    });
  });

  jobs.sweep('find-due-sites', SWEEP_MS, async () => {
    const due = await findDueSchools(context.db, context.clock.now());
    await queue.add(
      due.map(({ schoolId, urgency }) => ({ data: { schoolId }, key: `${urgency}:${schoolId}`, priority: urgency })),
    );
  });
}
