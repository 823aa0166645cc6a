import { toMinutes } from '@kayoeru/contract/time';
import fc from 'fast-check';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { type Network, type Trip, arrivalAt, canAlightAt, canBoardAt, departureAt, endOf } from '../network/network';
import { gistOf } from '../describe';
import { indexWays } from '../network/gates';
import { createPlanner } from '../planner';

const PLATFORMS = 9;
const DEADLINE = toMinutes('08:00');
const LINE = { name: '', color: null, mode: 'train', expiredOn: null } as const;

const platform = fc.nat(PLATFORMS - 1);
const rarely = fc.nat(7).map((draw) => draw === 0);
// Trips mostly lead onwards in both place and time, so that long chains of them arise.
const anyTrip = fc
  .record({
    estimated: rarely,
    origin: platform,
    delay: fc.nat(12),
    calls: fc.array(
      fc.record({
        step: fc.constantFrom(1, 1, 1, 1, 2, -1),
        run: fc.nat(4),
        dwell: fc.nat(1),
        noOn: rarely,
        noOff: rarely,
      }),
      { minLength: 2, maxLength: 3 },
    ),
    continuesAs: fc.array(fc.nat(200), { maxLength: 2 }),
  })
  .map(({ estimated, origin, delay, calls, continuesAs }): Trip => {
    let at = origin;
    let time = 0;
    const departures = calls.map(({ run, dwell }) => (time += run + dwell));
    const schedule = {
      platforms: calls.map(({ step }, call) => (call === 0 ? at : (at = (at + step + PLATFORMS) % PLATFORMS))),
      arrivals: calls.map(({ dwell }, call) => departures[call] - dwell),
      departures,
      noBoarding: [...calls.keys()].filter((call) => calls[call].noOn),
      noAlighting: [...calls.keys()].filter((call) => calls[call].noOff),
    };
    return { line: { ...LINE, estimated }, schedule, shift: DEADLINE - 55 + 5 * origin + delay, continuesAs };
  });

const anyLinks = fc.uniqueArray(fc.record({ platform, minutes: fc.integer({ min: 1, max: 5 }) }), {
  selector: (link) => link.platform,
  maxLength: 2,
});
const anyNetwork = fc
  .record({
    trips: fc.array(anyTrip, { minLength: 30, maxLength: 40 }),
    changes: fc.array(anyLinks, { minLength: PLATFORMS, maxLength: PLATFORMS }),
  })
  .map(({ trips, changes }): Network => ({
    platforms: range(PLATFORMS).map((index) => ({ name: `${index}`, stationId: `${index}`, lat: 35, lng: 139 })),
    changes,
    trips: trips.map((trip, index) => ({
      ...trip,
      continuesAs: trip.continuesAs.filter(
        (next) => trips[next] && departureAt(trips[next], 0) >= endOf(trip) && next > index,
      ),
    })),
  }));

/** Tries every train from platform 0, and gives the earliest arrival at each platform with at most 0, 1, 2 and 3 transfers. */
function arrivalsByTrial({ trips, changes }: Network, departure: number) {
  const ready = range(PLATFORMS).map((at) => (at === 0 ? departure : Infinity));
  const arrivals = range(PLATFORMS).map(() => Infinity);
  const walkFrom = (at: number, time: number) => {
    for (const link of changes[at]) ready[link.platform] = Math.min(ready[link.platform], time + link.minutes);
  };
  const ride = (trip: Trip, boarded: number) => {
    trip.schedule.platforms.forEach((at, call) => {
      if (call > boarded && canAlightAt(trip, call)) arrivals[at] = Math.min(arrivals[at], arrivalAt(trip, call));
    });
    for (const next of trip.continuesAs) ride(trips[next], 0);
  };
  walkFrom(0, departure);
  return range(4).map(() => {
    for (const trip of trips) {
      trip.schedule.platforms.forEach(
        (at, call) => canBoardAt(trip, call) && departureAt(trip, call) >= ready[at] && ride(trip, call),
      );
    }
    arrivals.forEach((time, at) => walkFrom(at, time));
    return [...arrivals];
  });
}

test('the search agrees with trying every train at every minute, in both directions', async () => {
  const transfersSeen = new Set();
  await fc.assert(
    fc.asyncProperty(anyNetwork, async (network) => {
      const trials = range(65).map((minutes) => arrivalsByTrial(network, DEADLINE - minutes));
      const bestByTrial = (exit: number, walk: number, limit: number) =>
        trials
          .flatMap((trial, minutes) =>
            trial.map((arrivals, transfers) => ({ minutes, transfers, arrival: arrivals[exit] + walk })),
          )
          .find(({ transfers, arrival }) => transfers <= limit && arrival <= DEADLINE);

      const planner = createPlanner(network);
      const home = planner.homeAt('0');
      // More targets than one sweep holds.
      const targets = range(1, PLATFORMS).flatMap((exit) => range(6).map((walk) => ({ exit, walk })));
      const destinations = await planner.searchTo(
        targets.map(({ exit, walk }) => ({
          deadline: DEADLINE,
          ways: indexWays([{ stationId: `${exit}`, platforms: [exit], minutes: walk, mode: 'walk', estimated: false }]),
        })),
      );
      for (const limit of range(4)) {
        const reach = await planner.minutesToStations(home, DEADLINE, limit);
        targets.forEach(({ exit, walk }, index) => {
          const expected = bestByTrial(exit, walk, limit);
          transfersSeen.add(expected?.transfers);
          const journey = planner.journey(home, destinations[index], limit);
          expect(planner.gist(home, destinations[index], limit)).toEqual(journey && gistOf(journey));
          expect(journey).toEqual(expected ? expect.objectContaining(expected) : null);
          if (walk === 0) expect(reach.get(`${exit}`)).toBe(expected?.minutes);
        });
      }
    }),
    { numRuns: 150 },
  );
  expect(transfersSeen).toEqual(new Set([undefined, 0, 1, 2, 3]));
});
