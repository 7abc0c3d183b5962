import { expect, it } from 'vitest';

import { COVER_SIZE, coverDesign } from '../cover';

const designs = Array.from({ length: 200 }, (_, index) => coverDesign(`libro-${index}`));

function luminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => (parseInt(hex, 16) / 255) ** 2.2);
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

it('gives a book the same cover each time, and books many different ones', () => {
  expect(coverDesign('libro-7')).toEqual(designs[7]);
  expect(new Set(designs.map((design) => JSON.stringify(design))).size).toBeGreaterThan(60);
});

it('keeps the tiles clear of the lettering, and the lettering readable', () => {
  for (const { background, ink, layers } of designs) {
    const numbers = layers.flatMap(({ path }) => path.match(/-?[\d.]+/g).map(Number));
    const lowest = Math.max(...numbers.filter((_, index) => index % 2 === 1));

    // A curve's control point may lie a little beyond the curve.
    expect(lowest).toBeLessThanOrEqual(COVER_SIZE.tilesHeight + 10);
    expect((luminance(ink) + 0.05) / (luminance(background) + 0.05)).toBeGreaterThan(4.5);
  }
});
