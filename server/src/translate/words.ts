import { normalizeWord } from '@glosa/core/text';
import { translateRequestSchema } from '@glosa/core/translate-api';
import { toWordAnswer } from '@glosa/core/translation';
import { LRUCache } from 'lru-cache';
import type { RequestHandler } from 'router';

import type { ApiContext } from '../context';
import { parseInput } from '../http/errors';
import { sendJson } from '../http/send-json';
import type { Spanish } from '../spanish/types';

const CACHE_BYTES = 16 * 1024 * 1024;

/** Answers a `POST /translate` for a word, and passes one for a sentence to the next handler. */
export function createWordHandler(context: Pick<ApiContext, 'spanish'>): RequestHandler {
  const serializedAnswers = new LRUCache<string, Buffer, Spanish>({
    maxSize: CACHE_BYTES,
    sizeCalculation: (json) => json.length,
    memoMethod: (key, _stale, { context: spanish }) =>
      Buffer.from(JSON.stringify(toWordAnswer(key, spanish.readings(key)))),
  });

  return async (request, response, next) => {
    const { kind, text } = parseInput(translateRequestSchema, request.body);
    if (kind !== 'word') return next();
    const spanish = await context.spanish;
    sendJson(response, 200, serializedAnswers.memo(normalizeWord(text), { context: spanish }));
  };
}
