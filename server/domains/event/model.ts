import { CAPACITY_STATUSES, EVENT_TYPES } from '@kayoeru/contract/event';
import { boolean, check, index, pgEnum, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant, isNotBlank, isWebUrl, moment, randomId } from '../../core/columns';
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
    check('events_title', isNotBlank(event.title)),
    check('events_booking_url', isWebUrl(event.bookingUrl)),
    check('events_source_url', isWebUrl(event.sourceUrl)),
  ],
);
export type EventRow = typeof events.$inferSelect;

/** No row means the defaults. */
export const eventPrefs = pgTable(
  'event_prefs',
  {
    userId: userReference(),
    eventId: text()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade', onUpdate: 'cascade' }),
    saved: boolean().notNull().default(false),
    booked: boolean().notNull().default(false),
    notify: boolean().notNull().default(true),
    notifySeats: boolean().notNull().default(true),
    notifyBooking: boolean().notNull().default(true),
    notifyChanges: boolean().notNull().default(true),
  },
  (pref) => [primaryKey({ columns: [pref.userId, pref.eventId] }), index('event_prefs_event').on(pref.eventId)],
);
