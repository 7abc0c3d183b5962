import { describe, expect, test, vi } from 'vitest';

import { STORAGE_MB } from '../../../../plugins/with-storage-size';
import { addTestBook } from '../../../../test/support/books';
import { takeSnapshot } from '../../../../test/support/memory-device';
import { startPhone } from '../../../../test/support/phone';
import { seedWords, testWord } from '../../../../test/support/words';
import { api, dataOn, phoneOf, positionAt, sync, twoPhones, wordOn } from './phones';

const KB = 1024;

test('a full phone refuses a change, shows none of it, and recovers', async () => {
  const [a, b] = await twoPhones();
  await a.account.words.save(testWord('olla'));
  await sync(a);
  a.device.disk.full = true;
  await b.account.words.save(testWord('taza'));
  await sync(b);
  const before = await dataOn(a);

  await expect(a.account.words.save(testWord('jarra'))).rejects.toThrow('full');
  await expect(a.account.words.grade('olla', 'good')).rejects.toThrow('full');
  await expect(a.account.positions.save(positionAt('libro', 3))).rejects.toThrow('full');
  expect(await a.account.sync.now()).toBe(false);
  expect(await dataOn(a)).toEqual(before);

  a.device.disk.full = false;
  await a.account.words.save(testWord('jarra'));
  await sync(a);
  expect([...a.account.words.all.get().keys()].sort()).toEqual(['jarra', 'olla', 'taza']);
});

test('a full phone still launches and sends its unsent changes', async () => {
  const [phone, otherPhone] = await twoPhones();
  phone.network.cut();
  await phone.account.words.save(testWord('olla'));
  phone.device.disk.full = true;
  await phone.restart();
  phone.network.mend();
  await phone.account.sync.now();
  await sync(otherPhone);
  expect(wordOn(otherPhone, 'olla')).toBeDefined();
});

test.each([
  ['cut short', (text) => text.slice(0, -9)],
  ['of the wrong shape', () => '{"v":1,"data":[{"lemma":7}]}'],
])('nothing is lost when any one row is %s', async (_, damage) => {
  const [phone, , user] = await twoPhones({ premium: true });
  const book = { ...(await addTestBook(api)), chapterCount: 2 };
  await seedWords(api, user, 60);
  await phone.account.library.add(book);
  await phone.account.positions.save(positionAt(book.id, 3));
  await phone.account.facts.set('known:casa', true);
  await sync(phone);
  phone.network.fateOf = (line) => (line.startsWith('PUT /words') ? 500 : 'delivered');
  await phone.account.words.save(testWord('olla'));
  const whole = await dataOn(phone);
  const { rows } = phone.device.disk;
  const sound = [...rows].filter(([key]) => /\/(synced|unsent)\//.test(key));
  expect(sound).toHaveLength(9);

  for (const [key, text] of sound) {
    phone.stop();
    for (const row of sound) rows.set(...row);
    rows.set(key, damage(text));
    await phone.restart();
    await dataOn(phone);
    await phone.account.sync.now();
    await phone.restart();
    expect(await dataOn(phone), key).toEqual(whole);
  }
});

test('offline, a damaged row leaves the other words usable', async () => {
  const [phone, , user] = await twoPhones();
  await seedWords(api, user, 30);
  await sync(phone);
  phone.network.cut();
  phone.device.disk.rows.set(`accounts/${user.id}/synced/words/0`, '{');
  await phone.restart();
  await phone.account.words.grade('palabra29', 'good');
  expect(wordOn(phone, 'palabra29').intervalDays).toBe(1);
});

describe('with 10,000 words', { timeout: 180_000 }, () => {
  let snapshot;

  async function createSnapshot() {
    const user = await api.signUp({ premium: true });
    const fields = { contextSentence: 'ñandú '.repeat(40), grades: Array(10).fill('hard') };
    const words = Array.from({ length: 10_000 }, (_, index) => testWord(`palabra${index}`, fields));
    await seedWords(api, user, words);
    const phone = await phoneOf(user);
    expect(phone.account.words.all.get().size).toBe(10_000);
    return takeSnapshot(phone.device.disk);
  }

  async function startLargePhone() {
    snapshot ??= await createSnapshot();
    return startPhone({ snapshot });
  }

  test("storage stays well within Android's row and total limits", async () => {
    const { device } = await startLargePhone();
    const rowSizes = [...device.disk.rows].map((row) => Buffer.byteLength(row.join('')));
    expect(Math.max(...rowSizes)).toBeLessThan(64 * KB);
    expect(rowSizes.reduce((sum, size) => sum + size)).toBeLessThan((STORAGE_MB / 3) * KB * KB);
  });

  test('starting the services, syncing and saving read no word rows', async () => {
    const phone = await startLargePhone();
    const readRow = vi.spyOn(phone.device.disk.rows, 'get');
    phone.device.apiUrl = api.url;
    await phone.restart();
    await phone.account.sync.now();
    expect(await phone.account.words.save(testWord('olla'))).toBe('saved');
    expect(readRow).toHaveBeenCalled();
    expect(readRow.mock.calls.filter(([key]) => key.includes('/words/'))).toEqual([]);
  });

  test('a word saved before the rows have loaded is listed with them', async () => {
    const { words } = (await startLargePhone()).account;
    await Promise.all([words.load(), words.save(testWord('olla'))]);
    expect(words.all.get().size).toBe(10_001);
  });

  test('a save and a grade write only their own changes', async () => {
    const { account, device } = await startLargePhone();
    const multiSet = vi.spyOn(device.storage, 'multiSet');
    await account.words.save(testWord('olla'));
    await account.words.grade('palabra0', 'good');
    expect(multiSet).toHaveBeenCalledTimes(2);
    expect(JSON.stringify(multiSet.mock.calls).length).toBeLessThan(3 * KB);
  });

  test('a grade recomputes no other word', async () => {
    const phone = await startLargePhone();
    await phone.account.words.load();
    const otherWord = wordOn(phone, 'palabra1');
    await phone.account.words.grade('palabra0', 'good');
    expect(wordOn(phone, 'palabra1')).toBe(otherWord);
  });
});
