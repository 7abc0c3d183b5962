import { bookOutlineSchema } from '@glosa/core/book';
import { unpackChunk } from '@glosa/core/chunk-codec';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { addTestBook, testSource } from '../../../../test/support/books';
import { startTestApi } from '../../../../test/support/test-api';
import { prepareBook } from '../prepare';
import { readLookupKeys, saveBook } from '../store';

let api;
beforeAll(async () => {
  api = await startTestApi();
});
afterAll(() => api.stop());

const textOf = (answer) => unpackChunk(answer.body).map((block) => block.text);
const refusal = (status, code) => ({ status, body: { code } });

describe('reading a book', () => {
  it('serves its outline, and its chunks gzipped as they are stored', async () => {
    const book = await addTestBook(api, { chapters: ['¿Árboles aquí?', 'La mesa cojea.'] });

    const outline = await api.guest('GET', `/books/${book.id}`);
    const chunk = await api.guest('GET', `/books/${book.id}/chunks/0?version=1`);

    expect(bookOutlineSchema.parse(outline.body)).toEqual(book);
    expect(chunk.headers.get('content-encoding')).toBe('gzip');
    expect(textOf(chunk)).toEqual(['¿Árboles aquí?']);
    expect(await readLookupKeys(api.db, book.id)).toEqual([
      'aquí',
      'cojea',
      'la',
      'mesa',
      'árboles',
    ]);
  });

  it('unzips a chunk for a client that cannot', async () => {
    const { id } = await addTestBook(api, { chapters: ['Hola.'] });
    const headers = { 'accept-encoding': 'identity' };
    const chunk = await api.guest('GET', `/books/${id}/chunks/0`, undefined, headers);
    expect(chunk.headers.get('content-encoding')).toBeNull();
    expect(textOf(chunk)).toEqual(['Hola.']);
  });

  it('refuses the old version once the content is replaced', async () => {
    const { id } = await addTestBook(api, { chapters: ['Uno.', 'Dos.'] });
    const replaced = await addTestBook(api, { id, chapters: ['Tres.'] });
    const get = (path) => api.guest('GET', `/books/${id}/chunks/${path}`);

    expect(replaced.contentVersion).toBe(2);
    expect(await get('0?version=1')).toMatchObject(refusal(409, 'stale-version'));
    expect(await get('1?version=1')).toMatchObject(refusal(409, 'stale-version'));
    expect(await get('1?version=2')).toMatchObject(refusal(404, 'not-found'));
    expect(textOf(await get('0?version=2'))).toEqual(['Tres.']);
  });

  it('keeps serving the old content during a replacement, and after one fails', async () => {
    const { id } = await addTestBook(api, { chapters: ['Uno.'] });
    const prepared = await prepareBook(testSource(['Dos.']), await api.spanish);
    const read = async () => textOf(await api.guest('GET', `/books/${id}/chunks/0?version=1`));

    const transaction = await api.db.sequelize.transaction();
    await saveBook(api.db, { id }, prepared, transaction);
    expect(await read()).toEqual(['Uno.']);
    await transaction.rollback();
    expect(await read()).toEqual(['Uno.']);
  });

  it.each([
    ['/books/no-such-book', 404],
    ['/books/a%00b', 404],
    ['/books/any/chunks/first', 400],
    ['/books/any/chunks/99999999999', 400],
    ['/books/any?country=Spain', 400],
  ])('answers %s with %i', async (path, status) => {
    expect((await api.guest('GET', path)).status).toBe(status);
  });
});

describe('who may read', () => {
  it('gives a guest the first chapter only', async () => {
    const { id } = await addTestBook(api, { chapters: ['Uno.', 'Dos.'] });
    const reader = await api.signUp();
    const path = `/books/${id}/chunks/1`;

    expect(await api.guest('GET', path)).toMatchObject(refusal(403, 'sign-in-required'));
    expect(textOf(await reader.call('GET', path))).toEqual(['Dos.']);
  });

  it("counts a guest's chapter from the start of the story, after a preface", async () => {
    const chapters = ['Prólogo.', 'Uno.', 'Dos.'];
    const { id } = await addTestBook(api, { chapters, firstStoryChapter: 1 });
    const answers = chapters.map((_, index) => api.guest('GET', `/books/${id}/chunks/${index}`));
    expect((await Promise.all(answers)).map(({ status }) => status)).toEqual([200, 200, 403]);
  });

  it('keeps a book in the library readable in a country that does not offer it', async () => {
    const { id } = await addTestBook(api, { countries: ['US'] });
    const { call } = await api.signUp({ country: 'ES' });
    const item = { id, updatedAt: new Date().toISOString() };

    expect((await call('POST', '/library', item)).status).toBe(451);
    await call('POST', '/library?country=US', item);
    expect((await call('GET', `/books/${id}/chunks/1?country=ES`)).status).toBe(200);
  });

  it('shows an import to its owner alone', async () => {
    const [owner, other] = [await api.signUp(), await api.signUp()];
    const { id } = await addTestBook(api, { ownerId: owner.id });

    for (const path of [`/books/${id}`, `/books/${id}/chunks/0`]) {
      expect((await owner.call('GET', path)).status).toBe(200);
      expect((await other.call('GET', path)).status).toBe(404);
      expect((await api.guest('GET', path)).status).toBe(404);
    }
    expect((await api.guest('GET', `/covers/${id}.svg`)).status).toBe(404);
  });

  it("applies the country of the request, or else the account's", async () => {
    const { id } = await addTestBook(api, { countries: ['US'] });
    const spaniard = await api.signUp({ country: 'ES' });
    const american = await api.signUp({ country: 'US' });
    const unavailable = refusal(451, 'not-in-your-country');

    for (const path of [`/books/${id}`, `/books/${id}/chunks/0`]) {
      expect((await api.guest('GET', `${path}?country=US`)).status).toBe(200);
      expect((await american.call('GET', path)).status).toBe(200);
      expect(await american.call('GET', `${path}?country=ES`)).toMatchObject(unavailable);
      expect(await spaniard.call('GET', path)).toMatchObject(unavailable);
      expect(await api.guest('GET', path)).toMatchObject(unavailable);
    }
  });
});
