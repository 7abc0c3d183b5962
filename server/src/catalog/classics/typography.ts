import type { BlockKind } from '@glosa/core/book';

import type { SourceBlock } from '../../books/source';
import { Casing } from './casing';
import type { Markup } from './manifest';

/** A row of stars, dots or dashes. A dash with dots after it is a speaker's silence. */
const ORNAMENT = /^([*.·\s]+|[—_\s-]+)$/;
const LONG_ELLIPSIS = /\.{4,}/g;
const CAPITALS_THEN_PROSE = /^\p{Lu}{2,} \p{Ll}/u;
const NUMBER_AND_NAME = /^([IVXL]+|\S+ PARTE|PARTE \S+)\.? (.+)/;
/** A section's lower-case numeral stays so, which tells it from a chapter's. */
const FIRST_LETTER = /^(?![ivxl]+$)[¡¿«(]*\p{L}/u;

/** In prose, a hyphen that does not join two words stands for a dash. */
function withDashes(text: string, kind: BlockKind): string {
  const dashed = text.replace(/^[—-]+ ?|[—-]{2,}/g, '—');
  return kind === 'paragraph' ? dashed.replace(/(?<=[ ,.?!])-|-(?=[ ,.;:]|$)/g, '—') : dashed;
}

/** Printers set a chapter's first words in capitals, and leave out a ¡ or ¿ before a drop cap. */
function tidyOpening(printed: string, casing: Casing): string {
  const text = casing.lowerLeadingCapitals(printed);
  if (text === printed) return text;
  return text.replace(/^\p{L}[^.¡¿?]*?!/u, '¡$&').replace(/^\p{L}[^.¡¿!]*?\?/u, '¿$&');
}

function tidyHeading(text: string, casing: Casing): SourceBlock[] {
  const lines = NUMBER_AND_NAME.exec(text)?.slice(1) ?? [text];
  return lines.map((line) => ({
    kind: 'heading',
    text: casing
      .lowerLeadingCapitals(line.replace(/^[—-]|[—-]$|(?<!\.\p{L}?)\.$/gu, ''))
      .replace(FIRST_LETTER, (letter) => letter.toUpperCase()),
  }));
}

/** Sets an old edition's dashes, ornaments, headings and opening capitals in one style. */
export function tidy(blocks: SourceBlock[], markup: Markup): SourceBlock[] {
  const prose = blocks.filter((block) => block.kind === 'paragraph');
  const casing = new Casing(prose.map((block) => block.text).join('\n'));
  return blocks.flatMap(({ kind, text: printed }) => {
    const text = withDashes(printed, kind).replace(LONG_ELLIPSIS, '...');
    if (kind === 'break' || ORNAMENT.test(text)) return { kind: 'break', text: '' };
    if (kind === 'heading') return tidyHeading(text, casing);
    const isOpening = markup.initials !== undefined || CAPITALS_THEN_PROSE.test(text);
    return { kind, text: isOpening ? tidyOpening(text, casing) : text };
  });
}
