import type { Level } from '@glosa/core/catalog';
import { bandOfRank } from '@glosa/core/frequency';

import type { BookColumns } from '../db/models/books';

type Counts = Pick<BookColumns, 'wordCount' | 'sentenceCount' | 'bandCounts'>;

const LAST_COMMON_BAND = bandOfRank(3200);
const POINTS_PER_SENTENCE_WORD = 0.5;

const LEVEL_CEILINGS: [Level, number][] = [
  ['A2', 12],
  ['B1', 20],
  ['B2', 26],
];

const sum = (counts: number[]) => counts.reduce((total, count) => total + count, 0);

/** The percentage of uncommon words, plus points for the length of the mean sentence. */
export function difficultyOf({ wordCount, sentenceCount, bandCounts }: Counts): number {
  const uncommon = sum(bandCounts.slice(LAST_COMMON_BAND + 1)) / Math.max(1, sum(bandCounts));
  return 100 * uncommon + (POINTS_PER_SENTENCE_WORD * wordCount) / Math.max(1, sentenceCount);
}

export function levelOf(counts: Counts): Level {
  const difficulty = difficultyOf(counts);
  return LEVEL_CEILINGS.find(([, ceiling]) => difficulty < ceiling)?.[0] ?? 'C1';
}
