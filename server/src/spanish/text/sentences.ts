import { wordSet } from './word-set';

export type SentenceSpan = { start: number; text: string };
type Range = { start: number; end: number };

/** These stand before a name or a number, so they never end a sentence. */
const LEADING_ABBREVIATIONS = wordSet(`
  sr sra srta sres sras srs d dn dña dª dr dra dres fr sto sta mr mrs mme mlle lic lcdo ldo ing
  prof profa gral cnel tte excmo excma ilmo ilma rdo rvdo rev mons pág págs pp núm cap art vol fig
  av avda tel ej cf cfr vs aprox ee`);
/** The others may end a sentence, as an initial may. */
export const ABBREVIATIONS = new Set([
  ...LEADING_ABBREVIATIONS,
  ...wordSet('v vd vds ud uds vm vmd uu etc ptas km kg cm'),
]);

/** Closing marks may be set off by a space, but a straight quote after a space opens. */
const ENDING = /[.!?…](?:[.!?…"'’]|\s?[”)\]]|»|\s»(?=\s|$)|\s\.|[—―–-](?=\.|\s*$))*/g;
const NEXT_START = /([\s—―–\-«»“"‘'([¿¡*_.…]{0,12})([\p{Lu}\p{N}][\p{L}\p{M}]*)/uy;
const LAST_WORD = /[\p{L}\p{M}\p{N}]*$/u;
const INITIAL = /^\p{L}$/u;
const LONGEST_ABBREVIATION = 6;
const NUMBERING = /^[^\p{L}\p{N}]*(?:\d{1,3}|[IVXL]{1,6})?$/u;
const LONGEST_NUMBERING = 12;
const LONGEST_SENTENCE = 3000;

/** A short quotation, aside, question or exclamation: each may hold marks that end nothing. */
const ENCLOSURE =
  /«[^«»]{1,160}»|“[^“”]{1,160}”|\([^()]{1,160}\)|[¿¡](?:[^¿?¡!.—]|\.{3}){1,80}[?!]/g;

function unbreakableRanges(text: string): Range[] {
  return [...text.matchAll(ENCLOSURE)].flatMap(({ 0: enclosed, index: start }) => {
    const end = start + enclosed.length;
    const isInsideSentence =
      /^[¿¡]/.test(enclosed) ||
      /[\p{L},:;]\s*$/u.test(text.slice(Math.max(0, start - 3), start)) ||
      /^(?:[,;]|[\s—–-]*\p{Ll})/u.test(text.slice(end, end + 4));
    return isInsideSentence ? [{ start, end }] : [];
  });
}

function endsSentence(text: string, mark: Range, isCommonWord: (word: string) => boolean) {
  NEXT_START.lastIndex = mark.end;
  const [, lead, nextWord] = NEXT_START.exec(text) ?? [];
  if (nextWord === undefined) return false;
  if (text.slice(mark.start, mark.end) !== '.') return true;

  const before = text.slice(Math.max(0, mark.start - LONGEST_ABBREVIATION), mark.start);
  const word = LAST_WORD.exec(before)?.[0] ?? '';
  const key = word.normalize('NFC').toLowerCase();
  if (lead === '') {
    if (!/^\p{Ll}{3}/u.test(word) || !/^\p{Lu}\p{Ll}/u.test(nextWord)) return false;
  }
  if (LEADING_ABBREVIATIONS.has(key) || word === 'Da') return false;
  if (!ABBREVIATIONS.has(key) && !INITIAL.test(word)) return true;
  if (lead?.trim()) return true;
  const isAbbreviated = nextWord.length <= 4 && text[NEXT_START.lastIndex] === '.';
  return !isAbbreviated && isCommonWord(nextWord);
}

/** Where to cut text that runs on without a full stop. */
function lastPause(text: string): number {
  const pause = ['; ', '\n', ', ', ' ']
    .map((mark) => text.lastIndexOf(mark))
    .find((index) => index > text.length / 2);
  return pause ? pause + 1 : text.replace(/\p{Surrogate}$/u, '').length;
}

/**
 * A sentence ends only where a capital follows, which keeps a line of dialogue with its tag.
 * `isCommonWord` tells a new sentence from a surname after an initial.
 */
export function splitSentences(
  text: string,
  isCommonWord: (word: string) => boolean,
): SentenceSpan[] {
  const sentences: SentenceSpan[] = [];
  const ranges = unbreakableRanges(text).reverse();
  let start = 0;

  function cutAt(end: number) {
    while (start < end) {
      const stop =
        end - start > LONGEST_SENTENCE
          ? start + lastPause(text.slice(start, start + LONGEST_SENTENCE))
          : end;
      const piece = text.slice(start, stop).trimStart();
      if (piece) sentences.push({ start: stop - piece.length, text: piece.trimEnd() });
      start = stop;
    }
  }

  for (const ending of text.matchAll(ENDING)) {
    const mark = { start: ending.index, end: ending.index + ending[0].length };
    while ((ranges.at(-1)?.end ?? Infinity) <= mark.end) ranges.pop();
    if ((ranges.at(-1)?.start ?? Infinity) < mark.start) continue;
    const isShort = mark.start - start < LONGEST_NUMBERING;
    if (isShort && NUMBERING.test(text.slice(start, mark.start))) continue;
    if (endsSentence(text, mark, isCommonWord)) cutAt(mark.end);
  }
  cutAt(text.length);
  return sentences;
}
