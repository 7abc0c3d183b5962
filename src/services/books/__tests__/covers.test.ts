import { expect, onTestFinished, test } from 'vitest';

import { buildEpub, PNG, uploadEpub } from '../../../../test/support/epub';
import { sessionOf, startPhone } from '../../../../test/support/phone';
import { startTestApi } from '../../../../test/support/test-api';

test("an import's cover is kept for offline use, and erased with the account", async () => {
  const backend = await startTestApi();
  onTestFinished(backend.stop);
  await backend.startWorker();
  const user = await backend.signUp({ premium: true });
  await uploadEpub(user, buildEpub({ cover: PNG }));
  await backend.jobsDone();
  const [{ id, coverUrl }] = (await user.call('GET', '/library')).body.items;

  const phone = await startPhone({ apiUrl: backend.url, session: await sessionOf(user) });
  const covers = () =>
    [...phone.device.disk.files.keys()].filter((path) => path.includes('/covers/'));
  await expect.poll(covers, { timeout: 30_000 }).toHaveLength(1);

  phone.device.apiUrl = 'offline://';
  await phone.restart();
  expect(await phone.account.books.covers.load(id, coverUrl)).toBe(
    `data:image/png;base64,${PNG.toString('base64')}`,
  );
  await phone.account.eraseLocalData();
  expect(covers()).toEqual([]);
});
