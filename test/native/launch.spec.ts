import { beforeEach, describe, expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

import { findButton, loadReleaseEntry, pressButton, renderApp } from './support/app';
import { crashCatalog } from './support/crash';
import { nativeModules, nativeSentry } from './support/native-modules';
import { signIn } from './support/sign-in';

const App = loadReleaseEntry();

test('the splash screen is hidden once Welcome has rendered', async () => {
  renderApp(App);
  await findButton('Browse as guest');
  await waitFor(() => expect(nativeModules.ExpoSplashScreen.hide).toHaveBeenCalled());
});

describe('after a render error', () => {
  beforeEach(async () => {
    renderApp(App);
    await signIn();
    await crashCatalog(new Error('Render failed.'));
  });

  test('the error screen returns to the app with the session intact', async () => {
    await pressButton('Try again');
    expect(await screen.findByText('No books yet')).toBeOnTheScreen();
  });

  test('a release without a DSN has not called Sentry', () => {
    expect(nativeSentry.initNativeSdk).not.toHaveBeenCalled();
    expect(nativeSentry.captureEnvelope).not.toHaveBeenCalled();
  });
});
