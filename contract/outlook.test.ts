import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { CAPACITY_STATUSES, DEFAULT_SWITCHES, isPast } from './event';
import { ALERT_TOPICS, outlookOf, reminderTimes, silenceOf } from './outlook';
import { toTimestamp } from './time';

const EVENT = {
  startsAt: '2027-06-05T10:00:00+09:00',
  endsAt: null,
  bookingOpensAt: '2027-05-10T12:00:00+09:00',
  capacityStatus: 'unknown',
} as const;
const ALL_ON = { notifySeats: true, notifyBooking: true, notifyChanges: true };

function outlookAt(time: string, event = {}, pref = {}, categories = {}) {
  return outlookOf({
    event: { ...EVENT, ...event, pref: { ...DEFAULT_SWITCHES, ...pref } },
    isFavorite: true,
    categories: { ...ALL_ON, ...categories },
    now: new Date(`${time}+09:00`),
  });
}

afterEach(() => vi.unstubAllEnvs());

describe.each(['Asia/Tokyo', 'UTC', 'America/Los_Angeles'])('on a phone in %s', (zone) => {
  test.each([
    ['2027-05-10', ['booking_today 05-10T09:00']],
    ['2027-05-10T19:00:00+09:00', ['booking_today 05-10T09:00', 'booking_soon 05-10T18:45']],
    ['2027-05-10T08:30:00+09:00', ['booking_soon 05-10T08:15', 'booking_today 05-10T09:00']],
    ['2027-05-10T00:00:00+09:00', ['booking_soon 05-09T23:45', 'booking_today 05-10T09:00']],
    ['2027-05-10T23:59:00+09:00', ['booking_today 05-10T09:00', 'booking_soon 05-10T23:44']],
  ])('booking that opens %s is reminded of in JST', (bookingOpensAt, expected) => {
    vi.stubEnv('TZ', zone);
    const times = reminderTimes({ ...EVENT, bookingOpensAt });
    expect(times.map(({ kind, at }) => `${kind} ${toTimestamp(at).slice(5, 16)}`)).toEqual(expected);
  });

  test('an event with no time is past from midnight in JST', () => {
    vi.stubEnv('TZ', zone);
    const festival = { startsAt: '2027-06-05', endsAt: '2027-06-06' };
    expect(isPast(festival, new Date('2027-06-06T23:59:59+09:00'))).toBe(false);
    expect(isPast(festival, new Date('2027-06-07T00:00:00+09:00'))).toBe(true);
  });
});

test('the line follows an event from its announcement to its day', () => {
  expect(outlookAt('2027-04-01T12:00', { bookingOpensAt: null })).toEqual({ next: 'changes' });
  expect(outlookAt('2027-05-10T08:59')).toMatchObject({ next: 'reminder', kind: 'booking_today' });
  expect(outlookAt('2027-05-10T09:00')).toMatchObject({ next: 'reminder', kind: 'booking_soon' });
  expect(outlookAt('2027-05-10T12:10', { capacityStatus: 'full' })).toEqual({ next: 'seat' });
  expect(outlookAt('2027-05-11T12:00', { capacityStatus: 'full' }, { booked: true })).toEqual({ next: 'changes' });
  expect(outlookAt('2027-06-05T10:00')).toMatchObject({ next: 'nothing', reason: 'past' });
});

test('with changes off, it names what is left or the switch to turn on', () => {
  const off = { notifyChanges: false };
  expect(outlookAt('2027-04-01T12:00', { bookingOpensAt: null }, off)).toEqual({ next: 'reminder_once_dated' });
  expect(outlookAt('2027-05-11T12:00', {}, off)).toEqual({ next: 'seat_if_full' });
  expect(outlookAt('2027-05-11T12:00', {}, off, { notifySeats: false })).toEqual({
    next: 'nothing',
    reason: 'category_off',
    topic: 'notifySeats',
  });
});

test('it says "nothing" exactly when no alert can come', () => {
  const topics = { notifySeats: fc.boolean(), notifyBooking: fc.boolean(), notifyChanges: fc.boolean() };
  const situations = fc.record({
    event: fc.record({
      startsAt: fc.constant(EVENT.startsAt),
      endsAt: fc.constant(null),
      bookingOpensAt: fc.constantFrom(null, '2027-05-10', EVENT.bookingOpensAt),
      capacityStatus: fc.constantFrom(...CAPACITY_STATUSES),
      pref: fc.record({ ...topics, saved: fc.boolean(), booked: fc.boolean(), notify: fc.boolean() }),
    }),
    isFavorite: fc.boolean(),
    categories: fc.record(topics),
    now: fc.constant(new Date('2027-05-01')),
  });
  fc.assert(
    fc.property(situations, (situation) => {
      const isSilent = ALERT_TOPICS.every((topic) => silenceOf(topic, situation) !== null);
      expect(outlookOf(situation).next === 'nothing').toBe(isSilent);
    }),
    { numRuns: 2000 },
  );
});
