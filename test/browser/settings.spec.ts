import { randomUUID } from 'node:crypto';

import { seedWords } from '../support/words';
import { openAsGuest, openSignedIn, resumeApp, signInByMail } from './support/accounts';
import { button, expect, openTab, setAirplaneMode, test } from './support/fixtures';

const reminder = (page) => page.getByRole('switch', { name: 'Review reminder' });

const storedKeys = (page) =>
  page.evaluate(async () => {
    const result = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open('glosa-records'));
    return (
      await result(database.transaction('records').objectStore('records').getAllKeys())
    ).join();
  });

test.describe('Settings', { tag: '@accounts' }, () => {
  test('shows the account, plan, country and default appearance', async ({ newPhone, backend }) => {
    const page = await newPhone({ locale: 'es-MX' });
    const user = await openSignedIn(page, backend);
    await openTab(page, 'Settings');
    for (const text of [user.email, 'Everything is synced', 'Free plan', 'Mexico']) {
      await expect(page.getByText(text)).toBeVisible();
    }

    await page.getByRole('button', { name: 'Default appearance' }).click();
    await page.getByRole('radio', { name: 'Sepia' }).click();
    await expect(page.getByText(/pt · Sepia/)).toBeAttached();
  });

  test('a reminder set offline rings, and follows the account to a second phone', async ({
    page,
    newPhone,
    backend,
  }) => {
    await page.clock.install();
    const user = await openSignedIn(page, backend);
    await openTab(page, 'Settings');
    await setAirplaneMode(page, true);
    await reminder(page).click();
    await button(page, 'Increase hour').click();
    await expect(page.getByText(/Every day at 8:00\sPM/)).toBeVisible();
    await setAirplaneMode(page, false);
    await expect
      .poll(async () => (await user.call('GET', '/account')).body.reminderTime)
      .toBe('20:00');

    await page.clock.setFixedTime(await page.evaluate(() => new Date().setHours(20, 0)));
    await page.clock.fastForward('01:00');
    await expect(page.getByRole('status', { name: 'Notification' })).toContainText(
      'Time to review',
    );

    const second = await newPhone();
    await openSignedIn(second, backend, { user });
    await openTab(second, 'Settings');
    await expect(second.getByText(/Every day at 8:00\sPM/)).toBeVisible();
  });

  test("a guest's reminder is set after sign-in, and a refusal is explained", async ({
    page,
    backend,
  }) => {
    await openAsGuest(page);
    await page.evaluate(() => localStorage.setItem('notifications-refused', 'yes'));
    await openTab(page, 'Settings');
    await reminder(page).click();
    await button(page, 'Not now').click();
    await expect(reminder(page)).not.toBeChecked();

    await reminder(page).click();
    await expect(page.getByRole('heading', { name: 'Sign in to save words' })).toBeVisible();
    await signInByMail(page, backend, `${randomUUID()}@glosa.example`);
    await expect(reminder(page)).toBeChecked();
    await expect(page.getByRole('alert')).toContainText('Notifications are off');

    await button(page, 'Open system settings').click();
    await resumeApp(page);
    await expect(page.getByRole('alert')).toBeHidden();
  });

  test('signing out revokes the token', async ({ page, backend }) => {
    const user = await openSignedIn(page, backend);
    await openTab(page, 'Settings');
    await button(page, 'Sign out').click();
    await expect(button(page, 'Browse as guest')).toBeVisible();
    await expect.poll(async () => (await user.call('GET', '/account')).status).toBe(401);
    await expect(page.getByText('You were signed out')).toBeHidden();
  });

  test('deleting the account asks first, then leaves nothing', async ({ page, backend }) => {
    const user = await backend.signUp({ premium: true });
    await seedWords(backend, user, 3);
    await openSignedIn(page, backend, { user });
    await expect.poll(() => storedKeys(page)).toContain(user.id);
    await openTab(page, 'Settings');
    await button(page, 'Delete account').click();
    await expect(page.getByText(/can't be undone.*go on charging/s)).toBeVisible();
    await button(page, 'Cancel').click();
    expect((await user.call('GET', '/account')).status).toBe(200);

    await button(page, 'Delete account').click();
    await button(page, 'Delete everything').click();
    await expect(page.getByText('Your account has been deleted.')).toBeVisible();
    await expect(button(page, 'Browse as guest')).toBeVisible();
    expect(await storedKeys(page)).not.toContain(user.id);
    expect(await backend.db.User.findByPk(user.id)).toBeNull();
  });
});
