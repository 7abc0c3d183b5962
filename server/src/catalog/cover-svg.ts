import { COVER_SIZE, coverDesign } from '@glosa/core/cover';
import escapeHtml from 'escape-html';

const TITLE = { size: 12, leading: 14, lineChars: 16 };
const AUTHOR = { size: 7, leading: 9, lineChars: 28 };
const GAP = 4;

function wrap(text: string, lineChars: number): string[] {
  return text.match(new RegExp(`\\S.{0,${lineChars - 1}}(?=\\s|$)|\\S+`, 'g')) ?? [];
}

export function coverSvg({ id, title, author }: Record<'id' | 'title' | 'author', string>): string {
  const { width, height, tilesHeight } = COVER_SIZE;
  const { background, ink, layers } = coverDesign(id);
  const titleLines = wrap(title, TITLE.lineChars);
  const authorLines = wrap(author, AUTHOR.lineChars);
  const titleHeight = titleLines.length * TITLE.leading + GAP;
  const top = (tilesHeight + height - titleHeight - authorLines.length * AUTHOR.leading) / 2;

  const lettering = (lines: string[], from: number, { size, leading }: typeof TITLE) =>
    lines.map((line, index) => {
      const y = from + size + index * leading;
      return `<text x="${width / 2}" y="${y}" font-size="${size}">${escapeHtml(line)}</text>`;
    });

  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">`,
    `<rect width="${width}" height="${height}" fill="${background}"/>`,
    ...layers.map(({ path, fill }) => `<path d="${path}" fill="${fill}"/>`),
    `<g fill="${ink}" font-family="Literata, Georgia, serif" text-anchor="middle">`,
    ...lettering(titleLines, top, TITLE),
    ...lettering(authorLines, top + titleHeight, AUTHOR),
    '</g></svg>',
  ].join('');
}
