import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { testWord } from '../../../../test/support/words';
import { WORD_FILES } from '../export';

const NOON = new Date(2027, 0, 5, 12).toISOString();
const word = (lemma, fields = {}) =>
  testWord(lemma, { note: null, book: '', createdAt: NOON, dueAt: NOON, ...fields });

const ankiRows = (...words) =>
  Papa.parse(WORD_FILES.anki(words).text, { delimiter: '\t', comments: '#' }).data;
const csvRows = (...words) => Papa.parse(WORD_FILES.csv(words).text, { header: true }).data;

test('the Anki file says how to read it, and has a note for each word', () => {
  const olla = word('olla', {
    gender: 'f',
    translation: 'pot',
    surface: 'ollas',
    book: '¡Adiós, Cordera!',
  });
  expect(WORD_FILES.anki([olla]).text.split('\n')).toEqual([
    ...['#separator:Tab', '#html:true', '#notetype:Basic', '#deck column:3', '#tags column:4'],
    '"la olla"\t"pot<br><br><i>Dijo <b>ollas</b> ayer.</i>"\t"Glosa"\t"glosa::Adiós_Cordera"',
  ]);
});

test('in Anki, what the reader typed stays text', () => {
  const note = '<img src=x> & "so"\t[sound:a.mp3]\r\n#next';
  expect(ankiRows(word('#uno', { translation: 'one', contextSentence: '', note }))).toEqual([
    [
      '#uno',
      'one<br><br>&#60;img src=x&#62; &#38; "so"\t&#91;sound:a.mp3]<br>#next',
      'Glosa',
      'glosa',
    ],
  ]);
});

test('the CSV file is marked as UTF-8, and keeps commas, quotes and lines in their cell', () => {
  const niño = word('niño', {
    gender: 'm',
    translation: 'boy, "kid"',
    note: 'a\nb',
    book: 'Niebla',
  });
  expect(WORD_FILES.csv([niño]).text).toMatch(/^\ufeff"Word",.*"Due"\r\n"niño"/);
  expect(csvRows(niño)).toEqual([
    {
      Word: 'niño',
      Translation: 'boy, "kid"',
      'Part of speech': 'noun, masculine',
      'As written': 'niño',
      Sentence: 'Dijo niño ayer.',
      Book: 'Niebla',
      Note: 'a\nb',
      Added: '2027-01-05',
      Due: '2027-01-05',
    },
  ]);
});

test.each(['=1+1', '+1', '-Hola', '@SUM(A1)', '=1+1\nx', ' =1+1', '\t1', '＝1'])(
  '%j is no formula in a spreadsheet',
  (note) => {
    expect(csvRows(word('olla', { note }))[0].Note).toBe(`'${note}`);
  },
);

test.each([
  ['a;=1+1;b', "a;'=1+1;b"],
  ['a\t=1', "a\t'=1"],
  ['a\n@SUM(A1)', "a\n'@SUM(A1)"],
  ['a;"=1+1', `a;'"=1+1`],
])('%j is escaped for a spreadsheet that splits cells at semicolons', (note, expected) => {
  expect(csvRows(word('olla', { note }))[0].Note).toBe(expected);
});

test('the CSV file leaves ordinary punctuation unchanged', () => {
  const contextSentence = '—Vino; pero no cenó - dijo.';
  expect(csvRows(word('olla', { contextSentence }))[0].Sentence).toBe(contextSentence);
});
