import { SchoolDetail } from '@kayoeru/contract/school';
import { SearchResults } from '@kayoeru/contract/search';
import { addDirectBus, addSchool, addSitting, addStation } from '@kayoeru/dev/testing/rows';
import { type TestServer, type TestUser, startTestServer } from '@kayoeru/dev/testing/server';
import { sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { graduatingClasses, placementHistories, scoreHistories } from '../history/model';

let server: TestServer;
let user: TestUser;

const idsOf = async (query: string) => (await user.get(`/schools?${query}`)).body.schools.map(({ id }: any) => id);

beforeAll(async () => {
  server = await startTestServer();
  await server.db.transaction(async (db) => {
    await addStation(db, { id: 'home' });
    const names = { name: '櫻ヶ丘學園中学校', kana: 'さくらがおかがくえんちゅうがっこう', shortName: '桜学' };
    await addSchool(db, { id: 'sakura', ...names, classStart: '08:30', gender: 'girls' });
    await addSchool(db, { id: 'aoba', type: 'public', prefecture: 'chiba', topUniPassRate: 3 });
    await addDirectBus(db, 'home', 'sakura', 45);
    await addDirectBus(db, 'home', 'aoba', 35);
    await addSitting(db, 'sakura', { sapix: 58, yotsuya: 64 });
    await addSitting(db, 'aoba', { date: '2027-01-24', subjects: ['aptitude'], sapix: 50 });
    await addSitting(db, 'aoba', { date: '2026-12-01', returnee: true });
    const years = range(2019, 2027);
    await db
      .insert(scoreHistories)
      .values(years.map((year) => ({ schoolId: 'sakura', year, scale: 'shutoken' as const, score: 72 })));
    for (const schoolId of ['sakura', 'aoba']) {
      await db
        .insert(placementHistories)
        .values(years.map((year) => ({ schoolId, year, university: '東大', count: 19 })));
      await db.insert(graduatingClasses).values({ schoolId, year: 2026, graduates: 212 });
    }
  });
  user = await server.signIn({ homeStationId: 'home', scoreScale: 'sapix' });
  await vi.waitUntil(async () => (await idsOf('maxMinutes=60')).length === 2, 20_000);
});
afterAll(() => server.close());

describe('GET /schools', () => {
  test('replies with exactly what the contract says', async () => {
    const { body } = await user.get('/schools?maxMinutes=40');
    expect(body).toEqual(SearchResults.parse(body));
    expect(body).toMatchObject({
      scale: 'sapix',
      schools: [
        { id: 'aoba', score: 50, commute: { minutes: 35, transfers: 0, latestDeparture: '07:35', estimated: false } },
      ],
      band: [{ id: 'sakura', score: 58, commute: { minutes: 45, latestDeparture: '07:40' } }],
    });
  });

  test.each([
    ['', ['sakura', 'aoba']],
    ['minScore=&types=&returnee=false&q=', ['sakura', 'aoba']],
    ['sort=commute&maxTransfers=0', ['aoba', 'sakura']],
    ['minScore=50.5&maxScore=58', ['sakura']],
    ['scale=yotsuya&minScore=60', ['sakura']],
    ['departAfter=7:40', ['sakura']],
    ['examDates=2027-01-24,later', ['aoba']],
    ['subjects=two,aptitude', ['aoba']],
    ['minPassRate=9', ['sakura']],
    ['returnee=true', ['aoba']],
    ['prefectures=chiba, saitama', ['aoba']],
    ['types=private&types=national', ['sakura']],
    ['genders=boys,coed', ['aoba']],
    ['q=桜ケ丘学園', ['sakura']],
    ['q=サクラガオカ', ['sakura']],
    ['q=Sakuragaoka Gakuen', ['sakura']],
    ['q=桜学', ['sakura']],
    ["q=%25' or 1=1", []],
  ])('?%s finds %j', async (query, ids) => {
    expect(await idsOf(query)).toEqual(ids);
  });

  test.each([
    ['minScore=60&maxScore=50', 'minScore: The minimum score is above the maximum.'],
    ['minScore=high', 'minScore'],
    ['maxMinutes=9', 'maxMinutes'],
    ['maxMinutes=121', 'maxMinutes'],
    ['maxTransfers=4', 'maxTransfers'],
    ['maxTransfers=1.5', 'maxTransfers'],
    ['departAfter=25:00', 'departAfter: Give a time as HH:mm'],
    ['examDates=2027-02-30', 'examDates.0: Give YYYY-MM-DD'],
    ['minPassRate=101', 'minPassRate'],
    ['scale=toeic', 'scale'],
    ['prefectures=osaka', 'prefectures'],
    ['returnee=perhaps', 'returnee'],
    [`q=${'あ'.repeat(101)}`, 'q'],
  ])('refuses ?%s and names the field', async (query, words) => {
    const { status, body } = await user.get(`/schools?${query}`);
    expect([status, body.code, body.message.slice(0, words.length)]).toEqual([400, 'invalid_request', words]);
  });

  test('needs a sign-in, and a home station only for the commute filters', async () => {
    const newcomer = await server.signIn();
    expect((await server.stranger.get('/schools')).status).toBe(401);
    expect((await newcomer.get('/schools')).body.schools).toMatchObject([{ commute: null }, { commute: null }]);
    expect(await newcomer.get('/schools?maxMinutes=40')).toMatchObject({
      status: 400,
      body: { code: 'no_home_station' },
    });
  });

  test('follows an edit in the database console', async () => {
    await server.db.execute(sql`update exam_sessions set nichinoken = 61 where school_id = 'aoba'`);
    await expect.poll(() => idsOf('scale=nichinoken&minScore=61'), { timeout: 20_000 }).toEqual(['aoba']);
  });
});

describe('GET /schools/:id', () => {
  test('gives the route, each scale’s score, six years of figures and the sum behind the pass rate', async () => {
    const school = SchoolDetail.parse((await user.get('/schools/sakura')).body);
    expect(school).toMatchObject({
      commute: { startTime: '08:30', legs: [{ mode: 'bus', minutes: 45 }] },
      fewerTransfersCommute: null,
      stationIds: ['home'],
      ratings: { sapix: { score: 58 }, yotsuya: { score: 64 }, shutoken: { score: 72, source: { year: 2026 } } },
      examSessions: [{ date: '2027-02-01', scores: { sapix: 58, yotsuya: 64 } }],
      topUniPassRate: 9,
      passRateSum: { year: 2026, passes: 19, graduates: 212 },
    });
    expect(school.scoreHistory.map(({ year }) => year)).toEqual(range(2021, 2027));
    expect(school.placementHistory.map(({ year }) => year)).toEqual(range(2021, 2027));
  });

  test('prefers the operator’s pass rate, and takes a returnee sitting as a returnee exam', async () => {
    const { body } = await user.get('/schools/aoba');
    expect(body).toMatchObject({
      topUniPassRate: 3,
      passRateSum: null,
      hasReturneeExam: true,
      firstExamDate: '2027-01-24',
    });
  });

  test('refuses an unknown school and a transfer limit out of range', async () => {
    expect(await user.get('/schools/constructor')).toMatchObject({ status: 404, body: { code: 'not_found' } });
    expect((await user.get('/schools/aoba?maxTransfers=9')).status).toBe(400);
  });
});
