import { normalizeWord } from '@glosa/core/text';
import { SENTENCE_TIMEOUT_MS, sentenceRequestSchema } from '@glosa/core/translate-api';
import type { IRouter, Response } from 'express';

import { requireUser } from '../auth/identity';
import type { ApiContext } from '../context';
import { notFound, parseInput } from '../http/errors';
import { glossaryRoutes } from './glossary-routes';
import { answerSentence } from './sentences';

/** Aborts when the client disconnects, or after its timeout, since a disconnect can go undetected. */
function createClientAbortSignal(response: Response): AbortSignal {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), SENTENCE_TIMEOUT_MS);
  response.once('close', () => {
    clearTimeout(timer);
    controller.abort();
  });
  return controller.signal;
}

export function translateRoutes(router: IRouter, context: ApiContext): void {
  // Word requests do not reach this route: see `createWordHandler`.
  router.post('/translate', async (request, response) => {
    const input = parseInput(sentenceRequestSchema, request.body);
    const signal = createClientAbortSignal(response);
    const user = await requireUser(request);
    response.json(await answerSentence(context, user, input, signal));
  });

  router.get('/conjugations/:lemma', async (request, response) => {
    const conjugation = (await context.spanish).conjugate(normalizeWord(request.params.lemma));
    if (!conjugation) throw notFound('verb');
    response.json(conjugation);
  });

  glossaryRoutes(router, context);
}
