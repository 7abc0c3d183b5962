import { expect, test } from 'vitest';

import { headword } from '../headword';

test.each([
  ['vino', 'm', 'el vino'],
  ['amiga', 'f', 'la amiga'],
  ['acción', 'f', 'la acción'],
  ['agua', 'f', 'el agua'],
  ['hambre', 'f', 'el hambre'],
  ['águila', 'f', 'el águila'],
  ['testigo', 'mf', 'el/la testigo'],
  ['gafas', 'f', 'gafas'],
])('the noun %s (%s) is learnt as "%s"', (lemma, gender, expected) => {
  expect(headword({ lemma, pos: 'noun', gender })).toBe(expected);
});
