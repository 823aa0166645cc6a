import sortedIndex from 'es-toolkit/compat/sortedIndex';
import { type Network, arrivalAt, canAlightAt, canBoardAt, departureAt, lastCallOf } from '../network/network';
import { type Approach, type Destination, type Home, type Journey, type Ride, bestDeparture } from './journey';
import { leadTime } from './sweep';
import type { DepartureBoard } from './timetable';

interface Trace {
  network: Network;
  boards: readonly DepartureBoard[];
  destination: Destination;
}

type RideVisitor = (ride: Ride, platform: number, arrival: number) => void;

/**
 * The best journey: the last to leave, then the one with the fewest transfers, then the first to arrive.
 *
 * The search's lead times settle the first two. They also tell at every change which trains are
 * still in time, so the third is found by following a narrow corridor of trains.
 */
export function traceJourney(trace: Trace, home: Home, maxTransfers: number): Journey | null {
  const { destination } = trace;
  const { deadline, ways } = destination;
  const departure = bestDeparture(home, destination, maxTransfers);
  if (!departure) return null;
  const { minutes, transfers } = departure;

  let approaches = setOff(home, deadline - minutes);
  for (let left = transfers; left > 0; left--) approaches = rideAndChange(trace, approaches, left);

  const direct = ways.fromStation.get(home.stationId);
  let best: Journey | null =
    direct?.minutes === minutes
      ? { deadline, minutes, transfers, lastRide: null, way: direct, arrival: deadline }
      : null;
  forEachRide(trace, approaches, 0, (lastRide, platform, alighting) => {
    const way = ways.fromPlatform.get(platform);
    if (way && alighting + way.minutes < (best?.arrival ?? Infinity)) {
      best = { deadline, minutes, transfers, lastRide, way, arrival: alighting + way.minutes };
    }
  });
  return best;
}

function setOff({ starts }: Home, departure: number): Approach[] {
  return starts.map(({ homePlatform, platform, minutes }) => ({
    from: homePlatform,
    to: platform,
    minutes,
    readyAt: departure + minutes,
    after: null,
  }));
}

/** The earliest approach to each platform that one more ride leads to, and from which the rest is still in time. */
function rideAndChange(trace: Trace, approaches: readonly Approach[], transfersLeft: number): Approach[] {
  const { deadline, leadTimes } = trace.destination;
  const next = new Map<number, Approach>();
  forEachRide(trace, approaches, transfersLeft, (after, from, arrival) => {
    for (const { platform: to, minutes } of trace.network.changes[from]!) {
      const readyAt = arrival + minutes;
      const isInTime = readyAt <= deadline - leadTime(leadTimes, to, transfersLeft - 1);
      if (isInTime && readyAt < (next.get(to)?.readyAt ?? Infinity))
        next.set(to, { from, to, minutes, readyAt, after });
    }
  });
  return [...next.values()];
}

function forEachRide(trace: Trace, approaches: readonly Approach[], transfersLeft: number, visit: RideVisitor): void {
  const { deadline, leadTimes } = trace.destination;
  for (const approach of approaches) {
    const { minutes, trips } = trace.boards[approach.to]!;
    const lastTrain = deadline - leadTime(leadTimes, approach.to, transfersLeft);
    for (let at = sortedIndex(minutes, approach.readyAt); at < minutes.length && minutes[at]! <= lastTrain; at++) {
      const trip = trace.network.trips[trips[at]!]!;
      const firstCall = trip.schedule.platforms.findIndex(
        (platform, call) =>
          platform === approach.to && departureAt(trip, call) === minutes[at] && canBoardAt(trip, call),
      );
      rideOn(trace, { trip, firstCall, after: approach }, visit);
    }
  }
}

function rideOn(trace: Trace, { trip, firstCall, after }: Omit<Ride, 'lastCall'>, visit: RideVisitor): void {
  for (let lastCall = firstCall + 1; lastCall <= lastCallOf(trip); lastCall++) {
    const arrival = arrivalAt(trip, lastCall);
    if (arrival > trace.destination.deadline) return;
    if (canAlightAt(trip, lastCall))
      visit({ trip, firstCall, lastCall, after }, trip.schedule.platforms[lastCall]!, arrival);
  }
  for (const next of trip.continuesAs) {
    const ride = { trip, firstCall, lastCall: lastCallOf(trip), after };
    rideOn(trace, { trip: trace.network.trips[next]!, firstCall: 0, after: ride }, visit);
  }
}
