import { FONT_FAMILIES, MARGINS } from '@glosa/core/reader-settings';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { textsOf, wordAt, wordsOn } from '../geometry';
import { measure } from '../measure';
import { createPager } from '../pager';
import { sampleBook, sampleFormat } from './sample-book';

const RUNS = { seed: 1605, numRuns: 200 };

const word = fc.oneof(
  { weight: 8, arbitrary: fc.stringMatching(/^[a-záéíóúñTAVf]{1,11}[,.;]?$/) },
  fc.constantFrom(
    ...['—¿Qué?—', 'desgraciadamente,', 'ven\u00adta\u00adna', 'af\u00adfligido', '«difícil»'],
    ...['―Sí.', 'teórico-práctico', 'nin\u0303o', 'λόγος', '本', '🐈', 'a\u00a0b', '\t', '\u00ad'],
    ...['W'.repeat(70), '.'.repeat(90), 'constructor'],
  ),
  fc.string({ unit: 'grapheme', minLength: 1, maxLength: 6 }),
);
const phrase = (maxLength) =>
  fc.array(word, { minLength: 1, maxLength, size: 'max' }).map((words) => words.join(' '));
const blockOf = (kind, text) => fc.record({ kind: fc.constant(kind), text });
const block = fc.oneof(
  { weight: 4, arbitrary: blockOf('paragraph', phrase(70)) },
  blockOf('heading', phrase(8)),
  blockOf('note', phrase(20)),
  blockOf('break', fc.constant('')),
  blockOf(
    'verse',
    fc.array(phrase(9), { minLength: 1, maxLength: 5 }).map((lines) => lines.join('\n')),
  ),
);
const book = fc
  .tuple(
    fc.array(fc.array(block, { minLength: 1, maxLength: 10 }), { minLength: 1, maxLength: 3 }),
    fc.integer({ min: 1, max: 6 }),
  )
  .map(([chapters, blocksPerChunk]) => sampleBook(chapters, blocksPerChunk));
const format = fc
  .tuple(
    fc.record({
      fontFamily: fc.constantFrom(...FONT_FAMILIES),
      fontSize: fc.integer({ min: 14, max: 32 }),
      lineSpacing: fc.integer({ min: 12, max: 20 }).map((tenths) => tenths / 10),
      margin: fc.constantFrom(...MARGINS),
    }),
    fc.record({
      width: fc.integer({ min: 320, max: 1366 }),
      height: fc.integer({ min: 200, max: 1300 }),
      fontScale: fc.constantFrom(0.85, 1, 1.3, 3.1),
      fontPixelRatio: fc.constantFrom(null, 1.5, 2.625),
    }),
  )
  .map(([settings, surface]) => sampleFormat(settings, surface));

/** Opens at a place, pages back to the start, then on to the end. */
async function leafThrough({ outline, chunks }, pageFormat, place) {
  const pager = createPager(outline, pageFormat, async (index) => chunks[index]);
  const backwards = [await pager.pageAt(place)];
  while (backwards[0].start > 0) backwards.unshift(await pager.pageAt(backwards[0].start - 1));
  const forwards = [backwards[0]];
  while (forwards.at(-1).end <= outline.length) {
    forwards.push(await pager.pageAt(forwards.at(-1).end));
  }
  return { backwards, forwards };
}

const ink = (texts) => texts.join('').replace(/\s/g, '');
const linesOf = (pages) => pages.flatMap(({ lines }) => lines);
const shapeOf = ({ lines }) => lines.map(({ place, y }) => `${place} at ${y}`).join();

function liesInside(line, { column }) {
  const { face, em, lineHeight } = line.setting;
  const { x, text } = textsOf(line).at(-1);
  const right = x + measure(face, text)(0, text.length) * em;
  // A hyphen or a cut changes the kerning and ligatures beside it, by a sliver of a letter.
  const fitsAcross = line.x >= column.x - 0.01 && right <= column.x + column.width + 0.2 * em;
  return fitsAcross && line.y >= column.y && line.y + lineHeight <= column.y + column.height;
}

test('every word appears once, in order, inside the page, paging either way', () =>
  fc.assert(
    fc.asyncProperty(book, format, fc.nat(), async (sample, pageFormat, seed) => {
      const place = seed % (sample.outline.length + 1);
      const { backwards, forwards } = await leafThrough(sample, pageFormat, place);
      const shown = linesOf(forwards)
        .filter((line) => line.block.kind !== 'break')
        .map((line) => line.block.text.slice(line.from, line.to));

      expect(ink(shown)).toBe(ink(sample.chunks.flat().map(({ text }) => text)));
      expect(
        linesOf(forwards)
          .filter((line) => !liesInside(line, pageFormat))
          .map(textsOf),
      ).toEqual([]);
      expect(forwards.slice(0, backwards.length).map(shapeOf)).toEqual(backwards.map(shapeOf));
      expect(backwards.at(-1)).toSatisfy(({ start, end }) => start <= place && place < end);
    }),
    RUNS,
  ));

test('every word can be tapped, and the tap finds that word', () =>
  fc.assert(
    fc.asyncProperty(book, format, async (sample, pageFormat) => {
      const nameOf = ({ sentence, token }) => `${sentence.id}/${token}`;
      const { forwards } = await leafThrough(sample, pageFormat, 0);
      const found = forwards.flatMap((page) =>
        page.lines.flatMap(wordsOn).map(({ box }) => {
          const middle = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
          return nameOf(wordAt(page, middle).word);
        }),
      );
      const written = sample.sentences.flatMap((sentence) =>
        sentence.tokens.map((_, token) => nameOf({ sentence, token })),
      );
      expect([...new Set(found)]).toEqual(written);
    }),
    { ...RUNS, numRuns: 60 },
  ));
