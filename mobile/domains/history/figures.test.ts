import type { Sex } from '@kayoeru/contract/exam';
import type { PlacementRecord } from '@kayoeru/contract/history';
import type { Gender } from '@kayoeru/contract/school';
import { describe, expect, test } from 'vitest';
import { categoriesOf, cohortsOf, figuresOf, isPartial } from './placements';
import { scoreLines } from './scores';
import { changeOf } from './series';

const YEARS = [2025, 2026];

describe('score lines', () => {
  function linesOf(gender: Gender, ...records: [year: number, sex: Sex | null, score: number][]) {
    const scoreHistory = records.map(([year, sex, score]) => ({ year, sex, score, scale: 'sapix' as const }));
    return scoreLines({ gender, scoreHistory }, 'sapix', YEARS).map(({ sex, figures }) => [sex, ...figures]);
  }

  test('part only where boys and girls differ, and share a year that has one figure for both', () => {
    expect(linesOf('coed', [2026, 'boys', 50], [2026, 'girls', 50])).toEqual([[null, null, 50]]);
    expect(linesOf('coed', [2025, null, 49], [2026, 'boys', 50], [2026, 'girls', 52])).toEqual([
      ['boys', 49, 50],
      ['girls', 49, 52],
    ]);
  });

  test('name the sex where only one has figures, except at a school for that sex', () => {
    expect(linesOf('coed', [2026, 'girls', 52])).toEqual([['girls', null, 52]]);
    expect(linesOf('girls', [2025, null, 49], [2026, 'girls', 52])).toEqual([[null, 49, 52]]);
  });
});

test('a change runs from the first known year to the last, free of rounding noise', () => {
  expect(changeOf({ name: '', figures: [null, 50.1, null, 50.4, null] })).toEqual({ from: 50.1, by: 0.3, years: 2 });
  expect(changeOf({ name: '', figures: [null, 50] })).toBeNull();
});

describe('placements', () => {
  const record = (year: number, category: string, count: number, more: Partial<PlacementRecord> = {}) => ({
    year,
    category,
    count,
    graduates: null,
    universities: [],
    ...more,
  });

  test('a category that a year leaves out is unknown, unless the year names every university', () => {
    const cohorts = cohortsOf(
      [record(2025, 'GMARCH', 9), record(2026, 'GMARCH', 7, { universities: [{ name: '明治大学', count: 7 }] })],
      YEARS,
    );
    expect(figuresOf(cohorts, ['東京一科'], 'passes')).toEqual([null, 0]);
    expect(cohorts.map((cohort) => isPartial(cohort, ['東京一科', 'GMARCH']))).toEqual([true, false]);
  });

  test('a share needs graduates, and may pass 100', () => {
    const history = [
      record(2024, 'GMARCH', 9),
      record(2025, 'GMARCH', 0, { graduates: 0 }),
      record(2026, 'GMARCH', 500, { graduates: 212 }),
    ];
    expect(figuresOf(cohortsOf(history, [2024, ...YEARS]), ['GMARCH'], 'share')).toEqual([null, null, 235.8]);
  });

  test('categories go hardest first, whichever year has them first', () => {
    const history = [record(2025, 'その他', 1), record(2025, '医学部', 1), record(2026, '東京一科', 1)];
    expect(categoriesOf(history)).toEqual(['東京一科', '医学部', 'その他']);
  });
});
