import { createTransport } from 'nodemailer';

import type { Mailer } from '../services';
import type { ApiSettings } from '../settings';

// Someone is watching the sign-in page, and the library's own limits run to minutes.
const TIMEOUTS = {
  dnsTimeout: 4000,
  connectionTimeout: 4000,
  greetingTimeout: 4000,
  socketTimeout: 8000,
};

export function createSmtpMailer(settings: Pick<ApiSettings, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const transport = createTransport(
    { url: settings.SMTP_URL, ...TIMEOUTS },
    { from: settings.MAIL_FROM },
  );
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}
