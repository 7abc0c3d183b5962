import type { Notifications } from '@/types/notifications';

export const browserNotifications: Notifications = {
  requestPermission: async () => false,
  show: async () => {},
  setDailyReminder: async () => {},
};
