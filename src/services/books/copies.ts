import type { BookOutline } from '@glosa/core/book';
import type { Clock } from '@glosa/core/time';

import type { BookCopy, BookFiles } from '@/db/book-files';

/** Books outside the library, such as a guest's, of which the phone keeps what was read. */
const SAMPLES_KEPT = 20;

/** Tracks the version of each book that the phone reads. Changes to one book happen in order. */
export function createCopies(files: BookFiles, clock: Clock) {
  const copies = new Map<string, Promise<BookCopy | null>>();

  function get(id: string): Promise<BookCopy | null> {
    const copy = copies.get(id) ?? files.readCopy(id);
    copies.set(id, copy);
    return copy;
  }

  async function update(id: string, change: (copy: BookCopy | null) => Promise<BookCopy | null>) {
    const before = get(id);
    const after = before.then(change);
    copies.set(
      id,
      after.catch(() => before),
    );
    await after;
  }

  async function write(outline: BookOutline, bytes: number | null): Promise<BookCopy> {
    const copy = { outline, bytes, savedAt: clock.now() };
    await files.writeCopy(copy);
    return copy;
  }

  async function switchTo(outline: BookOutline, bytes: number | null): Promise<BookCopy> {
    const copy = await write(outline, bytes);
    await files.removeOtherVersions(outline);
    return copy;
  }

  const remove = (id: string) => update(id, () => files.removeText(id).then(() => null));

  return {
    get,
    remove,

    /** Reads this version from now on, though the phone may hold little of it. */
    adopt: (outline: BookOutline) =>
      update(outline.id, async (copy) =>
        copy?.outline.contentVersion === outline.contentVersion ? copy : switchTo(outline, null),
      ),

    /** A download has begun. Any older version stays in use until it ends. */
    begin: (outline: BookOutline) =>
      update(outline.id, async (copy) => copy ?? write(outline, null)),

    complete: (outline: BookOutline, bytes: number) =>
      update(outline.id, () => switchTo(outline, bytes)),

    markIncomplete: (id: string) => update(id, async (copy) => copy && write(copy.outline, null)),

    /** Removes the oldest samples. */
    async trim(isInLibrary: (id: string) => boolean): Promise<void> {
      const ids = (await files.bookIds()).filter((id) => !isInLibrary(id));
      if (ids.length <= SAMPLES_KEPT) return;
      const samples = await Promise.all(
        ids.map(async (id) => ({ id, savedAt: (await get(id))?.savedAt ?? 0 })),
      );
      samples.sort((a, b) => b.savedAt - a.savedAt);
      for (const { id } of samples.slice(SAMPLES_KEPT)) if (!isInLibrary(id)) await remove(id);
    },
  };
}

export type Copies = ReturnType<typeof createCopies>;
