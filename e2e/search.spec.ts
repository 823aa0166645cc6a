import { addDirectBus, addSchool, addSitting, addStation } from '@kayoeru/dev/testing/rows';
import type { Db } from '@kayoeru/server/core/database';
import type { Page } from '@playwright/test';
import { expect, test } from './support/test';

type SchoolFields = Parameters<typeof addSchool>[1] & { sittings?: Parameters<typeof addSitting>[2][] };

const AT_HOME = { homeStationId: 'home' };

test.beforeEach(({ server }) => addStation(server.db, { id: 'home' }));

async function addSchoolAway(db: Db, name: string, minutes: number, { sittings = [], ...fields }: SchoolFields = {}) {
  await addSchool(db, { id: name, name, ...fields });
  await addDirectBus(db, 'home', name, minutes);
  for (const sitting of sittings) await addSitting(db, name, sitting);
}

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();
const slide = (page: Page, name: string, value: number) => page.getByRole('slider', { name }).fill(String(value));
const expectListed = (page: Page, names: string[]) =>
  expect(page.getByRole('link')).toHaveText(names.map((name) => new RegExp(name)));

test('Acceptance check 2: Search filters', async ({ server, openApp }) => {
  await addSchoolAway(server.db, 'Lowest', 20, { sittings: [{ sapix: 50 }] });
  await addSchoolAway(server.db, 'Highest', 45, { sittings: [{ sapix: 60, yotsuya: 67 }] });
  await addSchoolAway(server.db, 'Middle', 30, { sittings: [{ sapix: 55 }, { sapix: 63, date: '2027-02-03' }] });
  await addSchoolAway(server.db, 'Too easy', 30, { sittings: [{ sapix: 49, yotsuya: 56 }] });
  await addSchoolAway(server.db, 'Too hard', 30, { sittings: [{ sapix: 61 }] });
  await addSchoolAway(server.db, 'Too far', 46, { sittings: [{ sapix: 58 }] });
  const page = await openApp(await server.signIn(AT_HOME), '/search');

  await press(page, 'Filters');
  await expect(page.getByRole('button', { name: 'Show 6 schools' })).toBeVisible();
  await page.getByLabel('Score scale').selectOption('SAPIX');
  await slide(page, 'Minimum score', 50);
  await slide(page, 'Maximum score', 60);
  await expect(page.getByRole('button', { name: 'Show 4 schools' })).toBeVisible();
  await slide(page, 'Longest commute', 45);
  await press(page, 'Show 3 schools');
  await expectListed(page, ['Highest.*60', 'Middle.*55', 'Lowest.*50']);

  await test.step('the search is remembered, and can be sorted and widened', async () => {
    await page.reload();
    await expect(page.getByRole('button', { name: 'SAPIX 50–60' })).toBeVisible();
    await press(page, 'By score');
    await expectListed(page, ['Lowest', 'Middle', 'Highest']);
    await press(page, '+1 in 10 more min');
    await expect(page.getByRole('button', { name: 'Within 55 min' })).toBeVisible();
    await expectListed(page, ['Lowest', 'Middle', 'Highest', 'Too far']);
  });
});

test('Acceptance check 3: Departure filter', async ({ server, openApp }) => {
  await addSchoolAway(server.db, 'An hour away', 60, { classStart: '08:20' });
  await addSchoolAway(server.db, 'Just in reach', 55, { classStart: '08:20' });
  const page = await openApp(await server.signIn({ ...AT_HOME, schoolStartTime: '08:15' }), '/search');
  await expectListed(page, ['Just in reach.*Leave 07:20', 'An hour away.*Leave 07:15']);

  await press(page, 'Departure');
  await slide(page, 'Leave home', 7 * 60 + 20);
  await press(page, 'Show 1 school');
  await expect(page.getByRole('button', { name: 'Leave 07:20 or later' })).toBeVisible();
  await expectListed(page, ['Just in reach']);
});

test('a school’s own start time is used, and the profile’s only where it has none', async ({ server, openApp }) => {
  await addSchoolAway(server.db, 'Own start', 40, { classStart: '08:40' });
  await addSchoolAway(server.db, 'Unknown start', 40);
  const page = await openApp(await server.signIn({ ...AT_HOME, schoolStartTime: '08:00' }), '/search');
  await expectListed(page, ['Own start.*Leave 07:55', 'Unknown start.*Leave 07:15']);

  await page.getByRole('link', { name: /Own start/ }).click();
  await expect(page.getByText('this school’s 08:40 start')).toBeVisible();
  await press(page, 'Back');
  await page.getByRole('link', { name: /Unknown start/ }).click();
  await expect(page.getByText('start time is not known, so your usual 08:00 is used')).toBeVisible();
});

test('each of the other filters narrows the count, from the gender that the child’s sex presets', async ({
  server,
  openApp,
}) => {
  const match = { hasReturneeExam: true, topUniPassRate: 10, sittings: [{}] };
  const departures: Record<string, SchoolFields> = {
    Match: {},
    Boys: { gender: 'boys' },
    January: { sittings: [{ date: '2027-01-20' }] },
    Aptitude: { sittings: [{ subjects: ['aptitude'] }] },
    Public: { type: 'public' },
    Chiba: { prefecture: 'chiba' },
    Modest: { topUniPassRate: 9.9 },
    Domestic: { hasReturneeExam: false },
  };
  for (const [name, fields] of Object.entries(departures))
    await addSchoolAway(server.db, name, 30, { ...match, ...fields });
  await addSchool(server.db, { name: 'No route' });
  const page = await openApp(await server.signIn({ ...AT_HOME, childSex: 'girls' }), '/search');
  await expect(page.getByRole('button', { name: 'Girls · Co-ed' })).toBeVisible();

  await press(page, 'Filters');
  const narrowings = [
    () => page.getByRole('radio', { name: 'None' }).click(),
    () => page.getByRole('checkbox', { name: '1 Feb' }).click(),
    () => page.getByRole('checkbox', { name: '4 subjects' }).click(),
    () => page.getByRole('checkbox', { name: 'Private' }).click(),
    () => page.getByRole('combobox', { name: 'Prefecture' }).selectOption('Tokyo'),
    () => slide(page, 'Minimum pass rate', 9).then(() => press(page, 'Minimum pass rate: more')),
    () => page.getByRole('radio', { name: 'Has a returnee exam' }).click(),
  ];
  for (const [done, narrow] of narrowings.entries()) {
    await expect(page.getByRole('button', { name: `Show ${8 - done} schools` })).toBeVisible();
    await narrow();
  }
  await press(page, 'Show 1 school');
  await expectListed(page, ['Match']);

  await press(page, 'Filters');
  await press(page, 'Clear');
  await press(page, 'Show 9 schools');
});

test('an empty list says what would help, and a lost connection is named', async ({ server, openApp }) => {
  await addSchoolAway(server.db, '青葉中学校', 30, { kana: 'あおばちゅうがっこう', sittings: [{ yotsuya: 45 }] });
  await addSchoolAway(server.db, '若草中学校', 20, { kana: 'わかくさちゅうがっこう' });
  const page = await openApp(await server.signIn(AT_HOME), '/search');

  await press(page, 'Score');
  await slide(page, 'Minimum score', 60);
  await press(page, 'No matches');
  await expect(page.getByText('1 school is left out')).toBeVisible();
  await press(page, 'Show anyway');
  await expectListed(page, ['若草']);
  await press(page, 'Hide again');
  await expect(page.getByText('Without “Score” there are 2 schools.')).toBeVisible();
  await press(page, 'Remove that filter');
  await expectListed(page, ['青葉', '若草']);

  await page.context().setOffline(true);
  await page.getByRole('searchbox').fill('wakakusa');
  await expect(page.getByText('Offline — try again when connected.', { exact: true })).toBeVisible();
  await expectListed(page, []);
  await page.context().setOffline(false);
  await expectListed(page, ['若草']);
});

test('two to four results are picked and compared', async ({ server, openApp }) => {
  const names = ['Aoba', 'Botan', 'Chigusa', 'Daichi', 'Eboshi'];
  for (const [index, name] of names.entries()) await addSchoolAway(server.db, name, 20 + index);
  const page = await openApp(await server.signIn(AT_HOME), '/search');

  await press(page, 'Compare');
  await expect(page.getByRole('button', { name: 'Pick 2 to 4 schools' })).toBeDisabled();
  for (const name of names) await page.getByRole('checkbox', { name }).click();
  await expect(page.getByText('Up to 4 schools can be compared at once')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Botan' }).click();
  await press(page, 'Compare 3 schools');
  await expect(page).toHaveURL(
    (url) => url.pathname === '/compare' && url.searchParams.get('ids') === 'Aoba,Chigusa,Daichi',
  );
});

test('one tap chooses every exam day of January', async ({ server, openApp }) => {
  const dates = { Tochigi: '2026-11-21', Saitama: '2027-01-10', Chiba: '2027-01-20', Tokyo: '2027-02-01' };
  for (const [index, [name, date]] of Object.entries(dates).entries())
    await addSchoolAway(server.db, name, 20 + index, { sittings: [{ date }] });
  const page = await openApp(await server.signIn(AT_HOME), '/search');

  await press(page, 'Exam dates');
  await press(page, 'Choose all of January');
  await press(page, 'Show 2 schools');
  await expectListed(page, ['Saitama', 'Chiba']);
});

/** Adds 60 schools named `Away ${minutes}`, one for each commute from 10 to 69 minutes. */
async function addLongSchoolList(db: Db) {
  for (let minutes = 10; minutes < 70; minutes++) await addSchoolAway(db, `Away ${minutes}`, minutes);
}

const getResultRow = (page: Page, minutes: number) => page.getByRole('link', { name: `Away ${minutes}` });

test('a long list draws a few rows, keeps its place behind a school, and starts again for a new search', async ({
  server,
  openApp,
}) => {
  await addLongSchoolList(server.db);
  const page = await openApp(await server.signIn(AT_HOME), '/search');
  for (let minutes = 10; minutes <= 40; minutes += 2) await getResultRow(page, minutes).scrollIntoViewIfNeeded();

  await getResultRow(page, 40).click();
  await expect(page.getByRole('region', { name: 'Facts' })).toBeVisible();
  expect(await page.getByRole('link', { includeHidden: true }).count()).toBeLessThan(40);
  await press(page, 'Back');
  await expect(getResultRow(page, 40)).toBeInViewport();

  await page.getByLabel('School name').fill('Away');
  await expect(page.getByRole('link').first()).toContainText('Away 10');
  await expect(getResultRow(page, 10)).toBeInViewport();
});

test('the result list renders its visible rows after Back from a school opened mid-scroll', async ({
  server,
  openApp,
}) => {
  await addLongSchoolList(server.db);
  const page = await openApp(await server.signIn(AT_HOME), '/search');

  for (const minutes of [13, 16, 19, 22, 25, 28]) {
    // Clicks in the page, because Playwright's click waits until scrolling has ended.
    await getResultRow(page, minutes).evaluate(async (link: HTMLElement) => {
      link.scrollIntoView();
      await new Promise(requestAnimationFrame);
      link.click();
    });
    await expect(page.getByRole('region', { name: 'Facts' })).toBeVisible();
    await press(page, 'Back');
    await expect(getResultRow(page, minutes + 4)).toBeInViewport();
  }
});

test('the search field cannot receive keyboard focus while another tab is active', async ({ server, openApp }) => {
  const page = await openApp(await server.signIn(AT_HOME), '/search');
  const searchField = page.getByLabel('School name');
  await expect(searchField).toBeVisible();

  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page.getByRole('heading', { name: 'More' })).toBeVisible();
  await searchField.focus();

  await expect(searchField).not.toBeFocused();
});
