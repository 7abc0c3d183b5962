import { indexAtPlace, type Block, type BookOutline } from '@glosa/core/book';
import QuickLRU from 'quick-lru';

import { countPages, fillBackwards, fillForwards, heightOf, pageOpener } from './fill';
import { linesOfChunk, type Line } from './lines';
import { placeLines, type Page } from './page';
import type { PageFormat } from './page-format';

const PAGE_CACHE_SIZE = 4;

type Span = { start: number; end: number };
type PageSpan = Span & { sunk: boolean };

/** Pages of one chapter that follow one another. Keeping them makes paging repeatable. */
type Run = Span & {
  chapter: Span;
  pages: PageSpan[];
  /** Turns the length of text that is not laid out into pages. */
  heightPerPlace: number;
};

export type Pager = {
  format: PageFormat;
  /**
   * The next page is the one at a page's `end`, and the one before is at its `start - 1`.
   * A recent page is returned as the same object, so it is not rendered again.
   */
  pageAt(position: number): Promise<Page>;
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
  /** From the least recently used to the most. */
  const runs = new Set<Run>();
  const pageCache = new QuickLRU<PageSpan, Page>({ maxSize: PAGE_CACHE_SIZE });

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
    return { start, end: start, chapter, pages: [], heightPerPlace };
  }

  /** Returns the most recently used run that contains or adjoins `position`, or else a new run. */
  async function getRun(position: number): Promise<Run> {
    const chapter = spanOf(chapters, indexAtPlace(chapters, position));
    const existingRun = [...runs]
      .filter((run) => run.chapter.start === chapter.start)
      .findLast((run) => position >= run.start - 1 && position <= run.end);
    const run = existingRun ?? (await startRun(position, chapter));
    runs.delete(run);
    runs.add(run);
    return run;
  }

  /** Does nothing if a concurrent call adds the page while its chunk loads. */
  async function appendPage(run: Run): Promise<void> {
    const start = run.end;
    const lines = await linesIn({ start, end: run.chapter.end }, 1);
    if (run.end !== start) return;
    run.end = lines[fillForwards(lines, height)]?.place ?? run.chapter.end;
    run.pages.push({ start, end: run.end, sunk: false });
  }

  /** Does nothing if a concurrent call adds the page while its chunk loads. */
  async function prependPage(run: Run): Promise<void> {
    const end = run.start;
    const lines = await linesIn({ start: run.chapter.start, end }, -1);
    if (run.start !== end) return;
    const firstIndex = lines.length - fillBackwards(lines, height);
    const firstLine = firstIndex > 0 ? lines[firstIndex] : undefined;
    run.start = firstLine?.place ?? run.chapter.start;
    run.pages.unshift({ start: run.start, end, sunk: !firstLine });
  }

  async function pagesIn(rest: Span, run: Run): Promise<Page['pagesLeft']> {
    const chunk = indexAtPlace(chunks, Math.min(rest.start, rest.end - 1));
    const lines = (await linesOf(chunk)).filter(({ place }) => place >= rest.start);
    const beyond = rest.end - spanOf(chunks, chunk).end;
    const estimate = Math.round((beyond * run.heightPerPlace) / height);
    return { count: countPages(lines, height) + estimate, exact: beyond === 0 };
  }

  async function buildPage(span: PageSpan, run: Run): Promise<Page> {
    const { start, end, sunk } = span;
    const lines = placeLines(await linesIn(span, 1), format, sunk);
    const pagesLeft = await pagesIn({ start: end, end: run.chapter.end }, run);
    return { format, chapter: indexAtPlace(chapters, start), start, end, lines, pagesLeft };
  }

  async function pageAt(requestedPosition: number): Promise<Page> {
    const position = Math.max(0, Math.min(requestedPosition, outline.length));
    const containsPosition = ({ start, end }: Span) => position >= start && position < end;

    const run = await getRun(position);
    let span = run.pages.find(containsPosition);
    while (!span) {
      await (position < run.start ? prependPage(run) : appendPage(run));
      span = run.pages.find(containsPosition);
    }

    const page = pageCache.get(span) ?? (await buildPage(span, run));
    pageCache.set(span, page);
    return page;
  }

  return { format, pageAt, linesOf };
}
