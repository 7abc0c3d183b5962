import { createServer } from 'node:http';
import { promisify } from 'node:util';

import { listen } from '@glosa/server/http/listen';
import cors from 'cors';
import express from 'express';

import { startInbox } from './inbox';
import { openLedger } from './store/ledger';
import { storeRoutes } from './store/routes';

type ToolsOptions = {
  host: string;
  port: number;
  print(line: string): void;
  /** Where the store's state outlives a restart. */
  storeFile?: string;
};

/** The SMTP inbox and the dev store, with their pages at /inbox and /store. */
export async function startTools({ host, port, print, storeFile }: ToolsOptions) {
  const store = openLedger(storeFile);
  const inbox = await startInbox(print);
  const server = createServer(
    express().use('/inbox', inbox.routes).use('/store', cors(), storeRoutes(store)),
  );
  return {
    inbox,
    store,
    port: await listen(server, { host, port, setting: 'PORT' }),
    smtpUrl: inbox.smtpUrl,
    purchaseVerifier: store.verifier,
    async stop() {
      const closing = promisify(server.close.bind(server))();
      server.closeAllConnections();
      await Promise.all([closing, inbox.stop()]);
    },
  };
}

export type Tools = Awaited<ReturnType<typeof startTools>>;
