import { MOST_REMINDERS, type Reminder, type ScheduledReminders } from '@kayoeru/contract/notification';
import { type ReminderTime, reminderTimes, silenceOf } from '@kayoeru/contract/outlook';
import { dayOf, shiftDay, toInstant, toTimestamp } from '@kayoeru/contract/time';
import { and, asc, between, eq, gt, gte } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';
import type { Db } from '../../core/database';
import { events } from '../event/model';
import { readEvents } from '../event/repository';
import { isInScope } from '../favorite/repository';
import type { User } from '../profile/model';
import { type NewAnnouncement, scheduledReminders } from './model';
import { wordsOf } from './words';

/** A booking that moves has new keys, and so is reminded of again. */
function keyOf(eventId: string, { kind, at }: ReminderTime): string {
  return `${kind}:${eventId}:${toTimestamp(at)}`;
}

/** The morning's reminder is of use all day, and the last one until booking opens. */
export async function dueReminders(db: Db, now: Date): Promise<NewAnnouncement[]> {
  const today = dayOf(now);
  const opening = await db
    .select()
    .from(events)
    .where(between(events.bookingOpensAt, today, shiftDay(today, 2)))
    .orderBy(asc(events.id));

  return opening.flatMap((event) =>
    reminderTimes(event).flatMap(({ kind, at }) => {
      const { id: eventId, schoolId, bookingOpensAt } = event;
      const expiresAt = toInstant(kind === 'booking_soon' && bookingOpensAt ? bookingOpensAt : shiftDay(dayOf(at), 1));
      if (now < at || now >= expiresAt) return [];
      return { key: keyOf(eventId, { kind, at }), kind, schoolId, eventId, bookingOpensAt, expiresAt };
    }),
  );
}

export async function comingReminders(db: Db, user: User, now: Date): Promise<Reminder[]> {
  const isFollowed = isInScope(events.schoolId, user.id, {});
  const opening = await readEvents(db, user.id, and(isFollowed, gte(events.bookingOpensAt, dayOf(now))));
  const coming = opening
    .filter((event) => silenceOf('notifyBooking', { event, isFavorite: true, categories: user, now }) === null)
    .flatMap((event) => reminderTimes(event).map((time) => ({ ...time, event })))
    .filter(({ at }) => at > now);

  return sortBy(coming, ['at'])
    .slice(0, MOST_REMINDERS)
    .map(({ kind, at, event }) => ({
      key: keyOf(event.id, { kind, at }),
      at: toTimestamp(at),
      kind,
      ...wordsOf({ kind, school: event.school, event }, user.language),
      eventId: event.id,
      schoolId: event.schoolId,
      questionId: null,
    }));
}

/** Those whose time has passed stay: the device has shown them, and its feed must not repeat them. */
export function replaceScheduled(db: Db, session: string, { reminders }: ScheduledReminders, now: Date): Promise<void> {
  const rows = reminders.map(({ key, at }) => ({ session, key, dueAt: toInstant(at) }));
  return db.transaction(async (tx) => {
    await tx
      .delete(scheduledReminders)
      .where(and(eq(scheduledReminders.session, session), gt(scheduledReminders.dueAt, now)));
    if (rows.length > 0) await tx.insert(scheduledReminders).values(rows).onConflictDoNothing();
  });
}
