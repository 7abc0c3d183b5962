import { MINUTE_MS } from '@glosa/core/time';

import type { WorkerSettings } from '../settings';
import { connectDatabase } from './connection';
import { defineAccountModels } from './models/accounts';
import { defineBookModels } from './models/books';
import { defineImportModels } from './models/imports';
import { defineReaderDataModels } from './models/reader-data';
import { defineTranslationModels } from './models/translations';

/** A network partition closes no socket, so each side must time out to release what it holds. */
const CONNECTION_TIMEOUTS = {
  query_timeout: MINUTE_MS,
  idle_in_transaction_session_timeout: MINUTE_MS,
};

export async function openDatabase(
  settings: Pick<WorkerSettings, 'DATABASE_URL' | 'DATABASE_POOL'>,
) {
  const sequelize = await connectDatabase(
    settings.DATABASE_URL,
    settings.DATABASE_POOL,
    CONNECTION_TIMEOUTS,
  );
  return {
    sequelize,
    ...defineAccountModels(sequelize),
    ...defineBookModels(sequelize),
    ...defineReaderDataModels(sequelize),
    ...defineImportModels(sequelize),
    ...defineTranslationModels(sequelize),
  };
}

export type Database = Awaited<ReturnType<typeof openDatabase>>;
