import { metresBetween } from '@kayoeru/contract/geography';
import type { Station } from '@kayoeru/contract/station';
import { withTimeout } from 'es-toolkit/promise';
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

export interface NearbyStation {
  station: Station;
  metres: number;
}

/** The nearest stations, or why there are none to suggest. */
export type Nearby = NearbyStation[] | 'denied' | 'unavailable' | 'outsideArea';

const MOST_SUGGESTED = 3;
const FARTHEST_METRES = 30_000;
const LOCATING_MS = 15_000;

/** Looks among stations that the phone already has, so its position goes nowhere. */
export async function findNearby(stations: readonly Station[]): Promise<Nearby> {
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return 'denied';
    const { coords } = await withTimeout(() => getCurrentPositionAsync(), LOCATING_MS);
    const here = { lat: coords.latitude, lng: coords.longitude };
    const nearest = stations
      .map((station) => ({ station, metres: metresBetween(here, station) }))
      .filter(({ metres }) => metres <= FARTHEST_METRES)
      .sort((a, b) => a.metres - b.metres);
    return nearest.length > 0 ? nearest.slice(0, MOST_SUGGESTED) : 'outsideArea';
  } catch {
    return 'unavailable';
  }
}
