import { reminderChangeSchema } from '@glosa/core/account';

import { changeAccount } from '@/api/account';
import { createMirroredRecord } from '@/db/record';
import { i18n } from '@/i18n';
import { createStore, type Store } from '@/stores/store';
import { createTurns } from '@/utils/turns';

import type { AccountContext } from './context';
import { keepFresh } from './keep-fresh';
import type { UserData } from './user-data/user-data';

/**
 * Keeps the phone's daily notification at the account's time, and says whether the system blocks
 * it. A guest has no time, so leaving an account cancels its reminder.
 */
function scheduleReminder({ device, user, onClose }: AccountContext): Store<boolean> {
  const { notifications, reportError } = device;
  const blocked = createStore(false);
  const inTurn = createTurns();
  let wasOn = false;

  async function follow(): Promise<void> {
    const time = user.get()?.reminderTime ?? null;
    // Android's question itself causes a resume, so only turning the reminder on asks it.
    if (time && !wasOn) await notifications.requestPermission();
    wasOn = time !== null;
    const allowed = wasOn && (await notifications.isAllowed());
    blocked.set(wasOn && !allowed);
    await notifications.setDailyReminder(allowed ? time : null, {
      title: i18n.t('settings:reminder.noticeTitle'),
      body: i18n.t('settings:reminder.noticeBody'),
    });
  }

  const update = () => void inTurn(follow).catch(reportError);
  update();
  onClose(user.subscribe(update));
  onClose(device.onResume(update));
  return blocked;
}

/** The account's country and reminder. */
export function createProfile(context: AccountContext, { sync }: UserData) {
  const { device, api, user, updateUser } = context;
  const unsent = createMirroredRecord(context.storage, 'unsent-reminder', reminderChangeSchema);
  const saveInTurn = createTurns();

  async function exchange(inDoubt: boolean): Promise<void> {
    const reminder = (await unsent.read()) ?? undefined;
    if (!inDoubt && !reminder && user.get()?.country === device.region()) return;
    const { country, reminderTime } = await changeAccount(api, {
      country: device.region(),
      reminder,
    });
    await saveInTurn(async () => {
      // A change made meanwhile is newer than this answer, and has its own exchange coming.
      if (JSON.stringify((await unsent.read()) ?? undefined) !== JSON.stringify(reminder)) return;
      if (reminder) await unsent.remove();
      await updateUser({ country, reminderTime });
    });
  }
  const refresh = keepFresh(context, sync, { fields: ['reminderTime'], exchange });

  const region = createStore(device.region());
  context.onClose(device.onResume(() => region.set(device.region())));
  const country: Store<string | null> = region;

  return {
    country,
    reminderBlocked: scheduleReminder(context),

    /** `time` is "HH:mm", and null turns the reminder off. */
    async setReminder(time: string | null): Promise<void> {
      await saveInTurn(async () => {
        await unsent.write({ time, updatedAt: new Date(sync.clock.now()).toISOString() });
        await updateUser({ reminderTime: time });
      });
      void refresh();
    },
  };
}
