import type { Language } from '@kayoeru/contract/language';
import { MOST_NOTIFICATIONS_LISTED, type StoredNotification } from '@kayoeru/contract/notification';
import { DAY_MS, toTimestamp } from '@kayoeru/contract/time';
import { type SQL, and, desc, eq, inArray, isNull, lt, sql } from 'drizzle-orm';
import { type Db, selectRows } from '../../core/database';
import { sessions } from '../auth/model';
import { profiles } from '../profile/model';
import { alertMails, announcements, notifications, scheduledReminders } from './model';
import { SWITCH_JOINS } from './wanted';
import { type Facts, wordsOf } from './words';

const DAYS_KEPT = 90;

export interface Addressed {
  recipient: { id: string; email: string; language: Language };
  notification: StoredNotification;
}

interface Row extends Pick<StoredNotification, 'id' | 'eventId' | 'schoolId' | 'questionId' | 'read'> {
  createdAt: string | Date;
  facts: Facts;
  recipient: Addressed['recipient'];
}

/** Notifications in their recipients' languages, oldest first. The condition may use `isWanted`. */
export async function readAddressed(db: Db, condition: SQL | undefined): Promise<Addressed[]> {
  const rows = await selectRows<Row>(
    db,
    sql`
      select ${notifications.id}::text, ${notifications.createdAt} as "createdAt",
        ${notifications.readAt} is not null as read, ${announcements.eventId} as "eventId",
        ${announcements.schoolId} as "schoolId", ${announcements.questionId} as "questionId",
        coalesce(${notifications.ownFacts}, ${announcements.facts}) as facts,
        json_build_object('id', ${profiles.id}, 'email', ${profiles.email}, 'language', ${profiles.language}) as recipient
      from ${notifications}
      join ${announcements} on ${announcements.id} = ${notifications.announcementId}
      join ${profiles} on ${profiles.id} = ${notifications.userId}
      ${SWITCH_JOINS}
      where ${condition}
      order by ${notifications.id}`,
  );
  return rows.map(({ recipient, facts, createdAt, ...rest }) => ({
    recipient,
    notification: {
      ...rest,
      kind: facts.kind,
      ...wordsOf(facts, recipient.language),
      createdAt: toTimestamp(new Date(createdAt)),
    },
  }));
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
