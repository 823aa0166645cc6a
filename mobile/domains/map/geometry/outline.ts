import type { Point } from './plane';

export interface Disc extends Point {
  radius: number;
}

/** A closed line. It runs clockwise around land that is covered, and the other way around a hole. */
export type Ring = Point[];

/** A stretch of a disc's edge that no other disc covers. It comes out of one disc and goes into another. */
interface Arc {
  disc: number;
  start: number;
  end: number;
  outOf: number;
  into: number;
}

const TURN = 2 * Math.PI;
/** An edge is measured from due east. An arc that stops there goes on as the same disc's first. */
const SEAM = -1;
const RADIANS_A_SEGMENT = TURN / 40;

/** The outline of the ground that any of the discs covers. */
export function outlineOf(unordered: readonly Disc[]): Ring[] {
  const discs = unordered
    .filter(({ radius }) => radius > 0)
    .map(nudged)
    .sort((a, b) => a.x - b.x);
  const widest = Math.max(...discs.map(({ radius }) => radius));
  const keyOf = (disc: number, outOf: number): number => disc * (discs.length + 1) + outOf;
  const arcs = new Map<number, Arc>();
  discs.forEach((_, disc) => {
    for (const arc of bareArcs(discs, disc, widest)) arcs.set(keyOf(disc, arc.outOf), arc);
  });

  const rings: Ring[] = [];
  for (const first of arcs.values()) {
    const ring: Ring = [];
    for (let arc: Arc | undefined = first; arc;) {
      arcs.delete(keyOf(arc.disc, arc.outOf));
      ring.push(...pointsAlong(discs[arc.disc]!, arc));
      arc = arcs.get(arc.into === SEAM ? keyOf(arc.disc, SEAM) : keyOf(arc.into, arc.disc));
    }
    rings.push(ring);
  }
  return rings;
}

/** Edges that coincide, or meet three at a point, could not be joined up. Under a metre more, different for each, parts them. */
function nudged({ x, y, radius }: Disc, index: number): Disc {
  return { x, y, radius: radius + Math.abs(Math.sin(index + 1)) };
}

function bareArcs(discs: readonly Disc[], index: number, widest: number): Arc[] {
  const disc = discs[index]!;
  let arcs: Arc[] = [{ disc: index, start: 0, end: TURN, outOf: SEAM, into: SEAM }];

  /** False once the discs on that side are too far off to matter. */
  function coverBy(otherIndex: number): boolean {
    const other = discs[otherIndex];
    if (!other || Math.abs(other.x - disc.x) > disc.radius + widest) return false;
    const east = other.x - disc.x;
    const south = other.y - disc.y;
    const apart = Math.sqrt(east * east + south * south);
    if (apart + disc.radius <= other.radius) arcs = [];
    else if (apart < disc.radius + other.radius && apart + other.radius > disc.radius) {
      const middle = Math.atan2(south, east);
      const half = Math.acos((apart ** 2 + disc.radius ** 2 - other.radius ** 2) / (2 * apart * disc.radius));
      // The covered stretch may lie across the seam, so it is taken off a turn later too.
      arcs = without(arcs, middle - half, middle + half, otherIndex);
      arcs = without(arcs, middle - half + TURN, middle + half + TURN, otherIndex);
    }
    return true;
  }

  // Working outwards on both sides finishes a disc in the thick of others after a few of them.
  for (let step = 1, hasMore = true; hasMore && arcs.length > 0; step++) {
    const hasMoreWest = coverBy(index - step);
    hasMore = coverBy(index + step) || hasMoreWest;
  }
  return arcs;
}

function without(arcs: readonly Arc[], start: number, end: number, cover: number): Arc[] {
  const left: Arc[] = [];
  for (const arc of arcs) {
    if (arc.end <= start || arc.start >= end) left.push(arc);
    else {
      if (arc.start < start) left.push({ ...arc, end: start, into: cover });
      if (arc.end > end) left.push({ ...arc, start: end, outOf: cover });
    }
  }
  return left;
}

/** Without its end, which is the start of the next arc. */
function pointsAlong({ x, y, radius }: Disc, { start, end }: Arc): Point[] {
  const segments = Math.ceil((end - start) / RADIANS_A_SEGMENT);
  return Array.from({ length: segments }, (_, segment) => {
    const angle = start + ((end - start) * segment) / segments;
    return { x: x + radius * Math.cos(angle), y: y + radius * Math.sin(angle) };
  });
}
