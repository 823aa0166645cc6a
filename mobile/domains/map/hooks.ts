import type { Commute } from '@kayoeru/contract/commute';
import type { Reach } from '@kayoeru/contract/map';
import type { SearchResults } from '@kayoeru/contract/search';
import { skipToken } from '@reduxjs/toolkit/query/react';
import type { Remote } from '@/core/network/api';
import type { Ground } from './drawn/ground';
import type { Ring } from './geometry/outline';
import { mapApi } from './repository';
import { areaWithin } from './scene';

/** It is large and seldom changes, so it is loaded once while the app runs. */
export function useGround(): Remote<Ground> {
  return mapApi.useGroundQuery(undefined, { refetchOnMountOrArgChange: false, refetchOnFocus: false });
}

export function useReach(maxTransfers: number | undefined): Remote<Reach> {
  const { data, currentData, error, isFetching, refetch } = mapApi.useReachQuery({ maxTransfers });
  return { data: error ? currentData : data, error, isFetching, refetch };
}

/** Never another school's route, even while this one's loads. */
export function useRoute(schoolId: string | undefined, maxTransfers: number | undefined): Remote<Commute | null> {
  const { currentData, error, isFetching, refetch } = mapApi.useRouteQuery(
    schoolId ? { schoolId, maxTransfers } : skipToken,
  );
  return { data: currentData, error, isFetching, refetch };
}

/** Outlined afresh only when one of these changes. Empty until the reach is known. */
export function useArea(limit: number, reach: Reach | undefined, { schools }: SearchResults): Ring[] {
  'use memo';
  return reach ? areaWithin(limit, reach.stations, schools) : [];
}
