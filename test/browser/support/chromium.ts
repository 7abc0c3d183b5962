import which from 'which';

const executablePath =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);

if (!executablePath) throw new Error('Put Chromium on your PATH, or set CHROMIUM_PATH to it.');

export const launchOptions = { executablePath, args: ['--disable-gpu', '--disable-quic'] };

/** Returns a time zone in which it is about noon, so that due dates never depend on the hour. */
function getMiddayTimeZone() {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-US',
  timezoneId: getMiddayTimeZone(),
};
