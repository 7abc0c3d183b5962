import { foldText, normalizeWord } from '@glosa/core/text';

const MAX_TITLE_LENGTH = 400;

const NUMBER = String.raw`(?:\d+|[ivxlc]+)`;
const CHAPTER_WORD = '(?:capitulo|cap|chapter|canto|acto|jornada|tratado)';
const PART_WORD = '(?:parte|libro|tomo|volumen|part|book|volume)';
const FIRST = '(?:0?1|i|primer[oa]?|uno|one)';

const CHAPTER = new RegExp(String.raw`^(?:capitulo|chapter) (?:${NUMBER}\b|\w+$|${FIRST}\b)`);
const BARE_NUMBER = new RegExp(`^(?:${CHAPTER_WORD} )?${NUMBER}$`);
const NUMBERED = new RegExp(String.raw`^(?:${CHAPTER_WORD}|${NUMBER})\b`);
const FIRST_CHAPTER = new RegExp(String.raw`^(?:${CHAPTER_WORD} ${FIRST}\b|0?1\b|i\b|uno$)`);
const PART = new RegExp(String.raw`^(?:${PART_WORD} (?:${NUMBER}\b|\w+$)|\w+ parte\b)`);

/** What converters write when they know no title or author. */
export const PLACEHOLDER =
  /^(?:unknown|desconocido|start|(?:untitled|sin título)[ -]?\d*|section0\d+|\[.*(?:here|aquí|no data)\])$/i;

/** Titles are compared without case, accents and punctuation. */
export function keyOf(title: string): string {
  return foldText(normalizeWord(title.slice(0, MAX_TITLE_LENGTH)));
}

export const namesChapter = (title: string) => CHAPTER.test(keyOf(title));
export const namesFirstChapter = (title: string) => FIRST_CHAPTER.test(keyOf(title));
export const namesPart = (title: string) => PART.test(keyOf(title));
export const isNumbered = (title: string) => NUMBERED.test(keyOf(title));
export const isBareNumber = (title: string) => BARE_NUMBER.test(keyOf(title));

export function shorten(text: string, length = MAX_TITLE_LENGTH): string {
  if (text.length <= length) return text;
  const wordEnd = text.lastIndexOf(' ', length);
  return `${text.slice(0, wordEnd > 0 ? wordEnd : length).toWellFormed()}…`;
}

/** "—IV—" gives "IV", and "Al lector," gives "Al lector". */
export function trimOrnaments(title: string): string {
  return title.replace(/^[—–*-] ?([^—–*-]+?) ?[—–*-]$/, '$1').replace(/[,;:]$/, '');
}
