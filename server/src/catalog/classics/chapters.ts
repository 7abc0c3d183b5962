import type { SourceBlock, SourceChapter } from '../../books/source';
import type { Layout } from './manifest';

const MAX_NAME_CHARS = 90;
const NUMERAL = /^[IVXL]+$/i;
const SECTION_NUMBER = /^[IVX]+$/;
const AFTERWORD = /^(Epílogo|Conclusión)/;

const isHeading = (block?: SourceBlock) => block?.kind === 'heading';

function matches(block: SourceBlock | undefined, pattern: string | undefined): boolean {
  return !!pattern && block?.kind === 'heading' && new RegExp(pattern, 'u').test(block.text);
}

/** A long heading sums up its chapter, and a contents list needs only its beginning. */
function shorten(name: string): string {
  const [firstTopic = name] = name.replace(/(?<!\.)\.$/, '').split(/\.—|(?<=[?!])—/);
  if (firstTopic.length <= MAX_NAME_CHARS) return firstTopic;
  return `${firstTopic.slice(0, MAX_NAME_CHARS).replace(/[,;]?( \p{Ll}{1,3})* \S*$/u, '')}…`;
}

function titleOf(heading: SourceBlock, next?: SourceBlock, part?: SourceBlock): string {
  const isNamed = next?.kind === 'heading' && !NUMERAL.test(next.text);
  const title = (isNamed ? `${heading.text}. ${next.text}` : heading.text)
    .replace(/^Capítulo primero\./i, 'I.')
    .replace(/^Capítulo (?=[IVXL]+\.)/, '')
    .replace(NUMERAL, 'Capítulo $&');
  return part && !AFTERWORD.test(title) ? `${part.text} · ${shorten(title)}` : shorten(title);
}

/** Divides a work at its chapter headings. A part's heading opens the part's first chapter. */
export function divideIntoChapters(
  blocks: SourceBlock[],
  workTitle: string,
  layout: Layout,
): SourceChapter[] {
  const opening: SourceChapter = { title: layout.opening ?? workTitle, blocks: [] };
  const chapters: SourceChapter[] = [];
  let current = opening;
  let part: SourceBlock | undefined;
  let partStart = Infinity;

  for (const [index, block] of blocks.entries()) {
    if (matches(block, layout.chapters)) {
      const partHeadings = current.blocks.splice(partStart);
      current = { title: titleOf(block, blocks[index + 1], part), blocks: partHeadings };
      chapters.push(current);
      partStart = Infinity;
    } else if (matches(block, layout.parts)) {
      part = block;
      partStart = current.blocks.length;
    } else if (index === 0 && isHeading(block)) {
      // The printed title gives way to ours.
      continue;
    }
    current.blocks.push(SECTION_NUMBER.test(block.text) ? { ...block, kind: 'heading' } : block);
  }
  return withOpening(opening, chapters, layout).map(withoutStrayBreaks);
}

/** Text before the first heading joins chapter one, so that a guest never gets only a dedication. */
function withOpening(opening: SourceChapter, chapters: SourceChapter[], layout: Layout) {
  if (opening.blocks.every((block) => block.kind === 'break')) return chapters;
  const heading: SourceBlock = { kind: 'heading', text: opening.title };
  const blocks = [heading, ...opening.blocks];
  const [first, ...rest] = chapters;
  if (!first || layout.opening) return [{ title: titleOf(heading), blocks }, ...chapters];
  return [{ ...first, blocks: [...blocks, ...first.blocks] }, ...rest];
}

/** A scene break belongs between two passages, and nowhere else. */
function withoutStrayBreaks({ title, blocks }: SourceChapter): SourceChapter {
  const isPassage = (block?: SourceBlock) => !!block && !isHeading(block);
  return {
    title,
    blocks: blocks
      .filter((block, at) => block.kind !== 'break' || blocks[at - 1]?.kind !== 'break')
      .filter((block, at, all) => {
        return block.kind !== 'break' || (isPassage(all[at - 1]) && isPassage(all[at + 1]));
      }),
  };
}
