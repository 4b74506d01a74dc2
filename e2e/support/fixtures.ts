import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import type { Huddle, HuddleCreation } from '@quintet/contracts';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { startTestServer, type ServiceSwitches, type TestServer } from '../../test/testServer';

export const EMAIL = 'you@example.com';

const WEB_DIRECTORY = path.resolve(__dirname, '../../apps/web/dev/dist');

/** A signed-in user without credits. */
export interface Account {
  token: string;
  request<T>(method: string, path: string, body?: unknown): Promise<T>;
  buyCredits(packId?: string): Promise<number>;
  /** Needs a credit. The huddle's audio device is not one of the test's pages. */
  createHuddle(creation: Partial<HuddleCreation> & { topic: string }): Promise<Huddle>;
}

interface Fixtures {
  services: ServiceSwitches;
  /** The real server with fake services. Each test has its own, with its own database and clock. */
  server: TestServer;
  /** Using this fixture also signs `page` in. */
  account: Account;
  /** Opens a blank page in a new browser context, signed in to `account` as another device. */
  openDevice: () => Promise<Page>;
  failOnPageError: void;
}

/** Stores `token` before the first page of `context` loads, so that a sign-out lasts. */
async function storeToken(context: BrowserContext, token: string) {
  await context.addInitScript(value => {
    if (!location.protocol.startsWith('http') || document.cookie.includes('hasStoredToken')) return;
    document.cookie = 'hasStoredToken=1; path=/';
    localStorage.setItem('quintet.token', value);
  }, token);
}

export const test = base.extend<Fixtures>({
  services: [{}, { option: true }],

  server: async ({ services }, use) => {
    const server = await startTestServer({ ...services, webDirectory: WEB_DIRECTORY });
    await use(server);
    await server.stop();
  },

  baseURL: async ({ server }, use) => use(server.url),

  account: async ({ context, server }, use) => {
    const token = await server.signIn(EMAIL, 'web');
    await storeToken(context, token);
    const request = <T>(method: string, route: string, body?: unknown) =>
      server.request<T>(method, route, { token, body });
    await use({
      token,
      request,
      buyCredits: packId => server.buyCredits(token, packId),
      createHuddle: creation =>
        request('POST', '/huddles', { id: randomUUID(), clientId: randomUUID(), ...creation }),
    });
  },

  openDevice: async ({ browser, server }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      await storeToken(context, await server.signIn(EMAIL, 'phone'));
      return context.newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
  },

  failOnPageError: [
    async ({ context }, use) => {
      const errors: string[] = [];
      context.on('weberror', error => errors.push(error.error().stack ?? error.error().message));
      context.on('console', message => {
        if (message.text().includes('Content Security Policy')) errors.push(message.text());
      });
      await use();
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
