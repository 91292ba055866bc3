import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { startTestServer, type TestAccount, type TestServer } from '../../support/test-server';
import { storedSession } from './stored-session';

export const DESKTOP = { viewport: { width: 1440, height: 900 } };

interface Fixtures {
  /** Empty at the start of each test, at 6:00 on `TODAY`. */
  server: TestServer;
  /** Opens a path on a phone of its own, signed in as `account` if one is given. */
  open: (path: string, account?: TestAccount, options?: BrowserContextOptions) => Promise<Page>;
  /** Moves the server's clock and every open phone's. */
  setTime: (instant: string) => Promise<void>;
  phones: BrowserContext[];
}

export const test = base.extend<Fixtures, { sharedServer: TestServer }>({
  sharedServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern
    async ({}, provide) => {
      const server = await startTestServer({ webFolder: 'dist/web' });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  server: async ({ sharedServer }, provide) => {
    await sharedServer.reset();
    await provide(sharedServer);
  },

  phones: async ({ server }, provide) => {
    const phones: BrowserContext[] = [];
    await provide(phones);
    await Promise.all(phones.map((phone) => phone.close()));
    expect(server.errorLogs()).toEqual([]);
  },

  open: async ({ browser, server, phones }, provide) => {
    const crashes: Error[] = [];
    await provide(async (path, account, options) => {
      const origins = account ? [storedSession(server.url, account)] : [];
      const phone = await browser.newContext({
        baseURL: server.url,
        storageState: { cookies: [], origins },
        ...options,
      });
      phones.push(phone);
      phone.on('weberror', (crash) => crashes.push(crash.error()));
      await phone.clock.setSystemTime(server.clock.now());
      const page = await phone.newPage();
      await page.goto(path);
      return page;
    });
    expect(crashes).toEqual([]);
  },

  setTime: async ({ server, phones }, provide) => {
    await provide(async (instant) => {
      server.clock.set(instant);
      for (const phone of phones) {
        await phone.clock.setSystemTime(instant);
        // As when a phone comes out of a pocket.
        for (const page of phone.pages()) {
          await page.evaluate(() =>
            document.dispatchEvent(new Event('visibilitychange', { bubbles: true })),
          );
        }
      }
    });
  },
});

export { expect };
