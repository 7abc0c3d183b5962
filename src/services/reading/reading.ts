import { createStore } from '@/stores/store';
import type { Unsubscribe } from '@/types/device';
import type { RootParams } from '@/types/navigation';

import type { Services } from '../compose';
import { recordReading } from '../tutor/record-reading';
import { keepPosition, storedPlace } from './keep-position';
import { createReadingSession } from './session';
import { createWordTaps } from './word-taps';

/** All that goes on while one book is open. Nothing is watched or written until `start`. */
export function createReading(
  { account, device, online }: Pick<Services, 'account' | 'device' | 'online'>,
  { bookId, place }: RootParams['Reader'],
) {
  const openAt = place ?? storedPlace(account.get(), bookId);
  const session = createReadingSession({
    bookId,
    account,
    openAt,
    reportError: device.reportError,
  });
  const taps = createWordTaps(bookId, account);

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
      closeBubbleWithItsPage(),
      recordReading({ session, taps, speaking: createStore(false), account, clock: device.clock }),
      online.subscribe(() => {
        if (online.get() && session.state.get().problem === 'offline') void session.retry();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }

  return { session, taps, start };
}

export type Reading = ReturnType<typeof createReading>;
