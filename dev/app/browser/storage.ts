import { createStore, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

import type { FileStorage, KeyValueStorage, SecretStorage } from '@/types/device';

// AsyncStorage's own web version is localStorage, which holds far less than a phone does.
const records = createStore('glosa-records', 'records');
const files = createStore('glosa-files', 'files');

export const browserStorage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key, records)) ?? null,
  setItem: (key, value) => set(key, value, records),
  async multiGet(wanted) {
    const values = await getMany<string | undefined>([...wanted], records);
    return wanted.map((key, index) => [key, values[index] ?? null] as const);
  },
  multiSet: (entries) => setMany(entries, records),
  multiRemove: (unwanted) => delMany([...unwanted], records),
  getAllKeys: () => keys<string>(records),
};

async function pathsUnder(folder: string): Promise<string[]> {
  return (await keys<string>(files)).filter((path) => path.startsWith(`${folder}/`));
}

export const browserFiles: FileStorage = {
  read: async (path) => (await get<string>(path, files)) ?? null,
  write: (path, text) => set(path, text, files),
  async list(folder) {
    const paths = await pathsUnder(folder);
    return [...new Set(paths.map((path) => path.slice(folder.length + 1).replace(/\/.*/, '')))];
  },
  removeFolder: async (folder) => delMany(await pathsUnder(folder), files),
};

export const browserSecrets: SecretStorage = {
  get: async (key) => localStorage.getItem(key),
  set: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};
