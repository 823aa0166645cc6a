import { setImmediate as letOthersRun } from 'node:timers/promises';
import { LONGEST_COMMUTE } from '@kayoeru/contract/commute';
import { chunk, once, range, uniqBy } from 'es-toolkit';
import { platformsByStation } from './network/estimated-trips';
import { type Gate, type WayToGate, waysTo } from './network/gates';
import type { Network } from './network/network';
import { vicinityOf } from './network/vicinity';
import type { Destination, Home, Journey } from './search/journey';
import { GOALS_A_SWEEP, type Goal, type LeadTimes, leadTime, sweep } from './search/sweep';
import { type Timetable, departureBoards, layOut, reversed, reversedMinute } from './search/timetable';
import { traceJourney } from './search/trace';

/** The questions that a network answers. Times are minutes of the day. */
export interface Planner {
  homeAt(stationId: string): Home;
  waysTo(gate: Gate): WayToGate[];
  /** Searches from everywhere to each of the targets. */
  searchTo(targets: readonly { ways: readonly WayToGate[]; deadline: number }[]): Promise<Destination[]>;
  journey(home: Home, destination: Destination, maxTransfers: number): Journey | null;
  /** For each station in reach, how long before the deadline one must set off from home to be there by then. */
  minutesToStations(home: Home, deadline: number, maxTransfers: number): Promise<Map<string, number>>;
}

export function createPlanner(network: Network): Planner {
  const timetable = layOut(network);
  const backwards = once(() => reversed(timetable, network));
  const boards = once(() => departureBoards(timetable));
  const platformsAt = platformsByStation(network.platforms);
  const vicinity = vicinityOf(network.platforms);

  return {
    homeAt(stationId) {
      const starts = (platformsAt.get(stationId) ?? [])
        .flatMap((homePlatform) =>
          [{ platform: homePlatform, minutes: 0 }, ...network.changes[homePlatform]!].map(({ platform, minutes }) => ({
            platform,
            minutes,
            homePlatform,
          })),
        )
        .sort((a, b) => a.minutes - b.minutes);
      return { stationId, starts: uniqBy(starts, ({ platform }) => platform) };
    },

    waysTo: (gate) => waysTo(gate, vicinity, platformsAt),

    async searchTo(targets) {
      const goals = targets.map(({ ways, deadline }) => ({
        deadline,
        exits: ways.flatMap(({ platforms, minutes }) => platforms.map((platform) => ({ platform, minutes }))),
      }));
      const results = await search(timetable, goals);
      return targets.map(({ ways, deadline }, index) => {
        const quickestLast = ways.toReversed();
        return {
          deadline,
          leadTimes: results[index]!,
          wayFromPlatform: new Map(quickestLast.flatMap((way) => way.platforms.map((platform) => [platform, way]))),
          wayFromStation: new Map(quickestLast.map((way) => [way.stationId, way])),
        };
      });
    },

    journey: (home, destination, maxTransfers) =>
      traceJourney({ network, boards: boards(), destination }, home, maxTransfers),

    async minutesToStations(home, deadline, maxTransfers) {
      // On the reversed timetable, each minute at which one might set off is a goal to get home by.
      const goals = range(LONGEST_COMMUTE + 1).map((minutes) => ({
        deadline: reversedMinute(deadline - minutes),
        exits: home.starts,
      }));
      const travelTimes = await search(backwards(), goals);
      const reached = [...platformsAt].map(([stationId, platforms]): [string, number] => [
        stationId,
        travelTimes.findIndex((times, minutes) => platforms.some((at) => leadTime(times, at, maxTransfers) <= minutes)),
      ]);
      return new Map(reached.filter(([, minutes]) => minutes >= 0)).set(home.stationId, 0);
    },
  };
}

async function search(timetable: Timetable, goals: readonly Goal[]): Promise<LeadTimes[]> {
  const results: LeadTimes[] = [];
  for (const batch of chunk(goals, GOALS_A_SWEEP)) {
    results.push(...sweep(timetable, batch));
    await letOthersRun();
  }
  return results;
}
