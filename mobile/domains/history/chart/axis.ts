export interface Axis {
  min: number;
  max: number;
  step: number;
}

const MOST_SECTIONS = 6;
const SCORE_STEPS = [4, 5, 10, 20, 50];

/**
 * The tightest round axis that leaves a point of room at either end. It spans at least eight
 * points, so that a wobble of one does not look like a cliff.
 */
export function scoreAxis(scores: readonly number[]): Axis {
  const [low, high] = [Math.min(...scores) - 1, Math.max(...scores) + 1];
  return SCORE_STEPS.map((step) => {
    const [min, max] = [Math.floor(low / step) * step, Math.ceil(high / step) * step];
    if (max - min > step) return { min, max, step };
    return low - min < max - high ? { min: min - step, max, step } : { min, max: max + step, step };
  })
    .filter((axis) => sectionsOf(axis) <= MOST_SECTIONS)
    .reduce((best, axis) => (axis.max - axis.min < best.max - best.min ? axis : best));
}

/** Shares start from zero, so that twice as high means twice as many. */
export function shareAxis(shares: readonly number[]): Axis {
  const high = Math.max(2, ...shares);
  const leastStep = Math.max(1, high / MOST_SECTIONS);
  const magnitude = 10 ** Math.floor(Math.log10(leastStep));
  const step = ([1, 2, 5].find((digit) => digit * magnitude >= leastStep) ?? 10) * magnitude;
  return { min: 0, max: Math.ceil(high / step) * step, step };
}

export function sectionsOf({ min, max, step }: Axis): number {
  return (max - min) / step;
}
