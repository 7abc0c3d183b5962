import { placeOf } from '@glosa/core/book';
import { unpackChunk } from '@glosa/core/chunk-codec';
import { reanalyzeBook } from '@glosa/server/books/reanalysis';
import { expect, it } from 'vitest';

import { addTestBook } from '../../../../test/support/books';
import { seedWords, testWord } from '../../../../test/support/words';
import { startReadingPhone } from './reading-phone';

const TEXT = 'Llovía. Nadie vino ayer.';
const WORD_OFFSET = TEXT.indexOf('vino');

/** An older analyser, which misses the sentence boundary and reads vino as the noun. */
function analyzeOutdated(text) {
  const span = { surface: 'vino', start: WORD_OFFSET, end: WORD_OFFSET + 'vino'.length };
  const token = { ...span, lemma: 'vino', pos: 'noun', form: '', sense: '1', band: 2 };
  return [{ start: 0, text, tokens: [token], expressions: [] }];
}

async function startWithOutdatedBook() {
  const client = await startReadingPhone();
  const { api, user } = client;
  const spanish = await api.spanish;
  const { id: bookId } = await addTestBook(
    { db: api.db, spanish: { ...spanish, version: 'old', analyze: analyzeOutdated } },
    { chapters: [TEXT] },
  );

  async function fetchWordAt(offset, version) {
    const { body } = await user.call('GET', `/books/${bookId}/chunks/0?version=${version}`);
    const sentence = unpackChunk(body)[0].sentences.findLast((each) => placeOf(each) <= offset);
    const token = sentence.tokens.findIndex(({ start }) => placeOf(sentence) + start === offset);
    return { sentence, token };
  }
  const reanalyzeTestBook = () => reanalyzeBook(api.db, spanish, bookId);
  return { ...client, bookId, fetchWordAt, reanalyzeTestBook };
}

it('keeps a position on its word when re-analysis splits its sentence', async () => {
  const { api, user, bookId, fetchWordAt, reanalyzeTestBook } = await startWithOutdatedBook();
  await user.call('PUT', '/position', {
    libraryItemId: bookId,
    chapterIndex: 0,
    sentenceId: '0',
    offset: WORD_OFFSET,
    percent: 50,
    updatedAt: new Date(api.clock.now()).toISOString(),
  });

  await reanalyzeTestBook();

  const [{ sentenceId, offset }] = (await user.call('GET', '/sync')).body.positions;
  const { sentence, token } = await fetchWordAt(Number(sentenceId) + offset, 2);
  expect([sentence.text, sentence.tokens[token].surface]).toEqual(['Nadie vino ayer.', 'vino']);
});

it('gives the new reading from a word cached before re-analysis, offline', async () => {
  const { translations, network, bookId, fetchWordAt, reanalyzeTestBook } =
    await startWithOutdatedBook();
  const before = await translations().gloss(bookId, await fetchWordAt(WORD_OFFSET, 1));

  await reanalyzeTestBook();
  network.cut();

  const after = await translations().gloss(bookId, await fetchWordAt(WORD_OFFSET, 2));
  expect([before.text, after.text]).toEqual(['wine', 'came']);
});

it('leaves a saved word and its schedule unchanged by re-analysis', async () => {
  const { api, user, bookId, reanalyzeTestBook } = await startWithOutdatedBook();
  const word = testWord('vino', { libraryItemId: bookId, place: WORD_OFFSET, grades: ['good'] });
  await seedWords(api, user, [word]);
  const { words: expected } = (await user.call('GET', '/sync')).body;

  await reanalyzeTestBook();

  expect(expected).toHaveLength(1);
  expect((await user.call('GET', '/sync')).body.words).toEqual(expected);
});
