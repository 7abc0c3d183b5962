import { promisify } from 'node:util';

import { renderPage } from '@glosa/server/auth/pages/page';
import { listen } from '@glosa/server/http/listen';
import escape from 'escape-html';
import { Router } from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

type Letter = { to: string; subject: string; html: string; receivedAt: Date };

const SHOWN_LETTERS = 20;

const showLetter = ({ to, subject, html, receivedAt }: Letter) => `
  <section>
    <p><strong>${escape(subject)}</strong><br>To ${escape(to)} at ${receivedAt.toLocaleTimeString()}</p>
    <iframe sandbox title="${escape(subject)}" srcdoc="${escape(html)}"
      style="width: 100%; height: 440px; border: 1px solid var(--border); border-radius: 8px"></iframe>
  </section>`;

/** A real SMTP server on loopback that keeps what it is sent, newest first. */
export async function startInbox(print: (line: string) => void) {
  const letters: Letter[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 500,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', html }) => {
        const to = envelope.rcptTo.map(({ address }) => address).join();
        letters.unshift({ to, subject, html: html || '', receivedAt: new Date() });
        print(`Mail to ${to}: ${subject}`);
        done();
      }, done);
    },
  });
  smtp.on('error', (error) => print(`The inbox lost a connection: ${error.message}`));
  const port = await listen(smtp.server, { host: '127.0.0.1', port: 0, setting: 'PORT' });

  return {
    smtpUrl: `smtp://127.0.0.1:${port}`,
    stop: promisify(smtp.close.bind(smtp)),
    lastCodeFor: (address: string) =>
      letters.find(({ to }) => to === address)?.subject.match(/\d+/)?.[0],
    routes: Router().get('/', (_request, response) => {
      const list = letters.slice(0, SHOWN_LETTERS).map(showLetter).join('');
      const body = `<a class="primary" href="">Check for mail</a>${list || '<p>Sign-in codes arrive here.</p>'}`;
      response.send(renderPage({ title: 'Dev inbox', body }));
    }),
  };
}
