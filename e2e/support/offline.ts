import { type BrowserContextOptions, type Page, expect } from '@playwright/test';

/** Give it to `openApp` for a device that is to be restarted offline. */
export const KEEPS_APP = { serviceWorkers: 'allow' } satisfies BrowserContextOptions;

/** Cuts the connection and starts the app again, once what the device has stored matches. */
export async function restartOffline(page: Page, stored: string | RegExp) {
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller !== null)).toBe(true);
  await expect.poll(() => page.evaluate(() => Object.values(localStorage).join())).toMatch(stored);
  await page.context().setOffline(true);
  await page.reload();
}
