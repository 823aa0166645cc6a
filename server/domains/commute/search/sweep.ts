import { LONGEST_COMMUTE, MOST_TRANSFERS } from '@kayoeru/contract/commute';
import { type Link, MORNING } from '../network/network';
import { type Timetable, alightedState } from './timetable';

/** Somewhere to be by a certain minute, and how long it takes to get there from the platforms near it. */
export interface Goal {
  deadline: number;
  exits: readonly Link[];
}

/** For each platform and limit on transfers, how long before a goal's deadline the last train for it leaves. */
export type LeadTimes = Uint8Array;

/** Each goal has one bit of a 32-bit word. */
export const GOALS_A_SWEEP = 32;
export const NO_ROUTE = 255;
/** Stands beside the limits on transfers, for the journeys that use an estimated trip. */
export const VIA_ESTIMATE = MOST_TRANSFERS + 1;
const LIMITS = VIA_ESTIMATE + 1;

export function leadTime(leadTimes: LeadTimes, platform: number, limit: number): number {
  return leadTimes[platform * LIMITS + limit]!;
}

/**
 * The route search: a connection scan that runs backwards in time, for up to 32 goals at once.
 *
 * For each state and limit on further transfers, `inReach` holds the goals that can still be met from
 * there. Going back in time, these sets only grow, so the minute at which a goal first appears on a
 * platform is that of the last train for it.
 */
export function sweep(timetable: Timetable, goals: readonly Goal[]): LeadTimes[] {
  const { platformCount, isEstimated, from, to, firstMoveAt, changesInto } = timetable;
  const deadlines = goals.map(({ deadline }) => deadline);
  const latest = Math.max(...deadlines);
  const earliest = Math.max(MORNING.first, Math.min(...deadlines) - LONGEST_COMMUTE);
  const results = goals.map(() => new Uint8Array(platformCount * LIMITS).fill(NO_ROUTE));
  const inReach = new Int32Array(isEstimated.length * LIMITS);
  /** For each minute, what comes into reach then: a place in `inReach`, its goals, the next place, and so on. */
  const openings = Array.from({ length: latest - earliest + 1 }, (): number[] => []);

  function mustAlightBy(minute: number, platform: number, limit: number, goalSet: number): void {
    if (minute < earliest) return;
    openings[minute - earliest]!.push(alightedState(platformCount, platform) * LIMITS + limit, goalSet);
  }

  function lastTrainLeaves(minute: number, platform: number, limit: number, goalSet: number): void {
    for (let rest = goalSet; rest !== 0; rest &= rest - 1) {
      const goal = lowestBit(rest);
      results[goal]![platform * LIMITS + limit] = Math.min(deadlines[goal]! - minute, NO_ROUTE);
    }
    if (limit === MOST_TRANSFERS) return;
    const beforeChanging = limit === VIA_ESTIMATE ? limit : limit + 1;
    for (const change of changesInto[platform]!) {
      mustAlightBy(minute - change.minutes, change.platform, beforeChanging, goalSet);
    }
  }

  function goBackThrough(minute: number): void {
    const opening = openings[minute - earliest]!;
    for (let at = 0; at < opening.length; at += 2) inReach[opening[at]!]! |= opening[at + 1]!;

    for (let move = firstMoveAt[minute + 1]! - 1, first = firstMoveAt[minute]!; move >= first; move--) {
      const state = from[move]!;
      const before = state * LIMITS;
      const after = to[move]! * LIMITS;
      const byAnyWay = inReach[after + MOST_TRANSFERS]!;
      if (byAnyWay === 0) continue;
      if (isEstimated[to[move]!]) inReach[after + VIA_ESTIMATE]! |= byAnyWay;
      for (let limit = 0; limit < LIMITS; limit++) {
        const gained = inReach[after + limit]! & ~inReach[before + limit]!;
        if (gained === 0) continue;
        inReach[before + limit]! |= gained;
        if (state < platformCount) lastTrainLeaves(minute, state, limit, gained);
      }
    }
  }

  goals.forEach(({ deadline, exits }, goal) => {
    for (const { platform, minutes } of exits) {
      for (let limit = 0; limit <= MOST_TRANSFERS; limit++)
        mustAlightBy(deadline - minutes, platform, limit, 1 << goal);
    }
  });
  for (let minute = latest; minute >= earliest; minute--) goBackThrough(minute);
  return results;
}

function lowestBit(word: number): number {
  return 31 - Math.clz32(word & -word);
}
