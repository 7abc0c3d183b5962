import { fileURLToPath, pathToFileURL } from 'node:url';

import { Logger, runMigrations } from 'graphile-worker';
import { QueryTypes, type Sequelize, type Transaction } from 'sequelize';
import { Umzug, type UmzugStorage } from 'umzug';

import { StartupError } from '../startup-error';
import { connectDatabase } from './connection';

const WAIT_FOR_OTHER_RUNS = "SELECT pg_advisory_xact_lock(hashtext('glosa migrations'))";
const CREATE_RECORD = 'CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)';

/** Umzug's own storage would record a migration outside its transaction. */
function recordOfMigrations(sequelize: Sequelize, transaction?: Transaction): UmzugStorage {
  const query = (sql: string, ...bind: string[]) =>
    sequelize.query<{ name: string }>(sql, { bind, transaction, type: QueryTypes.SELECT });
  return {
    async executed() {
      const exists = await sequelize.getQueryInterface().tableExists('migrations', { transaction });
      return exists ? (await query('SELECT name FROM migrations')).map(({ name }) => name) : [];
    },
    async logMigration({ name }) {
      await query('INSERT INTO migrations VALUES ($1)', name);
    },
    async unlogMigration({ name }) {
      await query('DELETE FROM migrations WHERE name = $1', name);
    },
  };
}

/** A migration is a dated file that exports its SQL as `up`. */
function createMigrator(sequelize: Sequelize, transaction?: Transaction) {
  return new Umzug({
    migrations: {
      glob: ['migrations/*.ts', { cwd: fileURLToPath(new URL('.', import.meta.url)) }],
      resolve: ({ name, path = '' }) => ({
        name,
        async up() {
          const { up } = (await import(pathToFileURL(path).href)) as { up: string };
          await sequelize.query(up, { transaction });
        },
      }),
    },
    storage: recordOfMigrations(sequelize, transaction),
    logger: undefined,
  });
}

/**
 * Brings our tables and the job queue's up to date, and names the migrations that ran. Ours commit
 * together with their records, or not at all.
 */
export async function migrate(databaseUrl: string): Promise<string[]> {
  const sequelize = await connectDatabase(databaseUrl);
  try {
    return await sequelize.transaction(async (transaction) => {
      await sequelize.query(WAIT_FOR_OTHER_RUNS, { transaction });
      await runMigrations({ connectionString: databaseUrl, logger: new Logger(() => () => {}) });
      await sequelize.query(CREATE_RECORD, { transaction });
      return (await createMigrator(sequelize, transaction).up()).map(({ name }) => name);
    });
  } finally {
    await sequelize.close();
  }
}

export async function requireMigrated(sequelize: Sequelize): Promise<void> {
  if ((await createMigrator(sequelize).pending()).length > 0) {
    throw new StartupError('The database is behind this release: run "npm run migrate" first.');
  }
}
