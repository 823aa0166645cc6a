import type { NamedPlace } from './network';
import { vicinityOf } from './vicinity';

const NAMESAKE_METRES = 1000;
const NEIGHBOUR_METRES = 250;

/** Tells which station a timetable's stop belongs to, if any. */
export function stationMatcher(stations: readonly NamedPlace[]): (stop: NamedPlace) => string | null {
  const vicinity = vicinityOf(stations.map(({ id, name, lat, lng }) => ({ id, name: plainName(name), lat, lng })));
  return (stop) => {
    const name = plainName(stop.name);
    const near = vicinity.within(stop, NAMESAKE_METRES);
    const beside = near.filter(({ metres }) => metres <= NEIGHBOUR_METRES);
    const match =
      near.find(({ item }) => item.name === name) ?? beside.find(({ item }) => name.includes(item.name)) ?? beside[0];
    return match?.item.id ?? null;
  };
}

function plainName(name: string): string {
  return name
    .normalize('NFKC')
    .replaceAll('ヶ', 'ケ')
    .replace(/\(.*?\)|〈.*?〉/g, '')
    .trim();
}
