import { expect, test, vi } from 'vitest';

import { STORAGE_MB } from '../../../../plugins/with-storage-size';
import { addTestBook } from '../../../../test/support/books';
import { seedWords, testWord } from '../../../../test/support/words';
import { api, dataOn, phoneOf, positionAt, sync, twoPhones, unsentOn, wordOn } from './phones';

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

test("10,000 words fit Android's storage, and cost launch, save and grade nothing", async () => {
  const user = await api.signUp({ premium: true });
  const typical = { contextSentence: 'ñandú '.repeat(40), grades: Array(10).fill('hard') };
  const words = Array.from({ length: 10_000 }, (_, index) => testWord(`palabra${index}`, typical));
  await seedWords(api, user, words);
  const phone = await phoneOf(user);

  const sizes = [...phone.device.disk.rows].map((row) => Buffer.byteLength(row.join('')));
  expect(Math.max(...sizes)).toBeLessThan(64 * KB);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan((STORAGE_MB / 3) * KB * KB);

  const reads = vi.spyOn(phone.device.storage, 'getItem');
  await phone.restart();
  await phone.account.sync.now();
  expect(reads.mock.calls.filter(([key]) => key.includes('/words/'))).toEqual([]);
  await phone.account.words.load();
  expect(phone.account.words.all.get().size).toBe(10_000);

  const writes = vi.spyOn(phone.device.storage, 'multiSet');
  const untouched = wordOn(phone, 'palabra1');
  await phone.account.words.save(testWord('olla'));
  await phone.account.words.grade('palabra0', 'good');
  expect(unsentOn(phone)).toBe(2);
  expect(JSON.stringify(writes.mock.calls).length).toBeLessThan(3 * KB);
  expect(wordOn(phone, 'palabra1')).toBe(untouched);
}, 180_000);
