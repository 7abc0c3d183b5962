import { expect } from './fixtures';

/** Waits until the server stores a word, book or fact of `user` whose key matches `keyPattern`. */
export async function waitForServerEntry(backend, user, keyPattern) {
  const readKeys = async () => {
    const entries = await backend.db.ReaderEntry.findAll({ where: { userId: user.id } });
    return entries.map(({ key }) => key);
  };
  await expect.poll(readKeys).toContainEqual(expect.stringMatching(keyPattern));
}
