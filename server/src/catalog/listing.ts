import type { CatalogBook } from '@glosa/core/catalog';

import type { WorkerContext } from '../context';
import { countriesWhereFree, isFreeIn, yearOf } from './copyright';
import { levelOf } from './level';

export async function listCatalog(
  { db, clock }: Pick<WorkerContext, 'db' | 'clock'>,
  country: string | null,
): Promise<CatalogBook[]> {
  const year = yearOf(clock);
  const [entries, books] = await Promise.all([
    db.CatalogEntry.findAll({
      attributes: { exclude: ['position', 'fingerprint'] },
      order: ['position', 'id'],
      raw: true,
    }),
    db.Book.findAll({ attributes: { exclude: ['outline'] }, where: { ownerId: null }, raw: true }),
  ]);
  const booksById = new Map(books.map((book) => [book.id, book]));

  return entries.flatMap(({ freeFrom, ...entry }) => {
    const book = booksById.get(entry.id);
    if (!book || !isFreeIn(freeFrom, country, year)) return [];
    return {
      ...entry,
      level: levelOf({ ...book, ...entry }),
      wordCount: book.wordCount,
      chapterCount: book.chapterCount,
      bandCounts: book.bandCounts,
      contentVersion: book.contentVersion,
      countries: countriesWhereFree(freeFrom, year),
      coverUrl: `/covers/${book.id}.svg`,
    };
  });
}
