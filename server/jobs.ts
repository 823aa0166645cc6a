import { HOUR_MS } from '@kayoeru/contract/time';
import type { Context } from './core/context';
import { type Jobs, openJobs } from './core/jobs';
import { pruneSignIns } from './domains/auth/prune';
import { startNotifying } from './domains/notification/jobs';

/** Starts everything that a server does without being asked. Any number of servers may. */
export async function startJobs(context: Context): Promise<Jobs> {
  const jobs = await openJobs(context);
  await startNotifying(context, jobs);
  jobs.sweep('prune-sign-ins', HOUR_MS, () => pruneSignIns(context));
  return jobs;
}
