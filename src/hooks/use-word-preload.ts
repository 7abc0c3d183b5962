import { useEffect } from 'react';

import { useAccount } from './use-services';

/** Keeps the load from delaying the first screen. */
const PRELOAD_DELAY_MS = 500;

/** Loads the saved words in the background, ahead of the Reader, the Catalog and the Words tab. */
export function useWordPreload(): void {
  const { words } = useAccount();
  useEffect(() => {
    const timer = setTimeout(words.load, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [words]);
}
