import { z } from 'zod';
import { RecordId } from './input';
import { SchoolName } from './school';
import { Moment, Timestamp, hasTime, shiftDay, toInstant } from './time';

export const EVENT_TYPES = ['info_session', 'festival', 'open_campus', 'trial_exam', 'other'] as const;
export const EventType = z.enum(EVENT_TYPES);
export type EventType = z.infer<typeof EventType>;

export const CAPACITY_STATUSES = ['unknown', 'available', 'full', 'cancelled_event'] as const;
export const CapacityStatus = z.enum(CAPACITY_STATUSES);
export type CapacityStatus = z.infer<typeof CapacityStatus>;

/** One user's switches for one event. `notify` is the main one, and leaves the three kinds as they are. */
export const EventSwitches = z.object({
  saved: z.boolean(),
  booked: z.boolean(),
  notify: z.boolean(),
  notifySeats: z.boolean(),
  notifyBooking: z.boolean(),
  notifyChanges: z.boolean(),
});
export type EventSwitches = z.infer<typeof EventSwitches>;

export const DEFAULT_SWITCHES: EventSwitches = {
  saved: false,
  booked: false,
  notify: true,
  notifySeats: true,
  notifyBooking: true,
  notifyChanges: true,
};

export const SwitchChanges = EventSwitches.partial();
export type SwitchChanges = z.infer<typeof SwitchChanges>;

/** Everything that a change sets: "Booked" also saves the event. */
export function withImplied(changes: SwitchChanges): SwitchChanges {
  return changes.booked ? { saved: true, ...changes } : changes;
}

/** All on or all off. It names the events, so that a change which waited offline spares those added since. */
export const BulkSwitch = z.object({ eventIds: z.array(RecordId).max(1000), notify: z.boolean() });
export type BulkSwitch = z.infer<typeof BulkSwitch>;

export const EventPref = EventSwitches.extend({ eventId: z.string() });
export type EventPref = z.infer<typeof EventPref>;

export const ChangedField = z.enum([
  'capacityStatus',
  'startsAt',
  'endsAt',
  'venue',
  'bookingOpensAt',
  'bookingOpensText',
  'bookingClosesAt',
  'bookingUrl',
  'audience',
  'title',
  'type',
]);
export type ChangedField = z.infer<typeof ChangedField>;

/** Values are written as the event's own fields are. Changes made together share `detectedAt`. */
export const EventChange = z.object({
  id: z.string(),
  eventId: z.string(),
  field: ChangedField,
  oldValue: z.string().nullable(),
  newValue: z.string().nullable(),
  detectedAt: Timestamp,
});
export type EventChange = z.infer<typeof EventChange>;

export const SchoolEvent = z.object({
  id: z.string(),
  schoolId: z.string(),
  school: SchoolName,
  title: z.string(),
  type: EventType,
  startsAt: Moment,
  endsAt: Moment.nullable(),
  venue: z.string().nullable(),
  audience: z.string().nullable(),
  bookingOpensAt: Moment.nullable(),
  /** The school's own words, where they fix no day for booking to open. */
  bookingOpensText: z.string().nullable(),
  bookingClosesAt: Moment.nullable(),
  bookingUrl: z.string().nullable(),
  capacityStatus: CapacityStatus,
  sourceUrl: z.string().nullable(),
  sourceHash: z.string(),
  checkedAt: Timestamp.nullable(),
  updatedAt: Timestamp,
  pref: EventSwitches,
  /** The latest ones, newest first. */
  changes: z.array(EventChange),
});
export type SchoolEvent = z.infer<typeof SchoolEvent>;

/** Soonest first. Without a school, it holds the favourites' events and every saved one. */
export const EventList = z.object({ events: z.array(SchoolEvent) });
export type EventList = z.infer<typeof EventList>;

/** The private address of the saved events as iCalendar. Null while there is none. */
export const CalendarSubscription = z.object({ url: z.string().nullable() });
export type CalendarSubscription = z.infer<typeof CalendarSubscription>;

export type EventSpan = Pick<SchoolEvent, 'startsAt' | 'endsAt'>;

/** When an event is over. A day with no time lasts until its midnight. */
export function endOf({ startsAt, endsAt }: EventSpan): Date {
  const ends = [startsAt, endsAt ?? startsAt].map((moment) => (hasTime(moment) ? moment : shiftDay(moment, 1)));
  return new Date(Math.max(...ends.map((moment) => toInstant(moment).getTime())));
}

export function isPast(event: EventSpan, now: Date): boolean {
  return endOf(event) <= now;
}
