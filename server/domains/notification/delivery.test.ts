import { apiClient } from '@kayoeru/dev/testing/api-client';
import { bellOf, followedEvent } from '@kayoeru/dev/testing/followers';
import { addEvent } from '@kayoeru/dev/testing/rows';
import { startTestServer } from '@kayoeru/dev/testing/server';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { startSession } from '../auth/session';

const server = await startTestServer();
beforeEach(() => server.clock.set('2027-05-10T08:00+09:00'));
afterAll(() => server.close());

async function pass(seconds: number) {
  server.clock.set(new Date(server.clock.now().getTime() + seconds * 1000));
  await server.runJobs();
}

async function seatOpens(profile = {}) {
  const followed = await followedEvent(server, { bookingUrl: 'https://booking.test/1' }, profile);
  const again = async () => {
    await followed.change({ capacityStatus: 'full' });
    await followed.change({ capacityStatus: 'available' });
    await server.runJobs();
  };
  await again();
  return { ...followed, again };
}

const feedOf = async (device, query = 'cursor=0') => (await device.get(`/notifications/feed?${query}`)).body;
const secondDevice = async ({ id }) => apiClient(server.url, await startSession(server.context, id));
const mailsTo = ({ email }) => server.mailbox.mails.filter(({ to }) => to === email);
const idsOf = async (user) => ({ ids: (await bellOf(user)).map(({ id }) => id) });

describe('the feed', () => {
  test('wakes each waiting device of the user, once', async () => {
    await server.runJobs();
    const { user, event, change } = await followedEvent(server, { capacityStatus: 'full' });
    const devices = [user, await secondDevice(user)];
    const waiting = devices.map((device) => feedOf(device, 'cursor=0&wait=10'));
    expect(await feedOf(await server.signIn(), 'cursor=0&wait=0.1')).toEqual({ notifications: [], cursor: '0' });
    await change({ capacityStatus: 'available' });

    for (const { notifications, cursor } of await Promise.all(waiting)) {
      expect(notifications).toMatchObject([{ kind: 'seat_opened', eventId: event.id }]);
      expect(await feedOf(user, `cursor=${cursor}`)).toEqual({ notifications: [], cursor });
    }
  });

  test('gives a new device only the last minute, and brings back a cursor from before a restore', async () => {
    const { user } = await seatOpens();
    const { notifications, cursor } = await feedOf(user, '');
    expect(notifications).toHaveLength(1);
    await pass(60);
    expect(await feedOf(user, '')).toEqual({ notifications: [], cursor });
    expect(await feedOf(user, 'cursor=999999999&wait=10')).toEqual({ notifications: [], cursor });
  });

  test('passes over what was turned off while the device was away', async () => {
    const { user, event } = await seatOpens();
    await user.put(`/event-prefs/${event.id}`, { notify: false });
    expect(await feedOf(user)).toEqual({ notifications: [], cursor: (await idsOf(user)).ids[0] });
  });

  test('passes over an event that is now past, and tells of an undone call-off only that it is undone', async () => {
    const { user, school, change } = await followedEvent(server);
    await addEvent(server.db, { schoolId: school.id, startsAt: '2027-05-10T08:01:00+09:00' });
    await change({ capacityStatus: 'cancelled_event' });
    await pass(0);
    expect((await feedOf(user)).notifications).toHaveLength(2);
    await change({ capacityStatus: 'available' });
    await pass(60);
    expect((await feedOf(user)).notifications).toMatchObject([{ title: expect.stringContaining('has changed') }]);
    expect(mailsTo(user)).toEqual([]);
  });

  test.each(['cursor=abc', 'cursor=-1', 'wait=11'])('refuses %s', async (query) => {
    expect(await feedOf(await server.signIn(), query)).toMatchObject({ code: 'invalid_request' });
  });
});

describe('a reminder that a device has scheduled', () => {
  const sync = async (device) => device.put('/reminders/scheduled', (await device.get('/reminders')).body);

  test('goes only to the other devices, and not by e-mail', async () => {
    const { user } = await followedEvent(server, { bookingOpensAt: '2027-05-10' });
    await sync(user);
    await pass(3600);
    await sync(user);
    await pass(30);
    expect((await feedOf(user)).notifications).toEqual([]);
    expect((await feedOf(await secondDevice(user))).notifications).toMatchObject([{ kind: 'booking_today' }]);
    expect(mailsTo(user)).toEqual([]);
  });

  test('goes by e-mail after all if the device gave it up in time', async () => {
    const { user } = await followedEvent(server, { bookingOpensAt: '2027-05-10' });
    await sync(user);
    await user.put('/reminders/scheduled', { reminders: [] });
    await pass(3600);
    await pass(30);
    expect(mailsTo(user)).toMatchObject([{ subject: '[Kayoeru] 月見坂: booking opens today' }]);
  });
});

describe('e-mail', () => {
  test('carries a seat alert that no device has shown in 30 seconds', async () => {
    const { user, event } = await seatOpens({ language: 'ja' });
    await pass(29);
    expect(mailsTo(user)).toEqual([]);
    await pass(1);
    await pass(3600);
    expect(mailsTo(user)).toMatchObject([{ subject: '【かよえる】月見坂：空席が出ました' }]);
    expect(mailsTo(user)[0].text).toContain('予約ページ:\nhttps://booking.test/1');
    expect(mailsTo(user)[0].text).toContain(`${server.url}/events/${event.id}`);
  });

  test.each([
    ['a device has shown it', async ({ user }) => user.put('/notifications/shown', await idsOf(user))],
    ['it was read under the bell', async ({ user }) => user.put('/notifications/read', await idsOf(user))],
    ['the user has booked since', ({ user, event }) => user.put(`/event-prefs/${event.id}`, { booked: true })],
    ['its switch went off since', ({ user }) => user.put('/profile', { emailFallback: false })],
  ])('is not sent if %s', async (_, act) => {
    const alert = await seatOpens();
    await act(alert);
    await pass(30);
    expect(mailsTo(alert.user)).toEqual([]);
  });

  test('is capped at one of a kind for an event in ten minutes, and carries no ordinary change', async () => {
    const { user, change, again } = await seatOpens();
    const subjects = () => mailsTo(user).map(({ subject }) => subject.split(': ')[1]);
    await again();
    await change({ venue: '体育館' });
    await pass(30);
    await pass(539);
    await again();
    await pass(60);
    expect(subjects()).toEqual(['a seat has opened']);

    await again();
    await pass(30);
    await change({ capacityStatus: 'cancelled_event' });
    await pass(0);
    await pass(30);
    expect(subjects()).toEqual(['a seat has opened', 'a seat has opened', 'an event is called off']);
  });

  test('has an unsubscribe link that acts only when its button is pressed', async () => {
    const { user } = await seatOpens();
    await pass(30);
    const [{ text, parsed }] = mailsTo(user);
    const link = text.trim().split('\n').at(-1);
    const isOn = async () => (await user.get('/profile')).body.emailFallback;
    expect(parsed.headers.get('list')).toMatchObject({ unsubscribe: { url: link } });

    expect(await (await fetch(link)).text()).toContain('<button>Unsubscribe</button>');
    expect((await fetch(`${link}x`, { method: 'POST' })).status).toBe(404);
    expect(await isOn()).toBe(true);
    const done = await fetch(link, { method: 'POST', body: new URLSearchParams('List-Unsubscribe=One-Click') });
    expect(await done.text()).toContain('Alerts by e-mail are off');
    expect(await isOn()).toBe(false);
  });
});
