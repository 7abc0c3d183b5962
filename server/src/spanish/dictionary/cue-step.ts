import { BloomFilter, hashWord } from '../text/bloom-filter';
import { PERSONS, TENSES } from '../verbs/tenses';

const WORD_CLASSES = ['noun', 'name', 'adj', 'adv', 'det', 'num', 'verb', 'vr'] as const;
const CLASS_NAMES = [...WORD_CLASSES, ...TENSES, ...PERSONS];
const CLASS_BITS = new Map<string | null, number>(
  CLASS_NAMES.map((name, index) => [name, 1 << index]),
);

/** What a cue may call a word, besides its form and its lemma. */
export type ClassName = (typeof CLASS_NAMES)[number];

/** A bit mask of those `names` that are class names. */
export function toClassMask(names: readonly (string | null)[]): number {
  return names.reduce((mask, name) => mask | (CLASS_BITS.get(name) ?? 0), 0);
}

/** The forms, lemmas and classes that one step of a cue accepts. */
export class CueStep {
  readonly names: ReadonlySet<string>;
  readonly classMask: number;
  private readonly filter: BloomFilter;

  constructor(names: string[]) {
    this.names = new Set(names);
    this.classMask = toClassMask(names);
    this.filter = new BloomFilter(names.map(hashWord));
  }

  hasWord(word: string, hash = hashWord(word)): boolean {
    return this.filter.mayContain(hash) && this.names.has(word);
  }

  hasAnyClass(classMask: number): boolean {
    return (this.classMask & classMask) !== 0;
  }
}
