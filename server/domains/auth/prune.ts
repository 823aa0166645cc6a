import { lte } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { sessions, signInCodes } from './model';

/** Removes expired sessions and codes, and with them the addresses of people who never signed in. */
export async function pruneSignIns({ db, clock }: Pick<Context, 'db' | 'clock'>): Promise<void> {
  for (const table of [sessions, signInCodes]) await db.delete(table).where(lte(table.expiresAt, clock.now()));
}
