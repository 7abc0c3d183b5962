import type { Transaction } from 'sequelize';
import { z } from 'zod';

import { createHelperThreads } from '../books/helper-threads';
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

export function importJobs(context: WorkerContext): Jobs {
  const threads = createHelperThreads(context);
  return {
    // A short story need not wait for someone else's long novel.
    concurrency: 2,
    onStop: threads.stop,
    tasks: {
      [TASK]: (payload) => processImport({ ...context, threads }, payloadSchema.parse(payload).id),
    },
  };
}
