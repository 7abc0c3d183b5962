import { createTransport } from 'nodemailer';

import type { Mailer } from '../services';
import type { ApiSettings } from '../settings';

export function createSmtpMailer(settings: Pick<ApiSettings, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const transport = createTransport(settings.SMTP_URL, { from: settings.MAIL_FROM });
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}
