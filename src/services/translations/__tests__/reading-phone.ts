import { afterAll, beforeAll, onTestFinished } from 'vitest';

import { startBadNetwork } from '../../../../test/support/bad-network';
import { sessionOf, startPhone } from '../../../../test/support/phone';
import { startTestApi } from '../../../../test/support/test-api';

let api;
beforeAll(async () => {
  api = await startTestApi();
});
afterAll(() => api.stop());

/** A signed-in phone on the real API, through a network that the test can cut. */
export async function startReadingPhone() {
  const network = await startBadNetwork(api.url);
  onTestFinished(network.stop);
  const user = await api.signUp();
  const phone = await startPhone({
    apiUrl: network.url,
    session: await sessionOf(user),
    clock: api.clock,
  });
  const spanish = await api.spanish;
  const sentencesOf = (text) =>
    spanish.analyze(text).map((each) => ({ ...each, id: String(each.start) }));

  return {
    ...{ api, network, user, phone, sentencesOf },
    translations: () => phone.account.translations,
    requestsTo: (path) => network.log.filter(({ line }) => line === `POST ${path}`).length,
    wordIn: (text, token) => ({ sentence: sentencesOf(text)[0], token }),
  };
}
