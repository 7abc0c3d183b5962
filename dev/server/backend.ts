import { createRequire } from 'node:module';

import { startApi } from '@glosa/server/api';
import { createSmtpMailer } from '@glosa/server/auth/smtp-mailer';
import { createDatabaseIfMissing } from '@glosa/server/db/connection';
import { migrate } from '@glosa/server/db/migrator';
import { createLogger } from '@glosa/server/logger';
import { openContext } from '@glosa/server/open-context';
import { apiSettingsSchema, parseSettings } from '@glosa/server/settings';
import { createSentenceEngine } from '@glosa/server/translate/engine/create-engine';
import pretty from 'pino-pretty';

import { startChild } from './child';
import type { Tools } from './tools';

const WORKER_SCRIPT = createRequire(import.meta.url).resolve('@glosa/server/bin/worker');

const readableLog = () =>
  pretty({ ignore: 'pid,hostname', translateTime: 'SYS:HH:MM:ss', sync: true });

/** The real API and worker on a migrated database, with mail and purchases going to `tools`. */
export async function startBackend(overrides: Record<string, string | undefined>, tools: Tools) {
  const environment = {
    MAIL_FROM: 'Glosa <hello@glosa.example>',
    ...overrides,
    SMTP_URL: tools.smtpUrl,
  };
  const settings = parseSettings(apiSettingsSchema, environment);
  await createDatabaseIfMissing(settings.DATABASE_URL);
  await migrate(settings.DATABASE_URL);

  const context = await openContext(settings, createLogger(settings, readableLog()));
  const api = await startApi({
    ...context,
    mailer: createSmtpMailer(settings),
    purchaseVerifier: tools.purchaseVerifier,
    sentenceEngine: createSentenceEngine(context),
  });
  const worker = startChild(['--import', 'tsx', WORKER_SCRIPT], {
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'inherit', 'pipe'],
  });
  worker.child.stderr?.pipe(readableLog());

  return {
    port: api.port,
    async stop() {
      await Promise.all([worker.stop(), api.stop()]);
    },
  };
}
