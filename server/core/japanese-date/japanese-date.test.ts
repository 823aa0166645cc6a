import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Day, shiftDay } from '@kayoeru/contract/time';
import { REFERENCE_FOLDER, hasReferenceData } from '@kayoeru/dev/testing/requirements';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findDates, listDays } from './dates';
import { readPeriod } from './period';
import { toPlainText } from './plain-text';
import { findTimes } from './times';
import { WEEKDAYS, findSchoolYear } from './year';

const TODAY = '2027-04-15';
const daysIn = (text: string, seenOn = TODAY) => listDays(findDates(toPlainText(text), { seenOn })).join(' ');
const timesIn = (text: string) => findTimes(toPlainText(text));

test.skipIf(!hasReferenceData())('reads every reference date', () => {
  const rows = parse<any>(readFileSync(join(REFERENCE_FOLDER, 'cases/dates.csv')), { columns: true });
  expect(rows.map(({ text, seen_on }) => [text, daysIn(text, seen_on), timesIn(text)[0]?.from ?? ''])).toEqual(
    rows.map(({ text, days, first_time }) => [text, days, first_time]),
  );
});

describe('dates', () => {
  test.each([
    ['6.12 SAT', '2027-06-12'],
    ['2027 06/12 Sat.', '2027-06-12'],
    ['6月12日㈯', '2027-06-12'],
    ['6月12日 土曜日', '2027-06-12'],
    ['6月12日 日程表', '2027-06-12'],
    ['9月20日（祝・月）', '2027-09-20'],
    ['令和9年(2027年)6月12日', '2027-06-12'],
    ['27.04.10', '2027-04-10'],
    ['9/18・19', '2027-09-18 2027-09-19'],
    ['10月31日(日)・1日(月)', '2027-10-31 2027-11-01'],
    ['2027年12月25日、1月8日', '2027-12-25 2028-01-08'],
    ['6月12日、10時から', '2027-06-12'],
    ['7月26日から3日間', '2027-07-26'],
    ['6月12日（火）', ''],
    ['2月30日', ''],
    ['03-3312-1111、本町1-2-3、倍率2.5倍', ''],
    ['授業料の1/3、1/2ページ', ''],
    ['6月 3回実施', ''],
  ])('%s', (text, days) => expect(daysIn(text)).toBe(days));

  test.each([
    ['5月15日', '2027-12-01', '2027-05-15'],
    ['5月15日', '2028-03-01', '2028-05-15'],
    ['1月8日', TODAY, '2028-01-08'],
    ['3月27日', TODAY, '2027-03-27'],
  ])('with no weekday, %s seen on %s is %s', (text, seenOn, day) => expect(daysIn(text, seenOn)).toBe(day));

  test('any near day is read back from each way of writing it', () => {
    fc.assert(
      fc.property(fc.integer({ min: -365, max: 365 }), (offset) => {
        const day = shiftDay(TODAY, offset);
        const [year, month, date] = day.split('-').map(Number) as [number, number, number];
        const weekday = WEEKDAYS[new Date(day).getUTCDay()];
        const wide = (text: string) => text.replace(/\d/g, (digit) => '０１２３４５６７８９'.charAt(Number(digit)));
        const forms = [day, `${month}/${date}(${weekday})`, `令和${year - 2018}年${month}月${date}日`];
        for (const form of [...forms, ...forms.map(wide)]) expect(daysIn(`第2回 ${form} 10:00`)).toBe(day);
      }),
    );
  });

  test('any text gives only real days and times', () => {
    const piece = fc.constantFrom(
      ...'0 1 2 3 9 12 31 2027 年 月 日 時 分 半 / . - : ～ ・ (土) R 午後 ①'.split(' '),
      ' ',
    );
    fc.assert(
      fc.property(fc.string({ unit: piece, maxLength: 40, size: 'max' }), (text) => {
        for (const day of daysIn(text).split(' ').filter(Boolean)) expect(Day.safeParse(day).success).toBe(true);
        for (const { from } of timesIn(text)) expect(from).toMatch(/^([01]\d|2[0-3]):[0-5]\d$/);
      }),
      { numRuns: 2000 },
    );
  });
});

test.each([
  ['午後1時～3時', '13:00-15:00'],
  ['10:00 - 11:30', '10:00-11:30'],
  ['10～12時', '10:00-12:00'],
  ['正午から', '12:00'],
  ['2:00 PM', '14:00'],
  ['24:00まで', '23:59'],
  ['約2時間、3時限目', ''],
])('time %s', (text, expected) => {
  expect(
    timesIn(text)
      .map(({ from, until }) => (until ? `${from}-${until}` : from))
      .join(),
  ).toBe(expected);
});

test('a year of entry is the school year after', () => {
  expect(['令和9年度 行事', '2028年度入試', '2027年6月'].map(findSchoolYear)).toEqual([2027, 2027, undefined]);
});

describe('a cell', () => {
  test.each([
    ['2027/2/1', '2027-02-01', null],
    ['2月1日(月)', '2027-02-01', null],
    ['2027-06-12T14:00', '2027-06-12T14:00:00+09:00', null],
    ['2027-06-12 14:00:00+09', '2027-06-12T14:00:00+09:00', null],
    ['2027-06-12T05:00:00.000Z', '2027-06-12T14:00:00+09:00', null],
    ['令和９年６月１２日 午後２時～４時', '2027-06-12T14:00:00+09:00', '2027-06-12T16:00:00+09:00'],
    ['2027/9/18 9:00～9/19 15:00', '2027-09-18T09:00:00+09:00', '2027-09-19T15:00:00+09:00'],
  ])('%s', (text, start, end) => expect(readPeriod(text, TODAY)).toEqual({ start, end, isYearAssumed: false }));

  test.each([
    ['未定', /not a date/],
    ['1/2/2027', /not a date/],
    ['2027/2/30', /no real day/],
    ['2027年2月1日(火)', /wrong weekday/],
    ['2月1日・2日', /not one date/],
    ['2027-06-12 25:00', /not one date/],
  ])('%s is refused', (text, reason) => expect(() => readPeriod(text, TODAY)).toThrow(reason));
});
