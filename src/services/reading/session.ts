import { createStore, type Store } from '@/stores/store';

import { createPageDisplay, type DisplayOptions, type Outcome } from './page-display';
import { isLastPage, type PageView } from './view';

/** After this many pages the reader has settled in, and the way back from a jump is dropped. */
const TURNS_TO_SETTLE = 5;

export type Direction = 1 | -1;

/** What the reader did. Opening, re-flowing and following another phone are not moves. */
export type Move = { by: Direction | 'jump'; from: PageView; to: PageView };

/** A reader's way through one book. */
export function createReadingSession(options: DisplayOptions) {
  const { show, state, ...display } = createPageDisplay(options);
  const lastMove = createStore<Move | null>(null);
  const returnPlace = createStore<number | null>(null);
  let turnsSinceJump = 0;

  function offerReturnTo(place: number | null): void {
    const page = state.get().view?.page;
    const isHere = page && place !== null && place >= page.start && place < page.end;
    turnsSinceJump = 0;
    returnPlace.set(isHere ? null : place);
  }

  function noteMove(made: Move): void {
    if (made.by === 'jump') {
      // After several jumps in a row, the way back still leads to where the reader was reading.
      offerReturnTo((turnsSinceJump === 0 ? returnPlace.get() : null) ?? made.from.place);
    } else if ((turnsSinceJump += 1) >= TURNS_TO_SETTLE) {
      returnPlace.set(null);
    }
    lastMove.set(made);
  }

  async function move(by: Move['by'], place: number, finished = false): Promise<Outcome> {
    const from = state.get().view;
    const outcome = await show(place, { finished, fromTop: by !== 'jump' });
    const to = state.get().view;
    if (outcome === 'shown' && from && to) noteMove({ by, from, to });
    return outcome;
  }

  async function turn(direction: Direction): Promise<Outcome> {
    const { view, finished } = state.get();
    if (!view) return 'ignored';
    const { start, end } = view.page;
    if (finished) return direction === 1 ? 'ignored' : move(-1, start);
    if (direction === -1) return start === 0 ? 'ignored' : move(-1, start - 1);
    return isLastPage(view) ? move(1, start, true) : move(1, end);
  }

  async function jumpBack(): Promise<Outcome> {
    const place = returnPlace.get();
    const outcome = place === null ? 'ignored' : await move('jump', place);
    if (outcome === 'shown') offerReturnTo(null);
    return outcome;
  }

  return {
    ...display,
    bookId: options.bookId,
    state,
    /** Changes once for each page turn or jump. */
    lastMove: lastMove as Store<Move | null>,
    /** Where the reader was before jumping. */
    returnPlace: returnPlace as Store<number | null>,
    turn,
    jumpTo: (place: number) => move('jump', place),
    jumpBack,
    offerReturnTo,
  };
}

export type ReadingSession = ReturnType<typeof createReadingSession>;
