import { placeOf, type WordInSentence } from '@glosa/core/book';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showFailure } from '@/services/failure';
import type { Outcome } from '@/services/reading/page-display';
import type { Reading } from '@/services/reading/reading';
import type { Direction } from '@/services/reading/session';
import type { SearchMatch } from '@/services/search/word-index';
import { showToast } from '@/stores/toast-store';

import { useGate } from '../use-gate';

/** What is open over the page. `held` only marks a sentence, until its sheet may open. */
export type Panel =
  | { name: 'contents' | 'appearance' | 'progress' | 'search' | 'speed' | 'key-words' | 'look-ups' }
  | { name: 'word-card' | 'sentence-menu' | 'held'; word: WordInSentence }
  | { name: 'translation'; word: WordInSentence; before?: string };

export type ReaderActions = {
  turn(direction: Direction): void;
  jumpTo(place: number): void;
  jumpBack(): void;
  translate(word: WordInSentence): void;
  showMatch(match: SearchMatch): void;
  listen(): void;
  stopListening(): void;
  open(panel: Panel): void;
  close(): void;
};

/** What the reader can do on a page. A guest is asked to sign in where needed, and then goes on. */
export function useReaderActions({ session, taps, narrator, search }: Reading) {
  const { t } = useTranslation('reader');
  const gate = useGate();
  const [panel, setPanel] = useState<Panel | null>(null);

  function open(next: Panel | null) {
    if (next && next.name !== 'speed') narrator.pause();
    taps.clear();
    setPanel(next);
  }

  /** `match` is the search match that `move` leads to. Any other move ends the search. */
  async function attemptMove(move: () => Promise<Outcome>, match: SearchMatch | null = null) {
    let outcome = await move();
    if (outcome === 'needs-account' && (await gate.requireAccount('read-on'))) {
      outcome = await move();
    }
    if (outcome === 'shown') {
      search.selectedMatch.set(match);
    } else if (outcome !== 'ignored' && outcome !== 'needs-account') {
      showToast(t(`problem.${outcome}.message`));
    }
  }

  async function translate(word: WordInSentence) {
    open({ name: 'held', word });
    if (!(await gate.requireAccount('sentence'))) return open(null);
    const before = await session.state.get().view?.book.getPrecedingText(word.sentence);
    open({ name: 'translation', word, before });
  }

  /** Narration is closed first, because its panel would hide the footer's return link. */
  function jumpTo(position: number, match?: SearchMatch) {
    narrator.close();
    void attemptMove(() => session.jumpTo(position), match);
  }

  function showMatch(match: SearchMatch) {
    open(null);
    jumpTo(match.start, match);
  }

  /** A new narration starts at the tapped word's sentence, if there is one. */
  function listen() {
    const tapped = narrator.active.get() ? null : taps.tapped.get();
    open(null);
    search.selectedMatch.set(null);
    narrator.play(tapped ? placeOf(tapped.word.sentence) : undefined);
  }

  function stopListening() {
    open(null);
    narrator.close();
  }

  const actions: ReaderActions = {
    turn: (direction) => void attemptMove(() => session.turn(direction)),
    jumpTo,
    jumpBack: () => void attemptMove(session.jumpBack),
    translate: (word) => void translate(word).catch(showFailure),
    showMatch,
    listen,
    stopListening,
    open,
    close: () => open(null),
  };
  return { panel, actions };
}
