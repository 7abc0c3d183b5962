import { afterAll, expect, test } from 'vitest';

import { addTestBook } from '../support/books';
import { takeSnapshot } from '../support/memory-device';
import { sessionOf, startPhone } from '../support/phone';
import { readGlosses, readSentences, waitForDownload } from '../support/sample-account';
import { startTestApi } from '../support/test-api';
import { seedWords, testWord } from '../support/words';

const CHAPTERS = ['La casa.', 'La mesa.', 'La puerta.', 'La luna.'];

const api = await startTestApi();
afterAll(api.stop);

async function startSyncedPhone(user) {
  const phone = await startPhone({ apiUrl: api.url, session: await sessionOf(user) });
  await phone.account.sync.now();
  return phone;
}

/** Resolves to the disk after each write of `operation`: every state in which a kill can leave it. */
async function recordCrashPoints(phone, operation) {
  const { disk } = phone.device;
  const snapshots = [];
  disk.onWrite = () => snapshots.push(takeSnapshot(disk));
  await operation();
  phone.stop();
  expect(snapshots.length).toBeGreaterThan(2);
  return snapshots;
}

/** Relaunches from `snapshot`, waits for the download, and resolves to the account offline. */
async function resumeDownload(snapshot, bookId, part) {
  const phone = await startPhone({ snapshot, apiUrl: api.url });
  await waitForDownload(phone.account, bookId, part);
  phone.stop();
  return (await startPhone({ snapshot: takeSnapshot(phone.device.disk) })).account;
}

async function downloadBook({ account }, outline) {
  await account.library.add({ ...outline, chapterCount: CHAPTERS.length });
  await waitForDownload(account, outline.id, 'text');
}

test("an app killed at any point of a book's download finishes it at the next launch", async () => {
  const book = await addTestBook(api, { chapters: CHAPTERS });
  const phone = await startSyncedPhone(await api.signUp());

  for (const snapshot of await recordCrashPoints(phone, () => downloadBook(phone, book))) {
    const account = await resumeDownload(snapshot, book.id, 'text');
    const texts = (await readSentences(account, book.id)).map(({ text }) => text);
    expect(texts).toEqual(expect.arrayContaining(CHAPTERS));
  }
});

test("an app killed at any point of a glossary's download finishes it at the next launch", async () => {
  const book = await addTestBook(api, { chapters: CHAPTERS });
  const phone = await startSyncedPhone(await api.signUp());
  await downloadBook(phone, book);
  const snapshots = await recordCrashPoints(phone, async () => {
    await phone.account.downloads.start(book.id, 'translations');
    await waitForDownload(phone.account, book.id, 'translations');
  });

  for (const snapshot of snapshots) {
    const account = await resumeDownload(snapshot, book.id, 'translations');
    const lastSentence = (await readSentences(account, book.id)).at(-1);
    expect(await readGlosses(account, book.id, lastSentence)).toEqual(['the', 'moon']);
  }
});

test('an app killed at any point of a sync neither loses nor duplicates a change', async () => {
  const user = await api.signUp({ premium: true });
  const phone = await startSyncedPhone(user);
  const { words, sync } = phone.account;
  await seedWords(api, user, 60);
  await words.save(testWord('olla'));
  await words.grade('olla', 'good');

  for (const snapshot of await recordCrashPoints(phone, sync.now)) {
    const { account } = await startPhone({ snapshot, apiUrl: api.url });
    await account.words.load();
    await account.sync.now();
    expect(account.words.all.get().size).toBe(61);
    expect(account.words.all.get().get('olla').reviews).toHaveLength(1);
  }
});
