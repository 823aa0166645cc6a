import { signedInStorage, stayOnLoopback } from '@kayoeru/dev/testing/device';
import { type TestServer, type TestServerOptions, type TestUser, startTestServer } from '@kayoeru/dev/testing/server';
import { type BrowserContext, type BrowserContextOptions, type Page, test as base, expect } from '@playwright/test';

interface Fixtures {
  serverOptions: TestServerOptions;
  /** A server of the test's own, with an empty database. */
  server: TestServer;
  /** Opens the app on a new device, signed in as the user or, with null, as nobody. */
  openApp: (user: TestUser | null, path?: string, options?: BrowserContextOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions }, provide) => {
    const server = await startTestServer(serverOptions);
    await provide(server);
    await server.close();
  },

  openApp: async ({ browser, server }, provide) => {
    const devices: BrowserContext[] = [];
    const crashes: Error[] = [];
    await provide(async (user, path = '/', options = {}) => {
      const storageState = user ? signedInStorage(server.url, user) : undefined;
      const device = await browser.newContext({ baseURL: server.url, storageState, ...options });
      devices.push(device);
      device.on('weberror', (thrown) => crashes.push(thrown.error()));
      await stayOnLoopback(device);
      const page = await device.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(devices.map((device) => device.close()));
    expect(crashes).toEqual([]);
  },
});

export { expect };
