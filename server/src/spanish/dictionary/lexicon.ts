import { bandOfRank } from '@glosa/core/frequency';
import type { PartOfSpeech } from '@glosa/core/translation';

import { stripAccents } from '../text/accents';
import { BloomFilter, hashWord } from '../text/bloom-filter';
import { stemsOf } from '../verbs/conjugator';
import { isContentWord, type Entry, type EntrySense } from './entry';
import type { LearnerDictionary } from './learner-dictionary';
import { Multimap } from '../text/multimap';
import type { Reference } from './reference';

/** Takes a lemma in lower case without accents. */
export type FindEntries = (plain: string) => readonly Entry[];

export type EntryIndex = {
  find: FindEntries;
  /** Takes any stem of a verb: pens, piens. */
  findVerbs: FindEntries;
};

/** The learner's dictionary with Wiktionary behind it. */
export type Lexicon = {
  own: EntryIndex;
  /** Only the entries that ours lacks. */
  reference: EntryIndex;
  /** Wiktionary's senses for one of our own entries. */
  furtherSenses(entry: Entry): EntrySense[];
  /** About how often the catalog uses the entry. Never zero. */
  frequency(entry: Entry): number;
  band(lemma: string): number;
};

const NO_ENTRIES: readonly Entry[] = [];
/** Speech counts for less than the catalog, but makes teléfono a common word. */
const MODERN_RANK_FACTOR = 2;

/** What is added to every count, so that an entry the catalog never uses can still be chosen. */
function baseFrequency(entry: Entry): number {
  if (!entry.isOwn) return 0.3;
  return isContentWord(entry) || entry.pos === 'interjection' ? 5 : 100;
}

/** The catalog's counts by part of speech, then by lemma. */
function indexCounts(frequencies: string[][]): Map<string, Map<string, number>> {
  const counts = new Map<string, Map<string, number>>();
  for (const [lemma = '', pos = '', count] of frequencies) {
    const byLemma = counts.get(pos) ?? new Map<string, number>();
    counts.set(pos, byLemma.set(lemma, Number(count)));
  }
  return counts;
}

function rankLemmas(frequencies: string[][], modernRanking: string[]): Map<string, number> {
  const ranks = new Map<string, number>();
  let rank = 0;
  for (const [lemma = ''] of frequencies) {
    // An expression shares the rank of the word before it in the list.
    if (!ranks.has(lemma)) ranks.set(lemma, lemma.includes(' ') ? rank : ++rank);
  }
  modernRanking.forEach((lemma, index) => {
    ranks.set(lemma, Math.min(ranks.get(lemma) ?? Infinity, (index + 1) * MODERN_RANK_FACTOR));
  });
  return ranks;
}

/** Most look-ups are guesses that miss, which the filter answers. The keys bound the memory. */
function lazyIndex(keys: Iterable<string>, read: FindEntries): FindEntries {
  const index = new Map<string, readonly Entry[] | null>();
  for (const key of keys) index.set(key, null);
  const filter = new BloomFilter(Array.from(index.keys(), hashWord));
  return (key) => {
    if (!filter.mayContain(hashWord(key))) return NO_ENTRIES;
    let entries = index.get(key);
    if (entries === null) index.set(key, (entries = read(key)));
    return entries ?? NO_ENTRIES;
  };
}

function indexEntries(lemmas: string[], read: FindEntries): EntryIndex {
  const find = lazyIndex(lemmas, read);
  const infinitives = new Multimap<string>();
  for (const verb of new Set(lemmas.filter((lemma) => /[aei]r$/.test(lemma)))) {
    for (const stem of stemsOf(verb)) infinitives.add(stem, verb);
  }
  const findVerbs = lazyIndex(infinitives.keys(), (stem) =>
    infinitives
      .get(stem)
      .flatMap(find)
      .filter(({ pos }) => pos === 'verb'),
  );
  return { find, findVerbs };
}

export function createLexicon(dictionary: LearnerDictionary, reference: Reference | null): Lexicon {
  const own = new Multimap<Entry>();
  for (const entry of dictionary.words) own.add(stripAccents(entry.lemma.toLowerCase()), entry);
  const counts = indexCounts(dictionary.frequencies);
  const ranks = rankLemmas(dictionary.frequencies, reference?.modernRanking ?? []);

  const ownEntry = (lemma: string, pos: PartOfSpeech) =>
    own.get(stripAccents(lemma)).find((entry) => entry.lemma === lemma && entry.pos === pos);
  const ownMeaning = (lemma: string, pos: PartOfSpeech) => ownEntry(lemma, pos)?.senses[0]?.english;

  const isLacking = (lemma: string, pos: PartOfSpeech) => !ownEntry(lemma, pos);

  return {
    own: indexEntries([...own.keys()], (plain) => own.get(plain)),
    reference: indexEntries(
      reference?.lemmas ?? [],
      (plain) => reference?.find(plain, isLacking, ownMeaning) ?? [],
    ),
    furtherSenses: (entry) =>
      reference?.find(
        stripAccents(entry.lemma),
        (lemma, pos) => lemma === entry.lemma && pos === entry.pos,
        ownMeaning,
      )[0]?.senses ?? [],
    frequency: (entry) => (counts.get(entry.pos)?.get(entry.lemma) ?? 0) + baseFrequency(entry),
    band: (lemma) => bandOfRank(ranks.get(lemma) ?? null),
  };
}
