import { defineConfig } from '@playwright/test';

import browserConfig from '../browser/playwright.config';

const VARIANTS = {
  phone: {},
  small: { viewport: { width: 320, height: 568 } },
  tablet: { viewport: { width: 820, height: 1180 } },
  dark: { colorScheme: 'dark' },
  'large-text': { fontScale: 2 },
};

export default defineConfig(browserConfig, {
  projects: [
    ...Object.entries(VARIANTS).map(([name, use]) => ({
      name,
      use,
      default: name === 'phone',
      testMatch: 'scenes.spec.ts',
    })),
    { name: 'readme', use: { deviceScaleFactor: 2 }, default: false, testMatch: 'readme.spec.ts' },
  ],
});
