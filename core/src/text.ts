const NOT_PART_OF_A_WORD = /[^\p{L}\p{M}\p{N}\s]/gu;
const PLAIN_SPANISH_WORDS = /^[a-zñáéíóúü]+(?: [a-zñáéíóúü]+)*$/i;
/** Any white space but a single space, which is most of it and needs no replacing. */
const IRREGULAR_WHITESPACE = /\s{2,}|[^\S ]/g;

/** The key a word or expression is looked up by: lower case, no punctuation, accents kept. */
export function normalizeWord(text: string): string {
  // Most words change only in case, and this test is much cheaper than the general path.
  if (PLAIN_SPANISH_WORDS.test(text)) return text.toLowerCase();
  return collapseSpaces(text.toLowerCase().replace(NOT_PART_OF_A_WORD, '').normalize('NFC'));
}

/** For searching: ignores case and accents. */
export function foldText(text: string): string {
  return collapseSpaces(text.toLowerCase().normalize('NFD').replace(/\p{M}/gu, ''));
}

export function collapseSpaces(text: string): string {
  return text.replace(IRREGULAR_WHITESPACE, ' ').trim();
}
