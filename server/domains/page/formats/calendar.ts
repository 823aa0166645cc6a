import { type Moment, shiftDay, toInstant, toTimestamp } from '@kayoeru/contract/time';
import { lightFormat } from 'date-fns/lightFormat';
import ical, { type DateWithTimeZone, type ParameterValue, type VEvent } from 'node-ical';
import type { EventReading, PageSetting } from '../reading';
import { combineReadings } from '../same-event';
import { readEntry } from './entry';

const DAYS_OF_REPEATS = 366;

export function readCalendar(text: string, setting: PageSetting): EventReading {
  const calendar = ical.sync.parseICS(text);
  const listName = calendar.vcalendar?.['WR-CALNAME'] ?? '';
  const period = { from: toInstant(setting.seenOn), to: toInstant(shiftDay(setting.seenOn, DAYS_OF_REPEATS)) };
  const occasions = Object.values(calendar)
    .filter((component): component is VEvent => component?.type === 'VEVENT' && component.start instanceof Date)
    .flatMap((event) =>
      event.rrule
        ? ical.expandRecurringEvent(event, period)
        : [{ event, start: event.start, end: event.end ?? event.start, isFullDay: event.datetype === 'date' }],
    );

  return combineReadings(
    occasions.map(({ event, start, end, isFullDay }) => {
      const momentOf = (at: DateWithTimeZone): Moment => toMoment(at, isFullDay, event.start.tz !== undefined);
      const startsAt = momentOf(start);
      // The end of a whole-day event is the day after it.
      const endsAt = isFullDay ? shiftDay(momentOf(end), -1) : momentOf(end);
      const entry = {
        listName,
        title: wordsOf(event.summary),
        description: wordsOf(event.description),
        startsAt,
        endsAt: endsAt > startsAt ? endsAt : null,
        venue: wordsOf(event.location),
        capacityStatus: event.status === 'CANCELLED' ? ('cancelled_event' as const) : undefined,
      };
      return readEntry(entry, setting);
    }),
  );
}

/** Days, and times with no zone, are parsed in the server's zone. A school means Japan's. */
function toMoment(at: Date, isFullDay: boolean, hasZone: boolean): Moment {
  if (isFullDay) return lightFormat(at, 'yyyy-MM-dd');
  return hasZone ? toTimestamp(at) : lightFormat(at, "yyyy-MM-dd'T'HH:mm:ss'+09:00'");
}

function wordsOf(value: ParameterValue | undefined): string {
  return typeof value === 'object' ? value.val : (value ?? '');
}
