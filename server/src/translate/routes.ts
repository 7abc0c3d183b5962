import { normalizeWord } from '@glosa/core/text';
import { sentenceRequestSchema } from '@glosa/core/translate-api';
import type { IRouter } from 'express';

import { requireUser } from '../auth/identity';
import type { ApiContext } from '../context';
import { notFound, parseInput } from '../http/errors';
import { glossaryRoutes } from './glossary-routes';
import { answerSentence } from './sentences';

export function translateRoutes(router: IRouter, context: ApiContext): void {
  // Word requests do not reach this route: see `createWordHandler`.
  router.post('/translate', async (request, response) => {
    const input = parseInput(sentenceRequestSchema, request.body);
    const connection = new AbortController();
    response.once('close', () => connection.abort());
    const user = await requireUser(request);
    response.json(await answerSentence(context, user, input, connection.signal));
  });

  router.get('/conjugations/:lemma', async (request, response) => {
    const conjugation = (await context.spanish).conjugate(normalizeWord(request.params.lemma));
    if (!conjugation) throw notFound('verb');
    response.json(conjugation);
  });

  glossaryRoutes(router, context);
}
