import { Logger, run } from 'graphile-worker';

import type { WorkerContext } from '../context';
import type { Running } from '../lifecycle';
import type { Jobs } from './queue';

export async function runJobs(
  { settings, logger }: WorkerContext,
  features: Jobs[],
): Promise<Running> {
  const runner = await run({
    connectionString: settings.DATABASE_URL,
    noHandleSignals: true,
    logger: new Logger(
      () => (level, message) => logger[level === 'error' ? 'error' : 'debug'](message),
    ),
    taskList: Object.fromEntries(features.flatMap(({ tasks }) => Object.entries(tasks))),
  });
  for (const feature of features) await feature.onStart?.();
  return { stop: () => runner.stop() };
}
