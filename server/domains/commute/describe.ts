import { type Commute, type CommuteLeg, type CommuteSummary, latestDeparture } from '@kayoeru/contract/commute';
import { toClockTime, toMinutes } from '@kayoeru/contract/time';
import { type Platform, arrivalAt, departureAt } from './network/network';
import { type Approach, type Journey, type Ride, stepsOf } from './search/journey';

type Stop = Pick<Platform, 'name' | 'lat' | 'lng'>;

/** All that a list says of a journey, bar the time to leave home. */
export type Gist = Omit<CommuteSummary, 'latestDeparture'>;

export function gistOf(journey: Journey): Gist {
  const { minutes, transfers, way } = journey;
  const estimated = way.estimated || ridesOf(journey).some(({ trip }) => trip.line.estimated);
  return { minutes, transfers, estimated, endsByBus: way.mode === 'bus' };
}

const summaries = new Map<number, CommuteSummary>();

/** Equal summaries are one object, so that whoever writes them out can do so once. */
export function summarise(gist: Gist, deadline: number): CommuteSummary {
  const { minutes, transfers, estimated, endsByBus } = gist;
  const key = (deadline << 12) | (minutes << 4) | (transfers << 2) | (Number(estimated) << 1) | Number(endsByBus);
  let summary = summaries.get(key);
  if (!summary) {
    summary = { ...gist, latestDeparture: latestDeparture(toClockTime(deadline), minutes) };
    summaries.set(key, summary);
  }
  return summary;
}

/** Writes a journey out, leg by leg. */
export function describeJourney(journey: Journey, home: Stop, gate: Stop, platforms: readonly Platform[]): Commute {
  const { deadline, way, arrival, lastRide } = journey;
  const lastStop = lastRide ? platforms[lastRide.trip.schedule.platforms[lastRide.lastCall]!]! : home;
  const legs = [
    ...stepsOf(journey).flatMap((step) => ('trip' in step ? rideLeg(step, platforms) : walkLegs(step, platforms))),
    { ...legAlong([lastStop, gate], arrival - way.minutes, arrival), mode: way.mode, estimated: way.estimated },
  ];
  const expiries = ridesOf(journey).flatMap(({ trip }) => trip.line.expiredOn ?? []);
  return {
    ...summarise(gistOf(journey), deadline),
    startTime: toClockTime(deadline),
    arrival: toClockTime(arrival),
    spareMinutes: deadline - arrival,
    legs: legs.reduce(joinThroughLegs, []),
    timetableExpiredOn: expiries.sort()[0] ?? null,
  };
}

function ridesOf(journey: Journey): Ride[] {
  return stepsOf(journey).filter((step) => 'trip' in step);
}

function rideLeg({ trip, firstCall, lastCall, after }: Ride, platforms: readonly Platform[]): CommuteLeg {
  const { name, color, mode, estimated } = trip.line;
  const stops = trip.schedule.platforms.slice(firstCall, lastCall + 1).map((platform) => platforms[platform]!);
  const leg = legAlong(stops, departureAt(trip, firstCall), arrivalAt(trip, lastCall));
  return { ...leg, mode, line: name, color, estimated, staysAboard: 'trip' in after };
}

/** A change inside one station is part of the wait, and no leg of its own. */
function walkLegs({ minutes, readyAt, ...ends }: Approach, platforms: readonly Platform[]): CommuteLeg[] {
  const [from, to] = [platforms[ends.from]!, platforms[ends.to]!];
  const isInsideStation = from.name === to.name && from.stationId === to.stationId;
  return isInsideStation ? [] : [legAlong([from, to], readyAt - minutes, readyAt)];
}

function legAlong(stops: readonly Stop[], departure: number, arrival: number): CommuteLeg {
  return {
    mode: 'walk',
    line: '',
    color: null,
    from: stops[0]!.name,
    to: stops.at(-1)!.name,
    departure: toClockTime(departure),
    arrival: toClockTime(arrival),
    minutes: arrival - departure,
    staysAboard: false,
    estimated: false,
    path: stops.map(({ lat, lng }) => ({ lat, lng })),
  };
}

/** A train that only changes its number, as on a loop line, is one leg to whoever sits in it. */
function joinThroughLegs(legs: CommuteLeg[], leg: CommuteLeg): CommuteLeg[] {
  const previous = legs.at(-1);
  if (!previous || !leg.staysAboard) return [...legs, leg];
  // The two railways may each have their own name for the station where they meet.
  if (previous.line !== leg.line) return [...legs, { ...leg, from: previous.to }];
  const { to, arrival, path } = leg;
  const minutes = toMinutes(arrival) - toMinutes(previous.departure);
  return legs.with(-1, { ...previous, to, arrival, minutes, path: [...previous.path, ...path.slice(1)] });
}
