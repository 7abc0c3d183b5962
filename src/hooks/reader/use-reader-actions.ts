import type { WordInSentence } from '@glosa/core/book';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showFailure } from '@/services/failure';
import type { Outcome } from '@/services/reading/page-display';
import type { Reading } from '@/services/reading/reading';
import type { Direction } from '@/services/reading/session';
import { showToast } from '@/stores/toast-store';

import { useGate } from '../use-gate';

/** What is open over the page. `held` only marks a sentence, until its sheet may open. */
export type Panel =
  | { name: 'contents' | 'appearance' | 'progress' | 'key-words' | 'look-ups' }
  | { name: 'word-card' | 'sentence-menu' | 'held'; word: WordInSentence }
  | { name: 'translation'; word: WordInSentence; before?: string; after?: string };

export type ReaderActions = {
  turn(direction: Direction): void;
  jumpTo(place: number): void;
  jumpBack(): void;
  translate(word: WordInSentence): void;
  open(panel: Panel): void;
  close(): void;
};

/** What the reader can do on a page. A guest is asked to sign in where needed, and then goes on. */
export function useReaderActions({ session, taps }: Reading) {
  const { t } = useTranslation('reader');
  const gate = useGate();
  const [panel, setPanel] = useState<Panel | null>(null);

  function open(next: Panel | null) {
    taps.clear();
    setPanel(next);
  }

  async function attempt(move: () => Promise<Outcome>) {
    let outcome = await move();
    if (outcome === 'needs-account' && (await gate.requireAccount('read-on'))) {
      outcome = await move();
    }
    if (outcome !== 'shown' && outcome !== 'ignored' && outcome !== 'needs-account') {
      showToast(t(`problem.${outcome}.message`));
    }
  }

  async function translate(word: WordInSentence) {
    open({ name: 'held', word });
    if (!(await gate.requireAccount('sentence'))) return open(null);
    const neighbours = await session.state.get().view?.book.neighboursOf(word.sentence);
    open({ name: 'translation', word, ...neighbours });
  }

  const actions: ReaderActions = {
    turn: (direction) => void attempt(() => session.turn(direction)),
    jumpTo: (place) => void attempt(() => session.jumpTo(place)),
    jumpBack: () => void attempt(session.jumpBack),
    translate: (word) => void translate(word).catch(showFailure),
    open,
    close: () => open(null),
  };
  return { panel, actions };
}
