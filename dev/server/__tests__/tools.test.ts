import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { codeMail } from '@glosa/server/auth/pages/code-mail';
import { createSmtpMailer } from '@glosa/server/auth/smtp-mailer';
import { expect, onTestFinished, test } from 'vitest';

import { createCaller } from '../../../test/support/test-api';
import { openLedger } from '../store/ledger';
import { startTools } from '../tools';

async function start(options = {}) {
  const printed = [];
  const print = (line) => printed.push(line);
  const tools = await startTools({ host: '127.0.0.1', port: 0, print, ...options });
  onTestFinished(tools.stop);
  return { ...tools, printed, call: createCaller(`http://127.0.0.1:${tools.port}`) };
}

test('the inbox takes mail by SMTP, prints its code and shows it', async () => {
  const { smtpUrl, printed, call } = await start();
  const mailer = createSmtpMailer({ SMTP_URL: smtpUrl, MAIL_FROM: 'hello@glosa.example' });
  await mailer.send(codeMail('ana@glosa.example', '042917'));
  expect(printed).toEqual(['Mail to ana@glosa.example: 042917 is your Glosa sign-in code']);
  expect((await call('GET', '/inbox')).body).toContain('042917');
});

test('the store remembers purchases and its switches after a restart', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'glosa-store-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const storeFile = join(folder, 'cache', 'store.json');
  const { call } = await start({ storeFile });
  const { body } = await call('POST', '/store/purchase', {
    customer: 'a',
    region: 'US',
    planId: 'year',
  });
  await call('POST', '/store/switches', new URLSearchParams({ region: 'GB' }));

  const restarted = openLedger(storeFile);
  expect(await restarted.verifier.verify(body.proof)).not.toBeNull();
  expect(restarted.plans('a', 'US')[0]).toMatchObject({ price: '£4.99', trialDays: null });
});
