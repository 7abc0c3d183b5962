import { chunkRequestSchema, guestChapterCount } from '@glosa/core/catalog';
import type { IRouter } from 'express';

import type { ApiContext } from '../context';
import { HttpError, notFound, parseInput } from '../http/errors';
import { readerOf, requireBookAccess } from './access';
import { sendGzippedJson } from './gzip-json';
import { readOutline } from './store';

export function bookRoutes(router: IRouter, context: ApiContext): void {
  const { db } = context;

  router.get('/books/:id', async (request, response) => {
    const book = await requireBookAccess(context, await readerOf(request), request.params.id);
    response.json(await readOutline(db, book.id));
  });

  router.get('/books/:id/chunks/:index', async (request, response) => {
    const { index, version } = parseInput(chunkRequestSchema, {
      ...request.query,
      ...request.params,
    });
    const reader = await readerOf(request);
    const book = await requireBookAccess(context, reader, request.params.id);
    const chunk = await db.BookChunk.findOne({ where: { bookId: book.id, index }, raw: true });

    // The chunk's own version counts, since the book may have been replaced a moment ago.
    if (version !== undefined && version !== (chunk ?? book).contentVersion) {
      throw new HttpError(409, 'stale-version', 'This book has been updated. Load it again.');
    }
    if (!chunk) throw notFound('part of this book');
    if (
      reader.userId === null &&
      chunk.chapter >= guestChapterCount(await readOutline(db, book.id))
    ) {
      throw new HttpError(403, 'sign-in-required', 'Sign in to read past the first chapter.');
    }
    await sendGzippedJson(response, chunk.data);
  });
}
