import type { IRouter } from 'express';

import { readerOf } from '../books/access';
import type { ApiContext } from '../context';
import { notFound } from '../http/errors';
import { coverSvg } from './cover-svg';
import { isCatalogFilling } from './jobs';
import { listCatalog } from './listing';

export function catalogRoutes(router: IRouter, context: ApiContext): void {
  router.get('/catalog', async (request, response) => {
    const { country } = await readerOf(request);
    // Asked first, so that a list that is said to be whole was read after the last book.
    const filling = await isCatalogFilling(context.db);
    const books = await listCatalog(context, country);
    // Express adds the ETag, and answers 304 to a client that holds it.
    response.set('Cache-Control', 'private, no-cache').json({ books, filling });
  });

  router.get('/covers/:id.svg', async (request, response) => {
    const entry = await context.db.CatalogEntry.findByPk(request.params.id, { raw: true });
    if (!entry) throw notFound('cover');
    response.set('Cache-Control', 'public, max-age=86400').type('svg').send(coverSvg(entry));
  });
}
