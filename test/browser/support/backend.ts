import { createSmtpMailer } from '@glosa/server/auth/smtp-mailer';

import { startTools } from '../../../dev/server/tools';
import { startTestApi, TEST_ENVIRONMENT } from '../../support/test-api';

/** The real API and worker with our own stories loaded, real mail, and the dev store. */
export async function startBrowserBackend(environment = {}) {
  const { APP_URL } = process.env;
  const tools = await startTools({ host: '127.0.0.1', port: 0, print() {} });
  const api = await startTestApi({
    environment: {
      BROWSER_ORIGINS: APP_URL,
      SIGN_IN_REDIRECTS: `${APP_URL}/sign-in`,
      ...environment,
    },
    mailer: createSmtpMailer({ ...TEST_ENVIRONMENT, SMTP_URL: tools.smtpUrl }),
    purchaseVerifier: tools.purchaseVerifier,
  });
  await api.startWorker();
  await api.jobsDone();

  return {
    ...api,
    tools,

    /** Points a browser context's app at this backend. */
    attach: (context) =>
      context.addInitScript((ports) => (globalThis.GLOSA_PORTS = ports), {
        api: Number(new URL(api.url).port),
        tools: tools.port,
      }),

    async stop() {
      await api.stop();
      await tools.stop();
    },
  };
}
