import type { Transaction } from 'sequelize';

import type { Database } from '../db/database';

/** A feature's background work. */
export type Jobs = {
  tasks: Record<string, (payload: unknown) => Promise<void>>;
  /** How many of its jobs one worker runs at a time. The default is 1. */
  concurrency?: number;
  /** Runs once when a worker starts. */
  onStart?(): Promise<void>;
  /** Runs after its last job, when a worker stops. */
  onStop?(): Promise<void>;
};

type Job = {
  task: string;
  payload: object;
  /** A waiting job with the same key is replaced, which makes enqueueing repeatable. */
  key: string;
  /** Lower runs sooner. */
  priority: number;
};

export async function enqueue(db: Database, job: Job, transaction?: Transaction): Promise<void> {
  await db.sequelize.query(
    'SELECT graphile_worker.add_job($1, $2::json, job_key := $3, priority := $4)',
    {
      bind: [job.task, JSON.stringify(job.payload), job.key, job.priority],
      transaction,
    },
  );
}
