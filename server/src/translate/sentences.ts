import { hasPremium, MAX_SENTENCE_CHARS } from '@glosa/core/limits';
import {
  normalizePassage,
  SENTENCE_TIMEOUT_MS,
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

const unavailable = () =>
  new HttpError(
    503,
    'not-translated',
    'This sentence could not be translated just now. Try again.',
  );

async function translateOrRefuse(context: ApiContext, passage: Passage): Promise<string> {
  try {
    return await translatePassage(context.sentenceEngine, await context.spanish, passage);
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
