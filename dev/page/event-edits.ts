import { DAY_MS, atTime, dayOf, shiftDay, toTimestamp } from '@kayoeru/contract/time';
import { EXTRA_EVENT } from '../sample/event-kinds';
import { type SampleEvent, planEvent } from '../sample/events';

const DAYS_MOVED = 7;

/** What a school might do to an event that it has announced. */
export const EVENT_EDITS = {
  fill: (event) => ({ ...event, capacityStatus: 'full' }),
  reopen: (event) => ({ ...event, capacityStatus: 'available' }),
  move: (event) => ({
    ...event,
    startsAt: toTimestamp(Date.parse(event.startsAt) + DAYS_MOVED * DAY_MS),
    endsAt: toTimestamp(Date.parse(event.endsAt) + DAYS_MOVED * DAY_MS),
    bookingClosesAt: shiftDay(event.bookingClosesAt, DAYS_MOVED),
  }),
} satisfies Record<string, (event: SampleEvent) => SampleEvent>;

/** One more event than a school lists, whose booking opens tomorrow. */
export function extraEvent(listed: readonly SampleEvent[], now: Date): SampleEvent {
  const turn = listed.filter(({ key }) => key.startsWith('extra-')).length + 1;
  const event = planEvent(`extra-${turn}`, EXTRA_EVENT, atTime(shiftDay(dayOf(now), 1), '12:00'));
  return { ...event, title: `第${turn}回 ${event.title}` };
}
