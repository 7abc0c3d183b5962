import { createEntry, type Entry } from '../dictionary/entry';
import type { Lexicon } from '../dictionary/lexicon';
import { Multimap } from '../text/multimap';
import { inflection, type Inflection } from '../morphology/inflection';
import { pluralsOf } from '../morphology/nominal-forms';
import { createParse, type Parse } from '../morphology/word-parser';
import { BloomFilter, combineHashes, hashWord } from '../text/bloom-filter';
import { CONTRACTIONS } from '../text/contractions';

/** One way to write an expression. A verb among its `parts` comes first, as a bare infinitive. */
export type Pattern = {
  entry: Entry;
  parts: string[];
  plural: boolean;
  isVerb: boolean;
  band: number;
};

export type PatternIndex = {
  /** The patterns that start with these two parts. */
  find(first: string, second: string): readonly Pattern[];
  /** Holds the `combineHashes` of each pattern's first two parts. */
  prefixFilter: BloomFilter;
};

const PREPOSITION = /^(?:a|al|de|del|en|con|sin|por|para)$/;

function inPlural(parts: string[]): string[] {
  const end = parts.findIndex((part) => PREPOSITION.test(part));
  return parts.map((part, index) =>
    end !== -1 && index >= end ? part : (pluralsOf(part)[0] ?? part),
  );
}

function withContraction(pattern: Pattern): Pattern[] {
  const [contraction] =
    [...CONTRACTIONS].find(([, [first]]) => first === pattern.parts.at(-1)) ?? [];
  return contraction
    ? [pattern, { ...pattern, parts: pattern.parts.with(-1, contraction) }]
    : [pattern];
}

function patternsOf(listed: Entry, band: number): Pattern[] {
  const bare = listed.pos === 'verb' ? listed.lemma.replace(/(?<=^\S+r)se /, ' ') : listed.lemma;
  const entry = createEntry(listed.lemma, listed.pos, {
    ...listed,
    isPronominal: bare !== listed.lemma,
  });
  const pattern = {
    entry,
    parts: bare.split(' '),
    plural: false,
    isVerb: entry.pos === 'verb',
    band,
  };
  const plurals =
    entry.pos === 'noun' ? [{ ...pattern, parts: inPlural(pattern.parts), plural: true }] : [];
  return [pattern, ...plurals.filter(({ parts }) => parts.join(' ') !== bare)].flatMap(
    withContraction,
  );
}

export function indexPatterns(expressions: Entry[], lexicon: Pick<Lexicon, 'band'>): PatternIndex {
  const byPrefix = new Multimap<Pattern>();
  const prefixHashes: number[] = [];
  for (const entry of expressions) {
    for (const pattern of patternsOf(entry, lexicon.band(entry.lemma))) {
      const [first = '', second = ''] = pattern.parts;
      byPrefix.add(`${first} ${second}`, pattern);
      prefixHashes.push(combineHashes(hashWord(first), hashWord(second)));
    }
  }
  return {
    find: (first, second) => byPrefix.get(`${first} ${second}`),
    prefixFilter: new BloomFilter(prefixHashes),
  };
}

/** The expression in the form that its verb has. */
export function parseOf({ entry, plural, band }: Pattern, verb: Inflection | null): Parse {
  return createParse(inflection(entry, '', verb ?? { plural }), band, 0);
}
