import { z } from 'zod';
import { Place } from './geography';
import { ClockTime, Day, toClockTime, toMinutes } from './time';

export const COMMUTE_LIMIT = { min: 10, max: 120 } as const;
export const BAND_MINUTES = 10;
export const LONGEST_COMMUTE = COMMUTE_LIMIT.max + BAND_MINUTES;
export const MOST_TRANSFERS = 3;
export const MINUTES_TO_STATION = 5;

export const WALKING_METRES_A_MINUTE = 80;
/** How much longer the way by road is than the crow's. */
export const DETOUR = 1.25;

export const ACCESS_MODES = ['walk', 'bus'] as const;
export const AccessMode = z.enum(ACCESS_MODES);
export type AccessMode = z.infer<typeof AccessMode>;

/** When to leave home for a commute of so many minutes. */
export function latestDeparture(startTime: ClockTime, minutes: number): ClockTime {
  return toClockTime(toMinutes(startTime) - minutes - MINUTES_TO_STATION);
}

export const CommuteSummary = z.object({
  /** From the last moment to set off from the home station until classes start. */
  minutes: z.int(),
  transfers: z.int(),
  latestDeparture: ClockTime,
  estimated: z.boolean(),
  /** The way from the last station to the gate is a bus, which is not counted as a transfer. */
  endsByBus: z.boolean(),
});
export type CommuteSummary = z.infer<typeof CommuteSummary>;

export const CommuteLeg = z.object({
  mode: z.enum(['train', ...ACCESS_MODES]),
  /** Empty on foot, and for the bus to the gate. */
  line: z.string(),
  color: z.string().nullable(),
  from: z.string(),
  to: z.string(),
  departure: ClockTime,
  arrival: ClockTime,
  minutes: z.int(),
  /** The train of the leg before runs through onto this line. */
  staysAboard: z.boolean(),
  estimated: z.boolean(),
  /** Its ends and every stop between. */
  path: z.array(Place),
});
export type CommuteLeg = z.infer<typeof CommuteLeg>;

export const Commute = CommuteSummary.extend({
  startTime: ClockTime,
  /** At the gate. */
  arrival: ClockTime,
  spareMinutes: z.int(),
  legs: z.array(CommuteLeg),
  /** The last day of the timetable behind this route, where that day has passed. */
  timetableExpiredOn: Day.nullable(),
});
export type Commute = z.infer<typeof Commute>;

/** A way from a station to a school's gate. */
export const StationAccess = z.object({
  stationId: z.string(),
  name: z.string(),
  mode: AccessMode,
  minutes: z.int(),
  estimated: z.boolean(),
});
export type StationAccess = z.infer<typeof StationAccess>;
