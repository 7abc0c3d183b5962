import { indexAnchors, type FlowBlock } from './flow';

const LABEL_ONLY = /^\P{L}{1,8}$/u;

/** The blocks of the note that starts at an index. Its number may stand in a block of its own. */
function noteAt(flow: FlowBlock[], start: number): FlowBlock[] {
  let end = start + (LABEL_ONLY.test(flow[start]?.text ?? '') ? 2 : 1);
  while (flow[end]?.kind === 'note' && flow[end]?.anchors.length === 0) end += 1;
  return flow.slice(start, end);
}

/** Moves each note to just after the paragraph that cites it, where it needs no mark to be found. */
export function placeNotes(flow: FlowBlock[]): FlowBlock[] {
  const indexes = indexAnchors(flow);
  const moved = new Set<FlowBlock>();
  const placed: FlowBlock[] = [];

  for (const [index, block] of flow.entries()) {
    if (moved.has(block)) continue;
    placed.push(block);
    for (const link of block.noteLinks) {
      const start = indexes.get(link) ?? -1;
      const note = start > index ? noteAt(flow, start) : [];
      if (note.at(-1)?.kind === 'heading') continue;
      for (const part of note.filter((part) => part.text && !moved.has(part))) {
        moved.add(part);
        placed.push({ ...part, kind: 'note', anchors: [] });
      }
    }
  }
  return placed;
}
