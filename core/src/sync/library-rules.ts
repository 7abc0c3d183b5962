import { z } from 'zod';

import {
  libraryItemSchema,
  readingPositionSchema,
  REMOVAL_UNDO_MS,
  type LibraryItem,
  type ReadingPosition,
} from '../library';
import { newer, type Collection } from './collection';

const libraryEntrySchema = z.object({
  id: z.string(),
  /** Kept for a while after a removal, for undoing it. */
  item: libraryItemSchema.nullable(),
  removed: z.boolean(),
  /** When the reader last added or removed it. */
  updatedAt: z.string(),
});
type LibraryEntry = z.infer<typeof libraryEntrySchema>;

/** The server makes an import's entry, and anything that the reader does to it comes later. */
export function importEntry(item: LibraryItem): LibraryEntry {
  return { id: item.id, item, removed: false, updatedAt: new Date(0).toISOString() };
}

/** The item as it was, if it is still in the library at that time or its removal can be undone. */
export function keptItem(entry: LibraryEntry | undefined, time: string): LibraryItem | null {
  const absence = entry?.removed ? Date.parse(time) - Date.parse(entry.updatedAt) : 0;
  return entry && absence <= REMOVAL_UNDO_MS ? entry.item : null;
}

export const libraryRules: Collection<LibraryEntry, 'add-book' | 'remove-book', LibraryItem> = {
  name: 'library',
  schema: libraryEntrySchema,
  kinds: ['add-book', 'remove-book'],
  keyOf: (entry) => entry.id,
  apply(entry, change) {
    const { key: id, updatedAt } = change;
    if (change.kind === 'remove-book') {
      return newer(entry, { id, item: entry?.item ?? null, removed: true, updatedAt });
    }
    const item = keptItem(entry, updatedAt) ?? { ...change.item, addedAt: updatedAt };
    return newer(entry, { id, item, removed: false, updatedAt });
  },
  changesOf: ({ id: key, item, removed, updatedAt }) => [
    item && !removed
      ? { kind: 'add-book', key, item, updatedAt }
      : { kind: 'remove-book', key, updatedAt },
  ],
  show: ({ item, removed }) => (item && !removed ? item : undefined),
  undoMs: ({ item, removed }) => (item && removed ? REMOVAL_UNDO_MS : undefined),
};

export const positionRules: Collection<ReadingPosition, 'set-position', ReadingPosition> = {
  name: 'positions',
  schema: readingPositionSchema,
  kinds: ['set-position'],
  keyOf: (position) => position.libraryItemId,
  apply: (held, { key, position, updatedAt }) =>
    newer(held, { libraryItemId: key, ...position, updatedAt }),
  changesOf: ({ libraryItemId: key, updatedAt, ...position }) => [
    { kind: 'set-position', key, position, updatedAt },
  ],
  show: (position) => position,
};
