import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FORMATS } from './format';
import { digestDayOf } from './news';
import { dayOf, shiftDay, timeOf, toClockTime, toInstant, toMinutes, toTimestamp } from './time';

const instants = fc.date({ min: new Date('2000-01-01'), max: new Date('2099-01-01'), noInvalidDate: true });

test('an instant is written in JST, as the zone database has it, and reads back the same', () => {
  const tokyo = new Intl.DateTimeFormat('sv', { timeZone: 'Asia/Tokyo', dateStyle: 'short', timeStyle: 'short' });
  fc.assert(
    fc.property(instants, (instant) => {
      expect(`${dayOf(instant)} ${timeOf(instant)}`).toBe(tokyo.format(instant));
      expect(toInstant(toTimestamp(instant))).toEqual(instant);
    }),
  );
});

test('days and clock times carry over their ends', () => {
  expect(shiftDay('2028-02-28', 2)).toBe('2028-03-01');
  expect(shiftDay('2027-01-01', -1)).toBe('2026-12-31');
  expect(toClockTime(toMinutes('00:10') - 20)).toBe('23:50');
});

test('a day with no known time is shown with none', () => {
  expect(FORMATS.ja.moment('2027-05-08')).toBe('5月8日（土）');
  expect(FORMATS.ja.moment('2027-05-07T15:00:00Z')).toBe('5月8日（土）00:00');
  expect(FORMATS.en.moment('2027-05-08T10:00:00+09:00')).toBe('Sat 8 May, 10:00');
});

test('news belongs to the next 07:00 digest', () => {
  expect(digestDayOf(new Date('2027-05-08T06:59:59+09:00'))).toBe('2027-05-08');
  expect(digestDayOf(new Date('2027-05-08T07:00:00+09:00'))).toBe('2027-05-09');
});
