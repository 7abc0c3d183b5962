import { afterAll, afterEach, beforeAll, beforeEach, jest } from '@jest/globals';
import { configure } from '@testing-library/react-native';

import { expectNoLoggedErrors, suppressLibraryLogs } from './console';
import { installFixedLayout } from './layout';
import { installNativeModules, notificationPermission } from './native-modules';
import { dropPendingResponses, nativeNetworking } from './networking';

const MISSING_FROM_HERMES = [
  [globalThis, ['crypto']],
  [Array.prototype, ['toSorted']],
  [
    Intl,
    ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  ],
];

for (const [target, propertyNames] of MISSING_FROM_HERMES) {
  for (const propertyName of propertyNames) delete target[propertyName];
}

/**
 * The app's services and Sentry have no shutdown, since a phone ends the whole process. Jest leaves
 * their timers pending after a test file, which would delay its exit.
 */
function clearTimersAfterAll() {
  const timers = [];
  for (const functionName of ['setTimeout', 'setInterval']) {
    const startTimer = globalThis[functionName];
    globalThis[functionName] = (...args) => {
      const timer = startTimer(...args);
      timers.push(timer);
      return timer;
    };
  }
  afterAll(() => timers.forEach((timer) => clearTimeout(timer)));
}

clearTimersAfterAll();
configure({ asyncUtilTimeout: 120_000 });
installNativeModules();
installFixedLayout();
suppressLibraryLogs();

jest.doMock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: nativeNetworking,
}));
globalThis.XMLHttpRequest = jest.requireActual(
  'react-native/Libraries/Network/XMLHttpRequest',
).default;

jest.doMock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.doMock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

beforeAll(() => {
  // Network responses update the app outside act(), as they do on a device.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

beforeEach(() => {
  Object.assign(notificationPermission, { status: 'undetermined', promptResult: 'granted' });
});

afterEach(expectNoLoggedErrors);

afterAll(dropPendingResponses);
