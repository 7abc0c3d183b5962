import { catalogItem, type LibraryItem } from '@glosa/core/library';
import { keptItem, positionRules } from '@glosa/core/sync/library-rules';
import { libraryRequestSchema, positionRequestSchema } from '@glosa/core/sync/requests';
import type { IRouter } from 'express';

import { requireUser } from '../auth/identity';
import { readerOf, requireBookAccess, type Reader } from '../books/access';
import { readOutline } from '../books/store';
import type { ApiContext } from '../context';
import { notFound, parseInput } from '../http/errors';
import { applyChange, readEntry } from '../sync/entries';
import { libraryOf, listLibrary } from './items';

export function libraryRoutes(router: IRouter, context: ApiContext): void {
  const { db } = context;

  async function offeredItem(reader: Reader, id: string, addedAt: string): Promise<LibraryItem> {
    const { ownerId } = await requireBookAccess(context, reader, id);
    if (ownerId !== null) throw notFound('book');
    const outline = await readOutline(db, id);
    return catalogItem({ ...outline, chapterCount: outline.chapters.length }, addedAt);
  }

  router.get('/library', async (request, response) => {
    const user = await requireUser(request);
    response.json({ items: await listLibrary(context, user.id) });
  });

  router.post('/library', async (request, response) => {
    const library = libraryOf((await requireUser(request)).id);
    const { id, updatedAt } = parseInput(libraryRequestSchema, request.body);
    const item =
      keptItem(await readEntry(db, library, id), updatedAt) ??
      (await offeredItem(await readerOf(request), id, updatedAt));
    await applyChange(
      context,
      library,
      { kind: 'add-book', key: id, item, updatedAt },
      ({ before }) => {
        // It was erased while this request waited for its turn.
        if (item.source === 'import' && !before?.item) throw notFound('book');
      },
    );
    response.sendStatus(204);
  });

  router.delete('/library/:id', async (request, response) => {
    const library = libraryOf((await requireUser(request)).id);
    const input = { ...request.query, ...request.params };
    const { id, updatedAt } = parseInput(libraryRequestSchema, input);
    await applyChange(context, library, { kind: 'remove-book', key: id, updatedAt });
    response.sendStatus(204);
  });

  router.put('/position', async (request, response) => {
    const { id: userId } = await requireUser(request);
    const { libraryItemId, updatedAt, ...position } = parseInput(
      positionRequestSchema,
      request.body,
    );
    if (!(await readEntry(db, libraryOf(userId), libraryItemId))) {
      await requireBookAccess(context, await readerOf(request), libraryItemId);
    }
    await applyChange(
      context,
      { userId, rules: positionRules },
      { kind: 'set-position', key: libraryItemId, position, updatedAt },
    );
    response.sendStatus(204);
  });
}
