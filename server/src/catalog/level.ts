import type { CatalogBook, Level } from '@glosa/core/catalog';
import { bandOfRank } from '@glosa/core/frequency';

import type { BookColumns } from '../db/models/books';

type Facts = Pick<BookColumns, 'wordCount' | 'sentenceCount' | 'bandCounts'> &
  Pick<CatalogBook, 'edition' | 'firstPublished'>;

const LAST_COMMON_BAND = bandOfRank(3200);
const SENTENCE_WORDS_PER_POINT = 3;
const BOOK_WORDS_PER_POINT = 100_000;
const GOLDEN_AGE_END = 1700;
const AGE_POINTS = { today: 0, classic: 3, goldenAge: 11 };

const LEVEL_CEILINGS: [Level, number][] = [
  ['A2', 9],
  ['B1', 17],
  ['B2', 22.5],
];

const sum = (counts: number[]) => counts.reduce((total, count) => total + count, 0);

/** Bands count lemmas, so they miss the old forms and meanings of common words. */
function agePoints({ edition, firstPublished }: Facts): number {
  if (edition === 'retelling') return AGE_POINTS.today;
  const isGoldenAge = firstPublished !== null && firstPublished < GOLDEN_AGE_END;
  return isGoldenAge ? AGE_POINTS.goldenAge : AGE_POINTS.classic;
}

/** docs/catalog.md gives the method. */
export function levelOf(facts: Facts): Level {
  const { wordCount, sentenceCount, bandCounts } = facts;
  const uncommonShare = sum(bandCounts.slice(LAST_COMMON_BAND + 1)) / Math.max(1, sum(bandCounts));
  const points =
    100 * uncommonShare +
    wordCount / Math.max(1, sentenceCount) / SENTENCE_WORDS_PER_POINT +
    wordCount / BOOK_WORDS_PER_POINT +
    agePoints(facts);
  return LEVEL_CEILINGS.find(([, ceiling]) => points < ceiling)?.[0] ?? 'C1';
}
