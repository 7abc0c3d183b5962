import type { EntrySense } from '../dictionary/entry';
import { agree } from '../context/agreement';
import { toCandidate } from '../context/candidates';
import { fittingSense } from '../context/cues';
import { isReflexive } from '../context/verb-pronouns';
import { isAside, wordAfter, type Candidate, type Word } from '../context/word';
import type { Parse } from '../morphology/word-parser';
import { combineHashes } from '../text/bloom-filter';
import { parseOf, type Pattern, type PatternIndex } from './patterns';

export type FoundExpression = { tokens: number[]; parse: Parse; sense: EntrySense };

const MAX_ASIDES = 2;
const NO_PATTERNS: readonly Pattern[] = [];

/** Tener mucho miedo, darse perfecta cuenta, echó ella de menos. */
function mayInterrupt(word: Word): boolean {
  return (
    isAside(word) ||
    word.chosen.role === 'adjective' ||
    word.candidates.some(({ role }) => role === 'quantifier')
  );
}

/** In de nuevo cuño, the last word belongs with what follows, so the words are meant literally. */
function runsOn(words: Word[], last: number): boolean {
  const end = words[last]?.chosen;
  const next = wordAfter(words, last)?.chosen;
  return end?.role === 'adjective' && next?.role === 'noun' && agree(end, next);
}

const fixedReadings = new WeakMap<Pattern, Candidate>();

function readingOf(pattern: Pattern, head: Candidate): Candidate {
  if (pattern.entry.pos === 'verb') return toCandidate(parseOf(pattern, head));
  const reading = fixedReadings.get(pattern) ?? toCandidate(parseOf(pattern, null));
  fixedReadings.set(pattern, reading);
  return reading;
}

/** Matches a pattern whose first part is at `first` and whose other parts start at `second`. */
function match(
  words: Word[],
  pattern: Pattern,
  head: Candidate,
  first: number,
  second: number,
): FoundExpression | null {
  const { entry, parts } = pattern;
  const last = second + parts.length - 2;
  for (let at = last; at >= second; at -= 1) {
    const word = wordAfter(words, at - 1);
    const part = parts[at - second + 1];
    if (!word || (word.key !== part && word.chosen.standard !== part)) return null;
  }
  if (entry.pos === 'adverb' && runsOn(words, last)) return null;

  const reading = readingOf(pattern, head);
  if (entry.isPronominal && !isReflexive(words, first, reading)) return null;
  const sense = fittingSense({ words, first, last, reading });
  if (!sense) return null;
  const tokens = parts.map((_, index) => (index === 0 ? first : second + index - 1));
  return { tokens, parse: reading, sense };
}

/** The patterns that start with `head`, by its lemma if `isVerb`, and continue with `second`. */
function findPatterns(
  { find, prefixFilter }: PatternIndex,
  head: Candidate,
  second: Word,
  isVerb: boolean,
): readonly Pattern[] {
  const headHash = isVerb ? head.lemmaHash : head.standardHash;
  const mayMatch =
    prefixFilter.mayContain(combineHashes(headHash, second.keyHash)) ||
    prefixFilter.mayContain(combineHashes(headHash, second.chosen.standardHash));
  if (!mayMatch) return NO_PATTERNS;

  const firstPart = isVerb ? head.lemma : head.standard;
  const asWritten = find(firstPart, second.key);
  return asWritten.length > 0 ? asWritten : find(firstPart, second.chosen.standard);
}

/** Appends to `found` the verbal or else the fixed expressions that start at `first`. */
function collectMatches(
  found: FoundExpression[],
  words: Word[],
  index: PatternIndex,
  first: number,
  head: Candidate,
  isVerb: boolean,
): void {
  for (let second = first + 1; second <= first + 1 + MAX_ASIDES; second += 1) {
    const word = wordAfter(words, second - 1);
    if (!word) return;
    for (const pattern of findPatterns(index, head, word, isVerb)) {
      if (pattern.isVerb !== isVerb) continue;
      const expression = match(words, pattern, head, first, second);
      if (expression) found.push(expression);
    }
    if (!isVerb || !mayInterrupt(word)) return;
  }
}

const rank = ({ tokens, parse }: FoundExpression) =>
  tokens.length * 2 + Number(parse.entry.isPronominal);

/** The fixed expressions of a tagged sentence. Where two overlap, the longer one stays. */
export function findExpressions(words: Word[], index: PatternIndex): FoundExpression[] {
  const found: FoundExpression[] = [];
  words.forEach(({ chosen }, first) => {
    collectMatches(found, words, index, first, chosen, false);
    if (chosen.tense) collectMatches(found, words, index, first, chosen, true);
  });
  if (found.length < 2) return found;

  const taken = new Set<number>();
  return found
    .sort((a, b) => rank(b) - rank(a))
    .filter(({ tokens }) => {
      if (tokens.some((token) => taken.has(token))) return false;
      tokens.forEach((token) => taken.add(token));
      return true;
    });
}
