import { expressionAt, placeOf, type Sentence, type WordInSentence } from '@glosa/core/book';

import { ascentOf, drawnText, measuresExactly } from './fonts';
import type { Page, PlacedLine } from './page';
import type { Box } from './page-format';

/** How far beyond a line a thumb may land, in points. */
const TOUCH_SLOP = 8;
/** In ems. */
const MARK_HEIGHT = 1.45;
const BASELINE_BELOW_MIDDLE = 0.3;
const UNDERLINE_BELOW_MIDDLE = 0.57;
/** The fraction of the page's height that the tallest sentence sheet leaves uncovered. */
const UNCOVERED_FRACTION = 0.3;

export type Point = { x: number; y: number };

/** A word that is broken over two lines has a box on each. */
export type PlacedWord = { word: WordInSentence; box: Box };

function xAt(line: PlacedLine, offset: number): number {
  return line.x + line.ruler(line.from, offset) * line.setting.em;
}

/** A box for each line that shows some of the text between the positions `start` and `end`. */
export function getRangeBoxes(lines: PlacedLine[], start: number, end: number): Box[] {
  return lines.flatMap((line) => {
    const from = Math.max(line.from, start - line.block.place);
    const to = Math.min(line.to, end - line.block.place);
    if (from >= to || line.block.kind === 'break') return [];
    const { em, lineHeight } = line.setting;
    const height = Math.min(lineHeight, MARK_HEIGHT * em);
    const x = xAt(line, from);
    return { x, y: line.y + (lineHeight - height) / 2, width: xAt(line, to) - x, height };
  });
}

export function sentenceBoxes(page: Page, sentence: Sentence): Box[] {
  return getRangeBoxes(page.lines, placeOf(sentence), placeOf(sentence) + sentence.text.length);
}

/** Covers a word, or the whole expression that it is part of. Neighbouring words share a box. */
export function wordBoxes(page: Page, word: WordInSentence): Box[] {
  const marked = expressionAt(word)?.tokens ?? [word.token];
  const place = placeOf(word.sentence);
  let start: number | undefined;
  return word.sentence.tokens.flatMap((token, index) => {
    start = marked.includes(index) ? (start ?? token.start) : undefined;
    if (start === undefined || marked.includes(index + 1)) return [];
    return getRangeBoxes(page.lines, place + start, place + token.end);
  });
}

/** Returns how far `page` must move up, in whole lines, for `boxes` to clear a sheet. */
export function getLiftDistance({ format: { column }, lines }: Page, boxes: Box[]): number {
  const [first, last] = [boxes.at(0), boxes.at(-1)];
  if (!first || !last) return 0;
  const coveredHeight = last.y + last.height - UNCOVERED_FRACTION * column.height;
  if (coveredHeight <= 0) return 0;
  // A sentence that is too tall to clear the sheet keeps its first line in view.
  const distances = lines.filter(({ y }) => y <= first.y).map(({ y }) => y - column.y);
  return distances.find((distance) => distance >= coveredHeight) ?? distances.at(-1) ?? 0;
}

type Underline = Point & { width: number };

/** Returns, in whole points, one segment for each line that shows a part of one of `spans`. */
export function getUnderlines(page: Page, spans: { start: number; end: number }[]): Underline[] {
  return page.lines.flatMap((line) => {
    const { em, lineHeight } = line.setting;
    const y = Math.round(line.y + lineHeight / 2 + UNDERLINE_BELOW_MIDDLE * em);
    const lineEnd = line.block.place + line.to;
    return spans
      .filter(({ start, end }) => start < lineEnd && end > line.place)
      .flatMap(({ start, end }) => getRangeBoxes([line], start, end))
      .map((box) => ({ x: Math.round(box.x), y, width: Math.round(box.width) }));
  });
}

export function wordsOn(line: PlacedLine): PlacedWord[] {
  return line.block.sentences.flatMap((sentence) => {
    const place = placeOf(sentence);
    if (getRangeBoxes([line], place, place + sentence.text.length).length === 0) return [];
    return sentence.tokens.flatMap(({ start, end }, token) => {
      const word = { sentence, token };
      return getRangeBoxes([line], place + start, place + end).map((box) => ({ word, box }));
    });
  });
}

const gapTo = (at: number, start: number, size: number) =>
  Math.max(0, start - at, at - start - size);

function nearest<T>(items: T[], distance: (item: T) => number): T | undefined {
  return [...items].sort((a, b) => distance(a) - distance(b))[0];
}

/** A touch on or just beside a line, its spaces and punctuation included, means its nearest word. */
export function wordAt(page: Page, { x, y }: Point): PlacedWord | undefined {
  const gapAbove = (line: PlacedLine) => gapTo(y, line.y, line.setting.lineHeight);
  const line = nearest(page.lines, gapAbove);
  if (!line || gapAbove(line) > TOUCH_SLOP) return undefined;
  if (gapTo(x, line.x, xAt(line, line.to) - line.x) > TOUCH_SLOP) return undefined;
  return nearest(wordsOn(line), ({ box }) => gapTo(x, box.x, box.width));
}

/** Where a line must be cut, so that a character of uncertain width shifts no word after it. */
function cutsOf({ block, from, to, setting }: PlacedLine): number[] {
  const text = block.text.slice(from, to);
  if (measuresExactly(setting.face, text)) return [];
  return [...text.matchAll(/\S+\s+/g)]
    .filter(([word]) => !measuresExactly(setting.face, word))
    .map(({ 0: word, index }) => from + index + word.length);
}

/** What to draw for a line, and where: nearly always one text, at the font's own line height. */
export function textsOf(line: PlacedLine): (Point & { text: string })[] {
  const { face, em, lineHeight } = line.setting;
  const y = Math.round(line.y + lineHeight / 2 + (BASELINE_BELOW_MIDDLE - ascentOf(face)) * em);
  const cuts = cutsOf(line);
  return [line.from, ...cuts].map((from, index) => {
    const text = drawnText(line.block.text.slice(from, cuts[index] ?? line.to));
    const hyphen = line.hyphen && index === cuts.length ? '-' : '';
    return { x: xAt(line, from), y, text: text + hyphen };
  });
}
