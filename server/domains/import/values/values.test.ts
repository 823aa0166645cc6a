import { EXAM_SUBJECTS } from '@kayoeru/contract/exam';
import { shiftDay, toClockTime } from '@kayoeru/contract/time';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readTextFile } from '../sheet/text-file';
import { hours, periodAroundToday, year } from './dates';
import { decimal, wholeNumber } from './numbers';
import { examSubjects } from './subjects';

const surroundings = { today: '2027-01-07', hasDecimalCommas: false, note: () => {} };
const withCommas = { ...surroundings, hasDecimalCommas: true };

const widen = (text) => text.replace(/[!-}]/g, (narrow) => String.fromCharCode(narrow.charCodeAt(0) + 0xfee0));

/** Every spelling, in narrow and in wide characters, gives the value. */
function expectAll(kind, spellings, value, around = surroundings) {
  for (const text of spellings.flatMap((each) => [each, widen(each)]))
    expect(kind.read(text, around), text).toEqual(value);
}

test('a count is the same with separators and a unit', () => {
  fc.assert(
    fc.property(fc.nat(100_000), (count) => {
      const grouped = count.toLocaleString('en');
      for (const around of [surroundings, withCommas]) {
        expectAll(wholeNumber(100_000, '名'), [`${count}`, grouped, `${grouped}名`, `${count}.0`], count, around);
      }
    }),
  );
});

test('a decimal comma is read only in a file that is separated by semicolons', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1000, max: 99_999 }), fc.integer({ min: 1, max: 3 }), (thousandths, places) => {
      const text = (thousandths / 1000).toFixed(places);
      const rate = decimal(0, 100, '%');
      expectAll(rate, [text, `${text}%`], Number(text));
      expectAll(rate, [text, text.replace('.', ',')], Number(text), withCommas);
      expectAll(rate, [text.replace('.', ',')], undefined);
    }),
  );
});

test('a number with anything else in its cell is refused, not trimmed to a number', () => {
  const other = fc.constantFrom('約', '以上', '?', '～', '-', '(3)', '0x', '※', '①', '²', '½');
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 99 }), other, (value, mark) => {
      expectAll(
        wholeNumber(100_000, '名'),
        [`${mark}${value}`, `${value}${mark}`, `${value}.5`, `${value} ${value}`],
        undefined,
      );
    }),
  );
});

test('a year is the same in either calendar', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1990, max: 2060 }), (value) => {
      const [era, letter, count] = value > 2018 ? ['令和', 'R', value - 2018] : ['平成', 'H', value - 1988];
      const spellings = [`${value}`, `${value}年度入試`, `${era}${count === 1 ? '元' : count}年`, `${letter}${count}`];
      expectAll(year, [...spellings, `${value}(${era}${count})年度`, `${value}年度(${era}${count}年度)`], value);
    }),
  );
});

test('a day is the same as people and spreadsheets write it', () => {
  fc.assert(
    fc.property(fc.nat(5000), (offset) => {
      const day = shiftDay('2020-01-01', offset);
      const [y, m, d] = day.split('-').map(Number);
      const weekday = '日月火水木金土'[new Date(day).getUTCDay()];
      const byPeople = [
        day,
        `${y}/${m}/${d}`,
        `${y}年${m}月${d}日(${weekday})`,
        `令和${y - 2018}年${m}月${d}日`,
        `R${y - 2018}.${m}.${d}`,
      ];
      const byPrograms = [`${43_831 + offset}`, day.replaceAll('-', ''), `${day} 00:00:00`];
      expectAll(periodAroundToday, [...byPeople, ...byPrograms], { start: day, end: null, isYearAssumed: false });
    }),
  );
});

test('a time is the same as people and spreadsheets write it', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1439 }), (minutes) => {
      const time = toClockTime(minutes);
      const [h, m] = time.split(':').map(Number);
      const spellings = [
        time,
        `${time}:00`,
        `${h}時${m}分`,
        `${h < 12 ? '午前' : '午後'}${h % 12}時${m}分`,
        `${minutes / 1440}`,
      ];
      expectAll(hours, spellings, { from: time, until: null });
    }),
  );
});

test('subjects are the same in any order and with any separator', () => {
  const words = { two: '2科', four: '4教科', aptitude: '適性検査', other: '英語' };
  const separator = fc.constantFrom('/', '・', '、', ', ', 'または', ' or ', 'or');
  fc.assert(
    fc.property(fc.shuffledSubarray([...EXAM_SUBJECTS], { minLength: 1 }), separator, (subjects, joint) => {
      const sorted = EXAM_SUBJECTS.filter((subject) => subjects.includes(subject));
      expectAll(examSubjects, [subjects.join('/'), subjects.map((subject) => words[subject]).join(joint)], sorted);
    }),
  );
});

test.each([
  ['2科4科選択', ['two', 'four']],
  ['2・4科', ['two', 'four']],
  ['国語・算数', ['two']],
  ['国・算・社・理', ['four']],
  ['4科（国語・算数・理科・社会）', ['four']],
  ['国算または国算理社', ['two', 'four']],
  ['適性検査Ⅰ・Ⅱ', ['aptitude']],
  ['適性検査1・2', ['aptitude']],
  ['算数', ['other']],
  ['算理', ['other']],
  ['国語/算数/理科/社会', ['four']],
  ['4科・面接', ['four']],
  ['4科(国100算100社50理50)', ['four']],
  ['適性検査型(2科)', ['aptitude']],
  ['適性Ⅰ・Ⅱ・Ⅲ', ['aptitude']],
  ['国算、国算理社', undefined],
  ['5科', undefined],
])('the subjects %s are %s', (text, subjects) => {
  expect(examSubjects.read(text)).toEqual(subjects);
});

test('cells come back from a text file whatever separates them and whatever they hold', () => {
  const cell = fc
    .string({ unit: fc.constantFrom('a', '学', '校', ',', ';', '\t', '"', '\n', ' ', '1') })
    .map((text) => text.trim());
  const table = fc.array(fc.tuple(cell, cell, cell)).map((rows) => [['学校名', '年度', '偏差値'], ...rows]);
  fc.assert(
    fc.property(table, fc.constantFrom(',', ';', '\t'), (rows, delimiter) => {
      expect(readTextFile(Buffer.from(stringify(rows, { delimiter }))).rows).toEqual(rows);
    }),
  );
});
