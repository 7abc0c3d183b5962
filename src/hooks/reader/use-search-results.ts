import type { BookSearch } from '@/services/search/book-search';

import { useStore } from '../use-store';

/** `selectedIndex` is 0 when none of the matches is selected. */
export function useSearchResults(search: BookSearch) {
  const results = useStore(search.results);
  const selectedStart = useStore(search.selectedMatch)?.start;
  const index = results.matches.findIndex(({ start }) => start === selectedStart);
  return { ...results, selectedIndex: Math.max(0, index) };
}
