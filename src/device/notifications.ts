import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Linking } from 'react-native';

import { i18n } from '@/i18n';
import type { Notifications } from '@/types/notifications';
import { parseTimeOfDay } from '@/utils/time-of-day';

const channelId = 'reading';
const REMINDER_ID = 'daily-review';

// Without a handler, a notification that arrives while Glosa is open is dropped.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent one.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android only. If creation fails, as in Expo Go, the library uses its fallback channel. */
const createChannel = () =>
  setNotificationChannelAsync(channelId, {
    name: i18n.t('settings:reminder.channel'),
    importance: AndroidImportance.DEFAULT,
  }).catch(() => null);

export const phoneNotifications: Notifications = {
  isAllowed: async () => (await getPermissionsAsync()).granted,
  openSettings: () => Linking.openSettings(),

  async requestPermission() {
    await createChannel();
    const { granted, canAskAgain } = await getPermissionsAsync();
    return granted || (canAskAgain && (await requestPermissionsAsync()).granted);
  },

  async show(content) {
    await createChannel();
    await scheduleNotificationAsync({ content, trigger: { channelId } });
  },

  async setDailyReminder(time, content) {
    await cancelScheduledNotificationAsync(REMINDER_ID);
    if (time === null) return;
    await createChannel();
    await scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content,
      trigger: { type: SchedulableTriggerInputTypes.DAILY, channelId, ...parseTimeOfDay(time) },
    });
  },
};
