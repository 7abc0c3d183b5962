import { expect, onTestFinished, test } from 'vitest';

import { createTestDatabase } from '../../../test/support/database';
import { startApiProcess, startCommand } from '../../../test/support/processes';
import { createCaller } from '../../../test/support/test-api';

test('the production commands migrate, serve a story and its words, and stop cleanly', async () => {
  const database = await createTestDatabase({ migrated: false });
  onTestFinished(database.drop);
  const environment = { DATABASE_URL: database.url };

  const tooEarly = startCommand('api', environment);
  await tooEarly.logged(/^The database is behind this release: run "npm run migrate" first\.$/);
  expect(await tooEarly.exited).toEqual([1, null]);
  expect(await startCommand('migrate', environment).exited).toEqual([0, null]);

  const worker = startCommand('worker', environment);
  onTestFinished(worker.stop);
  const api = await startApiProcess(environment);
  onTestFinished(api.stop);
  const call = createCaller(api.url);

  await expect
    .poll(async () => (await call('GET', '/books/el-gato-con-botas')).status, { timeout: 60_000 })
    .toBe(200);
  const word = await call('POST', '/translate', {
    text: 'Casas,',
    kind: 'word',
    from: 'es',
    to: 'en',
  });
  expect(word.body).toMatchObject({
    lemma: 'casa',
    pos: 'noun',
    translated: expect.stringContaining('houses'),
  });

  await Promise.all([api.stop(), worker.stop()]);
  expect([await api.exited, await worker.exited]).toEqual([
    [0, null],
    [0, null],
  ]);
}, 180_000);
