import { sumBy } from 'es-toolkit';
import {
  type Link,
  MORNING,
  type Network,
  arrivalAt,
  canAlightAt,
  canBoardAt,
  departureAt,
  endOf,
} from '../network/network';

/**
 * A network laid out for the search. A traveller is in one of three kinds of state: waiting on a
 * platform, just off a train at one, or aboard a trip. A move leads from one state to another at a
 * fixed minute: boarding, alighting, or staying aboard as one trip becomes the next.
 */
export interface Timetable {
  platformCount: number;
  /** For each state, 1 if it is aboard a trip that no feed gives. */
  isEstimated: Uint8Array;
  /** The moves, in the order in which they happen. */
  from: Int32Array;
  to: Int32Array;
  /** For each minute, the position of its first move. */
  firstMoveAt: Int32Array;
  /** For each platform, where one can change to it from. */
  changesInto: Link[][];
}

/** Waiting on a platform is the state of the platform's own number. These come next, and then the trips. */
export function alightedState(platformCount: number, platform: number): number {
  return platformCount + platform;
}

function aboardState(platformCount: number, trip: number): number {
  return 2 * platformCount + trip;
}

export function layOut(network: Network): Timetable {
  const platformCount = network.platforms.length;
  const isEstimated = new Uint8Array(aboardState(platformCount, network.trips.length));
  network.trips.forEach(({ line }, trip) => (isEstimated[aboardState(platformCount, trip)] = Number(line.estimated)));

  const changesInto = network.platforms.map((): Link[] => []);
  network.changes.forEach((links, platform) => {
    for (const link of links) changesInto[link.platform]!.push({ platform, minutes: link.minutes });
  });
  const { from, to, firstMoveAt } = sortByMinute(listMoves(network));
  return { platformCount, isEstimated, from, to, firstMoveAt, changesInto };
}

interface Moves {
  count: number;
  minutes: Int16Array;
  from: Int32Array;
  to: Int32Array;
}

/** Train by train, and in order along each. */
function listMoves({ platforms, trips }: Network): Moves {
  const most = sumBy(trips, ({ schedule, continuesAs }) => 2 * schedule.platforms.length + continuesAs.length);
  const moves = { count: 0, minutes: new Int16Array(most), from: new Int32Array(most), to: new Int32Array(most) };
  trips.forEach((trip, index) => {
    const aboard = aboardState(platforms.length, index);
    for (let call = 0; call < trip.schedule.platforms.length; call++) {
      const platform = trip.schedule.platforms[call]!;
      if (canAlightAt(trip, call))
        addMove(moves, arrivalAt(trip, call), aboard, alightedState(platforms.length, platform));
      if (canBoardAt(trip, call)) addMove(moves, departureAt(trip, call), platform, aboard);
    }
    for (const next of trip.continuesAs) addMove(moves, endOf(trip), aboard, aboardState(platforms.length, next));
  });
  return moves;
}

function addMove(moves: Moves, minute: number, from: number, to: number): void {
  if (minute < MORNING.first || minute > MORNING.last) return;
  const move = moves.count++;
  moves.minutes[move] = minute;
  moves.from[move] = from;
  moves.to[move] = to;
}

/** A counting sort, which keeps the moves of one minute in their order. */
function sortByMinute(moves: Moves): Pick<Timetable, 'from' | 'to' | 'firstMoveAt'> {
  const { count, minutes } = moves;
  const firstMoveAt = new Int32Array(MORNING.last + 2);
  for (let move = 0; move < count; move++) firstMoveAt[minutes[move]!]!++;
  for (let minute = 1; minute < firstMoveAt.length; minute++) firstMoveAt[minute]! += firstMoveAt[minute - 1]!;
  const [from, to] = [new Int32Array(count), new Int32Array(count)];
  for (let move = count - 1; move >= 0; move--) {
    const place = --firstMoveAt[minutes[move]!]!;
    from[place] = moves.from[move]!;
    to[place] = moves.to[move]!;
  }
  return { from, to, firstMoveAt };
}

/** What leaves from one platform, in order. */
export interface DepartureBoard {
  minutes: number[];
  trips: number[];
}

export function departureBoards({ platformCount, from, to, firstMoveAt }: Timetable): DepartureBoard[] {
  const boards = Array.from({ length: platformCount }, (): DepartureBoard => ({ minutes: [], trips: [] }));
  for (let minute = MORNING.first; minute <= MORNING.last; minute++) {
    for (let move = firstMoveAt[minute]!; move < firstMoveAt[minute + 1]!; move++) {
      if (from[move]! >= platformCount) continue;
      boards[from[move]!]!.minutes.push(minute);
      boards[from[move]!]!.trips.push(to[move]! - aboardState(platformCount, 0));
    }
  }
  return boards;
}

/** The minute of the reversed timetable that stands for one of the real morning. */
export function reversedMinute(minute: number): number {
  return MORNING.first + MORNING.last - minute;
}

/** The morning run backwards, so that the latest way to a place is the earliest way from it. */
export function reversed(timetable: Timetable, { changes }: Network): Timetable {
  const { platformCount, isEstimated, from, to, firstMoveAt } = timetable;
  // Boarding becomes alighting, so a platform's two states trade places.
  const opposite = (state: number): number =>
    state < 2 * platformCount ? (state + platformCount) % (2 * platformCount) : state;
  return {
    platformCount,
    isEstimated,
    from: to.map(opposite).reverse(),
    to: from.map(opposite).reverse(),
    firstMoveAt: firstMoveAt.map((_, minute) => to.length - (firstMoveAt[reversedMinute(minute) + 1] ?? to.length)),
    changesInto: changes,
  };
}
