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

const MAX_REPLY_WORDS = 4;

const requestSchema = z.object({
  text: z.string().trim().min(1),
  from: z.literal(LANGUAGES.from),
  to: z.literal(LANGUAGES.to),
});

const wordRequestSchema = requestSchema.extend({
  kind: z.literal('word'),
  text: requestSchema.shape.text.max(MAX_WORD_CHARS),
});

const sentenceRequestSchema = requestSchema.extend({
  kind: z.literal('sentence'),
  /** The IANA zone whose midnight starts a free reader's day. */
  timeZone: z
    .string()
    .regex(/^[\w/:+-]{1,100}$/)
    .optional(),
  /** Where the sentence stands, which decides who may share its translation. */
  source: z.object({ bookId: bookIdSchema, place: z.int32().nonnegative() }).optional(),
  /** The neighbouring sentences. They are used only for a fragment. */
  before: z.string().optional(),
  after: z.string().optional(),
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
  engine: z.string(),
  /** Null for a premium reader. */
  allowance: allowanceSchema.nullable(),
});
export type SentenceAnswer = z.infer<typeof sentenceAnswerSchema>;

export type Passage = Pick<SentenceRequest, 'text' | 'before' | 'after'>;

/** The part of a sentence that is translated: within the limit, and not cut inside a word. */
export function clipSentence(text: string): string {
  if (text.length <= MAX_SENTENCE_CHARS) return text;
  const wholeWords = text.slice(0, MAX_SENTENCE_CHARS + 1).replace(/\s+\S*$/, '');
  return wholeWords.slice(0, MAX_SENTENCE_CHARS).replace(/[\ud800-\udbff]$/, '');
}

function followsOn(text: string, before: string): boolean {
  const isShortReply = text.split(' ').length <= MAX_REPLY_WORDS && /\?\P{L}*$/u.test(before);
  return isShortReply || /^[^\p{L}\p{N}]*\p{Ll}/u.test(text);
}

const breaksOff = (text: string) => /(?:…|\.\.\.|[:;])$/.test(text);

/** Keeps only the neighbours that a fragment needs, and that fit within the limit beside it. */
export function withNeededContext(passage: Passage): Passage {
  const text = collapseSpaces(passage.text);
  const room = (MAX_SENTENCE_CHARS - text.length) / 2;
  const [before, after] = [passage.before, passage.after].map((neighbour = '') =>
    neighbour.length <= room ? collapseSpaces(neighbour) : '',
  );
  return {
    text,
    before: before && followsOn(text, before) ? before : undefined,
    after: after && breaksOff(text) ? after : undefined,
  };
}
