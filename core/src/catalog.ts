import { z } from 'zod';

import { bookIdSchema, indexAtPlace, type BookOutline } from './book';
import { GUEST_CHAPTERS } from './limits';

export const LEVELS = ['A2', 'B1', 'B2', 'C1'] as const;
export type Level = (typeof LEVELS)[number];

export const countrySchema = z.string().regex(/^[A-Z]{2}$/);

/** The query of the catalog and book routes. An empty country is the same as none. */
export const countryQuerySchema = z.object({
  country: z
    .string()
    .toUpperCase()
    .pipe(countrySchema.or(z.literal('')))
    .optional(),
});

export const chunkRequestSchema = z.object({
  index: z.coerce.number().pipe(z.int32().nonnegative()),
  version: z.coerce.number().int().optional(),
});

export const catalogBookSchema = z.object({
  id: bookIdSchema,
  title: z.string(),
  author: z.string(),
  description: z.string(),
  level: z.enum(LEVELS),
  kind: z.enum(['story', 'novel']),
  /** A retelling is model-written. */
  edition: z.enum(['original', 'abridged', 'retelling']),
  firstPublished: z.int().nullable(),
  wordCount: z.int(),
  chapterCount: z.int(),
  /** Running words in each frequency band. */
  bandCounts: z.array(z.int()),
  countries: z.array(countrySchema),
  /** A path on the API. */
  coverUrl: z.string(),
  contentVersion: z.int(),
});
export type CatalogBook = z.infer<typeof catalogBookSchema>;

export const catalogSchema = z.object({
  books: z.array(catalogBookSchema),
  /** True while the server is still loading books, so that one's absence means nothing yet. */
  filling: z.boolean(),
});

/** A guest reads the story's first chapter, and any preface before it. */
export function guestChapterCount(outline: Pick<BookOutline, 'chapters' | 'storyStart'>): number {
  return indexAtPlace(outline.chapters, outline.storyStart) + GUEST_CHAPTERS;
}

/** A learner's pace, look-ups included. */
const WORDS_PER_MINUTE = 120;

export function readingMinutes(wordCount: number): number {
  return Math.max(1, Math.round(wordCount / WORDS_PER_MINUTE));
}
