import { DAY_MS } from '../time';
import { BAND_SIZES, inBand, sumOf, type ByBand } from './bands';
import { fitCurve, withTransparentWords } from './curve';
import { addTallies, type CheckTally, type ReadingTally } from './evidence';

/** Without a check, this much reading is needed before a figure is shown. */
export const ENOUGH_READING = { words: 3000, taps: 25 };

/** Readers learn, so evidence counts half after this much more reading, or this much time. */
const HALF_LIFE = { words: 20_000, ms: 60 * DAY_MS };

/** `at` is in milliseconds since the epoch. */
export type Dated<Value = unknown> = Value & { at: number };

export type History = {
  checks: Dated<CheckTally>[];
  readings: Dated<ReadingTally>[];
  /** Marked as known, or learned through reviews. */
  knownWords: Dated<{ band: number }>[];
};

export type Vocabulary = {
  /** The share of each band that the reader knows. */
  known: ByBand;
  /** Until it is, `known` is little more than a typical learner's, and no figure is shown. */
  grounded: boolean;
};

function weighByAge({ checks, readings, knownWords }: History): (event: Dated) => number {
  const events: Dated<{ words?: number }>[] = [...readings, ...checks, ...knownWords];
  const newest = [...readings, ...checks].reduce((latest, { at }) => Math.max(latest, at), 0);
  const weights = new Map<Dated, number>();
  let wordsSince = 0;
  for (const event of events.sort((a, b) => b.at - a.at)) {
    const age = Math.max(0, newest - event.at);
    weights.set(event, 0.5 ** (wordsSince / HALF_LIFE.words + age / HALF_LIFE.ms));
    wordsSince += event.words ?? 0;
  }
  return (event) => weights.get(event) ?? 0;
}

export function estimateVocabulary(history: History): Vocabulary {
  const { checks, readings, knownWords } = history;
  const weightOf = weighByAge(history);
  // Checks draw on one list of words, so a new one replaces the last.
  const check = [...checks].sort((a, b) => a.at - b.at).at(-1);
  const reading = addTallies(readings, weightOf);
  const curve = fitCurve({ check, checkWeight: check && weightOf(check), reading });

  // A word's weight fades just as later reading comes to show that it is known.
  const gains = knownWords.filter(({ at }) => at >= (check?.at ?? 0));
  const known = withTransparentWords(curve).map((share, band) => {
    const gained = sumOf(gains, (word) => (word.band === band ? weightOf(word) : 0));
    return Math.min(1, share + gained / inBand(BAND_SIZES, band));
  });
  const hasReadEnough =
    sumOf(readings, ({ words }) => words) >= ENOUGH_READING.words &&
    sumOf(readings, ({ taps }) => taps) >= ENOUGH_READING.taps;
  return { known, grounded: check !== undefined || hasReadEnough };
}
