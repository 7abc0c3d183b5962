import type { FlowBlock } from './flow';
import type { Epub } from './open';

const HEAD_BYTES = 2048;
const LONGEST_RUNNING_HEAD = 80;
const FEWEST_REPEATS = 5;
/** Left and right pages often have different heads, and a chapter's first page has none. */
const SHARE_OF_PAGES = 0.3;

export function isPdfConversion({ documents }: Epub): boolean {
  return documents.some(({ bytes }) =>
    /pdftohtml|pdf reflow/i.test(bytes.toString('latin1', 0, HEAD_BYTES)),
  );
}

export function startsPage(block: FlowBlock): boolean {
  return block.anchors.some((anchor) => /#p(?:age_?)?\d+$/.test(anchor));
}

/** Short lines at the edge of many pages that differ only by the page's number. */
function findRunningHeads(flow: FlowBlock[]): Set<FlowBlock> {
  const starts = flow.flatMap((block, index) => (startsPage(block) ? [index] : []));
  const alike = new Map<string, Set<FlowBlock>>();
  for (const [page, start] of [...starts, flow.length].entries()) {
    for (const block of flow.slice(Math.max(0, start - 2), start + 2)) {
      if (!block.text || block.text.length > LONGEST_RUNNING_HEAD) continue;
      const pattern = block.text.replace(/\b\d{1,3}\b/, (number) => `#${Number(number) - page}`);
      alike.set(pattern, (alike.get(pattern) ?? new Set<FlowBlock>()).add(block));
    }
  }
  const enough = Math.max(FEWEST_REPEATS, starts.length * SHARE_OF_PAGES);
  return new Set(
    [...alike.values()].flatMap((blocks) => (blocks.size >= enough ? [...blocks] : [])),
  );
}

/** Takes out a PDF's running heads and page numbers. Their anchors pass to the text after them. */
export function dropRunningHeads(flow: FlowBlock[]): FlowBlock[] {
  const heads = findRunningHeads(flow);
  const waiting: string[][] = [];
  return flow.flatMap((block) => {
    waiting.push(block.anchors);
    return heads.has(block) ? [] : [{ ...block, anchors: waiting.splice(0).flat() }];
  });
}
