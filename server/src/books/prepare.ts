import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import type { BookOutline } from '@glosa/core/book';

import type { Spanish } from '../spanish/types';
import { analyzeBatch, batchesOf, shareOut, type BatchAnalyzer } from './batches';
import { spanOf } from './chunking';
import { gzipJson } from './gzip-json';
import type { BookSource } from './source';
import { Tally } from './tally';

const SOURCE_FORMAT = 1;
const CHARS_WORTH_SHARING = 120_000;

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

export async function prepareBook(
  source: BookSource,
  spanish: Spanish,
  helpers: Promise<BatchAnalyzer | null>[] = [],
): Promise<PreparedBook> {
  const end = spanOf(source.chapters.flatMap((chapter) => chapter.blocks));
  const tally = new Tally();
  const [analyzed, keptSource] = await Promise.all([
    shareOut(
      batchesOf(source.chapters),
      (batch) => analyzeBatch(batch, spanish),
      end >= CHARS_WORTH_SHARING ? helpers : [],
      ({ counts }) => tally.merge(counts),
    ),
    // Waits until the helpers have their first batches.
    yieldToEventLoop().then(() => gzipJson({ ...source, format: SOURCE_FORMAT })),
  ]);

  const chapters = analyzed.flatMap((batch) => batch.chapters);
  const chunks = analyzed.flatMap((batch) => batch.chunks);
  return {
    outline: {
      title: source.title,
      author: source.author,
      length: Math.max(0, end - 1),
      storyStart: chapters[source.firstStoryChapter]?.place ?? 0,
      wordCount: tally.words,
      bandCounts: tally.bandCounts,
      chapters,
      chunks: chunks.map(({ chapter, place }) => ({ chapter, place })),
    },
    sentenceCount: tally.sentences,
    analysisVersion: spanish.version,
    hasReference: spanish.hasReference,
    lookupKeys: await gzipJson([...tally.lookupKeys].sort()),
    chunks: chunks.map(({ chapter, data }) => ({ chapter, data })),
    source: keptSource,
  };
}
