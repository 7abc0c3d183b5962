import { readingsIn } from '@glosa/core/glossary';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { addTestBook } from '../../../../test/support/books';
import { startTestApi } from '../../../../test/support/test-api';

let api;
let user;
beforeAll(async () => {
  api = await startTestApi();
  user = await api.signUp();
});
afterAll(() => api.stop());

const word = (text) => ({ text, kind: 'word', from: 'es', to: 'en' });

test('answers a guest with the translation and every reading', async () => {
  const { body } = await api.guest('POST', '/translate', word('¿Árboles'));
  expect(body).toMatchObject({ translated: 'trees', lemma: 'árbol', pos: 'noun' });

  const { body: vino } = await api.guest('POST', '/translate', word('vino'));
  expect([vino.translated, ...vino.alternatives]).toEqual(expect.arrayContaining(['came', 'wine']));
  expect(vino.readings.map(({ lemma }) => lemma).sort()).toEqual(['venir', 'vino']);
});

test.each(['zxqwerty', '¡…!', '__zxq__', 'zxq\u0000\ud800'])(
  'has no translation for %j',
  async (text) => {
    const { body } = await api.guest('POST', '/translate', word(text));
    expect(body).toMatchObject({ translated: null, pos: 'unknown', readings: [] });
  },
);

test('a tap costs no database query', async () => {
  const query = vi.spyOn(api.db.sequelize, 'query');
  expect((await user.call('POST', '/translate', word('casa'))).status).toBe(200);
  expect(query).not.toHaveBeenCalled();
  query.mockRestore();
});

test.each([
  { text: ' ' },
  { text: 'a'.repeat(201) },
  { kind: 'page' },
  { from: 'fr' },
  { to: 'de' },
])('refuses a bad request %#', async (fault) => {
  expect((await api.guest('POST', '/translate', { ...word('casa'), ...fault })).status).toBe(400);
});

test('conjugates verbs only', async () => {
  const { body } = await api.guest('GET', `/conjugations/${encodeURIComponent('oír')}`);
  expect(body).toMatchObject({ gerund: 'oyendo', participle: 'oído' });
  expect(body.tenses[0].forms).toEqual(['oigo', 'oyes', 'oye', 'oímos', 'oís', 'oyen']);
  expect((await api.guest('GET', '/conjugations/mesa')).status).toBe(404);
});

test('answers many words at once, as it would each', async () => {
  const words = ['vino', 'vinos', 'constructor', 'sin embargo', 'zxqwerty'];
  const { body } = await user.call('POST', '/glossary', { words });
  for (const text of words) {
    expect(readingsIn(body, text)).toEqual(
      (await user.call('POST', '/translate', word(text))).body.readings,
    );
  }
  expect((await api.guest('POST', '/glossary', { words })).status).toBe(401);
  expect((await user.call('POST', '/glossary', { words: Array(501).fill('a') })).status).toBe(400);
});

test.each(['glossary', 'glossary/0'])(
  "gives a book's %s only to those who may read it",
  async (part) => {
    const own = await addTestBook(api, { ownerId: user.id });
    const foreign = await addTestBook(api, { countries: ['ES'] });
    const stranger = await api.signUp();
    const statusOf = async (call, { id }) => (await call('GET', `/books/${id}/${part}`)).status;

    expect(await statusOf(user.call, own)).toBe(200);
    expect(await statusOf(stranger.call, own)).toBe(404);
    expect(await statusOf(api.guest, own)).toBe(401);
    expect(await statusOf(user.call, foreign)).toBe(451);
  },
);

test('refuses a shard that is out of range, or of a replaced book', async () => {
  const { id } = await addTestBook(api);
  await addTestBook(api, { id });
  expect((await user.call('GET', `/books/${id}/glossary/0?version=1`)).status).toBe(409);
  expect((await user.call('GET', `/books/${id}/glossary/1?version=2`)).status).toBe(404);
});
