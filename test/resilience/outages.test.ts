import { connect as connectSocket, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { LANGUAGES } from '@glosa/core/translate-api';
import { createSmtpMailer } from '@glosa/server/auth/smtp-mailer';
import { connectDatabase } from '@glosa/server/db/connection';
import { listen } from '@glosa/server/http/listen';
import { afterEach, beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import { toastStore } from '@/stores/toast-store';

import { startInbox } from '../../dev/server/inbox';
import { serverUrl } from '../support/database';
import { sessionOf, startPhone } from '../support/phone';
import { startApiProcess } from '../support/processes';
import { openSignIn } from '../support/sign-in';
import { startTestApi } from '../support/test-api';
import { testWord } from '../support/words';
import { interruptWrite } from './write-lock';

let api;
let user;
beforeEach(async () => {
  api = await startTestApi({ environment: { LOG_LEVEL: 'silent' } });
  user = await api.signUp();
});
afterEach(() => api.stop());

/** Calls `injectFault` while the server is storing the first of a phone's three changes. */
async function interruptSync(apiUrl, injectFault) {
  const phone = await startPhone({ apiUrl, session: await sessionOf(user) });
  const { words, sync } = phone.account;
  await words.save(testWord('olla'));
  await sync.now();
  async function startWrite() {
    await words.grade('olla', 'good');
    await words.save(testWord('jarra'));
    await words.edit('jarra', { note: 'clay' });
    return sync.now();
  }
  expect(await interruptWrite(api.settings.DATABASE_URL, { startWrite, injectFault })).toBe(false);
  expect(words.all.get().get('jarra').note).toBe('clay');
  return phone;
}

async function expectSilentRecovery({ account, device, services }) {
  await expect.poll(account.sync.status.get, { timeout: 90_000 }).toMatchObject({ unsent: 0 });
  expect((await user.call('GET', '/sync')).body.words).toMatchObject([
    { lemma: 'olla', reviews: [{ grade: 'good' }] },
    { lemma: 'jarra', note: { value: 'clay' } },
  ]);
  expect(services.session.state.get().mode).toBe('signed-in');
  expect([toastStore.get(), device.errors]).toEqual([null, []]);
}

test('an API killed in mid-sync neither loses nor duplicates a change', async () => {
  const { DATABASE_URL } = api.settings;
  const apiProcess = await startApiProcess({ DATABASE_URL });
  onTestFinished(apiProcess.stop);
  const phone = await interruptSync(apiProcess.url, apiProcess.kill);

  onTestFinished((await startApiProcess({ DATABASE_URL, PORT: apiProcess.port })).stop);
  await expectSilentRecovery(phone);
}, 180_000);

describe('a database outage', () => {
  async function setConnectionsAllowed(isAllowed) {
    const databaseName = api.db.sequelize.getDatabaseName();
    const server = await connectDatabase(serverUrl);
    await server.query(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS ${isAllowed}`);
    await server.close();
  }

  let phone;
  beforeEach(async () => {
    phone = await interruptSync(api.url, async (runSql) => {
      await setConnectionsAllowed(false);
      await runSql(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`);
    });
  });

  test('in mid-sync loses no change', async () => {
    await setConnectionsAllowed(true);
    await expectSilentRecovery(phone);
  }, 180_000);

  test('does not affect word taps', async () => {
    const request = { ...LANGUAGES, kind: 'word', text: 'casa' };
    expect((await user.call('POST', '/translate', request)).body.lemma).toBe('casa');
  });

  test('gives other requests a 503 with a clear message', async () => {
    await expect
      .poll(() => user.call('GET', '/library'), { timeout: 30_000 })
      .toMatchObject({
        status: 503,
        body: { message: 'Glosa is briefly unavailable. Try again in a moment.' },
      });
  });

  test('fails the readiness probe but not the liveness probe', async () => {
    await expect
      .poll(() => api.guest('GET', '/health'), { timeout: 30_000 })
      .toMatchObject({ status: 503 });
    expect((await api.guest('GET', '/live')).status).toBe(204);
  });
});

test('with the mail server stopped, sign-in says so, and works again once it is back', async () => {
  const inbox = await startInbox(() => {});
  onTestFinished(() => inbox.stop());
  const host = '127.0.0.1';
  const smtpProxy = createServer((client) => {
    pipeline(client, connectSocket(Number(new URL(inbox.smtpUrl).port), host), client, () => {});
  });
  onTestFinished(() => void smtpProxy.close());
  const port = await listen(smtpProxy, { host, port: 0 });
  api.context.mailer = createSmtpMailer({ ...api.settings, SMTP_URL: `smtp://${host}:${port}` });

  smtpProxy.close();
  expect(await openSignIn(api).ask(user.email)).toMatchObject({
    status: 503,
    body: expect.stringContaining('We couldn’t send the e-mail.'),
  });
  expect((await user.call('GET', '/sync')).status).toBe(200);

  await listen(smtpProxy, { host, port });
  const { enter } = await openSignIn(api).ask(user.email);
  expect((await enter(inbox.lastCodeFor(user.email))).status).toBe(303);
});
