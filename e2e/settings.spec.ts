import { addDirectBus, addSchool, addStation } from '@kayoeru/dev/testing/rows';
import type { TestServer } from '@kayoeru/dev/testing/server';
import { contactMessages } from '@kayoeru/server/domains/contact/model';
import { profiles } from '@kayoeru/server/domains/profile/model';
import { button, storedOn } from './support/page';
import { expect, test } from './support/test';

const addParent = async (server: TestServer) => server.signIn({ homeStationId: (await addStation(server.db)).id });

test('Acceptance check 12: Contact form', async ({ server, openApp }) => {
  const parent = await addParent(server);
  const page = await openApp(parent, '/settings');
  await button(page, 'Contact us').click();
  await expect(page.getByLabel('Reply address')).toHaveValue(parent.email);
  await button(page, 'Send').click();
  await expect(page.getByText('This cannot be empty.')).toBeVisible();

  await page.getByRole('radio', { name: 'Bug report' }).click();
  await page.getByLabel('Message').fill('地図が開きません');
  await expect.poll(() => storedOn(page)).toContain('地図が開きません');
  await page.reload();
  await button(page, 'Send').click();

  await expect(page.getByText('Message sent')).toBeVisible();
  expect(await server.db.select().from(contactMessages)).toMatchObject([
    { userId: parent.id, category: 'bug', body: '地図が開きません', replyEmail: parent.email },
  ]);
  await expect.poll(() => storedOn(page)).not.toContain('地図が開きません');
});

test('commutes follow a new station and start time at once, and mail a new language', async ({ server, openApp }) => {
  const parent = await addParent(server);
  const kashiwa = await addStation(server.db, { name: '柏', kana: 'かしわ', lat: 35.862, lng: 139.971 });
  const school = await addSchool(server.db);
  await addDirectBus(server.db, kashiwa.id, school.id, 25);
  const here = { permissions: ['geolocation'], geolocation: { latitude: 35.866, longitude: 139.971 } };
  const page = await openApp(parent, '/search', here);
  await expect(page.getByText(school.name)).toBeVisible();

  await page.getByRole('tab', { name: 'More' }).click();
  await button(page, 'Settings').click();
  await button(page, 'Home station').click();
  await button(page, 'Use my location').click();
  await button(page, '0.4 km').click();
  await expect(button(page, 'Home station')).toContainText('柏');
  await button(page, 'Usual start time').click();
  await page.getByRole('combobox').selectOption('08:40');
  await button(page, 'Save').click();
  await page.getByRole('radio', { name: '日本語' }).click();
  await button(page, '戻る').click();

  await page.getByRole('tab', { name: 'さがす' }).click();
  await expect(page.getByText('08:10')).toBeVisible();
  await expect.poll(async () => (await parent.get('/profile')).body.language).toBe('ja');
});

test('signing out warns of waiting edits, ends the session and clears the device', async ({ server, openApp }) => {
  const parent = await addParent(server);
  const page = await openApp(parent, '/settings');
  await expect.poll(() => storedOn(page)).toContain(parent.email);
  await page.context().setOffline(true);
  await page.getByRole('switch', { name: /digest/i }).click();
  await button(page, 'Sign out').click();
  await expect(page.getByText('1 change has not been sent')).toBeVisible();

  await page.context().setOffline(false);
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out', exact: true }).click();
  await expect(page.getByLabel('E-mail address')).toHaveValue('');
  await expect.poll(() => storedOn(page)).not.toContain(parent.id);
  await expect.poll(async () => (await parent.get('/profile')).status).toBe(401);
});

test('deleting the account says what goes, and then removes it', async ({ server, openApp }) => {
  const parent = await addParent(server);
  const page = await openApp(parent, '/settings');
  await button(page, 'Delete account').click();
  await expect(page.getByText('Favourites and memos')).toBeVisible();
  await button(page, 'Delete for good').click();

  await expect(button(page, 'Continue with e-mail')).toBeVisible();
  expect(await server.db.$count(profiles)).toBe(0);
  await expect.poll(() => storedOn(page)).not.toContain(parent.id);
});
