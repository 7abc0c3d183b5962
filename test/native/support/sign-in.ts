import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton } from './app';
import { nativeModules } from './native-modules';
import { sendRequest } from './networking';
import { openDeepLink, setAppState } from './system-events';

/** Calls the control server of start-backend.mjs. A `body` makes the request a POST. */
export async function callControlServer(path, body?) {
  const options = body && {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  };
  return JSON.parse((await sendRequest(process.env.CONTROL_URL + path, options)).body);
}

/** Returns the URL that the response redirects to. */
async function submitForm(url, fields) {
  const { status, headers } = await sendRequest(url, {
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: String(new URLSearchParams(fields)),
  });
  if (!headers.location) throw new Error(`POST ${url} returned ${status} without a redirect.`);
  return headers.location;
}

/** Enters `email` and its mailed code on the sign-in page, and returns the redirect to the app. */
export async function completeSignInPage(pageUrl, email) {
  const codePath = await submitForm(pageUrl, { email });
  const mail = (await callControlServer('/mails')).findLast(({ to }) => to === email);
  return submitForm(process.env.API_URL + codePath, { code: mail.text.match(/\d{6}/)[0] });
}

/** On iOS, the native authentication session returns the redirect. */
function waitForAuthSession() {
  return new Promise((resolveBrowser) => {
    nativeModules.ExpoWebBrowser.openAuthSessionAsync.mockImplementationOnce(
      (pageUrl) =>
        new Promise((resolveSession) =>
          resolveBrowser({
            pageUrl,
            redirect: (url) => resolveSession({ type: 'success', url }),
            dismiss: () => resolveSession({ type: 'cancel' }),
          }),
        ),
    );
  });
}

/** On Android, the redirect arrives as a deep link, and the app then becomes active. */
function waitForCustomTab() {
  return new Promise((resolveBrowser) => {
    nativeModules.ExpoWebBrowser.openBrowserAsync.mockImplementationOnce(async (pageUrl) => {
      const dismiss = () => setAppState('active');
      resolveBrowser({
        pageUrl,
        dismiss,
        async redirect(url) {
          await openDeepLink(url);
          await dismiss();
        },
      });
      return { type: 'opened' };
    });
  });
}

/** Presses Welcome's sign-in button, and returns `{ pageUrl, redirect, dismiss }`. */
export async function openSignInBrowser() {
  const browser = Platform.OS === 'ios' ? waitForAuthSession() : waitForCustomTab();
  await pressButton('Continue with sign-in');
  return browser;
}

/** Creates a user, and goes from Welcome to that user's empty Library. Returns the e-mail address. */
export async function signIn({ premium = false } = {}) {
  const { email } = await callControlServer('/users', { premium });
  const browser = await openSignInBrowser();
  await browser.redirect(await completeSignInPage(browser.pageUrl, email));
  await screen.findByText('No books yet');
  return email;
}
