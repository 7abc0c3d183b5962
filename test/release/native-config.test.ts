import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';

import { beforeAll, describe, expect, test, vi } from 'vitest';

import getReleaseConfig from '../../app.config';
import { expo } from '../../app.json';

const API_URL = 'https://api.glosa.example';
const SENTRY_PLUGIN = '@sentry/react-native/expo';

describe('app.config.js', () => {
  function evaluateConfig({ apiUrl = API_URL, sentryDsn = '' }) {
    vi.stubEnv('GLOSA_API_URL', apiUrl).stubEnv('SENTRY_DSN', sentryDsn);
    return getReleaseConfig({ config: expo });
  }

  test.each(['', 'http://api.glosa.example', 'https://'])(
    'rejects GLOSA_API_URL "%s"',
    (apiUrl) => {
      expect(() => evaluateConfig({ apiUrl })).toThrow('GLOSA_API_URL');
    },
  );

  test('removes a trailing slash from GLOSA_API_URL', () => {
    expect(evaluateConfig({ apiUrl: `${API_URL}/` }).extra.apiUrl).toBe(API_URL);
  });

  test("omits Sentry's plugin without a DSN", () => {
    expect(evaluateConfig({ sentryDsn: '' }).plugins).not.toContain(SENTRY_PLUGIN);
  });

  test("adds Sentry's plugin with a DSN", () => {
    const sentryDsn = 'https://key@sentry.glosa.example/1';
    expect(evaluateConfig({ sentryDsn }).plugins).toContain(SENTRY_PLUGIN);
  });
});

describe('after the config plugins have run', () => {
  let ios;
  let android;
  const getMainActivity = () => android.manifest.manifest.application[0].activity[0];

  beforeAll(async () => {
    const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
    const { stdout } = await promisify(execFile)(
      process.execPath,
      [expoCli, 'config', '--type', 'introspect', '--json'],
      { env: { ...process.env, EXPO_OFFLINE: '1', GLOSA_API_URL: API_URL, SENTRY_DSN: '' } },
    );
    ({ ios, android } = JSON.parse(stdout)._internal.modResults);
  });

  test('iOS handles the glosa scheme', () => {
    expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('glosa');
  });

  test('iOS needs no push entitlement', () => {
    expect(ios.entitlements).not.toHaveProperty('aps-environment');
  });

  test('Android handles the glosa scheme', () => {
    const intentData = getMainActivity()['intent-filter'].flatMap((filter) => filter.data ?? []);
    expect(intentData).toContainEqual({ $: { 'android:scheme': 'glosa' } });
  });

  test.each(['fontScale', 'locale'])('Android keeps the activity when %s changes', (setting) => {
    expect(getMainActivity().$['android:configChanges'].split('|')).toContain(setting);
  });

  test('Android allows AsyncStorage 64 MB', () => {
    expect(android.gradleProperties).toContainEqual(
      expect.objectContaining({ key: 'AsyncStorage_db_size_in_MB', value: '64' }),
    );
  });
});
