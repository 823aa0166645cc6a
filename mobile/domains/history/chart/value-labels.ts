import { minBy, sortBy } from 'es-toolkit/array';
import { range, sumBy } from 'es-toolkit/math';
import { chartSize } from '@/tokens/chart';

const LABEL = chartSize.valueLabel;
const CLEARANCE = chartSize.marker / 2 + 2;

/**
 * Places the labels of one year's points, in order, so that none covers a marker or another label.
 * Each goes in one of the openings above, between and below the markers. A year has four points at
 * most, so every way to share them out is tried, and the one that keeps labels closest wins.
 */
export function placeLabels<Point extends { y: number }>(points: readonly Point[]): (Point & { labelTop: number })[] {
  const downwards = sortBy(points, ['y']);
  const heights = downwards.map(({ y }) => y);
  const layouts = ascendingChoices(points.length, 0, points.length).map((openings) =>
    openings.map((_, rank) => placeIn(openings, rank, heights)),
  );
  const best = minBy(layouts, (places) => sumBy(places, ({ cost }) => cost));
  return downwards.map((point, rank) => ({ ...point, labelTop: best?.[rank]?.top ?? 0 }));
}

function ascendingChoices(count: number, least: number, most: number): number[][] {
  if (count === 0) return [[]];
  return range(least, most + 1).flatMap((first) =>
    ascendingChoices(count - 1, first, most).map((rest) => [first, ...rest]),
  );
}

/** Opening `n` lies just above the marker of rank `n`. Its labels stack from the side on which their own markers are. */
function placeIn(openings: readonly number[], rank: number, heights: readonly number[]): { top: number; cost: number } {
  const opening = openings[rank] ?? 0;
  const [first, last] = [openings.indexOf(opening), openings.lastIndexOf(opening)];
  const ceiling = (heights[opening - 1] ?? -Infinity) + CLEARANCE;
  const floor = (heights[opening] ?? Infinity) - CLEARANCE;
  const spareRoom = floor - ceiling - (last - first + 1) * LABEL;

  const isBelow = rank < opening;
  const top = isBelow ? ceiling + (rank - first) * LABEL : floor - (last - rank + 1) * LABEL;
  const distance = Math.abs(top + LABEL / 2 - (heights[rank] ?? 0));
  // Above is the usual place, and a label squeezed between two markers could be either's.
  return { top, cost: spareRoom < 0 ? Infinity : distance + (isBelow ? 1 : 0) + (spareRoom < LABEL ? 2 : 0) };
}
