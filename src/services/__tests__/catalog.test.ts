import { HOUR_MS } from '@glosa/core/time';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { addTestBook } from '../../../test/support/books';
import { startTestApi } from '../../../test/support/test-api';
import { createShelfPhone, noConnection } from '../books/__tests__/shelf-phone';

let backend;
beforeAll(async () => {
  backend = await startTestApi();
  await addTestBook(backend, { id: 'everywhere' });
  await addTestBook(backend, { id: 'only-in-us', countries: ['US'] });
});
afterAll(() => backend.stop());

const idsIn = (catalog) => catalog.listing.get()?.books.map((book) => book.id);

async function phoneWithCache() {
  const phone = createShelfPhone(backend);
  await phone.launch().catalog.refresh();
  phone.intercept = noConnection;
  return phone;
}

test('offline, the cached list shows after a restart', async () => {
  const { catalog } = (await phoneWithCache()).launch();
  await catalog.refresh();
  expect(idsIn(catalog)).toEqual(expect.arrayContaining(['everywhere', 'only-in-us']));
});

test("another country's cached list is never shown", async () => {
  const phone = await phoneWithCache();
  const { catalog } = phone.launch();
  await catalog.refresh();
  phone.region = 'ES';
  phone.device.resume();
  expect(catalog.listing.get()).toBeNull();
  await catalog.refresh();
  expect(catalog.listing.get()).toBeNull();
  expect(catalog.failure.get()).toMatch(/connection/);
});

test('a slow answer for the old country is dropped', async () => {
  const phone = createShelfPhone(backend);
  const { catalog } = phone.launch();
  let release;
  const held = new Promise((resolve) => (release = resolve));
  phone.intercept = ({ params }) => params.country === 'US' && held;
  const slow = catalog.refresh();
  phone.region = 'ES';
  await catalog.refresh();
  release();
  await slow;
  expect(idsIn(catalog)).toContain('everywhere');
  expect(idsIn(catalog)).not.toContain('only-in-us');
});

test('the list loads by itself once the phone is back online', async () => {
  const phone = createShelfPhone(backend);
  const { catalog } = phone.launch();
  phone.intercept = noConnection;
  phone.online.set(false);
  await catalog.refresh();
  phone.intercept = () => {};
  phone.online.set(true);
  await expect.poll(() => idsIn(catalog), { timeout: 30_000 }).toContain('everywhere');
  expect(catalog.failure.get()).toBeNull();
});

test('resuming does not request a recent list again', async () => {
  const phone = createShelfPhone(backend);
  const { catalog, books } = phone.launch();
  await catalog.refresh();
  const requestedUrls = [];
  phone.intercept = ({ url }) => void requestedUrls.push(url);
  phone.device.resume();
  // A request made on resume would be intercepted before this one completes.
  await books.outline('everywhere');
  expect(requestedUrls).toEqual(['/books/everywhere']);
});

test('resuming refreshes a list that is over an hour old', async () => {
  const phone = createShelfPhone(backend);
  const { catalog } = phone.launch();
  await catalog.refresh();
  await addTestBook(backend, { id: 'added-later' });
  phone.device.clock.advance(HOUR_MS + 1);
  phone.device.resume();
  await expect.poll(() => idsIn(catalog), { timeout: 30_000 }).toContain('added-later');
});

test('a full phone still shows the list', async () => {
  const phone = createShelfPhone(backend);
  phone.device.disk.full = true;
  const { catalog } = phone.launch();
  await catalog.refresh();
  expect(idsIn(catalog)).toContain('everywhere');
});

test('books that the server is still loading arrive unasked', async () => {
  const newServer = await startTestApi();
  onTestFinished(newServer.stop);
  const { catalog } = createShelfPhone(newServer).launch();
  await catalog.refresh();
  expect(catalog.listing.get()).toEqual({ books: [], filling: true });
  await addTestBook(newServer, { id: 'latecomer' });
  await expect.poll(() => idsIn(catalog), { timeout: 30_000 }).toContain('latecomer');
});
