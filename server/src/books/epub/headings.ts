import { startsInLowerCase } from '../html/lines';
import type { FlowBlock } from './flow';
import { isBareNumber, keyOf, namesChapter, trimOrnaments } from './titles';

const MOST_HEADING_LINES = 4;
export const LONGEST_PLAIN_HEADING = 80;

const asHeading = (block: FlowBlock): FlowBlock => ({
  ...block,
  kind: 'heading',
  text: block.text.replaceAll('\n', ' '),
});

/** How many opening blocks spell out the title, or just number the chapter. */
function countHeadingLines(blocks: FlowBlock[], title: string): number {
  // A title that trails off quotes the first line of its poem.
  const most = /(?:\.{3}|…)$/.test(title) ? 1 : MOST_HEADING_LINES;
  let rest = `${keyOf(title)} `;
  let count = 0;
  for (const { text, isLink } of blocks.slice(0, most)) {
    const key = `${keyOf(text)} `;
    const isLabel =
      !isLink && text.length <= LONGEST_PLAIN_HEADING && (isBareNumber(text) || namesChapter(text));
    if (rest.startsWith(key) && (most > 1 || isLabel)) rest = rest.slice(key.length);
    else if (count > 0 || !isLabel) break;
    count += 1;
  }
  // A line that the next one continues is the start of the text.
  return count > 1 && startsInLowerCase(blocks[count]?.text ?? '') ? count - 1 : count;
}

/** A conversion can run a heading in capitals into the first paragraph. */
function splitRunIn(block: FlowBlock, title: string): FlowBlock[] {
  const heading = title.toUpperCase();
  const rest = block.text.slice(heading.length);
  const isRunIn = block.text.startsWith(heading) && /^ \P{L}{0,3}\p{Lu}(?!\p{Lu})/u.test(rest);
  if (!isRunIn || block.kind !== 'paragraph') return [block];
  return [asHeading({ ...block, text: heading }), { ...block, text: rest.trim(), anchors: [] }];
}

/** Marks the heading of a chapter that prints it as ordinary paragraphs. */
export function markHeading(blocks: FlowBlock[], title: string, isFromPdf: boolean): FlowBlock[] {
  const count = countHeadingLines(isFromPdf ? blocks : blocks.slice(0, -1), title);
  return blocks.flatMap((block, index) => {
    if (index < count && block.text) return asHeading(block);
    return index === 0 && isFromPdf ? splitRunIn(block, title) : block;
  });
}

/** The title that a chapter prints: its first heading, with the next when that is only a number. */
export function printedTitle(blocks: FlowBlock[]): string {
  // A lone letter is all that some conversions leave of a heading in small capitals.
  const [first, second] = blocks.filter(({ text }) => text.length > 1 || isBareNumber(text));
  if (first?.kind !== 'heading') return first && !first.isLink && second?.isLink ? first.text : '';
  const hasName = isBareNumber(first.text) && second?.kind === 'heading';
  return hasName ? `${trimOrnaments(first.text).replace(/\.$/, '')}. ${second.text}` : first.text;
}
