import type { BookOutline } from '@glosa/core/book';

import type { Spanish } from '../spanish/types';
import { analyzeBatch, batchesOf, shareOut } from './batches';
import { spanOf } from './chunking';
import { gzipJson } from './gzip-json';
import type { HelperThreads } from './helper-threads';
import type { BookSource } from './source';
import { Tally } from './tally';

const SOURCE_FORMAT = 1;
const BATCHES_WORTH_SHARING = 4;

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
  threads?: Pick<HelperThreads, 'getAnalyzers'>,
): Promise<PreparedBook> {
  const keptSource = gzipJson({ ...source, format: SOURCE_FORMAT });
  const batches = batchesOf(source.chapters);
  const helpers =
    threads && batches.length >= BATCHES_WORTH_SHARING ? threads.getAnalyzers(spanish.version) : [];
  const analyzed = await shareOut(batches, (batch) => analyzeBatch(batch, spanish), helpers);

  const chapters = analyzed.flatMap((batch) => batch.chapters);
  const chunks = analyzed.flatMap((batch) => batch.chunks);
  const tally = analyzed.reduce((total, batch) => total.merge(batch.counts), new Tally());
  const end = spanOf(source.chapters.flatMap((chapter) => chapter.blocks));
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
    lookupKeys: await gzipJson(tally.lookupKeys()),
    chunks: chunks.map(({ chapter, data }) => ({ chapter, data })),
    source: await keptSource,
  };
}
