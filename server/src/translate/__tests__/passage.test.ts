import { spawnSync } from 'node:child_process';

import { expect, test } from 'vitest';

import { TEST_ENVIRONMENT } from '../../../../test/support/test-api';
import { translatePassage } from '../passage';

const IDENTITY_ENGINE = { translate: async (text) => text };
const IDENTITY_SPANISH = { modernize: (text) => text };

test('removes invisible characters before translating', async () => {
  const text = 'La ven\u00adta\u0000na\nverde\ud800.';
  expect(await translatePassage(IDENTITY_ENGINE, IDENTITY_SPANISH, { text })).toBe(
    'La ventana verde.',
  );
});

test('the translate command writes one output line per input line', () => {
  const { stdout, status } = spawnSync('npm', ['run', '-s', 'translate'], {
    input: 'La casa es blanca.\r\n\nDíjole que fué á Madrid.',
    encoding: 'utf8',
    env: { ...process.env, ...TEST_ENVIRONMENT },
  });
  expect({ stdout, status }).toEqual({
    stdout: 'The house is white.\n\nHe told him that he went to Madrid.\n',
    status: 0,
  });
});
