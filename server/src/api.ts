import { createServer } from 'node:http';
import { promisify } from 'node:util';

import { createApp } from './app';
import type { ApiContext } from './context';
import { listen } from './http/listen';
import type { Running } from './lifecycle';

export async function startApi(context: ApiContext): Promise<Running & { port: number }> {
  const { settings, logger } = context;
  const server = createServer(createApp(context));
  const port = await listen(server, { host: settings.HOST, port: settings.PORT, setting: 'PORT' });
  logger.info(`The API is listening on port ${port}`);

  return {
    port,
    async stop() {
      await promisify(server.close.bind(server))();
      await context.sentenceEngine.stop();
      await context.db.sequelize.close();
    },
  };
}
