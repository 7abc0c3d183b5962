import type { BookOutline } from '@glosa/core/book';

import { createStore, type Store } from '@/stores/store';

import type { Account } from '../compose';
import { requiresAccount } from '../reading/view';
import { createWordIndex, type SearchMatch } from './word-index';

/** Keystrokes and newly indexed chunks are batched, so the index is scanned at most this often. */
const REFRESH_INTERVAL_MS = 150;

export type SearchResults = {
  /** The query that `matches` answers. It lags behind the input. */
  query: string;
  matches: SearchMatch[];
  /** The percentage of chunks that indexing has processed. */
  indexedPercent: number;
  /** Why some chunks were not searched, or null when all were. */
  omission: 'needs-account' | 'unavailable' | null;
};

/** The match that is shown on the page, within the list that it was chosen from. */
export type SearchSelection = { query: string; matches: SearchMatch[]; index: number };

/** Searches one book on the device. Its text is indexed once, when search is first opened. */
export function createBookSearch(account: Store<Pick<Account, 'books' | 'mode'>>) {
  const query = createStore('');
  let status: Pick<SearchResults, 'indexedPercent' | 'omission'> = {
    indexedPercent: 0,
    omission: null,
  };
  const results = createStore<SearchResults>({ query: '', matches: [], ...status });
  let wordIndex = createWordIndex();
  let indexedVersion: number | undefined;
  let refreshTimer: ReturnType<typeof setTimeout> | undefined;

  function refreshResults(): void {
    clearTimeout(refreshTimer);
    refreshTimer = undefined;
    results.set({ query: query.get(), matches: wordIndex.search(query.get()), ...status });
  }

  function scheduleRefresh(): void {
    refreshTimer ??= setTimeout(refreshResults, REFRESH_INTERVAL_MS);
  }

  /** Adds the chunks that the index lacks, one per file read so that input stays responsive. */
  async function indexBook(outline: BookOutline, signal: AbortSignal): Promise<void> {
    if (outline.contentVersion !== indexedVersion) wordIndex = createWordIndex();
    indexedVersion = outline.contentVersion;
    const { books, mode } = account.get();
    let omission: SearchResults['omission'] = null;

    for (const [chunkIndex, chunk] of outline.chunks.entries()) {
      if (requiresAccount(mode, outline, chunk.place)) {
        omission ??= 'needs-account';
        break;
      }
      if (wordIndex.hasChunk(chunkIndex)) continue;
      status = { indexedPercent: (100 * chunkIndex) / outline.chunks.length, omission };
      scheduleRefresh();
      const blocks = await books.chunk(outline, chunkIndex).catch(() => null);
      if (signal.aborted) return;
      if (blocks) wordIndex.addChunk(chunkIndex, blocks);
      else omission = 'unavailable';
    }
    status = { indexedPercent: 100, omission };
    refreshResults();
  }

  function setQuery(text: string): void {
    query.set(text);
    scheduleRefresh();
  }

  return {
    query: query as Store<string>,
    results: results as Store<SearchResults>,
    /** Whether the list hides other forms of the query. */
    exactOnly: createStore(false),
    selection: createStore<SearchSelection | null>(null),
    setQuery,
    indexBook,
  };
}

export type BookSearch = ReturnType<typeof createBookSearch>;
