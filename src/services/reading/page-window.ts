import { indexAtPlace } from '@glosa/core/book';

import { createStore, type Store } from '@/stores/store';
import type { Unsubscribe } from '@/types/device';

import type { Account } from '../compose';
import type { Page } from '../layout/page';
import type { ReadingState } from './page-display';
import type { Direction } from './session';
import { requiresAccount, type PageView } from './view';

/** Keeps prefetching out of the frame that paints the new page. */
const PREFETCH_DELAY_MS = 30;

/** `index` counts pages from where the book was opened. It is not a page number. */
export type IndexedPage = { index: number; page: Page };

/** A ring buffer of consecutive pages. A page keeps its slot, so its views are not rendered again. */
type Slots = readonly (IndexedPage | null)[];

const EMPTY_SLOTS: Slots = [null, null, null];

function insertPage(slots: Slots, inserted: IndexedPage): Slots {
  return slots.map((slot, slotIndex) =>
    (inserted.index - slotIndex) % slots.length === 0 ? inserted : slot,
  );
}

// A load that fails here is tried again, and reported, when the reader turns to that page.
const ignorePrefetchError = () => {};

/** Keeps the pages before and after the current one laid out, so that a turn only moves views. */
export function createPageWindow(
  state: Store<ReadingState>,
  account: Store<Pick<Account, 'mode'>>,
) {
  const slots = createStore(EMPTY_SLOTS);
  const currentIndex = createStore(0);
  let prefetchTimer: ReturnType<typeof setTimeout> | undefined;

  function isReadable({ book: { outline } }: PageView, position: number): boolean {
    const isInBook = position >= 0 && position <= outline.length;
    return isInBook && !requiresAccount(account.get().mode, outline, position);
  }

  async function prefetchPage(view: PageView, direction: Direction): Promise<void> {
    const position = direction === 1 ? view.page.end : view.page.start - 1;
    if (!isReadable(view, position)) return;
    const page = await view.book.pagerFor(view.page.format).pageAt(position);
    if (state.get().view !== view || findSlot(page)) return;
    slots.set(insertPage(slots.get(), { index: currentIndex.get() + direction, page }));
  }

  async function prefetchChunk(view: PageView, direction: Direction): Promise<void> {
    const { chunks } = view.book.outline;
    const chunkIndex = indexAtPlace(chunks, view.page.start) + direction;
    const chunk = chunks[chunkIndex];
    if (chunk && isReadable(view, chunk.place)) {
      await view.book.pagerFor(view.page.format).linesOf(chunkIndex);
    }
  }

  function prefetchAdjacent(): void {
    const { view } = state.get();
    if (!view) return;
    for (const direction of [1, -1] as const) {
      prefetchPage(view, direction).catch(ignorePrefetchError);
      prefetchChunk(view, direction).catch(ignorePrefetchError);
    }
  }

  function findSlot(page: Page): IndexedPage | null | undefined {
    return slots.get().find((slot) => slot?.page === page);
  }

  /** A page that was not prefetched replaces the current one, at the same index. */
  function followCurrentPage(): void {
    const { view } = state.get();
    if (!view) return;
    const slot = findSlot(view.page);
    if (slot) currentIndex.set(slot.index);
    else slots.set(insertPage(EMPTY_SLOTS, { index: currentIndex.get(), page: view.page }));
    clearTimeout(prefetchTimer);
    prefetchTimer = setTimeout(prefetchAdjacent, PREFETCH_DELAY_MS);
  }

  function start(): Unsubscribe {
    followCurrentPage();
    const unsubscribe = state.subscribe(followCurrentPage);
    return () => {
      unsubscribe();
      clearTimeout(prefetchTimer);
    };
  }

  return { slots: slots as Store<Slots>, currentIndex: currentIndex as Store<number>, start };
}

export type PageWindow = ReturnType<typeof createPageWindow>;
