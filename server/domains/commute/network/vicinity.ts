import { type Place, metresBetween } from '@kayoeru/contract/geography';
import sortedIndex from 'es-toolkit/compat/sortedIndex';

export interface Neighbour<Item> {
  item: Item;
  /** Its position in the list that the vicinity was made of. */
  index: number;
  metres: number;
}

export interface Vicinity<Item> {
  /** Nearest first. */
  within(place: Place, metres: number): Neighbour<Item>[];
  nearest(place: Place): Neighbour<Item> | undefined;
}

const METRES_A_DEGREE = metresBetween({ lat: 0, lng: 0 }, { lat: 1, lng: 0 });
const WIDENING_CIRCLES = [2000, 20_000, Infinity];

/** Finds the places near a point without measuring the way to all of them. */
export function vicinityOf<Item extends Place>(items: readonly Item[]): Vicinity<Item> {
  const northwards = items.map(({ lat, lng }, index) => ({ lat, lng, index })).sort((a, b) => a.lat - b.lat);
  const latitudes = northwards.map(({ lat }) => lat);

  function within({ lat, lng }: Place, limit: number): Neighbour<Item>[] {
    const degrees = limit / METRES_A_DEGREE;
    const found: Neighbour<Item>[] = [];
    const end = sortedIndex(latitudes, lat + degrees);
    for (let at = sortedIndex(latitudes, lat - degrees); at < end; at++) {
      const other = northwards[at]!;
      // Anywhere in Japan, a degree of longitude is more than half as long as one of latitude.
      if (Math.abs(other.lng - lng) > 2 * degrees) continue;
      const metres = metresBetween({ lat, lng }, other);
      if (metres <= limit) found.push({ item: items[other.index]!, index: other.index, metres });
    }
    return found.sort((a, b) => a.metres - b.metres || a.index - b.index);
  }

  function nearest(place: Place): Neighbour<Item> | undefined {
    for (const limit of WIDENING_CIRCLES) {
      const [found] = within(place, limit);
      if (found) return found;
    }
    return undefined;
  }

  return { within, nearest };
}
