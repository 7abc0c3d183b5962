import { placeOf, type Sentence, type WordInSentence } from '@glosa/core/book';

import { heightOf } from './fill';
import type { Line } from './lines';
import type { PageFormat } from './page-format';

export type PlacedLine = Line & { y: number };

/** Pages tile a book's places: each runs from its `start` up to the next page's. */
export type Page = {
  format: PageFormat;
  chapter: number;
  start: number;
  end: number;
  lines: PlacedLine[];
  /** In this chapter. It is an estimate until the chapter's last chunk is reached. */
  pagesLeft: { count: number; exact: boolean };
};

/** `sunk` lines end at the foot of the page, as the opening of a printed chapter does. */
export function placeLines(lines: Line[], { column }: PageFormat, sunk: boolean): PlacedLine[] {
  const spare = sunk ? Math.max(0, column.height - heightOf(lines)) : 0;
  let bottom = column.y + spare - (lines[0]?.gap ?? 0);
  return lines.map((line) => {
    const y = bottom + line.gap;
    bottom = y + line.setting.lineHeight;
    return { ...line, y };
  });
}

/** Includes those that a page break cuts. */
export function sentencesOn({ lines, start, end }: Page): Sentence[] {
  return [...new Set(lines.map((line) => line.block))]
    .flatMap((block) => block.sentences)
    .filter((sentence) => placeOf(sentence) < end)
    .filter((sentence) => placeOf(sentence) + sentence.text.length > start);
}

export function findWordAtPosition(page: Page, position: number): WordInSentence | null {
  const sentence = sentencesOn(page).findLast((candidate) => placeOf(candidate) <= position);
  if (!sentence) return null;
  const offset = position - placeOf(sentence);
  const token = sentence.tokens.findIndex(({ start, end }) => start <= offset && offset < end);
  return token === -1 ? null : { sentence, token };
}
