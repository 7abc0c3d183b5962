import type { AccountContext } from '../context';
import type { UserData } from '../user-data/user-data';
import { startAnnouncing } from './announcing';
import { startPolling } from './polling';
import { createUploads } from './uploads';

export function createImports(
  context: AccountContext,
  userData: Pick<UserData, 'library' | 'sync'>,
) {
  const { device } = context;
  const checkSoon = startPolling(context, userData);
  const announceWhenDone = startAnnouncing(context, userData);

  return createUploads(context, async (item) => {
    await announceWhenDone(item.id);
    await userData.library.receive(item);
    checkSoon();
    device.notifications.requestPermission().catch(device.reportError);
  });
}
