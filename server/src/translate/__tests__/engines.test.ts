import { spawnSync } from 'node:child_process';

import { afterEach, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import { contentContext } from '../../../../test/support/books';
import { TEST_ENVIRONMENT } from '../../../../test/support/test-api';
import { createLogger } from '../../logger';
import { loadSpanish } from '../../spanish/load';
import { RETRY_MS, startSentenceEngine } from '../engines/start-engine';

const spanish = loadSpanish(contentContext());

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

async function startApertium() {
  const log = [];
  const logger = createLogger(
    { LOG_LEVEL: 'warn' },
    { write: (line) => log.push(JSON.parse(line).msg) },
  );
  const { settings } = contentContext({ SENTENCE_ENGINES: 'apertium' });
  const engine = startSentenceEngine({ settings, logger, spanish });
  onTestFinished(engine.stop);
  await engine.tried;
  return { ...engine, log };
}

test('logs the package name when Apertium is not on PATH', async () => {
  vi.stubEnv('PATH', import.meta.dirname);
  const engine = await startApertium();
  expect(engine.ready()).toBeNull();
  expect(engine.log).toEqual([expect.stringContaining('Install apertium-eng-spa')]);
});

describe('Apertium', () => {
  const isInstalled = spawnSync('apertium', ['-l']).stdout?.includes('spa-eng');
  beforeEach(({ skip }) => skip(!isInstalled, 'apertium-eng-spa is not installed'));

  test('retries a failed load after RETRY_MS', async () => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    vi.stubEnv('PATH', import.meta.dirname);
    const engine = await startApertium();
    await expect(engine.translate('La casa.')).rejects.toThrow('No sentence engine is ready');

    vi.unstubAllEnvs();
    vi.advanceTimersByTime(RETRY_MS);
    vi.useRealTimers();
    await expect.poll(engine.ready, { timeout: 50_000 }).toBe('apertium');
  });

  test('the translate command writes one output line per input line', () => {
    const { stdout, status } = spawnSync('npm', ['run', '-s', 'translate'], {
      input: 'La casa es blanca.\r\n\nEl gato duerme.',
      encoding: 'utf8',
      env: { ...process.env, ...TEST_ENVIRONMENT, SENTENCE_ENGINES: 'apertium' },
    });
    expect({ stdout, status }).toEqual({
      stdout: 'The house is white.\n\nThe cat sleeps.\n',
      status: 0,
    });
  });

  test('returns each concurrent caller its own translation', async () => {
    const engine = await startApertium();
    expect(
      await Promise.all(['La casa es blanca.', 'El gato duerme.'].map(engine.translate)),
    ).toEqual(['The house is white.', 'The cat sleeps.']);
  });

  test('takes words from our dictionary, and leaves no marks', async () => {
    const { translate } = await startApertium();
    expect(await translate('Los pajarillos de Marianela cantan.')).toBe(
      'The little birds of Marianela sing.',
    );
    expect(await translate('¡Sí, un amigo!')).toBe('Yes, a friend!');
    expect(await translate('Yo compraría una manzana.')).toBe('I would buy an apple.');
    expect(await translate('El gato zxqwerty.')).toBe('The cat zxqwerty.');
  });

  test('passes through the characters that it reserves', async () => {
    const { translate } = await startApertium();
    const symbols = '$5 [1/2] <3> @4 #5 *6 ^7 {8} \\9 ~0 [end] [[w:0]]';
    expect(await translate(`El gato: ${symbols}`)).toBe(`The cat: ${symbols}`);
    expect(await translate('El gato duerme.')).toBe('The cat sleeps.');
  });
});
