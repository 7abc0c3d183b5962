import { bandOfRank } from '@glosa/core/frequency';
import type { PartOfSpeech } from '@glosa/core/translation';
import { LRUCache } from 'lru-cache';

import { stripAccents } from '../text/accents';
import { isContentWord, type Entry, type EntrySense } from './entry';
import type { LearnerDictionary } from './learner-dictionary';
import { Multimap } from './multimap';
import type { Reference } from './reference';

/** Takes a lemma in lower case without accents. */
export type FindEntries = (plain: string) => readonly Entry[];

/** The learner's dictionary with Wiktionary behind it. */
export type Lexicon = {
  find: FindEntries;
  /** Wiktionary's senses for one of our own entries. */
  furtherSenses(entry: Entry): EntrySense[];
  /** About how often the catalog uses the entry. Never zero. */
  frequency(entry: Entry): number;
  band(lemma: string): number;
};

const CACHED_REFERENCE_LEMMAS = 20_000;
/** Speech counts for less than the catalog, but makes teléfono a common word. */
const MODERN_RANK_FACTOR = 2;

/** What is added to every count, so that an entry the catalog never uses can still be chosen. */
function baseFrequency(entry: Entry): number {
  if (!entry.isOwn) return 0.3;
  return isContentWord(entry) || entry.pos === 'interjection' ? 5 : 100;
}

function rankLemmas(frequencies: string[][], modernRanking: string[]): Map<string, number> {
  const ranks = new Map<string, number>();
  for (const [lemma = ''] of frequencies) if (!ranks.has(lemma)) ranks.set(lemma, ranks.size + 1);
  modernRanking.forEach((lemma, index) => {
    ranks.set(lemma, Math.min(ranks.get(lemma) ?? Infinity, (index + 1) * MODERN_RANK_FACTOR));
  });
  return ranks;
}

export function createLexicon(dictionary: LearnerDictionary, reference: Reference | null): Lexicon {
  const own = new Multimap<Entry>();
  for (const entry of dictionary.words) own.add(stripAccents(entry.lemma.toLowerCase()), entry);
  const counts = new Map(
    dictionary.frequencies.map(([lemma, pos, count]) => [`${lemma} ${pos}`, Number(count)]),
  );
  const ranks = rankLemmas(dictionary.frequencies, reference?.modernRanking ?? []);
  const found = new LRUCache<string, Entry[]>({ max: CACHED_REFERENCE_LEMMAS });

  const ownEntry = (lemma: string, pos: PartOfSpeech) =>
    own.get(stripAccents(lemma)).find((entry) => entry.lemma === lemma && entry.pos === pos);
  const findInReference = (plain: string) =>
    reference?.find(plain, (lemma, pos) => ownEntry(lemma, pos)?.senses[0]?.english) ?? [];

  return {
    find(plain) {
      const cached = found.get(plain);
      if (cached) return cached;
      const added = findInReference(plain).filter(({ lemma, pos }) => !ownEntry(lemma, pos));
      const entries = [...own.get(plain), ...added];
      if (entries.length > 0) found.set(plain, entries);
      return entries;
    },
    furtherSenses: ({ lemma, pos }) =>
      findInReference(stripAccents(lemma)).find((each) => each.lemma === lemma && each.pos === pos)
        ?.senses ?? [],
    frequency: (entry) => (counts.get(`${entry.lemma} ${entry.pos}`) ?? 0) + baseFrequency(entry),
    band: (lemma) => bandOfRank(ranks.get(lemma) ?? null),
  };
}
