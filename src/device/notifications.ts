import type { Notifications } from '@/types/notifications';

export const phoneNotifications: Notifications = {
  requestPermission: async () => false,
  show: async () => {},
  setDailyReminder: async () => {},
};
