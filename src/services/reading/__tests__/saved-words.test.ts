import { describe, expect, test } from 'vitest';

import { sampleBook } from '../../layout/__tests__/sample-book';
import { findSavedTranslation, findUnlearnedSpans } from '../saved-words';

const TEXT = 'Sin embargo, iba a casa y fue sin prisa.';
const [plainSentence] = sampleBook([[TEXT]]).sentences;
const SENTENCE = {
  ...plainSentence,
  tokens: plainSentence.tokens.map((token) => ({ ...token, pos: 'verb' })),
  expressions: [{ lemma: 'sin embargo', tokens: [0, 1] }],
};

const createSavedWords = (lemma, fields = {}) =>
  new Map([[lemma, { pos: 'verb', translation: 'to head off', intervalDays: 0, ...fields }]]);

describe('findUnlearnedSpans', () => {
  const findTexts = (savedWords) =>
    findUnlearnedSpans([SENTENCE], savedWords).map(({ start, end }) => TEXT.slice(start, end));

  test('finds every form of a saved lemma', () => {
    expect(findTexts(createSavedWords('ir'))).toEqual(['iba', 'fue']);
  });

  test('finds the words of a saved expression only inside it', () => {
    expect(findTexts(createSavedWords('sin embargo'))).toEqual(['Sin', 'embargo']);
  });

  test.each([
    [20, ['casa']],
    [21, []],
  ])('at an interval of %i days finds %j', (intervalDays, expectedTexts) => {
    expect(findTexts(createSavedWords('casa', { intervalDays }))).toEqual(expectedTexts);
  });
});

describe('findSavedTranslation', () => {
  test.each([
    ['prefers an edited translation', { translationEdited: true }, 'found', 'to head off'],
    ['leaves an unedited word to the inflected gloss', {}, 'found', null],
    ['uses an unedited translation offline', {}, 'offline', 'to head off'],
    ['ignores an empty translation', { translation: '' }, 'offline', null],
    ['ignores another part of speech', { translationEdited: true, pos: 'noun' }, 'found', null],
  ])('%s', (_, fields, kind, expected) => {
    const word = { sentence: SENTENCE, token: 2 };
    expect(findSavedTranslation(word, { kind }, createSavedWords('ir', fields))).toBe(expected);
  });
});
