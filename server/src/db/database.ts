import type { WorkerSettings } from '../settings';
import { connect } from './connection';
import { defineAccountModels } from './models/accounts';
import { defineBookModels } from './models/books';
import { defineImportModels } from './models/imports';
import { defineReaderDataModels } from './models/reader-data';
import { defineTranslationModels } from './models/translations';

export async function openDatabase(
  settings: Pick<WorkerSettings, 'DATABASE_URL' | 'DATABASE_POOL'>,
) {
  const sequelize = await connect(settings.DATABASE_URL, settings.DATABASE_POOL);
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
