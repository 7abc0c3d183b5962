import { cueStrength, fittingSense } from '../../../spanish/context/cues';
import { wordAfter, type Word } from '../../../spanish/context/word';
import { hasCue, isContentWord, type EntrySense } from '../../../spanish/dictionary/entry';
import { findExpressions, type FoundExpression } from '../../../spanish/expressions/matcher';
import type { TaggedSentence } from '../../../spanish/types';
import type { TransferLexicon } from '../lexicon';

/** A transfer sense wins, unless a content word's dictionary sense has stronger cues. */
export function selectSense(
  lexicon: TransferLexicon,
  words: Word[],
  word: Word,
): EntrySense | undefined {
  const { chosen } = word;
  const index = words.indexOf(word);
  const site = { words, first: index, last: index, reading: chosen };
  const defaultSense = chosen.entry.senses.find(({ id }) => id === chosen.defaultSense);
  const fitted = fittingSense(site);
  // The passes build auxiliaries and "ago" themselves, from the verb's inflectable sense.
  const isUninflectable = chosen.pos === 'verb' && fitted?.isFixed && !hasCue(fitted, 'first');
  const sense = isUninflectable ? undefined : fitted;

  const transferEntry = lexicon.findEntry(chosen);
  const transferSense =
    transferEntry && fittingSense({ ...site, reading: { ...chosen, entry: transferEntry } });
  const keepsDictionarySense =
    isContentWord(chosen) &&
    sense &&
    transferSense &&
    cueStrength(sense, site) > cueStrength(transferSense, site);
  return keepsDictionarySense ? sense : (transferSense ?? sense ?? defaultSense);
}

/** The expressions of both lexicons. Of two that overlap, the longer or else the transfer one stays. */
export function selectExpressions(
  lexicon: TransferLexicon,
  { words, expressions }: TaggedSentence,
): FoundExpression[] {
  const candidates = [...findExpressions(words, lexicon.patterns), ...expressions];
  const selected: FoundExpression[] = [];
  for (const candidate of candidates.sort((a, b) => b.tokens.length - a.tokens.length)) {
    const overlaps = selected.some(({ tokens }) =>
      tokens.some((index) => candidate.tokens.includes(index)),
    );
    // In "no se preocupe usted", the words are a clause with a subject, and not a set phrase.
    const next = wordAfter(words, candidate.tokens.at(-1) ?? 0);
    const hasSubject =
      candidate.parse.entry.pos === 'interjection' && next?.chosen.role === 'subject';
    if (!overlaps && !hasSubject) selected.push(candidate);
  }
  return selected;
}
