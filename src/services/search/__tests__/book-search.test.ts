import { expect, test } from 'vitest';

import { ApiError } from '@/api/client';
import { createStore } from '@/stores/store';

import { sampleBook } from '../../layout/__tests__/sample-book';
import { createFakeAccount } from '../../reading/__tests__/fixtures';
import { createBookSearch } from '../book-search';

const SENTENCES = ['Fue ayer.', 'Iba solo.', 'Quiere ir.'];
const BOOK = sampleBook(SENTENCES.map((sentence) => [sentence]));
const OFFLINE_ERROR = new ApiError(null, 'offline', '');

function setUpSearch(accountOptions?) {
  const account = createFakeAccount(BOOK, accountOptions);
  const search = createBookSearch(createStore(account));
  search.setQuery('ir');
  return {
    search,
    loadChunk: account.books.chunk,
    indexBook: () => search.indexBook(BOOK.outline),
    getMatchedSentences: () => search.results.get().matches.map(({ sentence }) => sentence.text),
  };
}

test('publishes matches before the whole book is indexed', async () => {
  const { indexBook, loadChunk, getMatchedSentences } = setUpSearch();
  loadChunk.mockResolvedValueOnce(BOOK.chunks[0]).mockReturnValue(new Promise(() => {}));
  void indexBook();
  await expect.poll(getMatchedSentences).toEqual(['Fue ayer.']);
});

test('loads each chunk only once', async () => {
  const { indexBook, loadChunk } = setUpSearch();
  await indexBook();
  await indexBook();
  expect(loadChunk).toHaveBeenCalledTimes(BOOK.chunks.length);
});

test('stops loading when cancelled', async () => {
  const { search, indexBook, loadChunk } = setUpSearch();
  const indexing = indexBook();
  search.cancelIndexing();
  await indexing;
  expect(loadChunk).toHaveBeenCalledOnce();
});

test('searches only the first chapter for a guest', async () => {
  const { search, indexBook, getMatchedSentences } = setUpSearch({ mode: 'guest' });
  await indexBook();
  expect(getMatchedSentences()).toEqual(['Fue ayer.']);
  expect(search.results.get().omission).toBe('needs-account');
});

test('reports a chunk that cannot be loaded, and searches the others', async () => {
  const { search, indexBook, loadChunk, getMatchedSentences } = setUpSearch();
  loadChunk.mockRejectedValueOnce(OFFLINE_ERROR);
  await indexBook();
  expect(getMatchedSentences()).toEqual(['Iba solo.', 'Quiere ir.']);
  expect(search.results.get().omission).toBe('unavailable');
});

test('a retry adds the missing matches in reading order', async () => {
  const { search, indexBook, loadChunk, getMatchedSentences } = setUpSearch();
  loadChunk.mockRejectedValueOnce(OFFLINE_ERROR);
  await indexBook();
  await indexBook();
  expect(getMatchedSentences()).toEqual(SENTENCES);
  expect(search.results.get().omission).toBeNull();
});
