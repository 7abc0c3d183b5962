import { deleteAccount } from '@/api/account';
import { i18n } from '@/i18n';
import { askToConfirm } from '@/stores/confirm-store';
import { showToast } from '@/stores/toast-store';

import type { Services } from './compose';

const t = i18n.getFixedT(null, 'settings');

/** Tries to send what is waiting, and asks first if some of it still is. */
export async function signOut({ session, currentAccount }: Services): Promise<void> {
  const { sync } = await currentAccount();
  if (sync.status.get().unsent > 0) await sync.now();
  const count = sync.status.get().unsent;
  const agreed =
    count === 0 ||
    (await askToConfirm({
      title: t('signOut.title', { count }),
      message: t('signOut.message'),
      confirmLabel: t('signOut.confirm'),
      cancelLabel: t('signOut.cancel'),
    }));
  if (agreed) await session.signOut();
}

/** Asks first. The phone's copy goes only once the server's has, so that a failure loses nothing. */
export async function deleteEverything({ session, currentAccount }: Services): Promise<void> {
  const account = await currentAccount();
  const agreed = await askToConfirm({
    title: t('delete.title'),
    message: t(account.premium.active.get() ? 'delete.messageWithPremium' : 'delete.message'),
    confirmLabel: t('delete.confirm'),
  });
  if (!agreed) return;
  await deleteAccount(account.api);
  await account.eraseLocalData().finally(session.signOut);
  showToast(t('delete.done'));
}
