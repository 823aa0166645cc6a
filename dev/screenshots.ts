import type { Language } from '@kayoeru/contract/language';
import { type Page, chromium } from '@playwright/test';
import { SCREENS } from './screens/catalog';
import { openStage } from './screens/stage';
import { STATES, findBarriers, visit } from './screens/visit';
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

async function capture(page: Page, title: string, looks: Look[]): Promise<string[]> {
  const barriers: string[] = [];
  for (const { colorScheme, ...viewport } of looks) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await page.waitForTimeout(REFLOW_MS);
    await page.screenshot({ path: `screenshots/${title}.${colorScheme}.${viewport.width}.png` });
    if (viewport.width === USUAL.width) barriers.push(...(await findBarriers(page)));
  }
  return barriers;
}

const wanted = new RegExp(process.argv[2] ?? '');
const showings = Object.entries(SCREENS).flatMap(([name, screen]) =>
  STATES.filter((state) => state === 'filled' || screen.isRemote).flatMap((state) =>
    (['ja', 'en'] as const).map((language) => ({ title: `${name}.${state}.${language}`, screen, state, language })),
  ),
);

const stage = await openStage();
const browser = await chromium.launch(BROWSER_LAUNCH);
for (const showing of showings.filter(({ title }) => wanted.test(title))) {
  const problems: string[] = [];
  const complaints = await visit(browser, stage, showing, async (page) => {
    problems.push(...(await capture(page, showing.title, LOOKS[showing.language])));
  }).catch((error: unknown) => [String(error)]);
  problems.push(...complaints);
  console.log([showing.title, ...new Set(problems)].join('\n  ✗ '));
  if (problems.length > 0) process.exitCode = 1;
}
await browser.close();
await stage.stop();
