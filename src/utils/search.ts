import { foldText } from '@glosa/core/text';

/** From à to ſ. */
const ACCENTED = Array.from({ length: 160 }, (_, index) => String.fromCharCode(0xe0 + index));
const spellings = new Map<string, string>();

function anySpellingOf(letter: string): string {
  const known =
    spellings.get(letter) ??
    `[${letter}${ACCENTED.filter((accented) => foldText(accented) === letter).join('')}]`;
  spellings.set(letter, known);
  return known;
}

/**
 * Keeps the items that hold every word of the query, in any order, case and accents. The query is
 * widened instead of each text being folded, so a long list needs no index.
 */
export function search<Item>(items: Item[], query: string, textsOf: (item: Item) => string[]) {
  const terms = foldText(query).match(/[\p{L}\p{N}]+/gu);
  if (!terms) return items;
  const patterns = terms.map((term) => new RegExp(term.replace(/[a-z]/g, anySpellingOf), 'i'));
  return items.filter((item) => {
    const texts = textsOf(item);
    return patterns.every((pattern) => texts.some((text) => pattern.test(text)));
  });
}
