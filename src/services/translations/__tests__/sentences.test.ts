import { DAY_MS } from '@glosa/core/time';
import { expect, test } from 'vitest';

import { startReadingPhone } from './reading-phone';

async function start() {
  const reading = await startReadingPhone();
  const hold = (text, neighbours = {}) =>
    reading
      .translations()
      .translateSentence({ bookId: 'book', sentence: reading.sentencesOf(text)[0], ...neighbours });
  return { ...reading, hold };
}

test('the phone itself stops at ten a day, and still shows those it has', async () => {
  const { hold, requestsTo, phone, api } = await start();
  for (let left = 9; left >= 0; left -= 1) expect((await hold(`Frase ${left}`)).left).toBe(left);
  await phone.restart();

  expect(await hold('La mesa cojea.')).toEqual({ kind: 'limit' });
  expect(await hold('Frase 3')).toMatchObject({ translated: 'English for: Frase 3', left: 0 });
  expect(requestsTo('/translate')).toBe(10);

  api.clock.advance(2 * DAY_MS);
  expect(await hold('La mesa cojea.')).toMatchObject({ translated: 'The table wobbles.', left: 9 });
});

test('holding a sentence twice at once counts once', async () => {
  const { hold } = await start();
  const outcomes = await Promise.all([hold('La mesa cojea.'), hold('La mesa cojea.')]);
  expect(outcomes.map(({ left }) => left)).toEqual([9, 9]);
});

test('translates the whole of a sentence that runs over lines', async () => {
  const { hold } = await start();
  expect((await hold('El río baja\nhacia el mar.')).translated).toBe(
    'The river runs down to the sea.',
  );
});

test('the cache key includes the preceding text', async () => {
  const { hold, network } = await start();
  await hold('Vino.', { before: '¿Y Ana?' });
  network.cut();
  expect((await hold('Vino.', { before: '¿Y Ana?' })).kind).toBe('translated');
  expect(await hold('Vino.', { before: '¿Y Juan?' })).toEqual({ kind: 'offline' });
});

test('tells a failure from a missing engine, and keeps neither', async () => {
  const { hold, api } = await start();
  api.sentenceEngine.timesOut = true;
  expect(await hold('La mesa cojea.')).toEqual({ kind: 'failed' });
  Object.assign(api.sentenceEngine, { timesOut: false, name: null });
  expect(await hold('La mesa cojea.')).toEqual({ kind: 'no-engine' });
  api.sentenceEngine.name = 'canned';
  expect((await hold('La mesa cojea.')).left).toBe(9);
});
