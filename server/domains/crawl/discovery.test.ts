import { pdfOf } from '@kayoeru/dev/testing/pdf';
import { startTestServer } from '@kayoeru/dev/testing/server';
import {
  HOME,
  type TestPage,
  addSchoolWithSite,
  answer,
  newsList,
  schedule,
  serveSite,
} from '@kayoeru/dev/testing/site';
import { afterAll, expect, test } from 'vitest';
import { sources } from './model';

const server = await startTestServer();
server.clock.set('2027-04-15T12:00:00+09:00');
afterAll(() => server.close());

const TALK = schedule('学校説明会|6月12日(土) 14:00||');
const OTHER = schedule('オープンスクール|7月3日(土)||');

test.each<[string, Record<string, TestPage>]>([
  [
    'a redirect and a refresh',
    {
      '/': answer(302, { location: '/a/' }),
      '/a/': '<meta http-equiv="Refresh" content="0;URL=top">',
      '/a/top': HOME,
      '/events': TALK,
    },
  ],
  ['frames', { '/': '<frameset><frame src="menu"><frame src="main"></frameset>', '/menu': HOME, '/events': TALK }],
  [
    'a page for applicants',
    {
      '/': '<a href="/p1"><img alt="受験生の方へ"></a>',
      '/p1': '<a href="/p2">募集要項</a><a href="/p3">説明会・公開行事</a>',
      '/p2': OTHER,
      '/p3': TALK,
    },
  ],
  [
    'a PDF',
    {
      '/': HOME,
      '/events': '<a href="/f/1.pdf">今年度の日程（PDF）</a>',
      '/f/1.pdf': pdfOf([['学校説明会', '6月12日(土)']]),
    },
  ],
  [
    'the high school’s site',
    {
      '/': `<title>青葉高等学校</title>${HOME}<a href="/j/">青葉中学校</a>${OTHER}`,
      '/events': OTHER,
      '/j/': '<a href="e">説明会</a>',
      '/j/e': TALK,
    },
  ],
  [
    'a founder’s site',
    {
      '/': '<title>学校法人青葉学園</title><a href="/oc">オープンキャンパス</a><a href="/highschool/">青葉中学校・高等学校</a>',
      '/oc': OTHER,
      '/highschool/': '<a href="/univ/oc">オープンキャンパス</a><a href="exam/">入試情報</a>',
      '/univ/oc': OTHER,
      '/highschool/exam/': '<a href="../e">説明会</a>',
      '/highschool/e': TALK,
    },
  ],
  [
    'links that only their pages tell apart',
    {
      '/': '<a href="/1">説明会</a><a href="/2">説明会</a><a href="/3">説明会</a>',
      '/1': `<title>説明会｜高校入試｜青葉中学校・高等学校</title>${OTHER}`,
      '/2': `<nav class=breadcrumb><a href=/>HOME</a><a href=/h>高校受験をお考えの方</a></nav>${OTHER}`,
      '/3': `<title>説明会｜中学入試｜青葉高等学校</title>${TALK}`,
    },
  ],
  [
    'a menu for both schools',
    {
      '/': '<a href="/index.html">青葉中学校</a><a href="/senior/e">説明会</a><a href="/junior/e">説明会</a>',
      '/senior/e': OTHER,
      '/junior/e': TALK,
    },
  ],
])('the events are found through %s', async (_, pages) => {
  const school = await addSchoolWithSite(server, pages);
  await school.crawl();
  expect(await school.events()).toMatchObject([{ title: '学校説明会' }]);
  expect((await school.status())?.events.state).toBe('ok');
});

test('an item that the home page, the list and the feed all carry is stored once', async () => {
  const list = newsList('2027.04.08|入学式を行いました|/n/1');
  const school = await addSchoolWithSite(server, {
    '/': `<link rel=alternate type="application/rss+xml" href="/feed">${HOME}${list}`,
    '/news': list,
    '/feed': `<rss version="2.0"><channel><title>青葉</title><item><title>入学式を行いました</title><link>/n/1?utm_source=rss</link></item></channel></rss>`,
  });
  await school.crawl();
  expect(school.paths()).toEqual(expect.arrayContaining(['/feed', '/news']));
  expect(await school.news()).toHaveLength(1);
});

test('a site of endless links is left after a few pages', async () => {
  const endless: TestPage = ({ url }, response) =>
    response.end([1, 2, 3].map((n) => `<a href="${url}${n}/">説明会</a>`).join(''));
  const school = await addSchoolWithSite(server, new Proxy({}, { get: () => endless }));
  await school.crawl();
  expect(school.requests.length).toBeLessThanOrEqual(8);
});

test('events keep their ids when the schedule moves to a new address', async () => {
  const school = await addSchoolWithSite(server, { '/': HOME, '/events': TALK });
  await school.crawl();
  const [before] = await school.events();
  Object.assign(school.pages, { '/': '<a href="/new">説明会</a>', '/events': answer(404), '/new': TALK });
  await school.crawl();
  expect(await school.events()).toMatchObject([{ id: before?.id, sourceUrl: `${school.url}/new` }]);
});

test('an outside booking list has the last word on seats', async () => {
  const listing = (seats: string) => schedule(`【中学】学校説明会（午後）|2027/06/12(土) 14:00||${seats}`);
  const booking = await serveSite({ '/list': listing('満員') });
  const pageOf = (seats: string) =>
    `${schedule(`学校説明会|6月12日(土) 14:00||${seats}`)}<a href="${booking.url}/list">ご予約はこちら</a>`;
  const school = await addSchoolWithSite(server, { '/': HOME, '/events': pageOf('') }, [booking.host]);
  await school.crawl();
  school.pages['/events'] = pageOf('受付中');
  await school.crawl();
  expect(await school.events()).toMatchObject([{ title: '学校説明会', capacityStatus: 'full' }]);
  expect(await school.newNotifications()).toEqual(['event_added']);

  booking.pages['/list'] = listing('受付中');
  await school.crawl();
  expect(await school.newNotifications()).toEqual(['seat_opened']);
});

test('the operator’s source and selector override what would be found', async () => {
  const school = await addSchoolWithSite(server, {
    '/': HOME + OTHER,
    '/events': OTHER,
    '/news': newsList('2027.04.08|入学式を行いました|/n/1'),
    '/chosen': `<div id=a>${TALK}</div><div id=b>${OTHER}</div>`,
  });
  await server.db
    .insert(sources)
    .values({ schoolId: school.id, kind: 'events', url: `${school.url}/chosen`, selector: '#a' });
  await school.crawl();
  expect(await school.events()).toMatchObject([{ title: '学校説明会' }]);
  expect(await school.news()).toHaveLength(1);
  expect(school.paths()).not.toContain('/events');
});

test.each([
  ['ok', { '/': HOME, '/events': '<h1>説明会</h1><p>今年度の日程は決まり次第お知らせします。</p>' }],
  ['unreadable', { '/': HOME, '/events': '<h1>説明会</h1><img src="/img/01.png" alt="説明会日程">' }],
  ['unreadable', { '/': HOME, '/events': '<a href="/1.pdf">説明会日程</a>', '/1.pdf': pdfOf([]) }],
  ['unreadable', { '/': '<p>ようこそ</p>' }],
  ['failing', { '/': answer(403) }],
])('a site with no events is told apart as %s', async (state, pages) => {
  const school = await addSchoolWithSite(server, pages);
  expect((await school.status())?.events.state).toBe('not_read');
  await school.crawl();
  expect((await school.status())?.events.state).toBe(state);
});
