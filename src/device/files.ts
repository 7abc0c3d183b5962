import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from '@/types/device';

export const phoneFiles: FileStorage = {
  async read(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.text() : null;
  },
  async write(path, text) {
    const target = new File(Paths.document, path);
    target.parentDirectory.create({ intermediates: true, idempotent: true });
    // The system clears the cache, so an interrupted write leaves nothing behind for long.
    const partial = new File(Paths.cache, randomUUID());
    partial.write(text);
    await partial.move(target, { overwrite: true });
  },
  async list(path) {
    const folder = new Directory(Paths.document, path);
    return folder.exists ? folder.list().map((entry) => entry.name) : [];
  },
  async removeFolder(path) {
    const folder = new Directory(Paths.document, path);
    if (folder.exists) folder.delete();
  },
};
