import { bandOfRank } from '@glosa/core/frequency';
import type { PartOfSpeech } from '@glosa/core/translation';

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
  /** Takes an infinitive without its last two letters. */
  findVerbs: FindEntries;
  /** Wiktionary's senses for one of our own entries. */
  furtherSenses(entry: Entry): EntrySense[];
  /** About how often the catalog uses the entry. Never zero. */
  frequency(entry: Entry): number;
  band(lemma: string): number;
};

const NO_ENTRIES: readonly Entry[] = [];
const INFINITIVE_ENDINGS = ['ar', 'er', 'ir'];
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

/** Most look-ups are guesses that miss, so a miss costs one probe. The keys bound the memory. */
function lazyIndex(keys: Iterable<string>, read: (key: string) => Entry[]): FindEntries {
  const index = new Map<string, Entry[] | null>();
  for (const key of keys) index.set(key, null);
  return (key) => {
    let entries = index.get(key);
    if (entries === null) index.set(key, (entries = read(key)));
    return entries ?? NO_ENTRIES;
  };
}

export function createLexicon(dictionary: LearnerDictionary, reference: Reference | null): Lexicon {
  const own = new Multimap<Entry>();
  for (const entry of dictionary.words) own.add(stripAccents(entry.lemma.toLowerCase()), entry);
  const counts = new Map(
    dictionary.frequencies.map(([lemma, pos, count]) => [`${lemma} ${pos}`, Number(count)]),
  );
  const ranks = rankLemmas(dictionary.frequencies, reference?.modernRanking ?? []);

  const ownEntry = (lemma: string, pos: PartOfSpeech) =>
    own.get(stripAccents(lemma)).find((entry) => entry.lemma === lemma && entry.pos === pos);
  const findInReference = (plain: string) =>
    reference?.find(plain, (lemma, pos) => ownEntry(lemma, pos)?.senses[0]?.english) ?? [];

  const lemmas = [...own.keys(), ...(reference?.lemmas ?? [])];
  const find = lazyIndex(lemmas, (plain) => [
    ...own.get(plain),
    ...findInReference(plain).filter(({ lemma, pos }) => !ownEntry(lemma, pos)),
  ]);
  const verbStems = lemmas
    .filter((lemma) => /[aei]r$/.test(lemma))
    .map((verb) => verb.slice(0, -2));

  return {
    find,
    findVerbs: lazyIndex(verbStems, (stem) =>
      INFINITIVE_ENDINGS.flatMap((ending) => find(stem + ending)).filter(
        ({ pos }) => pos === 'verb',
      ),
    ),
    furtherSenses: ({ lemma, pos }) =>
      findInReference(stripAccents(lemma)).find((each) => each.lemma === lemma && each.pos === pos)
        ?.senses ?? [],
    frequency: (entry) => (counts.get(`${entry.lemma} ${entry.pos}`) ?? 0) + baseFrequency(entry),
    band: (lemma) => bandOfRank(ranks.get(lemma) ?? null),
  };
}
