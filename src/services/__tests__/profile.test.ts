import { afterAll, beforeAll, expect, test } from 'vitest';

import { sessionOf, startPhone } from '../../../test/support/phone';
import { startTestApi } from '../../../test/support/test-api';

let api;
beforeAll(async () => (api = await startTestApi()));
afterAll(() => api.stop());

const soon = (read) => expect.poll(read, { timeout: 15_000 });
const onServer = async (user) => (await user.call('GET', '/account')).body;

async function phoneOf(user, { allowed = true, ...overrides } = {}) {
  const system = { allowed, asked: 0, reminder: undefined };
  const notifications = {
    isAllowed: async () => system.allowed,
    requestPermission: async () => ++system.asked && system.allowed,
    setDailyReminder: async (time) => void (system.reminder = time),
  };
  const session = await sessionOf(user);
  return {
    system,
    phone: await startPhone({ apiUrl: api.url, session, notifications, ...overrides }),
  };
}

test('a reminder set offline works at once, and later reaches a second phone', async () => {
  const user = await api.signUp();
  const [first, second] = [await phoneOf(user, { apiUrl: 'offline://' }), await phoneOf(user)];
  await first.phone.account.profile.setReminder('07:30');
  await soon(() => first.system.reminder).toBe('07:30');

  first.phone.device.apiUrl = api.url;
  await first.phone.restart();
  await soon(() => onServer(user)).toMatchObject({ reminderTime: '07:30' });
  second.phone.device.resume();
  await soon(() => second.system.reminder).toBe('07:30');
});

test('an answer to an earlier change never undoes a later one', async () => {
  const user = await api.signUp();
  const { account } = (await phoneOf(user)).phone;
  const shown = [];
  account.user.subscribe(() => shown.push(account.user.get().reminderTime));
  const times = ['08:00', '09:00', null, '10:00'];
  for (const time of times) await account.profile.setReminder(time);

  await soon(() => onServer(user)).toMatchObject({ reminderTime: '10:00' });
  expect(shown).toEqual(times);
});

test('a refusal is asked for once and shown, until the system allows notifications', async () => {
  const { phone, system } = await phoneOf(await api.signUp(), { allowed: false });
  await phone.account.profile.setReminder('19:00');
  await soon(phone.account.profile.reminderBlocked.get).toBe(true);

  system.allowed = true;
  phone.device.resume();
  await soon(() => system).toMatchObject({ asked: 1, reminder: '19:00' });
  expect(phone.account.profile.reminderBlocked.get()).toBe(false);
});

test('leaving the account cancels its reminder', async () => {
  const { phone, system } = await phoneOf(await api.signUp());
  await phone.account.profile.setReminder('19:00');
  await soon(() => system.reminder).toBe('19:00');
  await phone.services.session.signOut();
  await soon(() => system.reminder).toBeNull();
});

test("the server follows the phone's region", async () => {
  const user = await api.signUp({ country: 'US' });
  const { phone } = await phoneOf(user, { region: () => 'MX' });
  await soon(() => onServer(user)).toMatchObject({ country: 'MX' });

  phone.device.region = () => null;
  phone.device.resume();
  await soon(() => onServer(user)).toMatchObject({ country: null });
});
