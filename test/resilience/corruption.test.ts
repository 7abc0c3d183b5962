import { afterAll, describe, expect, test } from 'vitest';

import { takeSnapshot, UNREADABLE } from '../support/memory-device';
import { sessionOf, startPhone } from '../support/phone';
import { createSampleAccount, readPhoneState } from '../support/sample-account';
import { openSignIn } from '../support/sign-in';
import { testWord } from '../support/words';

const SESSION_RECORDS = [
  { area: 'rows', key: 'session' },
  { area: 'secrets', key: 'session-token' },
];

const { api, synced, unsent } = await createSampleAccount();
afterAll(api.stop);

/** Returns the storage area ("rows", "files" or "secrets") and key of each record. */
function listRecords(snapshot) {
  return Object.entries(snapshot).flatMap(([area, values]) =>
    Object.keys(values).map((key) => ({ area, key })),
  );
}

describe.each([
  ['truncated', (text) => text.slice(0, text.length / 2)],
  ['of the wrong shape', () => '{"v":1,"data":[{"lemma":7}]}'],
  ['unreadable', () => UNREADABLE],
])('a record on the phone that is %s', (_description, corruptValue) => {
  function corruptRecord(snapshot, { area, key }) {
    return { ...snapshot, [area]: { ...snapshot[area], [key]: corruptValue(snapshot[area][key]) } };
  }

  test('is recovered silently', async () => {
    const records = listRecords(synced.snapshot).filter(({ key }) => !key.startsWith('session'));
    expect(records.length).toBeGreaterThan(20);
    for (const record of records) {
      const snapshot = corruptRecord(synced.snapshot, record);
      const phone = await startPhone({ snapshot, apiUrl: api.url });
      await Promise.all([phone.account.words.load(), phone.account.facts.load()]);
      await phone.account.sync.now();
      expect.soft(await readPhoneState(phone.services), record.key).toEqual(synced.state);
      expect.soft(phone.device.errors, record.key).toEqual([]);
      phone.stop();
    }
  });

  test('loses no unsent change', async () => {
    const records = listRecords(unsent.snapshot).filter(({ key }) => key.includes('/unsent'));
    expect(records).not.toEqual([]);
    for (const record of records) {
      const phone = await startPhone({ snapshot: corruptRecord(unsent.snapshot, record) });
      expect.soft(await readPhoneState(phone.services), record.key).toEqual(unsent.state);
    }
  });

  test.each(SESSION_RECORDS)(
    'in $key requires a new sign-in, and keeps the data',
    async (record) => {
      const user = await api.signUp();
      const offlinePhone = await startPhone({ session: await sessionOf(user) });
      await offlinePhone.account.words.save(testWord('olla'));

      const { services } = await startPhone({
        snapshot: corruptRecord(takeSnapshot(offlinePhone.device.disk), record),
        apiUrl: api.url,
        signInBrowser: { authorize: () => openSignIn(api).grantFor(user.email) },
      });
      expect(services.session.state.get()).toEqual({ mode: 'signed-out', expired: true });
      await services.session.signIn();
      await (await services.currentAccount()).sync.now();
      expect(await api.db.ReaderEntry.count({ where: { userId: user.id, key: 'olla' } })).toBe(1);
    },
  );
});

describe('a corrupt row on the server', () => {
  async function corruptSyncedWord() {
    const owner = await api.signUp();
    const options = { apiUrl: api.url, session: await sessionOf(owner) };
    const { account } = await startPhone(options);
    await account.words.save(testWord('olla'));
    await account.words.grade('olla', 'good');
    await account.sync.now();
    await api.db.ReaderEntry.update({ entry: { lemma: 7 } }, { where: { userId: owner.id } });
    return { owner, account, options };
  }

  test('is rebuilt by the phone that next changes it', async () => {
    const { owner, account } = await corruptSyncedWord();
    await account.words.grade('olla', 'easy');
    expect(await account.sync.now()).toBe(true);
    expect((await owner.call('GET', '/sync')).body.words).toMatchObject([
      { lemma: 'olla', reviews: [{ grade: 'good' }, { grade: 'easy' }] },
    ]);
  });

  test('reaches a new phone after the old phone has synced', async () => {
    const { account, options } = await corruptSyncedWord();
    const { account: newAccount } = await startPhone(options);
    for (const { sync } of [newAccount, account, newAccount]) await sync.now();
    expect(newAccount.words.all.get().get('olla')).toMatchObject({ reviews: [{ grade: 'good' }] });
  });
});
