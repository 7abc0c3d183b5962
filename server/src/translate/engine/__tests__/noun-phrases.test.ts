import { expect, test } from 'vitest';

import { translate } from './translate';

test.each([
  ['Compró una casa blanca.', 'He bought a white house.'],
  ['Vi un pequeño río muy frío.', 'I saw a small very cold river.'],
  ['Los pajarillos cantan.', 'The little birds sing.'],
])('puts adjectives before the noun: %s', async (text, expected) => {
  expect(await translate(text)).toBe(expected);
});

test('leaves an adjective with a complement after the noun', async () => {
  expect(await translate('Tengo una jarra llena de leche.')).toBe('I have a pitcher full of milk.');
});

test.each([
  ['El hijo del molinero cantó.', "The miller's son sang."],
  ['Compré una camisa de seda.', 'I bought a silk shirt.'],
  ['Bebí un vaso de vino.', 'I drank a glass of wine.'],
])('translates "de" as a possessive, a compound or "of": %s', async (text, expected) => {
  expect(await translate(text)).toBe(expected);
});

test.each([
  ['Soy médico.', 'I am a doctor.'],
  ['¡Qué día!', 'What a day!'],
  ['Soy artista.', 'I am an artist.'],
])('adds the indefinite article: %s', async (text, expected) => {
  expect(await translate(text)).toBe(expected);
});

test.each([
  ['El amor es ciego.', 'Love is blind.'],
  ['El señor García canta.', 'Señor García sings.'],
  ['Vine el lunes.', 'I came on Monday.'],
])('drops the definite article: %s', async (text, expected) => {
  expect(await translate(text)).toBe(expected);
});

test.each([
  ['Canto todas las noches.', 'I sing every night.'],
  ['Toda la ciudad cantó.', 'The whole city sang.'],
  ['Quiero otro libro.', 'I want another book.'],
])('translates "todo" and "otro": %s', async (text, expected) => {
  expect(await translate(text)).toBe(expected);
});

test.each([
  ['Prefiero la más pequeña.', 'I prefer the smallest.'],
  ['Lo importante es vivir.', 'The important thing is to live.'],
])('supplies a head for a phrase without a noun: %s', async (text, expected) => {
  expect(await translate(text)).toBe(expected);
});

test.each([
  ['Ana es más fuerte que yo.', 'Ana is stronger than me.'],
  ['Ana es más inteligente que Luis.', 'Ana is more intelligent than Luis.'],
  ['Ana es tan fuerte como Luis.', 'Ana is as strong as Luis.'],
  ['Es la casa más vieja del mundo.', 'It is the oldest house in the world.'],
  ['Tengo más de veinte libros.', 'I have more than twenty books.'],
])('translates comparisons: %s', async (text, expected) => {
  expect(await translate(text)).toBe(expected);
});

test.each([
  ['Tengo treinta y dos libros.', 'I have thirty-two books.'],
  ['Pagué 1.250,5 pesetas.', 'I paid 1,250.5 pesetas.'],
  ['Nací el 3 de mayo de 1808.', 'I was born on May 3, 1808.'],
  ['Vine a las tres y media.', 'I came at half past three.'],
  ['Tengo veinte años.', 'I am twenty years old.'],
  ['Llegué hace dos años.', 'I arrived two years ago.'],
  ['Una noche lloré un rato.', 'One night I cried for a while.'],
])('translates numbers, dates and times: %s', async (text, expected) => {
  expect(await translate(text)).toBe(expected);
});

test.each([
  ['El hombre que cantó es mi padre.', 'The man who sang is my father.'],
  ['El libro que compré es viejo.', 'The book that I bought is old.'],
  ['La casa en la que vives es vieja.', 'The house in which you live is old.'],
  ['No entiendo lo que dices.', 'I do not understand what you say.'],
])('chooses the relative pronoun: %s', async (text, expected) => {
  expect(await translate(text)).toBe(expected);
});

test.each([
  ['Soñé con mi madre.', 'I dreamed of my mother.'],
  ['Entré en la casa.', 'I entered the house.'],
  ['Vengo del pueblo.', 'I come from the town.'],
  ['El libro fue escrito por Ana.', 'The book was written by Ana.'],
])('translates a preposition by the word that governs it: %s', async (text, expected) => {
  expect(await translate(text)).toBe(expected);
});

test.each([
  ['El pan está en la mesa.', 'The bread is on the table.'],
  ['El pan está en la cocina.', 'The bread is in the kitchen.'],
])('translates a preposition by its object: %s', async (text, expected) => {
  expect(await translate(text)).toBe(expected);
});

test.each([
  ['Vi a mi madre.', 'I saw my mother.'],
  ['Fui a Madrid.', 'I went to Madrid.'],
])('drops the personal "a" and keeps the directional one: %s', async (text, expected) => {
  expect(await translate(text)).toBe(expected);
});

test.each([
  ['Pagué lo prometido.', 'I paid what was promised.'],
  ['¿Tienes algo de comer?', 'Do you have something to eat?'],
])(
  'translates "lo" with a participle, and "algo de" with an infinitive: %s',
  async (text, expected) => {
    expect(await translate(text)).toBe(expected);
  },
);
