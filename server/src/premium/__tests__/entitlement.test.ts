import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@glosa/core/time';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';

import { openLedger } from '../../../../dev/server/store/ledger';
import { startTestApi } from '../../../../test/support/test-api';
import { checkEntitlement } from '../subscriptions';

const store = openLedger();
let api;
beforeAll(async () => (api = await startTestApi({ purchaseVerifier: store.verifier })));
afterEach(() => store.set({ behaviour: 'approve' }));
afterAll(() => api.stop());

const report = (user, proof) => user.call('POST', '/entitlement', { proof });
const isPremium = async (user) => (await user.call('GET', '/account')).body.isPremium;

function buy() {
  store.purchase(randomUUID(), 'month');
  return store.state.subscriptions[0];
}

async function subscriber() {
  const [user, subscription] = [await api.signUp(), buy()];
  await report(user, subscription.proof);
  return { user, ...subscription };
}

test('a verified proof gives premium until the date that the store names', async () => {
  const [user, { proof, expiresAt }] = [await api.signUp(), buy()];
  expect((await report(user, proof)).body).toEqual({
    isPremium: true,
    premiumExpiresAt: new Date(expiresAt).toISOString(),
  });
  expect(await isPremium(user)).toBe(true);
});

test('a forged entitlement grants nothing', async () => {
  const user = await api.signUp();
  const claims = { isPremium: true, premiumExpiresAt: '2999-01-01T00:00:00.000Z' };
  expect((await report(user, randomUUID())).body.code).toBe('proof-rejected');
  expect((await report(user, JSON.stringify(claims))).body.code).toBe('proof-rejected');
  expect((await report(user, 'a\0')).status).toBe(400);
  await user.call('POST', '/entitlement', { proof: null, ...claims });
  await user.call('PATCH', '/account', claims);
  expect(await isPremium(user)).toBe(false);
});

test('a server with no store grants nothing', async () => {
  const user = await api.signUp();
  const checking = checkEntitlement({ ...api, purchaseVerifier: null }, user, buy().proof);
  await expect(checking).rejects.toMatchObject({ status: 503 });
  expect(await isPremium(user)).toBe(false);
});

test('a proof belongs to one account, even when several send it at once', async () => {
  const users = await Promise.all([1, 2, 3, 4].map(() => api.signUp()));
  const { proof } = buy();
  const answers = await Promise.all(users.map((user) => report(user, proof)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  expect((await Promise.all(users.map(isPremium))).filter(Boolean)).toHaveLength(1);
});

test('deleting an account frees its subscription for a new one', async () => {
  const { user, proof } = await subscriber();
  await user.call('DELETE', '/account');
  expect((await report(await api.signUp(), proof)).body.isPremium).toBe(true);
});

test('neither an outage, a bad proof nor a phone with no proof takes paid time', async () => {
  const { user, proof } = await subscriber();
  expect((await report(user, null)).body.isPremium).toBe(true);
  await report(user, 'forged');
  store.set({ behaviour: 'outage' });
  expect((await report(user, proof)).body.code).toBe('store-unavailable');
  expect((await report(user, null)).body.isPremium).toBe(true);
});

test.each(['expire', 'refund'])(
  '"%s" ends premium and a renewal brings it back, whichever phone asks',
  async (event) => {
    const { user, id } = await subscriber();
    store.apply(event, id);
    expect((await report(user, null)).body.isPremium).toBe(false);
    store.apply('renew', id);
    expect((await report(user, null)).body.isPremium).toBe(true);
  },
);

test('a refund that no phone reports is found by a sync within the hour', async () => {
  const { user, id } = await subscriber();
  const pull = async () => (await user.call('GET', '/sync')).body.account.isPremium;
  await pull();
  store.apply('refund', id);
  expect(await pull()).toBe(true);
  api.clock.advance(HOUR_MS);
  expect([await pull(), await isPremium(user)]).toEqual([false, false]);
});

test('an old subscription does not shorten a newer one', async () => {
  const { user, id, proof } = await subscriber();
  store.apply('expire', id);
  await report(user, buy().proof);
  expect((await report(user, proof)).body.isPremium).toBe(true);
});
