import type { LibraryItem, ReadingPosition } from '@glosa/core/library';

/** `percent` is null for a book that was never read. */
export type ShelvedBook = { item: LibraryItem; percent: number | null };

/** The book to go on with, and the other readable ones: latest first, and finished ones last. */
export function arrangeShelf(
  items: readonly LibraryItem[],
  positions: ReadonlyMap<string, ReadingPosition>,
): { current: ShelvedBook | undefined; others: ShelvedBook[] } {
  const books = items
    .filter((item) => item.status === 'ready')
    .map((item) => {
      const position = positions.get(item.id);
      const usedAt = Math.max(
        Date.parse(item.addedAt),
        position ? Date.parse(position.updatedAt) : 0,
      );
      return { item, percent: position?.percent ?? null, usedAt };
    })
    .sort((a, b) => Number(a.percent === 100) - Number(b.percent === 100) || b.usedAt - a.usedAt);
  const current = books.find(({ percent }) => percent !== null && percent < 100);
  return { current, others: books.filter((book) => book !== current) };
}
