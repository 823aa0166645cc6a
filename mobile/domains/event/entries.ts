import { type SchoolEvent, isPast } from '@kayoeru/contract/event';
import { type ClockTime, type Day, dayOf, daysBetween, shiftDay, toInstant } from '@kayoeru/contract/time';
import { partition, sortBy } from 'es-toolkit/array';
import { knownTime } from './vocabulary';

/** One mark on the calendar: a day on which an event is held, or the day on which its booking opens. */
export interface DayEntry {
  key: string;
  kind: 'held' | 'booking';
  day: Day;
  time: ClockTime | null;
  event: SchoolEvent;
}

// A video that is on show for a month would put a dot on every day, so it gets its first and last.
const MOST_DAYS_MARKED = 7;

function daysHeld({ startsAt, endsAt }: SchoolEvent): Day[] {
  const first = dayOf(startsAt);
  const last = endsAt ? dayOf(endsAt) : first;
  if (last <= first) return [first];
  const length = daysBetween(first, last) + 1;
  return length > MOST_DAYS_MARKED ? [first, last] : Array.from({ length }, (_, index) => shiftDay(first, index));
}

function entriesOfEvent(event: SchoolEvent): DayEntry[] {
  const { id, startsAt, bookingOpensAt: opens } = event;
  const entry = (kind: DayEntry['kind'], day: Day, time: ClockTime | null): DayEntry => ({
    key: `${kind} ${day} ${id}`,
    kind,
    day,
    time,
    event,
  });
  const held = daysHeld(event).map((day, index) => entry('held', day, index === 0 ? knownTime(startsAt) : null));
  if (opens === null || event.capacityStatus === 'cancelled_event') return held;
  return [entry('booking', dayOf(opens), knownTime(opens)), ...held];
}

/** In order of time. Within a day, those with no known time come last. */
export function entriesOf(events: readonly SchoolEvent[]): DayEntry[] {
  return sortBy(events.flatMap(entriesOfEvent), ['day', ({ time }) => time ?? '24:00']);
}

/** Coming events soonest first, and past ones latest first. */
export function splitByTime(events: readonly SchoolEvent[], now: Date): Record<'coming' | 'past', SchoolEvent[]> {
  const inOrder = sortBy(events, [({ startsAt }) => toInstant(startsAt)]);
  const [past, coming] = partition(inOrder, (event) => isPast(event, now));
  return { coming, past: past.reverse() };
}
