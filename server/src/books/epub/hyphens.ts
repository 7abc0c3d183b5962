import type { FlowBlock } from './flow';

type IsWord = (word: string) => boolean;

const BROKEN_WORD = /(?<!\p{L})(\p{L}{1,30})[-‐]( ?)(\p{Ll}{2,30})(?!\p{L})/gu;
/** Where hyphens stand for dashes, one may close the speaker's tag, as in "-dijo-le pesa". */
const OPEN_TAG = /\s-\p{L}[^-]*$/u;
const LONGEST_TAG = 200;

function vocabularyOf(flow: FlowBlock[]): Set<string> {
  const words = new Set<string>();
  for (const { text } of flow) {
    for (const word of text.toLowerCase().match(/\p{L}+/gu) ?? []) words.add(word);
  }
  return words;
}

/**
 * Joins the words that a line's end once broke, and leaves true compounds such as "ex-regente".
 * Only in a PDF conversion can such a hyphen lack the space after it.
 */
export function createHyphenMender(flow: FlowBlock[], isWord: IsWord, isFromPdf: boolean) {
  let vocabulary: Set<string> | undefined;

  function isOneWord(head: string, tail: string): boolean {
    if (isWord(head + tail) && !(isWord(head) && isWord(tail))) return true;
    return (vocabulary ??= vocabularyOf(flow)).has(head + tail);
  }

  return (text: string): string => {
    if (!(isFromPdf ? /[-‐]/ : /[-‐] /).test(text)) return text;
    return text.replace(
      BROKEN_WORD,
      (whole, head: string, gap: string, tail: string, at: number) => {
        const closesTag = OPEN_TAG.test(
          text.slice(Math.max(0, at - LONGEST_TAG), at + head.length),
        );
        const isBroken = (isFromPdf || gap) && !closesTag && isOneWord(head.toLowerCase(), tail);
        return isBroken ? head + tail : whole;
      },
    );
  };
}
