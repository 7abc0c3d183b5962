import { afterAll, onTestFinished } from 'vitest';

import { startBadNetwork } from '../../../../test/support/bad-network';
import { sessionOf, startPhone } from '../../../../test/support/phone';
import { startTestApi } from '../../../../test/support/test-api';

export const api = await startTestApi();
afterAll(api.stop);

/** A signed-in phone that has synced, with a network of its own to the real server. */
export async function phoneOf(user, overrides = {}) {
  const network = await startBadNetwork(api.url);
  onTestFinished(network.stop);
  const session = await sessionOf(user);
  const phone = await startPhone({ session, apiUrl: network.url, ...overrides });
  await phone.account.sync.now();
  return Object.assign(phone, { network });
}

export async function twoPhones(options = {}) {
  const user = await api.signUp(options);
  return [await phoneOf(user), await phoneOf(user), user];
}

export async function sync(...phones) {
  for (const phone of phones) {
    await phone.account.words.load();
    if (!(await phone.account.sync.now())) throw new Error('A sync did not finish.');
  }
}

export const wordOn = (phone, lemma) => phone.account.words.all.get().get(lemma);

export const unsentOn = (phone) => phone.account.sync.status.get().unsent;

export const positionAt = (libraryItemId, sentence) => ({
  libraryItemId,
  chapterIndex: 0,
  sentenceId: String(sentence),
  offset: 0,
  percent: 1,
});

/** All that the reader sees on a phone. */
export async function dataOn({ account: { library, positions, words, facts } }) {
  await Promise.all([words.load(), facts.load()]);
  const copyOf = ({ all }) => new Map(all.get());
  return {
    library: library.items.get(),
    positions: copyOf(positions),
    words: copyOf(words),
    facts: copyOf(facts),
  };
}
