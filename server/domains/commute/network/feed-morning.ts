import type { Day } from '@kayoeru/contract/time';
import { groupBy, maxBy, partition, windowed } from 'es-toolkit';
import type { Feed, FeedTrip } from '../gtfs/feed';
import { type Line, type Trip, departureAt, endOf } from './network';

/** A trip of the network, beside the feed's trip that it is a run of. */
interface Run {
  index: number;
  trip: Trip;
  source: FeedTrip;
  start: number;
  end: number;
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
    return positions.get(platform) ?? positions.set(platform, counted.platforms + positions.size).get(platform)!;
  }

  const runs: Run[] = [];
  for (const source of feed.trips) {
    const running = source.runs.filter(({ service }) => services.has(service));
    if (running.length === 0) continue;
    const { platforms, arrivals, departures, noBoarding, noAlighting } = source.schedule;
    const schedule = { platforms: platforms.map(positionOf), arrivals, departures, noBoarding, noAlighting };
    for (const { shift } of running) {
      const trip = { line: lines[source.line]!, schedule, shift, continuesAs: [] };
      runs.push({ index: 0, trip, source, start: departureAt(trip, 0), end: endOf(trip) });
    }
  }
  runs.sort((a, b) => a.start - b.start || a.end - b.end).forEach((run, index) => (run.index = counted.trips + index));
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

function canFollow(run: Run, next: Run): boolean {
  return next.start >= run.end && next.index > run.index;
}

/** Each goes on as the next run of the trip that it names. */
function joinNamedTrips(runs: readonly Run[]): void {
  const awaiting = new Map<string, Run[]>();
  for (const next of runs) {
    const earlier = awaiting.get(next.source.id);
    if (earlier) {
      const [joining, others] = partition(earlier, (run) => canFollow(run, next));
      for (const run of joining) run.trip.continuesAs.push(next.index);
      awaiting.set(next.source.id, others);
    }
    for (const id of next.source.through) awaiting.set(id, [...(awaiting.get(id) ?? []), next]);
  }
}

function joinBlocks(runs: readonly Run[], { platforms }: Feed): void {
  const stopOf = ({ source }: Run, call: number): string => platforms[source.schedule.platforms.at(call)!]!.id;
  const inBlocks = runs.filter(({ source }) => source.block !== null);
  for (const block of Object.values(groupBy(inBlocks, ({ source }) => `block ${source.block}`))) {
    for (const [run, next] of windowed(block, 2) as [Run, Run][]) {
      const isOverruled = run.source.through.length > 0 || run.source.notThrough.includes(next.source.id);
      const meets = stopOf(run, -1) === stopOf(next, 0) && canFollow(run, next);
      if (meets && !isOverruled) run.trip.continuesAs.push(next.index);
    }
  }
}
