import { placeOf, type Sentence } from '@glosa/core/book';

import { createStore, type Store } from '@/stores/store';
import type { Unsubscribe } from '@/types/device';
import type { Speech, SpeechOutcome } from '@/types/speech';

import { drawnText } from '../layout/fonts';
import type { Outcome } from '../reading/page-display';
import type { Problem } from '../reading/problem';
import type { Direction, ReadingSession } from '../reading/session';
import { findUtterance, listSentenceStarts, type Utterance } from './utterance';

export type NarrationError = { reason: 'no-voice' | 'needs-account' | Problem };

type NarratorOptions = {
  session: ReadingSession;
  speech: Speech;
  settings: Store<{ speechRate: number }>;
};

/** Reads a book aloud one utterance at a time, and turns the pages to follow the voice. */
export function createNarrator({ session, speech, settings }: NarratorOptions) {
  const active = createStore(false);
  const speaking = createStore(false);
  const sentence = createStore<Sentence | null>(null);
  const lastError = createStore<NarrationError | null>(null);
  /** The book position at which playback resumes. */
  let cursor = 0;
  let currentTask = new AbortController();
  /** Set while a page turn requested by the narrator is in progress. */
  let pendingTurn: Promise<Outcome> | null = null;

  const getPage = () => session.state.get().view?.page;

  function moveCursor(position: number): Utterance | null {
    const page = getPage();
    const utterance = page ? findUtterance(page, position) : null;
    cursor = utterance?.start ?? position;
    if (utterance) sentence.set(utterance.sentence);
    return utterance;
  }

  function turnPage(direction: Direction): Promise<Outcome> {
    pendingTurn ??= session.turn(direction).finally(() => (pendingTurn = null));
    return pendingTurn;
  }

  function cancelTask(): void {
    currentTask.abort();
    currentTask = new AbortController();
    if (speaking.get()) speech.stop();
  }

  function pause(): void {
    if (!active.get()) return;
    cancelTask();
    speaking.set(false);
  }

  function close(): void {
    pause();
    active.set(false);
    sentence.set(null);
  }

  function handleInterruption(reason: NarrationError['reason'] | 'stopped' | 'ignored'): void {
    if (reason === 'no-voice') close();
    else pause();
    if (reason !== 'stopped' && reason !== 'ignored') lastError.set({ reason });
  }

  function speakUtterance({ start, text }: Utterance): Promise<SpeechOutcome> {
    return speech.speak(drawnText(text), {
      rate: settings.get().speechRate,
      onWordStart(charIndex) {
        const page = getPage();
        if (!page) return;
        const visibleText = drawnText(text.slice(0, Math.max(0, page.end - start)));
        const continuesOnNextPage = start + text.length > page.end;
        if (continuesOnNextPage && charIndex >= visibleText.length) void turnPage(1);
      },
    });
  }

  async function runPlayback(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      const utterance = moveCursor(cursor);
      const outcome = await (utterance ? speakUtterance(utterance) : turnPage(1));
      if (signal.aborted) return;
      if (outcome !== 'done' && outcome !== 'shown') return handleInterruption(outcome);
      if (utterance) cursor = utterance.start + utterance.text.length;
    }
  }

  function seek(position: number): void {
    cancelTask();
    moveCursor(position);
    if (speaking.get()) void runPlayback(currentTask.signal);
  }

  /** Plays from `position`. By default it resumes, or starts at the reading position. */
  function play(position?: number): void {
    const { view } = session.state.get();
    if (!view) return;
    const defaultPosition = active.get() ? cursor : view.place;
    active.set(true);
    speaking.set(true);
    seek(position ?? defaultPosition);
  }

  async function skipSentence(direction: Direction): Promise<void> {
    cancelTask();
    const { signal } = currentTask;
    const current = sentence.get();
    const origin = current ? placeOf(current) : cursor;
    for (let page = getPage(); page; page = getPage()) {
      const starts = listSentenceStarts(page);
      const target =
        direction === 1
          ? starts.find((start) => start > origin)
          : starts.findLast((start) => start < origin);
      if (target !== undefined) return seek(target);

      const outcome = await turnPage(direction);
      if (signal.aborted) return;
      if (outcome === 'ignored') return seek(origin);
      if (outcome !== 'shown') return handleInterruption(outcome);
    }
  }

  function followMove(): void {
    const move = session.lastMove.get();
    if (!move || !active.get()) return;
    const isUserMove = move.by === 'jump' || pendingTurn === null;
    if (session.state.get().finished) close();
    else if (isUserMove) seek(move.to.place);
  }

  function restartUtterance(): void {
    if (speaking.get()) seek(cursor);
  }

  /** Follows the user's moves and speed setting. Unsubscribing also stops playback. */
  function start(): Unsubscribe {
    const subscriptions = [
      session.lastMove.subscribe(followMove),
      settings.subscribe(restartUtterance),
    ];
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      close();
    };
  }

  return {
    /** True while playing or paused. */
    active: active as Store<boolean>,
    speaking: speaking as Store<boolean>,
    sentence: sentence as Store<Sentence | null>,
    /** Changes once for each failure that interrupts playback. */
    lastError: lastError as Store<NarrationError | null>,
    play,
    pause,
    close,
    skipSentence,
    start,
  };
}

export type Narrator = ReturnType<typeof createNarrator>;
