import { addSchool } from '@kayoeru/dev/testing/rows';
import { type TestUser, startTestServer } from '@kayoeru/dev/testing/server';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());
for (const id of ['a', 'b', 'c']) await addSchool(server.db, { id });

const idsOf = async (user: TestUser) =>
  (await user.get('/favorites')).body.favorites.map(({ schoolId }: any) => schoolId);
const writeMemo = (user: TestUser, memo: string) =>
  user.put('/favorites/a/memo', { memo, editedAt: new Date().toISOString() });

test('a list adds and orders, and never removes', async () => {
  const user = await server.signIn();
  await user.put('/favorites', { schoolIds: ['a', 'b', 'a'] });
  await user.put('/favorites', { schoolIds: ['c'] });
  await user.put('/favorites', { schoolIds: ['b', 'a'] });
  await user.put('/favorites', { schoolIds: [] });
  expect(await idsOf(user)).toEqual(['b', 'a', 'c']);
});

test('ordering by an old list does not bring back a removed favourite', async () => {
  const user = await server.signIn();
  await user.put('/favorites', { schoolIds: ['a', 'b', 'c'] });
  await user.delete('/favorites/b');
  await user.put('/favorites/order', { schoolIds: ['c', 'b', 'a'] });
  expect(await idsOf(user)).toEqual(['c', 'a']);
});

test('a memo favourites its school, comes back with it, and is private', async () => {
  const [user, other] = [await server.signIn(), await server.signIn()];
  expect((await writeMemo(user, '図書館が広い')).body).toMatchObject({ schoolId: 'a', memo: '図書館が広い' });
  await user.delete('/favorites/a');
  expect(await idsOf(user)).toEqual([]);
  expect((await user.put('/favorites', { schoolIds: ['a'] })).body.favorites).toMatchObject([{ memo: '図書館が広い' }]);
  expect((await other.put('/favorites', { schoolIds: ['a'] })).body.favorites).toMatchObject([{ memo: '' }]);
});

test('a memo holds 2,000 characters, an emoji counting as one, and a refused one changes nothing', async () => {
  const user = await server.signIn();
  const longest = '👨‍👩‍👧'.repeat(2000);
  expect((await writeMemo(user, longest)).status).toBe(200);
  expect(await writeMemo(user, `${longest}。`)).toMatchObject({
    status: 400,
    body: { message: 'memo: Use at most 2,000 characters.' },
  });
  expect((await writeMemo(user, 'a\u0000')).status).toBe(400);
  expect((await writeMemo(user, 'あ'.repeat(100_000))).status).toBe(413);
  expect((await user.get('/favorites')).body.favorites).toMatchObject([{ memo: longest }]);
});

test('a list with an unknown school is refused whole', async () => {
  const user = await server.signIn();
  const refusal = await user.put('/favorites', { schoolIds: ['a', 'nowhere'] }, { 'accept-language': 'ja' });
  expect(refusal).toMatchObject({ status: 404, body: { code: 'not_found', message: '学校が見つかりません。' } });
  expect(await idsOf(user)).toEqual([]);
});
