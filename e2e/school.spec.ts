import { addSchool, addSitting, addStation } from '@kayoeru/dev/testing/rows';
import type { Db } from '@kayoeru/server/core/database';
import { accessRoutes } from '@kayoeru/server/domains/commute/model';
import { lineStops, lines } from '@kayoeru/server/domains/station/model';
import { expect, test } from './support/test';

/** Two lines that meet. The school is a short walk from the second's end, or a slow bus from the junction. */
async function addSchoolBeyondJunction(db: Db, fields: Parameters<typeof addSchool>[1]) {
  await addStation(db, { id: 'home', name: '南町', lat: 35.6 });
  await addStation(db, { id: 'junction', name: '中町', lat: 35.65 });
  await addStation(db, { id: 'end', name: '北町', lat: 35.7 });
  for (const [name, stops] of Object.entries({ 南線: ['home', 'junction'], 北線: ['junction', 'end'] })) {
    await db.insert(lines).values({ id: name, name });
    await db.insert(lineStops).values(stops.map((stationId, position) => ({ lineId: name, stationId, position })));
  }
  await addSchool(db, { id: 'kita', ...fields });
  await db.insert(accessRoutes).values([
    { schoolId: 'kita', stationId: 'end', mode: 'walk', minutes: 4 },
    { schoolId: 'kita', stationId: 'junction', mode: 'bus', minutes: 35 },
  ]);
}

test('a school’s page shows its routes, scores, sittings and site', async ({ server, openApp }) => {
  const name = '東京都立小石川中等教育学校';
  const officialUrl = `${server.url}/api/health`;
  await addSchoolBeyondJunction(server.db, {
    name,
    shortName: '都立小石川',
    officialUrl,
    type: 'public',
    note: '都内在住に限る',
    classStart: '08:20',
  });
  await addSitting(server.db, 'kita', { sex: 'girls', yotsuya: 61, nichinoken: 62, shutoken: 73, sapix: 54 });
  await addSitting(server.db, 'kita', { sex: 'boys', yotsuya: 66 });
  await addSitting(server.db, 'kita', { date: '2026-12-05', returnee: true, subjects: ['other'] });
  const user = await server.signIn({ homeStationId: 'home', childSex: 'girls' });
  const page = await openApp(user, '/schools/kita');

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('都立小石川');
  await expect(page.getByText(name)).toBeVisible();
  await expect(page.getByText('都内在住に限る')).toBeVisible();
  await expect(page.getByText('may limit where their pupils live')).toBeVisible();
  await expect(page.getByRole('region', { name: 'Score' })).toHaveText(/Yotsuya61.*Nichinoken62.*Shutoken73.*SAPIX54/);
  await expect(page.getByRole('region', { name: 'Nearest stations' })).toHaveText(/北町Walk 4 min中町Bus 35 min/);

  const steps = page.getByRole('list', { name: 'Route' }).getByRole('listitem');
  const leaveHome = /^\d\d:\d\dLeave homeAllows 5 minutes to the station/;
  await expect(steps).toHaveText([
    leaveHome,
    /南町南線.*estimate/,
    /中町.*to change北線/,
    /北町Walk4 min/,
    /At the gate/,
  ]);
  await page.getByRole('radio', { name: 'No transfers' }).click();
  await expect(steps).toHaveText([leaveHome, /南町南線/, /中町Bus35 min/, /At the gate/]);

  await page.getByRole('tab', { name: 'Exams' }).click();
  const sittings = page.getByRole('region', { name: 'Exams for entry in 2027' }).getByRole('listitem');
  await expect(sittings).toHaveText([/5 Dec.*Returnee/, /1 Feb.*Girls.*4 subjects.*61/]);

  await page.getByRole('switch', { name: `Favourite: ${name}` }).click();
  await expect.poll(async () => (await user.get('/favorites')).body.favorites).toMatchObject([{ schoolId: 'kita' }]);
  await page.getByRole('button', { name: 'Open the official site' }).click();
  await expect(page.locator('iframe')).toHaveAttribute('src', officialUrl);
});

test('a school opens on what the list knows, and says what is not known of it', async ({ server, openApp }) => {
  await addSchoolBeyondJunction(server.db, { name: '北町中学校' });
  const page = await openApp(await server.signIn({ homeStationId: 'home' }), '/search');
  const held = new Promise<{ continue: () => Promise<void> }>(
    (resolve) => void page.route('**/api/schools/kita', resolve, { times: 1 }),
  );

  await page.getByRole('link', { name: '北町中学校' }).click();
  await expect(page.getByRole('heading', { name: '北町中学校' })).toBeVisible();
  await expect(page.getByText('5 min to station')).toBeVisible();
  await (await held).continue();

  await expect(page.getByRole('region', { name: 'Facts' })).toHaveText(/ScoreNot knownReturnee examNot known/);
  await page.getByRole('tab', { name: 'Exams' }).click();
  await expect(page.getByText('No exam dates are listed yet')).toBeVisible();

  await page.goto('/schools/closed');
  await expect(page.getByText('That school was not found.')).toBeVisible();
});
