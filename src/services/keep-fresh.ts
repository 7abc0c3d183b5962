import { MINUTE_MS } from '@glosa/core/time';

import { ApiError } from '@/api/client';

import type { AccountContext } from './context';

const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = 10 * MINUTE_MS;

/**
 * Runs a signed-in account's exchange with the server now, on resume and on reconnecting, and
 * again after a failure. The function returned runs it once more, and never rejects.
 */
export function keepFresh(
  { device, user, onClose }: AccountContext,
  exchange: () => Promise<void>,
): () => Promise<void> {
  let open = user.get() !== null;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function run(): Promise<void> {
    if (!open) return;
    try {
      await exchange().finally(() => clearTimeout(retry));
      failures = 0;
    } catch (error) {
      if (!(error instanceof ApiError)) return device.reportError(error);
      retry = setTimeout(run, Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS));
    }
  }

  void run();
  onClose(device.onResume(run));
  onClose(device.onNetworkChange((connected) => connected && run()));
  onClose(() => {
    open = false;
    clearTimeout(retry);
  });
  return run;
}
