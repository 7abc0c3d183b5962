import type { IRouter } from 'express';

import { readerOf } from '../books/access';
import { sendGzippedJson } from '../books/gzip-json';
import type { ApiContext } from '../context';
import { notFound } from '../http/errors';
import { coverSvg } from './cover-svg';
import { createListing } from './listing';

export function catalogRoutes(router: IRouter, context: ApiContext): void {
  const listingFor = createListing(context);

  router.get('/catalog', async (request, response) => {
    const { country } = await readerOf(request);
    // Express adds the ETag, and answers 304 to a client that holds it.
    await sendGzippedJson(response, await listingFor(country));
  });

  router.get('/covers/:id.svg', async (request, response) => {
    const entry = await context.db.CatalogEntry.findByPk(request.params.id, { raw: true });
    if (!entry) throw notFound('cover');
    response.set('Cache-Control', 'public, max-age=86400').type('svg').send(coverSvg(entry));
  });
}
