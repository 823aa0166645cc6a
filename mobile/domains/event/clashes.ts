import type { EventSpan, SchoolEvent } from '@kayoeru/contract/event';
import { dayOf, hasTime, shiftDay, toInstant } from '@kayoeru/contract/time';

export interface Clash {
  other: SchoolEvent;
  /** False where they share a day and a time that would settle it is not known. */
  isCertain: boolean;
}

interface Period {
  from: number;
  to: number;
}

/** When the event is surely going on. With no known end, that is the instant at which it starts. */
function surePeriod({ startsAt, endsAt }: EventSpan): Period | null {
  if (!hasTime(startsAt)) return null;
  const from = toInstant(startsAt).getTime();
  return { from, to: Math.max(from + 1, endsAt && hasTime(endsAt) ? toInstant(endsAt).getTime() : from) };
}

/** When it may be going on. With no known end, that is until midnight. */
function possiblePeriod({ startsAt, endsAt }: EventSpan): Period {
  const end = endsAt && hasTime(endsAt) ? endsAt : shiftDay(dayOf(endsAt ?? startsAt), 1);
  return { from: toInstant(startsAt).getTime(), to: toInstant(end).getTime() };
}

function overlap(a: Period | null, b: Period | null): boolean {
  return a !== null && b !== null && a.from < b.to && b.from < a.to;
}

/** By event id, the other events that it cannot be attended with. One that is called off clashes with none. */
export function findClashes(events: readonly SchoolEvent[]): Map<string, Clash[]> {
  const planned = events
    .filter(({ capacityStatus }) => capacityStatus !== 'cancelled_event')
    .map((event) => ({ event, sure: surePeriod(event), possible: possiblePeriod(event) }));
  return new Map(
    planned.map((one) => [
      one.event.id,
      planned
        .filter((other) => other !== one && overlap(one.possible, other.possible))
        .map((other) => ({ other: other.event, isCertain: overlap(one.sure, other.sure) })),
    ]),
  );
}
