import type { CatalogBook } from '@glosa/core/catalog';
import { COVER_SIZE, coverDesign } from '@glosa/core/cover';
import { coverLettering } from '@glosa/core/cover-lettering';
import escapeHtml from 'escape-html';

export function coverSvg(book: Pick<CatalogBook, 'id' | 'title' | 'author'>): string {
  const { width, height } = COVER_SIZE;
  const { background, ink, layers } = coverDesign(book.id);
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">`,
    `<rect width="${width}" height="${height}" fill="${background}"/>`,
    ...layers.map(({ path, fill }) => `<path d="${path}" fill="${fill}"/>`),
    `<g fill="${ink}" font-family="Literata, Georgia, serif" text-anchor="middle">`,
    ...coverLettering(book.title, book.author).map(
      ({ text, y, size }) =>
        `<text x="${width / 2}" y="${y.toFixed(1)}" font-size="${size}">${escapeHtml(text)}</text>`,
    ),
    '</g></svg>',
  ].join('');
}
