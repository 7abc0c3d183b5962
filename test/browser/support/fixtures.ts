import { test as base, expect } from '@playwright/test';

import { unlistTestBooks } from '../../support/books';
import { startBrowserBackend } from './backend';

export { expect };

export const test = base.extend({
  backend: [
    async ({}, provide) => {
      const backend = await startBrowserBackend();
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  baseURL: ({}, provide) => provide(process.env.APP_URL),

  /** Gives a page of a freshly installed phone. An uncaught error on any of them fails the test. */
  async newPhone({ browser, backend }, provide) {
    const contexts = [];
    const errors = [];
    await provide(async (options = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      context.on('weberror', (fault) => errors.push(fault.error().stack));
      await backend.attach(context);
      return context.newPage();
    });
    for (const context of contexts) await context.close();
    // `backend` outlives the test, and its books would push others out of the Catalog's viewport.
    await unlistTestBooks(backend);
    expect(errors).toEqual([]);
  },

  page: async ({ newPhone }, provide) => provide(await newPhone()),
});

const isNotTheApp = (url) => url.origin !== process.env.APP_URL;

/** Cuts or restores the phone's network. The app itself still loads, as an installed one would. */
export async function setAirplaneMode(page, on) {
  if (on) await page.context().route(isNotTheApp, (route) => route.abort('internetdisconnected'));
  else await page.context().unroute(isNotTheApp);
  await page.evaluate((online) => {
    Object.defineProperty(navigator, 'onLine', { value: online, configurable: true });
    window.dispatchEvent(new Event(online ? 'online' : 'offline'));
  }, !on);
}

export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

/** Counts hidden dialogs too, because a closing sheet still intercepts touches. */
export const waitForSheetsClosed = (page) =>
  expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);

export async function closeSheet(page) {
  await button(page.getByRole('dialog'), 'Close').click();
  await waitForSheetsClosed(page);
}

export const button = (page, name) => page.getByRole('button', { name, exact: true });
