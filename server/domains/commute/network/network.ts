import { type CommuteLeg, LONGEST_COMMUTE } from '@kayoeru/contract/commute';
import type { Place } from '@kayoeru/contract/geography';
import { type Day, toMinutes } from '@kayoeru/contract/time';

/** Every commute lies within these minutes of the day, since classes start between 06:00 and 12:00. */
export const MORNING = { first: toMinutes('06:00') - LONGEST_COMMUTE, last: toMinutes('12:00') };

export interface NamedPlace extends Place {
  id: string;
  name: string;
}

/** A stop at which something calls. */
export interface Platform extends Place {
  name: string;
  stationId: string | null;
}

export interface Line extends Pick<CommuteLeg, 'mode' | 'color' | 'estimated'> {
  name: string;
  expiredOn: Day | null;
}

/** The calls of a trip, in order. Times are minutes of the day, and never go back. */
export interface Schedule {
  platforms: number[];
  arrivals: number[];
  departures: number[];
  /** The positions of the calls at which nobody may get on, or off. */
  noBoarding: number[];
  noAlighting: number[];
}

export interface Trip {
  line: Line;
  schedule: Schedule;
  /** Added to every time of the schedule, which trips at regular intervals share. */
  shift: number;
  /** The trips that it runs through onto, which come after it in the network. */
  continuesAs: number[];
}

/** A way on foot to a platform. */
export interface Link {
  platform: number;
  minutes: number;
}

/** What runs on one weekday morning. Platforms and trips are referred to by their positions here. */
export interface Network {
  platforms: Platform[];
  trips: Trip[];
  /** For each platform, where one can change to from it, itself included. */
  changes: Link[][];
}

export function departureAt({ schedule, shift }: Trip, call: number): number {
  return schedule.departures[call]! + shift;
}

export function arrivalAt({ schedule, shift }: Trip, call: number): number {
  return schedule.arrivals[call]! + shift;
}

export function lastCallOf({ schedule }: Trip): number {
  return schedule.platforms.length - 1;
}

export function endOf(trip: Trip): number {
  return arrivalAt(trip, lastCallOf(trip));
}

export function canBoardAt(trip: Trip, call: number): boolean {
  return call < lastCallOf(trip) && !trip.schedule.noBoarding.includes(call);
}

export function canAlightAt(trip: Trip, call: number): boolean {
  return call > 0 && !trip.schedule.noAlighting.includes(call);
}

export function platformsByStation(platforms: readonly Platform[]): Map<string, number[]> {
  const byStation = new Map<string, number[]>();
  platforms.forEach(({ stationId }, platform) => {
    if (stationId !== null) byStation.set(stationId, [...(byStation.get(stationId) ?? []), platform]);
  });
  return byStation;
}
