import { expect, test } from '@jest/globals';

import devConfig from '../../dev/app.config';
import { findButton, loadEntry, renderApp } from './support/app';
import { openStoryAsGuest, tapWord } from './support/reader';
import { openSignInBrowser } from './support/sign-in';

// The control server substitutes for Metro and for the dev store, which these tests do not need.
const controlUrl = new URL(process.env.CONTROL_URL);
globalThis.GLOSA_PORTS = { tools: controlUrl.port };
process.env.EXPO_PUBLIC_API_PORT = new URL(process.env.API_URL).port;

const App = loadEntry('dev/index', {
  executionEnvironment: 'storeClient',
  expoConfig: { ...devConfig, hostUri: controlUrl.host },
  expoGoConfig: { developer: { tool: 'expo-cli' } },
});

test('the dev entry finds the API on the host that served its bundle', async () => {
  renderApp(App);
  await openStoryAsGuest();
  await tapWord();
  expect(await findButton('morning')).toBeOnTheScreen();
});

test("the sign-in page redirects to Expo Go's scheme", async () => {
  renderApp(App);
  const browser = await openSignInBrowser();
  await browser.dismiss();
  const redirectUri = new URL(browser.pageUrl).searchParams.get('redirect_uri');
  expect(redirectUri).toBe(`exp://${controlUrl.host}/--/sign-in`);
});
