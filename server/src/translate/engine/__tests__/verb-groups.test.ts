import { expect, test } from 'vitest';

import { translate } from './translate';

test.each([
  ['He comido.', 'I have eaten.'],
  ['Estaban cantando.', 'They were singing.'],
  ['Voy a cantar.', 'I am going to sing.'],
  ['Acabo de comer.', 'I have just eaten.'],
  ['Tuve que cantar.', 'I had to sing.'],
  ['Volví a abrir la puerta.', 'I opened the door again.'],
  ['Solían cantar.', 'They used to sing.'],
  ['No he podido dormir.', 'I have not been able to sleep.'],
])('translates compound tenses and periphrases: %s', async (text, expected) => {
  expect(await translate(text)).toBe(expected);
});

test('uses the progressive for an action in progress', async () => {
  expect(await translate('Llovía.')).toBe('It was raining.');
});

test.each([
  ['Vine para cantar.', 'I came to sing.'],
  ['Canté sin pensar.', 'I sang without thinking.'],
  ['Me hizo llorar.', 'He made me cry.'],
  ['Al llegar el rey, todos cantaron.', 'When the king arrived, everyone sang.'],
])('chooses the form of an infinitive: %s', async (text, expected) => {
  expect(await translate(text)).toBe(expected);
});

test.each([
  ['Quiero que vengas.', 'I want you to come.'],
  ['Me pidió que cantara.', 'He asked me to sing.'],
  ['Canto para que duermas.', 'I sing so that you may sleep.'],
  ['Si yo fuera rico, compraría una casa.', 'If I were rich, I would buy a house.'],
])('translates subjunctive clauses: %s', async (text, expected) => {
  expect(await translate(text)).toBe(expected);
});

test.each([
  ['No cantes.', 'Do not sing.'],
  ['Cante usted.', 'Sing.'],
  ['Abre tu libro.', 'Open your book.'],
])('translates commands: %s', async (text, expected) => {
  expect(await translate(text)).toBe(expected);
});

test.each([
  ['No canto.', 'I do not sing.'],
  ['No puedo cantar.', 'I cannot sing.'],
  ['No estoy cansado.', 'I am not tired.'],
])('negates with "do" only where English needs it: %s', async (text, expected) => {
  expect(await translate(text)).toBe(expected);
});

test.each([
  ['No vi nada.', 'I did not see anything.'],
  ['No canto nunca.', 'I never sing.'],
  ['No tengo dinero.', 'I have no money.'],
  ['Ya no canto.', 'I no longer sing.'],
  ['Tampoco canto.', 'I do not sing either.'],
  ['No tengo más que un libro.', 'I have only a book.'],
])('leaves one negation in a clause: %s', async (text, expected) => {
  expect(await translate(text)).toBe(expected);
});

test.each([
  ['¿Cantas?', 'Do you sing?'],
  ['¿Dónde están mis libros?', 'Where are my books?'],
  ['¿Qué compró Ana?', 'What did Ana buy?'],
  ['¿Por qué no has comido?', "Why haven't you eaten?"],
  ['¿De dónde eres?', 'Where are you from?'],
])('inverts a direct question: %s', async (text, expected) => {
  expect(await translate(text)).toBe(expected);
});

test.each([
  ['¿Quién cantó?', 'Who sang?'],
  ['Dime dónde vives.', 'Tell me where you live.'],
])('does not invert a subject question or an indirect one: %s', async (text, expected) => {
  expect(await translate(text)).toBe(expected);
});

test.each([
  ['Hay un libro.', 'There is a book.'],
  ['Había dos libros.', 'There were two books.'],
])('makes "hay" agree with its noun: %s', async (text, expected) => {
  expect(await translate(text)).toBe(expected);
});

test.each([
  ['Me gustan los libros.', 'I like books.'],
  ['A Ana no le gusta cantar.', 'Ana does not like to sing.'],
  ['¿Te gusta?', 'Do you like it?'],
])('swaps the roles of "gustar": %s', async (text, expected) => {
  expect(await translate(text)).toBe(expected);
});

test.each([
  ['Ana se quejó.', 'Ana complained.'],
  ['Ana se miró.', 'Ana looked at herself.'],
  ['Los hermanos se miraron.', 'The brothers looked at each other.'],
  ['La puerta se abrió.', 'The door opened.'],
  ['Se construyeron dos casas.', 'Two houses were built.'],
  ['Se dice que Ana canta.', 'It is said that Ana sings.'],
])('translates "se" by its function: %s', async (text, expected) => {
  expect(await translate(text)).toBe(expected);
});

test.each([
  ['Llevo tres horas caminando.', 'I have been walking for three hours.'],
  ['Llevo dos años sin fumar.', 'I have not smoked for two years.'],
  ['Sigo sin entender.', 'I still do not understand.'],
  ['Vivo aquí desde hace diez años.', 'I have lived here for ten years.'],
])('translates a duration: %s', async (text, expected) => {
  expect(await translate(text)).toBe(expected);
});

test.each([
  ['No ha llegado nadie.', 'No one has arrived.'],
  ['No ocurrió nada.', 'Nothing happened.'],
])('does not negate the verb of a negative subject: %s', async (text, expected) => {
  expect(await translate(text)).toBe(expected);
});

test.each([
  ['Soy yo.', 'It is me.'],
  ['Fue ella quien cantó.', 'It was she who sang.'],
  ['Son las tres.', "It is three o'clock."],
])('gives "it" to a cleft or a clock time: %s', async (text, expected) => {
  expect(await translate(text)).toBe(expected);
});

test.each([
  ['Se me olvidó la llave.', 'I forgot the key.'],
  ['Se nos acabó el dinero.', 'We ran out of money.'],
])('makes the indirect object the subject of an accident: %s', async (text, expected) => {
  expect(await translate(text)).toBe(expected);
});

test.each([
  ['¿Nos vamos?', 'Should we leave?'],
  ['¿Me ayudas?', 'Will you help me?'],
])('reads a present-tense question as a proposal or a request: %s', async (text, expected) => {
  expect(await translate(text)).toBe(expected);
});
