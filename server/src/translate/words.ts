import { normalizeWord } from '@glosa/core/text';
import { toWordAnswer } from '@glosa/core/translation';
import { LRUCache } from 'lru-cache';

import type { Spanish } from '../spanish/types';

const CACHE_BYTES = 16 * 1024 * 1024;

/** Gives a word's answer as the bytes to send, so that a common word is serialised once. */
export function createWordAnswers() {
  const answers = new LRUCache<string, Buffer, Spanish>({
    maxSize: CACHE_BYTES,
    sizeCalculation: (answer) => answer.length,
    memoMethod: (key, _stale, { context: spanish }) =>
      Buffer.from(JSON.stringify(toWordAnswer(key, spanish.readings(key)))),
  });
  return (spanish: Spanish, text: string) =>
    answers.memo(normalizeWord(text), { context: spanish });
}
