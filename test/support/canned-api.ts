/* The production API, with canned sentence translations. */
import { startApi } from '@glosa/server/api';
import { createSmtpMailer } from '@glosa/server/auth/smtp-mailer';
import { runMain } from '@glosa/server/lifecycle';
import { openContext } from '@glosa/server/open-context';
import { apiSettingsSchema, parseSettings } from '@glosa/server/settings';

import { createCannedEngine } from './canned-engine';

runMain(async () => {
  const settings = parseSettings(apiSettingsSchema);
  return startApi({
    ...(await openContext(settings)),
    mailer: createSmtpMailer(settings),
    purchaseVerifier: null,
    sentenceEngine: createCannedEngine(),
  });
});
