import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { readBlocks } from '../html/blocks';
import type { HtmlBlock } from '../html/draft';
import { scanNesting } from '../html/markup';
import { decodeText, targetOf } from './archive';
import type { Epub } from './open';

/**
 * A block of the whole book. Its anchors and note links are targets, and the first block of a
 * document has the document's path among its anchors.
 */
export type FlowBlock = HtmlBlock;

/** Reading checks the nesting too. A larger book is scanned first, to refuse it in little memory. */
const MAX_UNSCANNED_BYTES = 4 * 1024 * 1024;

export async function readFlow({ archive, documents }: Epub): Promise<FlowBlock[]> {
  const byteCount = documents.reduce((total, { bytes }) => total + bytes.length, 0);
  if (byteCount > MAX_UNSCANNED_BYTES) {
    for (const { bytes } of documents) scanNesting(bytes);
  }
  const flow: FlowBlock[] = [];
  // A link to a page without text, such as a chapter's picture, leads to the next text.
  const waiting: string[] = [];
  for (const { file, bytes } of documents) {
    waiting.push(file.path);
    for (const block of readBlocks(decodeText(bytes))) {
      block.anchors = waiting.splice(0).concat(block.anchors.map((id) => `${file.path}#${id}`));
      block.noteLinks = block.noteLinks.flatMap((href) => targetOf(archive, href, file) ?? []);
      flow.push(block);
    }
    await yieldToEventLoop();
  }
  return flow;
}

/** The index of the block at each target. */
export function indexAnchors(flow: FlowBlock[]): Map<string, number> {
  const indexes = new Map<string, number>();
  for (const [index, { anchors }] of flow.entries()) {
    for (const anchor of anchors) if (!indexes.has(anchor)) indexes.set(anchor, index);
  }
  return indexes;
}

export function lengthOf(blocks: FlowBlock[]): number {
  return blocks.reduce((total, block) => total + block.text.length, 0);
}
