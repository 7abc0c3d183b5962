import assert from 'node:assert/strict';

import { DAY_MS } from '@glosa/core/time';
import { LANGUAGES } from '@glosa/core/translate-api';
import { openDatabase } from '@glosa/server/db/database';

import { startInbox } from '../../dev/server/inbox';
import { createTestDatabase } from './database';
import { startApiProcess, startCommand } from './processes';
import { openSignIn } from './sign-in';
import { createCaller } from './test-api';
import { waitUntil } from './wait-until';

/** Pino's "error" and "fatal" levels. */
const ERROR_LOG_PATTERN = /"level":[56]0/;

/** Starts two API processes, two worker processes and an SMTP server, on a new database. */
export async function startCluster() {
  const [database, inbox] = await Promise.all([createTestDatabase(), startInbox(() => {})]);
  const db = await openDatabase({ DATABASE_URL: database.url, DATABASE_POOL: 2 });
  const environment = {
    DATABASE_URL: database.url,
    DATABASE_POOL: '5',
    SMTP_URL: inbox.smtpUrl,
    TRUSTED_PROXIES: '1',
  };
  const workers = [1, 2].map(() => startCommand('worker', environment));
  const apis = await Promise.all([1, 2].map(() => startApiProcess(environment)));
  const urls = apis.map(({ url }) => url);
  let clientCount = 0;

  function createRoundRobinCaller(token?) {
    let requestCount = 0;
    return (...request) => createCaller(urls[requestCount++ % urls.length], token)(...request);
  }

  /** Without `clientIp`, every call comes from a different client network. */
  async function requestCode(email, clientIp?) {
    clientCount += 1;
    const page = openSignIn({ url: urls[clientCount % urls.length], mails: [] });
    const headers = { 'x-forwarded-for': clientIp ?? `2001:db8:${clientCount.toString(16)}::1` };
    const response = await page.ask(email, headers);
    return { ...response, code: inbox.lastCodeFor(email), grantOf: page.grantOf };
  }

  /** Signs in with a mailed code, and resolves to a round-robin caller with the session token. */
  async function signIn(email, { premium = false } = {}) {
    const guest = createRoundRobinCaller();
    const { status, code, enter, grantOf } = await requestCode(email);
    assert.equal(status, 303, `The sign-in code request returned status ${status}.`);
    const { body } = await guest('POST', '/auth/session', grantOf(await enter(code, guest)));
    const premiumExpiresAt = new Date(Date.now() + DAY_MS);
    if (premium) await db.User.update({ premiumExpiresAt }, { where: { id: body.user.id } });
    return createRoundRobinCaller(body.token);
  }

  const call = await signIn('probe@glosa.example', { premium: true });
  const fetchCatalog = async () => (await call('GET', '/catalog')).body;
  await waitUntil(async () => !(await fetchCatalog()).filling);
  await waitUntil(async () => {
    const request = { ...LANGUAGES, kind: 'sentence', text: 'El gato duerme.' };
    const responses = await Promise.all(urls.map(() => call('POST', '/translate', request)));
    return responses.every(({ status }) => status === 200);
  });

  return {
    books: (await fetchCatalog()).books,
    createRoundRobinCaller,
    requestCode,
    signIn,

    getLoggedErrors: () =>
      [...apis, ...workers].flatMap(({ log }) =>
        log.filter((line) => ERROR_LOG_PATTERN.test(line)),
      ),

    async stop() {
      await Promise.all([...apis, ...workers, inbox].map((service) => service.stop()));
      await db.sequelize.close();
      await database.drop();
    },
  };
}
