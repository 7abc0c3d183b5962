import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import type { BookOutline } from '@glosa/core/book';
import { packChunk } from '@glosa/core/chunk-codec';

import type { Spanish } from '../spanish/types';
import { chunksOf, spanOf } from './chunking';
import { gzipJson } from './gzip-json';
import type { BookSource } from './source';
import { Tally } from './tally';

const SOURCE_FORMAT = 1;

/** A book that is ready to store. Its bytes are gzipped JSON, and it can cross threads. */
export type PreparedBook = {
  outline: Omit<BookOutline, 'id' | 'contentVersion'>;
  sentenceCount: number;
  analysisVersion: string;
  hasReference: boolean;
  chunks: { chapter: number; data: Uint8Array }[];
  source: Uint8Array;
  lookupKeys: Uint8Array;
};

export async function prepareBook(source: BookSource, spanish: Spanish): Promise<PreparedBook> {
  const keptSource = gzipJson({ ...source, format: SOURCE_FORMAT });
  const tally = new Tally();
  const chapters: BookOutline['chapters'] = [];
  const chunks: BookOutline['chunks'] = [];
  const packed = [];
  let end = 0;

  for (const [chapter, { title, blocks }] of source.chapters.entries()) {
    const wordsBefore = tally.words;
    for (const chunk of chunksOf(blocks, end, spanish)) {
      tally.add(chunk.blocks);
      chunks.push({ chapter, place: chunk.place });
      // Another thread compresses this chunk while the next is analysed.
      packed.push(gzipJson(packChunk(chunk.blocks)).then((data) => ({ chapter, data })));
      await yieldToEventLoop();
    }
    chapters.push({ title, place: end, wordCount: tally.words - wordsBefore });
    end += spanOf(blocks);
  }

  return {
    outline: {
      title: source.title,
      author: source.author,
      length: Math.max(0, end - 1),
      storyStart: chapters[source.firstStoryChapter]?.place ?? 0,
      wordCount: tally.words,
      bandCounts: tally.bandCounts,
      chapters,
      chunks,
    },
    sentenceCount: tally.sentences,
    analysisVersion: spanish.version,
    hasReference: spanish.hasReference,
    lookupKeys: await gzipJson(tally.lookupKeys()),
    chunks: await Promise.all(packed),
    source: await keptSource,
  };
}
