import { fileURLToPath } from 'node:url';

import { defineConfig } from '@playwright/test';

import { launchOptions, PHONE } from './support/chromium';

const fromHere = (path) => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  globalSetup: fromHere('support/serve-app.ts'),
  outputDir: fromHere('../../test-results'),
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: { ...PHONE, launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
