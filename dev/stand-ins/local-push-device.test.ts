import { createHttpServer } from '@kayoeru/server/core/http';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { followedEvent } from '../testing/followers';
import { startTestServer } from '../testing/server';
import { openEmbeddedDatabase } from './embedded-database';
import createDeviceSide from './local-push-device';
import createServerSide, { serveLocalPush } from './local-push-server';

const database = await openEmbeddedDatabase();
const server = await startTestServer({ database, pushGateway: createServerSide(database) });
const vendor = await createHttpServer(server.context);
serveLocalPush(vendor);
afterAll(() => server.close());

test('a device registers its token on the profile and is handed what is sent to it', async () => {
  const { event, user, change } = await followedEvent(server, { capacityStatus: 'full' });
  const gateway = createDeviceSide({
    call: async ({ url, method, data }) => {
      const headers = { authorization: `Bearer ${user.token}` };
      const app = url.startsWith('/local-push') ? vendor : server.app;
      return (await app.inject({ url: `/api${url}`, method, headers, body: data as object })).json();
    },
    readCursor: () => null,
    saveCursor: vi.fn(),
    refresh: vi.fn(),
  });
  const show = vi.fn(() => Promise.resolve(true));
  await gateway.register('phone');
  onTestFinished(gateway.onReceive(show));
  expect((await user.get('/profile')).body.pushToken).toBe('phone');

  await change({ capacityStatus: 'available' });
  await server.runJobs();
  await expect.poll(() => show.mock.calls).toMatchObject([[{ kind: 'seat_opened', eventId: event.id }]]);
});
