import { availableParallelism } from 'node:os';

import { HOUR_MS } from '@glosa/core/time';
import { Piscina } from 'piscina';

import type { ContentContext } from '../content/pinned-files';
import { WITH_TYPESCRIPT } from '../threads/typescript';
import type { BatchAnalyzer } from './batches';

/** One core is the worker's own, and one is left to the API. Each thread holds the dictionaries. */
const SPARE_CORES = Math.max(0, Math.min(3, availableParallelism() - 2));

export type HelperThreads = ReturnType<typeof createHelperThreads>;

/** Threads that share the analysis of long books. They start when first asked, and end when idle. */
export function createHelperThreads({ settings, logger }: ContentContext, count = SPARE_CORES) {
  const options = {
    filename: new URL('helper-thread-main.ts', import.meta.url).href,
    execArgv: WITH_TYPESCRIPT,
    workerData: settings,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: HOUR_MS,
  };
  const report = (err: unknown) => logger.warn({ err }, 'A helper thread stopped');
  const threads = Array.from({ length: count }, () => new Piscina(options).on('error', report));

  async function enlist(thread: Piscina, version: string): Promise<BatchAnalyzer | null> {
    const loaded: unknown = await thread.run(null, { name: 'analysisVersion' }).catch(report);
    return loaded === version ? (batch) => thread.run(batch, { name: 'analyze' }) : null;
  }

  return {
    /** A thread helps only when its dictionaries are those of `version`. */
    enlist: (version: string) => threads.map((thread) => enlist(thread, version)),
    stop: async () => void (await Promise.all(threads.map((thread) => thread.destroy()))),
  };
}
