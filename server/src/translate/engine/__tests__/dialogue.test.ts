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

test.each([['Ven conmigo —dijo el rey.', '“Come with me,” said the king.']])(
  'opens the quotation when the speech began in an earlier sentence: %s',
  async (text, expected) => {
    expect(await translate(text)).toBe(expected);
  },
);

test.each([['—Ven conmigo, dijo el rey.', '“Come with me,” said the king.']])(
  'closes the quotation at a tag that a comma sets off: %s',
  async (text, expected) => {
    expect(await translate(text)).toBe(expected);
  },
);

test.each([['Compré un libro —muy viejo— en Madrid.', 'I bought a book —very old— in Madrid.']])(
  'keeps the dashes of an aside: %s',
  async (text, expected) => {
    expect(await translate(text)).toBe(expected);
  },
);

test.each([['«No puedo», pensó.', '“I cannot,” he thought.']])(
  'changes angle quotes: %s',
  async (text, expected) => {
    expect(await translate(text)).toBe(expected);
  },
);

test.each([
  ['¿Qué bebes?', 'Wine.'],
  ['¿Y Ana?', 'She came.'],
])('reads the reply "Vino." by the question %s', async (before, expected) => {
  expect(await translate('Vino.', before)).toBe(expected);
});
