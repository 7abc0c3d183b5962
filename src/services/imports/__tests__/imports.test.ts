import { MAX_EPUB_BYTES } from '@glosa/core/limits';
import { processImport } from '@glosa/server/imports/process';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';

import { createStore } from '@/stores/store';
import { toastStore } from '@/stores/toast-store';

import { buildEpub, buildPictureEpub, buildProtectedEpub } from '../../../../test/support/epub';
import { sessionOf, startPhone } from '../../../../test/support/phone';
import { startTestApi } from '../../../../test/support/test-api';
import { startPolling } from '../polling';

let api;
beforeAll(async () => void (api = await startTestApi()));
afterEach(() => void vi.useRealTimers());
afterAll(() => api.stop());

const eventually = (read) => expect.poll(read, { timeout: 30_000 });

async function signedInPhone({ premium = true } = {}) {
  return startPhone({ apiUrl: api.url, session: await sessionOf(await api.signUp({ premium })) });
}

function pickedFile(bytes = buildEpub(), traits = {}) {
  const upload = vi.fn(async ({ url, headers, field, signal }) => {
    const body = new FormData();
    body.append(field, new Blob([bytes]), 'copy-in-cache');
    const answer = await fetch(url, { method: 'POST', headers, signal, body });
    return { status: answer.status, body: await answer.text() };
  });
  return { name: 'Mi libro.epub', size: bytes.length, upload, release: vi.fn(), ...traits };
}

async function send({ account: { imports } }, file = pickedFile()) {
  const id = imports.add(file);
  return { id, outcome: await imports.send(id), uploads: imports.uploads.get() };
}

test('a book is announced once, when it becomes ready', async () => {
  const phone = await signedInPhone();
  const file = pickedFile(buildEpub({ title: '' }));
  const { id, uploads } = await send(phone, file);
  expect(uploads).toEqual([]);
  expect(file.release).toHaveBeenCalledOnce();
  expect(phone.account.library.items.get()).toMatchObject([{ id, status: 'processing' }]);

  await processImport(api.context, id);
  await eventually(() => phone.device.notices).toHaveLength(1);
  await phone.restart();
  await phone.account.sync.now();
  expect(phone.device.notices).toEqual([
    { title: 'Your book is ready', body: '“Mi libro” is in your Library.' },
  ]);
});

test('a book that failed while the app was closed is announced at the next launch', async () => {
  const phone = await signedInPhone();
  const { id } = await send(phone, pickedFile(buildPictureEpub()));
  phone.stop();
  await processImport(api.context, id);
  await phone.restart();
  await eventually(() => phone.device.notices).toEqual([
    { title: "“Láminas” couldn't be imported", body: expect.stringContaining('only pictures') },
  ]);
});

test('without notifications, the news comes in the app', async () => {
  const phone = await signedInPhone();
  phone.device.notifications.isAllowed = async () => false;
  await processImport(api.context, (await send(phone)).id);
  phone.device.resume();
  await eventually(() => toastStore.get()?.message).toBe('“El molinero” is in your Library.');
  expect(phone.device.notices).toEqual([]);
});

test.each([
  [{ name: 'libro.pdf' }, 'ends in .epub'],
  [{ size: MAX_EPUB_BYTES + 1 }, 'larger than 50 MB'],
])('a file with %j is refused before any upload', async (traits, words) => {
  const file = pickedFile(buildEpub(), traits);
  const { uploads } = await send(await signedInPhone(), file);
  expect(uploads).toMatchObject([{ status: 'refused', message: expect.stringContaining(words) }]);
  expect(file.upload).not.toHaveBeenCalled();
});

test("the server's refusal shows until the next import", async () => {
  const phone = await signedInPhone();
  expect((await send(phone, pickedFile(buildProtectedEpub()))).uploads).toMatchObject([
    { status: 'refused', message: "This book is copy-protected and can't be imported." },
  ]);
  expect((await send(phone)).uploads).toEqual([]);
});

test('sending again after a lost answer makes one book', async () => {
  const phone = await signedInPhone();
  const file = pickedFile();
  file.upload.mockImplementationOnce(async (options) => {
    await pickedFile().upload(options);
    throw new Error('The connection was lost.');
  });
  const { id, uploads } = await send(phone, file);
  expect(uploads).toMatchObject([{ status: 'interrupted' }]);

  await phone.account.imports.send(id);
  await phone.account.sync.now();
  expect(phone.account.imports.uploads.get()).toEqual([]);
  expect(phone.account.library.items.get()).toMatchObject([{ id }]);
});

test.each([
  ['cancelling', (phone, id) => phone.account.imports.discard(id)],
  ['closing the app', (phone) => phone.restart()],
])('%s in mid-upload leaves nothing', async (_name, interrupt) => {
  const phone = await signedInPhone();
  const upload = ({ signal, onProgress }) => {
    onProgress(0.4);
    return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  };
  const { imports } = phone.account;
  const id = imports.add(pickedFile(buildEpub(), { upload }));
  const sending = imports.send(id);
  expect(imports.uploads.get()).toEqual([
    { id, title: 'Mi libro', status: 'uploading', percent: 40 },
  ]);

  await Promise.all([interrupt(phone, id), sending]);
  expect(phone.account.imports.uploads.get()).toEqual([]);
  expect(phone.account.library.items.get()).toEqual([]);
});

test('a 402 asks for premium and keeps the file', async () => {
  const { outcome, uploads } = await send(await signedInPhone({ premium: false }));
  expect(outcome).toBe('needs-premium');
  expect(uploads).toMatchObject([{ status: 'interrupted' }]);
});

test('a 401 ends the session', async () => {
  const phone = await signedInPhone();
  await phone.account.sync.now();
  await api.db.Session.destroy({ where: { userId: phone.account.user.get().id } });
  await send(phone);
  await eventually(() => phone.services.session.state.get().mode).not.toBe('signed-in');
});

test('the server is asked after 1, 3 and 6 seconds, then every 10 until the book is done', async () => {
  vi.useFakeTimers({ now: 0 });
  const items = createStore([{ id: 'a', status: 'processing' }]);
  const askedAt = [];
  async function request() {
    askedAt.push(Date.now() / 1000);
    return { items: askedAt.length < 5 ? items.get() : [] };
  }
  const sync = { now: async () => items.set([]) };
  const checkSoon = startPolling({ api: { request }, onClose() {} }, { library: { items }, sync });
  checkSoon();
  await vi.advanceTimersByTimeAsync(60_000);
  expect(askedAt).toEqual([1, 3, 6, 10, 20]);
});
