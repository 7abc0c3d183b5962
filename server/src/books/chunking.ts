import { placeOf, type Block, type Sentence } from '@glosa/core/book';

import type { AnalyzedSentence } from '../spanish/types';
import type { SourceBlock } from './source';

/** About 2,000 words. */
export const CHUNK_CHARS = 11_000;

/** The places that blocks take up, with the character that joins each to the next. */
export function spanOf(blocks: SourceBlock[]): number {
  return blocks.reduce((total, block) => total + block.text.length + 1, 0);
}

/** A run from `start` is cut at `place` once it is full, unless little is left before `end`. */
function isTimeToCut(start: number, place: number, end: number): boolean {
  return place - start >= CHUNK_CHARS && end - place >= CHUNK_CHARS / 2;
}

function createBlock(
  { kind, text }: SourceBlock,
  place: number,
  analysis: AnalyzedSentence[],
): Block {
  const sentences = analysis.map((sentence) => ({
    id: String(place + sentence.start),
    text: sentence.text,
    tokens: sentence.tokens,
    expressions: sentence.expressions,
  }));
  return { kind, place, text, sentences };
}

/** Cuts a block that would overfill a chunk between its sentences, which keep their places. */
function* piecesOf(block: Block): Generator<Block> {
  const end = block.place + block.text.length;
  let place = block.place;
  let sentences: Sentence[] = [];
  for (const sentence of block.sentences) {
    const next = placeOf(sentence);
    if (isTimeToCut(place, next, end)) {
      const text = block.text.slice(place - block.place, next - block.place).trimEnd();
      yield { kind: block.kind, place, text, sentences };
      place = next;
      sentences = [];
    }
    sentences.push(sentence);
  }
  yield { kind: block.kind, place, text: block.text.slice(place - block.place), sentences };
}

/** Cuts the chapter that begins at `start` into chunks. Takes one of `analyses` for each block. */
export function* chunksOf(
  blocks: SourceBlock[],
  start: number,
  analyses: Iterator<AnalyzedSentence[], undefined>,
): Generator<{ place: number; blocks: Block[] }> {
  const end = start + spanOf(blocks);
  let chunk: { place: number; blocks: Block[] } = { place: start, blocks: [] };
  let place = start;
  for (const block of blocks) {
    for (const piece of piecesOf(createBlock(block, place, analyses.next().value ?? []))) {
      const followsHeading = chunk.blocks.at(-1)?.kind === 'heading' && piece.kind !== 'heading';
      if (!followsHeading && isTimeToCut(chunk.place, piece.place, end)) {
        yield chunk;
        chunk = { place: piece.place, blocks: [] };
      }
      chunk.blocks.push(piece);
    }
    place += spanOf([block]);
  }
  yield chunk;
}
