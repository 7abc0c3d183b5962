import {
  putWordRequestSchema,
  reviewRequestSchema,
  undoReviewRequestSchema,
  wordRequestSchema,
} from '@glosa/core/sync/requests';
import type { WordChange } from '@glosa/core/sync/word-rules';
import type { IRouter, RequestHandler } from 'express';
import type { z } from 'zod';

import { requireUser } from '../auth/identity';
import type { ApiContext } from '../context';
import { parseInput } from '../http/errors';
import { changeWord } from './change-word';

export function wordRoutes(router: IRouter, context: ApiContext): void {
  function takes<T>(schema: z.ZodType<T>, toChange: (input: T) => WordChange): RequestHandler {
    return async (request, response) => {
      const user = await requireUser(request);
      const input = parseInput(schema, { ...request.query, ...request.body, ...request.params });
      await changeWord(context, user, toChange(input));
      response.sendStatus(204);
    };
  }

  router.put(
    '/words/:id',
    takes(putWordRequestSchema, ({ id: key, ...rest }) =>
      'edit' in rest ? { kind: 'edit-word', key, ...rest } : { kind: 'save-word', key, ...rest },
    ),
  );

  router.delete(
    '/words/:id',
    takes(wordRequestSchema, ({ id, updatedAt }) => ({ kind: 'remove-word', key: id, updatedAt })),
  );

  router.post(
    '/reviews',
    takes(reviewRequestSchema, ({ id, savedWordId, grade, reviewedAt }) => ({
      kind: 'grade-word',
      key: savedWordId,
      reviewId: id,
      grade,
      updatedAt: reviewedAt,
    })),
  );

  router.delete(
    '/reviews/:id',
    takes(undoReviewRequestSchema, ({ id, savedWordId, updatedAt }) => ({
      kind: 'undo-grade',
      key: savedWordId,
      reviewId: id,
      updatedAt,
    })),
  );
}
