import { addStation } from '@kayoeru/dev/testing/rows';
import { startTestServer } from '@kayoeru/dev/testing/server';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
const station = await addStation(server.db);
afterAll(() => server.close());

test('a change touches only the fields that it names', async () => {
  const parent = await server.signIn({ childSex: 'girls', digestEnabled: false });
  const before = (await parent.get('/profile')).body;
  const changes = { homeStationId: station.id, scoreScale: 'sapix', schoolStartTime: '08:30', childSex: null };
  await parent.put('/profile', changes);
  expect((await parent.get('/profile')).body).toEqual({
    ...before,
    ...changes,
    homeStation: { ...station, lines: [] },
  });
});

test('nobody makes themselves a teacher, or takes another address', async () => {
  const parent = await server.signIn();
  const { body } = await parent.put('/profile', { role: 'teacher', email: 'other@kayoeru.test' });
  expect(body).toMatchObject({ role: 'parent', email: parent.email });
});

test.each([
  [{ homeStationId: 'nowhere' }, 'That station is not in the list'],
  [{ homeStationId: null }, 'homeStationId'],
  [{ schoolStartTime: '08:17' }, 'in steps of five minutes'],
  [{ schoolStartTime: '09:35' }, 'from 07:00 to 09:30'],
  [{ scoreScale: 'kumon' }, 'scoreScale'],
])('%j is refused with its cause', async (changes, cause) => {
  const { status, body } = await (await server.signIn()).put('/profile', changes);
  expect([status, body.message]).toEqual([400, expect.stringContaining(cause)]);
});
