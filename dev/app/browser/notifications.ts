import type { Notice, Notifications } from '@/types/notifications';

const SHOWN_MS = 8000;
const CLOCK_CHECK_MS = 60_000;

/** Set this in localStorage to try the app with notifications refused. */
const REFUSED_KEY = 'notifications-refused';

const BANNER_STYLE = `position: fixed; z-index: 9999; top: 12px; left: 0; right: 0; margin: auto;
  width: min(334px, 100vw - 56px); padding: 12px 16px; border-radius: 16px; pointer-events: none;
  background: #2c2f36; color: #fff; font: 14px/20px Roboto, system-ui; box-shadow: 0 6px 24px #0005`;

const isAllowed = async () => localStorage.getItem(REFUSED_KEY) === null;

async function show({ title, body }: Notice): Promise<void> {
  if (!(await isAllowed())) return;
  const element = (tag: string, fields: Partial<HTMLElement>) =>
    Object.assign(document.createElement(tag), fields);
  const banner = element('div', { role: 'status', ariaLabel: 'Notification' });
  banner.style.cssText = BANNER_STYLE;
  banner.append(element('strong', { textContent: title }), element('div', { textContent: body }));
  document.body.append(banner);
  setTimeout(() => banner.remove(), SHOWN_MS);
}

let reminder: ReturnType<typeof setInterval> | undefined;

/** A notification is a banner at the top of the page, for as long as the page is open. */
export const browserNotifications: Notifications = {
  isAllowed,
  requestPermission: isAllowed,
  openSettings: async () => localStorage.removeItem(REFUSED_KEY),
  show,
  async setDailyReminder(time, notice) {
    clearInterval(reminder);
    if (time === null) return;
    const isTime = () => new Date().toTimeString().startsWith(time);
    reminder = setInterval(() => isTime() && show(notice), CLOCK_CHECK_MS);
  },
};
