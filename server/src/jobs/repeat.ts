import type { Logger } from 'pino';

import type { Running } from '../lifecycle';

type Chore = { name: string; everyMs: number; run(): Promise<void> };

/** Runs a chore now and then again after each pause. A failed run does not end the series. */
export function repeat(logger: Logger, { name, everyMs, run }: Chore): Running {
  let timer: NodeJS.Timeout | undefined;
  let current = runOnce();

  async function runOnce(): Promise<void> {
    await run().catch((err: unknown) =>
      logger.warn({ err }, `${name} failed, and will be retried`),
    );
    timer = setTimeout(() => (current = runOnce()), everyMs).unref();
  }

  return { stop: () => current.then(() => clearTimeout(timer)) };
}
