import { DEFAULT_SWITCHES } from '@kayoeru/contract/event';
import { expect, test } from 'vitest';
import { anEvent } from '@/test/events';
import { entriesOf } from '../event/entries';
import { describeWait, nextBooking } from './next-booking';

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
  ['2037-05-09', '10:01', '10:01 まで あと1分'],
  ['2037-05-09', '12:00', '12:00 まで あと2時間'],
  ['2037-05-09', '19:30', '19:30 まで 9時間30分'],
  ['2037-05-09', null, '今日から'],
  ['2037-05-10', '08:30', '明日 08:30 から'],
  ['2037-05-10', null, '明日から'],
  ['2037-06-01', '12:00', '6/1 まで あと23日'],
])('at 10:00, a booking on %s at %s reads %s', (day, time, words) => {
  expect(describeWait({ day, time }, new Date(at('10:00:20')), 'ja')).toBe(words);
});
