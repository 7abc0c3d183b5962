import { connectDatabase } from '@glosa/server/db/connection';
import { expect } from 'vitest';

const SELECT_BLOCKED_WRITES = `
  SELECT 1 FROM pg_locks JOIN pg_database ON database = pg_database.oid
  WHERE datname = current_database() AND relation = 'reader_entries'::regclass AND NOT granted`;

/**
 * Locks `reader_entries`, calls `startWrite`, and calls `injectFault` once the server's transaction
 * is blocked on that lock. `injectFault` receives a function that runs SQL on the locking
 * connection. Resolves to the result of `startWrite`.
 */
export async function interruptWrite(databaseUrl, { startWrite, injectFault }) {
  const sequelize = await connectDatabase(databaseUrl);
  let pendingWrite;
  await sequelize
    .transaction(async (transaction) => {
      const runSql = async (query) => (await sequelize.query(query, { transaction }))[0];
      await runSql('LOCK reader_entries IN SHARE MODE');
      pendingWrite = startWrite();
      await expect.poll(() => runSql(SELECT_BLOCKED_WRITES), { timeout: 30_000 }).toHaveLength(1);
      await injectFault(runSql);
    })
    .finally(() => sequelize.close());
  return pendingWrite;
}
