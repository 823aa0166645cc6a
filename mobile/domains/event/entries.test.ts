import { expect, test } from 'vitest';
import { anEvent } from '@/test/events';
import { entriesOf, splitByTime } from './entries';

const marks = (...events: Parameters<typeof anEvent>[0][]) =>
  entriesOf(events.map(anEvent)).map(({ kind, day, time }) => `${kind} ${day} ${time}`);

test('an event is marked on its day in Japan, and on the day that its booking opens', () => {
  expect(marks({ startsAt: '2037-05-22T15:00:00Z', bookingOpensAt: '2037-05-01T14:59:00Z' })).toEqual([
    'booking 2037-05-01 23:59',
    'held 2037-05-23 00:00',
  ]);
});

test('a festival is marked on each of its days, and only the first has its time', () => {
  expect(marks({ startsAt: '2037-10-31T09:00:00+09:00', endsAt: '2037-11-01T16:00:00+09:00' })).toEqual([
    'held 2037-10-31 09:00',
    'held 2037-11-01 null',
  ]);
});

test('what runs for weeks is marked on its first and last day', () => {
  expect(marks({ startsAt: '2037-05-01', endsAt: '2037-08-31' })).toEqual([
    'held 2037-05-01 null',
    'held 2037-08-31 null',
  ]);
});

test('no booking opens for an event that is called off', () => {
  expect(marks({ bookingOpensAt: '2037-05-01', capacityStatus: 'cancelled_event' })).toEqual(['held 2037-05-23 10:00']);
});

test('within a day, an unknown time comes last', () => {
  expect(marks({ startsAt: '2037-05-23' }, { startsAt: '2037-05-23T23:59:00+09:00' })).toEqual([
    'held 2037-05-23 23:59',
    'held 2037-05-23 null',
  ]);
});

test('an event with no time is coming until its midnight, and the past is listed latest first', () => {
  const events = ['2037-05-24', '2037-05-21', '2037-05-23', '2037-05-22'].map((startsAt) => anEvent({ startsAt }));
  const days = (now: string) =>
    Object.values(splitByTime(events, new Date(now))).map((part) =>
      part.map(({ startsAt }) => startsAt.slice(8)).join(),
    );
  expect(days('2037-05-23T23:59:59+09:00')).toEqual(['23,24', '22,21']);
  expect(days('2037-05-24T00:00:00+09:00')).toEqual(['24', '23,22,21']);
});
