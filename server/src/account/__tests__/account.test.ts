import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS } from '@glosa/core/time';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { openLedger } from '../../../../dev/server/store/ledger';
import { addTestBook } from '../../../../test/support/books';
import { dumpRows } from '../../../../test/support/dump';
import { openSignIn } from '../../../../test/support/sign-in';
import { startTestApi } from '../../../../test/support/test-api';
import { seedWords, testWord } from '../../../../test/support/words';
import { enqueueImport } from '../../imports/jobs';
import { storeUpload } from '../../imports/parts';

const store = openLedger();
let api;
beforeAll(async () => (api = await startTestApi({ purchaseVerifier: store.verifier })));
afterAll(() => api.stop());

describe('the reminder', () => {
  async function set(user, time, fromNow) {
    const updatedAt = new Date(api.clock.now() + fromNow).toISOString();
    return (await user.call('PATCH', '/account', { reminder: { time, updatedAt } })).body
      .reminderTime;
  }

  test('keeps the later change, whichever arrives last', async () => {
    const user = await api.signUp();
    await set(user, '08:00', -HOUR_MS);
    expect(await set(user, '21:00', -DAY_MS)).toBe('08:00');
    expect(await set(user, null, 0)).toBeNull();
  });

  test('is not held for ever by a phone whose clock runs ahead', async () => {
    const user = await api.signUp();
    await set(user, '08:00', 365 * DAY_MS);
    expect(await set(user, '21:00', 0)).toBe('21:00');
  });
});

test.each([
  { country: 'Spain' },
  { reminder: { time: '24:00', updatedAt: '2027-01-01T00:00:00Z' } },
])('refuses the change %j', async (change) => {
  expect((await (await api.signUp()).call('PATCH', '/account', change)).status).toBe(400);
});

async function readerWithEverything() {
  const user = await api.signUp();
  const uploadId = randomUUID();
  const book = await addTestBook(api, { ownerId: user.id });
  await seedWords(api, user, [testWord('olla', { grades: ['good'] })]);
  await user.call('POST', '/translate', {
    ...{ text: 'La casa es grande.', kind: 'sentence', from: 'es', to: 'en' },
    ...{ bookId: book.id, timeZone: 'UTC' },
  });
  await user.call('POST', '/entitlement', store.purchase(user.id, 'year'));
  await api.db.Import.create({ id: uploadId, userId: user.id });
  await storeUpload(api.db, uploadId, Buffer.from('a waiting upload'));
  await enqueueImport(api.db, uploadId);
  const { code, enter } = await openSignIn(api).ask(user.email);
  await enter(code === '000000' ? '000001' : '000000');
  return user;
}

test("deleting an account leaves every table as it was before, and others' rows whole", async () => {
  const snapshot = async () =>
    (await dumpRows(api.db)).filter((row) => !/codesPerClient|deleted_accounts/.test(row)).sort();
  await readerWithEverything();
  const before = await snapshot();

  const user = await readerWithEverything();
  const added = (await snapshot()).filter((row) => !before.includes(row));
  expect(added.map((row) => row.match(/\.(\w+):/)[1])).toEqual(
    expect.arrayContaining([
      ...['users', 'sessions', 'sign_in_attempts', 'rate_limits', 'subscriptions'],
      ...['books', 'book_chunks', 'reader_entries', 'reader_revisions', 'usage_counters'],
      ...['sentence_translations', 'imports', 'import_parts', '_private_jobs'],
    ]),
  );

  expect((await user.call('DELETE', '/account')).status).toBe(204);
  expect(await snapshot()).toEqual(before);
  expect((await user.call('GET', '/account')).status).toBe(401);
});

test('only a deleted account is reported as deleted, and its id is not kept', async () => {
  const [gone, staying] = [await api.signUp(), await api.signUp()];
  await gone.call('DELETE', '/account');
  const isDeleted = async (id) =>
    (await api.guest('GET', `/account/deleted?userId=${id}`)).body.deleted;
  const answers = await Promise.all([gone.id, staying.id, randomUUID()].map(isDeleted));
  expect(answers).toEqual([true, false, false]);
  expect((await dumpRows(api.db)).join()).not.toContain(gone.id);
});
