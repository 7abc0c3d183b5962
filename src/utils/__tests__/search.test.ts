import { expect, test } from 'vitest';

import { search } from '../search';

const BOOKS = [
  ['Doña Perfecta', 'Benito Pérez Galdós'],
  ['¡Adiós, Cordera!', 'Leopoldo Alas'],
  ['Él y la cigüeña', 'Anónimo'],
];

test.for([
  ['GALDOS', ['Doña Perfecta']],
  ['  galdós dona ', ['Doña Perfecta']],
  ['adios cordera', ['¡Adiós, Cordera!']],
  ['el CIGUENA', ['Él y la cigüeña']],
  ['a\u0301las', ['¡Adiós, Cordera!']],
  ['perfecta alas', []],
  ['cordera (.*[\\', ['¡Adiós, Cordera!']],
  [' ', BOOKS.map(([title]) => title)],
])('searching for "%s"', ([query, titles]) => {
  expect(search(BOOKS, query, (texts) => texts).map(([title]) => title)).toEqual(titles);
});
