import { once } from 'node:events';
import { connect as connectSocket } from 'node:net';

import { connectDatabase } from '@glosa/server/db/connection';
import { migrate, requireMigrated } from '@glosa/server/db/migrator';
import { expect, onTestFinished, test } from 'vitest';

import { createTestDatabase } from '../support/database';
import { startApiProcess } from '../support/processes';
import { createCaller, startTestApi } from '../support/test-api';
import { interruptWrite } from './write-lock';

async function createEmptyDatabase() {
  const database = await createTestDatabase({ migrated: false });
  onTestFinished(database.drop);
  const sequelize = await connectDatabase(database.url);
  onTestFinished(() => sequelize.close());
  return { url: database.url, sequelize };
}

test('SIGTERM drains the API: an in-flight request completes before it exits', async () => {
  const api = await startTestApi();
  onTestFinished(api.stop);
  const { DATABASE_URL } = api.settings;
  const [user, apiProcess] = await Promise.all([api.signUp(), startApiProcess({ DATABASE_URL })]);
  onTestFinished(apiProcess.stop);
  const call = createCaller(apiProcess.url, user.token);
  const idleSocket = connectSocket(Number(apiProcess.port), '127.0.0.1');
  idleSocket.write('GET /health HTTP/1.1\r\nHost: 127.0.0.1\r\n\r\n');
  await once(idleSocket, 'data');

  const startWrite = () =>
    call('PUT', '/facts/last', { value: 1, updatedAt: new Date().toISOString() });
  async function injectFault() {
    apiProcess.child.kill('SIGTERM');
    await once(idleSocket, 'close');
    await expect(call('GET', '/health')).rejects.toThrow();
  }
  const response = await interruptWrite(DATABASE_URL, { startWrite, injectFault });
  expect(response.status).toBe(204);
  expect(await apiProcess.exited).toEqual([0, null]);
  expect((await user.call('GET', '/sync')).body.facts).toMatchObject([{ key: 'last' }]);
}, 120_000);

test('of concurrent migration runs, exactly one applies the migrations', async () => {
  const { url, sequelize } = await createEmptyDatabase();
  const runs = await Promise.all([migrate(url), migrate(url), migrate(url)]);
  expect(runs.filter((applied) => applied.length > 0)).toHaveLength(1);
  await expect(requireMigrated(sequelize)).resolves.toBeUndefined();
});

test('a migration that cannot be recorded rolls back, and can run again', async () => {
  const { url, sequelize } = await createEmptyDatabase();
  await sequelize.query('CREATE TABLE migrations (name text CONSTRAINT refused CHECK (false))');
  await expect(migrate(url)).rejects.toThrow('refused');
  expect(await sequelize.getQueryInterface().showAllTables()).toEqual(['migrations']);

  await sequelize.query('ALTER TABLE migrations DROP CONSTRAINT refused');
  await migrate(url);
  await expect(requireMigrated(sequelize)).resolves.toBeUndefined();
});
