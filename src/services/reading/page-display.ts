import { createStore, type Store } from '@/stores/store';

import type { Account } from '../compose';
import type { PageFormat } from '../layout/page-format';
import { openBook, type OpenBook } from './open-book';
import { isStale, problemOf, type Problem } from './problem';
import { requiresAccount, type PageView } from './view';

const WAITING_DELAY_MS = 200;

/** `ignored` is for a move to nowhere, and for one that a later move overtook. */
export type Outcome = 'shown' | 'ignored' | 'needs-account' | Problem;

export type ReadingState = {
  view: PageView | null;
  /** The reader has turned past the last page. */
  finished: boolean;
  /** A page is taking a noticeable time to arrive. */
  waiting: boolean;
  /** Why there is no page. */
  problem: Problem | null;
};

export type ShowOptions = {
  /** The reader's place becomes the top of the page, as it does after a turn. */
  fromTop?: boolean;
  finished?: boolean;
};

export type DisplayOptions = {
  bookId: string;
  account: Store<Pick<Account, 'books' | 'mode'>>;
  /** Null opens at the start of the story. */
  openAt: number | null;
  reportError(error: unknown): void;
};

/** Loads and lays out the page that was last asked for. It opens once it is given a format. */
export function createPageDisplay({ bookId, account, openAt, reportError }: DisplayOptions) {
  const state = createStore<ReadingState>({
    view: null,
    finished: false,
    waiting: false,
    problem: null,
  });
  const update = (changes: Partial<ReadingState>) => state.set({ ...state.get(), ...changes });
  const open = () => openBook(bookId, () => account.get().books);
  let format: PageFormat | undefined;
  let requests = 0;

  function present(view: PageView, changes?: Partial<ReadingState>): void {
    update({ view, ...changes });
    void reflow(view);
  }

  async function reflow(view: PageView): Promise<void> {
    if (!format || view.page.format === format) return;
    try {
      const page = await view.book.pagerFor(format).pageAt(view.place);
      if (state.get().view === view) present({ ...view, page });
    } catch {
      if (state.get().view !== view) return;
      update({ view: null });
      await showQuietly(view.place);
    }
  }

  /** Null where a guest may not read. */
  async function viewAt(wanted: number | null, pageFormat: PageFormat): Promise<PageView | null> {
    async function viewIn(book: OpenBook) {
      const place = wanted ?? book.outline.storyStart;
      if (requiresAccount(account.get().mode, book.outline, place)) return null;
      return { book, place, page: await book.pagerFor(pageFormat).pageAt(place) };
    }
    try {
      return await viewIn(state.get().view?.book ?? (await open()));
    } catch (error) {
      if (!isStale(error)) throw error;
      return viewIn(await open());
    }
  }

  async function show(place: number | null, options: ShowOptions = {}): Promise<Outcome> {
    if (!format) return 'ignored';
    const request = (requests += 1);
    const isLatest = () => request === requests;
    const slow = setTimeout(() => isLatest() && update({ waiting: true }), WAITING_DELAY_MS);
    const found = await viewAt(place, format).catch((error) => problemOf(error, reportError));
    clearTimeout(slow);
    if (!isLatest()) return 'ignored';
    if (found === null || typeof found === 'string') {
      update({ waiting: false, problem: state.get().view ? null : found });
      return found ?? 'needs-account';
    }
    const view = options.fromTop ? { ...found, place: found.page.start } : found;
    present(view, { finished: options.finished ?? false, waiting: false, problem: null });
    return 'shown';
  }

  /** Shows a place without the reader having moved, so that no position is written. */
  async function showQuietly(place: number | null): Promise<void> {
    openAt = place;
    update({ problem: null });
    if ((await show(place)) === 'needs-account') await show(null);
  }

  async function setFormat(next: PageFormat): Promise<void> {
    const isFirst = !format;
    const { view } = state.get();
    format = next;
    if (view) await reflow(view);
    else if (isFirst) await showQuietly(openAt);
  }

  const retry = () => showQuietly(openAt);
  return { state: state as Store<ReadingState>, show, showQuietly, setFormat, retry };
}
