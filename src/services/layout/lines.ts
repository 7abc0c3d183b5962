import type { Block, BlockKind } from '@glosa/core/book';

import { measure, type Ruler } from './measure';
import type { PageFormat, TextSetting } from './page-format';
import { wrap, type Wrapped } from './wrap';

const SCENE_BREAK = '* * *';
/** With very large text, an indent is a share of the line rather than so many ems. */
const MAX_INDENT_SHARE = 0.09;

type BlockStyle = {
  setting: 'body' | 'heading' | 'note';
  /** In ems, for a leading line and for one that carries on. Without indents, lines are centred. */
  indents?: [leading: number, carried: number];
  /** The space above and below, in lines. */
  gap: number;
};

const STYLES: Record<BlockKind | 'opening', BlockStyle> = {
  paragraph: { setting: 'body', indents: [1.2, 0], gap: 0 },
  opening: { setting: 'body', indents: [0, 0], gap: 0 },
  heading: { setting: 'heading', gap: 0.7 },
  verse: { setting: 'body', indents: [0.8, 2.2], gap: 0.5 },
  break: { setting: 'body', gap: 0.5 },
  note: { setting: 'note', indents: [1.2, 1.2], gap: 0.4 },
};

/** `from` and `to` are offsets into the block's text. */
export type Line = Omit<Wrapped, 'leading'> & {
  block: Block;
  place: number;
  setting: TextSetting;
  ruler: Ruler;
  x: number;
  /** The space above, which the first line of a page does without. */
  gap: number;
};

/** A paragraph that opens a chapter or a scene is not indented. */
function styleOf(kind: BlockKind, previous: BlockKind): BlockStyle {
  const opens = kind === 'paragraph' && (previous === 'heading' || previous === 'break');
  return STYLES[opens ? 'opening' : kind];
}

function linesOfBlock(source: Block, previous: BlockKind, format: PageFormat): Line[] {
  const block = source.kind === 'break' ? { ...source, text: SCENE_BREAK } : source;
  const style = styleOf(block.kind, previous);
  const setting = format[style.setting];
  const ruler = measure(setting.face, block.text);
  const width = format.column.width / setting.em;
  const unit = Math.min(1, width * MAX_INDENT_SHARE);
  const [first = 0, carried = 0] = style.indents?.map((indent) => indent * unit) ?? [];
  const gap = Math.round(Math.max(style.gap, STYLES[previous].gap) * format.body.lineHeight);

  return wrap(block.text, {
    ruler,
    hyphenWidth: measure(setting.face, '-')(0, 1),
    leadingWidth: width - first,
    width: width - carried,
  }).map(({ from, to, hyphen, leading }, index) => {
    const indent = leading ? first : carried;
    const inset = style.indents ? indent : (width - ruler(from, to)) / 2;
    return {
      from,
      to,
      hyphen,
      block,
      setting,
      ruler,
      place: block.place + from,
      x: format.column.x + inset * setting.em,
      gap: index === 0 ? gap : 0,
    };
  });
}

export function linesOfChunk(blocks: Block[], opensChapter: boolean, format: PageFormat): Line[] {
  const before = opensChapter ? 'heading' : 'paragraph';
  return blocks.flatMap((block, index) =>
    linesOfBlock(block, blocks[index - 1]?.kind ?? before, format),
  );
}
