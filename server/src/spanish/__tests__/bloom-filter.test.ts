import fc from 'fast-check';
import { expect, it } from 'vitest';

import { BloomFilter, hashWord } from '../text/bloom-filter';

const createHashes = (prefix, count) =>
  Array.from({ length: count }, (_, index) => hashWord(`${prefix}${index}`));

it('passes every word that it was given', () => {
  fc.assert(
    fc.property(fc.array(fc.string({ unit: 'grapheme' }), { size: 'large' }), (words) => {
      const filter = new BloomFilter(words.map(hashWord));

      expect(words.filter((word) => !filter.mayContain(hashWord(word)))).toEqual([]);
    }),
  );
});

it('rejects nearly all other words when it is full', () => {
  const filter = new BloomFilter(createHashes('casa', 4096));

  const falsePositives = createHashes('cosa', 1000).filter((hash) => filter.mayContain(hash));

  expect(falsePositives.length).toBeLessThan(40);
});
