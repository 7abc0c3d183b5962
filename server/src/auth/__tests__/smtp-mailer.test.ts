import { createServer } from 'node:net';

import { expect, onTestFinished, test } from 'vitest';

import { listen } from '../../http/listen';
import { codeMail } from '../pages/code-mail';
import { createSmtpMailer } from '../smtp-mailer';

// The library alone would wait 30 seconds for a greeting.
test('gives up on a mail server that accepts and says nothing', { timeout: 25_000 }, async () => {
  const silent = createServer((socket) => socket.resume());
  const port = await listen(silent, { host: '127.0.0.1', port: 0 });
  onTestFinished(() => void silent.close());

  const mailer = createSmtpMailer({
    SMTP_URL: `smtp://127.0.0.1:${port}`,
    MAIL_FROM: 'a@glosa.example',
  });
  await expect(mailer.send(codeMail('b@glosa.example', '123456'))).rejects.toMatchObject({
    code: 'ETIMEDOUT',
  });
});
