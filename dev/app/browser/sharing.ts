import type { Sharing } from '@/types/device';

/** A browser saves the file where a phone would open the share sheet. */
export const browserSharing: Sharing = {
  async shareFile({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
  },
  // A download leaves no copy in the app.
  removeSharedFiles() {},
};
