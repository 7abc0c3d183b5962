import type { CatalogBook } from '@glosa/core/catalog';
import { LRUCache } from 'lru-cache';

import { gzipJson } from '../books/gzip-json';
import type { WorkerContext } from '../context';
import type { Database } from '../db/database';
import { countriesWhereFree, isFreeIn, yearOf } from './copyright';
import { isCatalogFilling } from './jobs';
import { levelOf } from './level';

/** PostgreSQL gives a row a new xmin with each write, so this changes whenever the catalog does. */
const REVISION = `
  SELECT md5(string_agg(concat(id, ' ', entry.xmin, ' ', books.xmin), ' ' ORDER BY id))
  FROM catalog_entries entry JOIN books USING (id)`;

async function listBooks(
  db: Database,
  country: string | null,
  year: number,
): Promise<CatalogBook[]> {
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

type ListingQuery = { country: string | null; year: number; filling: boolean };

/** Gives a country's catalog as gzipped JSON, which is built again only after a change. */
export function createListing({ db, clock }: Pick<WorkerContext, 'db' | 'clock'>) {
  const answers = new LRUCache<string, Buffer, ListingQuery>({
    max: 100,
    // Concurrent requests for one key share one call.
    fetchMethod: async (_key, _stale, { context: { country, year, filling } }) =>
      gzipJson({ books: await listBooks(db, country, year), filling }),
    // Otherwise, evicting an entry that is still being built would reject its requests.
    ignoreFetchAbort: true,
  });

  return async (country: string | null): Promise<Buffer> => {
    // Asked first, so that a list that is said to be whole was read after its last book came.
    const filling = await isCatalogFilling(db);
    const revision = await db.sequelize.query(REVISION, { plain: true });
    const year = yearOf(clock);
    const key = JSON.stringify([revision, filling, year, country]);
    return answers.forceFetch(key, { context: { country, year, filling } });
  };
}
