import { addTestBook } from '../support/books';
import { openAsGuest } from './support/accounts';
import { openBook } from './support/catalog';
import { button, expect, test } from './support/fixtures';
import { drawnWords, pageLines, setAppearance, turnPage } from './support/reader';

const TITLE = 'Pruebas de imprenta';
const BLOCKS = [
  { kind: 'heading', text: 'ÁVILA Y TOLEDO' },
  {
    kind: 'paragraph',
    text: '\u2015¿Vaya, Tomás? —afirmó, desgraciadamente, «afligido y difícil»…',
  },
  { kind: 'verse', text: 'Ayer volvió Yago, fiel jefe,\ncigüeña frágil.' },
  { kind: 'break', text: '' },
  { kind: 'paragraph', text: 'Leyó λόγος, ven\u00adta\u00adna, electroencefalografista.' },
  { kind: 'note', text: 'Nota: año 1874.' },
];
const BLEED = 2;

const SMALL = { width: 320, height: 568 };
const TABLET = { width: 1024, height: 768 };
const EXTREMES = [
  { viewport: SMALL, margin: 40, choices: ['Dyslexic', 'Wide'], size: 32, spacing: 1.2 },
  { viewport: SMALL, margin: 14, choices: ['Serif', 'Narrow'], size: 32, spacing: 2 },
  { viewport: TABLET, margin: 14, choices: ['Sans', 'Narrow'], size: 14, spacing: 1.2 },
];

const lettersOf = (texts) => texts.join('').replace(/[^\p{L}\p{N}]/gu, '');

/** The lines that Chromium wrapped, or whose ink strays into a margin or off the page. */
function clippedLines(page, margin) {
  return pageLines(page).evaluateAll((lines, side) => {
    const pen = document.createElement('canvas').getContext('2d');
    const paper = document.querySelector('[data-testid="page"]').getBoundingClientRect();
    const isClipped = (line) => {
      const range = new Range();
      range.selectNodeContents(line);
      const { top, left, right } = range.getBoundingClientRect();
      const { fontSize, fontFamily } = getComputedStyle(line);
      pen.font = `${fontSize} ${fontFamily}`;
      const ink = pen.measureText(line.textContent);
      const baseline = top + ink.fontBoundingBoxAscent;
      return (
        [...range.getClientRects()].some((part) => part.top !== top) ||
        left < paper.left + side - 1 ||
        right > paper.right - side + 1 ||
        baseline - ink.actualBoundingBoxAscent < paper.top ||
        baseline + ink.actualBoundingBoxDescent > paper.bottom
      );
    };
    return lines.filter(isClipped).map((line) => line.textContent);
  }, margin);
}

/** How far, in pixels, the mark of the tapped word is from where Chromium drew the word. */
async function markError(page, word) {
  const marks = await page
    .getByTestId('word-mark')
    .evaluateAll((all) => all.map((mark) => mark.getBoundingClientRect().toJSON()));
  const errorOf = ({ left, right }) =>
    Math.max(Math.abs(left + BLEED - word.x), Math.abs(right - BLEED - word.x - word.width));
  return Math.min(...marks.map(errorOf));
}

for (const { viewport, margin, ...appearance } of EXTREMES) {
  const name = `${appearance.choices[0]} at ${appearance.size} on a screen ${viewport.width} wide`;

  test(`no line is clipped and each word is where it was predicted: ${name}`, async ({
    newPhone,
    backend,
  }) => {
    await addTestBook(backend, { id: 'pruebas-de-imprenta', title: TITLE, chapters: [BLOCKS] });
    const page = await newPhone({ viewport });
    await openAsGuest(page);
    await openBook(page, TITLE);
    await button(page, 'Got it').click();
    await setAppearance(page, appearance);

    const read = [];
    while (await pageLines(page).count()) {
      await expect.poll(() => clippedLines(page, margin)).toEqual([]);
      const words = await drawnWords(page);
      // Greek is not measured exactly, but must shift no word after it.
      for (const word of words.filter((drawn) => drawn.word !== 'λόγος')) {
        await page.mouse.click(word.x + word.width / 2, word.y + word.height / 2);
        await expect.poll(() => markError(page, word), word.word).toBeLessThan(1);
      }
      read.push(...words.map(({ word }) => word));
      await turnPage(page);
    }
    expect(lettersOf(read)).toBe(lettersOf(BLOCKS.map(({ text }) => text)));
  });
}
