import { Op } from 'sequelize';

import type { Database } from '../db/database';
import type { Spanish } from '../spanish/types';
import { gunzipJson } from './gzip-json';
import { prepareBook } from './prepare';
import type { BookSource } from './source';
import { saveBook } from './store';

/** A book analysed with the reference dictionary is left alone while that is missing. */
function outdated({ version, hasReference }: Spanish) {
  return { analysisVersion: { [Op.ne]: version }, ...(!hasReference && { hasReference }) };
}

export async function findOutdatedBooks(db: Database, spanish: Spanish): Promise<string[]> {
  const books = await db.Book.findAll({ attributes: ['id'], where: outdated(spanish), raw: true });
  return books.map((book) => book.id);
}

/** Does nothing to a book that is current, or that gets replaced or deleted in the meantime. */
export async function reanalyzeBook(db: Database, spanish: Spanish, id: string): Promise<void> {
  const book = await db.Book.unscoped().findOne({
    attributes: ['id', 'ownerId', 'contentVersion', 'source'],
    where: { id, ...outdated(spanish) },
    raw: true,
  });
  if (!book) return;
  const prepared = await prepareBook(await gunzipJson<BookSource>(book.source), spanish);

  await db.sequelize.transaction(async (transaction) => {
    const where = { id, contentVersion: book.contentVersion };
    const unchanged = await db.Book.findOne({ attributes: ['id'], where, transaction, lock: true });
    if (unchanged) await saveBook(db, book, prepared, transaction);
  });
}
