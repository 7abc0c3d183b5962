import type { Level } from '@glosa/core/catalog';

import type { ListedBook } from '@/types/catalog';

import { search } from './search';

export type CatalogFilter = {
  query: string;
  kind: ListedBook['kind'] | null;
  level: Level | null;
  byFit: boolean;
};

export const NO_FILTER: CatalogFilter = { query: '', kind: null, level: null, byFit: false };

export function filterBooks(books: ListedBook[], { query, kind, level }: CatalogFilter) {
  return search(books, query, (book) => [book.title, book.author]).filter(
    (book) => (!kind || book.kind === kind) && (!level || book.level === level),
  );
}
