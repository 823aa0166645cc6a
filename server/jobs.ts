import { HOUR_MS } from '@kayoeru/contract/time';
import type { Context } from './core/context';
import { type Jobs, openJobs } from './core/jobs';
import { pruneSignIns } from './domains/auth/prune';
import type { Crawler } from './domains/crawl/crawler';
import { startCrawling } from './domains/crawl/schedule';
import { startNotifying } from './domains/notification/jobs';

/** Starts everything that a server does without being asked. Any number of servers may. */
export async function startJobs(context: Context, crawler?: Crawler): Promise<Jobs> {
  const jobs = await openJobs(context);
  await startNotifying(context, jobs);
  await startCrawling(context, jobs, crawler);
  jobs.sweep('prune-sign-ins', HOUR_MS, () => pruneSignIns(context));
  return jobs;
}
