import { z } from 'zod';

import { MAX_EPUB_BYTES } from './limits';

export const EPUB_MIME_TYPE = 'application/epub+zip';
export const EPUB_FILE_NAME = /\.epub$/i;

/** The field of the multipart body of POST /imports that holds the book. */
export const IMPORT_FILE_FIELD = 'file';

export const importQuerySchema = z.object({
  /** Becomes the book's id, so that an upload sent twice makes one book. */
  id: z.uuid().toLowerCase().optional(),
  /** The file's name, for a phone that uploads a copy with another. */
  name: z.string().max(1000).optional(),
});
export type ImportQuery = z.infer<typeof importQuerySchema>;

/** Why an import did not make a book: a refusal's `code`, or an item's `failureReason`. */
export const importFailureSchema = z.enum([
  'not-epub',
  'too-large',
  'too-complex',
  'invalid',
  'copy-protected',
  'no-text',
  'timeout',
  'lost',
]);
export type ImportFailure = z.infer<typeof importFailureSchema>;

export type FileErrorCode = Exclude<ImportFailure, 'timeout' | 'lost'>;

/** What can be told without opening the file. */
export function checkImportFile(file: { name: string; size: number }): FileErrorCode | null {
  if (!EPUB_FILE_NAME.test(file.name)) return 'not-epub';
  if (file.size > MAX_EPUB_BYTES) return 'too-large';
  return file.size === 0 ? 'invalid' : null;
}

/** "Mi_libro.epub" gives "Mi libro". */
export function titleFromFileName(name: string): string {
  return (
    name
      .replace(EPUB_FILE_NAME, '')
      .replace(/[_\s]+/g, ' ')
      .trim() || name
  );
}
