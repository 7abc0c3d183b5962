import { FREE_SAVED_WORDS } from '@glosa/core/limits';
import { DAY_MS } from '@glosa/core/time';
import { expect, test, vi } from 'vitest';

import { seedWords, testWord } from '../../../../test/support/words';
import { api, sync, twoPhones, unsentOn, wordOn } from './phones';

async function phonesWithWords(count, options) {
  const [a, b, user] = await twoPhones(options);
  await seedWords(api, user, count);
  await sync(a, b);
  return [a, b, user];
}

/** The first phone's word is the older, but the second's takes the last place on the server. */
async function bothTakeTheLastPlace() {
  const [a, b, user] = await phonesWithWords(FREE_SAVED_WORDS - 1);
  a.network.cut();
  await a.account.words.save(testWord('olla'));
  await a.account.words.grade('olla', 'good');
  await b.account.words.save(testWord('jarra'));
  await sync(b);
  a.network.mend();
  await sync(a);
  return [a, b, user];
}

test('quick taps cannot store a word past the limit', async () => {
  const [{ account }] = await phonesWithWords(FREE_SAVED_WORDS - 1);
  const saves = ['olla', 'jarra', 'olla'].map((lemma) => account.words.save(testWord(lemma)));
  expect(await Promise.all(saves)).toEqual(['saved', 'limit', 'saved']);
  expect(account.words.all.get().size).toBe(FREE_SAVED_WORDS);
});

test('an extra word waits read-only, and is sent with its grades when there is room', async () => {
  const [a, b] = await bothTakeTheLastPlace();
  a.network.log.length = 0;
  await a.restart();
  await sync(a);
  expect([...a.account.words.readOnly.get()]).toEqual(['olla']);
  expect([...a.account.words.waiting.get()]).toEqual(['olla']);
  expect(await a.account.words.edit('olla', { note: 'no' })).toBe('limit');
  expect(a.network.log.filter(({ status }) => status === 402)).toEqual([]);

  await b.account.words.remove('palabra0');
  await sync(b, a, b);
  expect(wordOn(b, 'olla').reviews).toHaveLength(1);
  expect([a.account.words.readOnly.get().size, unsentOn(a)]).toEqual([0, 0]);
});

test('becoming premium sends a waiting word', async () => {
  const [a, b, user] = await bothTakeTheLastPlace();
  const premiumExpiresAt = new Date(api.clock.now() + DAY_MS);
  await api.db.User.update({ premiumExpiresAt }, { where: { id: user.id } });
  await a.account.premium.refresh();
  await vi.waitUntil(() => unsentOn(a) === 0, 30_000);
  await sync(b);
  expect(wordOn(b, 'olla')).toBeDefined();
});

test('deleting a waiting word empties the queue', async () => {
  const [a, b] = await bothTakeTheLastPlace();
  await a.account.words.remove('olla');
  await sync(a, b);
  expect([wordOn(a, 'olla'), wordOn(b, 'olla'), unsentOn(a)]).toEqual([undefined, undefined, 0]);
});

test('when premium ends, nothing done offline before it is lost', async () => {
  const [a, b] = await phonesWithWords(FREE_SAVED_WORDS + 1, { premium: true });
  a.network.cut();
  await a.account.words.grade('palabra50', 'good');
  await a.account.words.save(testWord('olla'));
  for (const { clock } of [api, a.device, b.device]) clock.advance(31 * DAY_MS);

  expect(await a.account.words.grade('palabra50', 'good')).toBeNull();
  expect(await a.account.words.grade('palabra49', 'good')).not.toBeNull();
  a.network.mend();
  await sync(a, b);
  expect(wordOn(b, 'palabra50').reviews).toHaveLength(1);
  expect([...a.account.words.readOnly.get()]).toEqual(['palabra50', 'olla']);

  await a.account.words.remove('palabra0');
  expect([...a.account.words.readOnly.get()]).toEqual(['olla']);
});
