import { DAY_MS } from '@glosa/core/time';
import { expect, onTestFinished, test } from 'vitest';

import { startFakeServer } from '../../../../test/support/fake-server';
import { startPhone } from '../../../../test/support/phone';
import { termOf, wordAlone, wordsOfLine } from '../term';
import { startReadingPhone } from './reading-phone';

const OFFLINE = { kind: 'offline' };

function analysedAs({ sentence, token }, analysis) {
  const tokens = sentence.tokens.with(token, { ...sentence.tokens[token], ...analysis });
  return { sentence: { ...sentence, tokens }, token };
}

test('one cached "vino" is "came" here and "wine" there, offline and after a restart', async () => {
  const { translations, network, phone, wordIn } = await startReadingPhone();
  const came = wordIn('Ella vino ayer.', 1);
  expect(translations().peek(came)).toBeUndefined();
  expect((await translations().gloss('book', came)).text).toBe('came');

  network.cut();
  await phone.restart();
  await translations().warm('book');
  expect(translations().peek(wordIn('Bebe el vino.', 2)).text).toBe('wine');
  expect(await translations().gloss('book', wordIn('La mesa cojea.', 1))).toEqual(OFFLINE);
});

test('keeps a word for 90 days', async () => {
  const { translations, network, api, wordIn } = await startReadingPhone();
  const tap = () => translations().gloss('book', wordIn('El gato duerme.', 1));
  await tap();
  network.cut();
  expect((await tap()).text).toBe('cat');
  api.clock.advance(89 * DAY_MS);
  expect((await tap()).text).toBe('cat');
  api.clock.advance(DAY_MS);
  expect(await tap()).toEqual(OFFLINE);
});

test('a name or an unknown word says so, offline too', async () => {
  const { translations, network, wordIn } = await startReadingPhone();
  network.cut();
  expect(await translations().gloss('book', wordIn('Vio a Golfín.', 2))).toEqual({ kind: 'name' });
  expect(translations().peek(wordIn('El zxqwerty.', 1))).toEqual({ kind: 'unknown' });
});

test('an expression is cached apart from its words', async () => {
  const { translations, network, wordIn } = await startReadingPhone();
  const word = wordIn('Sin embargo, llegó.', 0);
  expect((await translations().gloss('book', word)).reading.lemma).toBe('sin embargo');
  network.cut();
  expect((await translations().gloss('book', { ...word, token: 1 })).text).toContain('however');
  expect(await translations().gloss('book', wordAlone(word))).toEqual(OFFLINE);
});

test("a cached word without the token's sense is a miss, and then settles on the same lemma", async () => {
  const { translations, network, requestsTo, wordIn } = await startReadingPhone();
  const wine = wordIn('Bebe el vino.', 2);
  const older = analysedAs(wine, { sense: 'w999' });
  await translations().gloss('book', wine);
  expect(translations().peek(older)).toBeUndefined();
  expect((await translations().gloss('book', older)).text).toBe('wine');
  expect(requestsTo('/translate')).toBe(2);
  network.cut();
  expect((await translations().gloss('book', older)).text).toBe('wine');
});

test('a full phone or a damaged cache never fails a tap', async () => {
  const { translations, phone, wordIn } = await startReadingPhone();
  const { disk } = phone.device;
  await translations().gloss('book', wordIn('El gato.', 1));
  await phone.restart();
  const shards = [...disk.rows.keys()].filter((key) => key.includes('translations/'));
  expect(shards).toHaveLength(1);
  disk.rows.set(shards[0], '{"v":1,"data":[{');
  disk.full = true;
  expect((await translations().gloss('book', wordIn('El gato.', 1))).text).toBe('cat');
});

test('a server that never answers counts as offline', async () => {
  const { wordIn } = await startReadingPhone();
  const server = await startFakeServer();
  onTestFinished(server.stop);
  server.switches.translationTimeout = true;
  const { account } = await startPhone({ apiUrl: server.url });
  expect(await account.translations.gloss('book', wordIn('La casa.', 1))).toEqual(OFFLINE);
});

test('the word-by-word line takes one request, and does not fill the cache', async () => {
  const { translations, network, requestsTo, wordIn } = await startReadingPhone();
  const held = wordIn('Sin embargo, el gato duerme.', 3);
  const line = async () =>
    (await translations().glossAll('book', wordsOfLine(held))).map(({ kind }) => kind);
  await translations().gloss('book', held);

  expect(await line()).toEqual(['found', 'found', 'found', 'found']);
  expect([requestsTo('/glossary'), requestsTo('/translate')]).toEqual([1, 1]);
  network.cut();
  expect(await line()).toEqual(['offline', 'offline', 'found', 'offline']);
});

test('the line of a very long sentence stops at the limit, but has the held word', async () => {
  const { wordIn } = await startReadingPhone();
  const surfaces = wordsOfLine(wordIn(`${'casa '.repeat(200)}gato`, 200)).map(
    (word) => termOf(word).surface,
  );
  expect(surfaces).toEqual([...Array(100).fill('casa'), 'gato']);
});

test('a conjugation that was seen once opens offline', async () => {
  const { translations, network, phone } = await startReadingPhone();
  await translations().conjugate('venir');
  network.cut();
  await phone.restart();
  expect((await translations().conjugate('venir')).gerund).toBe('viniendo');
  await expect(translations().conjugate('ir')).rejects.toMatchObject({ code: 'offline' });
});
