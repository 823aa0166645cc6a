import { type ClockTime, type Moment, dayOf, hasTime, toInstant, toTimestamp } from '@kayoeru/contract/time';
import { type SQL, sql } from 'drizzle-orm';
import { type AnyPgColumn, type PgTimestampBuilderInitial, customType, timestamp } from 'drizzle-orm/pg-core';

export function instant(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}

export const clockTime = customType<{ data: ClockTime; driverData: string }>({
  dataType: () => 'time',
  fromDriver: (time) => time.slice(0, 5),
});

const ONE_SECOND_MS = 1000;

function readMoment(stored: string | Date): Moment {
  const at = new Date(stored);
  const midnight = toInstant(dayOf(at));
  const sinceMidnight = at.getTime() - midnight.getTime();
  if (sinceMidnight === 0) return dayOf(at);
  return toTimestamp(sinceMidnight === ONE_SECOND_MS ? midnight : at);
}

/**
 * A time, or a day with no known time. An operator who types a bare date gets midnight in JST, so
 * midnight means "that day", and something that truly happens at 0:00 is stored as 00:00:01.
 */
export const moment = customType<{ data: Moment; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: readMoment,
  toDriver: (value) => {
    const at = toInstant(value);
    const isTimedMidnight = hasTime(value) && !hasTime(readMoment(at));
    return toTimestamp(at.getTime() + (isTimedMidnight ? ONE_SECOND_MS : 0));
  },
});

export const randomId = sql`gen_random_uuid()::text`;

export function isBetween(column: AnyPgColumn, least: number, most: number): SQL {
  return sql`${column} between ${sql.raw(String(least))} and ${sql.raw(String(most))}`;
}

/** Refuses a slip such as the year 20270, which no reply could hold. */
export function hasFourDigitYear(...columns: AnyPgColumn[]): SQL {
  const checks = columns.map((column) => sql`extract(year from ${column}) between 1000 and 9999`);
  return sql.join(checks, sql` and `);
}

export function isNotBlank(column: AnyPgColumn): SQL {
  return sql`btrim(${column}) <> ''`;
}

export function isWebUrl(column: AnyPgColumn): SQL {
  return sql`${column} ~* '^https?://[^[:space:]]+$'`;
}

/** Wide enough for all Japan, and narrow enough to catch a swapped latitude and longitude. */
export function isInJapan(place: { lat: AnyPgColumn; lng: AnyPgColumn }): SQL {
  return sql`${isBetween(place.lat, 20, 46)} and ${isBetween(place.lng, 122, 154)}`;
}
