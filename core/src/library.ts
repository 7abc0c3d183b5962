import { z } from 'zod';

import { bookIdSchema } from './book';
import { MINUTE_MS, timestampSchema } from './time';

export const libraryItemSchema = z.object({
  /** The book's own id, so that two phones that add one book make one item. */
  id: bookIdSchema,
  source: z.enum(['catalog', 'import']),
  catalogBookId: bookIdSchema.nullable(),
  title: z.string(),
  author: z.string().nullable(),
  status: z.enum(['uploading', 'processing', 'ready', 'failed']),
  failureReason: z.string().nullable(),
  notice: z.enum(['not-spanish', 'incomplete']).nullable(),
  /** The API path of an import's own cover. Other books get a drawn one. */
  coverUrl: z.string().nullable(),
  fileSizeBytes: z.int().nullable(),
  chapterCount: z.int(),
  wordCount: z.int(),
  /** Running words in each frequency band. */
  bandCounts: z.array(z.int()),
  addedAt: timestampSchema,
});
export type LibraryItem = z.infer<typeof libraryItemSchema>;

export const readingPositionSchema = z.object({
  libraryItemId: bookIdSchema,
  chapterIndex: z.int32().nonnegative(),
  sentenceId: z.string().regex(/^\d{1,9}$/),
  /** Characters into the sentence. */
  offset: z.int32().nonnegative(),
  percent: z.number().min(0).max(100),
  updatedAt: timestampSchema,
});
export type ReadingPosition = z.infer<typeof readingPositionSchema>;

export function placeOfPosition(position: Pick<ReadingPosition, 'sentenceId' | 'offset'>): number {
  return Number(position.sentenceId) + position.offset;
}

export const librarySchema = z.object({ items: z.array(libraryItemSchema) });

/** How long after a removal the book can come back as it was. An import is then erased. */
export const REMOVAL_UNDO_MS = 2 * MINUTE_MS;

type BookFacts = Pick<
  LibraryItem,
  'id' | 'title' | 'author' | 'chapterCount' | 'wordCount' | 'bandCounts'
>;

export function catalogItem(book: BookFacts, addedAt: string): LibraryItem {
  return {
    id: book.id,
    source: 'catalog',
    catalogBookId: book.id,
    title: book.title,
    author: book.author,
    status: 'ready',
    failureReason: null,
    notice: null,
    coverUrl: null,
    fileSizeBytes: null,
    chapterCount: book.chapterCount,
    wordCount: book.wordCount,
    bandCounts: book.bandCounts,
    addedAt,
  };
}
