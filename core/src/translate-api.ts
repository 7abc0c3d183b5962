import { z } from 'zod';

import { bookIdSchema } from './book';
import { MAX_SENTENCE_CHARS } from './limits';
import { collapseSpaces } from './text';
import { DAY_MS, timestampSchema } from './time';

export const LANGUAGES = { from: 'es', to: 'en' } as const;
export const TRANSLATION_LIFETIME_MS = 90 * DAY_MS;
export const WORD_TIMEOUT_MS = 4000;
export const SENTENCE_TIMEOUT_MS = 15_000;
export const MAX_WORD_CHARS = 200;

const requestSchema = z.object({
  text: z.string().trim().min(1),
  from: z.literal(LANGUAGES.from),
  to: z.literal(LANGUAGES.to),
});

const wordRequestSchema = requestSchema.extend({
  kind: z.literal('word'),
  text: requestSchema.shape.text.max(MAX_WORD_CHARS),
});

export const sentenceRequestSchema = requestSchema.extend({
  kind: z.literal('sentence'),
  /** The IANA zone whose midnight starts a free reader's day. */
  timeZone: z
    .string()
    .regex(/^[\w/:+-]{1,100}$/)
    .optional(),
  /** Where the sentence stands, which decides who may share its translation. */
  source: z.object({ bookId: bookIdSchema, place: z.int32().nonnegative() }).optional(),
  /** The text before the sentence, where pronouns find their antecedents. "\n" ends a paragraph. */
  before: z.string().optional(),
});
export type SentenceRequest = z.infer<typeof sentenceRequestSchema>;

export const translateRequestSchema = z.discriminatedUnion('kind', [
  wordRequestSchema,
  sentenceRequestSchema,
]);

/** What remains of a free reader's sentences for the day. */
export const allowanceSchema = z.object({ left: z.int(), resetsAt: timestampSchema });
export type Allowance = z.infer<typeof allowanceSchema>;

export const sentenceAnswerSchema = z.object({
  translated: z.string(),
  lemma: z.null(),
  pos: z.null(),
  alternatives: z.array(z.string()),
  /** Only the start was translated, and `translated` ends in "…". */
  truncated: z.boolean(),
  /** Null for a premium reader. */
  allowance: allowanceSchema.nullable(),
});
export type SentenceAnswer = z.infer<typeof sentenceAnswerSchema>;

export type Passage = Pick<SentenceRequest, 'text' | 'before'>;

/** The part of a sentence that is translated: within the limit, and not cut inside a word. */
export function clipSentence(text: string): string {
  if (text.length <= MAX_SENTENCE_CHARS) return text;
  const wholeWords = text.slice(0, MAX_SENTENCE_CHARS + 1).replace(/\s+\S*$/, '');
  return wholeWords.slice(0, MAX_SENTENCE_CHARS).replace(/[\ud800-\udbff]$/, '');
}

/** Collapses white space, and keeps the last whole words of `before` within MAX_SENTENCE_CHARS. */
export function normalizePassage({ text, before = '' }: Passage): Required<Passage> {
  const context = before.split('\n').map(collapseSpaces).join('\n');
  const isTooLong = context.length > MAX_SENTENCE_CHARS;
  return {
    text: collapseSpaces(text),
    before: isTooLong ? context.slice(-MAX_SENTENCE_CHARS).replace(/^\S*\s?/, '') : context,
  };
}
