import { placeOf, type Sentence } from '@glosa/core/book';
import { hasPremium } from '@glosa/core/limits';
import {
  allowanceSchema,
  clipSentence,
  normalizePassage,
  sentenceAnswerSchema,
  type Passage,
} from '@glosa/core/translate-api';
import type { z } from 'zod';

import { ApiError, isOffline } from '@/api/client';
import { fetchSentence } from '@/api/translations';
import { storedRecord } from '@/db/record';
import { openTranslationCache } from '@/db/translation-cache';

import type { AccountContext } from '../context';

const translationSchema = sentenceAnswerSchema.pick({
  translated: true,
  truncated: true,
});

/** `before` is the text that precedes the sentence. */
export type HeldSentence = { bookId: string; sentence: Sentence; before?: string };

export type SentenceOutcome =
  /** `left` is null when there is no limit, or the server has not said today. */
  | ({ kind: 'translated'; left: number | null } & z.infer<typeof translationSchema>)
  | { kind: 'limit' | 'no-engine' | 'offline' | 'failed' };

function outcomeOfFailure(error: unknown): SentenceOutcome {
  if (isOffline(error)) return { kind: 'offline' };
  if (!(error instanceof ApiError)) return { kind: 'failed' };
  if (error.status === 402) return { kind: 'limit' };
  return { kind: error.code === 'no-engine' ? 'no-engine' : 'failed' };
}

export function createSentenceTranslator({ api, device, storage, user }: AccountContext) {
  const cache = openTranslationCache(storage, device.clock, {
    kind: 'sentence',
    schema: translationSchema,
    shardCount: 24,
  });
  const allowanceRecord = storedRecord(storage, 'translations/allowance', allowanceSchema);
  const underWay = new Map<string, Promise<SentenceOutcome>>();

  /** The server's last count, for as long as it holds. */
  async function leftToday(): Promise<number | null> {
    const now = device.clock.now();
    if (hasPremium(user.get(), now)) return null;
    const allowance = await allowanceRecord.read();
    return allowance && now < Date.parse(allowance.resetsAt) ? allowance.left : null;
  }

  async function translate(
    key: string,
    passage: Passage,
    held: HeldSentence,
  ): Promise<SentenceOutcome> {
    const [cached, left] = await Promise.all([cache.get(key), leftToday()]);
    if (cached) return { kind: 'translated', ...cached, left };
    if (left === 0) return { kind: 'limit' };

    const { translated, truncated, allowance } = await fetchSentence(api, {
      ...passage,
      source: { bookId: held.bookId, place: placeOf(held.sentence) },
      timeZone: device.timeZone(),
    }).catch(async (error: unknown) => {
      // Another phone has used the rest, so this one's count is wrong.
      if (outcomeOfFailure(error).kind === 'limit') await allowanceRecord.remove();
      throw error;
    });
    void cache.set(key, { translated, truncated });
    if (allowance) await allowanceRecord.write(allowance).catch(() => {});
    return { kind: 'translated', translated, truncated, left: allowance?.left ?? null };
  }

  /** Never rejects. Holding a sentence again while it is being translated counts once. */
  return function translateSentence(held: HeldSentence): Promise<SentenceOutcome> {
    const passage = normalizePassage({ text: held.sentence.text, before: held.before });
    const key = JSON.stringify([passage.before, clipSentence(passage.text), passage.text.length]);
    const outcome =
      underWay.get(key) ??
      translate(key, passage, held)
        .catch(outcomeOfFailure)
        .finally(() => underWay.delete(key));
    underWay.set(key, outcome);
    return outcome;
  };
}
