import { ABBREVIATIONS } from './sentences';

/** What separates a word from the one before it. A capital is expected after an opening. */
export type Gap = 'space' | 'comma' | 'opening';

/** A command is likely in speech, and impossible in a question. */
type Tone = 'narration' | 'speech' | 'question';

export type WrittenWord = {
  surface: string;
  start: number;
  gap: Gap;
  /** Follows a line of dialogue, where the verb that tags it would stand. */
  followsSpeech: boolean;
  tone: Tone;
};

/** Soft hyphens, joiners and apostrophes stay inside a word, and separators inside a figure. */
const ANY_WORD =
  /\p{L}[\p{L}\p{M}]*(?:(?:[\u00ad\u200b-\u200d\u2060]+|['’])[\p{L}\p{M}]+)*|\p{Nd}+(?:[.,:]\p{Nd}+)*(?:\.?[ºª])?/u;
/** The usual case of `ANY_WORD`, tried first because Unicode classes are slow to test. */
const SPANISH_WORD = /[a-zA-Záéíóúñ]+(?=[ ,.;:])/;
const WORD = new RegExp(`(?![ ,.;:])(?:${SPANISH_WORD.source}|${ANY_WORD.source})`, 'gu');
const LEADING_CAPITAL = /^\p{Lu}/u;
const OPENING = /[.:!?¡¿…—―–\-\n]/;
const COMMA = /[,;()[\]]/;
const OPENING_QUOTE = /[«“"‘']$/;
const END_OF_SPEECH = /[—―–\-!?»”"]\s?,?$/;

function gapOf(between: string, surface: string): Gap {
  if (OPENING.test(between)) return 'opening';
  if (OPENING_QUOTE.test(between) && isCapitalized(surface)) return 'opening';
  return COMMA.test(between) ? 'comma' : 'space';
}

export function isCapitalized(word: string): boolean {
  return LEADING_CAPITAL.test(word);
}

export function opensWithSpeech(text: string): boolean {
  return /^[—―–\-«»“"]/.test(text);
}

/** The point of Vd. or Sr. is no pause. */
function closesAbbreviation(word: WrittenWord | undefined, between: string): boolean {
  return between === '. ' && ABBREVIATIONS.has(word?.surface.toLowerCase() ?? '');
}

function readTone(punctuation: string, previous: Tone): Tone {
  if (punctuation.includes('¿')) return 'question';
  return /[¡?]/.test(punctuation) ? 'speech' : previous;
}

export function splitWords(sentence: string, isSpeech: boolean): WrittenWord[] {
  const words: WrittenWord[] = [];
  let tone: Tone = isSpeech ? 'speech' : 'narration';
  let end = 0;
  for (const surface of sentence.match(WORD) ?? []) {
    const start = sentence.indexOf(surface, end);
    const between = sentence.slice(end, start);
    if (between !== ' ') tone = readTone(between, tone);
    const word: WrittenWord = { surface, start, gap: 'space', followsSpeech: false, tone };
    if (words.length === 0) {
      word.gap = 'opening';
    } else if (between !== ' ' && !closesAbbreviation(words.at(-1), between)) {
      word.gap = gapOf(between, surface);
      word.followsSpeech = !isCapitalized(surface) && END_OF_SPEECH.test(between.trimEnd());
    }
    words.push(word);
    end = start + surface.length;
  }
  return words;
}
