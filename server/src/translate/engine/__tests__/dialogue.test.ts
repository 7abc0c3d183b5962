import { expect, test } from 'vitest';

import { translate } from './translate';

test.each([
  ['—Ven conmigo.', '“Come with me.”'],
  ['—Ven conmigo —dijo el rey.', '“Come with me,” said the king.'],
  ['—¿Cantas? —preguntó.', '“Do you sing?” he asked.'],
  ['—Bebo —dijo ella—, pero no bailo.', '“I drink,” she said, “but I do not dance.”'],
])('changes dialogue dashes to quotation marks: %s', async (text, expected) => {
  expect(await translate(text)).toBe(expected);
});

test('opens the quotation when the speech began in an earlier sentence', async () => {
  expect(await translate('Ven conmigo —dijo el rey.')).toBe('“Come with me,” said the king.');
});

test('closes the quotation at a tag that a comma sets off', async () => {
  expect(await translate('—Ven conmigo, dijo el rey.')).toBe('“Come with me,” said the king.');
});

test('keeps the dashes of an aside', async () => {
  expect(await translate('Compré un libro —muy viejo— en Madrid.')).toBe(
    'I bought a book —very old— in Madrid.',
  );
});

test('changes angle quotes', async () => {
  expect(await translate('«No puedo», pensó.')).toBe('“I cannot,” he thought.');
});

test.each([
  ['¿Qué bebes?', 'Wine.'],
  ['¿Y Ana?', 'She came.'],
])('reads the reply "Vino." by the question %s', async (before, expected) => {
  expect(await translate('Vino.', before)).toBe(expected);
});
