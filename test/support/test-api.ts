import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { DAY_MS } from '@glosa/core/time';
import { startApi } from '@glosa/server/api';
import { openSession } from '@glosa/server/auth/sessions';
import { openDatabase } from '@glosa/server/db/database';
import { openContext } from '@glosa/server/open-context';
import { apiSettingsSchema, parseSettings } from '@glosa/server/settings';
import { startWorker } from '@glosa/server/worker';

import { createCannedEngine } from './canned-engine';
import { createTestClock } from './clock';
import { createTestDatabase } from './database';

/** With these, a server has our own stories and dictionary only, and asks no other host. */
export const TEST_ENVIRONMENT = {
  HOST: '127.0.0.1',
  PORT: '0',
  LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Glosa <hello@glosa.example>',
  CONTENT_DOWNLOADS: 'false',
  CONTENT_CACHE: '.cache/tests',
  ANALYSIS_THREADS: '0',
};

/** Calls the API as a guest, or with a token. Resolves to `{ status, headers, body }`. */
export function createCaller(url, token?) {
  return async (method, path, body?, headers = {}) => {
    const isJson =
      body !== undefined && !(body instanceof FormData || body instanceof URLSearchParams);
    const response = await fetch(url + path, {
      method,
      redirect: 'manual',
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const text = await response.text();
    const answersJson = text && response.headers.get('content-type')?.includes('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: answersJson ? JSON.parse(text) : text,
    };
  };
}

/**
 * Starts the real API on `existingDatabase` or a new one, and drops that database on `stop`.
 * `environment` overrides settings, and the other options override services.
 */
export async function startTestApi({
  environment = {},
  existingDatabase = undefined,
  ...services
} = {}) {
  const database = existingDatabase ?? (await createTestDatabase());
  const settings = parseSettings(apiSettingsSchema, {
    ...TEST_ENVIRONMENT,
    DATABASE_URL: database.url,
    ...environment,
  });
  const mails = [];
  const context = {
    ...(await openContext(settings)),
    clock: createTestClock(),
    mailer: { send: async (mail) => void mails.push(mail) },
    purchaseVerifier: null,
    sentenceEngine: createCannedEngine(),
    ...services,
  };
  const api = await startApi(context);
  const url = `http://127.0.0.1:${api.port}`;
  const workers = new Set();

  return {
    ...context,
    context,
    url,
    mails,
    guest: createCaller(url),

    /** A new account with a session. Its `call` sends the token. */
    async signUp({ premium = false, country = 'US' } = {}) {
      const user = await context.db.User.create({
        authSubject: `${randomUUID()}@glosa.example`,
        createdAt: new Date(context.clock.now()),
        country,
        premiumExpiresAt: premium ? new Date(context.clock.now() + 30 * DAY_MS) : null,
      });
      const token = await openSession(context, user.id);
      return { id: user.id, email: user.authSubject, token, call: createCaller(url, token) };
    },

    async startWorker() {
      const worker = await startWorker({ ...context, db: await openDatabase(settings) });
      workers.add(worker);
      return { stop: () => workers.delete(worker) && worker.stop() };
    },

    /** Waits until the queue holds no job that is due. */
    async jobsDone() {
      const due = 'SELECT 1 FROM graphile_worker.jobs WHERE run_at <= now() LIMIT 1';
      while (await context.db.sequelize.query(due, { plain: true })) await setTimeout(50);
    },

    async stop() {
      try {
        for (const worker of workers) await worker.stop();
        await api.stop();
      } finally {
        await database.drop();
      }
    },
  };
}
