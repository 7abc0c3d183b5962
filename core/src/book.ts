import { z } from 'zod';

import type { PartOfSpeech } from './translation';

/*
 * A place is an offset into a book's text: all its blocks in order, joined by one character.
 * A sentence's id is its place, so splitting sentences differently moves no stored position.
 */

/** Says which reading and sense of a looked-up word applies in one sentence. */
export type Analysis = {
  lemma: string;
  pos: PartOfSpeech;
  form: string;
  /** Null for a name or an unknown word. */
  sense: string | null;
  /** The lemma's frequency band. Null for a name or a figure, which are not vocabulary. */
  band: number | null;
};

/** One written word. `start` and `end` are offsets into its sentence. */
export type Token = Analysis & { surface: string; start: number; end: number };

/** A fixed expression. It is looked up by its tokens' surfaces, joined by spaces. */
export type Expression = Analysis & { tokens: number[] };

export type Sentence = { id: string; text: string; tokens: Token[]; expressions: Expression[] };

/** A word of a sentence, by the index of its token. */
export type WordInSentence = { sentence: Sentence; token: number };

export const BLOCK_KINDS = ['paragraph', 'heading', 'verse', 'break', 'note'] as const;
export type BlockKind = (typeof BLOCK_KINDS)[number];

/** Only verse has line breaks in its text, and a scene break has no text. */
export type Block = { kind: BlockKind; place: number; text: string; sentences: Sentence[] };

export const bookIdSchema = z.string().regex(/^[a-z0-9-]{1,100}$/);

export const bookOutlineSchema = z.object({
  id: bookIdSchema,
  contentVersion: z.int(),
  title: z.string(),
  author: z.string().nullable(),
  /** The place just after the last character. */
  length: z.int(),
  /** Where a new reader starts: after any front matter. */
  storyStart: z.int(),
  wordCount: z.int(),
  /** Running words in each frequency band. */
  bandCounts: z.array(z.int()),
  chapters: z.array(z.object({ title: z.string(), place: z.int(), wordCount: z.int() })),
  /** A chunk is a run of blocks within one chapter: the unit that is stored, sent and laid out. */
  chunks: z.array(z.object({ chapter: z.int(), place: z.int() })),
});
export type BookOutline = z.infer<typeof bookOutlineSchema>;

export function placeOf(sentence: Pick<Sentence, 'id'>): number {
  return Number(sentence.id);
}

/** The index of the chapter, chunk or block that holds a place. */
export function indexAtPlace(parts: readonly { place: number }[], place: number): number {
  const next = parts.findIndex((part) => part.place > place);
  return Math.max(0, (next === -1 ? parts.length : next) - 1);
}

export function expressionAt({ sentence, token }: WordInSentence): Expression | undefined {
  return sentence.expressions.find((expression) => expression.tokens.includes(token));
}
