import { bellOf, followedEvent, kindsHeardBy } from '@kayoeru/dev/testing/followers';
import { addEvent, addSchool } from '@kayoeru/dev/testing/rows';
import { startTestServer } from '@kayoeru/dev/testing/server';
import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { favorites } from '../favorite/model';
import { newsItems } from '../news/model';
import { schools } from '../school/model';
import { announcements } from './model';

const server = await startTestServer();
const { db } = server;
afterAll(() => server.close());

const may = (dayAndTime: string) => `2027-05-${dayAndTime}:00+09:00`;

/** To the jobs, a clock that leaps is a server that was down in between. */
async function leapTo(dayAndTime: string) {
  server.clock.set(may(dayAndTime));
  await server.runJobs();
}

async function heardAt(dayAndTime: string, user) {
  await leapTo(dayAndTime);
  return kindsHeardBy(user);
}

beforeEach(async () => {
  await leapTo('01T00:00');
  await db.delete(schools);
  await db.delete(announcements);
});

describe.each(['UTC', 'America/Los_Angeles'])('booking reminders on a server in %s', (zone) => {
  beforeEach(() => {
    vi.stubEnv('TZ', zone);
    return () => vi.unstubAllEnvs();
  });

  test('go out at 09:00 JST and 15 minutes before, as listed beforehand', async () => {
    const { user } = await followedEvent(server, { bookingOpensAt: may('10T19:00') });
    const { reminders } = (await user.get('/reminders')).body;
    expect(reminders).toMatchObject([
      { at: may('10T09:00'), title: '月見坂: booking opens today, from 19:00' },
      { at: may('10T18:45'), title: '月見坂: booking opens soon, at 19:00' },
    ]);

    expect(await heardAt('10T08:59', user)).toEqual([]);
    expect(await heardAt('10T09:00', user)).toEqual(['booking_today']);
    expect(await heardAt('10T18:44', user)).toEqual(['booking_today']);
    expect(await heardAt('10T18:45', user)).toEqual(['booking_today', 'booking_soon']);
    await leapTo('10T18:46');
    expect(await bellOf(user)).toMatchObject(reminders.map(({ title, body }) => ({ title, body })));
    expect((await user.get('/reminders')).body.reminders).toEqual([]);
  });

  test('put 23:59 and 00:00 on their own days in JST', async () => {
    const late = await followedEvent(server, { bookingOpensAt: may('10T23:59') });
    const midnight = await followedEvent(server, { bookingOpensAt: may('11T00:00') });
    const untimed = await followedEvent(server, { bookingOpensAt: '2027-05-11' });
    for (const time of ['10T09:00', '10T23:45', '10T23:59', '11T00:00']) await leapTo(time);

    expect(await kindsHeardBy(late.user)).toEqual(['booking_today', 'booking_soon']);
    expect(await kindsHeardBy(midnight.user)).toEqual(['booking_soon']);
    expect(await kindsHeardBy(untimed.user)).toEqual([]);
    expect(await heardAt('11T09:00', midnight.user)).toEqual(['booking_soon', 'booking_today']);
    expect(await bellOf(untimed.user)).toMatchObject([{ title: '月見坂: booking opens today' }]);
  });
});

describe('a booking reminder', () => {
  test('follows a date that moves after it was scheduled', async () => {
    const { user, change } = await followedEvent(server, { bookingOpensAt: '2027-05-10' }, { notifyChanges: false });
    await user.put('/reminders/scheduled', (await user.get('/reminders')).body);
    await change({ bookingOpensAt: '2027-05-12' });

    expect((await user.get('/reminders')).body.reminders).toMatchObject([{ at: may('12T09:00') }]);
    expect(await heardAt('10T09:00', user)).toEqual([]);
    await leapTo('12T09:00');
    expect((await user.get('/notifications/feed?cursor=0')).body.notifications).toMatchObject([
      { kind: 'booking_today' },
    ]);
  });

  test('that has gone out is void once the date moves, and comes again on the new one', async () => {
    const { user, change } = await followedEvent(server, { bookingOpensAt: '2027-05-10' }, { notifyChanges: false });
    await leapTo('10T09:00');
    await change({ bookingOpensAt: '2027-05-12' });
    expect((await user.get('/notifications/feed?cursor=0')).body.notifications).toEqual([]);
    expect(await heardAt('12T09:00', user)).toEqual(['booking_today', 'booking_today']);
  });

  test('stands, and is not repeated, when only the time of day moves', async () => {
    const { user, change } = await followedEvent(server, { bookingOpensAt: '2027-05-10' }, { notifyChanges: false });
    await leapTo('10T09:00');
    await change({ bookingOpensAt: may('10T19:00') });
    await leapTo('10T09:01');
    expect((await user.get('/notifications/feed?cursor=0')).body.notifications).toHaveLength(1);
  });

  test('is caught up after an outage over 09:00, while it is of use', async () => {
    const opened = await followedEvent(server, { bookingOpensAt: may('10T10:00') });
    const about = await followedEvent(server, { bookingOpensAt: may('10T10:35') });
    const missed = await followedEvent(server, { bookingOpensAt: may('09T10:00') });
    await leapTo('10T10:30');
    await leapTo('10T10:31');

    expect(await kindsHeardBy(opened.user)).toEqual(['booking_today']);
    expect((await kindsHeardBy(about.user)).sort()).toEqual(['booking_soon', 'booking_today']);
    expect(await kindsHeardBy(missed.user)).toEqual([]);
  });

  test('is neither listed nor sent for an event that is called off, booked or turned off', async () => {
    const fields = { startsAt: '2027-06-05', bookingOpensAt: '2027-05-10' };
    const { user, school } = await followedEvent(server, { ...fields, capacityStatus: 'cancelled_event' });
    await user.put('/profile', { notifyNewEvents: false });
    for (const switches of [{ booked: true }, { notify: false }, { notifyBooking: false }]) {
      await user.put(`/event-prefs/${(await addEvent(db, { schoolId: school.id, ...fields })).id}`, switches);
    }
    expect((await user.get('/reminders')).body.reminders).toEqual([]);
    expect(await heardAt('10T09:00', user)).toEqual([]);
  });
});

describe('the digest', () => {
  async function addNews(schoolId: string, title: string, seen: string, isBacklog = false) {
    const fetchedAt = new Date(may(seen));
    await db.insert(newsItems).values({ schoolId, title, url: `https://school.test/${seen}`, fetchedAt, isBacklog });
  }

  test("carries favourites' news of the 24 hours before 07:00, once", async () => {
    const { user, school } = await followedEvent(server, {}, { language: 'ja' });
    const second = await addSchool(db, { name: '葵野学院中学校' });
    await db.insert(favorites).values({ userId: user.id, schoolId: second.id, position: 1 });
    await addNews(school.id, 'too old', '09T06:59');
    await addNews(school.id, '体育祭の見学', '09T07:00');
    await addNews(school.id, 'backlog', '09T12:00', true);
    await addNews(school.id, '募集要項', '10T06:59');
    await addNews(school.id, 'for tomorrow', '10T07:00');
    await addNews(second.id, '文化祭', '09T15:00');
    await addNews((await addSchool(db)).id, 'no favourite', '09T16:00');

    expect(await heardAt('10T06:59', user)).toEqual([]);
    await leapTo('10T07:00');
    await leapTo('10T07:01');
    expect(await bellOf(user)).toMatchObject([
      { kind: 'digest', title: '今朝の学校ニュース（3件）', body: '月見坂：募集要項\n葵野学院中学校：文化祭' },
    ]);
  });

  test('is skipped with no items, and when it is off', async () => {
    const quiet = await followedEvent(server);
    const off = await followedEvent(server, {}, { digestEnabled: false });
    await addNews(quiet.school.id, 'backlog', '09T12:00', true);
    await addNews(off.school.id, '募集要項', '09T12:00');
    await leapTo('10T07:00');
    expect([await bellOf(quiet.user), await bellOf(off.user)]).toEqual([[], []]);
  });

  test("is caught up later in the day, but yesterday's is not", async () => {
    const { user, school } = await followedEvent(server);
    await addNews(school.id, 'yesterday', '08T12:00');
    await addNews(school.id, 'today', '09T12:00');
    await leapTo('10T15:00');
    expect(await bellOf(user)).toMatchObject([{ title: "This morning's school news: 1 item", body: '月見坂: today' }]);
  });
});
