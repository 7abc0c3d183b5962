import type { Reading, Sense, WordAnswer } from '@glosa/core/translation';

/** `text` is the bubble's. `reading` and `sense` are those of `answer` that fit the sentence. */
export type FoundGloss = {
  kind: 'found';
  text: string;
  reading: Reading;
  sense: Sense;
  answer: WordAnswer;
};

export type Gloss = FoundGloss | { kind: 'name' } | { kind: 'unknown' } | { kind: 'offline' };
