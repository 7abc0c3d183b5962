import { setImmediate as flushPromises } from 'node:timers/promises';

import { placeOf } from '@glosa/core/book';
import { describe, expect, test } from 'vitest';

import { ApiError } from '@/api/client';

import { paragraphs, sampleBook } from '../../layout/__tests__/sample-book';
import { createFakeAccount, openReading } from '../../reading/__tests__/fixtures';
import { MAX_UTTERANCE_CHARS } from '../utterance';

const TWO_CHAPTERS = [['Uno. Dos. Tres.'], ['Cuatro. Cinco.']];
const LONG_SENTENCE = `${Array.from({ length: 600 }, (_, index) => `palabra${index}`).join(' ')}.`;

function createFakeSpeech() {
  const speech = {
    utterance: null,
    speak: (text, options) =>
      new Promise((resolve) => (speech.utterance = { text, ...options, resolve })),
    stop: () => void speech.finish('stopped'),
    async finish(outcome = 'done') {
      speech.utterance?.resolve(outcome);
      speech.utterance = null;
      await flushPromises();
    },
  };
  return speech;
}

async function startNarration(chapters = TWO_CHAPTERS, accountOptions = {}) {
  const book = sampleBook(chapters, 10);
  const speech = createFakeSpeech();
  const reading = await openReading(createFakeAccount(book, accountOptions), { speech });
  reading.narrator.play();
  return { ...reading, book, speech };
}

/** Finishes utterances until playback stops, and returns their texts. */
async function finishAllUtterances(speech) {
  const texts = [];
  while (speech.utterance) {
    texts.push(speech.utterance.text.trim());
    await speech.finish();
  }
  return texts;
}

describe('playback', () => {
  test('speaks every word once, in order, across pages and chapters', async () => {
    const chapters = [paragraphs(30), paragraphs(25)];
    const { speech } = await startNarration(chapters);
    expect((await finishAllUtterances(speech)).join(' ')).toBe(chapters.flat().join(' '));
  });

  test('starts at the sentence of the reading position', async () => {
    const { speech } = await startNarration(TWO_CHAPTERS, { atSentence: 1 });
    expect(speech.utterance.text).toBe('Dos.');
  });

  test('skips a sentence without words', async () => {
    const { speech } = await startNarration([['Uno.', '* * *', 'Dos.']]);
    expect(await finishAllUtterances(speech)).toEqual(['Uno.', 'Dos.']);
  });

  test('omits soft hyphens', async () => {
    const { speech } = await startNarration([['La ven\u00adta\u00adna.']]);
    expect(speech.utterance.text).toBe('La ventana.');
  });

  test('closes on the finish screen after the last sentence', async () => {
    const { speech, narrator, session } = await startNarration();
    await finishAllUtterances(speech);
    expect(session.state.get().finished).toBe(true);
    expect(narrator.active.get()).toBe(false);
  });

  test('stops when the book is closed', async () => {
    const { speech, closeBook } = await startNarration();
    closeBook();
    await flushPromises();
    expect(speech.utterance).toBeNull();
  });
});

describe('a long sentence', () => {
  test.each([
    ['without punctuation', LONG_SENTENCE, ' '],
    ['without spaces', 'a'.repeat(5000), ''],
  ])('%s is spoken completely, within the length limit', async (_, text, separator) => {
    const { speech } = await startNarration([[text]]);
    const texts = await finishAllUtterances(speech);
    expect(texts.join(separator)).toBe(text);
    expect(Math.max(...texts.map(({ length }) => length))).toBeLessThanOrEqual(MAX_UTTERANCE_CHARS);
  });

  test('is split at the end of a clause', async () => {
    const { speech } = await startNarration([['el viejo molinero vivía solo, '.repeat(20).trim()]]);
    expect(speech.utterance.text).toMatch(/solo, $/);
  });

  test('turns the page at the first word of the next page', async () => {
    const { speech, narrator, getPage } = await startNarration([[LONG_SENTENCE]]);
    const pageEnd = getPage().end;
    const pageBreakOffset = 20;
    narrator.play(pageEnd - pageBreakOffset);

    speech.utterance.onWordStart(pageBreakOffset - 1);
    await flushPromises();
    expect(getPage().start).toBe(0);
    speech.utterance.onWordStart(pageBreakOffset);
    await flushPromises();
    expect(getPage().start).toBe(pageEnd);
  });
});

describe('controls', () => {
  test('resuming repeats the interrupted sentence once', async () => {
    const { speech, narrator } = await startNarration([['Uno. Dos. Tres.']]);
    await speech.finish();
    narrator.pause();
    narrator.play();
    expect(await finishAllUtterances(speech)).toEqual(['Dos.', 'Tres.']);
  });

  test.each([
    { atSentence: 0, direction: 1, expectedText: 'Dos.' },
    { atSentence: 1, direction: -1, expectedText: 'Uno.' },
    { atSentence: 2, direction: 1, expectedText: 'Cuatro.' },
    { atSentence: 3, direction: -1, expectedText: 'Tres.' },
    { atSentence: 0, direction: -1, expectedText: 'Uno.' },
  ])(
    'skipping by $direction from sentence $atSentence speaks $expectedText',
    async ({ atSentence, direction, expectedText }) => {
      const { speech, narrator } = await startNarration(TWO_CHAPTERS, { atSentence });
      await narrator.skipSentence(direction);
      expect(speech.utterance.text).toBe(expectedText);
    },
  );

  test('skipping while paused moves the highlight without speaking', async () => {
    const { speech, narrator } = await startNarration();
    narrator.pause();
    await narrator.skipSentence(1);
    expect(narrator.sentence.get().text).toBe('Dos.');
    expect(speech.utterance).toBeNull();
  });

  test('a new rate applies to the current sentence', async () => {
    const { speech, appearance } = await startNarration();
    appearance.settings.set({ speechRate: 0.8 });
    expect(speech.utterance).toMatchObject({ text: 'Uno.', rate: 0.8 });
  });

  test('a page turn by the user continues from the top of that page', async () => {
    const { speech, session } = await startNarration(TWO_CHAPTERS, { atSentence: 4 });
    await session.turn(-1);
    expect(speech.utterance.text).toBe('Uno.');
  });

  test('a jump continues from its target', async () => {
    const { speech, session, book } = await startNarration();
    await session.jumpTo(placeOf(book.sentences[4]));
    expect(speech.utterance.text).toBe('Cinco.');
  });
});

describe('interruptions', () => {
  test('a guest hears only the first chapter', async () => {
    const { speech, narrator } = await startNarration(TWO_CHAPTERS, { mode: 'guest' });
    expect(await finishAllUtterances(speech)).toEqual(['Uno.', 'Dos.', 'Tres.']);
    expect(narrator.lastError.get()).toEqual({ reason: 'needs-account' });
  });

  test('playback resumes at a chapter that failed to load', async () => {
    const { speech, narrator, account, book } = await startNarration();
    const { chunk } = account.get().books;
    chunk.mockRejectedValue(new ApiError(null, 'offline', ''));
    await finishAllUtterances(speech);
    expect(narrator.lastError.get()).toEqual({ reason: 'offline' });

    chunk.mockResolvedValue(book.chunks[1]);
    narrator.play();
    await flushPromises();
    expect(speech.utterance.text).toBe('Cuatro.');
  });

  test('a missing voice closes narration with an error', async () => {
    const { speech, narrator } = await startNarration();
    await speech.finish('no-voice');
    expect(narrator.active.get()).toBe(false);
    expect(narrator.lastError.get()).toEqual({ reason: 'no-voice' });
  });

  test('an utterance stopped by the system pauses playback', async () => {
    const { speech, narrator } = await startNarration();
    await speech.finish('stopped');
    expect(narrator.speaking.get()).toBe(false);
    expect(narrator.sentence.get().text).toBe('Uno.');
  });
});
