import type { CapacityStatus } from '@kayoeru/contract/event';
import {
  type ClockTime,
  DAY_MS,
  type Day,
  HOUR_MS,
  type Timestamp,
  atTime,
  dayOf,
  shiftDay,
  toTimestamp,
} from '@kayoeru/contract/time';
import type { events } from '@kayoeru/server/domains/event/model';
import { eventTypeOf } from '@kayoeru/server/domains/page/event-type';
import type { SiteEvent } from '../sites/content';
import { type EventKind, REGULAR_EVENTS, SEASONAL_EVENTS } from './event-kinds';
import { beatsOf, forMonthOf, inTurn } from './rhythm';
import type { SampleSetting } from './setting';

export interface SampleEvent extends SiteEvent {
  venue: string;
  endsAt: Timestamp;
  bookingOpensAt: Timestamp;
  bookingClosesAt: Day;
}

const BOOKING_RHYTHM = { featured: 6, others: 16 };
const BOOKING_TIMES: ClockTime[] = ['12:00', '19:00', '08:30', '20:00', '10:00'];
const DAYS = { announcedBeforeBooking: 21, listedAfterBooking: 45, leastFromBookingToEvent: 18 };

/** What a school's site lists at a moment. Events are announced, fill up and pass as the days go by. */
export function eventsOf(schoolId: string, now: Date): SampleEvent[] {
  const today = dayOf(now);
  const [from, to] = [shiftDay(today, -DAYS.listedAfterBooking), shiftDay(today, DAYS.announcedBeforeBooking)];
  return beatsOf(schoolId, BOOKING_RHYTHM, from, to)
    .map(({ serial, day, isSeasonal }) => {
      const kind = isSeasonal ? forMonthOf(SEASONAL_EVENTS, day) : inTurn(REGULAR_EVENTS, serial);
      const event = planEvent(String(serial), kind, atTime(day, inTurn(BOOKING_TIMES, serial + Number(day.slice(8)))));
      return { ...event, capacityStatus: seatsAt(event, now) };
    })
    .toSorted((a, b) => a.startsAt.localeCompare(b.startsAt));
}

/** An event of a kind, on its usual weekday about three weeks after booking opens. */
export function planEvent(key: string, kind: EventKind, bookingOpens: Date): SampleEvent {
  const [title, weekday, from, to, venue, audience] = kind;
  const day = nextOpenDay(shiftDay(dayOf(bookingOpens), DAYS.leastFromBookingToEvent), weekday);
  return {
    key,
    title,
    venue,
    audience,
    startsAt: toTimestamp(atTime(day, from)),
    endsAt: toTimestamp(atTime(day, to)),
    bookingOpensAt: toTimestamp(bookingOpens),
    bookingClosesAt: shiftDay(day, -2),
    capacityStatus: 'unknown',
  };
}

// Schools take no visitors over the New Year or during their exams.
const CLOSED_DAYS = /-(12-(2[7-9]|3.)|01-0[1-5]|02-0[1-5])$/;

function nextOpenDay(earliest: Day, weekday: number): Day {
  const day = shiftDay(earliest, (weekday - new Date(earliest).getUTCDay() + 7) % 7);
  return CLOSED_DAYS.test(day) ? nextOpenDay(shiftDay(day, 1), weekday) : day;
}

/** Events in the hall and the laboratories fill within an hour, until cancellations free a seat near the day. */
function seatsAt(event: SampleEvent, now: Date): CapacityStatus {
  const sinceOpening = now.getTime() - Date.parse(event.bookingOpensAt);
  if (sinceOpening < 0) return 'unknown';
  const isNear = Date.parse(event.startsAt) - now.getTime() < 4 * DAY_MS;
  return /講堂|理科棟/.test(event.venue) && sinceOpening > HOUR_MS && !isNear ? 'full' : 'available';
}

/** An event as the crawler stores it. */
export function eventRowOf(
  schoolId: string,
  { key, ...event }: SampleEvent,
  { now, siteOf }: SampleSetting,
): typeof events.$inferInsert & { bookingUrl: string } {
  return {
    ...event,
    schoolId,
    type: eventTypeOf(event.title),
    bookingUrl: `${siteOf(schoolId)}booking/${key}`,
    checkedAt: now,
  };
}
