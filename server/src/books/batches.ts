import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import type { BookOutline } from '@glosa/core/book';
import { packChunk } from '@glosa/core/chunk-codec';

import { detectVariety, type Variety } from '../spanish/text/variety';
import type { Spanish } from '../spanish/types';
import { analyzeBlocks } from './analyze-blocks';
import { chunksOf, spanOf } from './chunking';
import { gzipJson } from './gzip-json';
import type { SourceChapter } from './source';
import { Tally, type Counts } from './tally';

/** Neighbouring chapters that one thread analyses in one go. */
export type Batch = {
  variety: Variety;
  chapters: (SourceChapter & { index: number; place: number })[];
};

export type AnalyzedBatch = {
  chapters: BookOutline['chapters'];
  chunks: { chapter: number; place: number; data: Uint8Array }[];
  counts: Counts;
};

export type BatchAnalyzer = (batch: Batch) => Promise<AnalyzedBatch>;

/** With a second batch queued, a helper never waits for the busy main thread to send the next. */
export const BATCHES_PER_HELPER = 2;

const MAX_BATCH_CHARS = 40_000;
const MIN_BATCH_CHARS = 10_000;
/** Batches shrink towards the end of a book, so that all threads finish at about the same time. */
const SHARE_OF_REMAINING_CHARS = 0.1;

function getBatchChars(remainingChars: number): number {
  const chars = remainingChars * SHARE_OF_REMAINING_CHARS;
  return Math.max(MIN_BATCH_CHARS, Math.min(MAX_BATCH_CHARS, chars));
}

export function batchesOf(chapters: SourceChapter[]): Batch[] {
  const blocks = chapters.flatMap((chapter) => chapter.blocks);
  const variety = detectVariety(blocks.map(({ text }) => text));
  const end = spanOf(blocks);
  const batches: Batch[] = [];
  let place = 0;
  for (const [index, chapter] of chapters.entries()) {
    const start = batches.at(-1)?.chapters[0]?.place ?? -Infinity;
    if (place - start >= getBatchChars(end - place)) batches.push({ variety, chapters: [] });
    batches.at(-1)?.chapters.push({ ...chapter, index, place });
    place += spanOf(chapter.blocks);
  }
  return batches;
}

export async function analyzeBatch(batch: Batch, spanish: Spanish): Promise<AnalyzedBatch> {
  const tally = new Tally();
  const chapters = [];
  const chunks = [];
  const analyses = analyzeBlocks(
    batch.chapters.flatMap(({ blocks }) => blocks),
    batch.variety,
    spanish,
  );
  for (const { index, title, ...chapter } of batch.chapters) {
    const wordsBefore = tally.words;
    for (const { place, blocks } of chunksOf(chapter.blocks, chapter.place, analyses)) {
      tally.add(blocks);
      // Another thread compresses this chunk while the next is analysed.
      chunks.push(gzipJson(packChunk(blocks)).then((data) => ({ chapter: index, place, data })));
      await yieldToEventLoop();
    }
    chapters.push({ title, place: chapter.place, wordCount: tally.words - wordsBefore });
  }
  return { chapters, chunks: await Promise.all(chunks), counts: tally };
}

/** Each helper joins in once it is ready. One that is not ready in time delays nothing. */
export async function shareOut(
  batches: Batch[],
  own: BatchAnalyzer,
  helpers: Promise<BatchAnalyzer | null>[],
  onAnalyzed: (batch: AnalyzedBatch) => void,
): Promise<AnalyzedBatch[]> {
  const results: Promise<AnalyzedBatch>[] = [];
  const waiting = batches.values();
  async function work(analyze: BatchAnalyzer): Promise<void> {
    for (const batch of waiting) {
      const result = analyze(batch).then((analyzed) => {
        onAnalyzed(analyzed);
        return analyzed;
      });
      results.push(result);
      await Promise.allSettled([result]);
    }
  }
  for (let slot = 0; slot < BATCHES_PER_HELPER; slot += 1) {
    for (const helper of helpers) void helper.then((analyze) => analyze && work(analyze));
  }
  // Ready helpers get their first batches before this thread is busy with its own.
  await yieldToEventLoop();
  await work(own);
  return Promise.all(results);
}
