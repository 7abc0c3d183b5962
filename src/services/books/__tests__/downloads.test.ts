import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';

import { toastStore } from '@/stores/toast-store';

import { addTestBook } from '../../../../test/support/books';
import { startTestApi } from '../../../../test/support/test-api';
import { createShelfPhone, noConnection } from './shelf-phone';

const CHAPTERS = ['casa', 'mesa', 'puerta', 'noche', 'luna', 'calle'].map((noun) => `La ${noun}.`);
const REVISED = CHAPTERS.map((text) => `${text} Y el perro.`);

let backend;
beforeAll(async () => void (backend = await startTestApi()));
afterAll(() => backend.stop());
afterEach(() => vi.useRealTimers());

const eventually = (read) => expect.poll(read, { timeout: 30_000, interval: 10 });
const reaches = ({ downloads }, id, status, part = 'text') =>
  eventually(() => downloads.state(id, part).get().status).toBe(status);
const failLastChunk = ({ url }) => url.endsWith('/chunks/5') && noConnection();

async function wholeText({ books }, id) {
  const outline = await books.outline(id);
  const chunks = await Promise.all(outline.chunks.map((_, index) => books.chunk(outline, index)));
  return chunks.map((blocks) => blocks.at(-1).text);
}

async function phoneWithBook() {
  const { id } = await addTestBook(backend, { chapters: CHAPTERS });
  const phone = createShelfPhone(backend, await backend.signUp());
  phone.library.items.set([{ id, status: 'ready', coverUrl: null }]);
  const chunksFetched = () => phone.answered.filter((url) => url.includes('/chunks/')).length;
  return { id, phone, chunksFetched };
}

async function phoneWithDownload() {
  const setting = await phoneWithBook();
  const app = setting.phone.launch();
  await reaches(app, setting.id, 'stored');
  return { ...setting, app };
}

test('a downloaded book opens without waiting for the network', async () => {
  const { id, phone } = await phoneWithDownload();
  phone.intercept = () => new Promise(() => {});
  expect(await wholeText(phone.launch(), id)).toEqual(CHAPTERS);
});

test('an import downloads only once it is ready', async () => {
  const { id, phone } = await phoneWithBook();
  phone.library.items.set([{ id, status: 'processing' }]);
  const app = phone.launch();
  await app.catalog.refresh();
  expect(phone.answered).toEqual(['/catalog']);
  phone.library.items.set([{ id, status: 'ready' }]);
  await reaches(app, id, 'stored');
});

test.for([
  ['the app is opened again', (phone) => phone.launch()],
  ['the network returns', (phone, app) => (phone.device.setConnected(true), app)],
])('a broken-off download fetches only the rest when %s', async ([, recover]) => {
  const { id, phone, chunksFetched } = await phoneWithBook();
  phone.intercept = failLastChunk;
  const app = phone.launch();
  await eventually(chunksFetched).toBe(5);
  await reaches(app, id, 'waiting');
  phone.intercept = () => {};
  await reaches(recover(phone, app), id, 'stored');
  expect(chunksFetched()).toBe(6);
});

test('a cancelled download leaves nothing, and stays cancelled after a restart', async () => {
  const { id, phone, chunksFetched } = await phoneWithBook();
  phone.intercept = ({ url, signal }) =>
    url.endsWith('/chunks/5') &&
    new Promise((resolve) => signal.addEventListener('abort', resolve));
  const { downloads } = phone.launch();
  await eventually(downloads.state(id, 'text').get).toEqual({ status: 'downloading', percent: 83 });
  await downloads.discard(id, 'text');
  expect(phone.filesOf(id)).toEqual([]);

  phone.intercept = () => {};
  const app = phone.launch();
  await app.catalog.refresh();
  expect([app.downloads.state(id, 'text').get().status, chunksFetched()]).toEqual(['absent', 5]);
  await app.downloads.start(id, 'text');
  await reaches(app, id, 'stored');
});

test('a newer version replaces the old only once whole, and brings its translations', async () => {
  const { id, phone, app, chunksFetched } = await phoneWithDownload();
  await app.downloads.start(id, 'translations');
  await reaches(app, id, 'stored', 'translations');
  await addTestBook(backend, { id, chapters: REVISED });

  phone.intercept = failLastChunk;
  await phone.launch().books.outline(id);
  await eventually(chunksFetched).toBe(11);
  phone.intercept = noConnection;
  expect(await wholeText(phone.launch(), id)).toEqual(CHAPTERS);

  phone.intercept = () => {};
  const updated = phone.launch();
  const oldOutline = await updated.books.outline(id);
  await eventually(() => updated.translations.glossaries.stored(id)).toMatchObject({
    contentVersion: 2,
  });
  phone.intercept = noConnection;
  await expect(updated.books.chunk(oldOutline, 0)).rejects.toMatchObject({ code: 'stale-version' });
  expect(await wholeText(updated, id)).toEqual(REVISED);
  expect(phone.filesOf(id).filter((path) => path.includes('/versions/1/'))).toEqual([]);
});

test.for(['versions/1/2.json', 'copy.json'])('a damaged %s is fetched again', async (name) => {
  const { id, phone } = await phoneWithDownload();
  const path = phone.filesOf(id).find((file) => file.endsWith(name));
  phone.device.disk.files.set(path, phone.device.disk.files.get(path).slice(0, 20));

  phone.intercept = noConnection;
  const app = phone.launch();
  await expect(wholeText(app, id)).rejects.toMatchObject({ code: 'offline' });
  await reaches(app, id, 'waiting');
  phone.intercept = () => {};
  phone.device.resume();
  await reaches(app, id, 'stored');
  phone.intercept = noConnection;
  expect(await wholeText(phone.launch(), id)).toEqual(CHAPTERS);
});

test('a full phone says so once, and finishes when there is room', async () => {
  const { id, phone } = await phoneWithBook();
  phone.device.disk.full = true;
  const app = phone.launch();
  await reaches(app, id, 'failed');
  expect(toastStore.get().message).toMatch(/too full/);
  toastStore.set(null);
  const attempts = phone.answered.length;
  phone.device.resume();
  await eventually(() => phone.answered.length).toBeGreaterThan(attempts);
  await reaches(app, id, 'failed');
  expect(toastStore.get()).toBeNull();

  phone.device.disk.full = false;
  phone.device.resume();
  await reaches(app, id, 'stored');
});

test('a removed book keeps its files for an undo, and loses them afterwards', async () => {
  const { id, phone, app } = await phoneWithDownload();
  await app.downloads.start(id, 'translations');
  await reaches(app, id, 'stored', 'translations');
  const [items, files] = [phone.library.items.get(), phone.filesOf(id)];

  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  phone.library.items.set([]);
  await vi.advanceTimersByTimeAsync(6000);
  phone.library.items.set(items);
  await vi.advanceTimersByTimeAsync(60_000);
  expect(phone.filesOf(id)).toEqual(files);

  phone.library.items.set([]);
  phone.launch();
  await vi.advanceTimersByTimeAsync(60_000);
  expect(phone.filesOf(id)).toEqual([]);
});
