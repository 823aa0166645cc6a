import type { ExamSession, Sex } from '@kayoeru/contract/exam';
import type { Gender } from '@kayoeru/contract/school';
import { expect, test } from 'vitest';
import { leaders } from './best';
import { halfDaysOf } from './half-days';

test.each([
  [
    [34, 22, 39],
    [false, true, false],
  ],
  [
    [22, 22, 39],
    [true, true, false],
  ],
  [
    [22, 22],
    [false, false],
  ],
  [
    [22, null],
    [false, false],
  ],
  [
    [0, null, 1],
    [true, false, false],
  ],
])('of %j the lowest are marked as %j', (figures, marked) => {
  expect(leaders(figures, Math.min)).toEqual(marked);
});

function school(gender: Gender, ...sittings: Partial<ExamSession>[]) {
  const usual = {
    id: '',
    schoolId: '',
    label: '',
    date: '2027-02-01',
    slot: 'am',
    sex: null,
    returnee: false,
  } as const;
  return { gender, examSessions: sittings.map((sitting) => ({ ...usual, subjects: [], scores: {}, ...sitting })) };
}

test.each<[string, ReturnType<typeof school>[], Sex | null, unknown[]]>([
  ['two schools in one half-day', [school('coed', {}), school('girls', {})], null, ['certain']],
  ['a morning and an afternoon', [school('coed', {}), school('coed', { slot: 'pm' })], null, [null, null]],
  ['two days', [school('coed', {}), school('coed', { date: '2027-02-02' })], null, [null, null]],
  ['one school’s own two', [school('coed', { sex: 'boys' }, {}), school('coed')], null, [null]],
  ['a time that is not known', [school('coed', {}), school('coed', { slot: null })], null, ['maybe', 'maybe']],
  ['a boys’ and a girls’ school', [school('boys', {}), school('girls', {})], null, [null]],
  ['a sitting that the child cannot take', [school('coed', { sex: 'boys' }), school('coed', {})], 'girls', [null]],
])('clashes: %s', (_, schools, childSex, clashes) => {
  expect(halfDaysOf(schools, childSex).map(({ clash }) => clash)).toEqual(clashes);
});
