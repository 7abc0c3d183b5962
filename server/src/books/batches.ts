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

const BATCH_CHARS = 40_000;

export function batchesOf(chapters: SourceChapter[]): Batch[] {
  const variety = detectVariety(chapters.flatMap(({ blocks }) => blocks.map(({ text }) => text)));
  const batches: Batch[] = [];
  let place = 0;
  for (const [index, chapter] of chapters.entries()) {
    const start = batches.at(-1)?.chapters[0]?.place ?? -Infinity;
    if (place - start >= BATCH_CHARS) batches.push({ variety, chapters: [] });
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
): Promise<AnalyzedBatch[]> {
  const results: Promise<AnalyzedBatch>[] = [];
  const waiting = batches.values();
  async function work(analyze: BatchAnalyzer): Promise<void> {
    for (const batch of waiting) {
      const result = analyze(batch);
      results.push(result);
      await Promise.allSettled([result]);
    }
  }
  for (const helper of helpers) void helper.then((analyze) => analyze && work(analyze));
  await work(own);
  return Promise.all(results);
}
