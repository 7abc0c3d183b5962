import { describe, expect, test } from 'vitest';

import { PROSE } from '../../../../../test/support/epub';
import { readTestEpub, textsOf, titlesOf } from '../../../../../test/support/epub-reading';
import { MAX_CHAPTER_COUNT } from '../cuts';

const P = `<p>${PROSE}</p>`;
const formatMarker = (edge) => `<p>*** ${edge} OF THE PROJECT GUTENBERG EBOOK ***</p>`;

/** A book in one file, with a listed chapter for each title. */
const listed = (titles) => ({
  pages: { 'a.xhtml': titles.map((title, at) => `<h2 id="c${at}">${title}</h2>${P}`).join('') },
  nav: titles.map((title, at) => [title, `a.xhtml#c${at}`]),
});

describe.each(['nav', 'ncx'])('contents in a %s', (kind) => {
  test('chapters share a file and run on into the next', async () => {
    const book = await readTestEpub({
      pages: { 'a.xhtml': '<p>Sale.</p><p id="año">Sube.</p>', 'b.xhtml': '<p>Baja.</p>' },
      [kind]: [
        ['El alba', 'a.xhtml'],
        ['El d&iacute;a', 'a.xhtml#a%C3%B1o'],
      ],
    });
    expect(titlesOf(book)).toEqual(['El alba', 'El día']);
    expect(textsOf(book)).toEqual([['Sale.'], ['Sube.', 'Baja.']]);
  });

  test('an entry without a file is left out, and one without its anchor opens its file', async () => {
    const book = await readTestEpub({
      pages: { 'uno.xhtml': P, 'tres.xhtml': P },
      [kind]: [
        ['Uno', 'uno.xhtml'],
        ['Dos', 'dos.xhtml'],
        ['Tres', 'tres.xhtml#nada'],
      ],
    });
    expect(titlesOf(book)).toEqual(['Uno', 'Tres']);
  });

  test('of several entries at one spot, the one that names the text counts', async () => {
    const book = await readTestEpub({
      pages: { 'a.xhtml': '<img src="a.png"/>', 'b.xhtml': P },
      [kind]: [
        ['Cubierta', 'a.xhtml'],
        ['El molino', 'b.xhtml'],
        ['1900', 'b.xhtml'],
      ],
    });
    expect(titlesOf(book)).toEqual(['El molino']);
  });

  test("a part's title joins its first chapter, and tells equal numbers apart", async () => {
    const part = (name) => `<h1>${name}</h1><h2 id="i">I</h2>${P}<h2 id="ii">II</h2>${P}`;
    const entry = (name, file) => [
      name,
      file,
      [
        ['I', `${file}#i`],
        ['II', `${file}#ii`],
      ],
    ];
    const book = await readTestEpub({
      pages: { 'a.xhtml': part('Sol'), 'b.xhtml': part('Luna') },
      [kind]: [entry('Sol', 'a.xhtml'), entry('Luna', 'b.xhtml')],
    });
    expect(titlesOf(book)).toEqual(['Sol · I', 'Sol · II', 'Luna · I', 'Luna · II']);
    expect(textsOf(book)[2]).toEqual(['Luna', 'I', PROSE]);
  });
});

describe('without contents', () => {
  test.each([
    [
      'headings',
      `<h2>El alba</h2>${P}<h3>Luego</h3>${P}<h2>La noche</h2>${P}`,
      ['El alba', 'La noche'],
    ],
    [
      'numbers above names',
      `<h2>I</h2><h3>Sol</h3>${P}<h2>II</h2><h3>Mar</h3>${P}`,
      ['I. Sol', 'II. Mar'],
    ],
    [
      'plain paragraphs',
      `<p>Capítulo 1</p>${P}<p><b>CAPÍTULO DOS</b></p>${P}`,
      ['Capítulo 1', 'CAPÍTULO DOS'],
    ],
    [
      'numbers between dashes',
      `<h2>-I-</h2><h3>Sol</h3>${P}<h2>-II-</h2><h3>Mar</h3>${P}`,
      ['I. Sol', 'II. Mar'],
    ],
    [
      'numbered names under parts',
      `<h1>Parte 1</h1><h2>I Sol</h2>${P}<h2>II Mar</h2>${P}<h1>Parte 2</h1><h2>III Río</h2>${P}`,
      ['Parte 1 · I Sol', 'II Mar', 'Parte 2 · III Río'],
    ],
    [
      'numbers that restart in each story',
      ['Sol', 'Luna'].map((name) => `<h1>${name}</h1><h2>I</h2>${P}<h2>II</h2>${P}`).join(''),
      ['Sol · I', 'Sol · II', 'Luna · I', 'Luna · II'],
    ],
    ['nothing', P + P, ['El molinero']],
  ])('chapters marked by %s', async (_name, page, titles) => {
    expect(titlesOf(await readTestEpub({ pages: { 'a.xhtml': page } }))).toEqual(titles);
  });

  test('a file without a heading continues its chapter', async () => {
    const pages = { 'a.xhtml': `<h1>Sol</h1>${P}`, 'b.xhtml': P, 'c.xhtml': `<h1>Mar</h1>${P}` };
    expect(textsOf(await readTestEpub({ pages }))).toEqual([
      ['Sol', PROSE, PROSE],
      ['Mar', PROSE],
    ]);
  });
});

test('a chapter that the contents leave out keeps its heading as its title', async () => {
  const { pages, nav } = listed(['Sol', 'Mar']);
  const book = await readTestEpub({ nav, pages: { ...pages, 'b.xhtml': `<h2>Epílogo</h2>${P}` } });
  expect(titlesOf(book)).toEqual(['Sol', 'Mar', 'Epílogo']);
});

test('flat contents name the story of each repeated number', async () => {
  const book = await readTestEpub(listed(['Sol', 'I', 'II', 'Luna', 'I', 'II']));
  expect(titlesOf(book)).toEqual(['Sol · I', 'Sol · II', 'Luna · I', 'Luna · II']);
});

test('a long book with one contents entry and no headings has a chapter per file', async () => {
  const pages = { 'a.xhtml': P.repeat(60), 'b.xhtml': P.repeat(60) };
  const book = await readTestEpub({ pages, ncx: [['Start', 'a.xhtml']] });
  expect(book.chapters).toHaveLength(2);
});

test('chapters are merged in pairs when there are twice too many', async () => {
  const page = '<h1>Sol</h1><p>Sale.</p>'.repeat(2 * MAX_CHAPTER_COUNT);
  expect(textsOf(await readTestEpub({ pages: { 'a.xhtml': page } }))).toEqual(
    Array(MAX_CHAPTER_COUNT).fill(['Sol', 'Sale.', 'Sol', 'Sale.']),
  );
});

test('the second of two joined Gutenberg books keeps its chapters', async () => {
  const page = ['Sol', 'Mar']
    .map((title) => `${formatMarker('START')}<h2>${title}</h2>${P}${formatMarker('END')}`)
    .join('');
  expect(titlesOf(await readTestEpub({ pages: { 'a.xhtml': page } }))).toContain('Mar');
});

test('a page outside the reading order comes last', async () => {
  const book = await readTestEpub({
    pages: { 'a.xhtml': '<p>Uno.</p>', 'extra.xhtml': '<p>Aparte.</p>', 'b.xhtml': '<p>Dos.</p>' },
    editPackage: (text) => text.replace('idref="extra.xhtml"', '$& linear="no"'),
  });
  expect(textsOf(book)).toEqual([['Uno.'], ['Dos.'], ['Aparte.']]);
});

describe('where the book opens', () => {
  const opening = (book) => book.chapters[book.firstStoryChapter].title;

  test.each([
    [['Portada', 'Créditos', 'Dedicatoria', 'Prólogo', 'El molino', 'El río'], 'El molino'],
    [['Al conde', 'Capítulo primero', 'Capítulo II'], 'Capítulo primero'],
    [['El molino', 'El río'], 'El molino'],
    [['Índice', 'Prólogo'], 'Prólogo'],
  ])('%j opens at %s', async (titles, title) => {
    expect(opening(await readTestEpub(listed(titles)))).toBe(title);
  });

  test('at a prologue that the book declares to be its start', async () => {
    const editPackage = (text) =>
      text.replace('</spine>', '$&<guide><reference type="text" href="a.xhtml#c1"/></guide>');
    const book = await readTestEpub({
      ...listed(['Portada', 'Prólogo', 'Capítulo 1']),
      editPackage,
    });
    expect(opening(book)).toBe('Prólogo');
  });

  test('at the first story of a collection in which a later story has chapters', async () => {
    const titles = ['Sol', 'Luna', 'I', 'II', 'Mar', 'Río', 'Monte', 'Valle', 'Nube'];
    const page = titles.map((title) => `<h2>${title}</h2>${P.repeat(12)}`).join('');
    expect(opening(await readTestEpub({ pages: { 'a.xhtml': page } }))).toBe('Sol');
  });

  test('after pages that the contents do not list', async () => {
    const { pages, nav } = listed(['Sol', 'Mar']);
    expect(
      opening(await readTestEpub({ nav, pages: { 'x.xhtml': '<p>A mi madre.</p>', ...pages } })),
    ).toBe('Sol');
  });

  test("between Project Gutenberg's header and its licence", async () => {
    const page = `<p>Free to all.</p>${formatMarker('START')}<p>Produced by many.</p><h2>Sol</h2>${P}${formatMarker('END')}<h2>Terms</h2><p>Few.</p>`;
    const book = await readTestEpub({ pages: { 'a.xhtml': page } });
    expect(titlesOf(book)).toEqual(['About this edition', 'Sol', 'Licence']);
    expect(textsOf(book)[book.firstStoryChapter]).toEqual(['Sol', PROSE]);
  });
});
