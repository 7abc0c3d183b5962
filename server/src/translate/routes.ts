import { normalizeWord } from '@glosa/core/text';
import { translateRequestSchema } from '@glosa/core/translate-api';
import type { IRouter, RequestHandler } from 'express';

import { requireUser } from '../auth/identity';
import type { ApiContext } from '../context';
import { notFound, parseInput } from '../http/errors';
import { glossaryRoutes } from './glossary-routes';
import { answerSentence } from './sentences';
import { createWordAnswers } from './words';

export function createTranslateHandler(context: ApiContext): RequestHandler {
  const answerWord = createWordAnswers();

  return async (request, response) => {
    const input = parseInput(translateRequestSchema, request.body);
    if (input.kind === 'word') {
      response.setHeader('Content-Type', 'application/json; charset=utf-8');
      response.end(answerWord(await context.spanish, input.text));
      return;
    }
    const connection = new AbortController();
    response.once('close', () => connection.abort());
    const user = await requireUser(request);
    response.json(await answerSentence(context, user, input, connection.signal));
  };
}

export function translateRoutes(router: IRouter, context: ApiContext): void {
  router.get('/conjugations/:lemma', async (request, response) => {
    const conjugation = (await context.spanish).conjugate(normalizeWord(request.params.lemma));
    if (!conjugation) throw notFound('verb');
    response.json(conjugation);
  });

  glossaryRoutes(router, context);
}
