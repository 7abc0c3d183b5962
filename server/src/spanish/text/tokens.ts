import { ABBREVIATIONS } from './sentences';

/** What separates a word from the one before it. A capital is expected after an opening. */
export type Gap = 'space' | 'comma' | 'opening';

/** A command is likely in speech, and impossible in a question. */
type Tone = 'narration' | 'speech' | 'question';

/** Where a word stands in its sentence. */
export type WordPosition = {
  start: number;
  gap: Gap;
  /** Follows a line of dialogue, where the verb that tags it would stand. */
  followsSpeech: boolean;
  tone: Tone;
};

type LocatedWord<Form> = WordPosition & { form: Form };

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
function closesAbbreviation(surface: string, between: string): boolean {
  return between === '. ' && ABBREVIATIONS.has(surface.toLowerCase());
}

function readTone(punctuation: string, previous: Tone): Tone {
  if (punctuation.includes('¿')) return 'question';
  return /[¡?]/.test(punctuation) ? 'speech' : previous;
}

export function splitWords(sentence: string): string[] {
  return sentence.match(WORD) ?? [];
}

/** Gives each of a sentence's words its offset, and reads the punctuation before it. */
export function locateWords<Form extends { surface: string }>(
  sentence: string,
  forms: Form[],
  isSpeech: boolean,
): LocatedWord<Form>[] {
  const words: LocatedWord<Form>[] = [];
  let tone: Tone = isSpeech ? 'speech' : 'narration';
  let previous = '';
  let end = 0;
  for (const form of forms) {
    const { surface } = form;
    const start = sentence.indexOf(surface, end);
    const between = sentence.slice(end, start);
    if (between !== ' ') tone = readTone(between, tone);
    const word: LocatedWord<Form> = { form, start, gap: 'space', followsSpeech: false, tone };
    if (words.length === 0) {
      word.gap = 'opening';
    } else if (between !== ' ' && !closesAbbreviation(previous, between)) {
      word.gap = gapOf(between, surface);
      word.followsSpeech = !isCapitalized(surface) && END_OF_SPEECH.test(between.trimEnd());
    }
    words.push(word);
    previous = surface;
    end = start + surface.length;
  }
  return words;
}
