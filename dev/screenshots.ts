import { LANGUAGES, type Language } from '@kayoeru/contract/language';
import { type Page, chromium } from '@playwright/test';
import { limitAsync } from 'es-toolkit/promise';
import { SCREENS } from './screens/catalog';
import { openStage } from './screens/stage';
import { STATES, type Showing, findBarriers, visit } from './screens/visit';
import { BROWSER_LAUNCH } from './testing/browser';

interface Look {
  colorScheme: 'light' | 'dark';
  width: number;
  height: number;
}

const SMALL = { width: 320, height: 640 };
const USUAL = { width: 390, height: 844 };

/** Each language meets both schemes and both phone widths. */
const LOOKS: Record<Language, Look[]> = {
  ja: [
    { colorScheme: 'light', ...USUAL },
    { colorScheme: 'dark', ...SMALL },
    { colorScheme: 'light', width: 1024, height: 1366 },
  ],
  en: [
    { colorScheme: 'dark', ...USUAL },
    { colorScheme: 'light', ...SMALL },
  ],
};
const REFLOW_MS = 250;
const DEVICES_AT_ONCE = 2;

async function capture(page: Page, title: string, looks: Look[]): Promise<string[]> {
  const barriers: string[] = [];
  for (const { colorScheme, ...viewport } of looks) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await page.waitForTimeout(REFLOW_MS);
    const isUsual = viewport.width === USUAL.width;
    const path = `screenshots/${title}.${colorScheme}.${viewport.width}.png`;
    await page.screenshot({ path, animations: 'disabled', scale: isUsual ? 'device' : 'css' });
    if (isUsual) barriers.push(...(await findBarriers(page)));
  }
  return barriers;
}

async function show(name: string, showing: Showing): Promise<void> {
  const title = `${name}.${showing.state}.${showing.language}`;
  if (!wanted.test(title)) return;
  const problems = await visit(browser, stage, showing, (page) => capture(page, title, LOOKS[showing.language])).catch(
    (error: unknown) => [String(error)],
  );
  console.log([title, ...new Set(problems)].join('\n  ✗ '));
  if (problems.length > 0) process.exitCode = 1;
}

const wanted = new RegExp(process.argv[2] ?? '');
const stage = await openStage();
const browser = await chromium.launch(BROWSER_LAUNCH);
const showInTurn = limitAsync(show, DEVICES_AT_ONCE);
// One language at a time, since notifications are worded in that of the user's latest device.
for (const language of LANGUAGES) {
  await Promise.all(
    Object.entries(SCREENS).flatMap(([name, screen]) =>
      STATES.filter((state) => state === 'filled' || screen.isRemote).map((state) =>
        showInTurn(name, { screen, state, language }),
      ),
    ),
  );
}
await browser.close();
await stage.stop();
