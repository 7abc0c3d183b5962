import {
  CHECK_ROUNDS,
  isTrustworthy,
  nextRound,
  tallyCheck,
  type CheckAnswer,
} from '@glosa/core/vocabulary/check';
import type { CheckTally } from '@glosa/core/vocabulary/evidence';
import { useState } from 'react';

import { showFailure } from '@/services/failure';

import { useAccount } from '../use-services';

const roundAfter = (answers: CheckAnswer[]): CheckAnswer[] =>
  nextRound(answers, Math.random).map((word) => ({ ...word, claimed: false }));

export function useVocabularyCheck() {
  const { tutor } = useAccount();
  const [earlier, setEarlier] = useState<CheckAnswer[][]>([]);
  const [words, setWords] = useState(() => roundAfter([]));
  const [result, setResult] = useState<CheckTally | null>(null);

  function show(done: CheckAnswer[][], round = roundAfter(done.flat())): void {
    setEarlier(done);
    setWords(round);
    setResult(null);
  }

  async function advance(): Promise<void> {
    const done = [...earlier, words];
    if (done.length < CHECK_ROUNDS) return show(done);
    const tally = tallyCheck(done.flat());
    if (isTrustworthy(tally)) await tutor.saveCheck(tally);
    setResult(tally);
  }

  return {
    round: earlier.length + 1,
    words,
    result,
    toggle: (text: string) =>
      setWords((shown) =>
        shown.map((word) => (word.text === text ? { ...word, claimed: !word.claimed } : word)),
      ),
    advance: () => void advance().catch(showFailure),
    goBack: () => show(earlier.slice(0, -1), earlier.at(-1)),
    restart: () => show([]),
  };
}

export type VocabularyCheck = ReturnType<typeof useVocabularyCheck>;
