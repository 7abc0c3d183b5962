import { randomUUID } from 'node:crypto';

import { importQuerySchema } from '@glosa/core/imports';
import { hasPremium } from '@glosa/core/limits';
import type { IRouter } from 'express';

import { requireUser } from '../auth/identity';
import type { ApiContext } from '../context';
import { HttpError, notFound, parseInput } from '../http/errors';
import { acceptUpload } from './accept';
import { receiveFile } from './receive';

export function importRoutes(router: IRouter, context: ApiContext): void {
  const { db, clock } = context;

  router.post('/imports', async (request, response) => {
    const user = await requireUser(request);
    if (!hasPremium(user, clock.now())) {
      throw new HttpError(402, 'premium-required', 'Importing your own books needs Premium.');
    }
    const query = parseInput(importQuerySchema, request.query);
    const item = await receiveFile(request, response, ({ name, bytes }) =>
      acceptUpload(context, {
        id: query.id ?? randomUUID(),
        userId: user.id,
        name: query.name ?? name,
        bytes,
        isCancelled: () => response.closed,
      }),
    );
    response.status(202).json(item);
  });

  router.get('/imports/:id/cover', async (request, response) => {
    const { id } = request.params;
    const user = await requireUser(request);
    const isOwn = await db.Import.count({ where: { id, userId: user.id } });
    const cover = isOwn ? await db.ImportCover.findByPk(id, { raw: true }) : null;
    if (!cover) throw notFound('cover');
    response.type(cover.mimeType).send(cover.data);
  });
}
