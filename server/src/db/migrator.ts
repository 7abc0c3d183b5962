import { fileURLToPath, pathToFileURL } from 'node:url';

import { Logger, runMigrations } from 'graphile-worker';
import type { Sequelize } from 'sequelize';
import { SequelizeStorage, Umzug } from 'umzug';

import { StartupError } from '../startup-error';
import { connect } from './connection';

/** A migration is a dated file that exports its SQL as `up`. It runs in one transaction. */
function createMigrator(sequelize: Sequelize) {
  return new Umzug({
    migrations: {
      glob: ['migrations/*.ts', { cwd: fileURLToPath(new URL('.', import.meta.url)) }],
      resolve: ({ name, path = '' }) => ({
        name,
        async up() {
          const { up } = (await import(pathToFileURL(path).href)) as { up: string };
          await sequelize.transaction((transaction) => sequelize.query(up, { transaction }));
        },
      }),
    },
    storage: new SequelizeStorage({ sequelize, tableName: 'migrations' }),
    logger: undefined,
  });
}

/** Brings our tables and the job queue's up to date, and names the migrations that ran. */
export async function migrate(databaseUrl: string): Promise<string[]> {
  const sequelize = await connect(databaseUrl);
  try {
    await runMigrations({ connectionString: databaseUrl, logger: new Logger(() => () => {}) });
    return (await createMigrator(sequelize).up()).map(({ name }) => name);
  } finally {
    await sequelize.close();
  }
}

export async function requireMigrated(sequelize: Sequelize): Promise<void> {
  if ((await createMigrator(sequelize).pending()).length > 0) {
    throw new StartupError('The database is behind this release: run "npm run migrate" first.');
  }
}
