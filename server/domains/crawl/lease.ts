import { setTimeout as delay } from 'node:timers/promises';
import { eq, lt, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { siteLeases } from './model';

// Short, so that a site is soon read again after the process that held it has died.
const LEASE_END = sql`now() + interval '30 seconds'`;
const RENEW_MS = 10_000;
const ASK_AGAIN_MS = 250;

/** Waits until no other process is reading a school's site, and keeps the others off while `work` runs. */
export async function withSiteLease<Result>(
  { db, log }: Pick<Context, 'db' | 'log'>,
  schoolId: string,
  signal: AbortSignal | undefined,
  work: () => Promise<Result>,
): Promise<Result> {
  const take = db
    .insert(siteLeases)
    .values({ schoolId, endsAt: LEASE_END })
    .onConflictDoUpdate({
      target: siteLeases.schoolId,
      set: { endsAt: LEASE_END },
      setWhere: lt(siteLeases.endsAt, sql`now()`),
    })
    .returning();
  while ((await take.execute()).length === 0) await delay(ASK_AGAIN_MS, undefined, { signal });

  const isOurs = eq(siteLeases.schoolId, schoolId);
  const renewal = setInterval(() => {
    db.update(siteLeases)
      .set({ endsAt: LEASE_END })
      .where(isOurs)
      .catch((error: unknown) => log.warn({ err: error, schoolId }, 'The lease on a site could not be renewed'));
  }, RENEW_MS);
  try {
    return await work();
  } finally {
    clearInterval(renewal);
    await db.delete(siteLeases).where(isOurs);
  }
}
