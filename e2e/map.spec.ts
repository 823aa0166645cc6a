import { STATIONS, feedZip, placeAt } from '@kayoeru/dev/testing/railway';
import { addDirectBus, addSchool, addSitting, addStation } from '@kayoeru/dev/testing/rows';
import type { TestServer } from '@kayoeru/dev/testing/server';
import { saveFeed } from '@kayoeru/server/domains/commute/feed-import';
import type { Locator, Page } from '@playwright/test';
import { expect, test } from './support/test';

/** A parent at station A, with schools at 34 minutes by train, and at 47 and 52 by bus. */
async function addFamily(server: TestServer) {
  const { db } = server;
  for (const station of STATIONS.slice(0, 4)) await addStation(db, station);
  await saveFeed(db, 'rail', feedZip({ Red: 'A 7:41, B 7:50', Blue: 'B 7:55, C 8:00, D 8:08' }));
  await addSchool(db, { id: 'near', name: '月見坂中学校', ...placeAt(12_300) });
  await addSitting(db, 'near', { sapix: 58 });
  await addSchool(db, { id: 'band', name: '葵野中学校', lat: 35.55, lng: 139.66 });
  await addDirectBus(db, 'A', 'band', 47);
  await addSchool(db, { id: 'far', name: '汐見台中学校', lat: 35.58, lng: 139.64 });
  await addDirectBus(db, 'A', 'far', 52);
  return server.signIn({ homeStationId: 'A', scoreScale: 'sapix' });
}

async function openMap(page: Page) {
  await page.getByRole('radio', { name: 'Map' }).tap();
  return (name: string) => page.getByRole('group', { name: 'Commute map' }).getByRole('button', { name });
}

async function middleOf(pin: Locator) {
  const { x, y, width, height } = (await pin.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Which of the two shaded areas lie under a pin. */
async function shadingUnder(pin: Locator) {
  return pin
    .page()
    .getByTestId(/^(area|band)$/)
    .evaluateAll(
      (paths: SVGPathElement[], { x, y }) =>
        paths
          .filter((path) => path.isPointInFill(new DOMPoint(x, y).matrixTransform(path.getScreenCTM()!.inverse())))
          .map((path) => path.dataset.testid),
      await middleOf(pin),
    );
}

test('Acceptance check 4: Map band', async ({ server, openApp }) => {
  const page = await openApp(await addFamily(server), '/search');
  const pin = await openMap(page);
  await expect(page.getByRole('heading', { name: '60 min from A' })).toBeVisible();
  await expect(pin('汐見台')).toBeVisible();

  await page.getByRole('slider', { name: 'Commute limit' }).fill('40');
  await expect(pin('汐見台')).toHaveCount(0);
  await expect(pin('葵野')).toHaveAccessibleName('葵野中学校 · 47 min · within 10 more minutes');
  await expect.poll(() => shadingUnder(pin('葵野'))).toEqual(['band']);
  await expect(pin('月見坂')).toHaveAccessibleName('月見坂中学校 · Score 58 · 34 min');
  await expect.poll(() => shadingUnder(pin('月見坂'))).toEqual(['band', 'area']);

  await page.getByRole('radio', { name: 'List' }).tap();
  await expect(page.getByRole('link', { name: /中学校/ })).toHaveText([/月見坂/]);
});

test('a pin opens its sheet and draws its route, by touch or by keyboard', async ({ server, openApp }) => {
  const page = await openApp(await addFamily(server), '/search');
  await page.route('**/api/map/reach*', (route) => route.abort(), { times: 1 });
  const pin = await openMap(page);
  await page.getByRole('button', { name: 'Try again' }).tap();
  await expect.poll(() => shadingUnder(pin('月見坂'))).toContain('area');

  await pin('葵野').press('Enter');
  await expect(page.getByRole('region', { name: '葵野中学校' }).getByRole('listitem')).toHaveText(/Bus/);
  await page.touchscreen.tap(10, 300);
  await expect(page.getByRole('region', { name: '葵野中学校' })).toHaveCount(0);

  await pin('月見坂').tap();
  const sheet = page.getByRole('region', { name: '月見坂中学校' });
  await expect(sheet).toContainText(/SAPIX 58.*34 min.*1 transfer.*Leave 07:36/);
  await expect(sheet.getByRole('listitem')).toHaveText([/07:41RedA → B/, /07:55BlueB → D/, /08:08Walk/]);
  await expect(page.getByTestId('route-leg')).toHaveCount(3);
  await sheet.getByRole('link').tap();
  await expect(page).toHaveURL(/\/schools\/near/);
});

test('the map pans, and zooms by button, wheel and pinch', async ({ server, openApp }) => {
  const page = await openApp(await addFamily(server), '/search', { reducedMotion: 'reduce' });
  const pin = await openMap(page);
  const span = async () => (await middleOf(pin('葵野'))).x - (await middleOf(pin('汐見台'))).x;
  const atFirst = await span();
  const zoom = async () => (await span()) / atFirst;

  await page.getByRole('button', { name: 'Zoom out' }).tap();
  await expect.poll(zoom).toBeCloseTo(0.5, 1);

  const from = await middleOf(pin('葵野'));
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x - 100, from.y, { steps: 20 });
  await page.mouse.up();
  await expect.poll(async () => from.x - (await middleOf(pin('葵野'))).x).toBeGreaterThan(70);
  await page.mouse.wheel(0, -300);
  await expect.poll(zoom).toBeCloseTo(1, 1);
  await expect(pin('葵野')).toHaveAttribute('aria-expanded', 'false');

  const devtools = await page.context().newCDPSession(page);
  for (let apart = 140; apart >= 50; apart -= 10) {
    const touchPoints = [-1, 1].map((side) => ({ x: 195 + side * apart, y: 450 }));
    await devtools.send('Input.dispatchTouchEvent', { type: apart === 140 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(zoom).toBeLessThan(0.6);

  await page.getByRole('button', { name: 'Show all schools' }).click();
  await expect.poll(zoom).toBeCloseTo(1, 1);
});

test('the view follows the limit, and an empty map offers the schools that lack a value', async ({
  server,
  openApp,
}) => {
  const family = await addFamily(server);
  await addSchool(server.db, { id: 'remote', name: '那須野中学校', lat: 36.4, lng: 139.9 });
  await addDirectBus(server.db, 'A', 'remote', 95);
  const page = await openApp(family, '/search');
  const pin = await openMap(page);
  await expect(pin('月見坂')).toBeInViewport();

  await page.getByRole('slider', { name: 'Commute limit' }).fill('100');
  await expect(pin('那須野')).toBeInViewport();

  await page.getByRole('button', { name: 'Score', exact: true }).tap();
  await page.getByRole('slider', { name: 'Minimum score' }).fill('60');
  await page.getByRole('button', { name: 'No matches' }).tap();
  await page.getByRole('button', { name: 'Show anyway' }).tap();
  await expect(pin('中学校')).toHaveCount(3);
  await expect(pin('月見坂')).toHaveCount(0);
});
