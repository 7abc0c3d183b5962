import type { Transaction } from 'sequelize';
import { z } from 'zod';

import { analyzeBatch, type BatchAnalyzer } from '../books/batches';
import { createHelperThreads, type HelperThreads } from '../books/helper-threads';
import type { WorkerContext } from '../context';
import type { Database } from '../db/database';
import { enqueue, type Jobs } from '../jobs/queue';
import { processImport } from './process';
import { warmUpAnalyzers } from './warm-up';

const TASK = 'import-book';
const payloadSchema = z.object({ id: z.string() });

export function enqueueImport(db: Database, id: string, transaction: Transaction): Promise<void> {
  return enqueue(
    db,
    { task: TASK, key: `${TASK}:${id}`, priority: 0, payload: { id } },
    transaction,
  );
}

async function warmUpThreads(
  context: WorkerContext,
  threads: HelperThreads,
  signal: AbortSignal,
): Promise<void> {
  const spanish = await context.spanish;
  const helpers = await Promise.all(threads.getAnalyzers(spanish.version));
  // A worker without helper threads has no core to spare for this.
  if (helpers.length === 0) return;
  const analyzeHere: BatchAnalyzer = (batch) => analyzeBatch(batch, spanish);
  await warmUpAnalyzers(
    context,
    [analyzeHere, ...helpers.filter((helper) => helper !== null)],
    signal,
  );
}

/** Waits for `context.spanish`, so that the dictionary files are downloaded before threads read them. */
async function startHelperThreads(
  context: WorkerContext,
  warmUpSignal: AbortSignal,
): Promise<HelperThreads> {
  await context.spanish;
  const threadCount = context.settings.ANALYSIS_THREADS;
  const threads = createHelperThreads(context, threadCount);
  void warmUpThreads(context, threads, warmUpSignal)
    .catch((err: unknown) => {
      if (!warmUpSignal.aborted) context.logger.warn({ err }, 'The analysis warm-up failed');
    })
    .then(() => context.logger.info({ threadCount }, 'The analysis threads have started'));
  return threads;
}

export function importJobs(context: WorkerContext): Jobs {
  const warmUpController = new AbortController();
  const startingThreads = startHelperThreads(context, warmUpController.signal);
  return {
    // A short story need not wait for someone else's long novel.
    concurrency: 2,
    async onStop() {
      warmUpController.abort();
      await (await startingThreads).stop();
    },
    tasks: {
      async [TASK](payload) {
        warmUpController.abort();
        const threads = await startingThreads;
        await processImport({ ...context, threads }, payloadSchema.parse(payload).id);
      },
    },
  };
}
