import { placeOfPosition } from '@glosa/core/library';

import type { Store } from '@/stores/store';
import type { Unsubscribe } from '@/types/device';

import type { Account } from '../compose';
import { showFailure } from '../failure';
import type { ReadingSession } from './session';
import { positionOf } from './view';

/** Keeps the write out of the frame that paints the new page. */
const SAVE_DELAY_MS = 50;

type Reader = Pick<Account, 'mode' | 'positions' | 'library' | 'catalog' | 'sync'>;

export function storedPlace({ positions }: Reader, bookId: string): number | null {
  const position = positions.all.get().get(bookId);
  return position ? placeOfPosition(position) : null;
}

async function addToLibrary({ catalog, library }: Reader, bookId: string): Promise<void> {
  await catalog.refresh();
  const book = catalog.listing.get()?.books.find(({ id }) => id === bookId);
  if (book && !library.items.get().some(({ id }) => id === bookId)) await library.add(book);
}

/**
 * Writes the position at each move, and until the first one follows the position that sync brings.
 * When the book was opened at a chosen place, that position is offered as the way back instead.
 */
export function keepPosition(
  session: ReadingSession,
  account: Store<Reader>,
  { atChosenPlace }: { atChosenPlace: boolean },
): Unsubscribe {
  const { bookId } = session;
  let known = atChosenPlace ? null : storedPlace(account.get(), bookId);
  let joining = false;
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  function savePosition(): void {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    const { view } = session.state.get();
    if (view && !joining) account.get().positions.save(positionOf(view)).catch(showFailure);
  }

  function scheduleSave(): void {
    saveTimer ??= setTimeout(savePosition, SAVE_DELAY_MS);
  }

  function flushPendingSave(): void {
    if (saveTimer !== undefined) savePosition();
  }

  function follow(): void {
    const place = storedPlace(account.get(), bookId);
    if (place === null || place === known || session.lastMove.get()) return;
    known = place;
    if (atChosenPlace) session.offerReturnTo(place);
    else void session.showQuietly(place);
  }

  /** A guest's place replaces the account's, so any that the account had stays one tap away. */
  async function join(reader: Reader): Promise<void> {
    joining = true;
    await reader.sync.now();
    joining = false;
    if (account.get() !== reader) return;
    const earlier = storedPlace(reader, bookId);
    if (earlier !== null) session.offerReturnTo(earlier);
    savePosition();
    await addToLibrary(reader, bookId);
  }

  follow();
  const stopFollowing = account.get().positions.all.subscribe(follow);
  const stops = [
    stopFollowing,
    session.lastMove.subscribe(scheduleSave),
    flushPendingSave,
    account.subscribe(() => {
      stopFollowing();
      if (account.get().mode === 'signed-in') join(account.get()).catch(showFailure);
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
