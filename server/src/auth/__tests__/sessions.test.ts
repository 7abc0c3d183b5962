import { DAY_MS } from '@glosa/core/time';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { openSignIn } from '../../../../test/support/sign-in';
import { createCaller, startTestApi } from '../../../../test/support/test-api';
import { openSession } from '../sessions';

let api;
beforeAll(async () => (api = await startTestApi()));
afterAll(() => api.stop());

const statusOf = async (call) => (await call('GET', '/account')).status;

test('signing out revokes that token and no other', async () => {
  const user = await api.signUp();
  const otherPhone = createCaller(api.url, await openSession(api, user.id));
  expect((await user.call('DELETE', '/auth/session')).status).toBe(204);
  expect([await statusOf(user.call), await statusOf(otherPhone)]).toEqual([401, 200]);
});

test('a session in use never lapses, and an idle one is refused and then removed', async () => {
  const [active, idle] = [await api.signUp(), await api.signUp()];
  for (let visit = 0; visit < 3; visit++) {
    api.clock.advance(100 * DAY_MS);
    expect(await statusOf(active.call)).toBe(200);
  }
  expect(await statusOf(idle.call)).toBe(401);

  await openSignIn(api).ask('anyone@glosa.example');
  expect(await api.db.Session.count({ where: { userId: idle.id } })).toBe(0);
  expect(await statusOf(active.call)).toBe(200);
});
