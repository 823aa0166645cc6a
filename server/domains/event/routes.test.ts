import { DEFAULT_SWITCHES, isPast } from '@kayoeru/contract/event';
import { dayOf, toTimestamp } from '@kayoeru/contract/time';
import { followedEvent } from '@kayoeru/dev/testing/followers';
import { addEvent, addSchool } from '@kayoeru/dev/testing/rows';
import { startTestServer } from '@kayoeru/dev/testing/server';
import { eq, sql } from 'drizzle-orm';
import fc from 'fast-check';
import ical from 'node-ical';
import { afterAll, describe, expect, test } from 'vitest';
import { events } from './model';
import { isOver } from './repository';

const server = await startTestServer();
afterAll(() => server.close());

const titlesOf = ({ body }) => body.events.map(({ title }) => title);

describe('the list', () => {
  test("holds favourites' events and saved ones, soonest first", async () => {
    const { user, school } = await followedEvent(server, { title: 'later' });
    await addEvent(server.db, { schoolId: school.id, title: 'sooner', startsAt: '2099-01-01' });
    await addEvent(server.db, { schoolId: school.id, title: 'long ago', startsAt: '2020-01-01' });
    const other = await addSchool(server.db);
    await addEvent(server.db, { schoolId: other.id, title: 'elsewhere', startsAt: '2099-01-02' });
    const saved = await addEvent(server.db, { schoolId: other.id, title: 'saved', startsAt: '2020-01-02' });
    await user.put(`/event-prefs/${saved.id}`, { saved: true });

    expect(titlesOf(await user.get('/events'))).toEqual(['saved', 'sooner', 'later']);
    expect(titlesOf(await user.get(`/events?schoolId=${other.id}`))).toEqual(['elsewhere']);
    await user.delete(`/favorites/${school.id}`);
    expect(titlesOf(await user.get('/events'))).toEqual(['saved']);
  });

  test('is closed to strangers', async () => {
    expect((await server.stranger.get('/events')).status).toBe(401);
  });
});

describe('switches', () => {
  test("change only what is named, and only one's own", async () => {
    const { user, event } = await followedEvent(server);
    const set = async (changes) => (await user.put(`/event-prefs/${event.id}`, changes)).body;
    const start = { ...DEFAULT_SWITCHES, eventId: event.id };

    expect(await set({})).toEqual(start);
    await set({ notifyBooking: false });
    await set({ notify: false });
    expect(await set({ notify: true })).toEqual({ ...start, notifyBooking: false });
    expect(await set({ booked: true })).toMatchObject({ booked: true, saved: true, notifySeats: true });
    expect(await set({ booked: false })).toMatchObject({ booked: false, saved: true });
    expect((await (await server.signIn()).get(`/events/${event.id}`)).body.pref).toEqual(DEFAULT_SWITCHES);
  });

  test('turn several events off at once, and pass over one that is gone', async () => {
    const { user, school, event } = await followedEvent(server);
    const second = await addEvent(server.db, { schoolId: school.id, startsAt: '2099-06-01' });
    await addEvent(server.db, { schoolId: school.id, startsAt: '2099-07-01' });
    await user.put('/event-prefs', { eventIds: [event.id, second.id, second.id, 'gone'], notify: false });
    expect((await user.get('/events')).body.events.map(({ pref }) => pref.notify)).toEqual([false, false, true]);
  });

  test('refuse an unknown event and a value that is no boolean', async () => {
    const { user, event } = await followedEvent(server);
    expect((await user.put('/event-prefs/gone', { saved: true })).status).toBe(404);
    expect((await user.get('/events/gone')).status).toBe(404);
    expect((await user.put(`/event-prefs/${event.id}`, { notify: 'no' })).status).toBe(400);
  });
});

describe('the trigger', () => {
  test('writes the history of plain SQL, and hashes the details but not capacity', async () => {
    const { user, event } = await followedEvent(server, { capacityStatus: 'full' });
    const read = async () => (await user.get(`/events/${event.id}`)).body;

    await server.db.execute(sql`update events set capacity_status = 'available' where id = ${event.id}`);
    expect((await read()).sourceHash).toBe(event.sourceHash);
    await server.db.execute(
      sql`update events set starts_at = '2099-05-23 9:30', booking_opens_at = '2099-04-25' where id = ${event.id}`,
    );

    const { sourceHash, changes } = await read();
    expect(sourceHash).not.toBe(event.sourceHash);
    expect(changes).toMatchObject([
      { field: 'startsAt', oldValue: '2099-05-23T10:00:00+09:00', newValue: '2099-05-23T09:30:00+09:00' },
      { field: 'bookingOpensAt', oldValue: null, newValue: '2099-04-25' },
      { field: 'capacityStatus', oldValue: 'full', newValue: 'available' },
    ]);
  });

  test('sees no change in another width or spacing, a new check, or a hash set by hand', async () => {
    const { user, event, change } = await followedEvent(server, { title: '第1回 学校説明会' });
    await change({ title: '第１回　学校説明会 ', venue: '', checkedAt: new Date(), sourceHash: 'mine' });
    expect((await user.get(`/events/${event.id}`)).body).toMatchObject({
      sourceHash: event.sourceHash,
      updatedAt: toTimestamp(event.updatedAt),
      changes: [],
    });
  });

  test('reads a moment, and tells a past event, as the contract does', async () => {
    const { event, change } = await followedEvent(server);
    const instants = fc.integer({ min: 0, max: 12 }).map((step) => new Date(Date.UTC(2027, 4, 1, 3 + 6 * step)));
    const moments = fc.oneof(instants.map(dayOf), instants.map(toTimestamp));
    await fc.assert(
      fc.asyncProperty(moments, fc.option(moments), instants, async (startsAt, endsAt, now) => {
        await change({ startsAt, endsAt });
        const read = { text: sql`moment_text(starts_at)`, isOver: isOver(now) };
        expect(await server.db.select(read).from(events).where(eq(events.id, event.id))).toEqual([
          { text: startsAt, isOver: isPast({ startsAt, endsAt }, now) },
        ]);
      }),
    );
  });
});

describe('the calendar link', () => {
  async function entriesAt(url: string) {
    const calendar = ical.parseICS(await (await fetch(url)).text());
    return Object.values(calendar).filter((entry) => entry?.type === 'VEVENT');
  }

  test('gives saved events and their booking starts to anyone who has it', async () => {
    const venue = '講堂; 2階,\nEND:VEVENT';
    const { user, school, event } = await followedEvent(server, {
      endsAt: '2099-05-23T11:30:00+09:00',
      bookingOpensAt: '2099-04-25T12:00:00+09:00',
      venue,
    });
    await addEvent(server.db, { schoolId: school.id, title: 'not saved', startsAt: '2099-06-01' });
    await user.put(`/event-prefs/${event.id}`, { saved: true });
    const { url } = (await user.post('/calendar-subscription')).body;

    expect(await entriesAt(url)).toMatchObject([
      {
        summary: '月見坂 学校説明会',
        location: venue,
        start: new Date('2099-05-23T01:00Z'),
        end: new Date('2099-05-23T02:30Z'),
      },
      { summary: 'Booking opens: 月見坂 学校説明会', start: new Date('2099-04-25T03:00Z') },
    ]);
    await user.put(`/event-prefs/${event.id}`, { booked: true });
    expect(await entriesAt(url)).toHaveLength(1);
  });

  test('keeps whole days whole, and marks what is called off', async () => {
    const fields = { startsAt: '2099-09-19', endsAt: '2099-09-20', capacityStatus: 'cancelled_event' } as const;
    const { user, event } = await followedEvent(server, fields, { language: 'ja' });
    await user.put(`/event-prefs/${event.id}`, { saved: true });
    const text = await (await fetch((await user.post('/calendar-subscription')).body.url)).text();
    expect(text.split('\r\n')).toEqual(
      expect.arrayContaining([
        'DTSTART;VALUE=DATE:20990919',
        'DTEND;VALUE=DATE:20990921',
        'SUMMARY:【中止】月見坂 学校説明会',
        'STATUS:CANCELLED',
      ]),
    );
  });

  test('stops working once replaced or revoked', async () => {
    const user = await server.signIn();
    expect((await user.get('/calendar-subscription')).body).toEqual({ url: null });
    const first = (await user.post('/calendar-subscription')).body;
    const second = (await user.post('/calendar-subscription')).body;
    expect((await user.get('/calendar-subscription')).body).toEqual(second);
    expect([(await fetch(first.url)).status, (await fetch(second.url)).status]).toEqual([404, 200]);
    await user.delete('/calendar-subscription');
    expect((await fetch(second.url)).status).toBe(404);
  });
});
