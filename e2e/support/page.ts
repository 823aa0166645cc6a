import type { Page } from '@playwright/test';

export function button(page: Page, name: string) {
  return page.getByRole('button', { name });
}

/** All that the device has stored, as one text. */
export function storedOn(page: Page) {
  return page.evaluate(() => Object.values(localStorage).join());
}
