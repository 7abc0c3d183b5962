import type { LibraryItem } from '@glosa/core/library';

import { ApiError } from '@/api/client';
import { fetchLibrary } from '@/api/imports';

import type { AccountContext } from '../context';
import type { UserData } from '../user-data/user-data';

const POLL_MS = 10_000;
/** Most books are ready within seconds of their upload. */
const EARLY_CHECKS_MS = [1000, 3000, 6000];

const isProcessing = (item: LibraryItem) => item.status === 'processing';

/** Asks the server about the books that are processing. Returns a way to ask sooner. */
export function startPolling(
  { api, device, onClose }: AccountContext,
  { library, sync }: Pick<UserData, 'library' | 'sync'>,
): () => void {
  let earlyChecks: ReturnType<typeof setTimeout>[] = [];
  let poll: ReturnType<typeof setInterval> | undefined;

  async function check(): Promise<void> {
    const waiting = library.items.get().filter(isProcessing);
    if (waiting.length === 0) return;
    try {
      const unfinished = (await fetchLibrary(api)).filter(isProcessing).map((item) => item.id);
      if (waiting.some((item) => !unfinished.includes(item.id))) await sync.now();
    } catch (error) {
      if (!(error instanceof ApiError)) device.reportError(error);
    }
  }

  function stop(): void {
    earlyChecks.forEach(clearTimeout);
    clearInterval(poll);
    poll = undefined;
  }

  function followLibrary(): void {
    if (library.items.get().some(isProcessing)) poll ??= setInterval(check, POLL_MS);
    else stop();
  }

  // Resuming the app needs no check of its own, since that starts a sync.
  onClose(library.items.subscribe(followLibrary));
  onClose(stop);
  followLibrary();

  return () => {
    earlyChecks.forEach(clearTimeout);
    earlyChecks = EARLY_CHECKS_MS.map((delay) => setTimeout(check, delay));
  };
}
