import { toClockTime } from '@kayoeru/contract/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anEvent } from '@/test/events';
import { findClashes } from './clashes';

function on(day: string, from?: string, to?: string) {
  const at = (time: string) => `2037-05-${day}T${time}:00+09:00`;
  return { startsAt: from ? at(from) : `2037-05-${day}`, endsAt: to ? at(to) : null };
}

function verdict(a: object, b: object) {
  const clashes = findClashes([anEvent({ ...a, id: 'a' }), anEvent({ ...b, id: 'b' })]);
  const [ofA, ofB] = ['a', 'b'].map((id) => clashes.get(id)?.[0]?.isCertain);
  expect(ofA).toBe(ofB);
  if (ofA === undefined) return 'none';
  return ofA ? 'certain' : 'possible';
}

test.each([
  ['overlapping times', on('23', '10:00', '11:30'), on('23', '11:00', '12:00'), 'certain'],
  ['one after the other', on('23', '10:00', '11:00'), on('23', '11:00', '12:00'), 'none'],
  ['the same start and no ends', on('23', '10:00'), on('23', '10:00'), 'certain'],
  ['an earlier one with no end', on('23', '10:00'), on('23', '14:00', '15:00'), 'possible'],
  ['a later one with no end', on('23', '10:00', '11:00'), on('23', '14:00'), 'none'],
  ['a day with no time', on('23'), on('23', '14:00', '15:00'), 'possible'],
  ['neighbouring days', on('23'), on('24', '00:00'), 'none'],
  ['the second day of a festival', { ...on('23'), endsAt: '2037-05-24' }, on('24', '10:00'), 'possible'],
  ['one that is called off', on('23', '10:00'), { ...on('23', '10:00'), capacityStatus: 'cancelled_event' }, 'none'],
])('%s', (_, a, b, expected) => {
  expect(verdict(a, b)).toBe(expected);
});

test('knowing less of the times never hides a clash, nor makes one certain', () => {
  const times = fc
    .tuple(fc.integer({ min: 16, max: 30 }), fc.integer({ min: 1, max: 8 }))
    .map(([start, length]) => [start, start + length].map((halfHours) => toClockTime(halfHours * 30)));
  fc.assert(
    fc.property(times, times, fc.nat(2), fc.nat(2), (a, b, knownOfA, knownOfB) => {
      const truth = verdict(on('23', ...a), on('23', ...b));
      expect([truth, 'possible']).toContain(
        verdict(on('23', ...a.slice(0, knownOfA)), on('23', ...b.slice(0, knownOfB))),
      );
    }),
  );
});
