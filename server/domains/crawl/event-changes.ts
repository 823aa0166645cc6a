import { type Day, hasTime } from '@kayoeru/contract/time';
import { omitBy } from 'es-toolkit';
import { EVENT_FIELDS, type EventValues, type FoundEvent } from '../page/reading';
import { isUnknown, titleKey } from '../page/same-event';
import { addressKey } from './address';
import { dayOfEvent } from './event-matching';

type Field = keyof EventValues;
type Changes = Partial<EventValues>;

/** Whether a value says something else than it did. One that is gone, or is only less exact, does not. */
function saysOtherwise(field: Field, now: string | null, before: string | null): boolean {
  if (now === null || isUnknown(now) || now === before) return false;
  if (before === null) return true;
  if (field === 'bookingUrl') return addressKey(now) !== addressKey(before);
  return field.endsWith('At') ? !before.startsWith(now) : titleKey(now) !== titleKey(before);
}

function pickFields(found: EventValues, isTaken: (field: Field) => boolean): Changes {
  return Object.fromEntries(EVENT_FIELDS.filter(isTaken).map((field) => [field, found[field]]));
}

/** What a page has changed since it last gave this event. */
export function changesSince(before: EventValues, found: EventValues, today: Day): Changes {
  const changes = pickFields(found, (field) => saysOtherwise(field, found[field], before[field]));
  const hasNewDay = before.capacityStatus === 'cancelled_event' && dayOfEvent(found) !== dayOfEvent(before);
  const hasClosed =
    before.capacityStatus === 'available' && found.bookingClosesAt !== null && found.bookingClosesAt < today;
  return hasNewDay || hasClosed
    ? { ...pickFields(found, (field) => field === 'capacityStatus' && isUnknown(found[field])), ...changes }
    : changes;
}

/** What a page adds to an event that it gives for the first time: the gaps, a move and a calling-off. */
export function additionsTo(stored: EventValues, found: FoundEvent, saidElsewhere: readonly EventValues[]): Changes {
  // A gap that another page could have filled is one that the operator made.
  const changes = pickFields(found, (field) => [stored, ...saidElsewhere].every((said) => isUnknown(said[field])));
  const isSameDay = dayOfEvent(found) === dayOfEvent(stored);
  const gainsTime = isSameDay && ![stored, ...saidElsewhere].some(({ startsAt }) => hasTime(startsAt));
  if (gainsTime || found.movedFrom === dayOfEvent(stored))
    Object.assign(changes, { startsAt: found.startsAt, endsAt: found.endsAt ?? (isSameDay ? stored.endsAt : null) });
  else if (found.startsAt !== stored.startsAt) delete changes.endsAt;
  const isNewlyOff =
    found.capacityStatus === 'cancelled_event' &&
    saidElsewhere.every((said) => said.capacityStatus !== 'cancelled_event');
  return isNewlyOff ? { ...changes, capacityStatus: found.capacityStatus } : changes;
}

/** Applies changes, and drops what they make stale. */
export function applyChanges(values: EventValues, given: Changes): EventValues {
  // A summary that catches up with a move does not take away the time that the schedule gave.
  const changes = omitBy(
    given,
    (value, field) => field.endsWith('At') && Boolean(value && values[field]?.startsWith(`${value}T`)),
  );
  const changed = { ...values, ...changes };
  const isEndStale =
    dayOfEvent(changed) !== dayOfEvent(values) || (changed.endsAt !== null && changed.endsAt < changed.startsAt);
  if (changes.startsAt && !changes.endsAt && isEndStale) changed.endsAt = null;
  if (changed.bookingOpensAt && (changes.bookingOpensAt ?? changes.bookingOpensText)) changed.bookingOpensText = null;
  return changed;
}
