import { randomUUID } from 'node:crypto';

import { codeMail } from '@glosa/server/auth/pages/code-mail';

import {
  buyPremium,
  enterCode,
  openAsGuest,
  openSignedIn,
  openSignInPage,
  requestCode,
  resumeApp,
} from '../browser/support/accounts';
import { button, closeSheet, openTab, setAirplaneMode } from '../browser/support/fixtures';
import { findSheet, findText, runWithKeyboard, runWithRequestsPending } from './support';

const STORE_PLANS_URL = '**/store/plans';
const FONT_URL = /Literata.*\.ttf/;

export const accountScenarios = {
  async 'sign-in'({ page, backend, capture }) {
    await page.goto('/');
    await capture('welcome', button(page, 'Browse as guest'));

    const popup = await openSignInPage(page);
    await popup.setViewportSize(page.viewportSize());
    await capture('address', button(popup, 'Send me a code'));
    await button(popup, 'Send me a code').click();
    await capture('invalid-address', popup.getByRole('alert'));
    const email = `ana.${randomUUID().slice(0, 4)}@glosa.example`;
    const code = await requestCode(popup, backend, email);
    await capture('code', button(popup, 'Send a new code'));
    await enterCode(popup, '123');
    await popup.getByRole('alert').waitFor();
    await runWithKeyboard(popup, () => capture('invalid-code-keyboard', popup.getByRole('alert')));

    const tab = await page.context().newPage();
    await tab.setContent(codeMail(email, code).html);
    await capture('e-mail', findText(tab, code));
    await tab.goto(`${backend.url}/auth/sign-in`);
    await capture('invalid-link', findText(tab, 'This link doesn’t work'));
  },

  async guest({ page, capture }) {
    await openAsGuest(page);
    await openTab(page, 'Library');
    await capture('library', findText(page, 'No books yet'));
    await openTab(page, 'Settings');
    await capture('settings', findText(page, 'browsing as a guest'));
    await openTab(page, 'Words');
    await capture('words', findText(page, 'No words yet'));
    await button(page, 'Sign in').click();
    await capture('sign-in-prompt', button(page, 'Not now'));

    await page.route(FONT_URL, (route) => route.abort());
    await page.reload();
    await capture('crash', findText(page, 'Something went wrong'));
  },

  async settings({ page, backend, capture }) {
    const user = await openSignedIn(page, backend);
    await openTab(page, 'Settings');
    await capture('synced', findText(page, 'Everything is synced'));
    await button(page, /^Default appearance/).click();
    await capture('appearance', findSheet(page, 'Appearance'));
    await closeSheet(page);

    await button(page, /^About Glosa/).click();
    await capture('about', findText(page, /^Version/));
    await button(page, 'Back').click();
    await button(page, 'Delete account').click();
    await capture('delete-account', button(page, 'Delete everything'));
    await button(page, 'Cancel').click();

    await page.evaluate(() => localStorage.setItem('notifications-refused', 'yes'));
    await setAirplaneMode(page, true);
    await button(page, 'Sync now').click();
    await page.getByRole('switch', { name: 'Review reminder' }).click();
    await capture('offline-reminder-blocked', button(page, 'Open system settings'));

    await setAirplaneMode(page, false);
    await user.call('DELETE', '/auth/session');
    await resumeApp(page);
    await capture('session-expired', findText(page, 'You were signed out'));
  },

  async paywall({ page, backend, capture }) {
    await openSignedIn(page, backend);
    await openTab(page, 'Settings');
    await runWithRequestsPending(page, STORE_PLANS_URL, async () => {
      await button(page, /^Free plan/).click();
      await capture('loading', page.getByRole('progressbar', { name: 'Loading' }));
      await setAirplaneMode(page, true);
    });
    await capture('store-unreachable', button(page, 'Try again'));

    await setAirplaneMode(page, false);
    await button(page, 'Try again').click();
    await capture('plans', button(page, 'Purchase'));
    for (const topic of ['Terms', 'Privacy']) {
      await button(page, topic).click();
      await capture(topic.toLowerCase(), page.getByRole('heading', { name: topic }));
      await button(page, 'Back').click();
    }

    await page.route('**/store/purchase', (route) => route.abort(), { times: 1 });
    await button(page, 'Purchase').click();
    await capture('purchase-failed', page.getByRole('alert'));
    await buyPremium(page);
    await capture('subscribed', findText(page, /^Active until/));
  },
};
