import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterEach, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import { contentContext } from '../../../../test/support/books';
import { TEST_ENVIRONMENT } from '../../../../test/support/test-api';
import { createLogger } from '../../logger';
import { loadSpanish } from '../../spanish/load';
import { RETRY_MS, startSentenceEngine } from '../engines/start-engine';
import { TINY_MARIAN_FILES, writeTinyMarian } from './tiny-marian';

const spanish = loadSpanish(contentContext());
let folder;

beforeEach(async () => {
  folder = await mkdtemp(path.join(tmpdir(), 'glosa-model-'));
});
afterEach(async () => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
  await rm(folder, { recursive: true });
});

async function start(environment) {
  const log = [];
  const logger = createLogger(
    { LOG_LEVEL: 'warn' },
    { write: (line) => log.push(JSON.parse(line).msg) },
  );
  const { settings } = contentContext({
    SENTENCE_MODEL: folder,
    CONTENT_CACHE: folder,
    ...environment,
  });
  const engine = startSentenceEngine({ settings, logger, spanish });
  onTestFinished(engine.stop);
  await engine.tried;
  return { ...engine, log };
}

async function startHub() {
  const hub = createServer((request, response) => {
    const file = TINY_MARIAN_FILES.get(request.url.replace('/glosa/tiny/resolve/main/', ''));
    response.writeHead(file ? 200 : 404, { 'content-length': file?.length ?? 0 }).end(file);
  });
  await once(hub.listen(0, '127.0.0.1'), 'listening');
  vi.stubEnv('HF_ENDPOINT', `http://127.0.0.1:${hub.address().port}/`);
  return hub;
}

describe('OPUS-MT', () => {
  test('downloads a model by name once, and then starts with the hub down', async () => {
    const hub = await startHub();
    const environment = {
      SENTENCE_ENGINES: 'opus-mt',
      SENTENCE_MODEL: 'glosa/tiny',
      CONTENT_DOWNLOADS: 'true',
    };
    const first = await start(environment);
    expect(first.log).toEqual([]);
    expect(await first.translate('La mesa es grande.')).toBe('The table is big.');
    await first.stop();
    await once(hub.close(), 'close');

    const second = await start(environment);
    expect(second.log).toEqual([]);
    expect(await second.translate('La casa.')).toBe('The house.');
  });

  test('says once why it did not load, and loads later when the model has come', async () => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const engine = await start({ SENTENCE_ENGINES: 'opus-mt' });
    expect(engine.ready()).toBeNull();
    await expect(engine.translate('La casa.')).rejects.toThrow('No sentence engine is ready');

    await writeTinyMarian(folder);
    vi.advanceTimersByTime(RETRY_MS);
    vi.useRealTimers();
    await expect.poll(engine.ready, { timeout: 50_000 }).toBe('opus-mt');
    expect(engine.log).toEqual([expect.stringMatching(/opus-mt .* did not load .*SENTENCE_MODEL/)]);
  });

  test('is preferred by the translate command, which writes a line for each line', async () => {
    await writeTinyMarian(folder);
    const { stdout, status } = spawnSync('npm', ['run', '-s', 'translate'], {
      input: 'La casa es grande.\r\n\nLa mesa.',
      encoding: 'utf8',
      env: {
        ...process.env,
        ...TEST_ENVIRONMENT,
        SENTENCE_ENGINES: 'opus-mt,apertium',
        SENTENCE_MODEL: folder,
      },
    });
    expect({ stdout, status }).toEqual({ stdout: 'The house is big.\n\nThe table.\n', status: 0 });
  });
});

test('says how to get Apertium when it is not installed', async () => {
  vi.stubEnv('PATH', folder);
  const engine = await start({ SENTENCE_ENGINES: 'apertium' });
  expect(engine.ready()).toBeNull();
  expect(engine.log).toEqual([expect.stringContaining('Install apertium-eng-spa')]);
});

describe('Apertium', () => {
  const isInstalled = spawnSync('apertium', ['-l']).stdout?.includes('spa-eng');
  beforeEach(({ skip }) => skip(!isInstalled, 'apertium-eng-spa is not installed'));

  test('answers while the preferred engine cannot, each caller with its own sentence', async () => {
    const engine = await start({ SENTENCE_ENGINES: 'opus-mt,apertium' });
    expect(engine.ready()).toBe('apertium');
    expect(
      await Promise.all(['La casa es blanca.', 'El gato duerme.'].map(engine.translate)),
    ).toEqual(['The house is white.', 'The cat sleeps.']);
  });

  test('takes words from our dictionary, and leaves no marks', async () => {
    const { translate } = await start({ SENTENCE_ENGINES: 'apertium' });
    expect(await translate('Los pajarillos de Marianela cantan.')).toBe(
      'The little birds of Marianela sing.',
    );
    expect(await translate('¡Sí, un amigo!')).toBe('Yes, a friend!');
    expect(await translate('Yo compraría una manzana.')).toBe('I would buy an apple.');
    expect(await translate('El gato zxqwerty.')).toBe('The cat zxqwerty.');
  });

  test('passes through the characters that it reserves', async () => {
    const { translate } = await start({ SENTENCE_ENGINES: 'apertium' });
    const symbols = '$5 [1/2] <3> @4 #5 *6 ^7 {8} \\9 ~0 [end] [[w:0]]';
    expect(await translate(`El gato: ${symbols}`)).toBe(`The cat: ${symbols}`);
    expect(await translate('El gato duerme.')).toBe('The cat sleeps.');
  });
});
