import { STATIONS, feedZip, placeAt } from '@kayoeru/dev/testing/railway';
import { addDirectBus, addSchool, addStation } from '@kayoeru/dev/testing/rows';
import { type TestServer, type TestUser, startTestServer } from '@kayoeru/dev/testing/server';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { saveFeed } from './feed-import';

let server: TestServer;
let parent: TestUser;
beforeAll(async () => {
  server = await startTestServer();
  server.clock.set('2028-03-31T12:00:00+09:00');
  for (const station of STATIONS) await addStation(server.db, station);
  await addSchool(server.db, { id: 'school', ...placeAt(12_300) });
  parent = await server.signIn({ homeStationId: 'A', schoolStartTime: '08:00' });
});
afterAll(() => server.close());

const commute = async () => (await parent.get('/schools/school')).body.commute;

test('a running server follows its feeds, the console and the date', async () => {
  const trips = { red: 'A 7:30, D 7:50' };
  expect(await saveFeed(server.db, 'rail', feedZip(trips))).toBe('added');
  await expect.poll(commute).toMatchObject({ minutes: 30, timetableExpiredOn: null });

  expect(await saveFeed(server.db, 'rail', feedZip(trips))).toBe('unchanged');
  expect(await saveFeed(server.db, 'rail', feedZip({ red: 'A 7:35, D 7:50' }))).toBe('changed');
  await expect(saveFeed(server.db, 'rail', feedZip({ red: 'A 7:40, Z 7:50' }))).rejects.toThrow('not in stops.txt');
  await expect.poll(commute).toMatchObject({ minutes: 25 });

  await server.db.execute(sql`update schools set class_start = '08:20'`);
  await expect.poll(commute).toMatchObject({ minutes: 45 });

  server.clock.set('2028-04-01T00:00:00+09:00');
  expect(await commute()).toMatchObject({ minutes: 45, timetableExpiredOn: '2028-03-31' });

  await addDirectBus(server.db, 'A', 'school', 47);
  await expect.poll(commute).toMatchObject({ minutes: 47, timetableExpiredOn: null });
});
