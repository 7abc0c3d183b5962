import type { Parse, ParseWord } from '../morphology/word-parser';
import { parseOf, type PatternIndex } from './patterns';

const LONGEST_EXPRESSION = 12;

/** The readings of several words as one expression, out of context. */
export function parseExpression(key: string, index: PatternIndex, parseWord: ParseWord): Parse[] {
  const keys = key.split(' ');
  if (keys.length > LONGEST_EXPRESSION) return [];
  const parses = keys.map(parseWord);
  const spellings = keys.map(
    (word, at) => new Set([word, ...(parses[at] ?? []).map(({ standard }) => standard)]),
  );

  const patternsFrom = (first: string, isVerb: boolean) =>
    [...(spellings[1] ?? [])]
      .flatMap((second) => index.find(first, second))
      .filter((pattern) => pattern.isVerb === isVerb && pattern.parts.length === keys.length)
      .filter(({ parts }) => parts.every((part, at) => at === 0 || spellings[at]?.has(part)));

  const fixed = [...(spellings[0] ?? [])]
    .flatMap((first) => patternsFrom(first, false))
    .map((pattern) => parseOf(pattern, null));
  const conjugated = (parses[0] ?? [])
    .filter(({ tense }) => tense)
    .flatMap((verb) =>
      patternsFrom(verb.entry.lemma, true).map((pattern) => parseOf(pattern, verb)),
    );
  return [...fixed, ...conjugated];
}
