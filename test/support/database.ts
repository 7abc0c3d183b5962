import { randomBytes } from 'node:crypto';

import {
  connectDatabase,
  createDatabaseIfMissing,
  withDatabaseName,
} from '@glosa/server/db/connection';
import { migrate } from '@glosa/server/db/migrator';
import { readEnvironment } from '@glosa/server/settings';

import { LOCAL_DATABASE_URL } from '../../dev/server/local-defaults';

export const serverUrl = withDatabaseName(
  readEnvironment().DATABASE_URL ?? LOCAL_DATABASE_URL,
  'postgres',
);

/** A database of its own, on the server that DATABASE_URL names. */
export async function createTestDatabase({ migrated = true } = {}) {
  const name = `glosa_test_${randomBytes(6).toString('hex')}`;
  const url = withDatabaseName(serverUrl, name);
  await createDatabaseIfMissing(url);
  if (migrated) await migrate(url);
  return {
    url,
    async drop() {
      const server = await connectDatabase(serverUrl);
      await server.query(`DROP DATABASE ${name} WITH (FORCE)`);
      await server.close();
    },
  };
}
