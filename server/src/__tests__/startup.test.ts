import { createServer } from 'node:net';

import { expect, onTestFinished, test } from 'vitest';

import { createTestDatabase, serverUrl } from '../../../test/support/database';
import { startTestApi } from '../../../test/support/test-api';
import { connectDatabase, createDatabaseIfMissing, withDatabaseName } from '../db/connection';
import { requireMigrated } from '../db/migrator';
import { listen } from '../http/listen';
import { apiSettingsSchema, parseSettings } from '../settings';

const asRole = (url, username, password = '') =>
  Object.assign(new URL(url), { username, password }).href;

async function occupyPort() {
  const server = createServer((socket) => socket.destroy());
  onTestFinished(() => void server.close());
  return listen(server, { host: '127.0.0.1', port: 0, setting: 'PORT' });
}

test('bad settings are named', () => {
  const environment = {
    DATABASE_URL: 'mysql://db',
    SMTP_URL: 'smtp://mail',
    MAIL_FROM: 'a@b.c',
    PORT: 'x',
  };
  expect(() => parseSettings(apiSettingsSchema, environment)).toThrow(
    'Set DATABASE_URL and PORT to a valid value, as .env.example shows.',
  );
});

test('an unreachable database says what to do', async () => {
  const port = await occupyPort();
  await expect(connectDatabase(`postgres://glosa@127.0.0.1:${port}/glosa`)).rejects.toThrow(
    `PostgreSQL does not answer at 127.0.0.1:${port}: start it, or set DATABASE_URL to its address.`,
  );
});

test('a refused login says what to do', async () => {
  await expect(connectDatabase(asRole(serverUrl, 'glosa_no_such_role'))).rejects.toThrow(
    'PostgreSQL refused the login of "glosa_no_such_role"',
  );
});

test('a role that may not create databases says what to do', async ({ skip }) => {
  const role = `glosa_test_role_${process.pid}`;
  const server = await connectDatabase(serverUrl);
  onTestFinished(() => server.close());
  await server
    .query(`CREATE ROLE ${role} LOGIN PASSWORD '${role}'`)
    .catch(() => skip('The role in DATABASE_URL may not create roles.'));
  onTestFinished(async () => void (await server.query(`DROP ROLE ${role}`)));

  const url = withDatabaseName(asRole(serverUrl, role, role), role);
  await expect(createDatabaseIfMissing(url)).rejects.toThrow(
    `The role "${role}" may not create databases`,
  );
});

test('a taken port says what to do', async () => {
  const port = await occupyPort();
  await expect(
    listen(createServer(), { host: '127.0.0.1', port, setting: 'PORT' }),
  ).rejects.toThrow(
    `Port ${port} is taken: stop the program that uses it, or set PORT to a free port.`,
  );
});

test('a database that lacks a migration is not served', async () => {
  const database = await createTestDatabase({ migrated: false });
  onTestFinished(database.drop);
  const sequelize = await connectDatabase(database.url);
  onTestFinished(() => sequelize.close());
  await expect(requireMigrated(sequelize)).rejects.toThrow('run "npm run migrate" first');
});

test('health, unknown routes and broken JSON get JSON answers', async () => {
  const api = await startTestApi();
  onTestFinished(api.stop);
  expect(await api.guest('GET', '/health')).toMatchObject({ status: 200, body: { status: 'ok' } });
  expect(await api.guest('GET', '/nowhere')).toMatchObject({
    status: 404,
    body: { code: 'not-found' },
  });

  const headers = { 'content-type': 'application/json' };
  const broken = await fetch(`${api.url}/translate`, { method: 'POST', body: '{', headers });
  expect([broken.status, (await broken.json()).code]).toEqual([400, 'invalid-request']);
});
