import { sumBy } from 'es-toolkit';
import { assert, constantFrom, integer, nat, property, record, uniqueArray } from 'fast-check';
import { describe, expect, test } from 'vitest';
import { countPlacements, passRateOf, passRateSumOf } from './placements';

const at = (university: string, count: number, year = 2026) => ({ year, category: null, university, count });
const under = (category: string, count: number, year = 2026) => ({ year, category, university: null, count });
const CLASS = [{ year: 2026, graduates: 200 }];

const countsOf = (rows: Parameters<typeof countPlacements>[0]) =>
  countPlacements(rows, []).map(({ category, count }) => [category, count]);

describe('counting passes', () => {
  test('sums universities under their categories, most passes first', () => {
    expect(countPlacements([at('東工大', 4), at('日本大学', 30), at('東大', 15)], CLASS)).toEqual([
      {
        year: 2026,
        category: '東京一科',
        count: 19,
        graduates: 200,
        universities: [
          { name: '東大', count: 15 },
          { name: '東工大', count: 4 },
        ],
      },
      { year: 2026, category: 'その他', count: 30, graduates: 200, universities: [{ name: '日本大学', count: 30 }] },
    ]);
  });

  test('keeps the operator’s own categories as written, and a zero as a zero', () => {
    expect(countsOf([under('その他', 9), under('医学部', 12), under('GMARCH', 80), under('東京一科', 0)])).toEqual([
      ['東京一科', 0],
      ['GMARCH', 80],
      ['医学部', 12],
      ['その他', 9],
    ]);
  });

  test('does not count a university twice beside its group’s total', () => {
    expect(countsOf([under('東京一科', 19), at('東京大学', 5), under('その他', 40), at('日本大学', 30)])).toEqual([
      ['東京一科', 19],
      ['その他', 70],
    ]);
  });

  test('loses no pass, whatever the order of the rows', () => {
    const row = record({
      year: integer({ min: 2024, max: 2026 }),
      category: constantFrom(null),
      university: constantFrom('東京大学', '京大', '早稲田', '明治大学', '日本大学', 'constructor'),
      count: nat(1500),
    });
    assert(
      property(uniqueArray(row, { selector: ({ year, university }) => year + university }), (rows) => {
        const counted = countPlacements(rows, CLASS);
        expect(sumBy(counted, ({ count }) => count)).toBe(sumBy(rows, ({ count }) => count));
        expect(countPlacements(rows.toReversed(), CLASS)).toEqual(counted);
      }),
    );
  });
});

describe('the pass rate', () => {
  const sumOf = (...args: Parameters<typeof countPlacements>) => passRateSumOf(countPlacements(...args));

  test('comes from the newest year', () => {
    const rows = [under('東京一科', 19), under('東京一科', 50, 2025)];
    expect(sumOf(rows, CLASS)).toEqual({ year: 2026, passes: 19, graduates: 200 });
  });

  test('is zero where every university is named and none is a top one', () => {
    expect(sumOf([at('早稲田', 5)], CLASS)?.passes).toBe(0);
  });

  test('finds top universities that are filed under the operator’s own category', () => {
    expect(sumOf([{ ...at('東大', 7), category: '国公立' }], CLASS)?.passes).toBe(7);
  });

  test('is unknown without the passes or the graduates', () => {
    expect(sumOf([under('国公立', 40)], CLASS)).toBeNull();
    expect(sumOf([under('東京一科', 19)], [{ year: 2025, graduates: 200 }])).toBeNull();
    expect(sumOf([under('東京一科', 0)], [{ year: 2026, graduates: 0 }])).toBeNull();
    expect(sumOf([], CLASS)).toBeNull();
  });

  test('has one decimal and is at most 100', () => {
    expect(passRateOf({ year: 2026, passes: 19, graduates: 212 })).toBe(9);
    expect(passRateOf({ year: 2026, passes: 130, graduates: 100 })).toBe(100);
  });
});
