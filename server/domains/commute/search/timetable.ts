import {
  type Link,
  MORNING,
  type Network,
  arrivalAt,
  byRunningOrder,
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
  const moves = listMoves(network);

  // A counting sort, which keeps the moves of one minute in their order along each train.
  const firstMoveAt = new Int32Array(MORNING.last + 2);
  moves((minute) => firstMoveAt[minute + 1]!++);
  for (let minute = 1; minute < firstMoveAt.length; minute++) firstMoveAt[minute]! += firstMoveAt[minute - 1]!;
  const from = new Int32Array(firstMoveAt.at(-1)!);
  const to = new Int32Array(from.length);
  const nextAt = firstMoveAt.slice();
  moves((minute, fromState, toState) => {
    const move = nextAt[minute]!++;
    from[move] = fromState;
    to[move] = toState;
  });

  const changesInto = network.platforms.map((): Link[] => []);
  network.changes.forEach((links, platform) => {
    for (const link of links) changesInto[link.platform]!.push({ platform, minutes: link.minutes });
  });
  const isEstimated = new Uint8Array(aboardState(platformCount, network.trips.length));
  network.trips.forEach(({ line }, trip) => (isEstimated[aboardState(platformCount, trip)] = Number(line.estimated)));
  return { platformCount, isEstimated, from, to, firstMoveAt, changesInto };
}

type MoveVisitor = (minute: number, from: number, to: number) => void;

function listMoves({ platforms, trips }: Network): (visit: MoveVisitor) => void {
  const isInMorning = (minute: number): boolean => minute >= MORNING.first && minute <= MORNING.last;
  const order = [...trips.keys()].sort((a, b) => byRunningOrder(trips[a]!, trips[b]!));
  return (visit) => {
    for (const index of order) {
      const trip = trips[index]!;
      const aboard = aboardState(platforms.length, index);
      for (let call = 0; call < trip.schedule.platforms.length; call++) {
        const platform = trip.schedule.platforms[call]!;
        const arrival = arrivalAt(trip, call);
        const departure = departureAt(trip, call);
        if (canAlightAt(trip, call) && isInMorning(arrival))
          visit(arrival, aboard, alightedState(platforms.length, platform));
        if (canBoardAt(trip, call) && isInMorning(departure)) visit(departure, platform, aboard);
      }
      if (!isInMorning(endOf(trip))) continue;
      for (const next of trip.continuesAs) visit(endOf(trip), aboard, aboardState(platforms.length, next));
    }
  };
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
  const { platformCount, from, to, firstMoveAt } = timetable;
  // Boarding becomes alighting, so a platform's two states trade places.
  const opposite = (state: number): number =>
    state < 2 * platformCount ? (state + platformCount) % (2 * platformCount) : state;
  return {
    ...timetable,
    from: to.map(opposite).reverse(),
    to: from.map(opposite).reverse(),
    firstMoveAt: firstMoveAt.map((_, minute) => to.length - (firstMoveAt[reversedMinute(minute) + 1] ?? to.length)),
    changesInto: changes,
  };
}
