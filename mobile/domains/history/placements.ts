import { type PlacementRecord, categoryRank } from '@kayoeru/contract/history';
import { sortBy, uniq } from 'es-toolkit/array';
import { round, sum, sumBy } from 'es-toolkit/math';
import { type Figures, knownFigures } from './series';

export const MEASURES = ['passes', 'share'] as const;
export type Measure = (typeof MEASURES)[number];

/** What one year's graduates achieved. */
export interface Cohort {
  year: number;
  graduates: number | null;
  records: PlacementRecord[];
}

export function cohortsOf(history: readonly PlacementRecord[], years: readonly number[]): Cohort[] {
  return years.map((year) => {
    const records = history.filter((record) => record.year === year);
    return { year, graduates: records[0]?.graduates ?? null, records };
  });
}

/** Every category that some year has, hardest first. */
export function categoriesOf(history: readonly PlacementRecord[]): string[] {
  return uniq(sortBy(history, [({ category }) => categoryRank(category)]).map(({ category }) => category));
}

function passesIn({ records }: Cohort, category: string): number | null {
  const own = records.find((record) => record.category === category);
  if (own) return own.count;
  // A year that names the university of every pass had none elsewhere. Any other year does not say.
  const isItemised = records.every(
    ({ count, universities }) => count > 0 && count === sumBy(universities, (u) => u.count),
  );
  return records.length > 0 && isItemised ? 0 : null;
}

/** The passes in some categories, or those as a share of the graduates in per cent, which can exceed 100. */
export function figureOf(cohort: Cohort, categories: readonly string[], measure: Measure): number | null {
  const counts = knownFigures(categories.map((category) => passesIn(cohort, category)));
  if (counts.length === 0) return null;
  if (measure === 'passes') return sum(counts);
  return cohort.graduates ? round((100 * sum(counts)) / cohort.graduates, 1) : null;
}

export function figuresOf(cohorts: readonly Cohort[], categories: readonly string[], measure: Measure): Figures {
  return cohorts.map((cohort) => figureOf(cohort, categories, measure));
}

/** Whether a year's total lacks some of the categories, and so cannot be set against another year's. */
export function isPartial(cohort: Cohort, categories: readonly string[]): boolean {
  const known = categories.filter((category) => passesIn(cohort, category) !== null);
  return known.length > 0 && known.length < categories.length;
}
