import type { Entry } from '../dictionary/entry';
import type { Parse } from '../morphology/word-parser';
import type { WordPosition } from '../text/tokens';
import type { Variety } from '../text/variety';
import type { Role } from './roles';

/** A reading with all that the tagger asks of it worked out once, and close at hand. */
export type Candidate = Parse &
  Pick<Entry, 'lemma' | 'pos'> & {
    role: Role;
    roleAhead: Role;
    roleIndex: number;
    roleAheadIndex: number;
    lemmaHash: number;
    standardHash: number;
    /** The classes that a neighbour's cue may call it by. */
    classMask: number;
    /** Its tense and person, as a class mask. */
    inflectionMask: number;
    /** The two words of al or del. */
    contractionParts: readonly string[] | null;
    hasCues: boolean;
    /** Its sense when no cue holds. */
    defaultSense: string | null;
    /** Not a name or a figure. */
    isVocabulary: boolean;
    /** Every sense of its entry has cues. */
    needsCue: boolean;
  };

/** A word of a sentence that is being analysed. */
export type Word = WordPosition & {
  surface: string;
  /** What the word is looked up by. */
  key: string;
  keyHash: number;
  candidates: readonly Candidate[];
  /** The likeliest candidate out of context, until the tagger has chosen. */
  chosen: Candidate;
  /** Capitalized, and in one of our lists of names. */
  isKnownName: boolean;
  /** Of the text that the word is in. */
  variety: Variety;
};

/** Takes any index. V8 reads a negative one as a named property, which is far slower. */
export function getWord(words: Word[], index: number): Word | undefined {
  return index >= 0 ? words[index] : undefined;
}

/** The word after `index`, unless punctuation comes between. */
export function wordAfter(words: Word[], index: number): Word | undefined {
  const next = words[index + 1];
  return next?.gap === 'space' ? next : undefined;
}

/** The word before `index`, unless punctuation comes between. */
export function wordBefore(words: Word[], index: number): Word | undefined {
  return getWord(words, index)?.gap === 'space' ? words[index - 1] : undefined;
}

const VERB_REACH = 14;

/** The index of the nearest finite verb before `index`, or -1. */
export function findEarlierVerb(words: Word[], index: number): number {
  for (let at = index - 1; at >= Math.max(0, index - VERB_REACH); at -= 1) {
    if (words[at]?.chosen.person) return at;
  }
  return -1;
}

/** The nearest finite verb before `index`, or else after it. */
export function findOtherVerb(words: Word[], index: number): Candidate | undefined {
  const word =
    getWord(words, findEarlierVerb(words, index)) ??
    words.slice(index + 1, index + VERB_REACH).find(({ chosen }) => chosen.person);
  return word?.chosen;
}

export type Direction = 1 | -1;

export function wordBeside(words: Word[], index: number, direction: Direction): Word | undefined {
  return direction === 1 ? wordAfter(words, index) : wordBefore(words, index);
}

/** Adverbs and subjects may come between words that belong together: se dio ella cuenta. */
export function isAside({ chosen: { role } }: Word): boolean {
  return (
    role === 'adverb' ||
    role === 'degree' ||
    role === 'subject' ||
    role === 'name' ||
    role === 'title'
  );
}
