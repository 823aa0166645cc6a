import { BROWSER_LAUNCH, PHONE } from '@kayoeru/dev/testing/browser';
import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'e2e',
  outputDir: '.cache/e2e',
  reporter: 'list',
  forbidOnly: true,
  workers: 2,
  // Generous, since no test measures time and a busy machine must not fail one.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    ...PHONE,
    launchOptions: BROWSER_LAUNCH,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    serviceWorkers: 'block',
  },
});
