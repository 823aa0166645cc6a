import type { DeviceHost, GatewayRequest } from '@kayoeru/contract/push-device';
import { addEvent, addSchool } from '@kayoeru/dev/testing/rows';
import { type TestServer, startTestServer } from '@kayoeru/dev/testing/server';
import { events } from '@kayoeru/server/domains/event/model';
import { notifications } from '@kayoeru/server/domains/notification/model';
import axios from 'axios';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import createRelayGateway from './device';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** A device whose user follows an event that is full. */
async function follower() {
  const school = await addSchool(server.db);
  const event = await addEvent(server.db, { schoolId: school.id, startsAt: '2099-05-23', capacityStatus: 'full' });
  await server.runJobs();
  const user = await server.signIn();
  await user.put('/favorites', { schoolIds: [school.id] });

  const http = axios.create({
    baseURL: `${server.url}/api`,
    headers: { authorization: `Bearer ${user.token}` },
    proxy: false,
  });
  const failOnce = new Set<string>();
  let cursor: string | null = null;
  const host = {
    call: async (request: GatewayRequest) => {
      if (failOnce.delete(request.url)) throw new Error('No connection');
      return (await http.request(request)).data;
    },
    readCursor: () => cursor,
    saveCursor: (value) => void (cursor = value),
    refresh: vi.fn(),
  } satisfies DeviceHost;

  return {
    host,
    failOnce,
    eventId: event.id,
    async openSeat() {
      await server.db.update(events).set({ capacityStatus: 'available' }).where(eq(events.id, event.id));
      await server.runJobs();
    },
    async isAcknowledged() {
      const [stored] = await server.db.select().from(notifications).where(eq(notifications.userId, user.id));
      return Boolean(stored?.shownAt);
    },
  };
}

test('a listening device is handed an alert, refreshes its screens and acknowledges it, after a failed request too', async () => {
  const device = await follower();
  const show = vi.fn(() => Promise.resolve(true));
  device.failOnce.add('/notifications/feed');
  onTestFinished(createRelayGateway(device.host).onReceive(show));
  await expect.poll(device.host.readCursor).not.toBeNull();

  await device.openSeat();
  await expect.poll(() => device.isAcknowledged()).toBe(true);
  expect(show.mock.calls).toMatchObject([[{ kind: 'seat_opened', eventId: device.eventId }]]);
  expect(device.host.refresh).toHaveBeenCalledOnce();
});

test('a closed app collects an alert once, and does not acknowledge what it could not show', async () => {
  const device = await follower();
  const refuse = vi.fn(() => Promise.resolve(false));
  await createRelayGateway(device.host).collect(refuse);
  await device.openSeat();
  await createRelayGateway(device.host).collect(refuse);
  await createRelayGateway(device.host).collect(refuse);
  expect(refuse).toHaveBeenCalledOnce();
  expect(await device.isAcknowledged()).toBe(false);
});

test('an acknowledgement that is lost is sent again', async () => {
  const device = await follower();
  const collect = () => createRelayGateway(device.host).collect(() => Promise.resolve(true));
  await collect();
  await device.openSeat();
  device.failOnce.add('/notifications/shown');
  await expect(collect()).rejects.toThrow('No connection');
  await collect();
  expect(await device.isAcknowledged()).toBe(true);
});
