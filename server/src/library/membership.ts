import type { Database } from '../db/database';
import { readEntry } from '../sync/entries';
import { libraryOf } from './items';

export async function isInLibrary(db: Database, userId: string, bookId: string): Promise<boolean> {
  return (await readEntry(db, libraryOf(userId), bookId))?.removed === false;
}
