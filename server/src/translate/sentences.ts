import { hasPremium, MAX_SENTENCE_CHARS } from '@glosa/core/limits';
import {
  normalizePassage,
  type Passage,
  type SentenceAnswer,
  type SentenceRequest,
} from '@glosa/core/translate-api';

import type { ApiContext } from '../context';
import type { UserColumns } from '../db/models/accounts';
import { HttpError } from '../http/errors';
import { requireSentenceLeft, spendSentence } from './allowance';
import { translatePassage } from './passage';
import { cachedTranslation } from './sentence-cache';
import { countQueuedSentences, enqueueSentence } from './sentence-queue';

export const MAX_QUEUED_SENTENCES = 256;

const unavailable = () =>
  new HttpError(
    503,
    'not-translated',
    'This sentence could not be translated just now. Try again.',
  );

async function translateOrRefuse(
  context: ApiContext,
  passage: Passage,
  signal: AbortSignal,
): Promise<string> {
  const spanish = await context.spanish;
  if (countQueuedSentences() >= MAX_QUEUED_SENTENCES) throw unavailable();
  try {
    const translate = () => translatePassage(context.sentenceEngine, spanish, passage);
    return await enqueueSentence(translate, signal);
  } catch (error) {
    if (error !== signal.reason) context.logger.warn({ err: error }, 'The sentence engine failed');
    throw unavailable();
  }
}

/**
 * `signal` aborts when the client stops waiting. A sentence is counted last of all, so that one
 * that fails or is aborted costs nothing.
 */
export async function answerSentence(
  context: ApiContext,
  user: UserColumns,
  request: SentenceRequest,
  signal: AbortSignal,
): Promise<SentenceAnswer> {
  const isCounted = !hasPremium(user, context.clock.now());
  if (isCounted) await requireSentenceLeft(context, user.id);
  const engine = context.sentenceEngine.ready();
  if (engine === null)
    throw new HttpError(503, 'no-engine', 'Sentence translation is not ready yet.');

  const passage = normalizePassage(request);
  const lookup = { userId: user.id, engine, passage, source: request.source };
  const translated = await cachedTranslation(context, lookup, () =>
    translateOrRefuse(context, passage, signal),
  );
  if (signal.aborted) throw unavailable();
  return {
    translated,
    lemma: null,
    pos: null,
    alternatives: [],
    truncated: passage.text.length > MAX_SENTENCE_CHARS,
    allowance: isCounted ? await spendSentence(context, user.id, request.timeZone) : null,
  };
}
