import type { Block } from '@glosa/core/book';
import { BAND_COUNT } from '@glosa/core/frequency';
import { normalizeWord } from '@glosa/core/text';

/** What is left of a tally that has crossed threads. */
export type Counts = Pick<Tally, 'words' | 'sentences' | 'bandCounts' | 'lookupKeys'>;

/** Counts a book's sentences and vocabulary as its chunks go by. */
export class Tally {
  words = 0;
  sentences = 0;
  bandCounts = new Array<number>(BAND_COUNT).fill(0);
  /** The distinct keys that the words and expressions are looked up by. */
  readonly lookupKeys = new Set<string>();
  readonly #surfaces = new Set<string>();

  add(blocks: Block[]): this {
    for (const { tokens, expressions } of blocks.flatMap((block) => block.sentences)) {
      this.sentences += 1;
      this.words += tokens.length;
      for (const { surface, band } of tokens) {
        this.addSurface(surface);
        if (band !== null) this.bandCounts[band] = (this.bandCounts[band] ?? 0) + 1;
      }
      for (const expression of expressions) {
        this.addSurface(expression.tokens.map((index) => tokens[index]?.surface).join(' '));
      }
    }
    return this;
  }

  merge({ words, sentences, bandCounts, lookupKeys }: Counts): this {
    this.words += words;
    this.sentences += sentences;
    this.bandCounts = this.bandCounts.map((count, band) => count + (bandCounts[band] ?? 0));
    for (const key of lookupKeys) this.lookupKeys.add(key);
    return this;
  }

  private addSurface(surface: string): void {
    if (this.#surfaces.has(surface)) return;
    this.#surfaces.add(surface);
    const key = normalizeWord(surface);
    if (key) this.lookupKeys.add(key);
  }
}
