export type Notice = { title: string; body: string };

export type Notifications = {
  isAllowed(): Promise<boolean>;
  /** Asks when it may, and says whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  /** Opens the system's page where a refusal can be taken back. */
  openSettings(): Promise<void>;
  show(notice: Notice): Promise<void>;
  /** Replaces the daily reminder. `time` is "HH:mm", and null turns it off. */
  setDailyReminder(time: string | null, notice: Notice): Promise<void>;
};
