import { afterAll, beforeAll, expect, test } from 'vitest';

import { addTestBook } from '../../../../test/support/books';
import { startTestApi } from '../../../../test/support/test-api';
import { createShelfPhone, noConnection } from './shelf-phone';

let backend;
beforeAll(async () => void (backend = await startTestApi()));
afterAll(() => backend.stop());

async function read(books, id, index = 0) {
  return (await books.chunk(await books.outline(id), index)).at(-1).text;
}

test("a guest's first chapter stays readable offline after a restart", async () => {
  const { id } = await addTestBook(backend, { chapters: ['El gato duerme.', 'La mesa cojea.'] });
  const phone = createShelfPhone(backend);
  await read(phone.launch().books, id);
  phone.intercept = noConnection;
  const { books } = phone.launch();
  expect(await read(books, id)).toBe('El gato duerme.');
  await expect(read(books, id, 1)).rejects.toMatchObject({ code: 'offline' });
});

test('a chunk asked for twice is fetched once, and a failed one is tried again', async () => {
  const outline = await addTestBook(backend, { chapters: ['El gato duerme.'] });
  const phone = createShelfPhone(backend);
  const { books } = phone.launch();
  phone.intercept = noConnection;
  await expect(books.chunk(outline, 0)).rejects.toMatchObject({ code: 'offline' });
  phone.intercept = () => {};
  await Promise.all([books.chunk(outline, 0), books.chunk(outline, 0)]);
  expect(phone.answered).toEqual([`/books/${outline.id}/chunks/0`]);
});

test('once the server refuses an old version, the outline is the new one', async () => {
  const { id } = await addTestBook(backend, { chapters: ['Uno.', 'Dos.'] });
  const phone = createShelfPhone(backend, await backend.signUp());
  const { books } = phone.launch();
  await read(books, id);
  await addTestBook(backend, { id, chapters: ['Uno nuevo.', 'Dos nuevo.'] });
  await expect(read(books, id, 1)).rejects.toMatchObject({ code: 'stale-version' });
  expect([await read(books, id, 0), await read(books, id, 1)]).toEqual([
    'Uno nuevo.',
    'Dos nuevo.',
  ]);
});

test('a full phone reads from the server', async () => {
  const { id } = await addTestBook(backend, { chapters: ['El gato duerme.'] });
  const phone = createShelfPhone(backend);
  phone.device.disk.full = true;
  expect(await read(phone.launch().books, id)).toBe('El gato duerme.');
});

test('only the 20 newest books outside the library are kept', async () => {
  const phone = createShelfPhone(backend);
  const { books } = phone.launch();
  const ids = Array.from({ length: 22 }, (_, index) => `sample-${index}`);
  for (const id of ids) {
    await addTestBook(backend, { id, chapters: ['Uno.'] });
    await read(books, id);
    phone.device.clock.advance(1000);
  }
  await books.trimSamples((id) => id === 'sample-0');
  expect(ids.filter((id) => phone.filesOf(id).length === 0)).toEqual(['sample-1']);
});
