import type { WordInSentence } from '@glosa/core/book';
import { readingsIn } from '@glosa/core/glossary';
import { readingSchema, type Reading } from '@glosa/core/translation';
import { z } from 'zod';

import { fetchWord, fetchWords } from '@/api/translations';
import { openTranslationCache } from '@/db/translation-cache';
import type { Gloss } from '@/types/gloss';

import type { AccountContext } from '../context';
import type { Glossaries } from './glossaries';
import { closestGloss, glossFromToken, hasExactReading, termOf, type Term } from './term';

const OFFLINE: Gloss = { kind: 'offline' };

const cachedWordSchema = z.object({
  readings: z.array(readingSchema),
  /** Analyses that the server's own answer lacked, so that asking again would not help. */
  retired: z.array(z.string()),
});

const idOf = ({ analysis: { lemma, pos, form, sense } }: Term) =>
  [lemma, pos, form, sense].join('|');

function exactGloss(term: Term, readings: Reading[] = []): Gloss | undefined {
  return hasExactReading(term, readings) ? closestGloss(term, readings) : undefined;
}

/** Answers a word from its token, the cache, the book's glossary or the server, in that order. */
export function createWordLookup({ api, device, storage }: AccountContext, glossaries: Glossaries) {
  const cache = openTranslationCache(storage, device.clock, {
    kind: 'word',
    schema: cachedWordSchema,
    shardCount: 96,
  });

  function fromMemory(term: Term): Gloss | undefined {
    const cached = cache.peek(term.key);
    if (cached?.retired.includes(idOf(term))) return closestGloss(term, cached.readings);
    return (
      glossFromToken(term) ??
      exactGloss(term, cached?.readings) ??
      exactGloss(term, glossaries.peek(term.key))
    );
  }

  async function fromPhone(bookId: string, term: Term): Promise<Gloss | undefined> {
    await cache.get(term.key);
    return fromMemory(term) ?? exactGloss(term, await glossaries.get(bookId, term.key));
  }

  async function fromServer(term: Term): Promise<Gloss> {
    const { readings } = await fetchWord(api, term.key);
    const earlier = cache.peek(term.key)?.retired ?? [];
    const retired = hasExactReading(term, readings) ? earlier : [...earlier, idOf(term)];
    void cache.set(term.key, { readings, retired });
    return closestGloss(term, readings);
  }

  return {
    peek: (word: WordInSentence) => fromMemory(termOf(word)),

    /** Never rejects. */
    async gloss(bookId: string, word: WordInSentence): Promise<Gloss> {
      const term = termOf(word);
      return (await fromPhone(bookId, term)) ?? fromServer(term).catch(() => OFFLINE);
    },

    /** Makes at most one request, and leaves the cache to the words that the reader taps. */
    async glossAll(bookId: string, words: WordInSentence[]): Promise<Gloss[]> {
      const terms = words.map(termOf);
      const stored: (Gloss | undefined)[] = [];
      for (const term of terms) stored.push(await fromPhone(bookId, term));
      const missing = new Set(terms.filter((_, index) => !stored[index]).map(({ key }) => key));
      const fetched = missing.size > 0 && (await fetchWords(api, [...missing]).catch(() => null));
      return terms.map(
        (term, index) =>
          stored[index] ?? (fetched ? closestGloss(term, readingsIn(fetched, term.key)) : OFFLINE),
      );
    },

    /** Loads the cache in the background, so that `peek` can answer. */
    async warm(bookId: string): Promise<void> {
      await glossaries.open(bookId);
      await cache.loadAll();
    },
  };
}
