import { normalizeWord } from '@glosa/core/text';
import { translateRequestSchema } from '@glosa/core/translate-api';
import type { IRouter } from 'express';

import { requireUser } from '../auth/identity';
import type { ApiContext } from '../context';
import { notFound, parseInput } from '../http/errors';
import { glossaryRoutes } from './glossary-routes';
import { createSentenceAnswers } from './sentences';
import { createWordAnswers } from './words';

// "no-transform" skips compression, which would cost more than all the rest of a tap.
const WORD_HEADERS = {
  'Content-Type': 'application/json; charset=utf-8',
  'Cache-Control': 'no-transform',
};

export function translateRoutes(router: IRouter, context: ApiContext): void {
  const answerWord = createWordAnswers();
  const answerSentence = createSentenceAnswers(context);

  router.post('/translate', async (request, response) => {
    const input = parseInput(translateRequestSchema, request.body);
    if (input.kind === 'word') {
      response.set(WORD_HEADERS).end(answerWord(await context.spanish, input.text));
      return;
    }
    const connection = new AbortController();
    response.once('close', () => connection.abort());
    response.json(await answerSentence(await requireUser(request), input, connection.signal));
  });

  router.get('/conjugations/:lemma', async (request, response) => {
    const conjugation = (await context.spanish).conjugate(normalizeWord(request.params.lemma));
    if (!conjugation) throw notFound('verb');
    response.json(conjugation);
  });

  glossaryRoutes(router, context);
}
