import type { FeedMorning } from './feed-morning';
import type { Link, Platform } from './network';
import { SAME_PLATFORM_MINUTES, changeMinutes } from './pace';
import { vicinityOf } from './vicinity';

const LONGEST_CHANGE_METRES = 400;

/** Where one can change to from each platform: by its feed's links where it gives any, and otherwise by distance. */
export function changesBetween(platforms: readonly Platform[], mornings: readonly FeedMorning[]): Link[][] {
  const origins = mornings.flatMap(({ feed, positions }) =>
    [...positions.keys()].map((platform) => ({ feed, stopId: feed.platforms[platform]!.id })),
  );

  function assumedMinutes(from: number, to: number, metres: number): number | null {
    const [here, there] = [origins[from], origins[to]];
    const isOneFeed = here !== undefined && here.feed === there?.feed;
    if (from === to || (isOneFeed && here.stopId === there.stopId)) return SAME_PLATFORM_MINUTES;
    return isOneFeed && here.feed.givesLinks ? null : changeMinutes(metres);
  }

  const vicinity = vicinityOf(platforms);
  const changes = platforms.map((platform, from) => {
    const near = vicinity.within(platform, LONGEST_CHANGE_METRES);
    return new Map(near.map(({ index, metres }) => [index, assumedMinutes(from, index, metres)]));
  });
  for (const { feed, positions } of mornings) {
    for (const link of feed.links) {
      const [from, to] = [positions.get(link.from), positions.get(link.to)];
      if (from !== undefined && to !== undefined) changes[from]!.set(to, link.minutes);
    }
  }
  return changes.map((links) => [...links].flatMap(([platform, minutes]) => (minutes ? { platform, minutes } : [])));
}
