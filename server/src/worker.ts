import { catalogJobs } from './catalog/jobs';
import type { WorkerContext } from './context';
import { importJobs } from './imports/jobs';
import { runJobs } from './jobs/runner';
import type { Running } from './lifecycle';

export async function startWorker(context: WorkerContext): Promise<Running> {
  const runner = await runJobs(context, [importJobs(context), catalogJobs(context)]);
  context.logger.info('The worker is running');
  return {
    async stop() {
      await runner.stop();
      await context.db.sequelize.close();
    },
  };
}
