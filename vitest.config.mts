import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,src,dev,test}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
});
