import { conjugationSchema, type Conjugation } from '@glosa/core/translation';

import { fetchConjugation } from '@/api/translations';
import { openTranslationCache } from '@/db/translation-cache';

import type { AccountContext } from '../context';
import { createGlossaries } from './glossaries';
import { createSentenceTranslator } from './sentences';
import { createWordLookup } from './word-lookup';

function createConjugator({ api, device, storage }: AccountContext) {
  const cache = openTranslationCache(storage, device.clock, {
    kind: 'conjugation',
    schema: conjugationSchema,
    shardCount: 12,
  });

  return async function conjugate(lemma: string): Promise<Conjugation> {
    const cached = await cache.get(lemma);
    if (cached) return cached;
    const conjugation = await fetchConjugation(api, lemma);
    void cache.set(lemma, conjugation);
    return conjugation;
  };
}

export function createTranslations(context: AccountContext) {
  const glossaries = createGlossaries(context);
  return {
    ...createWordLookup(context, glossaries),
    glossaries,
    translateSentence: createSentenceTranslator(context),
    conjugate: createConjugator(context),
  };
}

export type Translations = ReturnType<typeof createTranslations>;
