import { AxeBuilder } from '@axe-core/playwright';
import type { Language } from '@kayoeru/contract/language';
import type { Browser, Page } from '@playwright/test';
import { PHONE } from '../testing/browser';
import { signedInStorage, stayOnLoopback } from '../testing/device';
import type { ScreenEntry } from './catalog';
import type { Stage } from './stage';

export const STATES = ['filled', 'empty', 'loading', 'failed', 'offline'] as const;

export interface Showing {
  screen: ScreenEntry;
  state: (typeof STATES)[number];
  language: Language;
}

// Without the profile no screen is reached at all.
const SCREEN_DATA = /\/api\/(?!profile)/;
const QUIET_MS = 400;

/** Shows a screen on a new device for as long as the work takes, and gives its complaints and the browser's. */
export async function visit(
  browser: Browser,
  stage: Stage,
  showing: Showing,
  work: (page: Page) => Promise<string[]>,
): Promise<string[]> {
  const { screen, state, language } = showing;
  const withNothing = screen.visitor === 'teacher' ? 'idleTeacher' : 'beginner';
  const visitor = stage.visitors[state === 'empty' ? withNothing : (screen.visitor ?? 'family')];
  const device = await browser.newContext({
    ...PHONE,
    deviceScaleFactor: 2,
    locale: language,
    permissions: state === 'empty' ? [] : ['notifications'],
    baseURL: stage.url,
    serviceWorkers: state === 'offline' ? 'allow' : 'block',
    storageState: visitor ? signedInStorage(stage.url, visitor) : undefined,
  });
  const complaints: string[] = [];
  device.on('weberror', (thrown) => complaints.push(String(thrown.error())));
  device.on('console', (message) => complaints.push(message.text()));
  try {
    await stayOnLoopback(device);
    const page = await device.newPage();
    await reach(
      page,
      screen.path.replace(/:\w+/, (name) => stage.ids[name] ?? name),
      showing,
    );
    complaints.push(...(await work(page)));
  } finally {
    await device.close();
  }
  const isStaged = (text: string): boolean =>
    /blocked by Playwright/.test(text) || (state !== 'filled' && text.startsWith('Failed to load resource'));
  return complaints.filter((text) => !isStaged(text));
}

async function reach(page: Page, path: string, { screen, state, language }: Showing): Promise<void> {
  if (state === 'loading') await page.route(SCREEN_DATA, () => undefined);
  if (state === 'failed') await page.route(SCREEN_DATA, (route) => route.fulfill({ status: 502 }));
  await page.goto(path);
  if (state === 'offline') {
    await settle(page);
    await page.evaluate(() => navigator.serviceWorker.ready);
    await page.context().setOffline(true);
    await page.reload();
  }
  for (const { role, name, text } of screen.steps ?? []) {
    const control = page.getByRole(role, { name: new RegExp(name[language]), disabled: false }).first();
    await (text === undefined ? control.click() : control.fill(text));
    await page.waitForTimeout(QUIET_MS);
  }
  await (state === 'loading' ? page.getByRole('progressbar').first().waitFor() : settle(page));
}

async function settle(page: Page): Promise<void> {
  await page.getByRole('button').or(page.getByRole('tab')).first().waitFor();
  await page.locator('[aria-busy=true]').first().waitFor({ state: 'detached' });
  await page.waitForTimeout(QUIET_MS);
  await page.evaluate(() => document.fonts.ready);
}

/** What axe rates serious or critical. A school's own site is not ours to judge. */
export async function findBarriers(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `${id} (${nodes.length}): ${nodes[0]?.html.replace(/ (class|style)="[^"]*"/g, '')} ${nodes[0]?.any[0]?.message ?? ''}`,
    );
}
