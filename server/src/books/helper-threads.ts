import { Piscina } from 'piscina';

import type { ContentContext } from '../content/pinned-files';
import { WITH_TYPESCRIPT } from '../threads/typescript';
import { BATCHES_PER_HELPER, type BatchAnalyzer } from './batches';

export type HelperThreads = ReturnType<typeof createHelperThreads>;

/**
 * Starts `threadCount` threads that share the analysis of long books. They load the dictionaries at
 * once, because that takes about as long as analysing a novel.
 */
export function createHelperThreads({ settings, logger }: ContentContext, threadCount: number) {
  const options = {
    filename: new URL('helper-thread-main.ts', import.meta.url).href,
    execArgv: WITH_TYPESCRIPT,
    workerData: settings,
    minThreads: 1,
    maxThreads: 1,
    concurrentTasksPerWorker: BATCHES_PER_HELPER,
  };
  const logFailure = (err: unknown) => logger.warn({ err }, 'A helper thread stopped');
  const threads = Array.from({ length: threadCount }, () =>
    new Piscina(options).on('error', logFailure),
  );

  async function getAnalyzer(thread: Piscina, version: string): Promise<BatchAnalyzer | null> {
    const loaded: unknown = await thread
      .run(null, { name: 'getAnalysisVersion' })
      .catch(logFailure);
    return loaded === version ? (batch) => thread.run(batch, { name: 'analyze' }) : null;
  }

  return {
    /** A thread helps only when its dictionaries are those of `version`. */
    getAnalyzers: (version: string) => threads.map((thread) => getAnalyzer(thread, version)),
    stop: async () => void (await Promise.all(threads.map((thread) => thread.destroy()))),
  };
}
