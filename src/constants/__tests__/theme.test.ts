import { describe, expect, test } from 'vitest';

import { Palettes } from '../theme';

// WCAG 2.2 level AA, criteria 1.4.3 and 1.4.11.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const SURFACES = ['background', 'page', 'card'];

const pairColors = (foregrounds, backgrounds) =>
  foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background]));

const TEXT_PAIRS = [
  ...pairColors(['text', 'textSecondary', 'accent', 'success', 'warning', 'danger'], SURFACES),
  ...pairColors(['text', 'textSecondary', 'accent'], ['tint', 'dangerTint']),
  ['text', 'highlight'],
  ['onAccent', 'accent'],
];

const GRAPHIC_PAIRS = pairColors(['outline', 'underline'], SURFACES);

function getRelativeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(Palettes))('%s theme', (_themeName, palette) => {
  test.each([
    ['text', TEXT_PAIRS, MIN_TEXT_CONTRAST],
    ['graphics', GRAPHIC_PAIRS, MIN_GRAPHIC_CONTRAST],
  ])('has AA contrast for %s', (_kind, colorPairs, minimumRatio) => {
    const failingPairs = colorPairs.filter(
      ([foreground, background]) =>
        getContrastRatio(palette[foreground], palette[background]) < minimumRatio,
    );
    expect(failingPairs).toEqual([]);
  });
});
