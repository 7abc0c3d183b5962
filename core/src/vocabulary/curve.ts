import { byBand, inBand, sumOf, TYPICAL_RANKS, type ByBand } from './bands';
import type { CheckTally, ReadingTally } from './evidence';

/* docs/vocabulary.md gives the method. */

/** The values that a habit of the reader's may have, each with its chance before any evidence. */
type Habit = [value: number, chance: number][];

/** The share of unknown words that are claimed in the check. */
const OVERCLAIMING: Habit = [
  [0.01, 0.4],
  [0.05, 0.25],
  [0.1, 0.15],
  [0.18, 0.1],
  [0.28, 0.06],
  [0.4, 0.04],
];
/** The share of unknown words that are tapped on a page. */
const TAPPING: Habit = [
  [0.05, 0.02],
  [0.15, 0.03],
  [0.3, 0.07],
  [0.4, 0.1],
  [0.5, 0.13],
  [0.6, 0.15],
  [0.7, 0.17],
  [0.82, 0.18],
  [0.95, 0.15],
];

const KNOWN_WORDS_CLAIMED = 0.97;
const KNOWN_WORDS_TAPPED = 0.005;
/** Words never learned that English gives away. The check asks none of them. */
const TRANSPARENT_SHARE = 0.2;
/** A book repeats its words, so reading on and on adds ever less to what a band shows. */
const MOST_MEETINGS = 300;

const SIZES = Array.from({ length: 44 }, (_, step) => 100 * 1.15 ** step);
const STEEPNESSES = [0.9, 1.15, 1.45, 1.8, 2.3, 3];

const logNormal = (value: number, median: number, spread: number) =>
  -((Math.log(value / median) / spread) ** 2) / 2;

/** `size` is the rank at which the reader has learned every other word. */
const CURVES = SIZES.flatMap((size) =>
  STEEPNESSES.map((steepness) => ({
    learned: TYPICAL_RANKS.map((rank) => 1 / (1 + (rank / size) ** steepness)),
    logPrior: logNormal(size, 2000, 1.2) + logNormal(steepness, 1.6, 0.3),
  })),
);

export function withTransparentWords(learned: ByBand): ByBand {
  return learned.map((share) => share + (1 - share) * TRANSPARENT_SHARE);
}

const logBinomial = (hits: number, tries: number, chance: number) =>
  hits * Math.log(chance) + (tries - hits) * Math.log(1 - chance);

function overHabit(habit: Habit, logLikelihood: (value: number) => number): number {
  const logs = habit.map(([value, chance]) => Math.log(chance) + logLikelihood(value));
  const best = Math.max(...logs);
  return best + Math.log(sumOf(logs, (log) => Math.exp(log - best)));
}

function checkLikelihood(learned: ByBand, check: CheckTally): number {
  return overHabit(
    OVERCLAIMING,
    (rate) =>
      logBinomial(check.inventedClaimed, check.inventedAsked, rate) +
      sumOf(learned, (share, band) => {
        const chance = share * KNOWN_WORDS_CLAIMED + (1 - share) * rate;
        return logBinomial(inBand(check.claimed, band), inBand(check.asked, band), chance);
      }),
  );
}

function readingLikelihood(learned: ByBand, reading: ReadingTally): number {
  const known = withTransparentWords(learned);
  return overHabit(TAPPING, (rate) =>
    sumOf(known, (share, band) => {
      const met = inBand(reading.met, band);
      const chance = share * KNOWN_WORDS_TAPPED + (1 - share) * rate;
      return logBinomial(inBand(reading.lookedUp, band), met, chance) / (1 + met / MOST_MEETINGS);
    }),
  );
}

type Evidence = { check?: CheckTally; checkWeight?: number; reading?: ReadingTally };

/** The share of each band that the reader has learned: every curve, weighed by the evidence. */
export function fitCurve({ check, checkWeight = 1, reading }: Evidence): ByBand {
  const scored = CURVES.map(({ learned, logPrior }) => ({
    learned,
    score:
      logPrior +
      (check ? checkWeight * checkLikelihood(learned, check) : 0) +
      (reading ? readingLikelihood(learned, reading) : 0),
  }));
  const best = Math.max(...scored.map(({ score }) => score));
  const weighed = scored.map(({ learned, score }) => ({ learned, weight: Math.exp(score - best) }));
  const total = sumOf(weighed, ({ weight }) => weight);
  return byBand(
    (band) => sumOf(weighed, ({ learned, weight }) => weight * inBand(learned, band)) / total,
  );
}
