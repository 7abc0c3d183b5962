import type { Device, FileStorage, KeyValueStorage } from '@/types/device';

export const ACCOUNTS_FOLDER = 'accounts';

/** One account's records and files, which no other account on the phone can see. */
export function openAccountSpace(device: Pick<Device, 'storage' | 'files'>, accountId: string) {
  const folder = `${ACCOUNTS_FOLDER}/${accountId}`;
  const prefix = `${folder}/`;
  const inside = (key: string) => prefix + key;
  const writes = new Set<Promise<void>>();
  let erased = false;

  // Work that ends after an account's deletion must not bring its data back.
  async function write(start: () => Promise<void>): Promise<void> {
    if (erased) return;
    const pending = start();
    writes.add(pending);
    await pending.finally(() => writes.delete(pending));
  }

  const storage: KeyValueStorage = {
    getItem: (key) => device.storage.getItem(inside(key)),
    setItem: (key, value) => write(() => device.storage.setItem(inside(key), value)),
    multiGet: async (keys) =>
      (await device.storage.multiGet(keys.map(inside))).map(
        ([key, value]) => [key.slice(prefix.length), value] as const,
      ),
    // AsyncStorage refuses an empty list.
    async multiSet(entries) {
      if (entries.length === 0) return;
      await write(() =>
        device.storage.multiSet(entries.map(([key, value]) => [inside(key), value])),
      );
    },
    async multiRemove(keys) {
      if (keys.length > 0) await device.storage.multiRemove(keys.map(inside));
    },
    getAllKeys: async () =>
      (await device.storage.getAllKeys())
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };

  const files: FileStorage = {
    read: (path) => device.files.read(inside(path)),
    write: (path, text) => write(() => device.files.write(inside(path), text)),
    list: (path) => device.files.list(inside(path)),
    removeFolder: (path) => device.files.removeFolder(inside(path)),
  };

  async function erase(): Promise<void> {
    erased = true;
    await Promise.allSettled(writes);
    await storage.multiRemove(await storage.getAllKeys());
    await device.files.removeFolder(folder);
  }

  return { storage, files, erase };
}
