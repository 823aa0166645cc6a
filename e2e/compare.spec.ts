import { AxeBuilder } from '@axe-core/playwright';
import { addDirectBus, addSchool, addSitting, addStation } from '@kayoeru/dev/testing/rows';
import type { TestServer } from '@kayoeru/dev/testing/server';
import { readChart, readTable } from './support/charts';
import { addPasses, addScores } from './support/histories';
import { KEEPS_APP, restartOffline } from './support/offline';
import { expect, test } from './support/test';

async function setUp(server: TestServer) {
  const { db } = server;
  const home = await addStation(db);
  await addSchool(db, {
    id: 'moon',
    name: '月見坂女子中学校',
    shortName: '月見坂',
    gender: 'girls',
    classStart: '08:40',
    hasReturneeExam: true,
  });
  await addSchool(db, {
    id: 'aoi',
    name: '葵野学院中学校',
    shortName: '葵野',
    classStart: '08:10',
    hasReturneeExam: false,
  });
  await addSchool(db, { id: 'bare', name: '汐見野中等教育学校', shortName: '汐見野', kana: 'しおみの' });
  for (const id of ['fourth', 'fifth']) await addSchool(db, { id, name: id });
  for (const [id, minutes] of Object.entries({ moon: 34, aoi: 22, bare: 40 }))
    await addDirectBus(db, home.id, id, minutes);

  await addSitting(db, 'moon', { label: '第1回', sapix: 58 });
  await addSitting(db, 'aoi', { label: 'A日程', sex: 'girls', sapix: 55 });
  await addSitting(db, 'aoi', { label: 'B日程', slot: 'pm', subjects: ['two'], sapix: 57 });
  await addSitting(db, 'aoi', { label: '男子のみ', date: '2027-02-02', sex: 'boys', subjects: ['other'], sapix: 60 });
  await addScores(db, 'moon', [54, 55, null, 56, 57, 58]);
  await addScores(db, 'aoi', [50, 52, 54, 56, 58, 57], 'sapix', 'girls');
  await addScores(db, 'aoi', [40, 40, 40, 40, 40, 40], 'sapix', 'boys');
  await addPasses(db, 'moon', { 東京一科: [10, 19], 早慶上理: [100, 106] }, [200, 212]);
  await addPasses(db, 'aoi', { 東京一科: [40, 44], 早慶上理: [120, 440] }, [400, 400]);

  const parent = await server.signIn({ homeStationId: home.id, scoreScale: 'sapix', childSex: 'girls' });
  await parent.put('/favorites', { schoolIds: ['moon', 'aoi', 'fourth', 'fifth'] });
  await parent.put('/favorites/moon/memo', { memo: '図書館が広い', editedAt: new Date().toISOString() });
  return parent;
}

test('schools picked from favourites and by name stand side by side', async ({ server, openApp }) => {
  const page = await openApp(await setUp(server), '/schools/moon?tab=history', {
    viewport: { width: 320, height: 900 },
  });
  await page.getByRole('button', { name: 'Compare with favourites' }).tap();
  const pick = (name: string) => page.getByRole('checkbox', { name });
  await expect(pick('月見坂')).toBeChecked();
  await expect(page.getByRole('button', { name: 'Pick 2 to 4 schools' })).toBeDisabled();

  await pick('葵野').tap();
  await page.getByRole('searchbox').fill('しおみの');
  for (const name of ['汐見野', 'fourth', 'fifth']) await pick(name).tap();
  await expect(page.getByText('Up to 4 schools can be compared at once')).toBeVisible();
  await expect(pick('fifth')).not.toBeChecked();
  await pick('fourth').tap();
  await page.getByRole('button', { name: 'Compare 3 schools' }).tap();

  const chart = (name: string) => () => readChart(page.getByRole('region', { name }).getByRole('img'));
  await expect
    .poll(chart('Score history'))
    .toMatchObject({ labels: ['54 50', '55 52', '54', '56', '58 57', '58 57'], gaps: [], faults: [] });
  await expect(page.getByRole('region', { name: 'Score history' }).getByRole('listitem')).toHaveText([
    '月見坂No data for 2023+4 in 5 years',
    '葵野 · Girls+7 in 5 years',
    '汐見野No data',
  ]);
  await expect
    .poll(chart('University pass rates'))
    .toMatchObject({ labels: ['', '', '', '', '10.0% 5.0%', '11.0% 9.0%'], faults: [] });
  await page.getByRole('radio', { name: '早慶上理' }).tap();
  await expect
    .poll(chart('University pass rates'))
    .toMatchObject({ labels: ['', '', '', '', '50.0% 30.0%', '110% 50.0%'], faults: [] });

  expect(await readTable(page.getByRole('table', { name: 'Facts' }))).toEqual([
    ['Score · SAPIX', '58 1 Feb am Highest', '57 1 Feb pm', '—'],
    ['Commute', '34 min', '22 min Shortest', '40 min'],
    ['Transfers', '0 + bus', '0 + bus', '0 + bus'],
    ['Leave home', '08:01 for 08:40 Latest', '07:43 for 08:10', '07:30 for 08:15*'],
    ['Top-university pass rate', '9.0% 19 ÷ 212', '11.0% 44 ÷ 400 Highest', '—'],
    ['Subjects', '4 subjects', '2 subjects 4 subjects', '—'],
    ['Returnee exam', 'Yes', 'No', '—'],
  ]);
  expect(await readTable(page.getByRole('table', { name: 'Sittings' }))).toEqual([
    ['Mon 1 Feb am Clash', '第1回 Score 58', 'A日程 Score 55', ''],
    ['Mon 1 Feb pm', '', 'B日程 Score 57', ''],
  ]);
  await expect(page.getByRole('region', { name: 'Memos' })).toContainText('図書館が広い');
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
});

test('favourites can be compared offline, and a school that cannot be loaded is left out', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await setUp(server), '/compare?ids=moon,gone', KEEPS_APP);
  await expect(page.getByText('That school was not found.')).toBeVisible();

  await restartOffline(page, /^(?=.*"第1回".*"scoreHistory")(?=.*"A日程")/s);
  await page.goto('/compare?ids=moon,bare,aoi,moon');
  await expect(page.getByText('One school could not be loaded.')).toBeVisible();
  expect(await readTable(page.getByRole('table', { name: 'Facts' }))).toContainEqual([
    'Commute',
    '34 min',
    '22 min Shortest',
  ]);
});

test('facts that no school has are named, and take no row', async ({ server, openApp }) => {
  const page = await openApp(await setUp(server), '/compare?ids=bare,fourth');
  await expect(page.getByRole('rowheader')).toHaveText(['Commute', 'Transfers', 'Leave home']);
  await expect(page.getByText(/Not listed for any of these schools: Score.*Returnee exam/)).toBeVisible();
});

test('of three lines, only the newest figure of each is written', async ({ server, openApp }) => {
  const parent = await setUp(server);
  await addScores(server.db, 'bare', [52, 53, 54, 55, 53, null]);
  const page = await openApp(parent, '/compare?ids=moon,aoi,bare');
  await expect
    .poll(() => readChart(page.getByRole('region', { name: 'Score history' }).getByRole('img')))
    .toMatchObject({ labels: ['', '', '', '', '53', '58 57'], faults: [] });
});
