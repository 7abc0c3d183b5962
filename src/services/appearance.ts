import {
  DEFAULT_READER_SETTINGS,
  readerSettingsSchema,
  type ReaderSettings,
} from '@glosa/core/reader-settings';
import { z } from 'zod';

import { createMirroredRecord, storedRecord } from '@/db/record';
import { createStore, type Store } from '@/stores/store';
import type { KeyValueStorage } from '@/types/device';

/** How pages look on this phone. A change shows at once, and resolves when it is stored. */
export type Appearance = {
  settings: Store<ReaderSettings>;
  change(changes: Partial<ReaderSettings>): Promise<void>;
  /** Whether the reader has been told about tapping and holding. */
  hintSeen: Store<boolean>;
  dismissHint(): Promise<void>;
};

export async function loadAppearance(storage: KeyValueStorage): Promise<Appearance> {
  const record = createMirroredRecord(storage, 'appearance', readerSettingsSchema);
  const hintRecord = storedRecord(storage, 'reader-hint-seen', z.boolean());
  const [stored, seen] = await Promise.all([record.read(), hintRecord.read()]);
  const settings = createStore(stored ?? DEFAULT_READER_SETTINGS);
  const hintSeen = createStore(seen ?? false);
  return {
    settings,
    change(changes) {
      settings.set({ ...settings.get(), ...changes });
      return record.write(settings.get());
    },
    hintSeen,
    async dismissHint() {
      if (hintSeen.get()) return;
      hintSeen.set(true);
      await hintRecord.write(true);
    },
  };
}
