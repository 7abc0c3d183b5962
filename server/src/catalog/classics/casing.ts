const WORD = /\p{L}+/gu;
const MID_SENTENCE_WORD = /(?<=[\p{Ll},;] |\b\p{Lu}\. )\p{L}\p{Ll}*(?!\p{L})/gu;
const SENTENCE_START = /(?<=^\P{L}*|[.?!] \P{L}*)\p{L}/gu;
const ROMAN_NUMERAL = /^[IVXL]+$/;
const LEADING_CAPITALS = /^\P{L}*\p{Lu}(?:\P{L}*\p{Lu})+(?!\p{L})/u;

/** Undoes a printer's capitals. A word keeps its initial where the book's own prose gives it one. */
export class Casing {
  private readonly capitalized = new Map<string, number>();

  constructor(prose: string) {
    for (const [word] of prose.matchAll(MID_SENTENCE_WORD)) {
      const lower = word.toLowerCase();
      this.capitalized.set(lower, (this.capitalized.get(lower) ?? 0) + (word === lower ? -1 : 1));
    }
  }

  /** "LA VUELTA DE ANDRÉS" becomes "La vuelta de Andrés", and "FRÍA era" becomes "Fría era". */
  lowerLeadingCapitals(text: string): string {
    return text.replace(LEADING_CAPITALS, (capitals) =>
      capitals
        .replace(WORD, (word) => this.inProse(word))
        .replace(SENTENCE_START, (letter) => letter.toUpperCase()),
    );
  }

  private inProse(word: string): string {
    if (ROMAN_NUMERAL.test(word)) return word;
    const lower = word.toLowerCase();
    return (this.capitalized.get(lower) ?? 0) > 0 ? word.charAt(0) + lower.slice(1) : lower;
  }
}
