import type { AccountState } from '@glosa/core/account';
import { MINUTE_MS } from '@glosa/core/time';

import { ApiError } from '@/api/client';
import { createTurns } from '@/utils/turns';

import type { AccountContext } from './context';
import type { UserData } from './user-data/user-data';

const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = 10 * MINUTE_MS;

type Subject = {
  fields: (keyof AccountState)[];
  /** Asks the server if the fields are in doubt, or if the phone has news for it. */
  exchange(inDoubt: boolean): Promise<void>;
};

/**
 * Runs a signed-in account's exchange now, on resume, on reconnecting and after a failure. The
 * function returned puts its fields in doubt and runs it once more, and never rejects.
 */
export function keepFresh(
  { device, user, onClose }: AccountContext,
  { pulledAccount }: UserData['sync'],
  { fields, exchange }: Subject,
): () => Promise<void> {
  const inTurn = createTurns();
  let open = user.get() !== null;
  let inDoubt = false;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function attempt(): Promise<void> {
    clearTimeout(retry);
    if (!open) return;
    const wasInDoubt = inDoubt;
    inDoubt = false;
    try {
      await exchange(wasInDoubt);
      failures = 0;
    } catch (error) {
      inDoubt ||= wasInDoubt;
      if (!(error instanceof ApiError)) return device.reportError(error);
      retry = setTimeout(run, Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS));
    }
  }
  const run = () => inTurn(attempt);

  function refresh(): Promise<void> {
    inDoubt = true;
    return run();
  }

  // A pull can be overtaken by a change made here, so it only ever raises a doubt.
  function followPull(): void {
    if (fields.some((field) => pulledAccount.get()?.[field] !== user.get()?.[field]))
      void refresh();
  }

  void run();
  onClose(pulledAccount.subscribe(followPull));
  onClose(device.onResume(run));
  onClose(device.onNetworkChange((connected) => connected && run()));
  onClose(() => {
    open = false;
    clearTimeout(retry);
  });
  return refresh;
}
