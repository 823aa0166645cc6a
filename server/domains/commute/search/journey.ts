import { LONGEST_COMMUTE } from '@kayoeru/contract/commute';
import type { WayToGate, WaysToGate } from '../network/gates';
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
  ways: WaysToGate;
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

/** How long before the deadline one sets off, and with how many transfers ahead. */
export interface Departure {
  minutes: number;
  transfers: number;
}

export interface Journey extends Departure {
  deadline: number;
  /** Null where the way leads straight from the home station. */
  lastRide: Ride | null;
  way: WayToGate;
  /** At the gate. */
  arrival: number;
}

/** How long before the deadline one must set off for the last train within a limit. */
export function leadTimeFrom({ starts }: Home, { leadTimes }: Destination, limit: number): number {
  let least = NO_ROUTE;
  for (let at = 0; at < starts.length; at++) {
    const { platform, minutes } = starts[at]!;
    least = Math.min(least, minutes + leadTime(leadTimes, platform, limit));
  }
  return least;
}

/** The latest departure, with the fewest transfers that it allows. Null if the commute would be too long. */
export function bestDeparture(home: Home, destination: Destination, maxTransfers: number): Departure | null {
  const straight = destination.ways.fromStation.get(home.stationId)?.minutes ?? NO_ROUTE;
  const minutes = Math.min(straight, leadTimeFrom(home, destination, maxTransfers));
  if (minutes > LONGEST_COMMUTE) return null;
  let transfers = minutes === straight ? 0 : maxTransfers;
  while (transfers > 0 && leadTimeFrom(home, destination, transfers - 1) === minutes) transfers--;
  return { minutes, transfers };
}

/** A journey's approaches and rides, first to last. */
export function stepsOf({ lastRide }: Journey): (Approach | Ride)[] {
  const steps: (Approach | Ride)[] = [];
  for (let step: Approach | Ride | null = lastRide; step; step = step.after) steps.unshift(step);
  return steps;
}
