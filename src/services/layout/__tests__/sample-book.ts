import { DEFAULT_READER_SETTINGS } from '@glosa/core/reader-settings';

import { createPageFormat } from '../page-format';

const WORDS = 'el viejo molinero vivía con sus tres hijos en una casa junto al río'.split(' ');
const LEMMAS = new Map(
  Object.entries({ fue: 'ir', fué: 'ir', iba: 'ir', casas: 'casa', casó: 'casar', hijos: 'hijo' }),
);

function sentencesOf(text, place) {
  return [...text.matchAll(/[^.\s][^.]*\.*/g)].map(({ 0: sentence, index }) => ({
    id: String(place + index),
    text: sentence,
    expressions: [],
    tokens: [...sentence.matchAll(/[\p{L}\p{N}][\p{L}\p{M}\p{N}\u00ad]*/gu)].map((word) => ({
      surface: word[0],
      lemma: LEMMAS.get(word[0].toLowerCase()) ?? word[0].toLowerCase(),
      start: word.index,
      end: word.index + word[0].length,
    })),
  }));
}

/** A chapter is a list of blocks, and a block may be a paragraph's text. */
export function sampleBook(chapters, blocksPerChunk = Infinity) {
  const outline = { id: 'libro', title: 'Libro', contentVersion: 1, chapters: [], chunks: [] };
  const chunks = [];
  let place = 0;
  for (const [chapter, blocks] of chapters.entries()) {
    outline.chapters.push({ title: `Capítulo ${chapter + 1}`, place });
    for (const [index, block] of blocks.entries()) {
      if (index % blocksPerChunk === 0) {
        outline.chunks.push({ chapter, place });
        chunks.push([]);
      }
      const { kind = 'paragraph', text = block } = block;
      chunks.at(-1).push({ kind, text, place, sentences: sentencesOf(text, place) });
      place += text.length + 1;
    }
  }
  return {
    outline: { ...outline, storyStart: 0, length: place - 1 },
    chunks,
    sentences: chunks.flat().flatMap((block) => block.sentences),
  };
}

/** Paragraphs of one numbered sentence each, of uneven lengths. */
export function paragraphs(count) {
  return Array.from({ length: count }, (_, index) => {
    const words = [...WORDS, ...WORDS].slice(index % 5, 8 + ((index * 7) % 20));
    return `Frase ${index} ${words.join(' ')}.`;
  });
}

export function sampleFormat(settings = {}, surface = {}) {
  return createPageFormat(
    { ...DEFAULT_READER_SETTINGS, ...settings },
    { width: 390, height: 700, fontScale: 1, fontPixelRatio: null, ...surface },
  );
}
