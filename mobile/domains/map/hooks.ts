import { BAND_MINUTES, type Commute, type CommuteLeg } from '@kayoeru/contract/commute';
import type { Place } from '@kayoeru/contract/geography';
import type { Reach } from '@kayoeru/contract/map';
import type { SchoolSummary } from '@kayoeru/contract/school';
import { skipToken } from '@reduxjs/toolkit/query/react';
import type { Remote } from '@/core/network/api';
import type { Ground } from './drawn/ground';
import type { Ring } from './geometry/outline';
import { toPoint } from './geometry/plane';
import { mapApi } from './repository';
import { type Scene, areasOf, strokesOf } from './scene';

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

interface SceneParts extends Pick<Scene, 'pins' | 'chosenId'> {
  station: Place;
  schools: readonly SchoolSummary[];
  limit: number;
  reach: Reach | undefined;
  legs: readonly CommuteLeg[] | undefined;
}

/** Each part is worked out afresh only when what it is made of changes. */
export function useScene({ station, schools, pins, limit, reach, chosenId, legs }: SceneParts): Scene {
  const areaWithin = useAreas(reach, schools);
  const home = toPoint(station);
  const area = areaWithin(limit);
  const band = areaWithin(limit + BAND_MINUTES);
  const route = strokesOf(legs ?? []);
  return { home, pins, area, band, chosenId, route };
}

/** There are none until the reach is known. */
function useAreas(reach: Reach | undefined, schools: readonly SchoolSummary[]): (limit: number) => Ring[] {
  'use memo';
  return reach ? areasOf(reach.stations, schools) : () => [];
}
