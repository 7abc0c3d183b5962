import { createEntry, createSense, type Entry } from '../dictionary/entry';

const FIGURE_SENSE = 'n';
const LEADING_DIGIT = /^\p{Nd}/u;
const ROMAN_NUMERAL = /^(?=.)m{0,2}(?:c[md]|d?c{0,3})(?:x[cl]|l?x{0,3})(?:i[xv]|v?i{0,3})$/;
const ROMAN_LETTERS = 'ivxlcdm';
const ROMAN_VALUES = [1, 5, 10, 50, 100, 500, 1000];

function romanValue(numeral: string): number {
  const values = [...numeral].map((letter) => ROMAN_VALUES[ROMAN_LETTERS.indexOf(letter)] ?? 0);
  return values.reduce((sum, value, i) => sum + (value < (values[i + 1] ?? 0) ? -value : value), 0);
}

/** A look-up key has lost its decimal mark, so the English of digits does not repeat them. */
export function figureEntry(key: string): Entry | null {
  const isDigits = LEADING_DIGIT.test(key);
  if (!isDigits && (!ROMAN_NUMERAL.test(key) || key === 'mi' || key === 'di')) return null;
  const english = isDigits ? 'a number' : String(romanValue(key));
  const senses = [createSense(FIGURE_SENSE, english)];
  return createEntry(isDigits ? key : key.toUpperCase(), 'numeral', { senses });
}

export function isFigure({ senses }: Entry): boolean {
  return senses[0]?.id === FIGURE_SENSE;
}
