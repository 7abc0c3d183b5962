import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { openSignIn } from '../../../../test/support/sign-in';
import { startTestApi } from '../../../../test/support/test-api';
import { getClientNetwork } from '../rate-limits';

const EMAIL = 'ana@glosa.example';
const OWNER_IP = '198.51.100.1';
const OTHER_IP = '203.0.113.1';

let api;
beforeAll(async () => (api = await startTestApi({ environment: { TRUSTED_PROXIES: '1' } })));
beforeEach(() => api.db.sequelize.query('TRUNCATE rate_limits'));
afterAll(() => api.stop());

const requestCode = (ip) => openSignIn(api).ask(EMAIL, { 'x-forwarded-for': ip });

describe('after another client has used all its codes and guesses for an address', () => {
  beforeEach(async () => {
    for (let codeIndex = 0; codeIndex < 5; codeIndex++) {
      const { code, enter } = await requestCode(OTHER_IP);
      const wrongCode = code === '000000' ? '000001' : '000000';
      for (let guessIndex = 0; guessIndex < 6; guessIndex++) await enter(wrongCode);
    }
  });

  test('that client is refused another code', async () => {
    expect((await requestCode(OTHER_IP)).status).toBe(429);
  });

  test('the owner can still sign in', async () => {
    const { code, enter } = await requestCode(OWNER_IP);
    expect((await enter(code)).status).toBe(303);
  });

  test('the next code has 10 digits, as its page says', async () => {
    const { code, path } = await requestCode(OWNER_IP);
    expect(code).toHaveLength(10);
    expect((await api.guest('GET', path)).body).toContain('10-digit code');
  });

  test('a successful sign-in restores 6-digit codes', async () => {
    const { code, enter } = await requestCode(OWNER_IP);
    await enter(code);
    expect((await requestCode(OWNER_IP)).code).toHaveLength(6);
  });
});

test("refused requests from one client do not consume the address's quota", async () => {
  for (let index = 0; index < 55; index++) await requestCode(OTHER_IP);
  expect((await requestCode(OWNER_IP)).status).toBe(303);
});

test('an address receives at most 50 codes from all clients together', async () => {
  const initialMailCount = api.mails.length;
  for (let index = 0; index < 52; index++) await requestCode(`192.0.2.${index}`);
  expect(api.mails.length - initialMailCount).toBe(50);
});

test.each([
  ['192.0.2.7', '192.0.2.7'],
  ['::ffff:192.0.2.7', '192.0.2.7'],
  ['2001:db8:0:1ff:a:b:c:d', '2001:db8:0:100::'],
  ['fe80::1%eth0', 'fe80::'],
  ['', ''],
])('the client address %j belongs to the network %j', (ip, expectedNetwork) => {
  expect(getClientNetwork(ip)).toBe(expectedNetwork);
});
