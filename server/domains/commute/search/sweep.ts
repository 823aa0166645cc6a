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
const LIMITS = MOST_TRANSFERS + 1;

export function leadTime(leadTimes: LeadTimes, platform: number, maxTransfers: number): number {
  return leadTimes[platform * LIMITS + maxTransfers]!;
}

/**
 * The route search: a connection scan that runs backwards in time, for up to 32 goals at once.
 *
 * For each state and number of transfers left, `inReach` holds the goals that can still be met from
 * there. Going back in time, these sets only grow, so the minute at which a goal first appears on a
 * platform is that of the last train for it.
 */
export function sweep(timetable: Timetable, goals: readonly Goal[]): LeadTimes[] {
  const { platformCount, from, to, firstMoveAt, changesInto } = timetable;
  const deadlines = goals.map(({ deadline }) => deadline);
  const latest = Math.max(...deadlines);
  const earliest = Math.max(MORNING.first, Math.min(...deadlines) - LONGEST_COMMUTE);
  const results = goals.map(() => new Uint8Array(platformCount * LIMITS).fill(NO_ROUTE));
  const inReach = new Int32Array(timetable.stateCount * LIMITS);
  /** For each minute, what comes into reach then: a place in `inReach`, its goals, the next place, and so on. */
  const openings = Array.from({ length: latest - earliest + 1 }, (): number[] => []);

  function mustAlightBy(minute: number, platform: number, transfers: number, goalSet: number): void {
    if (minute < earliest) return;
    openings[minute - earliest]!.push(alightedState(platformCount, platform) * LIMITS + transfers, goalSet);
  }

  function lastTrainLeaves(minute: number, platform: number, transfers: number, goalSet: number): void {
    for (let rest = goalSet; rest !== 0; rest &= rest - 1) {
      const goal = lowestBit(rest);
      results[goal]![platform * LIMITS + transfers] = Math.min(deadlines[goal]! - minute, NO_ROUTE);
    }
    if (transfers === MOST_TRANSFERS) return;
    for (const change of changesInto[platform]!) {
      mustAlightBy(minute - change.minutes, change.platform, transfers + 1, goalSet);
    }
  }

  function goBackThrough(minute: number): void {
    const opening = openings[minute - earliest]!;
    for (let at = 0; at < opening.length; at += 2) inReach[opening[at]!]! |= opening[at + 1]!;

    for (let move = firstMoveAt[minute + 1]! - 1, first = firstMoveAt[minute]!; move >= first; move--) {
      const state = from[move]!;
      const before = state * LIMITS;
      const after = to[move]! * LIMITS;
      for (let transfers = 0; transfers < LIMITS; transfers++) {
        const gained = inReach[after + transfers]! & ~inReach[before + transfers]!;
        if (gained === 0) continue;
        inReach[before + transfers]! |= gained;
        if (state < platformCount) lastTrainLeaves(minute, state, transfers, gained);
      }
    }
  }

  goals.forEach(({ deadline, exits }, goal) => {
    for (const { platform, minutes } of exits) {
      for (let left = 0; left < LIMITS; left++) mustAlightBy(deadline - minutes, platform, left, 1 << goal);
    }
  });
  for (let minute = latest; minute >= earliest; minute--) goBackThrough(minute);
  return results;
}

function lowestBit(word: number): number {
  return 31 - Math.clz32(word & -word);
}
