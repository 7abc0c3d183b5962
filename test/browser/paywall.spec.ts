import { randomUUID } from 'node:crypto';

import { buyPremium, openAsGuest, openSignedIn, resumeApp, signInByMail } from './support/accounts';
import { button, expect, openTab, test } from './support/fixtures';

const plan = (page, name) => page.getByRole('radio', { name });
const premiumStatus = (page) => page.getByText(/^Active until/);

async function openPaywall(page) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Free plan' }).click();
}

/** Presses a button of the dev store's panel, where the newest subscription comes first. */
async function pressOnPanel(page, backend, name) {
  const panel = await page.context().newPage();
  await panel.goto(`http://127.0.0.1:${backend.tools.port}/store`);
  await Promise.all([panel.waitForEvent('load'), button(panel, name).first().click()]);
  await panel.close();
  await resumeApp(page);
}

test.describe('Paywall', { tag: '@premium' }, () => {
  test.afterEach(({ backend }) => backend.tools.store.set({ behaviour: 'approve', region: '' }));

  test("acceptance 11: both plans show the store's localized price and trial", async ({
    newPhone,
    backend,
  }) => {
    const page = await newPhone({ locale: 'es-ES' });
    await openSignedIn(page, backend);
    await openPaywall(page);
    await expect(plan(page, 'Monthly')).toContainText(/5,99\s€ a month.*7-day free trial/);
    await expect(plan(page, 'Yearly')).toContainText(/39,99\s€ a year.*7-day free trial/);
    await plan(page, 'Monthly').click();
    await expect(page.getByText(/Free for 7 days, then 5,99\s€ a month/)).toBeVisible();

    await pressOnPanel(page, backend, 'GB');
    await expect(plan(page, 'Yearly')).toContainText('£34.99 a year');
  });

  for (const [link, expectedText] of [
    ['Terms', 'Premium renews automatically'],
    ['Privacy', 'Your e-mail address'],
  ]) {
    test(`opens ${link} before a purchase`, async ({ page, backend }) => {
      await openSignedIn(page, backend);
      await openPaywall(page);
      await button(page, link).click();
      await expect(page.getByText(expectedText)).toBeVisible();
    });
  }

  test('a purchase gives premium until it expires, and then there is no second trial', async ({
    page,
    backend,
  }) => {
    const user = await openSignedIn(page, backend);
    await openPaywall(page);
    await buyPremium(page);
    await expect(premiumStatus(page)).toBeVisible();
    expect((await user.call('GET', '/account')).body.isPremium).toBe(true);

    await pressOnPanel(page, backend, /^expire$/i);
    await expect(page.getByText(/^Premium ended on/)).toBeVisible();
    await openPaywall(page);
    await expect(plan(page, 'Yearly')).toContainText('No free trial');
    await expect(page.getByText('$39.99 a year, charged today')).toBeVisible();
  });

  test('explains an outage, a cancelled or declined purchase and an empty restore', async ({
    page,
    backend,
  }) => {
    const { store } = backend.tools;
    store.set({ behaviour: 'outage' });
    await openSignedIn(page, backend);
    await openPaywall(page);
    await expect(page.getByRole('alert')).toContainText("The store can't be reached");

    store.set({ behaviour: 'cancel' });
    await button(page, 'Try again').click();
    await button(page, 'Purchase').click();
    await expect(page.getByText('Purchase cancelled')).toBeVisible();

    store.set({ behaviour: 'decline' });
    await button(page, 'Purchase').click();
    await expect(page.getByRole('alert')).toContainText("The store couldn't complete that");
    await button(page, 'Restore').click();
    await expect(page.getByText('no active subscription')).toBeVisible();
  });

  test('a purchase that the server missed is kept, and completes by itself', async ({
    page,
    backend,
  }) => {
    await page.clock.install();
    await openSignedIn(page, backend);
    await openPaywall(page);
    await page.route(`${backend.url}/entitlement`, (route) => route.abort());
    await button(page, 'Purchase').click();
    await expect(page.getByText('Your purchase is safe')).toBeVisible();

    await page.unroute(`${backend.url}/entitlement`);
    await page.clock.fastForward('10:00');
    await expect(premiumStatus(page)).toBeVisible({ timeout: 60_000 });
  });

  test("a guest's import goes on after signing in and paying", async ({ page, backend }) => {
    await openAsGuest(page);
    await openTab(page, 'Library');
    await button(page, 'Import').first().click();
    await expect(page.getByRole('heading', { name: 'Sign in to import books' })).toBeVisible();
    await signInByMail(page, backend, `${randomUUID()}@glosa.example`);
    await expect(page.getByText('Importing EPUBs is part of Premium.')).toBeVisible();

    const [picker] = await Promise.all([page.waitForEvent('filechooser'), buyPremium(page)]);
    expect(await picker.element().getAttribute('accept')).toContain('epub');
  });
});
