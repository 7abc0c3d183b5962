import type { BookOutline } from '@glosa/core/book';
import { useEffect, useState } from 'react';

import type { BookSearch } from '@/services/search/book-search';

import { useAccount } from '../use-services';
import { useStore } from '../use-store';

/** Indexes the book while the component is mounted, and again after sign-in or `retry`. */
export function useBookSearch(search: BookSearch, outline: BookOutline) {
  const { mode } = useAccount();
  const [retryCount, setRetryCount] = useState(0);
  const { matches: allMatches, ...results } = useStore(search.results);
  const exactOnly = useStore(search.exactOnly);

  useEffect(() => {
    const controller = new AbortController();
    void search.indexBook(outline, controller.signal);
    return () => controller.abort();
  }, [search, outline, mode, retryCount]);

  const exactMatches = allMatches.filter((match) => match.exact);
  const canFilter = exactMatches.length > 0 && exactMatches.length < allMatches.length;
  return {
    ...results,
    matches: canFilter && exactOnly ? exactMatches : allMatches,
    filter: canFilter
      ? { exactOnly, allCount: allMatches.length, exactCount: exactMatches.length }
      : null,
    retry: () => setRetryCount(retryCount + 1),
  };
}
