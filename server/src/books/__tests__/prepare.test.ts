import { placeOf } from '@glosa/core/book';
import { unpackChunk } from '@glosa/core/chunk-codec';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { contentContext, testSource } from '../../../../test/support/books';
import { loadSpanish } from '../../spanish/load';
import { CHUNK_CHARS } from '../chunking';
import { gunzipJson } from '../gzip-json';
import { prepareBook } from '../prepare';

const spanish = await loadSpanish(contentContext());
const sentences = (count) => 'El gato duerme en la casa.'.concat(' ').repeat(count).trim();

async function prepare(chapters, overrides = {}) {
  const source = { ...testSource(chapters), ...overrides };
  const book = await prepareBook(source, spanish);
  const unpack = async ({ data }) => unpackChunk(await gunzipJson(data));
  return {
    ...book,
    text: source.chapters.flatMap(({ blocks }) => blocks.map(({ text }) => text)).join('\n'),
    unpacked: await Promise.all(book.chunks.map(unpack)),
  };
}

describe('prepareBook', () => {
  it('makes one chunk of a short chapter, and outlines the book', async () => {
    const { outline } = await prepare([['Hola.', 'Ya voy.'], 'Adiós.'], { firstStoryChapter: 1 });

    expect(outline).toMatchObject({
      length: 20,
      storyStart: 14,
      wordCount: 4,
      chapters: [
        { place: 0, wordCount: 3 },
        { place: 14, wordCount: 1 },
      ],
      chunks: [
        { chapter: 0, place: 0 },
        { chapter: 1, place: 14 },
      ],
    });
  });

  it('cuts a giant paragraph between its sentences', async () => {
    const { unpacked, text } = await prepare([sentences(5000)]);
    const pieces = unpacked.flat().map((block) => block.text);

    expect(unpacked.length).toBeGreaterThan(10);
    expect(pieces.join(' ')).toBe(text);
    for (const piece of pieces) expect(piece).toMatch(/^El .*casa\.$/);
  });

  it('keeps a heading in the chunk of the text that follows it', async () => {
    const almostFull = sentences(Math.floor(CHUNK_CHARS / sentences(1).concat(' ').length));
    const heading = { kind: 'heading', text: 'Un título que llena lo poco que quedaba' };
    const { unpacked } = await prepare([[almostFull, heading, sentences(300), sentences(300)]]);

    expect(unpacked.map((blocks) => blocks.at(-1).kind)).toEqual(['paragraph', 'paragraph']);
  });

  it('lists the look-up keys of words and expressions once each', async () => {
    const { lookupKeys } = await prepare(['Sin embargo, vino sin vino.']);
    expect(await gunzipJson(lookupKeys)).toEqual(['embargo', 'sin', 'sin embargo', 'vino']);
  });

  it('lets other work run between chunks', async () => {
    const events = [];
    const analyze = () => {
      events.push('analyze');
      setImmediate(() => events.push('other work'));
      return [];
    };
    await prepareBook(testSource(['Uno.', 'Dos.']), { ...spanish, analyze });
    expect(events).toEqual(['analyze', 'other work', 'analyze', 'other work']);
  });

  it('keeps all of any text at its place, in chunks of bounded size', async () => {
    const paragraph = fc.oneof(fc.integer({ min: 1, max: 30 }), fc.integer({ min: 1, max: 1200 }));
    const chapter = fc.array(paragraph.map(sentences), { minLength: 1, maxLength: 5 });
    const book = fc.array(chapter, { minLength: 1, maxLength: 3 });

    await fc.assert(
      fc.asyncProperty(book, async (chapters) => {
        const { outline, unpacked, text } = await prepare(chapters);
        const all = unpacked.flat().flatMap((block) => block.sentences);

        expect(outline.length).toBe(text.length);
        expect(all.map((sentence) => sentence.text).join(' ')).toBe(text.replaceAll('\n', ' '));
        expect(all.every((one) => text.startsWith(one.text, placeOf(one)))).toBe(true);
        for (const [index, blocks] of unpacked.entries()) {
          expect(blocks[0].place).toBe(outline.chunks[index].place);
          expect(blocks.every((block) => text.startsWith(block.text, block.place))).toBe(true);
          expect(blocks.map((block) => block.text).join().length).toBeLessThan(CHUNK_CHARS * 3.1);
        }
      }),
      { seed: 1, numRuns: 15 },
    );
  });
});
