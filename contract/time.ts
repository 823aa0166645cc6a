import { addHours } from 'date-fns/addHours';
import { z } from 'zod';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Japan has no summer time, so one offset serves every date and no zone table is needed.
const JST_OFFSET = '+09:00';
const JST_OFFSET_HOURS = 9;

/** A time of day in JST, `HH:mm`. */
export const ClockTime = z.iso.time({ precision: -1 });
export type ClockTime = string;

/** A calendar day in JST, `YYYY-MM-DD`. */
export const Day = z.iso.date();
export type Day = string;

/** ISO 8601 with an offset. */
export const Timestamp = z.iso.datetime({ offset: true });
export type Timestamp = string;

/** A timestamp, or a day whose time is not known. */
export const Moment = z.union([Timestamp, Day]);
export type Moment = string;

/** Writes an instant in JST. Milliseconds appear only where there are some. */
export function toTimestamp(instant: Date | number): Timestamp {
  const wallClock = addHours(instant, JST_OFFSET_HOURS).toISOString();
  return wallClock.replace(/(\.000)?Z$/, JST_OFFSET);
}

export function hasTime(moment: Moment): boolean {
  return moment.includes('T');
}

/** The instant at which a moment begins: for a day, its midnight in JST. */
export function toInstant(moment: Moment | Date): Date {
  if (typeof moment !== 'string') return moment;
  return hasTime(moment) ? new Date(moment) : atTime(moment, '00:00');
}

export function atTime(day: Day, time: ClockTime): Date {
  return new Date(`${day}T${time}:00${JST_OFFSET}`);
}

export function dayOf(moment: Moment | Date): Day {
  return toTimestamp(toInstant(moment)).slice(0, 10);
}

export function timeOf(instant: Timestamp | Date): ClockTime {
  return toTimestamp(toInstant(instant)).slice(11, 16);
}

export function shiftDay(day: Day, days: number): Day {
  return dayOf(addHours(toInstant(day), days * 24));
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function toMinutes(time: ClockTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** The time of day that lies so many minutes after midnight. */
export function toClockTime(minutes: number): ClockTime {
  const withinDay = ((minutes % 1440) + 1440) % 1440;
  return `${twoDigits(Math.floor(withinDay / 60))}:${twoDigits(withinDay % 60)}`;
}

function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
