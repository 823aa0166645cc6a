import { chartSize } from '@/tokens/chart';

const { valueLabel: LABEL, marker: MARKER } = chartSize;
const CLEARANCE = MARKER / 2 + 2;

/** `y` runs downwards, and `labelTop` is where the point's label begins. */
type Labelled<Point> = Point & { labelTop: number };

/**
 * Places the labels of one year's points so that none covers a marker or another label. Points that
 * crowd each other form a group, whose upper half is labelled above it and the rest below, in order.
 */
export function placeLabels<Point extends { y: number }>(points: readonly Point[]): Labelled<Point>[] {
  const groups: Labelled<Point>[][] = [];
  for (const point of [...points].sort((a, b) => a.y - b.y)) {
    let group = labelGroup([point]);
    while (extentOf(groups.at(-1) ?? []).bottom > extentOf(group).top) {
      group = labelGroup([...(groups.pop() ?? []), ...group]);
    }
    groups.push(group);
  }
  return groups.flat();
}

function labelGroup<Point extends { y: number }>(points: readonly Point[]): Labelled<Point>[] {
  const heights = points.map(({ y }) => y);
  const above = Math.ceil(points.length / 2);
  return points.map((point, rank) => {
    const edge = rank < above ? Math.min(...heights) - CLEARANCE : Math.max(...heights) + CLEARANCE;
    return { ...point, labelTop: edge + (rank - above) * LABEL };
  });
}

/** How far up and down some points reach with their markers and labels. */
export function extentOf(points: readonly Labelled<{ y: number }>[]): { top: number; bottom: number } {
  return {
    top: Math.min(...points.map(({ labelTop }) => labelTop)),
    bottom: Math.max(...points.flatMap(({ y, labelTop }) => [y + CLEARANCE, labelTop + LABEL])),
  };
}
