import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;
const TIMEOUT_MS = 180_000;

/** For helpers that also run outside Vitest, where `expect.poll` is unavailable. */
export async function waitUntil(isSatisfied) {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  while (!(await isSatisfied())) await setTimeout(POLL_INTERVAL_MS, null, { signal });
}
