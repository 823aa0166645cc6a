import { type Day, dayOf } from '@kayoeru/contract/time';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../core/context';
import { liveView } from '../../core/live-view';
import { schools } from '../school/model';
import { lineStops, lines, stations } from '../station/model';
import { type CommuteService, commutesOf } from './commutes';
import { accessRoutes, timetableFeeds } from './model';
import { readGates, readRailways } from './repository';

export type { CommuteOrigin, CommuteService, CommutesFrom } from './commutes';

/** Commutes by the data as it is now. They are worked out afresh each day too, since feeds begin and expire. */
export async function openCommuteService(context: Context): Promise<CommuteService> {
  const view = await liveView(
    context,
    [stations, lines, lineStops, timetableFeeds, schools, accessRoutes],
    async () => {
      const [railways, gates] = await Promise.all([readRailways(context.db), readGates(context.db)]);
      return new LRUCache<Day, CommuteService>({ max: 1, memoMethod: (today) => commutesOf(railways, gates, today) });
    },
  );
  const current = async (): Promise<CommuteService> => (await view()).memo(dayOf(context.clock.now()));
  await current();

  return {
    from: async (origin) => (await current()).from(origin),
    stationsOf: async (schoolId) => (await current()).stationsOf(schoolId),
    reachFrom: async (origin, maxTransfers) => (await current()).reachFrom(origin, maxTransfers),
  };
}
