import { expect, test } from 'vitest';

import { foldText, normalizeWord } from '../text';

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
