import { indexAtPlace, type Block, type BookOutline } from '@glosa/core/book';

import { countPages, fillBackwards, fillForwards, heightOf, pageOpener } from './fill';
import { linesOfChunk, type Line } from './lines';
import { placeLines, type Page } from './page';
import type { PageFormat } from './page-format';

type Span = { start: number; end: number };

/** Pages of one chapter that follow one another. Keeping them makes paging repeatable. */
type Run = Span & {
  pages: (Span & { sunk: boolean })[];
  /** Turns the length of text that is not laid out into pages. */
  heightPerPlace: number;
};

export type Pager = {
  format: PageFormat;
  /** The next page is the one at a page's `end`, and the one before is at its `start - 1`. */
  pageAt(place: number): Promise<Page>;
  /** Lays a chunk out, once. */
  linesOf(chunk: number): Promise<Line[]>;
};

/** Makes pages outwards from wherever the reader is, so their cost is the same in any book. */
export function createPager(
  outline: BookOutline,
  format: PageFormat,
  blocksOf: (chunk: number) => Promise<Block[]>,
): Pager {
  const { chapters, chunks } = outline;
  const { height } = format.column;
  const laidOut = new WeakMap<Block[], Line[]>();
  const runs = new Map<number, Run>();

  const inOneChapter = (a: number, b: number) => chunks[a]?.chapter === chunks[b]?.chapter;
  const spanOf = (parts: { place: number }[], index: number): Span => ({
    start: parts[index]?.place ?? 0,
    end: parts[index + 1]?.place ?? outline.length + 1,
  });

  async function linesOf(chunk: number): Promise<Line[]> {
    const blocks = await blocksOf(chunk);
    const lines =
      laidOut.get(blocks) ?? linesOfChunk(blocks, !inOneChapter(chunk, chunk - 1), format);
    laidOut.set(blocks, lines);
    return lines;
  }

  /** The lines in a span, gathered from one of its ends until they overfill a page. */
  async function linesIn({ start, end }: Span, direction: 1 | -1): Promise<Line[]> {
    const [first, last] = [indexAtPlace(chunks, start), indexAtPlace(chunks, end - 1)];
    let chunk = direction === 1 ? first : last;
    let lines: Line[] = [];
    do {
      const more = (await linesOf(chunk)).filter(({ place }) => place >= start && place < end);
      lines = direction === 1 ? [...lines, ...more] : [...more, ...lines];
      chunk += direction;
    } while (chunk >= first && chunk <= last && (lines.length < 2 || heightOf(lines) <= height));
    return lines;
  }

  /** Near a chapter's start or at its very end, pages count from the chunk; else from the place. */
  async function startRun(place: number, chapter: Span): Promise<Run> {
    const chunk = indexAtPlace(chunks, place);
    const span = spanOf(chunks, chunk);
    const lines = await linesOf(chunk);
    const fromChunk = span.start === chapter.start || place === chapter.end - 1;
    const opener = fromChunk ? undefined : pageOpener(lines, indexAtPlace(lines, place));
    const start = Math.min(opener?.place ?? span.start, place);
    const heightPerPlace = heightOf(lines) / (span.end - span.start);
    return { start, end: start, pages: [], heightPerPlace };
  }

  async function withNextPage(run: Run, chapter: Span): Promise<Run> {
    const lines = await linesIn({ start: run.end, end: chapter.end }, 1);
    const end = lines[fillForwards(lines, height)]?.place ?? chapter.end;
    return { ...run, end, pages: [...run.pages, { start: run.end, end, sunk: false }] };
  }

  async function withPreviousPage(run: Run, chapter: Span): Promise<Run> {
    const lines = await linesIn({ start: chapter.start, end: run.start }, -1);
    const first = lines.length - fillBackwards(lines, height);
    const opener = first > 0 ? lines[first] : undefined;
    const start = opener?.place ?? chapter.start;
    return { ...run, start, pages: [{ start, end: run.start, sunk: !opener }, ...run.pages] };
  }

  async function pagesIn(rest: Span, run: Run): Promise<Page['pagesLeft']> {
    const chunk = indexAtPlace(chunks, Math.min(rest.start, rest.end - 1));
    const lines = (await linesOf(chunk)).filter(({ place }) => place >= rest.start);
    const beyond = rest.end - spanOf(chunks, chunk).end;
    const estimate = Math.round((beyond * run.heightPerPlace) / height);
    return { count: countPages(lines, height) + estimate, exact: beyond === 0 };
  }

  async function pageAt(wanted: number): Promise<Page> {
    const place = Math.max(0, Math.min(wanted, outline.length));
    const index = indexAtPlace(chapters, place);
    const chapter = spanOf(chapters, index);
    const holdsPlace = ({ start, end }: Span) => place >= start && place < end;

    let run = runs.get(index);
    if (!run || place < run.start - 1 || place > run.end) run = await startRun(place, chapter);
    let page = run.pages.find(holdsPlace);
    while (!page) {
      run = await (place < run.start ? withPreviousPage : withNextPage)(run, chapter);
      page = run.pages.find(holdsPlace);
    }
    runs.set(index, run);

    const { start, end, sunk } = page;
    const lines = placeLines(await linesIn(page, 1), format, sunk);
    const pagesLeft = await pagesIn({ start: end, end: chapter.end }, run);
    return { format, chapter: index, start, end, lines, pagesLeft };
  }

  return { format, pageAt, linesOf };
}
