import { DAY_MS } from '@glosa/core/time';
import { expect, test } from 'vitest';

import { toastStore } from '@/stores/toast-store';

import { addTestBook } from '../../../../test/support/books';
import { testWord } from '../../../../test/support/words';
import { api, phoneOf, positionAt, sync, twoPhones, unsentOn, wordOn } from './phones';

const catalogBook = async (options) => ({ ...(await addTestBook(api, options)), chapterCount: 2 });

test('words saved between syncs all reach the server', async () => {
  const [a, b] = await twoPhones();
  await a.account.words.save(testWord('olla'));
  await sync(a);
  await a.account.words.save(testWord('jarra'));
  await sync(a, b);
  expect([...b.account.words.all.get().keys()]).toEqual(['olla', 'jarra']);
  expect(unsentOn(a)).toBe(0);
});

test('a phone that turned no page takes the newer position', async () => {
  const [a, b] = await twoPhones();
  const { id } = await catalogBook();
  await b.account.positions.save(positionAt(id, 20));
  await sync(b, a);
  await a.account.positions.save(positionAt(id, 200));
  await sync(a);
  await b.restart();
  await sync(b, a);
  for (const { account } of [a, b])
    expect(account.positions.all.get().get(id).sentenceId).toBe('200');
});

test('a pull does not undo a grade that is still unsent', async () => {
  const [a, b] = await twoPhones();
  await a.account.words.save(testWord('olla'));
  await sync(a, b);
  await b.account.words.edit('olla', { note: 'clay' });
  await sync(b);

  a.network.fateOf = (line) => (line.startsWith('POST /reviews') ? 500 : 'delivered');
  await a.account.words.grade('olla', 'good');
  await a.account.words.save(testWord('jarra'));
  expect(await a.account.sync.now()).toBe(false);
  const graded = { note: 'clay', intervalDays: 1, reviews: [{ grade: 'good' }] };
  expect(wordOn(a, 'olla')).toMatchObject(graded);
  expect(unsentOn(a)).toBe(1);

  a.network.mend();
  await sync(a, b);
  expect(wordOn(b, 'olla')).toMatchObject(graded);
});

test('one lemma saved on two phones becomes one word with both histories and both edits', async () => {
  const [a, b] = await twoPhones();
  const word = testWord('echar de menos');
  for (const phone of [a, b]) {
    phone.network.cut();
    await phone.account.words.save(word);
    await phone.account.words.grade(word.lemma, 'good');
  }
  await a.account.words.edit(word.lemma, { translation: 'to miss', note: '' });
  await b.account.words.edit(word.lemma, { translation: word.translation, note: 'a person' });
  for (const { network } of [a, b]) network.mend();
  await sync(b, a, b);
  expect(wordOn(a, word.lemma)).toEqual(wordOn(b, word.lemma));
  expect(wordOn(a, word.lemma)).toMatchObject({
    translation: 'to miss',
    note: 'a person',
    intervalDays: 3,
  });
});

test('a refused change is taken back, the reader is told, and the rest are sent', async () => {
  const [a, b] = await twoPhones();
  await a.account.library.add(await catalogBook({ title: 'La busca', countries: ['CA'] }));
  await a.account.words.save(testWord('olla'));
  await sync(a, b);
  expect(a.account.library.items.get()).toEqual([]);
  expect(toastStore.get().message).toMatch(/La busca.*not available in your country/);
  expect(wordOn(b, 'olla')).toBeDefined();
});

test('removing a book keeps its words, and can be undone', async () => {
  const [a, b] = await twoPhones();
  const book = await catalogBook();
  await a.account.library.add(book);
  await a.account.words.save(testWord('olla', { libraryItemId: book.id }));
  await sync(a);
  const items = a.account.library.items.get();

  await a.account.library.remove(book.id);
  await sync(a, b);
  expect(b.account.library.items.get()).toEqual([]);
  expect(wordOn(b, 'olla').libraryItemId).toBe(book.id);

  await a.account.library.restore(book.id);
  await sync(a, b);
  expect(b.account.library.items.get()).toEqual(items);
});

test('a sync with nothing new is one small request', async () => {
  const [a] = await twoPhones();
  await a.account.words.save(testWord('olla'));
  await sync(a);
  a.network.log.length = 0;
  await sync(a);
  expect(a.network.log).toMatchObject([{ line: 'GET /sync?since=1' }]);
  expect(a.network.log[0].body.length).toBeLessThan(300);
});

test('a fast clock does not win over a later change from a phone that never saw it', async () => {
  const [fast, right] = await twoPhones();
  await fast.account.words.save(testWord('olla'));
  await sync(fast, right);
  fast.device.clock.advance(400 * DAY_MS);
  await fast.account.words.edit('olla', { note: 'earlier' });
  await fast.account.words.grade('olla', 'good');
  await sync(fast);

  for (const { clock } of [api, fast.device, right.device]) clock.advance(10_000);
  await right.account.words.edit('olla', { note: 'later' });
  await sync(right, fast);
  expect(wordOn(fast, 'olla').note).toBe('later');
  expect((Date.parse(wordOn(fast, 'olla').dueAt) - api.clock.now()) / DAY_MS).toBeCloseTo(1);
  expect((fast.account.sync.clock.now() - api.clock.now()) / DAY_MS).toBeCloseTo(0);
});

test('a slow clock can still alter what it has seen, after a restart too', async () => {
  const [slow, right] = await twoPhones();
  await right.account.words.save(testWord('olla'));
  await right.account.words.edit('olla', { note: 'earlier' });
  await sync(right, slow);
  slow.network.cut();
  slow.device.clock.advance(-400 * DAY_MS);
  await slow.restart();
  await slow.account.words.edit('olla', { note: 'later' });
  slow.network.mend();
  await sync(slow, right);
  expect(wordOn(right, 'olla').note).toBe('later');
});

test('a change that is sent again keeps its time', async () => {
  const [a, b] = await twoPhones();
  a.network.fateOf = () => 'unanswered';
  await a.account.facts.set('level', 'earlier');
  await a.account.sync.now();
  await sync(b);
  await b.account.facts.set('level', 'later');
  await sync(b);
  await a.restart();
  a.network.mend();
  await sync(a);
  expect(a.account.facts.all.get().get('level')).toBe('later');
});

test('a word from a very long sentence is saved and synced', async () => {
  const user = await api.signUp();
  const phone = await phoneOf(user);
  const contextSentence = `${'y más '.repeat(200_000)}olla${' y más'.repeat(200_000)}`;
  expect(await phone.account.words.save(testWord('olla', { contextSentence }))).toBe('saved');
  await sync(phone);
  expect(wordOn(await phoneOf(user), 'olla').contextSentence).toMatch(/^….* olla .*…$/);
});
