import { COVER_SIZE } from './cover';
import { collapseSpaces } from './text';

/** One centred line of a cover. `y` is its baseline. */
export type CoverLine = { role: 'title' | 'author'; text: string; size: number; y: number };

type Setting = { role: CoverLine['role']; largest: number; smallest: number; height: number };

const LINE_WIDTH = COVER_SIZE.width - 14;
const LEADING = 1.18;
const AUTHOR_GAP = 5;
const TITLE_ALONE: Setting = { role: 'title', largest: 19, smallest: 11, height: 84 };
const TITLE: Setting = { role: 'title', largest: 16, smallest: 9, height: 58 };
const AUTHOR: Setting = { role: 'author', largest: 8.5, smallest: 7.5, height: 21 };

/** A serif face's width in ems, near enough for centred lines with a margin. */
function widthOf(text: string): number {
  let width = 0;
  for (const char of text) {
    if (/[\sfíijlrt.,:;!¡'I]/.test(char)) width += 0.36;
    else width += /[mwMW]/.test(char) ? 0.95 : /\p{Ll}/u.test(char) ? 0.59 : 0.74;
  }
  return width;
}

function wrap(text: string, ems: number): string[] {
  const lines: string[] = [];
  for (const word of text.split(' ')) {
    const last = lines.at(-1);
    if (last && widthOf(`${last} ${word}`) <= ems) lines[lines.length - 1] = `${last} ${word}`;
    else lines.push(word);
  }
  return lines;
}

/** Narrows the measure for as long as that adds no line, which evens the lines out. */
function balance(text: string, ems: number): string[] {
  const count = wrap(text, ems).length;
  let measure = ems;
  while (measure > 1 && wrap(text, measure - 0.5).length === count) measure -= 0.5;
  return wrap(text, measure);
}

function shorten(line: string, ems: number): string {
  if (widthOf(line) <= ems) return line;
  const kept = [...line].slice(0, ems * 3);
  while (widthOf(`${kept.join('')}…`) > ems) kept.pop();
  return `${kept.join('').trimEnd()}…`;
}

function set(text: string, { role, largest, smallest, height }: Setting) {
  const roomAt = (size: number) => Math.floor(height / (size * LEADING));
  const fitsAt = (size: number) => {
    const lines = wrap(text, LINE_WIDTH / size);
    return (
      lines.length <= roomAt(size) && lines.every((line) => widthOf(line) * size <= LINE_WIDTH)
    );
  };
  let size = largest;
  while (size > smallest && !fitsAt(size)) size -= 1;

  const ems = LINE_WIDTH / size;
  const lines = balance(text, ems);
  const overflow = lines.splice(roomAt(size) - 1).join(' ');
  return [...lines, overflow]
    .filter(Boolean)
    .map((line) => ({ role, size, text: shorten(line, ems) }));
}

/** Sets the title, and the author if given, as large as they fit below a cover's tiles. */
export function coverLettering(title: string, author: string | null): CoverLine[] {
  const lines = [
    ...set(collapseSpaces(title), author ? TITLE : TITLE_ALONE),
    ...set(collapseSpaces(author ?? ''), AUTHOR),
  ];
  const height = lines.reduce((sum, line) => sum + line.size * LEADING, author ? AUTHOR_GAP : 0);
  let top = (COVER_SIZE.tilesHeight + COVER_SIZE.height - height) / 2;
  return lines.map((line) => {
    const y = top + line.size * 0.9 + (line.role === 'author' ? AUTHOR_GAP : 0);
    top += line.size * LEADING;
    return { ...line, y };
  });
}
