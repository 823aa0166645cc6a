import { addStation } from '@kayoeru/dev/testing/rows';
import { type TestServer, type TestUser, startTestServer } from '@kayoeru/dev/testing/server';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { lineStops, lines } from './model';

let server: TestServer;
let user: TestUser;

const find = async (q: string) => (await user.get(`/stations?${new URLSearchParams({ q }).toString()}`)).body.stations;
const idsOf = async (q: string) => (await find(q)).map(({ id }: any) => id);

beforeAll(async () => {
  server = await startTestServer();
  user = await server.signIn();
  await server.db.transaction(async (db) => {
    await addStation(db, { id: 'kosugi', name: '武蔵小杉', kana: 'むさしこすぎ', romaji: 'Musashi-Kosugi' });
    await addStation(db, { id: 'ichigaya', name: '市ケ谷', kana: 'いちがや' });
    await addStation(db, { id: 'jiyugaoka', name: '自由が丘', kana: 'じゆうがおか' });
    await addStation(db, { id: 'ochanomizu', name: '御茶ノ水', kana: 'おちゃのみず' });
    await addStation(db, { id: 'ogawa-1', name: '小川町', kana: 'おがわまち', prefecture: 'tokyo' });
    await addStation(db, { id: 'ogawa-2', name: '小川町', kana: 'おがわまち', prefecture: 'saitama' });
    await db.insert(lines).values([
      { id: 'a', name: '都営新宿線', color: '#6CBB5A' },
      { id: 'b', name: '東武東上線' },
      { id: 'c', name: '八高線' },
    ]);
    await db.insert(lineStops).values([
      { lineId: 'a', position: 1, stationId: 'ogawa-1' },
      { lineId: 'b', position: 1, stationId: 'ogawa-2' },
      { lineId: 'c', position: 1, stationId: 'ogawa-2' },
    ]);
  });
  await vi.waitUntil(async () => (await find('')).length === 6, 20_000);
});
afterAll(() => server.close());

test.each([
  '武蔵小杉',
  '武蔵小杉駅',
  '小杉',
  'むさしこ',
  'ムサシコスギ',
  'ﾑｻｼｺｽｷﾞ',
  'musashi kosugi',
  'Kosugi',
  'むさしｋ',
])('%s finds 武蔵小杉', async (q) => {
  expect(await idsOf(q)).toEqual(['kosugi']);
});

test.each([
  ['市ヶ谷', 'ichigaya'],
  ['ichigaya', 'ichigaya'],
  ['自由ヶ丘', 'jiyugaoka'],
  ['御茶の水', 'ochanomizu'],
])('%s is found however its name is written', async (q, id) => {
  expect(await idsOf(q)).toEqual([id]);
});

test('stations of one name come with their lines, the busier first', async () => {
  expect(await find('小川町')).toMatchObject([
    { prefecture: 'saitama', lines: [{ name: '東武東上線' }, { name: '八高線' }] },
    { prefecture: 'tokyo', lines: [{ name: '都営新宿線', color: '#6CBB5A' }] },
  ]);
});

test('a name that is too long is refused', async () => {
  const { status, body } = await user.get(`/stations?q=${'a'.repeat(101)}`);
  expect([status, body.code]).toEqual([400, 'invalid_request']);
});
