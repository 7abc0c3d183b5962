import { beforeAll, expect, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';

import { loadReleaseEntry, renderApp } from './support/app';
import { crashCatalog } from './support/crash';
import { keychain, nativeSentry } from './support/native-modules';
import { signIn } from './support/sign-in';

const BOOK_TEXT = 'Inés vivía con su abuela';

const App = loadReleaseEntry({ sentryDsn: 'https://key@sentry.glosa.example/1' });

let secrets;
let envelopes;

beforeAll(async () => {
  renderApp(App);
  const email = await signIn();
  const { token } = JSON.parse(keychain.get('session-token')).data;
  secrets = {
    'book text': BOOK_TEXT,
    'e-mail address': email.split('@')[0],
    'session token': token,
  };

  // Sentry's stack parser takes a message line that ends in a path or URL for a frame.
  const messageLines = [
    `${BOOK_TEXT}, ${email}, ${token}`,
    `${BOOK_TEXT} y/o a casa`,
    `${email} /account`,
    `https://api.glosa.example/account?token=${token}`,
  ];
  await crashCatalog(new TypeError(messageLines.join('\n')));
  await waitFor(() => expect(nativeSentry.captureEnvelope).toHaveBeenCalled());
  envelopes = nativeSentry.captureEnvelope.mock.calls.map(([base64]) =>
    Buffer.from(base64, 'base64').toString(),
  );
});

test('a report has the error type, the stack and the release', () => {
  const [, , eventJson] = envelopes[0].split('\n');
  const { release, exception } = JSON.parse(eventJson);
  expect(release).toBe('app.glosa.reader@1.0.0+1');
  expect(exception.values[0].type).toBe('TypeError');
  expect(exception.values[0].stacktrace.frames).not.toHaveLength(0);
});

test.each(['book text', 'e-mail address', 'session token'])('no report contains the %s', (name) => {
  expect(envelopes.join('\n')).not.toContain(secrets[name]);
});

test('the native SDK receives no breadcrumbs of API requests', () => {
  expect(nativeSentry.addBreadcrumb).not.toHaveBeenCalled();
});
