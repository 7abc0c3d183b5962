import type { WorkerContext } from '../context';
import type { Jobs } from '../jobs/queue';

export function importJobs(_context: WorkerContext): Jobs {
  return { tasks: {} };
}
