import type { SourceBlock, SourceChapter } from '../../books/source';
import { divideIntoChapters } from './chapters';
import type { Layout, Marker, Volume } from './manifest';
import { readHtml, readPlainText } from './markup';
import { tidy } from './typography';

type Edition = Pick<Volume, 'file' | 'markup'>;

function correct(text: string, [pattern, replacement]: [string, string]): string {
  const corrected = text.replace(new RegExp(pattern, 'gu'), replacement);
  if (corrected === text) throw new Error(`The correction "${pattern}" changes nothing.`);
  return corrected;
}

function readEdition(bytes: Uint8Array, { file, markup }: Edition): SourceBlock[] {
  const printed = new TextDecoder(markup.encoding).decode(bytes);
  const text = Object.entries(markup.corrections).reduce(correct, printed);
  return file.endsWith('.txt') ? readPlainText(text) : readHtml(text, markup);
}

/** A marker is a block's whole text, or its beginning followed by an ellipsis. */
function indexOf(blocks: SourceBlock[], { text, occurrence }: Marker, after = -1): number {
  const isMatch = (block: SourceBlock) =>
    text.endsWith('…') ? block.text.startsWith(text.slice(0, -1)) : block.text === text;
  const found = blocks.flatMap((block, index) => (index > after && isMatch(block) ? index : []));
  const index = found[occurrence - 1];
  if (index === undefined) throw new Error(`The marker "${text}" is not in the file.`);
  return index;
}

function rangeOf(blocks: SourceBlock[], { from, to }: Pick<Layout, 'from' | 'to'>) {
  const start = indexOf(blocks, from);
  return { start, end: indexOf(blocks, to, start) };
}

/** Takes one work out of a file. Throws when the manifest does not fit the file. */
export function extractChapters(
  bytes: Uint8Array,
  edition: Edition,
  { title, layout }: { title: string; layout: Layout },
): SourceChapter[] {
  const all = readEdition(bytes, edition);
  const { start, end } = rangeOf(all, layout);
  const blocks = all.slice(start, end);
  for (const passage of layout.skip) {
    const skipped = rangeOf(blocks, passage);
    blocks.splice(skipped.start, skipped.end - skipped.start);
  }
  return divideIntoChapters(tidy(blocks, edition.markup), title, layout);
}
