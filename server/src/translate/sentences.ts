import { hasPremium, MAX_SENTENCE_CHARS } from '@glosa/core/limits';
import {
  normalizePassage,
  SENTENCE_TIMEOUT_MS,
  type Passage,
  type SentenceAnswer,
  type SentenceRequest,
} from '@glosa/core/translate-api';
import PQueue from 'p-queue';

import type { ApiContext } from '../context';
import type { UserColumns } from '../db/models/accounts';
import { HttpError } from '../http/errors';
import { requireSentenceLeft, spendSentence } from './allowance';
import { translatePassage } from './passage';
import { cachedTranslation } from './sentence-cache';

export const MAX_QUEUED_SENTENCES = 256;

/** With one translation at a time per process, a word request waits for at most one engine pass. */
const translationQueue = new PQueue({ concurrency: 1 });

const unavailable = () =>
  new HttpError(
    503,
    'not-translated',
    'This sentence could not be translated just now. Try again.',
  );

async function translateOrRefuse(context: ApiContext, passage: Passage): Promise<string> {
  const spanish = await context.spanish;
  if (translationQueue.size >= MAX_QUEUED_SENTENCES) throw unavailable();
  try {
    return await translationQueue.add(() =>
      translatePassage(context.sentenceEngine, spanish, passage),
    );
  } catch (error) {
    context.logger.warn({ err: error }, 'The sentence engine failed');
    throw unavailable();
  }
}

/** A sentence is counted last of all, so that one that fails or is abandoned costs nothing. */
export async function answerSentence(
  context: ApiContext,
  user: UserColumns,
  request: SentenceRequest,
  disconnected: AbortSignal,
): Promise<SentenceAnswer> {
  const deadline = AbortSignal.timeout(SENTENCE_TIMEOUT_MS);
  const isCounted = !hasPremium(user, context.clock.now());
  if (isCounted) await requireSentenceLeft(context, user.id);
  const engine = context.sentenceEngine.ready();
  if (engine === null)
    throw new HttpError(503, 'no-engine', 'Sentence translation is not ready yet.');

  const passage = normalizePassage(request);
  const lookup = { userId: user.id, engine, passage, source: request.source };
  const translated = await cachedTranslation(context, lookup, () =>
    translateOrRefuse(context, passage),
  );
  if (deadline.aborted || disconnected.aborted) throw unavailable();
  return {
    translated,
    lemma: null,
    pos: null,
    alternatives: [],
    truncated: passage.text.length > MAX_SENTENCE_CHARS,
    allowance: isCounted ? await spendSentence(context, user.id, request.timeZone) : null,
  };
}
