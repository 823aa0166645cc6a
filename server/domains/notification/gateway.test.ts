import { openEmbeddedDatabase } from '@kayoeru/dev/stand-ins/embedded-database';
import { serveLocalPush } from '@kayoeru/dev/stand-ins/local-push-server';
import { followedEvent } from '@kayoeru/dev/testing/followers';
import { startTestServer } from '@kayoeru/dev/testing/server';
import { afterAll, expect, test } from 'vitest';
import { createHttpServer } from '../../core/http';
import { openPushGateway } from '../../core/push-gateway';
import { favorites } from '../favorite/model';

const database = await openEmbeddedDatabase();
const local = await openPushGateway('dev/stand-ins/local-push-server.ts', database);
const failingOnce = new Set<string>();
const server = await startTestServer({
  database,
  pushGateway: {
    send: (userId, payload) => {
      if (failingOnce.delete(userId)) throw new Error('Busy');
      return local.send(userId, payload);
    },
  },
});
const vendor = await createHttpServer(server.context);
serveLocalPush(vendor);
afterAll(() => server.close());

async function collect(token: string) {
  return (await vendor.inject({ method: 'POST', url: '/api/local-push/collect', body: { token } })).json().payloads;
}

test('the gateway that the setting names gets each push once, though one send fails at first', async () => {
  const { school, event, change } = await followedEvent(server, { capacityStatus: 'full' }, { pushToken: 'first' });
  const unlucky = await server.signIn({ pushToken: 'second', language: 'ja' });
  await server.db.insert(favorites).values({ userId: unlucky.id, schoolId: school.id });
  failingOnce.add(unlucky.id);
  await change({ capacityStatus: 'available' });
  await server.runJobs();

  expect(await collect('first')).toMatchObject([{ eventId: event.id, title: '月見坂: a seat has opened' }]);
  expect(await collect('second')).toMatchObject([{ eventId: event.id, title: '月見坂：空席が出ました' }]);
  expect(await collect('first')).toEqual([]);
});

test.each(['./missing.js', 'contract/time.ts'])(
  '%s is refused as a gateway, by the name of the setting',
  async (name) => {
    await expect(openPushGateway(name, database)).rejects.toThrow(/^PUSH_GATEWAY/);
  },
);
