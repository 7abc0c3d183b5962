import type { BookOutline } from '@glosa/core/book';
import type { Transaction } from 'sequelize';

import type { Database } from '../db/database';
import { notFound } from '../http/errors';
import { gunzipJson } from './gzip-json';
import type { PreparedBook } from './prepare';

const CHUNKS_PER_INSERT = 200;

/** Makes other writers of a book wait for this transaction, even before the book exists. */
export async function lockBook(db: Database, id: string, transaction: Transaction): Promise<void> {
  await db.sequelize.query('SELECT pg_advisory_xact_lock(hashtext($1))', {
    bind: [`book:${id}`],
    transaction,
  });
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
  const rows = chunks.map(({ chapter, data }, index) => {
    return { bookId: id, index, contentVersion, chapter, data: Buffer.from(data) };
  });
  while (rows.length > 0) {
    const batch = rows.splice(0, CHUNKS_PER_INSERT);
    await db.BookChunk.bulkCreate(batch, { transaction, returning: false });
  }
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
