import { dueBy } from '@glosa/core/scheduling';
import { addTallies, type ReadingTally } from '@glosa/core/vocabulary/evidence';
import type { SavedWord } from '@glosa/core/words';

import { readingRecords, type AllFacts } from './records';

export const WEEK_DAYS = 7;

/** `day` is its first moment. The value is null when there was nothing to count. */
export type DayValue = { day: number; value: number | null };
export type Series = { days: DayValue[]; overall: number | null };

function dayAfter(day: number, count: number): number {
  const date = new Date(day);
  return date.setDate(date.getDate() + count);
}

const tapsPer100 = ({ taps, words }: ReadingTally) => (words > 0 ? (100 * taps) / words : null);

/** The `length` days that end with today. */
export function readingProgress(facts: AllFacts, today: number, length: number) {
  const records = readingRecords.list(facts);
  const tallies = Array.from({ length }, (_, index) => {
    const day = dayAfter(today, index + 1 - length);
    const end = dayAfter(day, 1);
    return { day, ...addTallies(records.filter(({ at }) => at >= day && at < end)) };
  });
  const series = (valueOf: (tally: ReadingTally) => number | null): Series => ({
    days: tallies.map((tally) => ({ day: tally.day, value: valueOf(tally) })),
    overall: valueOf(addTallies(tallies)),
  });
  return { words: series(({ words }) => words || null), taps: series(tapsPer100) };
}

/** The week from today, whose count includes all that is overdue. */
export function reviewsComingUp(words: SavedWord[], today: number): Series {
  let counted = 0;
  const days = Array.from({ length: WEEK_DAYS }, (_, index) => {
    const day = dayAfter(today, index);
    const due = words.filter(dueBy(day)).length - counted;
    counted += due;
    return { day, value: due || null };
  });
  return { days, overall: counted || null };
}
