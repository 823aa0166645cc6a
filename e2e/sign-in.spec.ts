import { openGoogleStandIn } from '@kayoeru/dev/stand-ins/google';
import { addStation } from '@kayoeru/dev/testing/rows';
import { readSignInMail } from '@kayoeru/dev/testing/sign-in-mail';
import { sessions } from '@kayoeru/server/domains/auth/model';
import { profiles } from '@kayoeru/server/domains/profile/model';
import { lineStops, lines } from '@kayoeru/server/domains/station/model';
import { button, storedOn } from './support/page';
import { expect, test } from './support/test';

test('Acceptance check 1: Sign-in and home station', async ({ server, openApp }) => {
  const name = { name: '小川町', kana: 'おがわまち' };
  await addStation(server.db, { ...name, prefecture: 'tokyo' });
  const home = await addStation(server.db, { ...name, prefecture: 'saitama' });
  await server.db.insert(lines).values({ id: 'tojo', name: '東武東上線' });
  await server.db.insert(lineStops).values({ lineId: 'tojo', position: 1, stationId: home.id });

  const page = await openApp(null);
  await page.getByLabel('E-mail address').fill('hanako');
  await button(page, 'Continue with e-mail').click();
  await expect(page.getByText('Enter a valid e-mail address.')).toBeVisible();
  await expect(button(page, 'Google')).toHaveCount(0);
  await page.getByLabel('E-mail address').fill('Ｈａｎａｋｏ＠kayoeru.test');
  await button(page, 'Continue with e-mail').click();

  await page.getByLabel('Code').fill('AAAAAAAA');
  await button(page, 'Sign in').click();
  await expect(page.getByText('That is not the code.')).toBeVisible();
  await page.getByLabel('Code').fill(readSignInMail(server.mailbox, 'hanako@kayoeru.test').shortCode.toLowerCase());
  await button(page, 'Sign in').click();

  await page.getByRole('searchbox').fill('oosaka');
  await expect(page.getByText('No such station')).toBeVisible();
  await page.getByRole('searchbox').fill('ogawa');
  await expect(button(page, '小川町')).toHaveCount(2);
  await button(page, '東武東上線').click();
  await expect(page.getByRole('combobox', { name: 'Usual start time' })).toHaveValue('08:15');
  await page.getByRole('combobox', { name: 'Score scale' }).selectOption('SAPIX');
  await page.getByRole('radio', { name: 'Girl' }).click();
  await button(page, 'Get started').click();

  await expect(page.getByText('No favourite schools yet')).toBeVisible();
  expect(await server.db.select().from(profiles)).toMatchObject([
    { homeStationId: home.id, scoreScale: 'sapix', schoolStartTime: '08:15', childSex: 'girls', language: 'en' },
  ]);
  await page.reload();
  await button(page, 'Find schools').click();
  await expect(page).toHaveURL('/search');
});

test('a link is used up only by a tap, and leads to the page that was wanted', async ({ server, openApp }) => {
  const parent = await server.signIn({ homeStationId: (await addStation(server.db)).id });
  const page = await openApp(null, '/contact');
  await page.getByLabel('E-mail address').fill(parent.email);
  await button(page, 'Continue with e-mail').click();
  await expect(page.getByText('Check your mail')).toBeVisible();
  const { link } = readSignInMail(server.mailbox, parent.email);

  const scanner = await openApp(null, link);
  await expect(button(scanner, 'Open in the app')).toBeVisible();
  await page.goto(link);
  await button(page, 'Sign in').click();
  await expect(page.getByLabel('Reply address')).toHaveValue(parent.email);
  await button(page, 'Back').click();
  await expect(page.getByText('No favourite schools yet')).toBeVisible();

  await button(scanner, 'Sign in').click();
  await expect(scanner.getByText('has expired or has been used')).toBeVisible();
  await button(scanner, 'Start again').click();
  await expect(scanner.getByLabel('E-mail address')).toBeVisible();
});

test('a code leads to the page that was wanted', async ({ server, openApp }) => {
  const parent = await server.signIn({ homeStationId: (await addStation(server.db)).id });
  const page = await openApp(null, '/contact');
  await page.getByLabel('E-mail address').fill(parent.email);
  await button(page, 'Continue with e-mail').click();
  await expect(page.getByText('Check your mail')).toBeVisible();
  await page.getByLabel('Code').fill(readSignInMail(server.mailbox, parent.email).shortCode);
  await button(page, 'Sign in').click();
  await expect(page.getByLabel('Reply address')).toHaveValue(parent.email);
});

test("another account's link switches accounts, and leaves nothing of the first", async ({ server, openApp }) => {
  const first = await server.signIn({ homeStationId: (await addStation(server.db)).id });
  const page = await openApp(first, '/contact');
  await page.getByLabel('Message').fill('A draft of the first');
  await expect.poll(() => storedOn(page)).toContain('"role":"parent"');
  await server.stranger.post('/auth/email-link', { email: 'second@kayoeru.test' });

  await page.goto(readSignInMail(server.mailbox, 'second@kayoeru.test').link);
  await expect(page.getByText(`This device is used by ${first.email}`)).toBeVisible();
  await button(page, 'Sign in').click();
  await expect(page.getByText('Your home station')).toBeVisible();
  await expect.poll(() => storedOn(page)).not.toMatch(new RegExp(`${first.id}|A draft`));
  await expect.poll(async () => (await first.get('/profile')).status).toBe(401);
});

test('an edit, and the page that was wanted, wait through an expired sign-in', async ({ server, openApp }) => {
  const parent = await server.signIn({ homeStationId: (await addStation(server.db)).id });
  const page = await openApp(parent, '/settings');
  const digest = page.getByRole('switch', { name: /digest/i });
  await expect(digest).toBeChecked();
  await page.context().setOffline(true);
  await digest.click();
  await server.db.delete(sessions);
  await page.context().setOffline(false);

  await expect(page.getByText('your waiting changes will be saved')).toBeVisible();
  await expect(page.getByLabel('E-mail address')).toHaveValue(parent.email);
  await button(page, 'Continue with e-mail').click();
  await expect(page.getByText('Check your mail')).toBeVisible();
  await page.getByLabel('Code').fill(readSignInMail(server.mailbox, parent.email).shortCode);
  await button(page, 'Sign in').click();
  await expect.poll(async () => server.db.select().from(profiles)).toMatchObject([{ digestEnabled: false }]);
  await expect(digest).not.toBeChecked();
});

const withGoogle = test.extend({
  serverOptions: async ({ serverOptions }, provide) => {
    const google = await openGoogleStandIn();
    await provide({ ...serverOptions, googleVerifier: google.verifier });
    await google.close();
  },
});

withGoogle('Google signs in to the account of its address', async ({ server, openApp }) => {
  const parent = await server.signIn({ homeStationId: (await addStation(server.db)).id });
  const page = await openApp(null, '/no-such-page');
  const openPopup = async () =>
    (await Promise.all([page.waitForEvent('popup'), button(page, 'Continue with Google').click()]))[0];

  await (await openPopup()).close();
  const popup = await openPopup();
  await popup.getByLabel('E-mail address').fill(parent.email);
  await button(popup, 'Continue').click();

  await expect(page.getByText('No favourite schools yet')).toBeVisible();
  expect(await server.db.select().from(sessions)).toMatchObject([{ userId: parent.id }, { userId: parent.id }]);
});
