import { type ClockTime, type Day, type Moment, Timestamp, toTimestamp } from '@kayoeru/contract/time';
import { findDates } from './dates';
import { toPlainText } from './plain-text';
import { findTimes } from './times';

export interface Period {
  start: Moment;
  end: Moment | null;
  /** Neither a year nor a weekday was written, so the current school year is assumed. */
  isYearAssumed: boolean;
}

export function toMoment(day: Day, time: ClockTime | null | undefined): Moment {
  return time ? `${day}T${time}:00+09:00` : day;
}

/** Reads a text that is one day, one time or one range of them, such as a table's cell. Throws the reason if it is not. */
export function readPeriod(written: string, today: Day): Period {
  const text = toPlainText(written);
  const timestamp = Timestamp.safeParse(asTimestamp(text));
  if (timestamp.success) return { start: toTimestamp(new Date(timestamp.data)), end: null, isYearAssumed: false };

  const dates = findDates(text, { seenOn: today });
  const times = findTimes(text);
  const [first, second] = dates;
  if (!first) throw new Error(`"${written}" is not a date. Write it as 2027-02-01 or 2027年2月1日.`);
  if (!first.day || second?.day === null) throw new Error(`"${written}" is no real day, or has the wrong weekday.`);

  const isRange = second && /[～–―ー−-]|から/.test(text.slice(first.end, second.start));
  const isRead = (index: number): boolean =>
    [...dates, ...times].some(({ start, end }) => index >= start && index < end);
  const hasMore = dates.length > (isRange ? 2 : 1) || times.length > dates.length;
  if (hasMore || [...text.matchAll(/\d/g)].some(({ index }) => !isRead(index))) {
    throw new Error(`"${written}" is not one date or one range of dates.`);
  }

  const opening = times.find(({ start }) => !second || start < second.start);
  const closing = second && times.find(({ start }) => start > second.start);
  const sameDayEnd = opening?.until ? toMoment(first.day, opening.until) : null;
  return {
    start: toMoment(first.day, opening?.from),
    end: second?.day ? toMoment(second.day, closing?.until ?? closing?.from) : sameDayEnd,
    isYearAssumed: first.written.year === undefined && first.written.weekday === undefined,
  };
}

/** Completes what databases and people leave out of ISO 8601: the T, the seconds and the offset's minutes. */
function asTimestamp(text: string): string {
  return text
    .replace(/^([\d-]{10}) /, '$1T')
    .replace(/(T\d\d:\d\d)(?=[Z+])/, '$1:00')
    .replace(/(\+\d\d)(\d\d)?$/, (_, hours: string, minutes = '00') => `${hours}:${minutes}`);
}
