import { randomUUID } from 'node:crypto';

import { FREE_SAVED_WORDS } from '@glosa/core/limits';
import { wordRules } from '@glosa/core/sync/word-rules';
import { HOUR_MS, MINUTE_MS } from '@glosa/core/time';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestApi } from '../../../../test/support/test-api';
import { seedWords, testWord } from '../../../../test/support/words';

let api;
beforeAll(async () => {
  api = await startTestApi();
});
afterAll(() => api.stop());

const time = (offset = 0) => new Date(api.clock.now() + offset).toISOString();
const pathOf = (lemma) => `/words/${encodeURIComponent(lemma)}`;
const statusOf = async (answer) => (await answer).status;

const save = (user, lemma, updatedAt = time()) =>
  statusOf(user.call('PUT', pathOf(lemma), { updatedAt, encounter: testWord(lemma) }));
const edit = (user, lemma, fields) =>
  statusOf(user.call('PUT', pathOf(lemma), { updatedAt: time(), edit: fields }));
const remove = (user, lemma) =>
  statusOf(user.call('DELETE', `${pathOf(lemma)}?updatedAt=${time()}`));
const grade = (user, savedWordId, fields = {}) => {
  const review = { id: randomUUID(), savedWordId, grade: 'good', reviewedAt: time(), ...fields };
  return statusOf(user.call('POST', '/reviews', review));
};
const wordsOf = async (user) =>
  (await user.call('GET', '/sync')).body.words.flatMap((entry) => wordRules.show(entry) ?? []);

test('concurrent saves cannot pass the free limit', async () => {
  const user = await api.signUp();
  await seedWords(api, user, FREE_SAVED_WORDS - 2);
  const statuses = await Promise.all([...'abcdefghijklmnop'].map((lemma) => save(user, lemma)));
  expect(statuses.toSorted()).toEqual([204, 204, ...Array(14).fill(402)]);
  expect(await wordsOf(user)).toHaveLength(FREE_SAVED_WORDS);
});

test('at the limit a held word can be saved again, and a deletion makes room', async () => {
  const user = await api.signUp();
  await seedWords(api, user, FREE_SAVED_WORDS);
  expect([await save(user, 'palabra49'), await save(user, 'olla')]).toEqual([204, 402]);
  await remove(user, 'palabra0');
  expect([await save(user, 'olla'), await save(user, 'palabra0')]).toEqual([204, 402]);
});

test('after premium ends the oldest words stay live, and the rest are kept read-only', async () => {
  const user = await api.signUp({ premium: true });
  await seedWords(api, user, FREE_SAVED_WORDS + 1);
  expect(await save(user, 'olla')).toBe(204);
  await api.db.User.update({ premiumExpiresAt: time(-MINUTE_MS) }, { where: { id: user.id } });
  const whilePremium = time(-2 * MINUTE_MS);

  expect(await grade(user, 'palabra49')).toBe(204);
  expect(await grade(user, 'palabra50')).toBe(402);
  expect(await edit(user, 'palabra50', { note: 'no' })).toBe(402);
  expect(await grade(user, 'palabra50', { reviewedAt: whilePremium })).toBe(204);
  expect(await save(user, 'jarra', whilePremium)).toBe(402);
  expect(await wordsOf(user)).toHaveLength(FREE_SAVED_WORDS + 2);

  expect([await remove(user, 'olla'), await remove(user, 'palabra0')]).toEqual([204, 204]);
  expect(await grade(user, 'palabra50')).toBe(204);
});

test('a repeated grade counts once, and does not come back after its undoing', async () => {
  const user = await api.signUp();
  await save(user, 'olla');
  const review = { id: randomUUID(), reviewedAt: time() };
  await Promise.all([grade(user, 'olla', review), grade(user, 'olla', review)]);
  expect(await wordsOf(user)).toMatchObject([{ intervalDays: 1, reviews: [review] }]);

  await user.call('DELETE', `/reviews/${review.id}?savedWordId=olla&updatedAt=${time()}`);
  await grade(user, 'olla', review);
  expect(await wordsOf(user)).toMatchObject([{ intervalDays: 0, reviews: [] }]);
});

test.each(['constructor', '__proto__', 'echar de menos', 'y/o ¿50%? #ñ', '$1'])(
  'the lemma %s and any note come back as they were sent',
  async (lemma) => {
    const user = await api.signUp();
    const note = 'nul \0, half \ud83d, $1 \\ \' "';
    expect([await save(user, lemma), await edit(user, lemma, { note })]).toEqual([204, 204]);
    expect(await wordsOf(user)).toMatchObject([{ lemma, note }]);
  },
);

test('bad input is refused and stores nothing', async () => {
  const user = await api.signUp();
  expect(await save(user, 'a\0b')).toBe(400);
  expect(await save(user, 'a'.repeat(251))).toBe(400);
  expect(await save(user, 'olla', 'yesterday')).toBe(400);
  expect(await save(user, 'olla', '0000-01-01T00:00:00Z')).toBe(400);
  expect(await save(user, 'olla', time(HOUR_MS))).toBe(409);
  expect(await statusOf(user.call('PUT', '/words/olla'))).toBe(400);
  expect(await edit(user, 'olla', { note: 'x'.repeat(2001) })).toBe(400);
  expect(await grade(user, 'olla', { grade: 'perfect' })).toBe(400);
  expect(await grade(user, 'olla')).toBe(404);
  expect((await user.call('GET', '/sync')).body.words).toEqual([]);
});
