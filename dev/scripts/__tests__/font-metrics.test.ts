import { readFile } from 'node:fs/promises';

import { expect, test } from 'vitest';

import { measureFonts, METRICS_FILE } from '../font-metrics';

test('the committed metrics are those of the bundled fonts', async () => {
  const isCurrent = (await readFile(METRICS_FILE, 'utf8')) === measureFonts();
  expect(isCurrent, 'Run `npm run font-metrics`.').toBe(true);
});
