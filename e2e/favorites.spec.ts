import { addDirectBus, addSchool, addSitting, addStation } from '@kayoeru/dev/testing/rows';
import type { TestServer, TestUser } from '@kayoeru/dev/testing/server';
import type { Locator, Page } from '@playwright/test';
import { KEEPS_APP, restartOffline } from './support/offline';
import { expect, test } from './support/test';

const NAMES = { tsukimi: '月見坂女子中学校', aoino: '葵野学院中学校', shirakaba: '白樺の丘中学校' };

async function parentWithFavorites({ db, signIn }: TestServer) {
  const home = await addStation(db);
  for (const [id, name] of Object.entries(NAMES)) await addSchool(db, { id, name });
  await addDirectBus(db, home.id, 'tsukimi', 34);
  await addSitting(db, 'tsukimi', { date: '2027-02-02', sapix: 58 });
  const parent = await signIn({ homeStationId: home.id, scoreScale: 'sapix' });
  await parent.put('/favorites', { schoolIds: Object.keys(NAMES) });
  return parent;
}

const stored = (parent: TestUser, field: string) =>
  expect.poll(async () => (await parent.get('/favorites')).body.favorites.map((favorite: any) => favorite[field]));
const memoField = (page: Page) => page.getByRole('textbox', { name: 'Memo' });

async function holdAndMove(target: Locator, right: number, down: number) {
  await target.hover();
  const { x, y, width, height } = (await target.boundingBox())!;
  await target.page().mouse.down();
  await target.page().mouse.move(x + width / 2 + right, y + height / 2 + down, { steps: 60 });
}

test('the table compares favourites, reorders them by dragging, and removes one by swiping, with undo', async ({
  server,
  openApp,
}) => {
  const parent = await parentWithFavorites(server);
  await parent.put('/favorites/tsukimi/memo', { memo: '図書館が広い', editedAt: new Date().toISOString() });
  const page = await openApp(parent, '/favorites');
  const row = (name: string) => page.getByTestId('favorite').filter({ hasText: name });
  await expect(row(NAMES.tsukimi)).toHaveText(/58.*34 min.*2 Feb.*図書館が広い/);

  const top = (await row(NAMES.tsukimi).boundingBox())!;
  await holdAndMove(row(NAMES.tsukimi).getByTestId('drag-handle'), 0, top.height * 1.2);
  await expect.poll(async () => (await row(NAMES.aoino).boundingBox())?.y).toBeCloseTo(top.y, 0);
  await page.mouse.up();
  await stored(parent, 'schoolId').toEqual(['aoino', 'tsukimi', 'shirakaba']);

  await holdAndMove(row(NAMES.tsukimi).getByText('34 min'), -160, 0);
  await page.mouse.up();
  await stored(parent, 'schoolId').toEqual(['aoino', 'shirakaba']);
  await page.getByRole('button', { name: 'Undo' }).click();
  await stored(parent, 'schoolId').toEqual(['aoino', 'tsukimi', 'shirakaba']);
  await expect(row(NAMES.tsukimi)).toContainText('図書館が広い');
});

test('buttons reorder and remove offline, and leave alone what another device did meanwhile', async ({
  server,
  openApp,
}) => {
  const parent = await parentWithFavorites(server);
  await addSchool(server.db, { id: 'added-elsewhere' });
  const page = await openApp(parent, '/favorites');
  await page.getByRole('switch', { name: 'Reorder or remove' }).click();

  await page.context().setOffline(true);
  await page.getByRole('button', { name: `Move ${NAMES.aoino} up` }).click();
  await page.getByRole('button', { name: `Remove ${NAMES.shirakaba}` }).click();
  await parent.put('/favorites', { schoolIds: ['added-elsewhere'] });
  await page.context().setOffline(false);

  await stored(parent, 'schoolId').toEqual(['aoino', 'tsukimi', 'added-elsewhere']);
  await expect(page.getByRole('button', { name: /^Remove/ })).toHaveCount(3);
});

test('Acceptance check 9: Offline memo sync', async ({ server, openApp }) => {
  const parent = await parentWithFavorites(server);
  const phone = await openApp(parent, '/favorites', KEEPS_APP);
  await restartOffline(phone, /"endpointName":"favorites"/);

  await phone.getByRole('button', { name: 'Write a memo' }).first().click();
  await memoField(phone).pressSequentially('理科室が4つ <b>🔬</b>');
  await expect(phone.getByText('Saved on this device, waiting to sync')).toBeVisible();
  await restartOffline(phone, /memoWritten.*<\/b>/);
  await expect(memoField(phone)).toHaveValue('理科室が4つ <b>🔬</b>');
  await stored(parent, 'memo').toEqual(['', '', '']);

  await phone.context().setOffline(false);
  await expect(phone.getByText('Saved', { exact: true })).toBeVisible();
  const tablet = await openApp(parent, '/favorites');
  await expect(tablet.getByText('理科室が4つ <b>🔬</b>')).toBeVisible();
});

test('the later edit of a memo wins although it arrived first, and the other can be restored', async ({
  server,
  openApp,
}) => {
  const parent = await parentWithFavorites(server);
  const phone = await openApp(parent, '/memo/tsukimi');
  await memoField(phone).waitFor();
  await phone.context().setOffline(true);
  await memoField(phone).fill('電車で書いたメモ');
  await expect(phone.getByText('waiting to sync')).toBeVisible();

  const tablet = await openApp(parent, '/memo/tsukimi');
  await memoField(tablet).fill('家で書いたメモ');
  await stored(parent, 'memo').toContain('家で書いたメモ');

  await phone.context().setOffline(false);
  await expect(memoField(phone)).toHaveValue('家で書いたメモ');
  await phone.getByRole('button', { name: 'Restore it' }).click();
  await stored(parent, 'memo').toContain('電車で書いたメモ');
  await expect(phone.getByText('家で書いたメモ')).toBeVisible();
  await phone.getByRole('button', { name: 'Discard it' }).click();
  await stored(parent, 'displacedMemo').toEqual([null, null, null]);
});

test('a memo that is too long says so and is not lost', async ({ server, openApp }) => {
  const parent = await parentWithFavorites(server);
  const page = await openApp(parent, '/favorites');
  await page.getByRole('button', { name: 'Write a memo' }).first().click();
  await memoField(page).fill('🏫'.repeat(2001));
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Write a memo' }).first().click();
  await expect(page.getByText('Use at most 2,000 characters.')).toBeVisible();
  await expect(page.getByText('2,001 / 2,000')).toBeVisible();
  await memoField(page).fill('🏫'.repeat(2000));
  await stored(parent, 'memo').toContain('🏫'.repeat(2000));
});

test('the table fits its rows again when the window changes width', async ({ server, openApp }) => {
  const parent = await parentWithFavorites(server);
  const page = await openApp(parent, '/favorites', { viewport: { width: 320, height: 900 } });
  const last = page.getByTestId('favorite').filter({ hasText: NAMES.shirakaba });
  for (const width of [320, 820, 320]) {
    await page.setViewportSize({ width, height: 900 });
    await expect.poll(async () => (await last.boundingBox())?.width).toBeCloseTo(Math.min(width, 640) - 34, 0);
    await expect(last).toBeInViewport({ ratio: 0.98 });
  }
});
