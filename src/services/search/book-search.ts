import type { BookOutline } from '@glosa/core/book';

import { createStore, type Store } from '@/stores/store';

import type { Account } from '../compose';
import { requiresAccount } from '../reading/view';
import { createWordIndex, type SearchMatch } from './word-index';

/** Keystrokes and newly indexed chunks are batched, so the index is scanned at most this often. */
const REFRESH_INTERVAL_MS = 150;

type IndexStatus = {
  /** The percentage of chunks that indexing has processed. */
  indexedPercent: number;
  /** Why some chunks were not searched, or null when all were. */
  omission: 'needs-account' | 'unavailable' | null;
};

type SearchResults = IndexStatus & {
  /** The query that `matches` answers. It lags behind the input. */
  query: string;
  matches: SearchMatch[];
  /** Null unless some matches, but not all, are spelled like the query. */
  filter: { exactOnly: boolean; allCount: number; exactCount: number } | null;
};

function applyFilter(allMatches: SearchMatch[], exactOnly: boolean) {
  const exactMatches = allMatches.filter((match) => match.exact);
  const [allCount, exactCount] = [allMatches.length, exactMatches.length];
  if (exactCount === 0 || exactCount === allCount) return { matches: allMatches, filter: null };
  return {
    matches: exactOnly ? exactMatches : allMatches,
    filter: { exactOnly, allCount, exactCount },
  };
}

/** Searches one book on the device. Its text is indexed once, when search is first opened. */
export function createBookSearch(account: Store<Pick<Account, 'books' | 'mode'>>) {
  let wordIndex = createWordIndex();
  let indexedVersion: number | undefined;
  let status: IndexStatus = { indexedPercent: 0, omission: null };
  let indexing = new AbortController();
  let exactOnly = false;
  let refreshTimer: ReturnType<typeof setTimeout> | undefined;
  const query = createStore('');
  const results = createStore<SearchResults>({ query: '', matches: [], filter: null, ...status });
  const selectedMatch = createStore<SearchMatch | null>(null);

  function refreshResults(): void {
    clearTimeout(refreshTimer);
    refreshTimer = undefined;
    const matches = wordIndex.search(query.get());
    results.set({ query: query.get(), ...applyFilter(matches, exactOnly), ...status });
  }

  function scheduleRefresh(): void {
    refreshTimer ??= setTimeout(refreshResults, REFRESH_INTERVAL_MS);
  }

  function cancelIndexing(): void {
    indexing.abort();
    indexing = new AbortController();
  }

  /** Adds the chunks that the index lacks, one per file read so that input stays responsive. */
  async function indexBook(outline: BookOutline): Promise<void> {
    cancelIndexing();
    if (outline.contentVersion !== indexedVersion) wordIndex = createWordIndex();
    indexedVersion = outline.contentVersion;
    const { signal } = indexing;
    const { books, mode } = account.get();
    let omission: IndexStatus['omission'] = null;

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
    selectedMatch.set(null);
    scheduleRefresh();
  }

  function setExactOnly(value: boolean): void {
    exactOnly = value;
    selectedMatch.set(null);
    refreshResults();
  }

  return {
    query: query as Store<string>,
    results: results as Store<SearchResults>,
    /** The match that is highlighted on the page. */
    selectedMatch,
    setQuery,
    setExactOnly,
    indexBook,
    cancelIndexing,
  };
}

export type BookSearch = ReturnType<typeof createBookSearch>;
