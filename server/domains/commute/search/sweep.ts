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

/** The goals of one sweep share an array, side by side, since a list of schools reads them all for one platform. */
export function leadTime(leadTimes: LeadTimes, platform: number, limit: number): number {
  return leadTimes[(platform * LIMITS + limit) * GOALS_A_SWEEP]!;
}

interface Sweep {
  timetable: Timetable;
  deadlines: Int32Array;
  /** For each state and limit on further transfers, the goals that can still be met from there. */
  inReach: Int32Array;
  /** For each minute, what comes into reach then: a place in `inReach`, its goals, the next place, and so on. */
  openings: number[][];
  leadTimes: Uint8Array;
}

/**
 * The route search: a connection scan that runs backwards in time, for up to 32 goals at once.
 *
 * Going back in time, the goals in reach of a state only grow. So the minute at which a goal first
 * comes into reach of a platform is that of the last train for it.
 */
export function sweep(timetable: Timetable, goals: readonly Goal[]): LeadTimes[] {
  const deadlines = Int32Array.from(goals, ({ deadline }) => deadline);
  const latest = Math.max(...deadlines);
  const earliest = Math.max(MORNING.first, Math.min(...deadlines) - LONGEST_COMMUTE);
  const scan: Sweep = {
    timetable,
    deadlines,
    inReach: new Int32Array(timetable.isEstimated.length * LIMITS),
    openings: Array.from({ length: latest + 1 }, () => []),
    leadTimes: new Uint8Array(timetable.platformCount * LIMITS * GOALS_A_SWEEP).fill(NO_ROUTE),
  };

  goals.forEach(({ deadline, exits }, goal) => {
    for (const { platform, minutes } of exits) {
      for (let limit = 0; limit <= MOST_TRANSFERS; limit++)
        alightBy(scan, deadline - minutes, platform, limit, 1 << goal);
    }
  });
  for (let minute = latest; minute >= earliest; minute--) goBackThrough(scan, minute);
  return goals.map((_, goal) => scan.leadTimes.subarray(goal));
}

function goBackThrough(scan: Sweep, minute: number): void {
  const { timetable, inReach, openings } = scan;
  const { platformCount, isEstimated, from, to, firstMoveAt } = timetable;
  const opening = openings.pop()!;
  for (let at = 0; at < opening.length; at += 2) inReach[opening[at]!]! |= opening[at + 1]!;

  for (let move = firstMoveAt[minute + 1]! - 1, first = firstMoveAt[minute]!; move >= first; move--) {
    const before = from[move]! * LIMITS;
    const after = to[move]! * LIMITS;
    const byAnyWay = inReach[after + MOST_TRANSFERS]!;
    if (byAnyWay === 0) continue;
    if (isEstimated[to[move]!]) inReach[after + VIA_ESTIMATE]! |= byAnyWay;
    const isBoarding = from[move]! < platformCount;
    for (let limit = 0; limit < LIMITS; limit++) {
      const gained = inReach[after + limit]! & ~inReach[before + limit]!;
      inReach[before + limit]! |= gained;
      if (isBoarding && gained !== 0) lastTrainLeaves(scan, minute, from[move]!, limit, gained);
    }
  }
}

function lastTrainLeaves(scan: Sweep, minute: number, platform: number, limit: number, goals: number): void {
  const { timetable, deadlines, leadTimes } = scan;
  for (let rest = goals; rest !== 0; rest &= rest - 1) {
    const goal = 31 - Math.clz32(rest & -rest);
    leadTimes[(platform * LIMITS + limit) * GOALS_A_SWEEP + goal] = Math.min(deadlines[goal]! - minute, NO_ROUTE);
  }
  if (limit === MOST_TRANSFERS) return;
  const beforeChanging = limit === VIA_ESTIMATE ? limit : limit + 1;
  for (const change of timetable.changesInto[platform]!) {
    alightBy(scan, minute - change.minutes, change.platform, beforeChanging, goals);
  }
}

/** Notes that some goals are in reach of whoever gets off at a platform by a minute that the sweep has yet to come to. */
function alightBy(
  { timetable, inReach, openings }: Sweep,
  minute: number,
  platform: number,
  limit: number,
  goals: number,
): void {
  const place = alightedState(timetable.platformCount, platform) * LIMITS + limit;
  if (minute >= 0 && (goals & ~inReach[place]!) !== 0) openings[minute]!.push(place, goals);
}
