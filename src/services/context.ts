import type { User } from '@glosa/core/account';

import type { ApiClient } from '@/api/client';
import type { Store } from '@/stores/store';
import type { Device, FileStorage, KeyValueStorage } from '@/types/device';

/** What a service that belongs to one account, or to the guest, is built from. */
export type AccountContext = {
  device: Device;
  api: ApiClient;
  storage: KeyValueStorage;
  files: FileStorage;
  /** Null for a guest. */
  user: Store<User | null>;
  /** Takes newer fields of this account. */
  updateUser(changes: Partial<User>): Promise<void>;
  /** False while the phone has no network, or the last request got no answer. */
  online: Store<boolean>;
  /** Registers clean-up for when the reader leaves this account. */
  onClose(cleanUp: () => void): void;
};
