import { sumBy } from 'es-toolkit/math';
import type { Ring } from './outline';
import type { Point } from './plane';

export interface Polygon {
  outer: Ring;
  holes: Ring[];
}

/** Gives each hole to the smallest ring around it. */
export function polygonsOf(rings: readonly Ring[]): Polygon[] {
  const bySize = rings.map((ring) => ({ ring, area: signedArea(ring) })).sort((a, b) => a.area - b.area);
  const polygons = bySize.filter(({ area }) => area > 0).map(({ ring }): Polygon => ({ outer: ring, holes: [] }));
  for (const { ring } of bySize.filter(({ area }) => area < 0)) {
    polygons.find(({ outer }) => encloses(outer, ring[0]!))?.holes.push(ring);
  }
  return polygons;
}

export function encloses(ring: Ring, { x, y }: Point): boolean {
  const crossed = ring.filter((from, index) => {
    const to = ring[(index + 1) % ring.length]!;
    return from.y > y !== to.y > y && x < from.x + ((to.x - from.x) * (y - from.y)) / (to.y - from.y);
  });
  return crossed.length % 2 === 1;
}

function signedArea(ring: Ring): number {
  return sumBy(ring, (from, index) => {
    const to = ring[(index + 1) % ring.length]!;
    return (from.x * to.y - to.x * from.y) / 2;
  });
}
