import { createServer } from 'node:http';
import { promisify } from 'node:util';

import { IMPORT_TIMEOUT_MS } from '@glosa/core/limits';

import { createApp } from './app';
import type { ApiContext } from './context';
import { listen } from './http/listen';
import { startImportUpkeep } from './imports/upkeep';
import type { Running } from './lifecycle';

export async function startApi(context: ApiContext): Promise<Running & { port: number }> {
  const { settings, logger } = context;
  // Node's default of five minutes would cut off a large upload from a slow phone.
  const server = createServer({ requestTimeout: IMPORT_TIMEOUT_MS }, createApp(context));
  const port = await listen(server, { host: settings.HOST, port: settings.PORT, setting: 'PORT' });
  const upkeep = startImportUpkeep(context);
  logger.info(`The API is listening on port ${port}`);

  return {
    port,
    async stop() {
      await promisify(server.close.bind(server))();
      await Promise.all([upkeep.stop(), context.sentenceEngine.stop()]);
      await context.db.sequelize.close();
    },
  };
}
