export type Notice = { title: string; body: string };

export type Notifications = {
  /** Asks when it may, and says whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  show(notice: Notice): Promise<void>;
  /** Replaces the daily reminder. `time` is "HH:mm", and null turns it off. */
  setDailyReminder(time: string | null, notice: Notice): Promise<void>;
};
