import { expect, test } from 'vitest';

import { collapseSpaces, foldText, normalizeWord } from '../text';

test.each([
  ['¿Árboles', 'árboles'],
  ['«Sí».', 'sí'],
  ['ven\u00ADta\u00ADna', 'ventana'],
  ['nin\u0303o', 'niño'],
  [' Sin  embargo, ', 'sin embargo'],
])('%s is looked up as %s', (written, key) => {
  expect(normalizeWord(written)).toBe(key);
});

test('search ignores case and accents', () => {
  expect(foldText(' PÉREZ  Galdós')).toBe('perez galdos');
});

test.each([' ', '\n', '\u00a0', '  ', ' \t', '\r\n '])('%j collapses to one space', (gap) => {
  expect(collapseSpaces(`${gap}sin${gap}embargo${gap}`)).toBe('sin embargo');
});
