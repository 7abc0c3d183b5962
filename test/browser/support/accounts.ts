import { button, expect } from './fixtures';

const tabsShown = (page) =>
  expect(page.getByRole('tab', { name: 'Settings' })).toBeVisible({ timeout: 60_000 });

export async function openAsGuest(page) {
  await page.goto('/');
  await button(page, 'Browse as guest').click({ timeout: 60_000 });
  await tabsShown(page);
}

/** Runs in the page, and leaves what a finished sign-in leaves. */
async function storeSession({ token, user }) {
  const encode = (data) => JSON.stringify({ v: 1, data });
  localStorage.setItem('session-token', encode({ userId: user.id, token }));
  const opening = indexedDB.open('glosa-records');
  opening.onupgradeneeded = () => opening.result.createObjectStore('records');
  await new Promise((resolve) => (opening.onsuccess = resolve));
  const writing = opening.result.transaction('records', 'readwrite');
  writing.objectStore('records').put(encode({ mode: 'signed-in', user }), 'session');
  await new Promise((resolve) => (writing.oncomplete = resolve));
}

/** Launches the app signed in, to a new account or to `user`, one from `backend.signUp()`. */
export async function openSignedIn(page, backend, { user = undefined, ...traits } = {}) {
  const account = user ?? (await backend.signUp(traits));
  const { body } = await account.call('GET', '/account');
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html' }), {
    times: 1,
  });
  await page.goto('/blank');
  await page.evaluate(storeSession, { token: account.token, user: body });
  await page.goto('/');
  await tabsShown(page);
  return account;
}

/** Presses the sign-in button on show, and gives the window of the server's page. */
export async function openSignInPage(page, label = 'Continue with sign-in') {
  const [popup] = await Promise.all([
    page.waitForEvent('popup', { timeout: 60_000 }),
    button(page, label).click({ timeout: 60_000 }),
  ]);
  return popup;
}

export async function requestCode(popup, backend, email) {
  await popup.getByLabel('E-mail address').fill(email);
  await button(popup, 'Send me a code').click();
  await expect(popup.getByLabel('Code')).toBeVisible();
  return backend.tools.inbox.lastCodeFor(email.trim().toLowerCase());
}

export async function enterCode(popup, code) {
  await popup.getByLabel('Code').fill(code);
  await button(popup, 'Sign in').click();
}

/** Signs in through real mail, from Welcome or from the prompt that a guest gets. */
export async function signInByMail(page, backend, email) {
  if (page.url() === 'about:blank') await page.goto('/');
  const popup = await openSignInPage(page);
  await enterCode(popup, await requestCode(popup, backend, email));
  await expect(button(page, 'Continue with sign-in')).toBeHidden({ timeout: 60_000 });
}

/** Buys the preselected plan on the open Paywall. */
export async function buyPremium(page) {
  await button(page, 'Purchase').click();
  await expect(button(page, 'Restore')).toBeHidden();
}

/** As when the reader comes back from another app. */
export const resumeApp = (page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
