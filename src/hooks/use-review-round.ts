import type { Grade } from '@glosa/core/scheduling';
import type { SavedWord } from '@glosa/core/words';
import { useRef, useState } from 'react';

import { showFailure } from '@/services/failure';

import { useAccount } from './use-services';

/** The cards are fixed when a round begins. Practice records no grade. */
export type Round = { cards: SavedWord[]; practice: boolean };
export type Answer = { word: SavedWord; grade: Grade; reviewId: string | null };

export function useReviewRound(deal: () => Round) {
  const { words } = useAccount();
  const [round, setRound] = useState(deal);
  const [answers, setAnswers] = useState<Answer[]>([]);
  const [revealed, setRevealed] = useState(false);
  const actedOn = useRef<Answer[] | null>(null);
  const card = round.cards[answers.length];

  /** Moves on only once the step is stored, and ignores a second tap meanwhile. */
  function advance(step: () => Promise<Answer[]>, nextRevealed: boolean) {
    if (actedOn.current === answers) return;
    actedOn.current = answers;
    step().then(
      (next) => {
        setAnswers(next);
        setRevealed(nextRevealed);
      },
      (error: unknown) => {
        actedOn.current = null;
        showFailure(error);
      },
    );
  }

  async function withGrade(word: SavedWord, grade: Grade): Promise<Answer[]> {
    const reviewId = round.practice ? null : await words.grade(word.lemma, grade);
    return [...answers, { word, grade, reviewId }];
  }

  async function withoutLast(): Promise<Answer[]> {
    const last = answers.at(-1);
    if (last?.reviewId) await words.undoGrade(last.word.lemma, last.reviewId);
    return answers.slice(0, -1);
  }

  return {
    card,
    answers,
    revealed,
    total: round.cards.length,
    practice: round.practice,
    reveal: () => setRevealed(true),
    grade: (word: SavedWord, grade: Grade) => advance(() => withGrade(word, grade), false),
    undo: () => advance(withoutLast, true),
    endEarly: () => setRound({ ...round, cards: round.cards.slice(0, answers.length) }),
    drill(cards: SavedWord[]) {
      setRound({ cards, practice: true });
      setAnswers([]);
      setRevealed(false);
    },
  };
}
