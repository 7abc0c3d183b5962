import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import type { BookSource } from '../books/source';
import type { ContentContext } from '../content/pinned-files';
import type { CatalogEntryColumns } from '../db/models/books';

/** A book that belongs in the catalog, whether or not it is loaded yet. */
export type Work = {
  entry: Omit<CatalogEntryColumns, 'position'>;
  /** Null when its file cannot be had. */
  readSource(context: ContentContext): Promise<BookSource | null>;
};

/** Raise this when a change to the code gives any book a different text, and all are read again. */
const EXTRACTION_VERSION = 1;

export function fingerprintOf(ingredients: unknown): string {
  const text = JSON.stringify([EXTRACTION_VERSION, ingredients]);
  return createHash('sha256').update(text).digest('hex');
}

/** The files in a folder of server/data, in order, named without their extension. */
export async function readDataFolder(folder: string, extension: string) {
  const base = new URL(`../../data/${folder}/`, import.meta.url);
  const files = (await readdir(base)).filter((file) => file.endsWith(extension)).sort();
  return Promise.all(
    files.map(async (file) => ({
      name: path.basename(file, extension),
      text: await readFile(new URL(file, base), 'utf8'),
    })),
  );
}
