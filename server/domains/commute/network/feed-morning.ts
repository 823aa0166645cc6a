import type { Day } from '@kayoeru/contract/time';
import { groupBy, maxBy, uniq, windowed } from 'es-toolkit';
import type { Feed, FeedTrip } from '../gtfs/feed';
import { type Line, type Trip, byRunningOrder, departureAt, endOf } from './network';

/** A trip of the network, beside the feed's trip that it is a run of. */
interface Run {
  index: number;
  trip: Trip;
  source: FeedTrip;
}

/** What a feed adds to the network. */
export interface FeedMorning {
  feed: Feed;
  /** The network's position for each of the feed's platforms that is called at, in order. */
  positions: Map<number, number>;
  trips: Trip[];
}

// Long enough that the summer holidays cannot outvote term time.
const WEEKDAYS_COMPARED = 70;

/** The feed's trips on an ordinary weekday. Its platforms and trips are numbered after those already `counted`. */
export function feedMorning(feed: Feed, today: Day, counted: { platforms: number; trips: number }): FeedMorning {
  const services = ordinaryServices(feed, today);
  const expiredOn = feed.lastDay < today ? feed.lastDay : null;
  const lines = feed.lines.map((line): Line => ({ ...line, estimated: false, expiredOn }));
  const positions = new Map<number, number>();

  function positionOf(platform: number): number {
    if (!positions.has(platform)) positions.set(platform, counted.platforms + positions.size);
    return positions.get(platform)!;
  }

  const runs: Run[] = [];
  for (const source of feed.trips) {
    const running = source.runs.filter(({ service }) => services.has(service));
    if (running.length === 0) continue;
    const schedule = { ...source.schedule, platforms: source.schedule.platforms.map(positionOf) };
    for (const { shift } of running) {
      const trip = { line: lines[source.line]!, schedule, shift, continuesAs: [] };
      runs.push({ index: counted.trips + runs.length, trip, source });
    }
  }
  joinNamedTrips(runs);
  joinBlocks(runs, feed);
  return { feed, positions, trips: runs.map(({ trip }) => trip) };
}

/** The services that run on most of the coming weekdays or, near the feed's end and after it, on most of its last. */
function ordinaryServices({ weekdays }: Feed, today: Day): Set<string> {
  const all = weekdays.flatMap(({ days }) => days).sort();
  const coming = all.filter((day) => day >= today).slice(0, WEEKDAYS_COMPARED);
  const compared = new Set(coming.length === WEEKDAYS_COMPARED ? coming : all.slice(-WEEKDAYS_COMPARED));
  return new Set(maxBy(weekdays, ({ days }) => days.filter((day) => compared.has(day)).length)?.services);
}

function canFollow(trip: Trip, next: Trip): boolean {
  return departureAt(next, 0) >= endOf(trip) && byRunningOrder(trip, next) < 0;
}

function joinNamedTrips(runs: readonly Run[]): void {
  const runsOf = groupBy(runs, ({ source }) => source.id);
  for (const { trip, source } of runs) {
    trip.continuesAs = uniq(source.through).flatMap(
      (id) => runsOf[id]?.find((next) => canFollow(trip, next.trip))?.index ?? [],
    );
  }
}

function joinBlocks(runs: readonly Run[], { platforms }: Feed): void {
  const stopOf = ({ source }: Run, call: number): string => platforms[source.schedule.platforms.at(call)!]!.id;
  const inBlocks = runs.filter(({ source }) => source.block !== null).sort((a, b) => byRunningOrder(a.trip, b.trip));
  for (const block of Object.values(groupBy(inBlocks, ({ source }) => `block ${source.block}`))) {
    for (const [run, next] of windowed(block, 2) as [Run, Run][]) {
      const isOverruled = run.source.through.length > 0 || run.source.notThrough.includes(next.source.id);
      const meets = stopOf(run, -1) === stopOf(next, 0) && canFollow(run.trip, next.trip);
      if (meets && !isOverruled) run.trip.continuesAs.push(next.index);
    }
  }
}
