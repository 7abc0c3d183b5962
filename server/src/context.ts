import type { Clock } from '@glosa/core/time';
import type { Logger } from 'pino';

import type { Database } from './db/database';
import type { Mailer, PurchaseVerifier, SentenceEngine } from './services';
import type { ApiSettings, WorkerSettings } from './settings';
import type { Spanish } from './spanish/types';

export type WorkerContext = {
  settings: WorkerSettings;
  logger: Logger;
  clock: Clock;
  db: Database;
  /** Loads in the background, so that start-up does not wait for it. */
  spanish: Promise<Spanish>;
};

export type ApiContext = WorkerContext & {
  settings: ApiSettings;
  mailer: Mailer;
  /** Null when no store is connected: nobody can then become premium. */
  purchaseVerifier: PurchaseVerifier | null;
  sentenceEngine: SentenceEngine;
};
