import { beforeEach, describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import {
  findButton,
  findByRole,
  loadReleaseEntry,
  pressButton,
  renderApp,
  waitForLabelRemoval,
} from './support/app';
import { openStoryAsGuest, openWordCard } from './support/reader';
import { completeSignInPage, openSignInBrowser } from './support/sign-in';
import { openDeepLink, pressHardwareBack } from './support/system-events';

const App = loadReleaseEntry();

beforeEach(() => void renderApp(App));

describe('the back button', () => {
  beforeEach(openStoryAsGuest);

  test('closes an open sheet and stays in the Reader', async () => {
    await openWordCard();
    await pressHardwareBack();
    await waitForLabelRemoval('Word card');
    expect(await findButton('Appearance')).toBeOnTheScreen();
  });

  test('closes a screen that is above a sheet, and keeps the sheet open', async () => {
    await openWordCard();
    await pressButton('Save');
    await findButton('Not now');
    await pressHardwareBack();
    await waitForLabelRemoval('Not now');
    expect(await findButton('Hear it in Spanish')).toBeOnTheScreen();
  });

  test.each([
    ['Search in this book', 'Close search'],
    ['Listen', 'Stop listening'],
  ])('closes "%s" and stays in the Reader', async (openLabel, closeLabel) => {
    await pressButton(openLabel);
    await findButton(closeLabel);
    await pressHardwareBack();
    await waitForLabelRemoval(closeLabel);
    expect(await findButton(openLabel)).toBeOnTheScreen();
  });

  test('leaves the Reader when nothing is open', async () => {
    await pressHardwareBack();
    await waitForLabelRemoval('Appearance');
    expect(await findByRole('heading', { name: 'Catalog' })).toBeOnTheScreen();
  });
});

describe('a sign-in redirect that arrives after the dismissal', () => {
  async function getLateRedirectUrl(email) {
    const browser = await openSignInBrowser();
    await browser.dismiss();
    await findByRole('button', { name: 'Continue with sign-in', busy: false });
    return completeSignInPage(browser.pageUrl, email);
  }

  test('signs the user in', async () => {
    await openDeepLink(await getLateRedirectUrl('late@glosa.example'));
    expect(await screen.findByText('No books yet')).toBeOnTheScreen();
  });

  test('is still accepted after a link with a different state', async () => {
    const redirectUrl = await getLateRedirectUrl('state@glosa.example');
    await openDeepLink('glosa://sign-in?code=other&state=other');
    await openDeepLink(redirectUrl);
    expect(await screen.findByText('No books yet')).toBeOnTheScreen();
  });

  test('shows a failure when the server rejects its code', async () => {
    const redirectUrl = new URL(await getLateRedirectUrl('rejected@glosa.example'));
    redirectUrl.searchParams.set('code', 'expired');
    await openDeepLink(redirectUrl.href);
    expect(await screen.findByText("Sign-in didn't go through.")).toBeOnTheScreen();
  });
});
