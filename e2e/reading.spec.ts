import { addSchool, addStation } from '@kayoeru/dev/testing/rows';
import type { TestServer } from '@kayoeru/dev/testing/server';
import { sitePages } from '@kayoeru/server/domains/crawl/model';
import { interviews } from '@kayoeru/server/domains/interview/model';
import { newsItems } from '@kayoeru/server/domains/news/model';
import { KEEPS_APP, restartOffline } from './support/offline';
import { expect, test } from './support/test';

const NOW = '2027-05-08T12:00:00+09:00';

async function parentWithOneFavorite({ db, signIn, clock }: TestServer) {
  clock.set(NOW);
  await addSchool(db, { id: 'aoino', name: '葵野学院中学校', officialUrl: 'https://aoino.example/' });
  await addSchool(db, { id: 'other', name: '白樺の丘中学校' });
  const parent = await signIn({ homeStationId: (await addStation(db)).id });
  await parent.put('/favorites', { schoolIds: ['aoino'] });
  return parent;
}

test("favourites' news stands by day and school, opens in the in-app browser, and outlasts a failed crawl", async ({
  server,
  openApp,
}) => {
  const parent = await parentWithOneFavorite(server);
  const item = (title: string, seen: string, fields = {}) => ({
    schoolId: 'aoino',
    title,
    url: 'https://aoino.example/news/1',
    fetchedAt: new Date(`${seen}+09:00`),
    ...fields,
  });
  await server.db
    .insert(newsItems)
    .values([
      item('募集要項を公開しました', '2027-05-07T18:00'),
      item('体育祭の見学について', '2027-05-07T06:00'),
      item('昔のお知らせ', '2027-05-08T06:00', { isBacklog: true }),
      item('よその学校のお知らせ', '2027-05-07T18:00', { schoolId: 'other' }),
    ]);
  await server.db.insert(sitePages).values({
    schoolId: 'aoino',
    url: 'https://aoino.example/news/',
    kind: 'news',
    isRoot: true,
    leads: [],
    doubts: [],
    eventCount: 0,
    newsCount: 3,
    triedAt: new Date(NOW),
    succeededAt: new Date('2027-05-07T18:00+09:00'),
    failuresInARow: 1,
    isUnreadable: false,
  });

  const page = await openApp(parent, '/more');
  await page.clock.setSystemTime(NOW);
  await page.route('https://aoino.example/**', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Admissions</h1>' }),
  );
  await page.goto('/');
  const todaysNews = page.getByRole('region', { name: "Today's news" });
  await expect(todaysNews.getByRole('link')).toHaveText([/募集要項を公開しました/]);

  await todaysNews.getByRole('button', { name: 'See all' }).click();
  const newsOf = (day: string) =>
    page.getByRole('region', { name: day }).getByRole('group', { name: '葵野学院中学校' }).getByRole('link');
  await expect(newsOf('Fri 7 May')).toHaveText(['体育祭の見学について']);
  await expect(newsOf('Earlier')).toHaveText(['昔のお知らせ']);
  await expect(page.getByRole('link', { name: 'last updated 7 May 2027' })).toBeVisible();
  await expect(page.getByText('よその学校のお知らせ')).toHaveCount(0);

  await newsOf('Today · Sat 8 May').click();
  await expect(page.getByRole('heading', { name: 'aoino.example' })).toBeVisible();
  await expect(page.frameLocator('iframe').getByText('Admissions')).toBeVisible();

  await page.goto('/schools/other');
  await expect(page.getByText('よその学校のお知らせ')).toBeVisible();
});

test("favourites' published interviews can be read offline, as plain text", async ({ server, openApp }) => {
  const parent = await parentWithOneFavorite(server);
  const article = {
    schoolId: 'aoino',
    gradYear: 2024,
    body: '――部活は？\r\n\r\n<i>化学部</i>でした。',
    publishedAt: new Date('2027-01-01'),
  };
  await server.db.insert(interviews).values([
    { ...article, title: '実験ばかりの6年間' },
    { ...article, title: 'まだ公開前の記事', publishedAt: new Date('2027-06-01') },
    { ...article, title: 'よその学校の記事', schoolId: 'other' },
  ]);
  const page = await openApp(parent, '/schools/other', KEEPS_APP);
  await expect(page.getByText('よその学校の記事')).toBeVisible();

  await page.goto('/more');
  await restartOffline(page, '実験ばかりの6年間');
  await page.getByRole('button', { name: 'Interviews' }).click();
  await expect(page.getByRole('link')).toHaveText([/実験ばかりの6年間.*Class of 2024/]);
  await page.getByRole('link').click();
  await expect(page.getByRole('article')).toContainText('部活は？<i>化学部</i>でした。');

  await restartOffline(page, '"endpointName":"interview"');
  await expect(page.getByRole('heading', { name: '実験ばかりの6年間' })).toBeVisible();
});
