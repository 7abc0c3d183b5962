import { FREE_SAVED_WORDS, FREE_SENTENCES_PER_DAY } from '@glosa/core/limits';
import { LANGUAGES } from '@glosa/core/translate-api';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { runCrowd } from '../bench/crowd';
import { startCluster } from '../support/cluster';
import { testWord } from '../support/words';

let cluster;
beforeAll(async () => void (cluster = await startCluster()), 300_000);
afterAll(() => cluster.stop());

/** Sends `requestCount` requests concurrently, and counts the responses by status. */
async function countStatuses(requestCount, sendRequest) {
  const counts = {};
  const requests = Array.from({ length: requestCount }, (_, index) => sendRequest(index));
  for (const { status } of await Promise.all(requests)) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

test('two API processes and two workers serve concurrent readers with no errors', async () => {
  const result = await runCrowd(cluster, { readerCount: 6, thinkTimeMs: 10, timeoutMs: 100_000 });
  expect(result).toMatchObject({
    errors: [],
    actions: { import: { count: 2 }, sync: { count: 6 } },
  });
}, 120_000);

test('the word limit holds across processes', async () => {
  const call = await cluster.signIn('words@glosa.example');
  const body = { encounter: testWord('olla'), updatedAt: new Date().toISOString() };
  const saveWord = (index) => call('PUT', `/words/palabra${index}`, body);
  expect(await countStatuses(FREE_SAVED_WORDS + 6, saveWord)).toEqual({
    204: FREE_SAVED_WORDS,
    402: 6,
  });
});

test('the sentence limit holds across processes', async () => {
  const call = await cluster.signIn('sentences@glosa.example');
  const translateSentence = (index) =>
    call('POST', '/translate', { ...LANGUAGES, kind: 'sentence', text: `Vi ${index} gatos.` });
  expect(await countStatuses(FREE_SENTENCES_PER_DAY + 6, translateSentence)).toEqual({
    200: FREE_SENTENCES_PER_DAY,
    402: 6,
  });
});

test('the limit on sign-in codes holds across processes', async () => {
  const requestCode = () => cluster.requestCode('codes@glosa.example', '192.0.2.1');
  expect(await countStatuses(8, requestCode)).toEqual({ 303: 5, 429: 3 });
});

test('a sign-in code works once across processes', async () => {
  const { code, enter } = await cluster.requestCode('once@glosa.example');
  const guest = cluster.createRoundRobinCaller();
  expect(await countStatuses(4, () => enter(code, guest))).toEqual({ 303: 1, 400: 3 });
});

test('five wrong guesses across processes invalidate a sign-in code', async () => {
  const { code, enter } = await cluster.requestCode('guesses@glosa.example');
  const guest = cluster.createRoundRobinCaller();
  await countStatuses(5, () => enter(code === '000000' ? '000001' : '000000', guest));
  expect((await enter(code, guest)).body).toContain('This code no longer works.');
});
