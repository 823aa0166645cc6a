import { z } from 'zod';
import { SchoolName } from './school';
import { Moment, Timestamp } from './time';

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

export const EventPref = EventSwitches.extend({ eventId: z.string() });
export type EventPref = z.infer<typeof EventPref>;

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
});
export type SchoolEvent = z.infer<typeof SchoolEvent>;
