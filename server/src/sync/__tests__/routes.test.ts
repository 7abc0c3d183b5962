import { MAX_FACT_CHARS, MAX_FACTS } from '@glosa/core/sync/changes';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestApi } from '../../../../test/support/test-api';
import { seedWords } from '../../../../test/support/words';
import { ENTRIES_PER_PAGE } from '../pull';

let api;
beforeAll(async () => {
  api = await startTestApi();
});
afterAll(() => api.stop());

const pull = async (user, since) => (await user.call('GET', `/sync?since=${since}`)).body;
async function setFact(user, key, value) {
  const updatedAt = new Date(api.clock.now()).toISOString();
  return (await user.call('PUT', `/facts/${key}`, { value, updatedAt })).status;
}

test('a pull comes in pages, and then brings only what changed', async () => {
  const user = await api.signUp();
  await seedWords(api, user, ENTRIES_PER_PAGE + 3);
  const first = await pull(user, 0);
  const second = await pull(user, first.revision);
  expect([first.words.length, first.more]).toEqual([ENTRIES_PER_PAGE, true]);
  expect([second.words.length, second.more]).toEqual([3, false]);

  await setFact(user, 'known:olla', true);
  expect(await pull(user, second.revision)).toMatchObject({
    words: [],
    facts: [{ key: 'known:olla', value: true }],
  });
});

test('a phone that pulls amid concurrent writes misses none', async () => {
  const user = await api.signUp();
  let writing = true;
  const writes = Array.from({ length: 40 }, (_, index) => setFact(user, `fact-${index}`, index));
  void Promise.allSettled(writes).then(() => (writing = false));
  const pages = [await pull(user, 0)];
  while (writing) pages.push(await pull(user, pages.at(-1).revision));
  pages.push(await pull(user, pages.at(-1).revision));
  expect(pages.flatMap(({ facts }) => facts)).toHaveLength(40);
});

test('a phone that is ahead of a restored database is told the revision that it has', async () => {
  const user = await api.signUp();
  await seedWords(api, user, 2);
  expect((await pull(user, 900)).revision).toBe((await pull(user, 0)).revision);
  expect(await pull(user, -1)).toMatchObject({ code: 'invalid-request' });
});

test('a damaged row does not hold back the rest of a pull', async () => {
  const user = await api.signUp();
  await seedWords(api, user, 2);
  await api.db.ReaderEntry.update({ entry: {} }, { where: { userId: user.id, key: 'palabra0' } });
  expect((await pull(user, 0)).words).toMatchObject([{ lemma: 'palabra1' }]);
});

test('a deeply nested fact is refused', async () => {
  const { token } = await api.signUp();
  const value = '['.repeat(100_000) + ']'.repeat(100_000);
  const answer = await fetch(`${api.url}/facts/deep`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    body: `{"updatedAt":"2020-01-01T00:00:00Z","value":${value}}`,
  });
  expect(answer.status).toBe(400);
});

test('facts are bounded in size and number', async () => {
  const user = await api.signUp();
  expect(await setFact(user, 'big', 'x'.repeat(MAX_FACT_CHARS))).toBe(400);
  expect(await setFact(user, 'none', undefined)).toBe(400);
  await api.db.sequelize.query(
    `INSERT INTO reader_entries (user_id, collection, key, revision, entry, counted_since)
     SELECT $1, 'facts', n, -n, '{}', now() FROM generate_series(1, $2::integer) n`,
    { bind: [user.id, MAX_FACTS - 1] },
  );
  expect([await setFact(user, 'last', 1), await setFact(user, 'extra', 1)]).toEqual([204, 422]);
  expect([await setFact(user, 'last', null), await setFact(user, 'extra', 1)]).toEqual([204, 204]);
});
