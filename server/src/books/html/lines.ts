import type { SourceBlock } from '../source';

export const LONGEST_VERSE = 100;
const USUAL_VERSE = 52;

const INVISIBLE = /[^\P{Cc}\s]|[\p{Cs}\u200b\u2060\ufeff]|\u00ad\s*/gu;
/** Normalising a pile of accents takes time by its square. */
const PILED_ACCENTS = /(\p{M}{8})\p{M}+/gu;
const LIGATURE = /[\ufb00-\ufb06]/g;
const SPACES_TO_COLLAPSE = /\s{2,}|[^\S ]/g;
const LOWER_CASE_START = /^[¿¡«“"(]?\p{Ll}(?!\))/u;
/** Most lines hold only printable Latin-1 and common punctuation, and need little cleaning. */
const UNUSUAL = /[^ -~¡-¬®-ÿ–-…]/;

/** A line as it is shown, without soft hyphens and other characters that print nothing. */
export function cleanLine(text: string): string {
  if (!UNUSUAL.test(text)) return text.replace(/ {2,}/g, ' ').trim();
  return text
    .replace(INVISIBLE, '')
    .replace(LIGATURE, (ligature) => ligature.normalize('NFKC'))
    .replace(SPACES_TO_COLLAPSE, ' ')
    .replace(PILED_ACCENTS, '$1')
    .trim()
    .normalize('NFC');
}

export function endsSentence(text: string): boolean {
  return /[.!?…:][\s"'»”’)\]—–-]*$/.test(text.slice(-6));
}

export function startsInLowerCase(text: string): boolean {
  return LOWER_CASE_START.test(text);
}

/** The last line is left out of the average, since that of a wrapped paragraph is short too. */
export function looksLikeVerse(lines: string[]): boolean {
  const full = lines.slice(0, -1);
  return (
    lines.every((line) => line.length <= LONGEST_VERSE) &&
    full.join('').length <= full.length * USUAL_VERSE &&
    !full.every(endsSentence)
  );
}

/** Lines that only line breaks part are verse, wrapped prose, or a paragraph each. */
export function shapeLines(lines: string[]): SourceBlock[] {
  if (looksLikeVerse(lines)) return [{ kind: 'verse', text: lines.join('\n') }];
  const paragraphs: string[][] = [];
  for (const [index, line] of lines.entries()) {
    const previous = lines[index - 1];
    if (previous && (!endsSentence(previous) || startsInLowerCase(line)))
      paragraphs.at(-1)?.push(line);
    else paragraphs.push([line]);
  }
  return paragraphs.map((wrapped) => ({ kind: 'paragraph', text: wrapped.join(' ') }));
}
