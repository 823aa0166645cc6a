import { setImmediate as letOthersRun } from 'node:timers/promises';
import { LONGEST_COMMUTE } from '@kayoeru/contract/commute';
import { chunk, once, range, sortBy, uniqBy } from 'es-toolkit';
import { type Gist, gistOf } from './describe';
import { type Gate, type WaysToGate, waysTo } from './network/gates';
import { type Network, platformsByStation } from './network/network';
import { vicinityOf } from './network/vicinity';
import { type Destination, type Home, type Journey, type Start, bestDeparture, leadTimeFrom } from './search/journey';
import { GOALS_A_SWEEP, type Goal, type LeadTimes, VIA_ESTIMATE, leadTime, sweep } from './search/sweep';
import { type Timetable, departureBoards, layOut, reversed, reversedMinute } from './search/timetable';
import { traceJourney } from './search/trace';

/** The questions that a network answers. Times are minutes of the day. */
export interface Planner {
  homeAt(stationId: string): Home;
  waysTo(gate: Gate): WaysToGate;
  /** Searches from everywhere to each of the targets. */
  searchTo(targets: readonly Omit<Destination, 'leadTimes'>[]): Promise<Destination[]>;
  journey(home: Home, destination: Destination, maxTransfers: number): Journey | null;
  /** The gist of that journey, which seldom needs the journey to be traced. */
  gist(home: Home, destination: Destination, maxTransfers: number): Gist | null;
  /** For each station in reach, how long before the deadline one must set off from home to be there by then. */
  minutesToStations(home: Home, deadline: number, maxTransfers: number): Promise<Map<string, number>>;
}

export function createPlanner(network: Network): Planner {
  const timetable = layOut(network);
  const backwards = once(() => reversed(timetable, network));
  const boards = once(() => departureBoards(timetable));
  const platformsAt = platformsByStation(network.platforms);
  const vicinity = vicinityOf(network.platforms);
  const hasNoTimetable = network.trips.every(({ line }) => line.estimated);

  const journey: Planner['journey'] = (home, destination, maxTransfers) =>
    traceJourney({ network, boards: boards(), destination }, home, maxTransfers);

  /** Whether the best journey of so many minutes is an estimate. Undefined where only tracing it can tell. */
  function isEstimate(home: Home, destination: Destination, minutes: number): boolean | undefined {
    if (destination.ways.all[0]!.estimated) return true;
    if (leadTimeFrom(home, destination, VIA_ESTIMATE) > minutes) return false;
    return hasNoTimetable && !destination.ways.fromStation.has(home.stationId) ? true : undefined;
  }

  return {
    journey,
    homeAt: (stationId) => ({ stationId, starts: startsFrom(platformsAt.get(stationId) ?? [], network) }),
    waysTo: (gate) => waysTo(gate, vicinity, platformsAt),

    async searchTo(targets) {
      const goals = targets.map(({ ways, deadline }) => ({
        deadline,
        exits: Array.from(ways.fromPlatform, ([platform, { minutes }]) => ({ platform, minutes })),
      }));
      const results = await search(timetable, goals);
      return targets.map(({ ways, deadline }, index) => ({ ways, deadline, leadTimes: results[index]! }));
    },

    gist(home, destination, maxTransfers) {
      const departure = bestDeparture(home, destination, maxTransfers);
      if (!departure) return null;
      const { minutes, transfers } = departure;
      const { all, areAlike } = destination.ways;
      const estimated = areAlike ? isEstimate(home, destination, minutes) : undefined;
      if (estimated === undefined) return gistOf(journey(home, destination, maxTransfers)!);
      return { minutes, transfers, estimated, endsByBus: all[0]!.mode === 'bus' };
    },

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

function startsFrom(homePlatforms: readonly number[], { changes }: Network): Start[] {
  const starts = homePlatforms.flatMap((homePlatform) => [
    { platform: homePlatform, minutes: 0, homePlatform },
    ...changes[homePlatform]!.map(({ platform, minutes }) => ({ platform, minutes, homePlatform })),
  ]);
  starts.sort((a, b) => a.minutes - b.minutes);
  return uniqBy(starts, ({ platform }) => platform);
}

async function search(timetable: Timetable, goals: readonly Goal[]): Promise<LeadTimes[]> {
  const results = new Map<Goal, LeadTimes>();
  // A sweep lasts from its last deadline to well before its first, so like deadlines go together.
  // So do neighbours on a line, which share their last trains.
  const inOrder = sortBy(goals, ['deadline', ({ exits }) => exits[0]?.platform]);
  for (const batch of chunk(inOrder, GOALS_A_SWEEP)) {
    sweep(timetable, batch).forEach((leadTimes, index) => results.set(batch[index]!, leadTimes));
    await letOthersRun();
  }
  return goals.map((goal) => results.get(goal)!);
}
