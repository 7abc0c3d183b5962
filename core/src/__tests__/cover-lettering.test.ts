import fc from 'fast-check';
import { expect, test } from 'vitest';

import { COVER_SIZE } from '../cover';
import { coverLettering } from '../cover-lettering';

const textsOf = (title) => coverLettering(title, null).map((line) => line.text);

test('a title is set whole in even lines, and only an endless one is cut', () => {
  expect(textsOf('El sombrero de tres picos').join(' ')).toBe('El sombrero de tres picos');
  expect(textsOf('El gato con botas')).toEqual(['El gato', 'con botas']);
  expect(textsOf('Historia verdadera '.repeat(20)).at(-1)).toMatch(/…$/);
});

test('any title and author stay between the tiles and the foot of the cover', () => {
  const text = fc.oneof(
    fc.lorem({ maxCount: 60 }),
    fc.string({ unit: 'grapheme', size: 'medium' }),
  );
  fc.assert(
    fc.property(text, fc.option(text), (title, author) =>
      coverLettering(title, author).every(
        ({ y, size }) => y - size > COVER_SIZE.tilesHeight && y < COVER_SIZE.height - 4,
      ),
    ),
    { seed: 7 },
  );
});
