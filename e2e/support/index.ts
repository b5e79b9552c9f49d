import { test as base, type BrowserContext, type BrowserContextOptions, expect } from '@playwright/test';

import { Account } from './account';
import { Device } from './device';
import { Server, type Settings } from './server';

export { expectAccessible } from './accessibility';
export { Account, expect, Server };

interface Fixtures {
  /** `test.use({ serverSettings })` gives each test a server of its own with them. */
  serverSettings: Settings | undefined;
  /** Running when the test begins. It may be stopped, killed and started again. */
  server: Server;
  /** A further server, not yet started, and removed after the test. */
  newServer: (settings?: Settings, cli?: string) => Server;
  startServer: (settings?: Settings) => Promise<Server>;
  /** Signed up and empty. */
  account: Account;
  /** The browser of `page`, not yet opened. */
  device: Device;
  /** A further browser, not yet opened. */
  newDevice: (options?: BrowserContextOptions) => Promise<Device>;
  /** Uncaught errors from every page. Any left here fail the test. */
  pageErrors: Error[];
}

/** The log is searched for health data and secrets at the end, so it should say all that it can. */
const VERBOSE = { LOG_LEVEL: 'debug' };

function collectErrors(context: BrowserContext, errors: Error[]): void {
  context.on('weberror', (event) => errors.push(event.error()));
}

/* eslint-disable no-empty-pattern -- Playwright reads a fixture's needs from its first parameter. */
export const test = base.extend<Fixtures, { sharedServer: Server }>({
  serverSettings: [undefined, { option: true }],

  sharedServer: [
    async ({}, use) => {
      const server = new Server(VERBOSE);
      await use(server);
      await server.dispose();
    },
    { scope: 'worker' },
  ],

  newServer: async ({}, use) => {
    const servers: Server[] = [];
    await use((settings, cli) => {
      const server = new Server({ ...VERBOSE, ...settings }, cli);
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.dispose()));
  },

  startServer: ({ newServer }, use) => use((settings) => newServer(settings).startQuickly()),

  server: [
    async ({ sharedServer, serverSettings, startServer }, use) => {
      await use(await (serverSettings ? startServer(serverSettings) : sharedServer.startQuickly()));
    },
    { timeout: 120_000 },
  ],

  baseURL: ({ server }, use) => use(server.url),

  account: async ({ server }, use) => use(await new Account(server).signUp()),

  pageErrors: async ({}, use) => {
    const errors: Error[] = [];
    await use(errors);
    expect(errors).toEqual([]);
  },

  context: async ({ context, pageErrors }, use) => {
    collectErrors(context, pageErrors);
    await use(context);
  },

  device: ({ page }, use) => use(new Device(page)),

  newDevice: async ({ browser, pageErrors }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      collectErrors(context, pageErrors);
      return new Device(await context.newPage());
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
