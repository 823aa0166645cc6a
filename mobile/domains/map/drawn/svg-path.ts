import type { Point } from '../geometry/plane';

/** To the nearest metre. */
export function linePath(points: readonly Point[]): string {
  return `M${points.map(({ x, y }) => `${Math.round(x)} ${Math.round(y)}`).join('L')}`;
}

export function ringsPath(rings: readonly (readonly Point[])[]): string {
  return rings.map((ring) => `${linePath(ring)}Z`).join('');
}
