import { randomBytes } from 'node:crypto';
import { addEvent } from '@kayoeru/dev/testing/rows';
import { startTestServer } from '@kayoeru/dev/testing/server';
import { HOME, type TestPage, addSchoolWithSite, answer, newsList, schedule } from '@kayoeru/dev/testing/site';
import { eq } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { events } from '../event/model';

const server = await startTestServer();
afterAll(() => server.close());
beforeEach(() => server.clock.set('2027-04-15T12:00:00+09:00'));

const TALK = '第1回 学校説明会|6月12日(土) 14:00|講堂|満席';
const FESTIVAL = '文化祭|9月18日(土)|本校|';
const POST = '2027.04.08|入学式を行いました|/n/1';

async function crawledSchool(...rows: string[]) {
  const school = await addSchoolWithSite(server, { '/': HOME, '/events': schedule(...rows), '/news': newsList(POST) });
  await school.crawl();
  await school.newNotifications();
  const publish = async (page: TestPage, path = '/events') => {
    school.pages[path] = page;
    await school.crawl();
    return school.newNotifications();
  };
  return { ...school, publish, first: await school.events() };
}

test('an added event, a move and an opened seat each reach the calendar and give one notification', async () => {
  const { publish, parent, first } = await crawledSchool(TALK);
  const moved = TALK.replace('12日', '26日');

  expect(await publish(schedule(FESTIVAL, TALK))).toEqual(['event_added']);
  expect(await publish(schedule(FESTIVAL, moved))).toEqual(['event_changed']);
  expect(await publish(schedule(FESTIVAL, moved.replace('満席', '受付中')))).toEqual(['seat_opened']);
  expect(await publish(schedule(moved.replace('満席', '残りわずか'), FESTIVAL))).toEqual([]);

  expect((await parent.get('/events')).body.events).toMatchObject([
    { id: first[0]?.id, startsAt: '2027-06-26T14:00:00+09:00', capacityStatus: 'available' },
    { title: '文化祭', type: 'festival', startsAt: '2027-09-18' },
  ]);
  const { changes } = (await parent.get(`/events/${first[0]?.id}`)).body;
  expect(changes.map(({ field }: any) => field).sort()).toEqual(['capacityStatus', 'startsAt']);
});

test.each<[string, TestPage, string]>([
  ['a 403', answer(403), 'failing'],
  ['a 500 that shows free seats', answer(500, {}, schedule(TALK.replace('満席', '受付中'))), 'failing'],
  ['a time-out', () => {}, 'failing'],
  [
    'a maintenance page',
    '<h1>ただいまメンテナンス中です</h1><p>4月16日(金) 9:00まで。お電話では受付中です。</p>',
    'failing',
  ],
  ['an empty page', '', 'failing'],
  ['garbled text', answer(200, { 'content-type': 'text/html; charset=euc-jp' }, schedule(TALK)), 'unreadable'],
  [
    'a changed banner and counter',
    `<p>説明会 予約受付中！</p>${schedule(TALK, FESTIVAL)}<p>12345人目 2027.04.15更新</p>`,
    'ok',
  ],
  [
    'a redesign',
    '<h2>文化祭</h2><p>９／１８（土）</p><h2>学校説明会（第１回）</h2><p>2027.6.12 sat</p><p>定員に達しました</p>',
    'ok',
  ],
  [
    'a badge and a countdown in a title',
    schedule(TALK.replace('|', '満席|'), FESTIVAL.replace('|', '（あと156日）|')),
    'ok',
  ],
  ['a redesign as a picture', '<h1>説明会</h1><img src="schedule.png" alt="">', 'unreadable'],
  ['a vanished event', schedule(FESTIVAL), 'ok'],
])('%s changes no event and sends nothing', async (name, page, state) => {
  const school = await crawledSchool(TALK, FESTIVAL);
  const stored = async () => (await school.events()).map((event) => omit(event, ['checkedAt']));
  const before = await stored();
  server.clock.set('2027-04-15T13:00:00+09:00');
  school.pages['/events'] = page;
  await school.crawl(name === 'a time-out' ? 300 : undefined);

  const lastSuccessAt = `2027-04-15T${state === 'ok' ? 13 : 12}:00:00+09:00`;
  expect((await school.status())?.events).toEqual({ state, lastSuccessAt });
  expect(await stored()).toEqual(before);
  expect(await school.publish(schedule(TALK, FESTIVAL))).toEqual([]);
  expect(await stored()).toEqual(before);
});

test('a reworded event keeps its id, and each slot keeps its own', async () => {
  const school = await crawledSchool(TALK, '見学会|7月3日(土) ①9:30 ②13:00||');
  await school.publish(schedule('見学会|7月3日(土) ①9:30 ②13:30||', 'はじめての青葉|6月12日(土) 14:00|講堂|満席'));
  expect((await school.events()).map(({ id, title, startsAt }) => [id, title, startsAt.slice(11, 16)])).toEqual([
    [school.first[0]?.id, 'はじめての青葉', '14:00'],
    [school.first[1]?.id, '見学会', '09:30'],
    [school.first[2]?.id, '見学会', '13:30'],
  ]);
});

test('a home page that catches up with a move changes nothing more', async () => {
  const school = await crawledSchool(TALK);
  await school.publish(`${HOME}<p>6/12(土) 学校説明会</p>`, '/');
  expect(await school.publish(schedule(TALK.replace('12日', '26日')))).toEqual(['event_changed']);
  expect(await school.publish(`${HOME}<p>6/26(土) 学校説明会</p>`, '/')).toEqual([]);
  expect(await school.events()).toMatchObject([{ startsAt: '2027-06-26T14:00:00+09:00' }]);
});

test('a list that rolls on adds an event and moves none', async () => {
  const school = await crawledSchool('見学会|4月17日(土)||');
  server.clock.set('2027-04-19T12:00:00+09:00');
  expect(await school.publish(schedule('見学会|5月15日(土)||'))).toEqual(['event_added']);
  expect(await school.events()).toHaveLength(2);
});

test('an old schedule adds nothing, nor does one that stays up for another year', async () => {
  const school = await crawledSchool('文化祭|9月18日||', '見学会|9月12日(土)||');
  server.clock.set('2028-04-15T12:00:00+09:00');
  await school.crawl();
  expect(await school.events()).toMatchObject([{ startsAt: '2027-09-18' }]);
});

test('the operator’s corrections and deletions last until the page changes that value', async () => {
  const school = await crawledSchool(TALK, FESTIVAL);
  const [talk, festival] = school.first.map(({ id }) => eq(events.id, id));
  await server.db.update(events).set({ venue: '記念講堂', startsAt: '2027-06-13T14:00:00+09:00' }).where(talk);
  await server.db.delete(events).where(festival);

  await school.publish(schedule(TALK.replace('満席', '受付中'), FESTIVAL));
  expect(await school.events()).toMatchObject([
    { venue: '記念講堂', startsAt: '2027-06-13T14:00:00+09:00', capacityStatus: 'available' },
  ]);
  await school.publish(schedule(TALK.replace('講堂', '体育館'), FESTIVAL));
  expect(await school.events()).toMatchObject([{ venue: '体育館', startsAt: '2027-06-13T14:00:00+09:00' }]);
});

test('an event that the operator entered is adopted, not repeated', async () => {
  const school = await addSchoolWithSite(server, { '/': schedule(TALK) });
  const { id } = await addEvent(server.db, { schoolId: school.id, startsAt: '2027-06-12', venue: '記念講堂' });
  await school.crawl();
  expect(await school.events()).toMatchObject([
    { id, startsAt: '2027-06-12T14:00:00+09:00', venue: '記念講堂', capacityStatus: 'full' },
  ]);
});

test('a post moves one event and calls off another, though the schedule lags behind', async () => {
  const festival = '文化祭|9月18日(土) ①9:00 ②13:00||';
  const school = await crawledSchool(TALK, festival);
  school.pages['/n/2'] =
    '<h1>大切なお知らせ</h1><p>6月12日(土)の学校説明会は6月26日(土)14時に延期します。9月18日(土)の文化祭は中止します。</p>';
  expect(await school.publish(newsList('2027.04.15|大切なお知らせ|/n/2', POST), '/news')).toEqual(
    school.first.map(() => 'event_changed'),
  );
  await school.crawl();
  expect(await school.publish(schedule(TALK.replace('12日', '26日'), `${festival}中止`))).toEqual([]);
  expect(await school.events()).toMatchObject([
    { id: school.first[0]?.id, startsAt: '2027-06-26T14:00:00+09:00' },
    { id: school.first[1]?.id, capacityStatus: 'cancelled_event' },
    { id: school.first[2]?.id, capacityStatus: 'cancelled_event' },
  ]);
});

test('what a database cannot hold does not keep the rest of a site from being stored', async () => {
  const school = await crawledSchool(TALK);
  const event = { '@type': 'Event', name: '見学会', startDate: '2027-07-03', location: '本校\0\ud83d' };
  const dates = ['Wed, 30 Nov -0001 00:00:00 +0000', '0000-01-01T00:00:00Z', 'Sat, 01 Jan 99999 00:00:00 GMT'];
  const items = dates.map(
    (date, n) => `<item><title>記事${n}</title><link>/p/${n}</link><pubDate>${date}</pubDate></item>`,
  );
  school.pages['/news'] = `<rss version="2.0"><channel><title>青葉</title>${items.join('')}</channel></rss>`;
  await school.publish(
    `<script type="application/ld+json">${JSON.stringify(event)}</script><a href="/${randomBytes(3000).toString('hex')}">説明会</a>`,
  );
  expect(await school.events()).toMatchObject([{ venue: '講堂' }, { title: '見学会', venue: '本校' }]);
  expect((await school.parent.get('/news')).body.news).toHaveLength(4);
});

test('only new news reaches the digest, whatever becomes of the addresses', async () => {
  const school = await crawledSchool(TALK);
  await school.publish(newsList(POST.replace('/n/1', `https://${school.host}/n/1?page=2`)), '/news');
  server.clock.set('2027-04-16T07:00:00+09:00');
  expect(await school.newNotifications()).toEqual([]);

  server.clock.set('2027-04-16T12:00:00+09:00');
  await school.publish(newsList('2027.04.16|制服が変わります|/n/2', POST.replace('入学式', '第80回入学式')), '/news');
  server.clock.set('2027-04-17T07:00:00+09:00');
  expect(await school.newNotifications()).toEqual(['digest']);
  expect(await school.news()).toMatchObject([{ isBacklog: true }, { title: '制服が変わります', isBacklog: false }]);
});
