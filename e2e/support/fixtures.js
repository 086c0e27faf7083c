import { test as baseTest, expect } from '@playwright/test';
import { AppPage } from './AppPage';
import { Hub } from './Hub';
import { MEDIA_DIRECTORY, getUrls } from './runSettings';

const PHONE_VIEWPORT = { width: 360, height: 800 };

export { expect };

export const test = baseTest.extend({
  /** A new hub takes two CLI calls. Tests that read nothing hub-wide share their worker's hub. */
  hasOwnHub: [false, { option: true }],

  getSharedHub: [
    async ({}, use) => {
      let hubPromise;
      await use(() => (hubPromise ??= Hub.create()));
    },
    { scope: 'worker' },
  ],

  hub: async ({ hasOwnHub, getSharedHub }, use) => {
    await use(await (hasOwnHub ? Hub.create() : getSharedHub()));
  },

  agent: async ({ hub }, use) => {
    await use(await hub.createAgent());
  },

  mediaDirectory: MEDIA_DIRECTORY,

  /** The API serves the back office, so `page.goto('/backoffice/')` opens it. */
  baseURL: async ({}, use) => {
    await use(getUrls().api);
  },

  context: async ({ context }, use) => {
    const pageErrors = [];
    context.on('weberror', (webError) => pageErrors.push(webError.error().stack));
    await use(context);
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },

  /** The phone has a tab of its own, so `page` remains for the back office. */
  app: async ({ context }, use) => {
    const page = await context.newPage();
    await page.setViewportSize(PHONE_VIEWPORT);
    await use(new AppPage(page));
  },
});
