import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';

import { addTestBook } from '../../../../test/support/books';
import { startTestApi } from '../../../../test/support/test-api';
import { gunzipJson } from '../../books/gzip-json';
import { createListing } from '../listing';

let api;
let book;
beforeAll(async () => {
  api = await startTestApi();
  book = await addTestBook(api);
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => api.stop());

test('concurrent requests share one build of the listing', async () => {
  const getListing = createListing(api);
  const findEntries = vi.spyOn(api.db.CatalogEntry, 'findAll');
  await Promise.all(Array.from({ length: 20 }, () => getListing('US')));
  expect(findEntries).toHaveBeenCalledOnce();
});

test('a failed build is not cached', async () => {
  const getListing = createListing(api);
  vi.spyOn(api.db.CatalogEntry, 'findAll').mockRejectedValueOnce(new Error('Query failed.'));
  await expect(getListing('US')).rejects.toThrow('Query failed.');
  expect(await gunzipJson(await getListing('US'))).toMatchObject({ books: [{ id: book.id }] });
});

test('answers more concurrent countries than the cache holds', async () => {
  const getListing = createListing(api);
  const countries = Array.from({ length: 150 }, (_, index) => `country-${index}`);
  await expect(Promise.all(countries.map(getListing))).resolves.toHaveLength(countries.length);
});
