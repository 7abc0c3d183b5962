import { endsSentence, looksLikeVerse, startsInLowerCase } from '../html/lines';
import type { SourceBlock } from '../source';
import type { FlowBlock } from './flow';

const FULL_LINE = 55;
const STARTS_WITH_STOP = /^(?:[,;]|\.(?!\.))/;
/** Analysis holds a whole block in memory, so a book without paragraphs is given some. */
const LONGEST_BLOCK = 50_000;

function isProse({ kind, isItem, isLink }: FlowBlock): boolean {
  return kind === 'paragraph' && !isItem && !isLink;
}

function runsOn(previous: FlowBlock, next: FlowBlock, isFromPdf: boolean): boolean {
  if (!isProse(previous) || !isProse(next)) return false;
  const [before, after] = [previous.text, next.text];
  if (startsInLowerCase(after))
    return !endsSentence(before) || (isFromPdf && !before.endsWith('.'));
  if (STARTS_WITH_STOP.test(after)) return true;
  if (/^[—–-]/.test(after) && !/^.\p{Ll}/u.test(after)) return false;
  if (/[,;]/.test(before.slice(-1)))
    return isFromPdf || Math.max(before.length, after.length) < FULL_LINE;
  return isFromPdf && before.length >= FULL_LINE && /\p{Ll}/u.test(before.slice(-1));
}

type Run = { last: FlowBlock; lines: string[]; notes: SourceBlock[]; isInterrupted: boolean };

function joinRun({ last: { kind }, lines, isInterrupted }: Run): SourceBlock {
  if (!isInterrupted && looksLikeVerse(lines)) return { kind: 'verse', text: lines.join('\n') };
  const spaced = lines.map((line, index) =>
    index === 0 || STARTS_WITH_STOP.test(line) ? line : ` ${line}`,
  );
  return { kind, text: spaced.join('') };
}

/** Rejoins paragraphs that a page, a file or a note cut in mid-sentence. Notes follow the whole. */
export function mendParagraphs(blocks: FlowBlock[], isFromPdf: boolean): SourceBlock[] {
  const runs: Run[] = [];
  for (const block of blocks) {
    const run = runs.at(-1);
    if (run && block.kind === 'note') {
      run.notes.push({ kind: 'note', text: block.text });
    } else if (run && runsOn(run.last, block, isFromPdf)) {
      run.last = block;
      run.lines.push(block.text);
      run.isInterrupted = run.notes.length > 0;
    } else {
      runs.push({ last: block, lines: [block.text], notes: [], isInterrupted: false });
    }
  }
  return runs.flatMap((run) => [joinRun(run)].concat(run.notes));
}

export function splitOverlong({ kind, text }: SourceBlock): SourceBlock[] {
  const pieces: SourceBlock[] = [];
  let start = 0;
  while (text.length - start > LONGEST_BLOCK) {
    const window = text.slice(start, start + LONGEST_BLOCK);
    const length = window.lastIndexOf('. ') + 1 || window.lastIndexOf(' ') + 1 || LONGEST_BLOCK;
    pieces.push({ kind, text: window.slice(0, length).trim().toWellFormed() });
    start += length;
  }
  return [...pieces, { kind, text: text.slice(start).trim().toWellFormed() }];
}

/** Keeps a scene break only between two pieces of text. */
export function trimBreaks(blocks: SourceBlock[]): SourceBlock[] {
  const single = blocks.filter((block, index) => block.text || blocks[index + 1]?.text);
  return single.filter((block, index) => {
    const neighbours = [single[index - 1], single[index + 1]];
    return block.text || neighbours.every((other) => other && other.kind !== 'heading');
  });
}
