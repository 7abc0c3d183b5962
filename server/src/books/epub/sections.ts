import type { ContentsEntry } from './contents';
import type { Cut } from './cuts';
import { lengthOf, type FlowBlock } from './flow';
import { markHeading, printedTitle } from './headings';
import {
  isBareNumber,
  isNumbered,
  keyOf,
  namesFirstChapter,
  namesPart,
  shorten,
  trimOrnaments,
} from './titles';

/** A chapter in the making. `title` is "" when the book gives none. */
export type Section = Cut & {
  title: string;
  blocks: FlowBlock[];
  /** The title of the story or part that holds it, where the contents show no nesting. */
  inferredPart?: string;
};

/** A part's opening page may hold a dedication or a motto. */
const LONGEST_PART_PAGE = 200;
const MOST_PART_PAGE_BLOCKS = 20;
const OPENING_WORDS_LENGTH = 40;

export function bodyOf({ blocks }: Section): FlowBlock[] {
  return blocks.filter((block) => block.kind !== 'heading' && block.text);
}

function opensPartOf(section: Section, next: Section): boolean {
  const isParent =
    (section.entry !== undefined && section.entry === next.entry?.parent) ||
    section.title === next.inferredPart;
  if (isParent) return lengthOf(bodyOf(section)) <= LONGEST_PART_PAGE;
  return bodyOf(section).length === 0 && (namesPart(section.title) || isBareNumber(section.title));
}

function isPartPage(section: Section): boolean {
  const { title, isBoilerplate } = section;
  const isShort = lengthOf(bodyOf(section)) <= LONGEST_PART_PAGE;
  return isShort && title !== '' && !isBoilerplate && !isNumbered(title);
}

/** Where numbering restarts, each run of numbered sections belongs to the title page before it. */
function inferParts(sections: Section[]): Section[] {
  if (sections.filter(({ title }) => namesFirstChapter(title)).length < 2) return sections;
  let inferredPart: string | undefined;
  return sections.map((section, index) => {
    const previous = sections[index - 1];
    if (namesFirstChapter(section.title)) {
      inferredPart =
        section.opens ?? (previous && isPartPage(previous) ? previous.title : undefined);
    } else if (!isNumbered(section.title)) {
      inferredPart = undefined;
    }
    return section.entry?.parent ? section : { ...section, inferredPart };
  });
}

/** A page that is only a title is no chapter: it joins the one that it opens, or else the last. */
function absorbTitlePages(sections: Section[]): Section[] {
  const kept: Section[] = [];
  for (const [index, section] of sections.entries()) {
    const [previous, next] = [kept.at(-1), sections[index + 1]];
    if (
      next &&
      !next.isBoilerplate &&
      section.blocks.length <= MOST_PART_PAGE_BLOCKS &&
      opensPartOf(section, next)
    ) {
      next.blocks = section.blocks.concat(next.blocks);
      next.opens = section.title;
    } else if (previous && !previous.isBoilerplate && bodyOf(section).length === 0) {
      for (const block of section.blocks) previous.blocks.push(block);
    } else {
      kept.push(section);
    }
  }
  return kept;
}

export function divide(flow: FlowBlock[], cuts: [number, Cut][], isFromPdf: boolean): Section[] {
  const sections = cuts.map(([start, cut], index) => {
    const listed = cut.entry?.title ?? '';
    const blocks = markHeading(flow.slice(start, cuts[index + 1]?.[0]), listed, isFromPdf);
    return { ...cut, blocks, title: trimOrnaments(listed || shorten(printedTitle(blocks))) };
  });
  return absorbTitlePages(inferParts(sections.filter(({ blocks }) => lengthOf(blocks) > 0)));
}

function repeatedTitles(sections: Section[]): Set<string> {
  const seen = new Set<string>();
  return new Set(
    sections.map(({ title }) => keyOf(title)).filter((key) => seen.has(key) || !seen.add(key)),
  );
}

function openingWords({ blocks }: Section): string {
  const text = blocks.find((block) => block.text)?.text ?? '';
  return shorten(text.replace(/\n.*/s, ''), OPENING_WORDS_LENGTH);
}

/** Gives the names for the contents. A chapter carries its part's name where it needs that. */
export function createNamer(sections: Section[], bookTitle: string) {
  const repeated = repeatedTitles(sections);
  const numbersRestart = [...repeated].some(isBareNumber);
  const isUnlinked = (part?: ContentsEntry) => part !== undefined && !part.target;

  return (section: Section, index: number): string => {
    const { title, opens, entry, inferredPart } = section;
    if (!title) return opens || (index === 0 ? bookTitle : openingWords(section));
    const needsPart =
      repeated.has(keyOf(title)) ||
      (numbersRestart && isBareNumber(title)) ||
      (isUnlinked(entry?.parent) && entry?.parent !== sections[index - 1]?.entry?.parent);
    const part = opens ?? (needsPart ? (entry?.parent?.title ?? inferredPart) : undefined);
    const addsNothing =
      !part || keyOf(part) === keyOf(title) || `${keyOf(part)} `.startsWith(`${keyOf(bookTitle)} `);
    return addsNothing ? title : `${part} · ${title}`;
  };
}
