import { DEFAULT_SWITCHES } from '@kayoeru/contract/event';
import { expect, test } from 'vitest';
import { anEvent } from '@/test/events';
import { entriesOf } from '../event/entries';
import { describeWait, nextBooking, shareOfLastDay } from './next-booking';

const at = (time: string) => `2037-05-09T${time}+09:00`;

test('the next booking is the first that has not opened and is not booked', () => {
  const entries = entriesOf([
    anEvent({ id: 'untimed', bookingOpensAt: '2037-05-09' }),
    anEvent({ id: 'evening', bookingOpensAt: at('19:00:00') }),
    anEvent({ id: 'booked', bookingOpensAt: at('15:00:00'), pref: { ...DEFAULT_SWITCHES, booked: true } }),
    anEvent({ id: 'noon', bookingOpensAt: at('12:00:00') }),
  ]);
  const nextAt = (now: string) => nextBooking(entries, new Date(now))?.event.id;
  expect(nextAt(at('11:59:59'))).toBe('noon');
  expect(nextAt(at('12:00:00'))).toBe('evening');
  expect(nextAt(at('23:59:59'))).toBe('untimed');
  expect(nextAt('2037-05-10T00:00:00+09:00')).toBeUndefined();
});

test.each([
  ['2037-05-09', '10:01', { opens: '10:01', wait: 'あと1分' }],
  ['2037-05-09', '12:00', { opens: '12:00', wait: 'あと2時間' }],
  ['2037-05-09', '19:30', { opens: '19:30', wait: 'あと9時間30分' }],
  ['2037-05-09', null, { wait: '今日から' }],
  ['2037-05-10', '08:30', { wait: '明日 08:30 から' }],
  ['2037-05-10', null, { wait: '明日から' }],
  ['2037-06-01', '12:00', { opens: '6/1', wait: 'あと23日' }],
])('at 10:00, a booking on %s at %s reads %j', (day, time, words) => {
  expect(describeWait({ day, time }, new Date(at('10:00:20')), 'ja')).toEqual(words);
});

test('the dial fills over the last 24 hours, and guesses no time', () => {
  const shareAtTen = (day: string, time: string | null) => shareOfLastDay({ day, time }, new Date(at('10:00:00')));
  expect(shareAtTen('2037-05-09', '16:00')).toBe(0.75);
  expect(shareAtTen('2037-05-11', '16:00')).toBe(0);
  expect(shareAtTen('2037-05-09', null)).toBe(0);
});
