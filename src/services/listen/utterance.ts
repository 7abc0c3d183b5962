import { placeOf, type Sentence } from '@glosa/core/book';

import { sentencesOn, type Page } from '../layout/page';

/** Far below Android's input limit of 4,000, so resuming a long sentence repeats little of it. */
export const MAX_UTTERANCE_CHARS = 300;

const CLAUSE_BREAK = /[,;:…][»”)]?\s+|\n/g;
const WORD_BREAK = /\s+/g;

/** A sentence or a part of one. `start` is the book position of `text`. */
export type Utterance = { sentence: Sentence; start: number; text: string };

function findBreakOffsets(text: string, pattern: RegExp): number[] {
  return Array.from(text.matchAll(pattern), (match) => match.index + match[0].length);
}

function getUtteranceLength(text: string, pageBreakOffset: number): number {
  const head = text.slice(0, MAX_UTTERANCE_CHARS);
  const clauseEnds = findBreakOffsets(head, CLAUSE_BREAK);
  // An engine that reports no word boundaries can only turn the page between utterances.
  const firstEndAfterPageBreak = clauseEnds.find((offset) => offset >= pageBreakOffset);
  if (firstEndAfterPageBreak !== undefined) return firstEndAfterPageBreak;
  if (text.length <= MAX_UTTERANCE_CHARS) return text.length;
  return clauseEnds.at(-1) ?? findBreakOffsets(head, WORD_BREAK).at(-1) ?? MAX_UTTERANCE_CHARS;
}

/** Returns the first utterance that starts on `page` at or after `position`, or null if none does. */
export function findUtterance(page: Page, position: number): Utterance | null {
  if (position >= page.end) return null;
  const earliestStart = Math.max(position, page.start);
  const sentence = sentencesOn(page).find((candidate) =>
    candidate.tokens.some((token) => placeOf(candidate) + token.end > earliestStart),
  );
  if (!sentence) return null;

  const start = Math.max(earliestStart, placeOf(sentence));
  const remainder = sentence.text.slice(start - placeOf(sentence));
  const text = remainder.slice(0, getUtteranceLength(remainder, page.end - start));
  return { sentence, start, text };
}

/** Returns the positions of the sentences that start on `page` and contain a word. */
export function listSentenceStarts(page: Page): number[] {
  return sentencesOn(page)
    .filter((sentence) => sentence.tokens.length > 0)
    .map(placeOf)
    .filter((start) => start >= page.start);
}
