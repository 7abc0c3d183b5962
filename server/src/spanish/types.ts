import type { Sentence } from '@glosa/core/book';
import type { Conjugation, Reading } from '@glosa/core/translation';

import type { Word } from './context/word';
import type { FoundExpression } from './expressions/matcher';
import type { ParsedParagraph } from './parse-paragraphs';
import type { Variety } from './text/variety';

export type TaggedSentence = { words: Word[]; expressions: FoundExpression[] };

/** `start` is the sentence's offset in its paragraph. */
export type AnalyzedSentence = Omit<Sentence, 'id'> & { start: number };

/** All that the server knows of the language. */
export type Spanish = {
  /** Changes whenever the rules or the loaded dictionaries do. Stored books then get re-analysed. */
  version: string;
  /** False when Wiktionary could not be had, and only the learner's dictionary answers. */
  hasReference: boolean;
  /**
   * The sentences cover every character of the paragraph but the white space between them.
   * `variety` is that of the paragraph's book, and defaults to the paragraph's own.
   * `parsed` is the paragraph's result from `parseParagraphs`.
   */
  analyze(paragraph: string, variety?: Variety, parsed?: ParsedParagraph): AnalyzedSentence[];
  /** The first step of `analyze`, which is faster for many paragraphs at once. */
  parseParagraphs(paragraphs: string[]): ParsedParagraph[];
  /** One sentence with its full readings, for the sentence engine. */
  tag(sentence: string): TaggedSentence;
  /** The word groups that cues may name, such as @clothes. */
  groups: Map<string, string[]>;
  /** Takes a `normalizeWord` key. Includes every reading and sense that `analyze` can give it. */
  readings(key: string): Reading[];
  conjugate(lemma: string): Conjugation | null;
  /** Today's spelling, with literary attached pronouns moved before their verb. */
  modernize(sentence: string): string;
};
