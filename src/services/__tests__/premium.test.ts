import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@glosa/core/time';
import { afterAll, afterEach, beforeAll, expect, onTestFinished, test, vi } from 'vitest';

import { openLedger } from '../../../dev/server/store/ledger';
import { startBadNetwork } from '../../../test/support/bad-network';
import { sessionOf, startPhone } from '../../../test/support/phone';
import { startTestApi } from '../../../test/support/test-api';

const store = openLedger();
let api;
beforeAll(async () => (api = await startTestApi({ purchaseVerifier: store.verifier })));
afterEach(() => store.set({ behaviour: 'approve' }));
afterAll(() => api.stop());

const isActive = (phone) => phone.account.premium.active.get();
const soon = (phone) => expect.poll(() => isActive(phone), { timeout: 15_000 });
const newestId = () => store.state.subscriptions[0].id;

async function phoneOf(user, { customer = randomUUID(), apiUrl = api.url } = {}) {
  const billing = {
    purchase: async (planId) => store.purchase(customer, planId),
    restore: async () => store.entitlement(customer),
    getEntitlement: async () => store.entitlement(customer),
  };
  return startPhone({ apiUrl, billing, session: await sessionOf(user) });
}

async function subscriber() {
  const [user, customer] = [await api.signUp(), randomUUID()];
  const phone = await phoneOf(user, { customer });
  expect(await phone.account.premium.purchase('month')).toBe('active');
  return { user, phone, customer };
}

test.each([
  ['cancel', 'cancelled'],
  ['decline', 'store-failed'],
  ['outage', 'store-failed'],
])('a store set to %s gives no premium', async (behaviour, outcome) => {
  const phone = await phoneOf(await api.signUp());
  store.set({ behaviour });
  expect([await phone.account.premium.purchase('year'), isActive(phone)]).toEqual([outcome, false]);
});

test('a purchase that could not be reported is sent later, even if the store has gone quiet', async () => {
  const phone = await phoneOf(await api.signUp(), { apiUrl: 'offline://' });
  expect(await phone.account.premium.purchase('year')).toBe('unconfirmed');
  expect(isActive(phone)).toBe(false);

  phone.device.billing.getEntitlement = async () => null;
  phone.device.apiUrl = api.url;
  await phone.restart();
  await soon(phone).toBe(true);
});

test('paid time survives a store outage and an offline launch, and ends on its date', async () => {
  const { phone } = await subscriber();
  store.set({ behaviour: 'outage' });
  await phone.account.premium.refresh();
  phone.device.apiUrl = 'offline://';
  await phone.restart();
  await phone.account.premium.refresh();
  expect(isActive(phone)).toBe(true);

  phone.device.clock.advance(8 * DAY_MS);
  phone.device.resume();
  expect(isActive(phone)).toBe(false);
  expect(phone.device.errors).toEqual([]);
});

test("a phone's wrong clock does not end premium", async () => {
  const { phone } = await subscriber();
  phone.device.clock.advance(400 * DAY_MS);
  phone.device.resume();
  await soon(phone).toBe(true);
});

test('a refund and a renewal are noticed on resume', async () => {
  const { phone } = await subscriber();
  for (const [event, active] of [
    ['refund', false],
    ['renew', true],
  ]) {
    store.apply(event, newestId());
    phone.device.resume();
    await soon(phone).toBe(active);
  }
});

test('a second phone whose store knows nothing is premium too', async () => {
  const second = await phoneOf((await subscriber()).user);
  await second.account.premium.refresh();
  expect(isActive(second)).toBe(true);
});

test('a purchase and a refund on one phone reach the other with its next sync', async () => {
  const user = await api.signUp();
  const [buyer, other] = [await phoneOf(user), await phoneOf(user)];
  await buyer.account.premium.purchase('month');
  await other.account.sync.now();
  await soon(other).toBe(true);

  store.apply('refund', newestId());
  buyer.device.resume();
  await soon(buyer).toBe(false);
  await other.account.sync.now();
  await soon(other).toBe(false);
});

test('with nothing new, launch, resume and reconnection ask the store, and only pull from the server', async () => {
  const { phone } = await subscriber();
  const network = await startBadNetwork(api.url);
  onTestFinished(network.stop);
  const requests = vi.spyOn(network, 'fateOf');
  const questions = vi.spyOn(phone.device.billing, 'getEntitlement');
  phone.device.apiUrl = network.url;
  const reconnect = () => [false, true].forEach(phone.device.setConnected);

  for (const [index, event] of [phone.restart, phone.device.resume, reconnect].entries()) {
    await event();
    await vi.waitUntil(
      () => network.log.length > index && !phone.account.sync.status.get().syncing,
      15_000,
    );
  }
  expect(requests.mock.calls.flat()).toEqual(Array(3).fill('GET /sync?since=0'));
  expect(questions).toHaveBeenCalledTimes(3);
});

test('Restore finds a subscription that the store did not volunteer', async () => {
  const customer = randomUUID();
  const phone = await phoneOf(await api.signUp(), { customer });
  phone.device.billing.getEntitlement = async () => null;
  expect(await phone.account.premium.restore()).toBe('nothing');
  store.purchase(customer, 'year');
  expect(await phone.account.premium.restore()).toBe('active');
});

test('another account on the same store account is told whose it is', async () => {
  const other = await phoneOf(await api.signUp(), await subscriber());
  expect(await other.account.premium.restore()).toBe('proof-taken');
  await other.account.premium.refresh();
  expect([isActive(other), other.device.errors]).toEqual([false, []]);
});

test('after a 402, the phone learns whether it or the server was behind', async () => {
  const { user, phone } = await subscriber();
  await api.db.User.update({ premiumExpiresAt: null }, { where: { id: user.id } });
  await phone.account.premium.recheck();
  expect([isActive(phone), (await sessionOf(user)).user.isPremium]).toEqual([true, true]);

  store.apply('expire', newestId());
  await phone.account.premium.recheck();
  expect(isActive(phone)).toBe(false);
});
