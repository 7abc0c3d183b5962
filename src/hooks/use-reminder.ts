import { showFailure } from '@/services/failure';

import { useGate } from './use-gate';
import { useAccount, useServices } from './use-services';
import { useStore } from './use-store';

type Time = string | null;

export function useReminder() {
  const { device } = useServices();
  const { user, profile } = useAccount();
  const { requireAccount } = useGate();
  return {
    time: useStore(user)?.reminderTime ?? null,
    blocked: useStore(profile.reminderBlocked),
    openSettings: () => device.notifications.openSettings().catch(device.reportError),

    /** A guest signs in first, perhaps to an account that has a time already. */
    async change(next: (current: Time) => Time) {
      const account = await requireAccount('save-word');
      await account?.profile
        .setReminder(next(account.user.get()?.reminderTime ?? null))
        .catch(showFailure);
    },
  };
}
