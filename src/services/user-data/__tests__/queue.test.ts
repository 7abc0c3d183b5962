import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { startFakeServer } from '../../../../test/support/fake-server';
import { FAKE_BOOK, FAKE_SESSION } from '../../../../test/support/fake-server-answers';
import { startPhone } from '../../../../test/support/phone';
import { testWord } from '../../../../test/support/words';

const GRANT = { code: 'code', codeVerifier: 'v'.repeat(43), redirectUri: 'glosa://sign-in' };
const PLACE = { libraryItemId: FAKE_BOOK.id, chapterIndex: 0, offset: 0, percent: 1 };

let server;
beforeEach(async () => void (server = await startFakeServer()));
afterEach(() => {
  vi.restoreAllMocks();
  server.stop();
});

const until = (condition) => vi.waitUntil(condition, 30_000);
const statusOf = (phone) => phone.account.sync.status.get();
const sentLemmas = () => server.inputsTo('PUT /words/:id').map(({ id }) => id);

async function signedInPhone() {
  const signInBrowser = { authorize: async () => GRANT };
  const phone = await startPhone({ session: FAKE_SESSION, apiUrl: server.url, signInBrowser });
  await phone.account.sync.now();
  return phone;
}

async function phoneWithUnsentWord(fault) {
  const phone = await signedInPhone();
  server.switches[fault] = true;
  await phone.account.words.save(testWord('olla'));
  expect(await phone.account.sync.now()).toBe(false);
  server.switches[fault] = false;
  return phone;
}

test('changes leave by themselves, each by its own route', async () => {
  const phone = await signedInPhone();
  const { library, positions, words } = phone.account;
  await library.add(FAKE_BOOK);
  await positions.save({ ...PLACE, sentenceId: '7' });
  await words.save(testWord('olla'));
  await words.undoGrade('olla', await words.grade('olla', 'good'));
  await until(() => statusOf(phone).unsent === 0);
  const routes = server.requests.map(({ route }) => route);
  expect(routes.filter((route) => !/^GET|account|entitlement/.test(route))).toEqual([
    'POST /library',
    'PUT /position',
    'PUT /words/:id',
    'POST /reviews',
    'DELETE /reviews/:id',
  ]);
});

test('offline page turns and facts survive a restart, and only the last of each is sent', async () => {
  const phone = await signedInPhone();
  server.switches.offline = true;
  for (const sentenceId of ['1', '2', '3']) {
    await phone.account.positions.save({ ...PLACE, sentenceId });
    await phone.account.facts.set('pages', { sentenceId });
  }
  await phone.restart();
  expect(phone.account.positions.all.get().get(FAKE_BOOK.id).sentenceId).toBe('3');
  expect(statusOf(phone).unsent).toBe(2);

  server.switches.offline = false;
  await phone.account.sync.now();
  expect(server.inputsTo('PUT /position')).toMatchObject([{ sentenceId: '3' }]);
  expect(server.inputsTo('PUT /facts/:key')).toMatchObject([{ value: { sentenceId: '3' } }]);
});

test.each([
  ['reconnecting', (device) => device.setConnected(true)],
  ['resuming', (device) => device.resume()],
])('%s sends the queue at once', async (_, wake) => {
  const phone = await phoneWithUnsentWord('offline');
  wake(phone.device);
  await new Promise(setImmediate);
  expect(statusOf(phone).syncing).toBe(true);
  await until(() => !statusOf(phone).syncing);
  expect(sentLemmas()).toEqual(['olla']);
});

test('a failed sync is tried again', async () => {
  const phone = await phoneWithUnsentWord('offline');
  expect(statusOf(phone)).toMatchObject({ failed: true, unsent: 1 });
  await until(() => !statusOf(phone).failed);
  expect(sentLemmas()).toEqual(['olla']);
});

test('a slow server delays no change, and a page turned meanwhile is sent too', async () => {
  const phone = await signedInPhone();
  server.switches.delayMs = 200;
  await phone.account.positions.save({ ...PLACE, sentenceId: '1' });
  const syncing = phone.account.sync.now();
  await new Promise(setImmediate);
  await phone.account.positions.save({ ...PLACE, sentenceId: '2' });
  expect(server.inputsTo('PUT /position')).toEqual([]);
  await syncing;
  expect(server.inputsTo('PUT /position')).toMatchObject([
    { sentenceId: '1' },
    { sentenceId: '2' },
  ]);
});

test('a 401 signs the reader out, and keeps the queue for that account alone', async () => {
  const phone = await phoneWithUnsentWord('unauthorized');
  const { session, currentAccount } = phone.services;
  await until(() => phone.account.mode === 'signed-out');
  await phone.account.words.load();
  expect([phone.account.words.all.get().size, statusOf(phone).unsent]).toEqual([0, 0]);

  await session.signIn();
  await (await currentAccount()).sync.now();
  expect(sentLemmas()).toEqual(['olla']);
});

test("a guest's positions and facts stay on the phone", async () => {
  const phone = await startPhone({ apiUrl: server.url });
  await phone.account.positions.save({ ...PLACE, sentenceId: '7' });
  await phone.account.facts.set('known:olla', false);
  await phone.account.facts.set('known:casa', true);
  await phone.account.facts.set('known:casa', null);
  await phone.restart();
  await Promise.all([phone.account.facts.load(), phone.account.sync.now()]);
  expect(phone.account.positions.all.get().get(FAKE_BOOK.id).sentenceId).toBe('7');
  expect([...phone.account.facts.all.get()]).toEqual([['known:olla', false]]);
  expect(server.requests.filter(({ route }) => route !== 'GET /catalog')).toEqual([]);
});
