import type { BookOutline } from '@glosa/core/book';
import type { Transaction } from 'sequelize';

import type { Database } from '../db/database';
import { notFound } from '../http/errors';
import { gunzipJson } from './gzip-json';
import type { PreparedBook } from './prepare';

type ChunkRow = [
  bookId: string,
  index: number,
  contentVersion: number,
  chapter: number,
  data: Buffer,
];

const CHUNKS_PER_INSERT = 200;

/** Makes other writers of a book wait for this transaction, even before the book exists. */
export async function lockBook(db: Database, id: string, transaction: Transaction): Promise<void> {
  await db.sequelize.query('SELECT pg_advisory_xact_lock(hashtext($1))', {
    bind: [`book:${id}`],
    transaction,
  });
}

/** Binds the data as binary. `bulkCreate` writes it into the SQL in hex, which is 4 times slower. */
async function insertChunks(
  db: Database,
  rows: ChunkRow[],
  transaction: Transaction,
): Promise<void> {
  let parameterCount = 0;
  const tuples = rows.map((row) => `(${row.map(() => `$${++parameterCount}`).join(', ')})`);
  await db.sequelize.query(
    `INSERT INTO book_chunks (book_id, index, content_version, chapter, data) VALUES ${tuples.join(', ')}`,
    { bind: rows.flat(), transaction },
  );
}

/** Stores a book, or replaces its content all at once under the next `contentVersion`. */
export async function saveBook(
  db: Database,
  { id, ownerId = null }: { id: string; ownerId?: string | null },
  prepared: PreparedBook,
  transaction?: Transaction,
): Promise<BookOutline> {
  if (!transaction) {
    return db.sequelize.transaction((own) => saveBook(db, { id, ownerId }, prepared, own));
  }
  await lockBook(db, id, transaction);
  const previous = await db.Book.findByPk(id, { attributes: ['contentVersion'], transaction });
  const contentVersion = (previous?.contentVersion ?? 0) + 1;

  const { outline, chunks, source, lookupKeys, ...analysis } = prepared;
  await db.Book.upsert(
    {
      ...analysis,
      id,
      ownerId,
      contentVersion,
      outline,
      wordCount: outline.wordCount,
      chapterCount: outline.chapters.length,
      bandCounts: outline.bandCounts,
      source: Buffer.from(source),
      lookupKeys: Buffer.from(lookupKeys),
    },
    { transaction, returning: false },
  );

  await db.BookChunk.destroy({ where: { bookId: id }, transaction });
  const rows = chunks.map(({ chapter, data }, index): ChunkRow => [
    id,
    index,
    contentVersion,
    chapter,
    Buffer.from(data),
  ]);
  while (rows.length > 0) await insertChunks(db, rows.splice(0, CHUNKS_PER_INSERT), transaction);
  return { id, contentVersion, ...outline };
}

export async function readOutline(db: Database, id: string): Promise<BookOutline> {
  const book = await db.Book.findByPk(id, { attributes: ['contentVersion', 'outline'], raw: true });
  if (!book) throw notFound('book');
  return { id, contentVersion: book.contentVersion, ...book.outline };
}

/** The sorted `normalizeWord` keys of all the words and expressions in a book. */
export async function readLookupKeys(db: Database, id: string): Promise<string[]> {
  const book = await db.Book.unscoped().findByPk(id, { attributes: ['lookupKeys'], raw: true });
  if (!book) throw notFound('book');
  return gunzipJson(book.lookupKeys);
}
