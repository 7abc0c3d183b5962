import { describe, expect, test, vi } from 'vitest';

import { getLiftDistance, sentenceBoxes, textsOf, wordAt, wordBoxes, wordsOn } from '../geometry';
import { sentencesOn } from '../page';
import { createPager } from '../pager';
import { paragraphs, sampleBook, sampleFormat } from './sample-book';

const pagerOf = ({ outline, chunks }, format = sampleFormat()) =>
  createPager(outline, format, async (index) => chunks[index]);
const firstPage = (blocks, format?) => pagerOf(sampleBook([blocks]), format).pageAt(0);
const drawn = (page) => page.lines.flatMap(textsOf).map(({ text }) => text);
const surfaceAt = (page, x, y) => {
  const { word } = wordAt(page, { x, y }) ?? {};
  return word?.sentence.tokens[word.token].surface;
};

async function allPages(book, format?) {
  const pager = pagerOf(book, format);
  const pages = [await pager.pageAt(0)];
  while (pages.at(-1).end <= book.outline.length) pages.push(await pager.pageAt(pages.at(-1).end));
  return pages;
}

describe('lines', () => {
  const cramped = sampleFormat({ fontFamily: 'dyslexic', fontSize: 32 }, { width: 320 });

  test('paragraphs are indented, except where a chapter or a scene opens', async () => {
    const page = await firstPage(['Uno.', 'Dos.', { kind: 'break', text: '' }, 'Tres.']);
    expect(drawn(page)).toEqual(['Uno.', 'Dos.', '* * *', 'Tres.']);
    expect(page.lines.map(({ x }) => x)).toEqual([24, 48, expect.closeTo(175, -1), 24]);
  });

  test('verse keeps its lines, and a long one hangs', async () => {
    const text = 'Nuestras vidas son los ríos que van a dar en la mar,\nque es el morir.';
    const page = await firstPage([{ kind: 'verse', text }]);
    expect(drawn(page).at(-1)).toBe('que es el morir.');
    expect(page.lines.map(({ x }) => x)).toEqual([40, 68, 40]);
  });

  test('a word wider than the page is broken at a syllable, and either part finds it', async () => {
    const page = await firstPage(['desgraciadamente,'], cramped);
    expect(drawn(page)).toEqual(['desgraciada-', 'mente,']);
    const found = page.lines.map(({ x, y }) => surfaceAt(page, x + 5, y + 20));
    expect(found).toEqual(['desgraciadamente', 'desgraciadamente']);
  });

  test('a soft hyphen shows only where the line breaks at it', async () => {
    const text = 'Abre la ven\u00adta\u00adni\u00adlla.';
    expect(drawn(await firstPage([text]))).toEqual(['Abre la ventanilla.']);
    expect(drawn(await firstPage([text], cramped))).toEqual(['Abre la venta-', 'nilla.']);
  });

  test('a dash that the font lacks is drawn with one that it has', async () => {
    expect(drawn(await firstPage(['\u2015Sí.'], cramped))).toEqual(['—Sí.']);
  });

  test('text after letters that the font lacks is placed afresh', async () => {
    const page = await firstPage(['Dijo λόγος y calló.'], sampleFormat({ fontFamily: 'sans' }));
    expect(drawn(page)).toEqual(['Dijo λόγος ', 'y calló.']);
  });

  test('a tablet gets a centred column of a comfortable length', () => {
    expect(sampleFormat({}, { width: 1200 }).column).toMatchObject({ x: 270, width: 660 });
  });

  test("the system's text scale and Android's whole pixels are measured", () => {
    const { body } = sampleFormat({}, { fontScale: 1.3, fontPixelRatio: 2.625 });
    expect(body).toMatchObject({ fontSize: 26, em: 69 / 2.625 });
  });
});

describe('pages', () => {
  test('stay full across chunks, and count down to the end of the chapter', async () => {
    const pages = await allPages(sampleBook([paragraphs(200)], 50));
    expect(new Set(pages.slice(0, -1).map(({ lines }) => lines.length))).toEqual(new Set([20]));
    for (const [index, { pagesLeft }] of pages.entries()) {
      const error = Math.abs(pagesLeft.count - (pages.length - 1 - index));
      expect(error).toBeLessThanOrEqual(pagesLeft.exact ? 0 : 1);
    }
    expect(pages.at(-1).pagesLeft).toEqual({ count: 0, exact: true });
  });

  test('never end with a heading', async () => {
    const scenes = paragraphs(120).flatMap((text) => [{ kind: 'heading', text: 'Escena' }, text]);
    const book = sampleBook([scenes], 40);
    const pager = pagerOf(book);
    const backwards = [await pager.pageAt(book.outline.length - 300)];
    while (backwards[0].start > 0) backwards.unshift(await pager.pageAt(backwards[0].start - 1));
    const endings = [...backwards, ...(await allPages(book))].map(({ lines }) => lines.at(-1));
    expect(endings.filter(({ block }) => block.kind === 'heading')).toEqual([]);
  });

  test('deep in a huge chapter need one chunk, and start at the place', async () => {
    const { outline, chunks } = sampleBook([paragraphs(6000)], 100);
    const blocksOf = vi.fn(async (index) => chunks[index]);
    const { place } = chunks[55][40];
    const page = await createPager(outline, sampleFormat(), blocksOf).pageAt(place);
    expect(page.start).toBe(place);
    expect(new Set(blocksOf.mock.calls.flat())).toEqual(new Set([55]));
  });

  test('are returned as the same object while they are recent', async () => {
    const pager = pagerOf(sampleBook([paragraphs(60)]));
    const first = await pager.pageAt(0);
    await pager.pageAt(first.end);
    expect(await pager.pageAt(0)).toBe(first);
  });

  test('keep their breaks after a jump elsewhere in the chapter', async () => {
    const book = sampleBook([paragraphs(600)], 100);
    const pager = pagerOf(book);
    const current = await pager.pageAt(book.chunks[2][50].place);
    await pager.pageAt(book.chunks[4][50].place);
    expect((await pager.pageAt(current.start - 1)).end).toBe(current.start);
  });

  test.each([
    ['next', (page) => page.end],
    ['previous', (page) => page.start - 1],
  ])('keep their breaks when the %s page is requested twice at once', async (_, getPosition) => {
    const book = sampleBook([paragraphs(300)], 100);
    async function listPageStarts(requestCount) {
      const pager = pagerOf(book);
      const pages = [await pager.pageAt(book.chunks[1][50].place)];
      while (pages.length < 12) {
        const positions = Array(requestCount).fill(getPosition(pages.at(-1)));
        pages.push((await Promise.all(positions.map(pager.pageAt))).at(-1));
      }
      return pages.map(({ start }) => start);
    }
    expect(await listPageStarts(2)).toEqual(await listPageStarts(1));
  });

  test('both hold a sentence that the break between them cuts', async () => {
    const book = sampleBook([[`Era ${'muy '.repeat(200)}largo. Fin.`]]);
    const [first, second] = await allPages(book);
    const [long] = book.sentences;
    expect([sentencesOn(first), sentencesOn(second)]).toEqual([[long], book.sentences]);
    expect(sentenceBoxes(first, long)).toHaveLength(first.lines.length);
    expect(sentenceBoxes(second, long)[0].x).toBe(24);
  });
});

describe('touches', () => {
  test('just outside a line or on its punctuation find a word; blank paper does not', async () => {
    const page = await firstPage(['—¿Vienes hoy?']);
    const found = [18, 30, 8, 300].map((x) => surfaceAt(page, x, 20));
    expect(found).toEqual(['Vienes', 'Vienes', undefined, undefined]);
    expect(surfaceAt(page, 60, 200)).toBeUndefined();
  });

  test('mark an expression whole, and not the words that interrupt it', async () => {
    const page = await firstPage(['Te echo mucho de menos.']);
    const [, echo, , de, menos] = wordsOn(page.lines[0]);
    echo.word.sentence.expressions.push({ tokens: [1, 3, 4] });
    const width = expect.closeTo(menos.box.x + menos.box.width - de.box.x);
    expect(wordBoxes(page, menos.word)).toEqual([echo.box, { ...de.box, width }]);
  });
});

describe('getLiftDistance', () => {
  test('moves the last sentence of a page into its top third', async () => {
    const page = await firstPage(paragraphs(30));
    const boxes = sentenceBoxes(page, sentencesOn(page).at(-1));
    const liftedBottom = boxes.at(-1).y + boxes.at(-1).height - getLiftDistance(page, boxes);
    expect(liftedBottom).toBeLessThan(page.format.column.height / 3);
  });

  test('keeps the first line of a tall sentence on the page', async () => {
    const page = await firstPage(['Uno.', 'muy '.repeat(200).trim()]);
    const boxes = sentenceBoxes(page, sentencesOn(page)[1]);
    expect(getLiftDistance(page, boxes)).toBe(page.format.body.lineHeight);
  });
});
