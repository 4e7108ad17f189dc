import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { Account } from './api';
import { Phone } from './phone';
import { serve, type RunningServer } from './serve';

interface Fixtures {
  /** The owner of a new, empty business. */
  owner: Account;
  phone: Phone;
  /** Another phone, with storage of its own. */
  newPhone(): Promise<Phone>;
  crashes: string[];
}

function watched(page: Page, address: string, crashes: string[]) {
  page.on('pageerror', (error) => crashes.push(String(error.stack)));
  return new Phone(page, address);
}

export const test = base.extend<Fixtures, { server: RunningServer }>({
  server: [
    async ({ browserName: _ }, provide) => {
      const server = await serve();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  async crashes({ browserName: _ }, provide) {
    const crashes: string[] = [];
    await provide(crashes);
    expect(crashes, 'uncaught errors in the app').toEqual([]);
  },
  owner: async ({ server }, provide) => provide(await Account.owner(server.address)),
  phone: ({ page, server, crashes }, provide) => provide(watched(page, server.address, crashes)),
  async newPhone({ browser, server, crashes }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      contexts.push(await browser.newContext());
      return watched(await contexts.at(-1)!.newPage(), server.address, crashes);
    });
    for (const context of contexts) await context.close();
  },
});

export { expect };
