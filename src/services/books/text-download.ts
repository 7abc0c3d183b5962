import type { BookOutline } from '@glosa/core/book';

import type { BookApi } from '@/api/books';
import type { BookFiles } from '@/db/book-files';
import type { Transfer } from '@/types/downloads';

/** Leaves connections free for the Reader's own requests. */
const PARALLEL_REQUESTS = 3;

/** Fetches each chunk that the phone lacks or cannot read, and resolves to the size of them all. */
export async function downloadChunks(
  { server, files }: { server: BookApi; files: BookFiles },
  outline: BookOutline,
  { signal, onProgress }: Transfer,
): Promise<number> {
  const remaining = outline.chunks.keys();
  const sizes: number[] = [];

  async function work(): Promise<void> {
    for (const index of remaining) {
      const stored = await files.readChunk(outline, index);
      sizes.push(
        stored?.bytes ??
          (await files.writeChunk(outline, index, await server.chunk(outline, index, signal))),
      );
      onProgress(sizes.length / outline.chunks.length);
    }
  }

  const workers = Array.from({ length: PARALLEL_REQUESTS }, work);
  // No write may land after a failure is reported, since the files may be deleted next.
  await Promise.allSettled(workers);
  await Promise.all(workers);
  return sizes.reduce((sum, size) => sum + size, 0);
}
