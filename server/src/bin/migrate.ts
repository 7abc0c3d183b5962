import { migrate } from '../db/migrator';
import { runMain } from '../lifecycle';
import { createLogger } from '../logger';
import { parseSettings, workerSettingsSchema } from '../settings';

runMain(async () => {
  const settings = parseSettings(workerSettingsSchema);
  const applied = await migrate(settings.DATABASE_URL);
  createLogger(settings).info({ applied }, 'The database is up to date');
});
