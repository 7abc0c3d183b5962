import { startApi } from '../api';
import { createSmtpMailer } from '../auth/smtp-mailer';
import { runMain } from '../lifecycle';
import { openContext } from '../open-context';
import { apiSettingsSchema, parseSettings } from '../settings';
import { createSentenceEngine } from '../translate/engine/create-engine';

runMain(async () => {
  const context = await openContext(parseSettings(apiSettingsSchema));
  return startApi({
    ...context,
    mailer: createSmtpMailer(context.settings),
    // docs/releasing.md shows how to connect a store.
    purchaseVerifier: null,
    sentenceEngine: createSentenceEngine(context),
  });
});
