import type { ContentsEntry } from './contents';
import { indexAnchors, type FlowBlock } from './flow';

const LABELLED = /^[[(]?[\d*†‡]/;
const LABEL_ONLY = /^\P{L}{1,8}$/u;

/** The blocks of the note that starts at an index. Its number may stand in a block of its own. */
function noteAt(flow: FlowBlock[], start: number): FlowBlock[] {
  let end = start + (LABEL_ONLY.test(flow[start]?.text ?? '') ? 2 : 1);
  while (flow[end]?.kind === 'note' && flow[end]?.anchors.length === 0) end += 1;
  return flow.slice(start, end);
}

/** Moves each note to just after the paragraph that cites it, where it needs no mark to be found. */
export function placeNotes(flow: FlowBlock[], entries: ContentsEntry[]): FlowBlock[] {
  const indexes = indexAnchors(flow);
  const chapterStarts = new Set(entries.map(({ target = '' }) => indexes.get(target)));
  const moved = new Set<FlowBlock>();

  function take(link: string, citedAt: number): FlowBlock[] {
    const start = indexes.get(link) ?? -1;
    const first = flow[start];
    if (!first || start <= citedAt || moved.has(first)) return [];
    const isLabelled =
      first.kind === 'note' || (LABELLED.test(first.text) && first.kind !== 'heading');
    const isCrossReference =
      first.kind === 'heading' || chapterStarts.has(start) || !link.includes('#');
    if (isCrossReference && !isLabelled) return [];

    const note = noteAt(flow, start);
    for (const part of note) moved.add(part);
    return note
      .filter((part) => part.text)
      .map((part) => ({
        ...part,
        kind: 'note',
        text: part.text.replaceAll('\n', ' '),
        anchors: [],
      }));
  }

  return flow.flatMap((block, index) =>
    moved.has(block) ? [] : [block].concat(block.noteLinks.flatMap((link) => take(link, index))),
  );
}
