import type { NamedPlace, Platform } from './network';
import { vicinityOf } from './vicinity';

const NAMESAKE_METRES = 1000;
const NEIGHBOUR_METRES = 250;

/** Makes a timetable's stop a platform of the station that it belongs to, if any. A namesake takes the station's spelling. */
export function stationMatcher(stations: readonly NamedPlace[]): (stop: NamedPlace) => Platform {
  const vicinity = vicinityOf(stations.map((station) => ({ ...station, plain: plainName(station.name) })));
  return (stop) => {
    const plain = plainName(stop.name);
    const near = vicinity.within(stop, NAMESAKE_METRES);
    const beside = near.filter(({ metres }) => metres <= NEIGHBOUR_METRES);
    const namesake = near.find(({ item }) => item.plain === plain);
    const match = namesake ?? beside.find(({ item }) => plain.includes(item.plain)) ?? beside[0];
    return { name: namesake?.item.name ?? stop.name, lat: stop.lat, lng: stop.lng, stationId: match?.item.id ?? null };
  };
}

function plainName(name: string): string {
  return name
    .normalize('NFKC')
    .replaceAll('ヶ', 'ケ')
    .replace(/\(.*?\)|〈.*?〉/g, '')
    .trim();
}
