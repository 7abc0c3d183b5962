import type { WorkerContext } from './context';
import { openDatabase } from './db/database';
import { requireMigrated } from './db/migrator';
import { createLogger } from './logger';
import type { WorkerSettings } from './settings';
import { loadSpanish } from './spanish/load';

/** Opens what the API and the worker both need. */
export async function openContext<S extends WorkerSettings>(
  settings: S,
  logger = createLogger(settings),
): Promise<WorkerContext & { settings: S }> {
  const db = await openDatabase(settings);
  await requireMigrated(db.sequelize);
  return { settings, logger, db, clock: Date, spanish: loadSpanish({ settings, logger }) };
}
