import type { Context } from './core/context';
import { type Jobs, openJobs } from './core/jobs';

/** Starts everything that a server does without being asked. Any number of servers may. */
export async function startJobs(context: Context): Promise<Jobs> {
  const jobs = await openJobs(context);
  return jobs;
}
