import { catalogSchema } from '@glosa/core/catalog';
import { DAY_MS } from '@glosa/core/time';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { addTestBook } from '../../../../test/support/books';
import { startTestApi } from '../../../../test/support/test-api';
import { freeFromOf, yearOf } from '../copyright';

let api;
beforeAll(async () => {
  api = await startTestApi();
  await addTestBook(api, { id: 'everywhere', title: '<Pan&>' });
  await addTestBook(api, { id: 'us-only', countries: ['US'] });
});
afterAll(() => api.stop());

async function list(query = '', call = api.guest) {
  return catalogSchema.parse((await call('GET', `/catalog${query}`)).body).books;
}
const ids = async (...request) => (await list(...request)).map((book) => book.id);

it('lists the books of a country, and with none only those that are free everywhere', async () => {
  const american = await api.signUp({ country: 'US' });

  expect(await list('?country=us')).toMatchObject([
    { id: 'everywhere', wordCount: 10, chapterCount: 2, contentVersion: 1 },
    { id: 'us-only', countries: ['US'] },
  ]);
  expect(await ids('', american.call)).toContain('us-only');
  for (const query of ['?country=ES', '?country=', '']) {
    expect(await ids(query)).toEqual(['everywhere']);
  }
});

it('draws a cover, in which the title stays text', async () => {
  const [book] = await list();
  const cover = await api.guest('GET', book.coverUrl);
  expect(cover.headers.get('content-type')).toContain('image/svg+xml');
  expect(cover.body).toContain('>&lt;Pan&amp;&gt;</text>');
});

it('answers 304 until a book or its listing changes', async () => {
  let etag = '';
  async function revalidate() {
    const headers = { 'if-none-match': etag, 'cache-control': 'max-age=0' };
    const answer = await api.guest('GET', '/catalog', undefined, headers);
    etag = answer.headers.get('etag');
    return answer.status;
  }
  const where = { id: 'everywhere' };

  expect([await revalidate(), await revalidate()]).toEqual([200, 304]);
  await api.db.CatalogEntry.update({ description: 'Better.' }, { where });
  expect([await revalidate(), await revalidate()]).toEqual([200, 304]);
  await api.db.Book.increment('contentVersion', { where });
  expect([await revalidate(), await revalidate()]).toEqual([200, 304]);
});

it('offers a book once the year in which its term ends is over', async () => {
  const freeFrom = freeFromOf({ died: yearOf(api.clock) - 70, published: 1904 });
  await addTestBook(api, { id: 'next-year', freeFrom });

  expect(await ids('?country=GB')).not.toContain('next-year');
  api.clock.advance(366 * DAY_MS);
  expect(await ids('?country=GB')).toContain('next-year');
  expect(await ids('?country=ES')).not.toContain('next-year');
});
