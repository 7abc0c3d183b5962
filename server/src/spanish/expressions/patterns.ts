import type { Entry } from '../dictionary/entry';
import { Multimap } from '../dictionary/multimap';
import { formCode, inflection } from '../morphology/inflection';
import { pluralsOf } from '../morphology/nominal-forms';
import type { Parse } from '../morphology/word-parser';
import { CONTRACTIONS } from '../text/contractions';

/** One way to write an expression. A verb among its `parts` comes first, as a bare infinitive. */
export type Pattern = {
  entry: Entry;
  parts: string[];
  plural: boolean;
};

/** Patterns by their first part, then by their second. */
export type PatternIndex = Map<string, Multimap<Pattern>>;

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

function patternsOf(listed: Entry): Pattern[] {
  const bare = listed.pos === 'verb' ? listed.lemma.replace(/(?<=^\S+r)se /, ' ') : listed.lemma;
  const entry = { ...listed, isPronominal: bare !== listed.lemma };
  const pattern = { entry, parts: bare.split(' '), plural: false };
  const plurals =
    entry.pos === 'noun' ? [{ entry, parts: inPlural(pattern.parts), plural: true }] : [];
  return [pattern, ...plurals.filter(({ parts }) => parts.join(' ') !== bare)].flatMap(
    withContraction,
  );
}

export function indexPatterns(expressions: Entry[]): PatternIndex {
  const index: PatternIndex = new Map();
  for (const pattern of expressions.flatMap(patternsOf)) {
    const [first = '', second = ''] = pattern.parts;
    const bySecond = index.get(first) ?? new Multimap<Pattern>();
    bySecond.add(second, pattern);
    index.set(first, bySecond);
  }
  return index;
}

/** The expression in the form that its verb has. It is as rare as its rarest word. */
export function parseOf({ entry, plural }: Pattern, verb: Parse | null, words: Parse[]): Parse {
  const form = verb ? { ...verb, entry, standard: '' } : inflection(entry, '', { plural });
  const band = Math.max(0, ...words.map((word) => word.band));
  return { ...form, form: formCode(form), band, weight: 0 };
}
