import QuickLRU from 'quick-lru';

import { fetchCover } from '@/api/books';
import type { ApiClient } from '@/api/client';
import type { BookFiles } from '@/db/book-files';

const COVERS_IN_MEMORY = 12;

/** Imports' own covers. They are kept among the account's files, so they go when it does. */
export function createCovers(api: ApiClient, files: BookFiles) {
  const recent = new QuickLRU<string, string>({ maxSize: COVERS_IN_MEMORY });

  async function download(bookId: string, path: string): Promise<string | null> {
    const cover = await fetchCover(api, path).catch(() => null);
    // A full phone still shows it.
    if (cover) await files.writeCover(bookId, cover).catch(() => {});
    return cover;
  }

  return {
    /** A data URI, or null while the cover cannot be had. */
    async load(bookId: string, path: string): Promise<string | null> {
      const cover =
        recent.get(bookId) ?? (await files.readCover(bookId)) ?? (await download(bookId, path));
      if (cover) recent.set(bookId, cover);
      return cover;
    },
    remove: files.removeCover,
  };
}
