import type { LibraryItem } from '@glosa/core/library';

import { awaitedImports } from '@/db/imports';
import { showToast } from '@/stores/toast-store';
import { createTurns } from '@/utils/turns';

import type { AccountContext } from '../context';
import type { UserData } from '../user-data/user-data';
import { noticeOfImport } from './messages';

/** Tells the reader once when a book sent from this phone is done. Returns how to await one. */
export function startAnnouncing(
  { device, storage, onClose }: AccountContext,
  { library }: Pick<UserData, 'library'>,
): (id: string) => Promise<void> {
  const record = awaitedImports(storage);
  const inTurn = createTurns();
  let awaited: string[] | undefined;

  async function announce(item: LibraryItem): Promise<void> {
    const notice = noticeOfImport(item);
    if (await device.notifications.isAllowed()) await device.notifications.show(notice);
    else showToast(notice.body);
  }

  async function update(added: string[]): Promise<void> {
    const ids = [...(awaited ?? (await record.read()) ?? []), ...added];
    const done = library.items
      .get()
      .filter((item) => ids.includes(item.id) && item.status !== 'processing');
    awaited = ids.filter((id) => !done.some((item) => item.id === id));
    for (const item of done) await announce(item);
    if (added.length + done.length > 0) await record.write(awaited);
  }

  const review = (...added: string[]) => inTurn(() => update(added)).catch(device.reportError);
  onClose(library.items.subscribe(() => void review()));
  void review();
  return review;
}
