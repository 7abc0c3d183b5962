import { endsSentence } from '../html/lines';
import { lengthOf } from './flow';
import type { Epub } from './open';
import { bodyOf, type Section } from './sections';
import { isNumbered, keyOf, namesFirstChapter, namesPart } from './titles';

const FRONT_PAGES =
  'cubierta|portada|portadilla|contraportada|(?:pagina de )?(?:titulo|creditos)|copyright|' +
  'derechos de autor|(?:pagina |aviso )?legal|info|informacion|sinopsis|resumen|dedicatorias?|' +
  'epigrafes?|citas?|agradecimientos|indice|sumario|(?:tabla de )?contenidos?|biografia|' +
  '(?:sobre (?:el|la) |acerca del? (?:la )?)?autora?|personajes|tasa|fee? de erratas|' +
  'cover|(?:half ?)?title(?: ?page)?|imprint|dedication|epigraph|(?:table of )?contents|toc|nav|' +
  'acknowledge?ments|about the author';
const FRONT_TITLE = new RegExp(`^(?:${FRONT_PAGES})(?: general| de contenidos?)?$`);
const FRONT_FILE = new RegExp(String.raw`/[\d_-]*(?:${FRONT_PAGES})[\d_-]*\.\w+$`, 'i');
const PREFACE_TITLE =
  /^(?:prologo|prefacio|introduccion|presentacion|advertencia|dedicatoria|preliminar|estudio preliminar|notas? (?:del?|previa|preliminar|a |sobre)|al lector|preface|foreword|introduction|translators )/;
const IMPRINT = /©|\bISBN\b|derechos reservados|rights reserved|dominio público|public domain/i;

/** In characters. */
const SHORT_PAGE = 2000;
const MOST_FRONT_MATTER = 0.3;
const MAX_UNNUMBERED_RATIO = 0.5;

function isFrontPage(section: Section, { title, author, contents }: Epub): boolean {
  const body = bodyOf(section);
  const length = lengthOf(body);
  const key = keyOf(section.title);
  const isContentsPage = lengthOf(body.filter((block) => block.isLink)) * 2 >= length;
  if (section.isBoilerplate || isContentsPage || FRONT_TITLE.test(key)) return true;
  if (length > SHORT_PAGE || namesFirstChapter(section.title)) return false;

  const file = section.blocks[0]?.anchors.findLast((anchor) => !anchor.includes('#')) ?? '';
  const text = body.map((block) => block.text).join(' ');
  if (FRONT_FILE.test(file) || IMPRINT.test(text) || text === text.toUpperCase()) return true;
  // Real contents leave out what comes before the story. A lone entry names just the first page.
  const isLeadIn =
    contents.entries.length > 1 ? !section.entry : section.entry && section.blocks[0] === body[0];
  if (isLeadIn) return true;
  const isUnnamed = !section.entry || [title, author].some((name) => name && keyOf(name) === key);
  return isUnnamed && !body.some((block) => endsSentence(block.text));
}

function isPreface({ title, entry, inferredPart = '' }: Section): boolean {
  return [title, entry?.parent?.title ?? inferredPart].some((name) =>
    PREFACE_TITLE.test(keyOf(name)),
  );
}

/** Whether `sections` go on from numbered chapters to mostly unnumbered works. */
function isCollection(sections: Section[]): boolean {
  const works = sections.filter(({ isBoilerplate }) => !isBoilerplate);
  const unnumbered = works.filter(({ title }) => !isNumbered(title));
  const getTextLength = (list: Section[]) => lengthOf(list.flatMap(bodyOf));
  return getTextLength(unnumbered) > getTextLength(works) * MAX_UNNUMBERED_RATIO;
}

/** A chapter numbered one, soon after the front pages, shows that all before it is preliminary. */
function findFirstChapter(sections: Section[], from: number): number {
  const index = sections.findIndex((section, at) => at >= from && namesFirstChapter(section.title));
  const lengthUpTo = (end: number) => lengthOf(sections.slice(from, end).flatMap(bodyOf));
  const mostToSkip = Math.max(SHORT_PAGE, lengthUpTo(Infinity) * MOST_FRONT_MATTER);
  if (index === -1 || lengthUpTo(index) > mostToSkip) return from;

  // In a collection, it may only be the first chapter of a later story.
  const { entry, inferredPart, opens = entry?.parent?.title } = sections[index] ?? {};
  const skipsLittle = lengthUpTo(index) <= SHORT_PAGE;
  if (skipsLittle && inferredPart) return index;
  if (!skipsLittle && isCollection(sections.slice(index))) return from;
  const sharesPart = entry?.parent && entry.parent === sections[from]?.entry?.parent;
  return !opens || sharesPart || namesPart(opens) ? index : from;
}

function findStoryStart(sections: Section[], isText: boolean[], declaredStart = ''): number {
  const declared = sections.findIndex(({ blocks }) =>
    blocks.some(({ anchors }) => anchors.includes(declaredStart)),
  );
  // Many tools declare the first page, whatever it holds.
  if (declared > 0 && isText[declared]) return declared;

  const first = sections.findIndex((section, at) => isText[at] && !isPreface(section));
  return first === -1 ? Math.max(0, isText.indexOf(true)) : findFirstChapter(sections, first);
}

/** Finds where a new reader starts. Scraps of title and contents pages before it become one. */
export function splitFrontMatter(sections: Section[], epub: Epub) {
  const isText = sections.map((section) => !isFrontPage(section, epub));
  const start = findStoryStart(sections, isText, epub.contents.start);
  const front: Section[] = [];
  let scraps: Section | undefined;
  for (const [index, section] of sections.slice(0, start).entries()) {
    const isScrap =
      !isText[index] && !section.isBoilerplate && !FRONT_TITLE.test(keyOf(section.title));
    if (isScrap && scraps) for (const block of section.blocks) scraps.blocks.push(block);
    else front.push(section);
    scraps = isScrap ? (scraps ?? section) : undefined;
  }
  return { front, story: sections.slice(start) };
}
