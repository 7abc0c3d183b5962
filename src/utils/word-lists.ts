import { dueBy } from '@glosa/core/scheduling';
import { compareText } from '@glosa/core/sync/collection';
import type { SavedWord } from '@glosa/core/words';

import { search } from './search';

export const WORD_ORDERS = ['added', 'due'] as const;
export type WordOrder = (typeof WORD_ORDERS)[number];

export const PRACTICE_ROUND = 20;

const COMPARISONS: Record<WordOrder, (a: SavedWord, b: SavedWord) => number> = {
  added: (a, b) => compareText(b.createdAt, a.createdAt),
  due: (a, b) => compareText(a.dueAt, b.dueAt),
};

export function sortWords(words: Iterable<SavedWord>, order: WordOrder): SavedWord[] {
  return Array.from(words).sort(COMPARISONS[order]);
}

function getSearchFields({ lemma, translation, surface, note }: SavedWord): string[] {
  return [lemma, translation, surface, note ?? ''];
}

/** A query that extends the previous one scans only the previous matches, not all of `words`. */
export function createWordSearch(words: SavedWord[]): (query: string) => SavedWord[] {
  let previous = { query: '', matches: words };
  return (query) => {
    const candidates = query.startsWith(previous.query) ? previous.matches : words;
    previous = { query, matches: search(candidates, query, getSearchFields) };
    return previous.matches;
  };
}

export function liveWords(all: ReadonlyMap<string, SavedWord>, readOnly: ReadonlySet<string>) {
  return Array.from(all.values()).filter((word) => !readOnly.has(word.lemma));
}

/** The longest overdue comes first. */
export function reviewCards(words: SavedWord[], now: number): SavedWord[] {
  return sortWords(words.filter(dueBy(now)), 'due');
}

/** A random round of one book's words, or of them all. */
export function practiceCards(words: SavedWord[], bookId: string | null): SavedWord[] {
  const pool = words.filter((word) => bookId === null || word.libraryItemId === bookId);
  const draw = () => pool.splice(Math.floor(Math.random() * pool.length), 1);
  return Array.from({ length: PRACTICE_ROUND }, draw).flat();
}

/** How many words come from each book, most first. */
export function countByBook(words: SavedWord[]): [bookId: string, count: number][] {
  const counts = new Map<string, number>();
  for (const { libraryItemId: id } of words) if (id) counts.set(id, (counts.get(id) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1]);
}
