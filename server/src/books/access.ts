import { bookIdSchema } from '@glosa/core/book';
import { countryQuerySchema } from '@glosa/core/catalog';
import type { Request } from 'express';

import { userOrGuest } from '../auth/identity';
import { isFreeIn, yearOf } from '../catalog/copyright';
import type { WorkerContext } from '../context';
import type { BookColumns } from '../db/models/books';
import { HttpError, notFound, parseInput } from '../http/errors';
import { isInLibrary } from '../library/membership';

/** Who asks for a book, and from where. A guest has no `userId`. */
export type Reader = { userId: string | null; country: string | null };

export async function readerOf(request: Request): Promise<Reader> {
  const { country } = parseInput(countryQuerySchema, request.query);
  const user = await userOrGuest(request);
  return { userId: user?.id ?? null, country: country || user?.country || null };
}

/** Refuses someone else's import with a 404, and a book not offered in the country with a 451. */
export async function requireBookAccess(
  { db, clock }: Pick<WorkerContext, 'db' | 'clock'>,
  { userId, country }: Reader,
  bookId: string,
): Promise<Pick<BookColumns, 'id' | 'ownerId' | 'contentVersion'>> {
  if (!bookIdSchema.safeParse(bookId).success) throw notFound('book');
  const [book, entry] = await Promise.all([
    db.Book.findByPk(bookId, { attributes: ['id', 'ownerId', 'contentVersion'], raw: true }),
    db.CatalogEntry.findByPk(bookId, { attributes: ['freeFrom'], raw: true }),
  ]);
  if (!book || (book.ownerId !== null && book.ownerId !== userId)) throw notFound('book');
  if (book.ownerId !== null) return book;
  if (entry && isFreeIn(entry.freeFrom, country, yearOf(clock))) return book;
  if (userId !== null && (await isInLibrary(db, userId, bookId))) return book;
  if (!entry) throw notFound('book');
  throw new HttpError(451, 'not-in-your-country', 'This book is not available in your country.');
}
