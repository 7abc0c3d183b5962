import { z } from 'zod';

import type { Analysis } from '../book';
import { byBand, countByBand, inBand, sumOf } from './bands';

const countSchema = z.number().nonnegative();

export const checkTallySchema = z.object({
  /** Real words, by band. */
  asked: z.array(countSchema),
  claimed: z.array(countSchema),
  inventedAsked: countSchema,
  inventedClaimed: countSchema,
});
export type CheckTally = z.infer<typeof checkTallySchema>;

export const readingTallySchema = z.object({
  words: countSchema,
  taps: countSchema,
  /** Lemmas by band, each counted once a page. */
  met: z.array(countSchema),
  lookedUp: z.array(countSchema),
});
export type ReadingTally = z.infer<typeof readingTallySchema>;

export type WordOnPage = Pick<Analysis, 'lemma' | 'band'> & { tapped: boolean };

/** Passing over a lemma that was `justLookedUp` says nothing of whether it was known before. */
export function tallyPage(words: WordOnPage[], justLookedUp: ReadonlySet<string>): ReadingTally {
  const taps = words.filter(({ tapped }) => tapped);
  const passed = words.filter(({ lemma }) => !justLookedUp.has(lemma));
  const countLemmas = (some: WordOnPage[]) =>
    countByBand([...new Map(some.map((word) => [word.lemma, word])).values()]);
  return {
    words: words.length,
    taps: taps.length,
    met: countLemmas([...passed, ...taps]),
    lookedUp: countLemmas(taps),
  };
}

export function addTallies<Tally extends ReadingTally>(
  tallies: readonly Tally[],
  weightOf: (tally: Tally) => number = () => 1,
): ReadingTally {
  const total = (valueOf: (tally: Tally) => number) =>
    sumOf(tallies, (tally) => weightOf(tally) * valueOf(tally));
  return {
    words: total(({ words }) => words),
    taps: total(({ taps }) => taps),
    met: byBand((band) => total(({ met }) => inBand(met, band))),
    lookedUp: byBand((band) => total(({ lookedUp }) => inBand(lookedUp, band))),
  };
}
