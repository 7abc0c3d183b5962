import { expect, test } from 'vitest';

import { translate } from './translate';

test.each([
  ['Comemos.', 'We eat.'],
  ['Está cansada.', 'She is tired.'],
  ['Es difícil escribir.', 'It is difficult to write.'],
])('supplies a subject from the verb and its attribute: %s', async (text, expected) => {
  expect(await translate(text)).toBe(expected);
});

test.each([
  ['Ana dijo que tenía un libro.', 'Ana said that she had a book.'],
  ['Dije que tenía un libro.', 'I said that I had a book.'],
])('takes a missing subject from the same sentence: %s', async (text, expected) => {
  expect(await translate(text)).toBe(expected);
});

test('omits a subject that coordinated verbs share', async () => {
  expect(await translate('Ana comió, bebió y cantó.')).toBe('Ana ate, drank and sang.');
});

test.each([
  ['Ana entró.', 'Abrió su libro.', 'She opened her book.'],
  ['Luis entró.', 'Abrió su libro.', 'He opened his book.'],
  ['Entré.', 'Tenía un libro.', 'I had a book.'],
])(
  'takes a missing subject from the preceding text: %j, then %s',
  async (before, text, expected) => {
    expect(await translate(text, before)).toBe(expected);
  },
);

test('ignores the subjects of a speech when the narration resumes', async () => {
  expect(await translate('Tenía un libro.', 'Ana entró.\n—Compré pan.\n')).toBe('She had a book.');
});

test.each([
  ['—Señor, le traigo un libro.', '“Sir, I bring you a book.”'],
  ['—¿Quiere cantar?', '“Do you want to sing?”'],
])('reads the third person as "usted" after a formal address: %s', async (text, expected) => {
  expect(await translate(text)).toBe(expected);
});

test.each([
  ['Ayer llegó el hijo del rey.', "Yesterday the king's son arrived."],
  ['Leí el libro que escribió Ana.', 'I read the book that Ana wrote.'],
])('moves a subject before its verb: %s', async (text, expected) => {
  expect(await translate(text)).toBe(expected);
});

test('leaves an object after its verb', async () => {
  expect(await translate('Ayer compró el libro.')).toBe('Yesterday he bought the book.');
});

test.each([
  ['Te vi.', 'I saw you.'],
  ['Me lo dio.', 'He gave it to me.'],
  ['Lo quiero comprar.', 'I want to buy it.'],
  ['Lo recogí.', 'I picked it up.'],
])('puts object pronouns after the verb: %s', async (text, expected) => {
  expect(await translate(text)).toBe(expected);
});

test('translates a doubled object once', async () => {
  expect(await translate('Le di el libro a Ana.')).toBe('I gave the book to Ana.');
});

test.each([
  ['Tomé la carta y la miré.', 'I took the letter and looked at it.'],
  ['Llamé a Ana y la miré.', 'I called Ana and looked at her.'],
])('chooses "it" or "her" by the antecedent: %s', async (text, expected) => {
  expect(await translate(text)).toBe(expected);
});

test.each([
  ['Ana cerró los ojos.', 'Ana closed her eyes.'],
  ['Ana me besó la mano.', 'Ana kissed my hand.'],
])('gives a body part its owner: %s', async (text, expected) => {
  expect(await translate(text)).toBe(expected);
});

test.each([
  [
    'Marta entró y se sirvió una copa de vino.',
    'Marta entered and poured herself a glass of wine.',
  ],
  ['Se compró un libro.', 'He bought a book.'],
])('keeps the object of a verb with a benefactive "se": %s', async (text, expected) => {
  expect(await translate(text)).toBe(expected);
});

test.each([
  ['A Juan lo mataron.', 'They killed Juan.'],
  ['La carta la escribió Ana.', 'Ana wrote the letter.'],
])('returns a fronted object to its clause: %s', async (text, expected) => {
  expect(await translate(text)).toBe(expected);
});

test.each([
  ['¿Por qué no me lo dijiste?', "Why didn't you tell me?"],
  ['No lo sé.', 'I do not know.'],
])('omits a "lo" that stands for reported words: %s', async (text, expected) => {
  expect(await translate(text)).toBe(expected);
});
