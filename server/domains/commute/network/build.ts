import type { Day } from '@kayoeru/contract/time';
import type { Feed } from '../gtfs/feed';
import { changesBetween } from './changes';
import { type ListedLine, estimateTrips } from './estimated-trips';
import { feedMorning } from './feed-morning';
import type { NamedPlace, Network, Platform, Trip } from './network';
import { stationMatcher } from './station-match';

export interface Railways {
  stations: readonly NamedPlace[];
  lines: readonly ListedLine[];
  feeds: readonly Feed[];
}

/** Joins the feeds, as they run on an ordinary weekday near today, and estimates what they leave out. */
export function buildNetwork({ stations, lines, feeds }: Railways, today: Day): Network {
  const toPlatform = stationMatcher(stations);
  const platforms: Platform[] = [];
  const trips: Trip[] = [];

  const mornings = feeds.map((feed) => {
    const morning = feedMorning(feed, today, { platforms: platforms.length, trips: trips.length });
    for (const platform of morning.positions.keys()) platforms.push(toPlatform(feed.platforms[platform]!));
    for (const trip of morning.trips) trips.push(trip);
    return morning;
  });

  const estimated = estimateTrips(stations, lines, platforms);
  const all = [...platforms, ...estimated.platforms];
  return { platforms: all, trips: [...trips, ...estimated.trips], changes: changesBetween(all, mornings) };
}
