import type { Level } from '@glosa/core/catalog';
import { foldText } from '@glosa/core/text';

import type { ListedBook } from '@/types/catalog';

export type CatalogFilter = { query: string; kind: ListedBook['kind'] | null; level: Level | null };

export const NO_FILTER: CatalogFilter = { query: '', kind: null, level: null };

/** Every word of the query must be in the title or the author, in any order. */
export function filterBooks(books: ListedBook[], { query, kind, level }: CatalogFilter) {
  const terms = foldText(query).match(/[\p{L}\p{N}]+/gu) ?? [];
  return books.filter((book) => {
    if ((kind && book.kind !== kind) || (level && book.level !== level)) return false;
    const names = foldText(`${book.title} ${book.author}`);
    return terms.every((term) => names.includes(term));
  });
}
