import { DIGEST_TIME } from '@kayoeru/contract/news';
import { atTime, dayOf, shiftDay, toInstant } from '@kayoeru/contract/time';
import { sql } from 'drizzle-orm';
import type { Db } from '../../core/database';
import { type NewAnnouncement, announcements } from './model';
import { dueReminders } from './reminders';

/** The trigger of `events` speaks on this channel too. */
export const ANNOUNCED_CHANNEL = 'announced';

/** Call it in the transaction that stores the answer. */
export function announceAnswer(tx: Db, questionId: string): Promise<void> {
  return announce(tx, [{ key: `answer:${questionId}`, kind: 'answer', questionId }]);
}

/** Whatever the time of day calls for and is still of use, announced already or not. */
export async function dueAnnouncements(db: Db, now: Date): Promise<NewAnnouncement[]> {
  return [...dueDigest(now), ...(await dueReminders(db, now))];
}

function dueDigest(now: Date): NewAnnouncement[] {
  const today = dayOf(now);
  const occurredAt = atTime(today, DIGEST_TIME);
  if (now < occurredAt) return [];
  return [{ key: `digest:${today}`, kind: 'digest', occurredAt, expiresAt: toInstant(shiftDay(today, 1)) }];
}

/** Adds those whose key is new, and wakes the servers. */
export async function announce(db: Db, candidates: NewAnnouncement[]): Promise<void> {
  if (candidates.length === 0) return;
  const added = await db
    .insert(announcements)
    .values(candidates)
    .onConflictDoNothing()
    .returning({ id: announcements.id });
  if (added.length > 0) await db.execute(sql`select pg_notify(${ANNOUNCED_CHANNEL}, '')`);
}
