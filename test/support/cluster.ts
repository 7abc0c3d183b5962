import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';

import { DAY_MS } from '@glosa/core/time';
import { openDatabase } from '@glosa/server/db/database';

import { startInbox } from '../../dev/server/inbox';
import { createTestDatabase } from './database';
import { startApiProcess, startCommand } from './processes';
import { openSignIn } from './sign-in';
import { createCaller } from './test-api';

const CATALOG_TIMEOUT_MS = 180_000;
/** Pino's "error" and "fatal" levels. */
const ERROR_LOG_PATTERN = /"level":[56]0/;

async function waitForCatalog(url) {
  const signal = AbortSignal.timeout(CATALOG_TIMEOUT_MS);
  for (;;) {
    const { books, filling } = (await createCaller(url)('GET', '/catalog')).body;
    if (!filling) return books;
    await setTimeout(200, null, { signal });
  }
}

/** Starts two API processes, two worker processes and an SMTP server, on a new database. */
export async function startCluster({ cannedSentences = true, environment = {} } = {}) {
  const [database, inbox] = await Promise.all([createTestDatabase(), startInbox(() => {})]);
  const db = await openDatabase({ DATABASE_URL: database.url, DATABASE_POOL: 2 });
  const processEnvironment = {
    DATABASE_URL: database.url,
    DATABASE_POOL: '5',
    SMTP_URL: inbox.smtpUrl,
    TRUSTED_PROXIES: '1',
    ...environment,
  };
  const workers = [1, 2].map(() => startCommand('worker', processEnvironment));
  const apis = await Promise.all(
    [1, 2].map(() => startApiProcess(processEnvironment, { cannedSentences })),
  );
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

  return {
    books: await waitForCatalog(urls[0]),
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
