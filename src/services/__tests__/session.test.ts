import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';

import { confirmStore } from '@/stores/confirm-store';
import { toastStore } from '@/stores/toast-store';

import { startBadNetwork } from '../../../test/support/bad-network';
import { sessionOf, startPhone } from '../../../test/support/phone';
import { openSignIn } from '../../../test/support/sign-in';
import { startTestApi } from '../../../test/support/test-api';
import { testWord } from '../../../test/support/words';
import { deleteEverything, signOut } from '../leaving';

const OFFLINE = 'offline://';

let api;
beforeAll(async () => (api = await startTestApi()));
afterAll(() => api.stop());

const soon = (read) => expect.poll(read, { timeout: 15_000 });
const stateOf = (phone) => phone.services.session.state.get();
const statusOf = async (user) => (await user.call('GET', '/account')).status;

const storedOn = ({ device: { disk } }) =>
  JSON.stringify([...disk.rows, ...disk.files, ...disk.secrets]);

async function signedInPhone(apiUrl = api.url) {
  const user = await api.signUp();
  return { user, phone: await startPhone({ apiUrl, session: await sessionOf(user) }) };
}

async function signIn(phone, email) {
  phone.device.signInBrowser.authorize = () => openSignIn(api).grantFor(email);
  await phone.services.session.signIn();
  const { words, sync } = await phone.services.currentAccount();
  await Promise.all([words.load(), sync.now()]);
  return [...words.all.get().keys()];
}

async function answer(yes) {
  const question = await vi.waitUntil(confirmStore.get, { timeout: 15_000 });
  question.answer(yes);
  return question.title;
}

test('a token left in the keychain by an earlier install signs nobody in, and is revoked', async () => {
  const { user, phone } = await signedInPhone(OFFLINE);
  phone.device.disk.rows.clear();
  phone.device.apiUrl = api.url;
  await phone.restart();
  expect(stateOf(phone)).toEqual({ mode: 'signed-out', expired: false });
  await soon(() => statusOf(user)).toBe(401);
});

test.each([
  ['a damaged session', (disk) => disk.rows.set('session', '{"v":1,"da')],
  ['a backup restored without its token', (disk) => disk.secrets.clear()],
])('%s asks for a new sign-in', async (_name, damage) => {
  const { phone } = await signedInPhone(OFFLINE);
  damage(phone.device.disk);
  await phone.restart();
  expect(stateOf(phone)).toEqual({ mode: 'signed-out', expired: true });
});

test('a 401 keeps the queue for that account, and another account sees none of it', async () => {
  const { user, phone } = await signedInPhone(OFFLINE);
  await phone.account.words.save(testWord('olla'));
  await user.call('DELETE', '/auth/session');
  phone.device.apiUrl = api.url;
  await phone.restart();
  await soon(() => stateOf(phone)).toEqual({ mode: 'signed-out', expired: true });

  expect(await signIn(phone, 'someone-else@glosa.example')).toEqual([]);
  await signOut(phone.services);
  expect(await signIn(phone, user.email)).toEqual(['olla']);
  expect(await api.db.ReaderEntry.findAll({ where: { key: 'olla' } })).toMatchObject([
    { userId: user.id },
  ]);
});

test('signing out offline warns of unsent changes, and revokes the token later', async () => {
  const { user, phone } = await signedInPhone(OFFLINE);
  await phone.account.words.save(testWord('jarra'));
  const [warning] = await Promise.all([answer(false), signOut(phone.services)]);
  expect(warning).toBe("1 change hasn't been sent");
  expect(stateOf(phone).mode).toBe('signed-in');

  await Promise.all([answer(true), signOut(phone.services)]);
  await phone.restart();
  expect([stateOf(phone).mode, await statusOf(user)]).toEqual(['signed-out', 200]);

  phone.device.apiUrl = api.url;
  phone.device.setConnected(true);
  await soon(() => statusOf(user)).toBe(401);
});

test('a full phone can still sign out', async () => {
  const { phone } = await signedInPhone(OFFLINE);
  phone.device.disk.full = true;
  await expect(signOut(phone.services)).rejects.toThrow('full');
  expect(stateOf(phone).mode).toBe('signed-out');
  await phone.restart();
  expect(stateOf(phone).mode).toBe('signed-out');
});

test('deleting the account erases nothing while offline, and all of it once online', async () => {
  const { user, phone } = await signedInPhone(OFFLINE);
  await phone.account.words.save(testWord('cazuela'));
  await expect(Promise.all([answer(true), deleteEverything(phone.services)])).rejects.toThrow();
  expect(storedOn(phone)).toContain('cazuela');

  phone.device.apiUrl = api.url;
  await phone.restart();
  await Promise.all([answer(true), deleteEverything(phone.services)]);
  expect(stateOf(phone)).toEqual({ mode: 'signed-out', expired: false });
  for (const trace of ['cazuela', user.id, user.email])
    expect(storedOn(phone)).not.toContain(trace);
  expect(await api.db.User.findByPk(user.id)).toBeNull();
});

test('a phone that never heard the answer to its deletion erases its copy at the next sync', async () => {
  const network = await startBadNetwork(api.url);
  onTestFinished(network.stop);
  network.fateOf = (line) => (line === 'DELETE /account' ? 'unanswered' : 'lost');
  const { user, phone } = await signedInPhone(network.url);
  await phone.account.words.save(testWord('cazuela'));
  await expect(Promise.all([answer(true), deleteEverything(phone.services)])).rejects.toThrow();

  network.mend();
  toastStore.set(null);
  phone.device.resume();
  await soon(() => stateOf(phone)).toEqual({ mode: 'signed-out', expired: false });
  expect(toastStore.get().message).toBe('Your account has been deleted.');
  expect(storedOn(phone)).not.toContain(user.id);
});

test.each([
  ['signed in', () => {}],
  ['signed out', (phone) => phone.services.session.signOut()],
])('another phone of a deleted account erases its copy while %s', async (_name, leave) => {
  const { user, phone } = await signedInPhone(OFFLINE);
  await phone.account.words.save(testWord('cazuela'));
  await phone.device.files.write(`accounts/${user.id}/books/mine/copy.json`, '{}');
  await leave(phone);
  await user.call('DELETE', '/account');
  phone.device.apiUrl = api.url;
  await phone.restart();
  await soon(() => storedOn(phone)).not.toContain(user.id);
});

test("a new account at a deleted one's address starts empty", async () => {
  const { user, phone } = await signedInPhone(OFFLINE);
  await phone.account.words.save(testWord('cazuela'));
  await phone.services.session.signOut();
  await user.call('DELETE', '/account');
  phone.device.apiUrl = api.url;
  expect(await signIn(phone, user.email)).toEqual([]);
  await soon(() => storedOn(phone)).not.toContain('cazuela');
});
