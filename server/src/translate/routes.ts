import { normalizeWord } from '@glosa/core/text';
import { translateRequestSchema } from '@glosa/core/translate-api';
import type { IRouter } from 'express';

import { requireUser } from '../auth/identity';
import type { ApiContext } from '../context';
import { notFound, parseInput } from '../http/errors';
import { glossaryRoutes } from './glossary-routes';
import { answerSentence } from './sentences';
import { createWordAnswers } from './words';

export function translateRoutes(router: IRouter, context: ApiContext): void {
  const answerWord = createWordAnswers();

  router.post('/translate', async (request, response) => {
    const input = parseInput(translateRequestSchema, request.body);
    if (input.kind === 'word') {
      const answer = answerWord(await context.spanish, input.text);
      // "no-transform" skips compression, which would cost more than all the rest of a tap.
      response.append('Cache-Control', 'no-transform');
      response.setHeader('Content-Type', 'application/json; charset=utf-8');
      // Behind the compression middleware, a response without a length is sent chunked.
      response.setHeader('Content-Length', answer.length);
      response.end(answer);
      return;
    }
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
