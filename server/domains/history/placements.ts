import {
  OTHER_CATEGORY,
  type PassRateSum,
  type PlacementRecord,
  TOP_CATEGORY,
  categoryRank,
} from '@kayoeru/contract/history';
import { groupBy, memoize, round, sortBy, sumBy } from 'es-toolkit';
import type { GraduatingClassRow, PlacementRow } from './model';
import { categoryOf } from './universities';

type Passes = Omit<PlacementRow, 'schoolId'>;
type GraduatingClass = Omit<GraduatingClassRow, 'schoolId'>;

// Every school names the same few hundred universities.
const knownCategoryOf = memoize(categoryOf);

/** One school's passes by year and category, oldest year and hardest category first. */
export function countPlacements(rows: readonly Passes[], classes: readonly GraduatingClass[]): PlacementRecord[] {
  const categorised = rows.map((row) => ({ ...row, category: row.category ?? knownCategoryOf(row.university ?? '') }));
  const records = Object.entries(groupBy(categorised, (row) => row.year)).flatMap(([year, ofYear]) =>
    [...new Set(ofYear.map((row) => row.category))].map((category) => ({
      year: Number(year),
      category,
      graduates: classes.find((graduating) => graduating.year === Number(year))?.graduates ?? null,
      ...tally(
        category,
        ofYear.filter((row) => row.category === category),
      ),
    })),
  );
  return sortBy(records, ['year', ({ category }) => categoryRank(category), 'category']);
}

function tally(category: string, rows: readonly Passes[]): Pick<PlacementRecord, 'count' | 'universities'> {
  const universities = rows.flatMap(({ university: name, count }) => (name === null ? [] : { name, count }));
  const listed = sumBy(universities, ({ count }) => count);
  const stated = rows.find(({ university }) => university === null)?.count ?? 0;
  return {
    // A group's own row is its total, and so includes its universities. "Other" is whatever is not listed.
    count: category === OTHER_CATEGORY ? stated + listed : Math.max(stated, listed),
    universities: sortBy(universities, [({ count }) => -count, 'name']),
  };
}

// The group's name until 東京工業大学 became 東京科学大学.
const TOP_CATEGORY_NAMES: readonly string[] = [TOP_CATEGORY, '東京一工'];

/** The newest year's top-university passes and graduates, if both are known. */
export function passRateSumOf(placements: readonly PlacementRecord[]): PassRateSum | null {
  const { year, graduates } = placements.at(-1) ?? {};
  if (!year || !graduates) return null;
  const newest = placements.filter((record) => record.year === year);
  const top = newest.find(({ category }) => TOP_CATEGORY_NAMES.includes(category));
  if (top) return { year, passes: top.count, graduates };

  // Only a year that names every university says how many of its passes were at the top ones.
  const named = newest.flatMap(({ universities }) => universities);
  if (named.length === 0 || sumBy(named, ({ count }) => count) < sumBy(newest, ({ count }) => count)) return null;
  const passes = sumBy(named, ({ name, count }) => (knownCategoryOf(name) === TOP_CATEGORY ? count : 0));
  return { year, passes, graduates };
}

/** In per cent, to the one decimal that screens show, so that a filter agrees with what the user reads. */
export function passRateOf({ passes, graduates }: PassRateSum): number {
  return Math.min(100, round((100 * passes) / graduates, 1));
}
