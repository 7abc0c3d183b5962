import type { Transaction } from 'sequelize';
import { z } from 'zod';

import { createHelperThreads, type HelperThreads } from '../books/helper-threads';
import type { WorkerContext } from '../context';
import type { Database } from '../db/database';
import { enqueue, type Jobs } from '../jobs/queue';
import { processImport } from './process';

const TASK = 'import-book';
const payloadSchema = z.object({ id: z.string() });

export function enqueueImport(db: Database, id: string, transaction: Transaction): Promise<void> {
  return enqueue(
    db,
    { task: TASK, key: `${TASK}:${id}`, priority: 0, payload: { id } },
    transaction,
  );
}

/** Waits for `context.spanish`, so that the dictionary files are downloaded before threads read them. */
async function startHelperThreads(context: WorkerContext): Promise<HelperThreads> {
  const { version } = await context.spanish;
  const threadCount = context.settings.ANALYSIS_THREADS;
  const threads = createHelperThreads(context, threadCount);
  void Promise.all(threads.getAnalyzers(version)).then(() =>
    context.logger.info({ threadCount }, 'The analysis threads have started'),
  );
  return threads;
}

export function importJobs(context: WorkerContext): Jobs {
  const startingThreads = startHelperThreads(context);
  return {
    // A short story need not wait for someone else's long novel.
    concurrency: 2,
    onStop: async () => (await startingThreads).stop(),
    tasks: {
      async [TASK](payload) {
        const threads = await startingThreads;
        await processImport({ ...context, threads }, payloadSchema.parse(payload).id);
      },
    },
  };
}
