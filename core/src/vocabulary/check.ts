import { countByBand, inBand } from './bands';
import { CHECK_WORDS, type CheckWord } from './check-words';
import { fitCurve } from './curve';
import type { CheckTally } from './evidence';

export const CHECK_ROUNDS = 8;
const REAL_PER_ROUND = 10;
const INVENTED_PER_ROUND = 2;

export type CheckAnswer = CheckWord & { claimed: boolean };

const isInvented = ({ band }: CheckWord) => band === null;

export function tallyCheck(answers: readonly CheckAnswer[]): CheckTally {
  const claims = answers.filter(({ claimed }) => claimed);
  return {
    asked: countByBand(answers),
    claimed: countByBand(claims),
    inventedAsked: answers.filter(isInvented).length,
    inventedClaimed: claims.filter(isInvented).length,
  };
}

/** Claims say next to nothing once most invented words are claimed too. */
export function isTrustworthy({ inventedAsked, inventedClaimed }: CheckTally): boolean {
  return inventedClaimed <= inventedAsked / 2;
}

/** Words not yet asked, mostly from the bands where the answers so far leave the most doubt. */
export function nextRound(answers: readonly CheckAnswer[], random: () => number): CheckWord[] {
  const draw = (words: CheckWord[], count: number, weightOf = (_word: CheckWord) => 1) =>
    words
      .map((word) => ({ word, turn: -Math.log(random()) / weightOf(word) }))
      .sort((a, b) => a.turn - b.turn)
      .slice(0, count)
      .map(({ word }) => word);

  const learned = fitCurve({ check: tallyCheck(answers) });
  const doubts = learned.map((share) => share * (1 - share));
  const asked = new Set(answers.map(({ text }) => text));
  const fresh = CHECK_WORDS.filter(({ text }) => !asked.has(text));
  const real = fresh.filter((word) => !isInvented(word));
  const round = [
    ...draw(real, REAL_PER_ROUND, ({ band }) => inBand(doubts, band ?? 0)),
    ...draw(fresh.filter(isInvented), INVENTED_PER_ROUND),
  ];
  return draw(round, round.length);
}
