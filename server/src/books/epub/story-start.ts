import { endsSentence } from '../html/lines';
import { lengthOf } from './flow';
import type { Epub } from './open';
import { bodyOf, type Section } from './sections';
import { keyOf, namesFirstChapter, namesPart } from './titles';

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
const MOST_FRONT_MATTER = 0.2;

function isFrontPage(section: Section, { title, author }: Epub): boolean {
  const body = bodyOf(section);
  const length = lengthOf(body);
  const key = keyOf(section.title);
  if (section.isBoilerplate || lengthOf(body.filter((block) => block.isLink)) * 2 >= length)
    return true;
  if (FRONT_TITLE.test(key)) return true;
  if (length > SHORT_PAGE || namesFirstChapter(section.title)) return false;
  if (section.blocks[0]?.anchors.findLast((anchor) => !anchor.includes('#'))?.match(FRONT_FILE))
    return true;
  if (body.some((block) => IMPRINT.test(block.text))) return true;
  const isUnnamed = !section.entry || [title, author].some((name) => name && keyOf(name) === key);
  return isUnnamed && !body.some((block) => endsSentence(block.text));
}

/** A chapter numbered one, soon after the front pages, shows that all before it is preliminary. */
function findFirstChapter(sections: Section[], from: number): number {
  const index = sections.findIndex((section, at) => at >= from && namesFirstChapter(section.title));
  const lengthUpTo = (end: number) => lengthOf(sections.slice(from, end).flatMap(bodyOf));
  if (index === -1 || lengthUpTo(index) > lengthUpTo(Infinity) * MOST_FRONT_MATTER) return from;

  // In a collection, it may only be the first chapter of a later story.
  const { entry, opens = entry?.parent?.title } = sections[index] ?? {};
  const sharesPart = entry?.parent && entry.parent === sections[from]?.entry?.parent;
  return !opens || sharesPart || namesPart(opens) ? index : from;
}

/** The index of the chapter where a new reader starts. */
export function findStoryStart(sections: Section[], epub: Epub): number {
  const isText = sections.map((section) => !isFrontPage(section, epub));
  const { start = '' } = epub.contents;
  const declared = sections.findIndex(({ blocks }) =>
    blocks.some(({ anchors }) => anchors.includes(start)),
  );
  // Many tools declare the first page, whatever it holds.
  if (declared > 0 && isText[declared]) return declared;

  const first = sections.findIndex(
    ({ title }, at) => isText[at] && !PREFACE_TITLE.test(keyOf(title)),
  );
  return first === -1 ? Math.max(0, isText.indexOf(true)) : findFirstChapter(sections, first);
}
