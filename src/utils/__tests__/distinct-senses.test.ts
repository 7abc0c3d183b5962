import { expect, test } from 'vitest';

import { getDistinctSenses } from '../distinct-senses';

function listMeanings(meanings, firstIndex) {
  const senses = meanings.map((meaning, index) => ({ id: String(index), meaning, gloss: '' }));
  return getDistinctSenses(senses, String(firstIndex)).map(({ meaning }) => meaning);
}

test('lists the given sense first', () => {
  expect(listMeanings(['bench', 'bank'], 1)).toEqual(['bank', 'bench']);
});

test('lists a main meaning once', () => {
  expect(listMeanings(['to say, tell', 'to say', 'to tell, say'], 1)).toEqual([
    'to say',
    'to tell, say',
  ]);
});

test('keeps a sense that a note sets apart', () => {
  const meanings = ['to stop, halt', 'to stop, pause (pararse)'];
  expect(listMeanings(meanings, 0)).toEqual(meanings);
});
