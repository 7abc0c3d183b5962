import { expect, test } from 'vitest';

import { createWordSearch, liveWords, practiceCards, reviewCards } from '../word-lists';

const lemmas = (words) => words.map((word) => word.lemma);
const dueOn = (lemma, day, hour) => ({ lemma, dueAt: new Date(2027, 0, day, hour).toISOString() });

test('a review takes the live words due by the end of today, longest overdue first', () => {
  const words = [
    dueOn('tonight', 7, 23),
    dueOn('tomorrow', 8, 0),
    dueOn('late', 2, 9),
    dueOn('locked', 1, 9),
  ];
  const live = liveWords(new Map(words.map((word) => [word.lemma, word])), new Set(['locked']));
  expect(lemmas(reviewCards(live, new Date(2027, 0, 7, 8).getTime()))).toEqual(['late', 'tonight']);
});

test('practice deals up to 20 different words, of one book or of all', () => {
  const words = Array.from({ length: 40 }, (_, index) => ({
    lemma: `w${index}`,
    libraryItemId: index < 3 ? 'short' : 'long',
  }));
  expect(new Set(practiceCards(words, null)).size).toBe(20);
  expect(lemmas(practiceCards(words, 'short')).sort()).toEqual(['w0', 'w1', 'w2']);
});

test.each([
  ['o', 'ol', ['olla']],
  ['ol', 'o', ['olla', 'oso']],
  ['ol', 'jar', ['jarra']],
  ['ol', '', ['olla', 'oso', 'jarra']],
])('after a search for %j, the query %j finds %j', (previousQuery, query, expected) => {
  const words = ['olla', 'oso', 'jarra'].map((lemma) => ({
    lemma,
    surface: lemma,
    translation: '',
  }));
  const searchWords = createWordSearch(words);
  searchWords(previousQuery);
  expect(lemmas(searchWords(query))).toEqual(expected);
});
