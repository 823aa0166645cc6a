import { CAPACITY_STATUSES, type ChangedField, DEFAULT_SWITCHES, EVENT_TYPES } from '@kayoeru/contract/event';
import {
  type PgTextBuilderInitial,
  bigint,
  boolean,
  check,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { hasFourDigitYear, instant, isNotBlank, isWebUrl, moment, randomId } from '../../core/columns';
import { userReference } from '../profile/model';
import { schoolReference } from '../school/model';

export const eventType = pgEnum('event_type', EVENT_TYPES);
export const capacityStatus = pgEnum('capacity_status', CAPACITY_STATUSES);

export const events = pgTable(
  'events',
  {
    id: text().primaryKey().default(randomId),
    schoolId: schoolReference(),
    title: text().notNull(),
    type: eventType().notNull().default('other'),
    startsAt: moment().notNull(),
    endsAt: moment(),
    venue: text(),
    audience: text(),
    bookingOpensAt: moment(),
    bookingOpensText: text(),
    bookingClosesAt: moment(),
    bookingUrl: text(),
    capacityStatus: capacityStatus().notNull().default('unknown'),
    sourceUrl: text(),
    /** Written by the table's trigger alone. */
    sourceHash: text().notNull().default(''),
    checkedAt: instant(),
    updatedAt: instant().notNull().defaultNow(),
  },
  (event) => [
    index('events_school').on(event.schoolId, event.startsAt),
    index('events_booking').on(event.bookingOpensAt),
    check('events_title', isNotBlank(event.title)),
    check('events_years', hasFourDigitYear(event.startsAt, event.endsAt, event.bookingOpensAt, event.bookingClosesAt)),
    check('events_booking_url', isWebUrl(event.bookingUrl)),
    check('events_source_url', isWebUrl(event.sourceUrl)),
  ],
);
export type EventRow = typeof events.$inferSelect;

/** The column by which a row belongs to an event. */
export function eventReference(): PgTextBuilderInitial<'', [string, ...string[]]> {
  return text().references(() => events.id, { onDelete: 'cascade', onUpdate: 'cascade' });
}

/** Written by the trigger of `events` alone. */
export const eventChanges = pgTable(
  'event_changes',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
    eventId: eventReference().notNull(),
    field: text().$type<ChangedField>().notNull(),
    oldValue: text(),
    newValue: text(),
    detectedAt: instant().notNull().defaultNow(),
  },
  (change) => [index('event_changes_event').on(change.eventId, change.id)],
);

/** No row means the defaults. */
export const eventPrefs = pgTable(
  'event_prefs',
  {
    userId: userReference(),
    eventId: eventReference().notNull(),
    saved: boolean().notNull().default(DEFAULT_SWITCHES.saved),
    booked: boolean().notNull().default(DEFAULT_SWITCHES.booked),
    notify: boolean().notNull().default(DEFAULT_SWITCHES.notify),
    notifySeats: boolean().notNull().default(DEFAULT_SWITCHES.notifySeats),
    notifyBooking: boolean().notNull().default(DEFAULT_SWITCHES.notifyBooking),
    notifyChanges: boolean().notNull().default(DEFAULT_SWITCHES.notifyChanges),
  },
  (pref) => [primaryKey({ columns: [pref.userId, pref.eventId] }), index('event_prefs_event').on(pref.eventId)],
);

/** The token is kept as it is, since the app shows the link again. It opens the saved events and nothing else. */
export const calendarSubscriptions = pgTable('calendar_subscriptions', {
  userId: userReference().primaryKey(),
  token: text().notNull().unique(),
});
