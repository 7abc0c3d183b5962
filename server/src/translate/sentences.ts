import { once } from 'node:events';

import { hasPremium, MAX_SENTENCE_CHARS } from '@glosa/core/limits';
import {
  SENTENCE_TIMEOUT_MS,
  withNeededContext,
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

export const MAX_WAITING_SENTENCES = 64;

const unavailable = () =>
  new HttpError(
    503,
    'not-translated',
    'This sentence could not be translated just now. Try again.',
  );

export function createSentenceAnswers(context: ApiContext) {
  const { sentenceEngine, clock, logger } = context;
  const queue = new PQueue({ concurrency: 1, timeout: SENTENCE_TIMEOUT_MS });

  async function translateInTurn(passage: Passage, signal: AbortSignal): Promise<string> {
    if (queue.size >= MAX_WAITING_SENTENCES) throw unavailable();
    // An abandoned sentence keeps its turn until the engine is done, or work would pile up there.
    const turn = queue.add(async () => {
      signal.throwIfAborted();
      return translatePassage(sentenceEngine, await context.spanish, passage);
    });
    try {
      return await Promise.race([
        turn,
        once(signal, 'abort').then(() => Promise.reject(signal.reason)),
      ]);
    } catch (error) {
      if (!signal.aborted) logger.warn({ err: error }, 'The sentence engine failed');
      throw unavailable();
    }
  }

  /** A sentence is counted last of all, so that one that fails or is abandoned costs nothing. */
  return async function answerSentence(
    user: UserColumns,
    request: SentenceRequest,
    disconnected: AbortSignal,
  ): Promise<SentenceAnswer> {
    const deadline = AbortSignal.timeout(SENTENCE_TIMEOUT_MS);
    const isCounted = !hasPremium(user, clock.now());
    if (isCounted) await requireSentenceLeft(context, user.id);
    const engine = sentenceEngine.ready();
    if (engine === null)
      throw new HttpError(503, 'no-engine', 'Sentence translation is not ready yet.');

    const passage = withNeededContext(request);
    const lookup = { userId: user.id, engine, passage, source: request.source };
    const translated = await cachedTranslation(context, lookup, () =>
      translateInTurn(passage, AbortSignal.any([deadline, disconnected])),
    );
    if (deadline.aborted || disconnected.aborted) throw unavailable();
    return {
      translated,
      lemma: null,
      pos: null,
      alternatives: [],
      truncated: passage.text.length > MAX_SENTENCE_CHARS,
      engine,
      allowance: isCounted ? await spendSentence(context, user.id, request.timeZone) : null,
    };
  };
}
