import type { ClientConfig } from 'pg';
import { Sequelize } from 'sequelize';

import { StartupError } from '../startup-error';

const NO_SUCH_DATABASE = '3D000';
const NOT_PERMITTED = '42501';

type DriverError = { parent?: { code?: string }; message: string };

const databaseName = (url: string) => decodeURIComponent(new URL(url).pathname.slice(1));

function explain(error: DriverError, url: string): StartupError {
  const { host, username } = new URL(url);
  const code = error.parent?.code ?? '';
  if (code === NO_SUCH_DATABASE) {
    return new StartupError(
      `The database "${databaseName(url)}" does not exist: create it with createdb, or correct DATABASE_URL.`,
      { cause: code },
    );
  }
  // The driver itself, with no code, reports a password that is wanted but was not given.
  if (code.startsWith('28') || code === NOT_PERMITTED || error.message.includes('password')) {
    return new StartupError(
      `PostgreSQL refused the login of "${username}": put a user and password that it accepts in DATABASE_URL.`,
    );
  }
  return new StartupError(
    `PostgreSQL does not answer at ${host}: start it, or set DATABASE_URL to its address.`,
  );
}

export async function connectDatabase(
  url: string,
  poolSize = 2,
  driverOptions: ClientConfig = {},
): Promise<Sequelize> {
  const sequelize = new Sequelize(url, {
    logging: false,
    pool: { max: poolSize },
    define: { underscored: true, timestamps: false },
    dialectOptions: { connectionTimeoutMillis: 30_000, ...driverOptions },
  });
  await sequelize.authenticate().catch(async (error: DriverError) => {
    await sequelize.close();
    throw explain(error, url);
  });
  return sequelize;
}

/** The same server's address, for another of its databases. */
export function withDatabaseName(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: `/${name}` }).href;
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  try {
    return await (await connectDatabase(url)).close();
  } catch (error) {
    if ((error as Error).cause !== NO_SUCH_DATABASE) throw error;
  }
  const name = databaseName(url);
  const server = await connectDatabase(withDatabaseName(url, 'postgres'));
  try {
    await server.getQueryInterface().createDatabase(name);
  } catch (error) {
    if ((error as DriverError).parent?.code !== NOT_PERMITTED) throw error;
    const role = new URL(url).username;
    throw new StartupError(
      `The role "${role}" may not create databases: run "createdb -O ${role} ${name}" as one that may, or grant it CREATEDB.`,
    );
  } finally {
    await server.close();
  }
}
