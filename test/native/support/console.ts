import { expect, jest } from '@jest/globals';

const IGNORED_MESSAGES = [
  // Mocked views have no native tag.
  "Couldn't find the scrollable node handle id!",
  'Notification channels feature is only supported on Android.',
];

export const consoleError = jest.spyOn(console, 'error');

export function expectNoLoggedErrors() {
  const loggedErrors = [...consoleError.mock.calls];
  consoleError.mockClear();
  expect(loggedErrors).toEqual([]);
}

export function suppressLibraryLogs() {
  for (const level of ['debug', 'warn']) {
    const writeLog = console[level];
    console[level] = (message, ...details) => {
      if (!IGNORED_MESSAGES.includes(message)) writeLog(message, ...details);
    };
  }
}
