import { useSyncExternalStore } from 'react';

import type { ReadingState } from '@/services/reading/page-display';
import type { ReadingSession } from '@/services/reading/session';

const UPDATE_DELAY_MS = 50;

/** Returns the session's state, but renders after the frame that paints a new page, not in it. */
export function useSettledState({ state }: ReadingSession): ReadingState {
  function subscribe(onChange: () => void) {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = state.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(onChange, UPDATE_DELAY_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }
  return useSyncExternalStore(subscribe, state.get);
}
