import type { User } from '@glosa/core/account';

import { isAccountDeleted } from '@/api/account';
import { ApiError, createApiClient } from '@/api/client';
import { storedAccounts } from '@/db/stored-accounts';
import type { Device } from '@/types/device';

/** Looks after the data that accounts leave on the phone when their session ends. */
export function createLeftAccounts(device: Device) {
  const stored = storedAccounts(device);
  const isDeleted = (id: string) =>
    isAccountDeleted(createApiClient({ baseUrl: device.apiUrl }), id);
  /** The server is asked about each account once a launch, and again when its session ends. */
  const living = new Set<string>();

  async function eraseIfDeleted(id: string): Promise<boolean> {
    try {
      const deleted = !living.has(id) && (await isDeleted(id));
      if (deleted) await stored.erase(id);
      else living.add(id);
      return deleted;
    } catch (error) {
      if (error instanceof ApiError) return false;
      throw error;
    }
  }

  /** An account younger than the server's restored backup comes back under a new id. */
  async function inherit(user: User, ids: string[]): Promise<void> {
    for (const id of ids) {
      if ((await stored.addressOf(id)) !== user.authSubject || (await isDeleted(id))) continue;
      await stored.copyRecords(id, user.id);
      return stored.erase(id);
    }
  }

  return {
    /** Erases those that were deleted. Says whether that took the last of them. */
    async sweep(signedInId: string | undefined): Promise<boolean> {
      const ids = (await stored.ids()).filter((id) => id !== signedInId);
      const erased = await Promise.all(ids.map(eraseIfDeleted));
      return ids.length > 0 && erased.every(Boolean);
    },

    /** Comes before an account's data is opened at sign-in. */
    async prepareFor(user: User): Promise<void> {
      living.delete(user.id);
      const ids = await stored.ids();
      if (!ids.includes(user.id)) await inherit(user, ids);
    },
  };
}
