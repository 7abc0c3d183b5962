import { endsSentence, startsInLowerCase } from '../html/lines';
import type { ContentsEntry } from './contents';
import { indexAnchors, lengthOf, type FlowBlock } from './flow';
import { LONGEST_PLAIN_HEADING } from './headings';
import type { Epub } from './open';
import { startsPage } from './pdf-pages';
import { isNumbered, keyOf, namesChapter, namesFirstChapter, namesPart } from './titles';

/** What is known of a chapter at the block where it begins. */
export type Cut = {
  entry?: ContentsEntry;
  /** The title of the part that begins with this chapter. */
  opens?: string;
  isBoilerplate?: boolean;
};
type Cuts = Map<number, Cut>;

const GUTENBERG_START = /\*{3} ?START OF TH\w+ PROJECT GUTENBERG/;
const GUTENBERG_END =
  /^(?:\*{3} ?END OF TH\w+ PROJECT GUTENBERG|End of (?:the )?Project Gutenberg)/;
const GUTENBERG_CREDIT = /^(?:Produced|E-text prepared) by /;
const MOST_BLOCKS_ON_A_PAGE = 60;
/** In characters. In a longer book, a single contents entry only names the first page. */
const MAX_SINGLE_ENTRY_LENGTH = 20_000;
/** The phone holds a book's whole outline in memory, so further chapters are merged. */
export const MAX_CHAPTER_COUNT = 5000;

/** A PDF's contents point to the top of a page, while the heading may stand further down. */
function findOnPage(flow: FlowBlock[], top: number, title: string): number {
  const key = `${keyOf(title)} `;
  for (const [offset, block] of flow.slice(top, top + MOST_BLOCKS_ON_A_PAGE).entries()) {
    if (offset > 0 && startsPage(block)) break;
    if (!block.isLink && key.startsWith(`${keyOf(block.text)} `)) return top + offset;
  }
  return top;
}

/** Of several entries at one spot, the first counts, unless a later one lies inside it. */
function listedCuts(flow: FlowBlock[], entries: ContentsEntry[], isFromPdf: boolean): Cuts {
  const indexes = indexAnchors(flow);
  const cuts: Cuts = new Map();
  const fileOf = (entry: ContentsEntry) => entry.target?.replace(/#[^#]*$/, '') ?? '';
  for (const entry of entries) {
    const found = indexes.get(entry.target ?? '') ?? indexes.get(fileOf(entry));
    if (found === undefined) continue;
    const index = isFromPdf ? findOnPage(flow, found, entry.title) : found;
    const rival = cuts.get(index)?.entry;
    if (rival && (rival === entry.parent || namesPart(rival.title))) {
      cuts.set(index, { entry, opens: rival.title });
    } else if (!rival || fileOf(rival) !== fileOf(entry)) {
      // A rival from another file named a page without text, such as the cover.
      cuts.set(index, { entry });
    }
  }
  return cuts;
}

function isChapterHeading({ kind, text, isLink, isItem }: FlowBlock): boolean {
  const mayBe =
    kind === 'heading' || (kind === 'paragraph' && text.length <= LONGEST_PLAIN_HEADING);
  return (
    mayBe && !isLink && !isItem && (namesChapter(text) || /^\W{0,2}[IVXL]+\W{0,2}$/.test(text))
  );
}

/** Without contents: the highest headings that occur more than once, and those that name a chapter. */
function headingCuts(flow: FlowBlock[]): number[] {
  const headings = flow.filter((block) => block.kind === 'heading');
  const repeats = (level: number) => headings.filter((block) => block.level === level).length > 1;
  const level = [1, 2, 3, 4, 5, 6].find(repeats) ?? 0;
  return flow.flatMap((block, index) => {
    const isHeading = block.kind === 'heading';
    const hasNumber =
      isChapterHeading(block) || (isHeading && isNumbered(block.text) && block.level <= level + 1);
    const previous = flow[index - 1];
    const isSubtitle =
      previous?.kind === 'heading' && previous.level >= level && block.anchors.length === 0;
    const next = flow[index + 1];
    const isStoryTitle = isHeading && next?.kind === 'heading' && namesFirstChapter(next.text);
    return hasNumber ||
      (isStoryTitle && !isSubtitle) ||
      (isHeading && block.level <= level && !isSubtitle)
      ? [index]
      : [];
  });
}

function startsMidSentence(flow: FlowBlock[], index: number): boolean {
  return !endsSentence(flow[index - 1]?.text ?? '.') && startsInLowerCase(flow[index]?.text ?? '');
}

/** Chapters that the contents leave out show by a heading as high as that of the one before. */
function unlistedCuts(flow: FlowBlock[], listed: Cuts, fileStarts: Set<number>): number[] {
  let level = Infinity;
  let hasText = true;
  return flow.flatMap((block, index) => {
    const isHeading = block.kind === 'heading';
    const opensFile = fileStarts.has(index) && block.level <= level;
    const isCut =
      isHeading && hasText && (opensFile || (!block.isLink && namesChapter(block.text)));
    if (isCut || listed.has(index)) [level, hasText] = [block.level || 1, false];
    hasText ||= !isHeading && endsSentence(block.text);
    return isCut ? [index] : [];
  });
}

/** Project Gutenberg's header and licence become a chapter each. */
function setBoilerplateApart(flow: FlowBlock[], cuts: Cuts): void {
  let start = flow.findIndex((block) => GUTENBERG_START.test(block.text)) + 1;
  if (start > 0 && GUTENBERG_CREDIT.test(flow[start]?.text ?? '')) start += 1;
  // In several books joined into one, only the last licence runs to the end.
  const lastStart = flow.findLastIndex((block) => GUTENBERG_START.test(block.text));
  const end = flow.findIndex((block, index) => index > lastStart && GUTENBERG_END.test(block.text));
  for (const index of cuts.keys())
    if (index < start || (end >= start && index > end)) cuts.delete(index);
  if (start > 0) {
    cuts.set(0, { entry: { title: 'About this edition' }, isBoilerplate: true });
    cuts.set(start, cuts.get(start) ?? {});
  }
  if (end >= start) cuts.set(end, { entry: { title: 'Licence' }, isBoilerplate: true });
}

/** Where chapters begin, by the index of their first block, in order. */
export function findCuts(flow: FlowBlock[], epub: Epub, isFromPdf: boolean): [number, Cut][] {
  const indexes = indexAnchors(flow);
  const startsOf = (documents: Epub['documents']) =>
    documents.flatMap(({ file }) => indexes.get(file.path) ?? []);
  const fileStarts = startsOf(epub.documents);
  const cuts = listedCuts(flow, epub.contents.entries, isFromPdf);

  let found = cuts.size > 1 ? unlistedCuts(flow, cuts, new Set(fileStarts)) : headingCuts(flow);
  const lacksContents =
    cuts.size === 0 || (cuts.size === 1 && lengthOf(flow) > MAX_SINGLE_ENTRY_LENGTH);
  if (lacksContents && found.length === 0)
    found = fileStarts.filter((at) => !startsMidSentence(flow, at));
  const asides = startsOf(epub.documents.filter((document) => !document.isLinear));
  for (const index of [0, found, asides].flat()) if (!cuts.has(index)) cuts.set(index, {});

  setBoilerplateApart(flow, cuts);
  const step = Math.ceil(cuts.size / MAX_CHAPTER_COUNT);
  return [...cuts].sort(([a], [b]) => a - b).filter((_, index) => index % step === 0);
}
