import { readFile } from 'node:fs/promises';

import { expect, onTestFinished, test } from 'vitest';

import { listRoutes } from '../../../test/support/routes';
import { startTestApi } from '../../../test/support/test-api';
import { API_DOCS_PATH, renderApiDocs } from '../api-docs/page';
import { ROUTE_SECTIONS } from '../api-docs/routes';

test('the committed API reference matches the schemas', async () => {
  expect(await readFile(API_DOCS_PATH, 'utf8'), 'Run `npm run api-docs`.').toBe(
    await renderApiDocs(),
  );
});

test('the API reference lists exactly the routes that the server registers', async () => {
  const api = await startTestApi();
  onTestFinished(api.stop);
  const documentedRoutes = Object.values(ROUTE_SECTIONS).flatMap(Object.keys);
  expect(documentedRoutes.toSorted()).toEqual(listRoutes(api.context).toSorted());
});
