// Draws the app's icons from its mark. Run it after changing mobile/assets/mark.svg.
import { readFile } from 'node:fs/promises';
import { BROWSER_LAUNCH } from '@kayoeru/dev/testing/browser';
import { chromium } from '@playwright/test';

const GROUND = 'linear-gradient(150deg, #3B7BF5, #1D61E7 55%, #1650C8)';

const ICONS = [
  { name: 'icon', side: 1024, mark: '88%', background: GROUND, corner: '0' },
  // Android may crop all but the middle two thirds.
  { name: 'adaptive-icon', side: 1024, mark: '58%', background: 'none', corner: '0' },
  { name: 'notification-icon', side: 96, mark: '100%', background: 'none', corner: '0' },
  { name: 'splash', side: 384, mark: '88%', background: GROUND, corner: '24%' },
  { name: 'favicon', side: 96, mark: '100%', background: GROUND, corner: '24%' },
];

const drawing = await readFile('mobile/assets/mark.svg', 'utf8');
const browser = await chromium.launch(BROWSER_LAUNCH);
for (const { name, side, mark, background, corner } of ICONS) {
  const page = await browser.newPage({ viewport: { width: side, height: side } });
  const tile = `position: fixed; inset: 0; display: grid; place-items: center; background: ${background}; border-radius: ${corner}`;
  await page.setContent(`<div style="${tile}"><div style="display: grid; width: ${mark}">${drawing}</div></div>`);
  await page.screenshot({ path: `mobile/assets/${name}.png`, omitBackground: true });
}
await browser.close();
