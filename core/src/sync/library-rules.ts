import { z } from 'zod';

import {
  libraryItemSchema,
  readingPositionSchema,
  REMOVAL_UNDO_MS,
  type LibraryItem,
  type ReadingPosition,
} from '../library';
import type { Change } from './changes';
import { newer, type Collection } from './collection';

const libraryEntrySchema = z.object({
  id: z.string(),
  /** Kept after a removal, for undoing it. Null once an import is erased. */
  item: libraryItemSchema.nullable(),
  removed: z.boolean(),
  /** When the reader last added or removed it. */
  updatedAt: z.string(),
});
export type LibraryEntry = z.infer<typeof libraryEntrySchema>;

/** The server makes an import's entry, and anything that the reader does to it comes later. */
export function importEntry(item: LibraryItem): LibraryEntry {
  return { id: item.id, item, removed: false, updatedAt: new Date(0).toISOString() };
}

function addedItem(entry: LibraryEntry | undefined, { item, updatedAt }: Change<'add-book'>) {
  const fresh = { ...item, addedAt: updatedAt };
  if (!entry?.item) return fresh;
  const absence = entry.removed ? Date.parse(updatedAt) - Date.parse(entry.updatedAt) : 0;
  return absence > REMOVAL_UNDO_MS ? fresh : entry.item;
}

export const libraryRules: Collection<LibraryEntry, 'add-book' | 'remove-book', LibraryItem> = {
  name: 'library',
  schema: libraryEntrySchema,
  kinds: ['add-book', 'remove-book'],
  keyOf: (entry) => entry.id,
  apply: (entry, change) =>
    newer(entry, {
      id: change.key,
      item: change.kind === 'add-book' ? addedItem(entry, change) : (entry?.item ?? null),
      removed: change.kind === 'remove-book',
      updatedAt: change.updatedAt,
    }),
  show: ({ item, removed }) => (item && !removed ? item : undefined),
};

export const positionRules: Collection<ReadingPosition, 'set-position', ReadingPosition> = {
  name: 'positions',
  schema: readingPositionSchema,
  kinds: ['set-position'],
  keyOf: (position) => position.libraryItemId,
  apply: (held, { key, position, updatedAt }) =>
    newer(held, { libraryItemId: key, ...position, updatedAt }),
  show: (position) => position,
};
