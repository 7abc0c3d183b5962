import type { Unsubscribe } from '@/types/device';
import type { RootParams } from '@/types/navigation';

import type { Services } from '../compose';
import { createNarrator } from '../listen/narrator';
import { createBookSearch } from '../search/book-search';
import { recordReading } from '../tutor/record-reading';
import { keepPosition, storedPlace } from './keep-position';
import { createPageWindow } from './page-window';
import { createReadingSession } from './session';
import { createWordTaps } from './word-taps';

/** All that goes on while one book is open. Nothing is watched or written until `start`. */
export function createReading(
  {
    account,
    appearance,
    device,
    online,
  }: Pick<Services, 'account' | 'appearance' | 'device' | 'online'>,
  { bookId, place }: RootParams['Reader'],
) {
  const openAt = place ?? storedPlace(account.get(), bookId);
  const session = createReadingSession({
    bookId,
    account,
    openAt,
    reportError: device.reportError,
  });
  const pageWindow = createPageWindow(session.state, account);
  const taps = createWordTaps(bookId, account);
  const narrator = createNarrator({
    session,
    speech: device.speech,
    settings: appearance.settings,
  });
  const search = createBookSearch(account);

  function closeBubbleWithItsPage(): Unsubscribe {
    let { view } = session.state.get();
    return session.state.subscribe(() => {
      if (session.state.get().view !== view) taps.clear();
      view = session.state.get().view;
    });
  }

  function start(): Unsubscribe {
    void account.get().translations.warm(bookId);
    const stops = [
      keepPosition(session, account, { atChosenPlace: place !== undefined }),
      pageWindow.start(),
      closeBubbleWithItsPage(),
      narrator.start(),
      search.cancelIndexing,
      recordReading({ session, taps, speaking: narrator.speaking, account, clock: device.clock }),
      online.subscribe(() => {
        if (online.get() && session.state.get().problem === 'offline') void session.retry();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }

  return { session, pageWindow, taps, narrator, search, linkedPosition: place, start };
}

export type Reading = ReturnType<typeof createReading>;
