import { expect, test } from 'vitest';

import { withoutReaderData } from '../crash-event';

test('a crash report keeps the stack and drops book text, addresses and tokens', () => {
  const stacktrace = { frames: [{ filename: 'app:///main.jsbundle', lineno: 1, colno: 120 }] };
  const report = withoutReaderData({
    release: 'glosa@1.0.0',
    message: 'SECRET',
    user: { email: 'SECRET' },
    request: { headers: { authorization: 'SECRET' } },
    extra: { sentence: 'SECRET' },
    breadcrumbs: [{ message: 'SECRET' }],
    contexts: { device: { model: 'Pixel 9', name: 'SECRET' }, response: { body: 'SECRET' } },
    exception: {
      values: [
        {
          type: 'SyntaxError',
          value: 'SECRET',
          stacktrace,
          mechanism: { type: 'generic', data: { word: 'SECRET' } },
        },
      ],
    },
  });

  expect(JSON.stringify(report)).not.toContain('SECRET');
  expect(report).toMatchObject({
    release: 'glosa@1.0.0',
    contexts: { device: { model: 'Pixel 9' } },
    exception: { values: [{ type: 'SyntaxError', stacktrace }] },
  });
});
