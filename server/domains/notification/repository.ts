import type { Language } from '@kayoeru/contract/language';
import { MOST_NOTIFICATIONS_LISTED, type StoredNotification } from '@kayoeru/contract/notification';
import { DAY_MS, toTimestamp } from '@kayoeru/contract/time';
import { type SQL, and, desc, eq, inArray, isNull, lt, sql } from 'drizzle-orm';
import type { Db } from '../../core/database';
import { sessions } from '../auth/model';
import { profiles } from '../profile/model';
import { alertMails, announcements, notifications, scheduledReminders } from './model';
import { joinSwitches } from './wanted';
import { wordsOf } from './words';

const DAYS_KEPT = 90;

export interface Addressed {
  recipient: { id: string; email: string; language: Language };
  notification: StoredNotification;
}

const COLUMNS = {
  id: notifications.id,
  createdAt: notifications.createdAt,
  readAt: notifications.readAt,
  ownFacts: notifications.ownFacts,
  announcementId: announcements.id,
  facts: announcements.facts,
  eventId: announcements.eventId,
  schoolId: announcements.schoolId,
  questionId: announcements.questionId,
  recipient: { id: profiles.id, email: profiles.email, language: profiles.language },
};

type AddressedReader = (placeholders?: Record<string, unknown>) => Promise<Addressed[]>;

/** Reads notifications in their recipients' languages, oldest first. With a name, the statement is planned once. */
export function prepareAddressed(db: Db, condition: SQL | undefined, name = ''): AddressedReader {
  const query = db
    .select(COLUMNS)
    .from(notifications)
    .innerJoin(announcements, eq(announcements.id, notifications.announcementId))
    .innerJoin(profiles, eq(profiles.id, notifications.userId))
    .$dynamic();
  const statement = joinSwitches(query).where(condition).orderBy(notifications.id).prepare(name);

  return async (placeholders) => {
    // A batch is mostly one announcement, which is then worded once.
    const worded = new Map<string, ReturnType<typeof wordsOf>>();
    return (await statement.execute(placeholders)).flatMap((row) => {
      const { id, recipient, eventId, schoolId, questionId } = row;
      const facts = row.ownFacts ?? row.facts;
      if (!facts) return [];
      const key = row.ownFacts ? `${id}` : `${row.announcementId} ${recipient.language}`;
      const words = worded.get(key) ?? wordsOf(facts, recipient.language);
      worded.set(key, words);
      const state = { id: String(id), createdAt: toTimestamp(row.createdAt), read: row.readAt !== null };
      return { recipient, notification: { kind: facts.kind, ...words, eventId, schoolId, questionId, ...state } };
    });
  };
}

/** The condition may use `isWanted`. */
export function readAddressed(db: Db, condition: SQL | undefined): Promise<Addressed[]> {
  return prepareAddressed(db, condition)();
}

/** For `readAddressed`: the notification is a reminder that one of these sign-ins shows by itself. */
export function isScheduledOn(signIns: SQL): SQL {
  return sql`exists (
    select from ${scheduledReminders} join ${sessions} on ${sessions.tokenHash} = ${scheduledReminders.session}
    where ${scheduledReminders.key} = ${announcements.key} and ${signIns})`;
}

export async function listNotifications(db: Db, userId: string): Promise<StoredNotification[]> {
  const latest = db
    .select({ id: notifications.id })
    .from(notifications)
    .where(eq(notifications.userId, userId))
    .orderBy(desc(notifications.id))
    .limit(MOST_NOTIFICATIONS_LISTED);
  const addressed = await readAddressed(db, inArray(notifications.id, latest));
  return addressed.map(({ notification }) => notification).reverse();
}

/** Either mark means that the user has seen it, so it needs no e-mail. */
export async function markNotifications(
  db: Db,
  userId: string,
  ids: readonly string[],
  mark: 'readAt' | 'shownAt',
  now: Date,
): Promise<void> {
  const isListed = and(eq(notifications.userId, userId), inArray(notifications.id, ids.map(Number)));
  await db
    .update(notifications)
    .set({ [mark]: now, mailDueAt: null })
    .where(and(isListed, isNull(notifications[mark])));
}

export async function pruneNotifications(db: Db, now: Date): Promise<void> {
  const daysAgo = (days: number): Date => new Date(now.getTime() - days * DAY_MS);
  await db.delete(announcements).where(lt(announcements.fannedOutAt, daysAgo(DAYS_KEPT)));
  await db.delete(scheduledReminders).where(lt(scheduledReminders.dueAt, daysAgo(1)));
  await db.delete(alertMails).where(lt(alertMails.sentAt, daysAgo(1)));
}
