import { catalogItem, type LibraryItem } from '@glosa/core/library';
import { compareText } from '@glosa/core/sync/collection';
import { importEntry } from '@glosa/core/sync/library-rules';

import { createStore, type Store } from '@/stores/store';

import type { LocalData } from './local-data';

type Library = {
  /** Newest first. */
  items: Store<LibraryItem[]>;
  add(book: Parameters<typeof catalogItem>[0]): Promise<void>;
  /** Keeps the book's words and position. */
  remove(id: string): Promise<void>;
  /** Undoes a removal just made on this phone. */
  restore(id: string): Promise<void>;
  /** Shows the server's copy of an import ahead of the next pull. */
  receive(item: LibraryItem): Promise<void>;
};

const PROGRESS = { uploading: 0, processing: 1, ready: 2, failed: 2 };

export function createLibrary(data: LocalData): Library {
  const { all, serverEntry, receive } = data.library;
  const list = () => [...all.get().values()].sort((a, b) => compareText(b.addedAt, a.addedAt));
  const items = createStore(list());
  all.subscribe(() => items.set(list()));
  const removed = new Map<string, LibraryItem>();

  return {
    items,
    add(book) {
      const item = catalogItem(book, new Date(data.clock.now()).toISOString());
      return data.record({ kind: 'add-book', key: item.id, item });
    },
    remove: (id) =>
      data.decide(async (record) => {
        const item = all.get().get(id);
        if (!item) return;
        await record({ kind: 'remove-book', key: id });
        removed.set(id, item);
      }),
    restore: (id) =>
      data.decide(async (record) => {
        const item = removed.get(id);
        if (item) await record({ kind: 'add-book', key: id, item });
      }),
    receive: (item) =>
      data.decide(async () => {
        const entry = serverEntry(item.id);
        if (!entry) return receive([importEntry(item)]);
        // A slow answer must not replace what a later pull brought.
        const isNews = entry.item && PROGRESS[item.status] > PROGRESS[entry.item.status];
        if (isNews) await receive([{ ...entry, item }]);
      }),
  };
}
