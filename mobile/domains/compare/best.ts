import { type Figures, knownFigures } from '../history/series';

/** Which figures lead. None does unless it beats another that is known. */
export function leaders(figures: Figures, best: (...figures: number[]) => number): boolean[] {
  const known = knownFigures(figures);
  const leading = best(...known);
  return figures.map((figure) => figure === leading && known.some((other) => other !== leading));
}
