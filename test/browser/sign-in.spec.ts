import { randomUUID } from 'node:crypto';

import {
  enterCode,
  openSignedIn,
  openSignInPage,
  requestCode,
  resumeApp,
} from './support/accounts';
import { button, expect, openTab, setAirplaneMode, test } from './support/fixtures';

const newAddress = () => `${randomUUID()}@glosa.example`;

test.describe('Sign-in', { tag: '@accounts' }, () => {
  test('Welcome glosses the word that is tapped', async ({ page }) => {
    await page.goto('/');
    await button(page, 'de: of').click();
    await expect(page.getByText('of', { exact: true })).toBeVisible();
    await expect(page.getByText('place', { exact: true })).toBeHidden();
  });

  test('a mailed code leads to the Library, and the app then launches offline', async ({
    page,
    backend,
  }) => {
    const email = newAddress();
    await page.goto('/');
    const popup = await openSignInPage(page);
    const first = await requestCode(popup, backend, ` ${email.toUpperCase()} `);
    await enterCode(popup, first === '000000' ? '000001' : '000000');
    await expect(popup.getByRole('alert')).toContainText('4 tries left');

    await button(popup, 'Send a new code').click();
    await expect(popup.getByRole('heading')).toHaveText('A new code is on its way');
    await popup.reload();
    await enterCode(popup, [...backend.tools.inbox.lastCodeFor(email)].join(' '));
    await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible({ timeout: 60_000 });

    await setAirplaneMode(page, true);
    await page.reload();
    await openTab(page, 'Settings');
    await expect(page.getByText(email)).toBeVisible();
  });

  test('closing the page is no error, and a failure offers a retry', async ({ page, backend }) => {
    await page.goto('/');
    await (await openSignInPage(page)).close();
    await expect(button(page, 'Continue with sign-in')).toHaveAttribute('aria-busy', 'false');
    await expect(page.getByRole('alert')).toBeHidden();

    await setAirplaneMode(page, true);
    await (await openSignInPage(page)).close();
    await expect(page.getByRole('alert')).toContainText("Glosa can't be reached");

    await setAirplaneMode(page, false);
    const popup = await openSignInPage(page, 'Try again');
    await enterCode(popup, await requestCode(popup, backend, newAddress()));
    await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible({ timeout: 60_000 });
  });

  test('a 401 leads to Welcome with the banner', async ({ page, backend }) => {
    const user = await openSignedIn(page, backend);
    await user.call('DELETE', '/auth/session');
    await resumeApp(page);
    await expect(page.getByRole('alert')).toContainText('You were signed out');
    await expect(button(page, 'Try again')).toBeVisible();
  });
});
