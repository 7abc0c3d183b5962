import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Sharing } from '@/types/device';

const getSharedDirectory = () => new Directory(Paths.cache, 'shared');

export const phoneSharing: Sharing = {
  // The file is kept, because an Android target can read it after `shareAsync` has resolved.
  async shareFile({ name, mimeType, text }) {
    const file = new File(getSharedDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  removeSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },
};
