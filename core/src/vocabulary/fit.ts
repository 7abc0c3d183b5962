import { inBand, sumOf, type ByBand } from './bands';
import type { Vocabulary } from './estimate';

type Text = { bandCounts: ByBand };

/** Few enough new words to follow the story, and enough to learn from. */
const IDEAL_COVERAGE = 96;
/** A next book up to this many times longer is no leap. Each doubling beyond costs a point. */
const EASY_GROWTH = 4;

const VERDICT_FLOORS = [
  ['easy', 98],
  ['good', 93],
  ['stretch', 87],
] as const;

export type Fit = { percent: number; verdict: 'easy' | 'good' | 'stretch' | 'hard' };

const wordsIn = ({ bandCounts }: Text) => sumOf(bandCounts, (count) => count);

/** The percentage of a text's running words that the reader knows, names and figures aside. */
export function coverage(known: ByBand, text: Text): number {
  const knownWords = sumOf(text.bandCounts, (count, band) => count * inBand(known, band));
  return (100 * knownWords) / Math.max(1, wordsIn(text));
}

/** Null while too little is known of the reader or the text. It never promises every word. */
export function fitOf({ known, grounded }: Vocabulary, text: Text): Fit | null {
  if (!grounded || wordsIn(text) === 0) return null;
  const percent = Math.min(99, Math.round(coverage(known, text)));
  return { percent, verdict: VERDICT_FLOORS.find(([, floor]) => percent >= floor)?.[0] ?? 'hard' };
}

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

export function sortByFit<Book extends Text>(
  books: readonly Book[],
  { known }: Vocabulary,
): Book[] {
  return lowestFirst(books, (book) => misfit(coverage(known, book), IDEAL_COVERAGE));
}

/** With no estimate yet, the best guide to what fits is the book just finished. */
export function nextBook<Book extends Text>(
  unread: readonly Book[],
  finished: Text,
  { known, grounded }: Vocabulary,
): Book | undefined {
  const target = grounded ? IDEAL_COVERAGE : coverage(known, finished);
  const easyLength = EASY_GROWTH * Math.max(1, wordsIn(finished));
  const leap = (book: Book) => Math.max(0, Math.log2(wordsIn(book) / easyLength));
  return lowestFirst(unread, (book) => misfit(coverage(known, book), target) + leap(book))[0];
}
