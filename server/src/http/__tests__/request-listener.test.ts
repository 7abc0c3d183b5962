import { LANGUAGES } from '@glosa/core/translate-api';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { startTestApi } from '../../../../test/support/test-api';

const BROWSER_ORIGIN = 'https://app.glosa.example';
const WORD_REQUEST = { ...LANGUAGES, kind: 'word', text: 'casa' };

let api;
beforeAll(async () => {
  api = await startTestApi({ environment: { BROWSER_ORIGINS: BROWSER_ORIGIN } });
});
afterAll(() => api.stop());

describe.each([
  ['the word route', 'POST', '/translate', WORD_REQUEST],
  ['a route of the Express app', 'GET', '/conjugations/venir', undefined],
  ['the error handler', 'GET', '/unknown', undefined],
])('a response from %s', (_name, method, path, body) => {
  const fetchHeaders = async (requestHeaders?) =>
    Object.fromEntries((await api.guest(method, path, body, requestHeaders)).headers);

  test('has the security headers', async () => {
    expect(await fetchHeaders()).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': expect.stringContaining("default-src 'self'"),
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
    });
  });

  test('has no X-Powered-By header', async () => {
    expect(await fetchHeaders()).not.toHaveProperty('x-powered-by');
  });

  test('allows an origin in BROWSER_ORIGINS', async () => {
    const headers = await fetchHeaders({ origin: BROWSER_ORIGIN });
    expect(headers['access-control-allow-origin']).toBe(BROWSER_ORIGIN);
  });
});

test('rejects malformed JSON with 400', async () => {
  const response = await fetch(`${api.url}/translate`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{"kind":',
  });
  expect(response.status).toBe(400);
  expect(await response.json()).toMatchObject({ code: 'invalid-request' });
});

test('rejects a body over 1 MB with 413', async () => {
  const body = { ...WORD_REQUEST, padding: 'a'.repeat(1024 * 1024) };
  expect(await api.guest('POST', '/translate', body)).toMatchObject({
    status: 413,
    body: { code: 'invalid-request' },
  });
});
