import { createServer } from 'node:http';

import { IMPORT_TIMEOUT_MS } from '@glosa/core/limits';

import type { ApiContext } from './context';
import { drain } from './http/drain';
import { listen } from './http/listen';
import { createRequestListener } from './http/request-listener';
import { startImportUpkeep } from './imports/upkeep';
import type { Running } from './lifecycle';
import { startTranslationSweep } from './translate/sentence-cache';

const TIMEOUTS = {
  // Node's five minutes would cut off a large upload from a slow phone.
  requestTimeout: IMPORT_TIMEOUT_MS,
  // Longer than a proxy's usual minute, or it may send a request on a connection being closed.
  keepAliveTimeout: 75_000,
};

export async function startApi(context: ApiContext): Promise<Running & { port: number }> {
  const { settings, logger } = context;
  const server = createServer(TIMEOUTS, createRequestListener(context));
  const port = await listen(server, { host: settings.HOST, port: settings.PORT, setting: 'PORT' });
  const upkeep = startImportUpkeep(context);
  const translationSweep = startTranslationSweep(context);
  logger.info(`The API is listening on port ${port}`);

  return {
    port,
    async stop() {
      await drain(server);
      await Promise.all([upkeep.stop(), translationSweep.stop()]);
      await context.db.sequelize.close();
    },
  };
}
