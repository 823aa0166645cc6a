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

function bareArcs(discs: readonly Disc[], index: number, widest: number): readonly Arc[] {
  const disc = discs[index]!;
  const { x, y, radius } = disc;
  let arcs: readonly Arc[] = [{ disc: index, start: 0, end: TURN, outOf: SEAM, into: SEAM }];
  // Going outwards, east and west by turns, finishes a disc in the thick of others after a few of them.
  for (let offset = 1, tooFar = 0; tooFar < 2 && arcs.length > 0; offset = offset > 0 ? -offset : 1 - offset) {
    const at = index + offset;
    const other = at >= 0 && at < discs.length ? discs[at] : undefined;
    if (!other || Math.abs(other.x - x) > radius + widest) tooFar++;
    else {
      tooFar = 0;
      if (Math.abs(other.y - y) < radius + other.radius) arcs = outside(arcs, disc, other, at);
    }
  }
  return arcs;
}

/** What is left of a disc's arcs outside another disc. */
function outside(arcs: readonly Arc[], disc: Disc, other: Disc, otherIndex: number): readonly Arc[] {
  const east = other.x - disc.x;
  const south = other.y - disc.y;
  const apart = Math.sqrt(east * east + south * south);
  if (apart + disc.radius <= other.radius) return [];
  if (apart >= disc.radius + other.radius || apart + other.radius <= disc.radius) return arcs;
  const half = Math.acos((apart ** 2 + disc.radius ** 2 - other.radius ** 2) / (2 * apart * disc.radius));
  const start = (Math.atan2(south, east) - half + TURN) % TURN;
  const end = start + 2 * half;
  const left = without(arcs, start, end, otherIndex);
  return end > TURN ? without(left, start - TURN, end - TURN, otherIndex) : left;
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
