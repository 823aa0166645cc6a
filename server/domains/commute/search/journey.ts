import { LONGEST_COMMUTE } from '@kayoeru/contract/commute';
import type { WayToGate } from '../network/gates';
import type { Link, Trip } from '../network/network';
import { type LeadTimes, NO_ROUTE, leadTime } from './sweep';

/** A platform that can be boarded at first: one of the home station's, or so many minutes on foot from one. */
export interface Start extends Link {
  homePlatform: number;
}

export interface Home {
  stationId: string;
  starts: readonly Start[];
}

/** A school, with the result of the search for it. */
export interface Destination {
  deadline: number;
  leadTimes: LeadTimes;
  /** The quickest way to the gate from each platform, and from each station, that has one. */
  wayFromPlatform: ReadonlyMap<number, WayToGate>;
  wayFromStation: ReadonlyMap<string | null, WayToGate>;
}

/** Getting to a platform on foot: from another after a ride, or from one of home. */
export interface Approach {
  from: number;
  to: number;
  minutes: number;
  readyAt: number;
  after: Ride | null;
}

export interface Ride {
  trip: Trip;
  firstCall: number;
  lastCall: number;
  /** A ride here is a through train, which one stays aboard. */
  after: Approach | Ride;
}

export interface Journey {
  deadline: number;
  minutes: number;
  transfers: number;
  /** Null where the way leads straight from the home station. */
  lastRide: Ride | null;
  way: WayToGate;
  /** At the gate. */
  arrival: number;
}

/** How long before the deadline one must set off, or null if that is longer than any commute. */
export function commuteMinutes(home: Home, destination: Destination, maxTransfers: number): number | null {
  let least = destination.wayFromStation.get(home.stationId)?.minutes ?? NO_ROUTE;
  for (const { platform, minutes } of home.starts) {
    least = Math.min(least, minutes + leadTime(destination.leadTimes, platform, maxTransfers));
  }
  return least > LONGEST_COMMUTE ? null : least;
}

/** A journey's approaches and rides, first to last. */
export function stepsOf({ lastRide }: Journey): (Approach | Ride)[] {
  const steps: (Approach | Ride)[] = [];
  for (let step: Approach | Ride | null = lastRide; step; step = step.after) steps.unshift(step);
  return steps;
}
