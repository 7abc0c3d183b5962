/** What separates a word from the one before it. A capital is expected after an opening. */
export type Gap = 'space' | 'comma' | 'opening';

export type WrittenWord = {
  surface: string;
  start: number;
  gap: Gap;
  /** Follows a line of dialogue, where the verb that tags it would stand. */
  followsSpeech: boolean;
};

/** Soft hyphens, joiners and apostrophes stay inside a word, and separators inside a figure. */
const WORD =
  /\p{L}[\p{L}\p{M}]*(?:(?:[\u00ad\u200b-\u200d\u2060]+|['’])[\p{L}\p{M}]+)*|\p{Nd}+(?:[.,:]\p{Nd}+)*(?:\.?[ºª])?/gu;
const OPENING = /[.:!?¡¿…—―–\-\n]/;
const COMMA = /[,;()[\]]/;
const OPENING_QUOTE = /[«“"‘']$/;
const END_OF_SPEECH = /[—―–\-!?»”"]\s*,?\s*$/;

function gapOf(between: string, surface: string): Gap {
  if (OPENING.test(between)) return 'opening';
  if (OPENING_QUOTE.test(between) && isCapitalized(surface)) return 'opening';
  return COMMA.test(between) ? 'comma' : 'space';
}

export function isCapitalized(word: string): boolean {
  return /^\p{Lu}/u.test(word);
}

export function splitWords(sentence: string): WrittenWord[] {
  const words: WrittenWord[] = [];
  let end = 0;
  for (const { 0: surface, index: start } of sentence.matchAll(WORD)) {
    const word: WrittenWord = { surface, start, gap: 'space', followsSpeech: false };
    const between = sentence.slice(end, start);
    if (words.length === 0) {
      word.gap = 'opening';
    } else if (between !== ' ') {
      word.gap = gapOf(between, surface);
      word.followsSpeech = END_OF_SPEECH.test(between);
    }
    words.push(word);
    end = start + surface.length;
  }
  return words;
}
