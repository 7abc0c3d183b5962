import type { PartOfSpeech, Reading } from '@glosa/core/translation';

import type { CueStep } from './cue-step';
import { groupCuedSenses, type SenseGroup } from './sense-groups';

export const FLAG_CUES = [
  'modern',
  'american',
  'se',
  'le',
  'm',
  'f',
  'pl',
  'pre',
  'tag',
  'obj',
  'first',
  'last',
  'comma',
  'cmd',
  'ask',
] as const;

/** Cheapest to test first. */
export const WORD_CUES = [':', '+', '-', '>', '<', '~'] as const;

/** A condition on the sentence. server/data/dictionary/README.md says when each one holds. */
export type Cue = {
  kind: (typeof FLAG_CUES | typeof WORD_CUES)[number];
  /** The words that the cue looks for, nearest first, each with its alternatives. */
  steps: CueStep[];
  negated: boolean;
};

export type EntrySense = {
  id: string;
  /** One meaning or two near-synonyms, uninflected. */
  english: string;
  /** The English stays as it is in every form of the word. */
  isFixed: boolean;
  note: string;
  cues: Cue[];
};

export type Entry = {
  lemma: string;
  pos: PartOfSpeech;
  gender: Reading['gender'];
  /** A masculine noun whose feminine is formed regularly. */
  hasFeminine: boolean;
  /** A verb that nearly always has its reflexive pronoun. */
  isPronominal: boolean;
  senses: EntrySense[];
  /** Those of `senses` that have cues. */
  senseGroups: SenseGroup[];
  /** From the learner's dictionary rather than from Wiktionary. */
  isOwn: boolean;
};

export function createEntry(
  lemma: string,
  pos: PartOfSpeech,
  {
    gender = null,
    hasFeminine = false,
    isPronominal = false,
    senses = [],
    isOwn = false,
  }: Partial<Entry> = {},
): Entry {
  const senseGroups = groupCuedSenses(senses);
  return { lemma, pos, gender, hasFeminine, isPronominal, senses, senseGroups, isOwn };
}

export function createSense(id: string, english: string, cues: Cue[] = []): EntrySense {
  return { id, english, isFixed: false, note: '', cues };
}

export function hasCue(sense: EntrySense, kind: Cue['kind']): boolean {
  return sense.cues.some((cue) => cue.kind === kind && !cue.negated);
}

export function isContentWord({ pos }: { pos: PartOfSpeech }): boolean {
  return pos === 'noun' || pos === 'verb' || pos === 'adjective' || pos === 'adverb';
}
