import { EventEmitter } from 'node:events';

import { Logger, run, type Runner, type WorkerEvents } from 'graphile-worker';

import type { WorkerContext } from '../context';
import type { Running } from '../lifecycle';
import { beat, HEARTBEAT_MS } from './heartbeat';
import type { Jobs } from './queue';
import { repeat } from './repeat';

/** Each feature has a pool of its own, so that none waits behind another's jobs. */
export async function runJobs(
  { settings, logger, db }: WorkerContext,
  features: Jobs[],
): Promise<Running> {
  const poolIds: string[] = [];
  const runners: Runner[] = [];

  for (const { tasks, concurrency = 1, onStart } of features) {
    const events: WorkerEvents = new EventEmitter();
    events.on('pool:create', ({ workerPool }) => poolIds.push(workerPool.id));
    const runner = await run({
      connectionString: settings.DATABASE_URL,
      maxPoolSize: concurrency + 1,
      concurrency,
      events,
      taskList: tasks,
      noHandleSignals: true,
      logger: new Logger(
        () => (level, message) => logger[level === 'error' ? 'error' : 'debug'](message),
      ),
      // Only batches are retried. Without them, a connection cut as a job ends stops the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
    runners.push(runner);
    await onStart?.();
  }

  const heartbeat = repeat(logger, {
    name: 'The heartbeat',
    everyMs: HEARTBEAT_MS,
    run: () => beat(db, poolIds),
  });
  return {
    async stop() {
      await Promise.all(runners.map((runner) => runner.stop()));
      for (const { onStop } of features) await onStop?.();
      await heartbeat.stop();
    },
  };
}
