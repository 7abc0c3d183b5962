/* Runs the backup and restore commands of docs/production.md. */
import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';

import { beforeEach, expect, onTestFinished, test } from 'vitest';
import which from 'which';

import { describeImportFailure } from '@/services/imports/messages';

import { createTestDatabase } from '../support/database';
import { uploadEpub } from '../support/epub';
import { takeSnapshot } from '../support/memory-device';
import { sessionOf, startPhone } from '../support/phone';
import { openSignIn } from '../support/sign-in';
import { createCaller, startTestApi } from '../support/test-api';
import { testWord } from '../support/words';

const runProgram = promisify(execFile);

let api;
beforeEach(async ({ skip }) => {
  skip(!which.sync('pg_dump', { nothrow: true }), 'pg_dump is not on PATH.');
  api = await startTestApi();
  onTestFinished(api.stop);
});

async function createBackup() {
  const directory = await mkdtemp(join(tmpdir(), 'glosa-backup-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const backupPath = join(directory, 'glosa.dump');
  await runProgram('pg_dump', ['--format=custom', '--file', backupPath, api.settings.DATABASE_URL]);
  return backupPath;
}

async function restoreBackup(backupPath) {
  const existingDatabase = await createTestDatabase({ migrated: false });
  const options = ['--single-transaction', '--no-owner', '--dbname', existingDatabase.url];
  await runProgram('pg_restore', [...options, backupPath]);
  const restoredApi = await startTestApi({ existingDatabase });
  onTestFinished(restoredApi.stop);
  return restoredApi;
}

async function startReader() {
  const user = await api.signUp({ premium: true });
  return { user, phone: await startPhone({ apiUrl: api.url, session: await sessionOf(user) }) };
}

async function relaunchPhone(phone, options) {
  expect(await phone.account.sync.now()).toBe(true);
  phone.stop();
  return startPhone({ snapshot: takeSnapshot(phone.device.disk), ...options });
}

test('a phone uploads again the changes made after the backup', async () => {
  const { user, phone } = await startReader();
  const { words, sync } = phone.account;
  for (const lemma of ['olla', 'taza']) await words.save(testWord(lemma));
  await sync.now();
  const backupPath = await createBackup();
  await words.remove('taza');
  await words.grade('olla', 'good');
  await words.save(testWord('jarra'));

  const { url } = await restoreBackup(backupPath);
  const { account } = await relaunchPhone(phone, { apiUrl: url });
  await account.sync.now();
  expect((await createCaller(url, user.token)('GET', '/sync')).body.words).toMatchObject([
    { lemma: 'taza', savedAt: [] },
    { lemma: 'olla', reviews: [{ grade: 'good' }] },
    { lemma: 'jarra' },
  ]);
});

test('an account created after the backup gets its words back at sign-in', async () => {
  const backupPath = await createBackup();
  const { user, phone } = await startReader();
  await phone.account.words.save(testWord('olla'));

  const restoredApi = await restoreBackup(backupPath);
  const { services } = await relaunchPhone(phone, {
    apiUrl: restoredApi.url,
    signInBrowser: { authorize: () => openSignIn(restoredApi).grantFor(user.email) },
  });
  await expect
    .poll(services.session.state.get, { timeout: 30_000 })
    .toMatchObject({ expired: true });
  await services.session.signIn();
  await (await services.currentAccount()).sync.now();
  expect(await restoredApi.db.ReaderEntry.findAll({ raw: true })).toMatchObject([{ key: 'olla' }]);
});

test('a book imported after the backup is reported as lost', async () => {
  const { user, phone } = await startReader();
  const backupPath = await createBackup();
  await uploadEpub(user);

  const { account } = await relaunchPhone(phone, { apiUrl: (await restoreBackup(backupPath)).url });
  await account.sync.now();
  const [{ failureReason }] = account.library.items.get();
  expect(describeImportFailure(failureReason)).toMatch(/lost.*import it again/);
});

test('an import that was queued at the time of the backup completes', async () => {
  const user = await api.signUp({ premium: true });
  await uploadEpub(user);

  const restoredApi = await restoreBackup(await createBackup());
  await restoredApi.startWorker();
  const fetchLibrary = () => createCaller(restoredApi.url, user.token)('GET', '/library');
  await expect
    .poll(fetchLibrary, { timeout: 50_000 })
    .toMatchObject({ body: { items: [{ status: 'ready' }] } });
});

test('an account deleted after the backup can be deleted again from the exported hashes', async () => {
  const [deletedUser, keptUser] = [await api.signUp(), await api.signUp()];
  const backupPath = await createBackup();
  await deletedUser.call('DELETE', '/account');
  const options = { cwd: dirname(backupPath) };
  const exportCommand = '--command=\\copy deleted_accounts TO deleted.txt';
  await runProgram('psql', [api.settings.DATABASE_URL, exportCommand], options);

  const { db, settings } = await restoreBackup(backupPath);
  const commands = [
    '--command=TRUNCATE deleted_accounts',
    '--command=\\copy deleted_accounts FROM deleted.txt',
    '--command=DELETE FROM users WHERE sha256(uuid_send(id)) IN (TABLE deleted_accounts)',
  ];
  await runProgram('psql', [settings.DATABASE_URL, '--single-transaction', ...commands], options);
  expect(await db.User.findAll({ raw: true })).toMatchObject([{ id: keptUser.id }]);
});
