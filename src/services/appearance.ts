import {
  DEFAULT_READER_SETTINGS,
  readerSettingsSchema,
  type ReaderSettings,
} from '@glosa/core/reader-settings';

import { storedRecord } from '@/db/record';
import { createStore, type Store } from '@/stores/store';
import type { KeyValueStorage } from '@/types/device';

/** How pages look on this phone. A change shows at once, and resolves when it is stored. */
export type Appearance = {
  settings: Store<ReaderSettings>;
  change(changes: Partial<ReaderSettings>): Promise<void>;
};

export async function loadAppearance(storage: KeyValueStorage): Promise<Appearance> {
  const record = storedRecord(storage, 'appearance', readerSettingsSchema);
  const settings = createStore((await record.read()) ?? DEFAULT_READER_SETTINGS);
  return {
    settings,
    change(changes) {
      settings.set({ ...settings.get(), ...changes });
      return record.write(settings.get());
    },
  };
}
