import type { SourceBlock } from '../../books/source';
import { Casing } from './casing';
import type { Markup } from './manifest';

/** A row of stars, dots or dashes. A dash with dots after it is a speaker's silence. */
const ORNAMENT = /^([*.·\s]+|[—_\s-]+)$/;
const NUMBER_AND_NAME = /^([IVXL]+|\S+ PARTE|PARTE \S+)\.? (.+)/;
/** A section's lower-case numeral stays so, which tells it from a chapter's. */
const FIRST_LETTER = /^(?![ivxl]+$)[¡¿«(]*\p{L}/u;

function tidyHeading(text: string, casing: Casing): SourceBlock[] {
  const lines = NUMBER_AND_NAME.exec(text)?.slice(1) ?? [text];
  return lines.map((line) => ({
    kind: 'heading',
    text: casing
      .lowerLeadingCapitals(line.replace(/^[—-]|[—-]$|(?<!\.)\.$/g, ''))
      .replace(FIRST_LETTER, (letter) => letter.toUpperCase()),
  }));
}

/** Sets an old edition's dashes, ornaments, headings and opening capitals in one style. */
export function tidy(blocks: SourceBlock[], markup: Markup): SourceBlock[] {
  const prose = blocks.filter((block) => block.kind === 'paragraph');
  const casing = new Casing(prose.map((block) => block.text).join('\n'));
  return blocks.flatMap(({ kind, text: printed }) => {
    const text = printed.replace(/-{2,}/g, '—');
    if (kind === 'break' || ORNAMENT.test(text)) return { kind: 'break', text: '' };
    if (kind === 'heading') return tidyHeading(text, casing);
    return { kind, text: markup.initials ? casing.lowerLeadingCapitals(text) : text };
  });
}
