import { userSchema, type User } from '@glosa/core/account';

import type { Device } from '@/types/device';

import { ACCOUNTS_FOLDER, openAccountSpace } from './account-space';
import { readRows, storedRecord } from './record';

/** The accounts that have data on this phone, signed in or not. */
export function storedAccounts(device: Pick<Device, 'storage' | 'files'>) {
  const spaceOf = (id: string) => openAccountSpace(device, id);
  const address = (id: string) =>
    storedRecord(spaceOf(id).storage, 'address', userSchema.shape.authSubject);

  return {
    async ids(): Promise<string[]> {
      const withFiles = await device.files.list(ACCOUNTS_FOLDER);
      const withRecords = (await device.storage.getAllKeys()).flatMap((key) => {
        const [folder, id] = key.split('/');
        return folder === ACCOUNTS_FOLDER && id ? id : [];
      });
      const isAccount = (id: string) => userSchema.shape.id.safeParse(id).success;
      return [...new Set([...withFiles, ...withRecords])].filter(isAccount);
    },

    addressOf: (id: string) => address(id).read(),
    noteAddress: (user: User) => address(user.id).write(user.authSubject),
    erase: (id: string) => spaceOf(id).erase(),

    async copyRecords(fromId: string, toId: string): Promise<void> {
      const { storage } = spaceOf(fromId);
      const rows = await readRows(storage, await storage.getAllKeys());
      await spaceOf(toId).storage.multiSet(rows.map(([key, text]) => [key, text ?? '']));
    },
  };
}
