import { expect, test } from 'vitest';

import { sampleBook } from '../../layout/__tests__/sample-book';
import { createWordIndex } from '../word-index';

const TEXT =
  'Fue a casa, y se casó. Iba a ir al río. Se fué a las casas. Sí, si abre la ven\u00adtana.';

function findMatches(query) {
  const index = createWordIndex();
  index.addChunk(0, sampleBook([[TEXT]]).chunks[0]);
  return index.search(query);
}

const getText = ({ start, end }) => TEXT.slice(start, end);

test.each([
  ['a lemma finds its forms', 'ir', ['Fue', 'Iba', 'ir', 'fué']],
  ['a form finds the other forms', 'casas', ['casa', 'casas']],
  ['a reflexive infinitive finds its verb', 'casarse', ['casó']],
  ['a phrase finds the forms of each word', 'ir a', ['Fue a', 'Iba a', 'fué a']],
  ['a phrase ignores punctuation', '¡casa y!', ['casa, y']],
  ['a phrase does not cross sentences', 'casó iba', []],
  ['case and accents are optional', 'RIO', ['río']],
  ['a typed accent narrows the search', 'sí', ['Sí']],
  ['a misplaced accent is ignored', 'rió', ['río']],
  ['a soft hyphen is ignored', 'ventana', ['ven\u00adtana']],
  ['an incomplete word is a prefix', 'cas', ['casa', 'casó', 'casas']],
  ['a complete word is not a prefix', 'a', ['a', 'a', 'a']],
  ['pattern syntax is plain text', '.* (', []],
  ['a blank query finds nothing', '  ', []],
])('%s', (_, query, expectedTexts) => {
  expect(findMatches(query).map(getText)).toEqual(expectedTexts);
});

test('marks the matches that are spelled like the query as exact', () => {
  const exactMatches = findMatches('fue').filter((match) => match.exact);
  expect(exactMatches.map(getText)).toEqual(['Fue', 'fué']);
});
