import type { NotificationKind } from '@kayoeru/contract/notification';
import type { AlertTopic } from '@kayoeru/contract/outlook';
import { type Placeholder, type SQL, and, eq, sql } from 'drizzle-orm';
import type { PgSelect } from 'drizzle-orm/pg-core';
import { eventPrefs, events } from '../event/model';
import { isOver } from '../event/repository';
import { favorites } from '../favorite/model';
import { profiles } from '../profile/model';
import { announcements } from './model';

/** Adds what `isWanted` reads to a query that already has `announcements` and `profiles`. */
export function joinSwitches<Query extends PgSelect>(query: Query): Query {
  query
    .leftJoin(favorites, and(eq(favorites.userId, profiles.id), eq(favorites.schoolId, announcements.schoolId)))
    .leftJoin(events, eq(events.id, announcements.eventId))
    .leftJoin(eventPrefs, and(eq(eventPrefs.userId, profiles.id), eq(eventPrefs.eventId, announcements.eventId)));
  return query;
}

const wasFollowing = sql`${favorites.createdAt} <= ${announcements.occurredAt}`;
const isNotBooked = sql`${eventPrefs.booked} is not true`;
const isGoingAhead = sql`${events.capacityStatus} <> 'cancelled_event'`;

// After a delay, a seat that has gone again is no news.
const isSeatNews = sql`(
  ${events.capacityStatus} = 'available'
  or ${isGoingAhead} and ${announcements.occurredAt} > now() - interval '10 minutes')`;

const opensAtTimeSaid = eq(events.bookingOpensAt, announcements.bookingOpensAt);
const opensOnDaySaid = sql`
  date_trunc('day', ${events.bookingOpensAt}, 'Asia/Tokyo') = date_trunc('day', ${announcements.bookingOpensAt}, 'Asia/Tokyo')`;

const isCallOffUndone = sql`(${announcements.changes} @> '[{"newValue": "cancelled_event"}]' and ${isGoingAhead})`;

const hasAddedEventOn = sql`cardinality(${announcements.addedEventIds}) > (
  select count(*) from ${eventPrefs} as muted
  where muted.user_id = ${profiles.id} and muted.event_id = any(${announcements.addedEventIds}) and not muted.notify)`;

/**
 * Whether a user is to hear an announcement. It is asked at the fan-out, and again whenever a
 * notification is about to leave. `silenceOf` in the contract tells the user the same thing.
 */
export function isWanted(now: Date | Placeholder): SQL {
  const hears = (topic: AlertTopic): SQL => sql`
    ${wasFollowing} and not ${isOver(now)}
    and ${profiles[topic]} and ${eventPrefs.notify} is not false and ${eventPrefs[topic]} is not false`;
  const hearsReminder = sql`${hears('notifyBooking')} and ${isNotBooked} and ${isGoingAhead}`;

  const conditions: Record<NotificationKind, SQL> = {
    seat_opened: sql`${hears('notifySeats')} and ${isNotBooked} and ${isSeatNews}`,
    booking_today: sql`${hearsReminder} and ${opensOnDaySaid}`,
    booking_soon: sql`${hearsReminder} and ${opensAtTimeSaid}`,
    event_added: sql`${wasFollowing} and ${profiles.notifyNewEvents} and ${hasAddedEventOn}`,
    event_changed: sql`${hears('notifyChanges')} and not ${isCallOffUndone}`,
    digest: sql`${profiles.digestEnabled}`,
    answer: sql`${profiles.notifyAnswers}`,
  };
  const cases = Object.entries(conditions).map(([kind, condition]) => sql` when ${kind} then ${condition}`);
  return sql`(${announcements.expiresAt} <= ${now}) is not true and case ${announcements.kind} ${sql.join(cases)} end`;
}
