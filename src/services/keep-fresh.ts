import { ApiError } from '@/api/client';

import type { AccountContext } from './context';

/**
 * Runs a signed-in account's exchange with the server now, on resume and on reconnecting. The
 * function returned runs it once more, and never rejects: the next run makes up for a failure.
 */
export function keepFresh(
  { device, user, online, onClose }: AccountContext,
  exchange: () => Promise<void>,
): () => Promise<void> {
  async function run(): Promise<void> {
    if (!user.get()) return;
    await exchange().catch((error: unknown) => {
      if (!(error instanceof ApiError)) device.reportError(error);
    });
  }

  void run();
  onClose(device.onResume(run));
  onClose(online.subscribe(() => online.get() && run()));
  return run;
}
