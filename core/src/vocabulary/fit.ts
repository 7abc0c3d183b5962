import { LEVELS, type Level } from '../catalog';
import { inBand, sumOf, type ByBand } from './bands';
import type { Vocabulary } from './estimate';

/** Only catalog books have a `level`. */
export type TextProfile = { bandCounts: ByBand; level?: Level };

/** Few enough new words to follow the story, and enough to learn from. */
const IDEAL_COVERAGE = 96;
/** A next book up to this many times longer has no penalty. Each further doubling costs a point. */
const EASY_GROWTH = 4;
/** Lemma counts miss long sentences and archaic forms: by them alone, Don Quijote is easy. */
const C1_PENALTY_POINTS = 3;
/** Per level below the finished book, so that a novel is not followed by a beginner's story. */
const LEVEL_DROP_POINTS = 3;

const VERDICT_FLOORS = [
  ['easy', 98],
  ['good', 93],
  ['stretch', 87],
] as const;

export type Fit = { percent: number; verdict: 'easy' | 'good' | 'stretch' | 'hard' };

const getWordCount = ({ bandCounts }: TextProfile) => sumOf(bandCounts, (count) => count);

const getLevelPenalty = ({ level }: TextProfile) => (level === 'C1' ? C1_PENALTY_POINTS : 0);

/** The percentage of a text's running words that the reader knows, names and figures aside. */
export function getCoverage(known: ByBand, text: TextProfile): number {
  const knownWords = sumOf(text.bandCounts, (count, band) => count * inBand(known, band));
  return (100 * knownWords) / Math.max(1, getWordCount(text));
}

/** Null while too little is known of the reader or the text. It never promises every word. */
export function getFit({ known, grounded }: Vocabulary, text: TextProfile): Fit | null {
  if (!grounded || getWordCount(text) === 0) return null;
  const percent = Math.min(99, Math.round(getCoverage(known, text)));
  const easeScore = percent - getLevelPenalty(text);
  const verdict = VERDICT_FLOORS.find(([, floor]) => easeScore >= floor)?.[0] ?? 'hard';
  return { percent, verdict };
}

const getEaseScore = (known: ByBand, text: TextProfile) =>
  getCoverage(known, text) - getLevelPenalty(text);

/** Too hard is twice as bad as too easy. */
function misfit(percent: number, target: number): number {
  return percent < target ? target - percent : (percent - target) / 2;
}

function lowestFirst<Book>(books: readonly Book[], costOf: (book: Book) => number): Book[] {
  return books
    .map((book) => ({ book, cost: costOf(book) }))
    .sort((a, b) => a.cost - b.cost)
    .map(({ book }) => book);
}

export function sortByFit<Book extends TextProfile>(
  books: readonly Book[],
  { known }: Vocabulary,
): Book[] {
  return lowestFirst(books, (book) => misfit(getEaseScore(known, book), IDEAL_COVERAGE));
}

function countLevelsDropped(previous: TextProfile, next: TextProfile): number {
  if (!previous.level || !next.level) return 0;
  return Math.max(0, LEVELS.indexOf(previous.level) - LEVELS.indexOf(next.level));
}

/** With no estimate yet, the best guide to what fits is the book just finished. */
export function chooseNextBook<Book extends TextProfile>(
  unread: readonly Book[],
  finished: TextProfile,
  { known, grounded }: Vocabulary,
): Book | undefined {
  const target = grounded ? IDEAL_COVERAGE : getEaseScore(known, finished);
  const easyLength = EASY_GROWTH * Math.max(1, getWordCount(finished));
  const getLengthPenalty = (book: Book) => Math.max(0, Math.log2(getWordCount(book) / easyLength));
  const getCost = (book: Book) =>
    misfit(getEaseScore(known, book), target) +
    getLengthPenalty(book) +
    LEVEL_DROP_POINTS * countLevelsDropped(finished, book);
  return lowestFirst(unread, getCost)[0];
}
