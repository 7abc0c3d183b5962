import { describe, expect, test } from 'vitest';

import { PROSE } from '../../../../../test/support/epub';
import { readTestEpub, textsOf, titlesOf } from '../../../../../test/support/epub-reading';

const FROM_PDF = '<meta name="generator" content="pdftohtml 0.36"/>';
const LINE = 'Bajaba todas las mañanas al pueblo con los sacos de harina para';

const paragraphs = (...texts) => texts.map((text) => `<p>${text}</p>`).join('');
const readPage = (page, options = {}, words = []) =>
  readTestEpub({ pages: { 'a.xhtml': page }, ...options }, words);

describe('a PDF conversion', () => {
  const head = FROM_PDF;

  test('has its sentences joined across paragraphs and files', async () => {
    const pages = {
      'a.xhtml': paragraphs(LINE, 'Juan.', LINE),
      'b.xhtml': paragraphs('el cura.', 'Volvía.'),
    };
    expect(textsOf(await readTestEpub({ pages, head }))).toEqual([
      [`${LINE} Juan.`, `${LINE} el cura.`, 'Volvía.'],
    ]);
  });

  test("loses the hyphens of line ends, and keeps a compound's and a speaker's", async () => {
    const page = paragraphs(
      `${LINE} la ven-`,
      'tana del ex-alcalde y el moli-no.',
      '-Sí -dijo-le pesa.',
    );
    const book = await readPage(page, { head }, ['ventana', 'molino', 'dijole']);
    expect(textsOf(book)).toEqual([
      [`${LINE} la ventana del ex-alcalde y el molino.`, '-Sí -dijo-le pesa.'],
    ]);
  });

  test('loses its running heads and page numbers', async () => {
    const numbers = [1, 2, 3, 4, 5, 6];
    const pages = numbers.map((n) =>
      paragraphs(`<a id="p${n}"/>EL MOLINERO`, `él. ${PROSE} ${LINE}`, n + 10),
    );
    const [blocks] = textsOf(await readPage(pages.join(''), { head }));
    expect(blocks).toEqual([numbers.map(() => `él. ${PROSE} ${LINE}`).join(' ')]);
  });

  test('has its headings found in the first paragraph, or further down the page', async () => {
    const page = paragraphs(
      '<a id="p1"/><b>EL ALBA</b> Sale el sol.',
      '<a id="p2"/>Sube.',
      'II',
      'La noche',
      'Baja.',
    );
    const book = await readPage(page, {
      head,
      ncx: [
        ['El alba', 'a.xhtml#p1'],
        ['II La noche', 'a.xhtml#p2'],
      ],
    });
    expect(textsOf(book)).toEqual([
      ['EL ALBA', 'Sale el sol.', 'Sube.'],
      ['II', 'La noche', 'Baja.'],
    ]);
    expect(book.chapters[1].blocks.map((block) => block.kind)).toEqual([
      'heading',
      'heading',
      'paragraph',
    ]);
  });
});

test('a poem with a paragraph a line becomes verse', async () => {
  const { chapters } = await readPage(paragraphs('El río baja', 'hacia el mar,', 'Y no vuelve.'));
  expect(chapters[0].blocks).toEqual([
    { kind: 'verse', text: 'El río baja\nhacia el mar,\nY no vuelve.' },
  ]);
});

test('sound paragraphs are left alone', async () => {
  const texts = ['Querida madre,', PROSE, 'Y dijo:', 'adiós.', LINE, 'Otra cosa.'];
  expect(textsOf(await readPage(paragraphs(...texts)))).toEqual([texts]);
});

describe('a note', () => {
  const cited =
    '<p>El molino<a href="notas.xhtml#n1"><sup>[1]</sup></a> era viejo.</p><p>Llovía.</p>';

  test.each([
    [
      'declared',
      '<aside epub:type="footnote" id="n1"><p>De agua.</p><p>Ya no existe.</p></aside>',
      ['De agua.', 'Ya no existe.'],
    ],
    [
      'in a div of the class nota',
      '<div class="nota"><p id="n1">[1] De agua.</p><p>Ya no existe.</p></div>',
      ['[1] De agua.', 'Ya no existe.'],
    ],
    [
      'known only by its link',
      '<p id="n1">[1] De agua. <a href="a.xhtml">&lt;&lt;</a></p>',
      ['[1] De agua.'],
    ],
  ])('%s follows the paragraph that cites it', async (_name, notes, texts) => {
    const nav = [
      ['Uno', 'a.xhtml'],
      ['Notas', 'notas.xhtml'],
    ];
    const book = await readTestEpub({ nav, pages: { 'a.xhtml': cited, 'notas.xhtml': notes } });
    expect(titlesOf(book)).toEqual(['Uno']);
    expect(book.chapters[0].blocks).toEqual([
      { kind: 'paragraph', text: 'El molino era viejo.' },
      ...texts.map((text) => ({ kind: 'note', text })),
      { kind: 'paragraph', text: 'Llovía.' },
    ]);
  });

  test('is not made of a chapter that a link points to', async () => {
    const nav = [
      ['Uno', 'a.xhtml'],
      ['Dos', 'notas.xhtml'],
    ];
    const book = await readTestEpub({
      nav,
      pages: { 'a.xhtml': cited, 'notas.xhtml': '<p id="n1">Nevaba.</p>' },
    });
    expect(textsOf(book)[1]).toEqual(['Nevaba.']);
  });
});

test('a book of one endless paragraph is cut between sentences', async () => {
  const text = Array(1000).fill(PROSE).join(' ');
  const [blocks] = textsOf(await readPage(text));
  expect(blocks.length).toBeGreaterThan(1);
  expect(blocks.every((block) => block.endsWith('.'))).toBe(true);
  expect(blocks.join(' ')).toBe(text);
});
