import { existsSync } from 'node:fs';
import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

const PROGRAMS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const USUAL_PLACES = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

/** The machine's own Chrome or Chromium. Without one, Playwright uses the one that it installs. */
export const BROWSER_LAUNCH: LaunchOptions = {
  executablePath:
    process.env.CHROME_PATH ??
    PROGRAMS.map((name) => which.sync(name, { nothrow: true })).find((path) => path !== null) ??
    USUAL_PLACES.find((path) => existsSync(path)),
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'Asia/Tokyo',
} satisfies BrowserContextOptions;
