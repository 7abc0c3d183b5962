import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';

import { DAY_MS } from '@glosa/core/time';
import { importJobs } from '@glosa/server/imports/jobs';
import { runJobs } from '@glosa/server/jobs/runner';

import { storedSession } from '@/db/session';
import { startServices } from '@/services/compose';

import { addTestBook } from './books';
import { buildEpub, PNG, uploadEpub } from './epub';
import { createMemoryDevice, takeSnapshot } from './memory-device';
import { startTestApi } from './test-api';
import { waitUntil } from './wait-until';
import { testWord } from './words';

export const CATALOG_BOOK_ID = 'la-casa';
export const IMPORTED_BOOK_ID = '7c1d2e3f-4a5b-4c6d-8e7f-901234567890';

export function waitForDownload({ downloads }, bookId, part) {
  return waitUntil(() => downloads.state(bookId, part).get().status === 'stored');
}

export async function readSentences({ books }, bookId) {
  const outline = await books.outline(bookId);
  const chunks = await Promise.all(outline.chunks.map((_, index) => books.chunk(outline, index)));
  return chunks.flat().flatMap((block) => block.sentences);
}

/** Resolves to the bubble of each word in `sentence`: its translation, or else its kind. */
export async function readGlosses({ translations }, bookId, sentence) {
  const glosses = sentence.tokens.map((_, token) =>
    translations.gloss(bookId, { sentence, token }),
  );
  return (await Promise.all(glosses)).map(({ text, kind }) => text ?? kind);
}

async function readBook(account, { id, coverUrl }) {
  const sentences = await readSentences(account, id);
  const sentence = sentences.at(-1);
  const { translated } = await account.translations.translateSentence({ bookId: id, sentence });
  return {
    cover: coverUrl && (await account.books.covers.load(id, coverUrl)),
    sentences: Object.fromEntries(sentences.map(({ id, text }) => [id, text])),
    lastSentence: { translated, glosses: await readGlosses(account, id, sentence) },
  };
}

/** Reads everything that the app shows of the sample account. Online, this fills the caches. */
export async function readPhoneState(services) {
  const account = services.account.get();
  const { library, positions, words, facts, catalog, translations } = account;
  await Promise.all([words.load(), facts.load(), catalog.refresh()]);
  return {
    user: account.user.get(),
    appearance: services.appearance.settings.get(),
    catalog: catalog.listing.get()?.books.map(({ title }) => title),
    library: library.items.get(),
    books: await Promise.all(library.items.get().map((item) => readBook(account, item))),
    positions: Object.fromEntries(positions.all.get()),
    words: Object.fromEntries(words.all.get()),
    facts: Object.fromEntries(facts.all.get()),
    gerund: (await translations.conjugate('dormir')).gerund,
  };
}

async function populateServer(api) {
  const user = await api.signUp();
  await user.call('POST', '/entitlement', { proof: 'sample-proof' });
  const chapters = ['La casa es grande.', 'La mesa cojea. El gato duerme.'];
  await addTestBook(api, { id: CATALOG_BOOK_ID, chapters, countries: ['US'] });
  await user.call('POST', '/library', { id: CATALOG_BOOK_ID, updatedAt: new Date().toISOString() });

  const pages = { 'uno.xhtml': '<p>Un molinero vivía con su hija en una casa. Era muy pobre.</p>' };
  await uploadEpub(user, buildEpub({ pages, cover: PNG }), { id: IMPORTED_BOOK_ID });
  const runner = await runJobs(api.context, [importJobs(api.context)]);
  await api.jobsDone();
  await runner.stop();
  return user;
}

function createPosition(libraryItemId, offset) {
  return { libraryItemId, chapterIndex: 0, sentenceId: '0', offset, percent: 10 };
}

async function makeSyncedChanges(services) {
  const account = services.account.get();
  const { words, positions, tutor, downloads, sync } = account;
  await services.appearance.change({ theme: 'sepia', fontSize: 24 });
  for (const lemma of ['olla', 'cigüeña', 'taza']) await words.save(testWord(lemma));
  await words.edit('olla', { translation: 'cooking pot', note: "A note with 'quotes'\nand \\ $1" });
  await words.grade('olla', 'good');
  await words.undoGrade('olla', await words.grade('olla', 'again'));
  await words.remove('taza');
  await positions.save(createPosition(CATALOG_BOOK_ID, 3));
  await tutor.markKnown('casa', 0);
  assert.ok(await sync.now(), 'The sample account failed to sync.');

  await downloads.start(IMPORTED_BOOK_ID, 'translations');
  await waitForDownload(account, IMPORTED_BOOK_ID, 'translations');
  for (const id of [CATALOG_BOOK_ID, IMPORTED_BOOK_ID]) await waitForDownload(account, id, 'text');
}

async function makeUnsentChanges(services) {
  const { words, positions, profile } = services.account.get();
  await words.save(testWord('jarra'));
  await words.grade('cigüeña', 'easy');
  await positions.save(createPosition(IMPORTED_BOOK_ID, 5));
  await profile.setReminder('08:30');
}

/** Launches the app, calls `makeChanges`, and resolves to the resulting state and disk snapshot. */
async function recordPhone(device, makeChanges) {
  const services = await startServices(device);
  await makeChanges(services);
  const state = await readPhoneState(services);
  services.account.get().close();
  // Cache writes are not awaited, and settle within the current macrotask.
  await setTimeout(0);
  return { state, snapshot: takeSnapshot(device.disk) };
}

/**
 * Starts a test API with one account that has every kind of stored data. `synced` is its phone with
 * an empty outbox, and `unsent` is the same phone after further changes made offline.
 */
export async function createSampleAccount() {
  const purchase = { subscriptionId: 'sample', expiresAt: new Date(Date.now() + 30 * DAY_MS) };
  const api = await startTestApi({ purchaseVerifier: { verify: async () => purchase } });
  const user = await populateServer(api);

  const device = createMemoryDevice({ apiUrl: api.url });
  const { body: profile } = await user.call('GET', '/account');
  await storedSession(device).write({ mode: 'signed-in', token: user.token, user: profile });
  const synced = await recordPhone(device, makeSyncedChanges);
  const unsent = await recordPhone(
    createMemoryDevice({ snapshot: synced.snapshot }),
    makeUnsentChanges,
  );
  return { api, user, synced, unsent };
}
