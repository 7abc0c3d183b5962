import fc from 'fast-check';
import { expect, test } from 'vitest';

import { testWord } from '../../../test/support/words';
import { encounterSchema, fitEncounter } from '../words';

test('a sentence that fits is left alone', () => {
  const word = testWord('olla', { contextSentence: `${'y más '.repeat(160)}olla.` });
  expect(fitEncounter(word)).toEqual(word);
});

test('a sentence of any length is cut to fit, with the word still marked', () => {
  const filler = fc
    .tuple(fc.constantFrom('y más ', 'x', '😀', ' '), fc.nat(1500))
    .map(([piece, count]) => piece.repeat(count));
  fc.assert(
    fc.property(filler, filler, (before, after) => {
      const word = testWord('olla', { contextSentence: `${before} olla ${after}` });
      const { contextSentence, contextSpans } = encounterSchema.parse(fitEncounter(word));
      expect(contextSpans.map(({ start, end }) => contextSentence.slice(start, end))).toEqual([
        'olla',
      ]);
      expect(contextSentence.isWellFormed()).toBe(true);
    }),
    { seed: 1, numRuns: 300 },
  );
});
