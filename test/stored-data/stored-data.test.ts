import { readdirSync, readFileSync } from 'node:fs';

import { findOutdatedBooks, reanalyzeBook } from '@glosa/server/books/reanalysis';
import { connectDatabase } from '@glosa/server/db/connection';
import { migrate } from '@glosa/server/db/migrator';
import { describe, expect, onTestFinished, test } from 'vitest';

import { createTestClock } from '../support/clock';
import { createTestDatabase } from '../support/database';
import { startPhone } from '../support/phone';
import { CATALOG_BOOK_ID, IMPORTED_BOOK_ID, readPhoneState } from '../support/sample-account';
import { createCaller, startTestApi } from '../support/test-api';
import { readServerState } from './server-state';

const FIXTURES_DIRECTORY = new URL('fixtures/', import.meta.url);

const SELECT_COLUMNS = `
  SELECT concat_ws(' ', table_name, column_name, udt_name, is_nullable) AS definition
  FROM information_schema.columns WHERE table_schema = 'public' ORDER BY 1`;

async function runSql(databaseUrl, sql) {
  const sequelize = await connectDatabase(databaseUrl);
  const [rows] = await sequelize.query(sql).finally(() => sequelize.close());
  return rows;
}

describe.each(readdirSync(FIXTURES_DIRECTORY))('data stored by release %s', (version) => {
  const readFixtureFile = (name) =>
    readFileSync(new URL(`${version}/${name}`, FIXTURES_DIRECTORY), 'utf8');
  const snapshot = JSON.parse(readFixtureFile('phone.generated.json'));
  const expected = JSON.parse(readFixtureFile('expected.generated.json'));
  // Sessions, subscriptions and cached translations expire, so time resumes at `createdAt`.
  const clock = createTestClock(Date.parse(expected.createdAt) - Date.now());

  async function startUpgradedApi() {
    const existingDatabase = await createTestDatabase({ migrated: false });
    await runSql(existingDatabase.url, readFixtureFile('database.sql'));
    await migrate(existingDatabase.url);
    const api = await startTestApi({ existingDatabase, clock });
    onTestFinished(api.stop);
    return { api, call: createCaller(api.url, expected.token) };
  }

  test('the database migrates to the same columns as a new one', async () => {
    const { api } = await startUpgradedApi();
    const newDatabase = await createTestDatabase();
    onTestFinished(newDatabase.drop);
    expect(await runSql(api.settings.DATABASE_URL, SELECT_COLUMNS)).toEqual(
      await runSql(newDatabase.url, SELECT_COLUMNS),
    );
  });

  test('the API serves the whole account', async () => {
    const { call } = await startUpgradedApi();
    expect(await readServerState(call)).toMatchObject(expected.server);
  });

  test('a new analysis version keeps the text and offsets of every book', async () => {
    const { api, call } = await startUpgradedApi();
    const spanish = { ...(await api.spanish), version: 'next' };
    for (const id of [CATALOG_BOOK_ID, IMPORTED_BOOK_ID]) await reanalyzeBook(api.db, spanish, id);
    expect(await findOutdatedBooks(api.db, spanish)).toEqual([]);
    expect((await readServerState(call)).books).toEqual(expected.server.books);
  });

  test('the app opens the whole phone storage offline', async () => {
    const phone = await startPhone({ snapshot, clock });
    expect(await readPhoneState(phone.services)).toMatchObject(expected.phone);
    expect(phone.device.errors).toEqual([]);
  });

  test("the phone's unsent changes reach the server", async () => {
    const { api, call } = await startUpgradedApi();
    const phone = await startPhone({ snapshot, clock, apiUrl: api.url });
    expect(await phone.account.sync.now()).toBe(true);
    const { words, positions } = await readServerState(call);
    expect(words.slice(-2)).toMatchObject([
      { lemma: 'jarra' },
      { lemma: 'cigüeña', reviews: [{ grade: 'easy' }] },
    ]);
    expect(positions.at(-1)).toMatchObject({ libraryItemId: IMPORTED_BOOK_ID, offset: 5 });
  });
});
