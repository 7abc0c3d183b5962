import { beforeEach, describe, expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { findByRole, loadReleaseEntry, openTab, pressButton, renderApp } from './support/app';
import { keychain, nativeModules, notificationPermission } from './support/native-modules';
import { openSignInBrowser, signIn } from './support/sign-in';

const App = loadReleaseEntry();
const { scheduleNotificationAsync } = nativeModules.ExpoNotificationScheduler;

beforeEach(() => void renderApp(App));

describe('sign-in', () => {
  test("the page redirects to the app's scheme", async () => {
    const browser = await openSignInBrowser();
    await browser.dismiss();
    expect(new URL(browser.pageUrl).searchParams.get('redirect_uri')).toBe('glosa://sign-in');
  });

  test('the session token is stored in the keychain', async () => {
    await signIn();
    expect(keychain.has('session-token')).toBe(true);
  });

  test('dismissing the browser leaves Welcome ready for another attempt', async () => {
    const browser = await openSignInBrowser();
    await browser.dismiss();
    expect(
      await findByRole('button', { name: 'Continue with sign-in', busy: false }),
    ).toBeOnTheScreen();
  });
});

describe('the review reminder', () => {
  async function enableReminder() {
    await signIn();
    await openTab('Settings');
    fireEvent(await screen.findByLabelText('Review reminder'), 'valueChange', true);
  }

  test('is scheduled daily once the permission is granted', async () => {
    await enableReminder();
    await waitFor(() => expect(scheduleNotificationAsync).toHaveBeenCalled());
    const [, content, trigger] = scheduleNotificationAsync.mock.lastCall;
    expect([content.title, trigger.type]).toEqual(['Time to review', 'daily']);
  });

  test('is not scheduled when the permission is refused', async () => {
    notificationPermission.promptResult = 'denied';
    await enableReminder();
    await screen.findByText(/Notifications are off/);
    expect(scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test('links to the system settings when the permission is refused', async () => {
    notificationPermission.promptResult = 'denied';
    Linking.openSettings.mockResolvedValueOnce();
    await enableReminder();
    await pressButton('Open system settings');
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

test('the Paywall of a release with no store says so, in place of the plans', async () => {
  await signIn();
  await openTab('Settings');
  await pressButton(/Free plan/);
  expect(await screen.findByText(/isn't connected to a store/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Purchase' })).not.toBeOnTheScreen();
});
