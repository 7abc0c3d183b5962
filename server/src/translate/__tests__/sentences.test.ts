import { DAY_MS, HOUR_MS } from '@glosa/core/time';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';

import { addTestBook } from '../../../../test/support/books';
import { createCaller, startTestApi } from '../../../../test/support/test-api';
import { startApi } from '../../api';
import { openDatabase } from '../../db/database';
import { startTranslationSweep } from '../sentence-cache';
import { countQueuedSentences } from '../sentence-queue';
import { MAX_QUEUED_SENTENCES } from '../sentences';

let api;
let engine;
let user;
beforeAll(async () => {
  api = await startTestApi();
  engine = api.sentenceEngine;
});
beforeEach(async () => {
  Object.assign(engine, { name: 'canned', timesOut: false, asked: [] });
  user = await api.signUp();
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => api.stop());

const HOUSE = { text: 'La casa es grande.', kind: 'sentence', from: 'es', to: 'en' };
const translate = ({ call }, fields = {}) => call('POST', '/translate', { ...HOUSE, ...fields });
const times = (count, task) =>
  Promise.all(Array.from({ length: count }, (_, index) => task(index)));
const countOf = (answers, wanted) => answers.filter(({ status }) => status === wanted).length;

/** Holds the engine's answers back until the returned function is called. */
function stallEngine() {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  vi.spyOn(engine, 'translate').mockImplementation((text) => released.then(() => text));
  return release;
}

/** Sends a sentence request, and returns a function that closes its connection. */
function startAbortableRequest({ call, token }, fields = {}) {
  const controller = new AbortController();
  const response = fetch(`${api.url}/translate`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    body: JSON.stringify({ ...HOUSE, ...fields }),
    signal: controller.signal,
  });
  return async () => {
    controller.abort();
    await expect(response).rejects.toThrow();
    // By the end of a later request, the server has seen the connection close.
    await call('GET', '/account');
  };
}

describe('a sentence', () => {
  test('is translated for a signed-in reader only', async () => {
    expect((await translate(user)).body).toMatchObject({
      translated: 'The house is big.',
      alternatives: [],
      truncated: false,
      allowance: { left: 9 },
    });
    expect((await translate({ call: api.guest })).status).toBe(401);
  });

  test('is refused with 503 only past MAX_QUEUED_SENTENCES', async () => {
    const releaseEngine = stallEngine();
    onTestFinished(releaseEngine);
    const premiumUser = await api.signUp({ premium: true });
    const acceptedCount = MAX_QUEUED_SENTENCES + 1;
    const responses = Array.from({ length: acceptedCount + 1 }, (_, index) =>
      translate(premiumUser, { text: `Frase ${index}.` }),
    );
    expect((await Promise.race(responses)).status).toBe(503);
    releaseEngine();
    expect(countOf(await Promise.all(responses), 200)).toBe(acceptedCount);
  });

  test('is modernised first', async () => {
    await translate(user, { text: 'Díjole que fué á casa.' });
    expect(engine.asked).toEqual(['Le dijo que fue a casa.']);
  });

  test('is cut only past 500 characters', async () => {
    const text = `${Array.from({ length: 80 }, (_, index) => `casa ${index}`)
      .join(' ')
      .slice(0, 499)}.`;
    expect((await translate(user, { text })).body).toMatchObject({
      translated: `English for: ${text}`,
      truncated: false,
    });
    expect((await translate(user, { text: `${text} Y más.` })).body).toMatchObject({
      translated: `English for: ${text.slice(0, -1).trim()}…`,
      truncated: true,
    });
  });

  test('gives the engine at most the last 500 characters of the preceding text', async () => {
    const translateSpy = vi.spyOn(engine, 'translate');
    await translate(user, { before: `${'Llovía mucho. '.repeat(100)}Ana entró.` });
    const [[, before]] = translateSpy.mock.calls;
    expect(before).toMatch(/^(Llovía|mucho).* Ana entró\.$/);
    expect(before.length).toBeLessThanOrEqual(500);
  });
});

describe('the queue', () => {
  const RUNNING_TEXT = 'El gato duerme.';
  const WAIT_TIMEOUT_MS = 10_000;
  let releaseEngine;
  let disconnectRunningRequest;

  const getEngineInputs = () => engine.translate.mock.calls.map(([text]) => text);
  const waitForQueueSize = (expectedSize) =>
    vi.waitFor(() => expect(countQueuedSentences()).toBe(expectedSize), WAIT_TIMEOUT_MS);

  beforeEach(async () => {
    releaseEngine = stallEngine();
    disconnectRunningRequest = startAbortableRequest(user, { text: RUNNING_TEXT });
    await vi.waitFor(() => expect(engine.translate).toHaveBeenCalledOnce(), WAIT_TIMEOUT_MS);
  });
  afterEach(() => releaseEngine());

  test('drops a sentence whose client disconnects', async () => {
    const disconnect = startAbortableRequest(user, { text: 'Nadie espera.' });
    await waitForQueueSize(1);
    await disconnect();
    await waitForQueueSize(0);
    releaseEngine();
    await translate(user);
    expect(getEngineInputs()).toEqual([RUNNING_TEXT, HOUSE.text]);
  });

  test('logs no engine failure for a dropped sentence', async () => {
    const logWarning = vi.spyOn(api.logger, 'warn');
    const disconnect = startAbortableRequest(user);
    await waitForQueueSize(1);
    await disconnect();
    await waitForQueueSize(0);
    expect(logWarning).not.toHaveBeenCalled();
  });

  test('answers a client when another that sent the same sentence disconnects', async () => {
    const source = { bookId: (await addTestBook(api)).id, place: 0 };
    const disconnect = startAbortableRequest(user, { source });
    await waitForQueueSize(1);
    const response = translate(await api.signUp(), { source });
    await waitForQueueSize(2);
    await disconnect();
    releaseEngine();
    expect(await response).toMatchObject({ status: 200, body: { translated: HOUSE.text } });
  });

  test('keeps its concurrency at 1 when the client of the running sentence disconnects', async () => {
    const response = translate(user);
    await waitForQueueSize(1);
    await disconnectRunningRequest();
    expect(getEngineInputs()).toEqual([RUNNING_TEXT]);
    releaseEngine();
    await response;
  });
});

describe('the daily limit', () => {
  const advanceTo = (time) => api.clock.advance(Date.parse(time) - api.clock.now());

  test('lets exactly ten through, from two servers at once', async () => {
    const second = await startApi({ ...api.context, db: await openDatabase(api.settings) });
    onTestFinished(second.stop);
    const callers = [user, { call: createCaller(`http://127.0.0.1:${second.port}`, user.token) }];
    const answers = await times(24, (index) =>
      translate(callers[index % 2], { text: `Frase ${index}.` }),
    );
    expect([countOf(answers, 200), countOf(answers, 402)]).toEqual([10, 14]);
  });

  test('does not apply to a premium reader', async () => {
    const premium = await api.signUp({ premium: true });
    const answers = await times(12, () => translate(premium));
    expect(answers.map(({ body }) => body.allowance)).toEqual(Array(12).fill(null));
  });

  test('counts neither a failure nor a request while no engine is ready', async () => {
    engine.timesOut = true;
    expect(await translate(user)).toMatchObject({ status: 503, body: { code: 'not-translated' } });
    Object.assign(engine, { timesOut: false, name: null });
    expect(await translate(user)).toMatchObject({ status: 503, body: { code: 'no-engine' } });
    engine.name = 'canned';
    expect((await translate(user)).body.allowance.left).toBe(9);
  });

  test('does not count a request whose connection was lost', async () => {
    const release = stallEngine();
    const disconnect = startAbortableRequest(user);
    await vi.waitFor(() => expect(engine.translate).toHaveBeenCalledOnce(), 10_000);
    await disconnect();
    release();
    expect((await translate(user)).body.allowance.left).toBe(9);
  });

  test("starts again at the reader's midnight", async () => {
    const madrid = { timeZone: 'Europe/Madrid' };
    api.clock.advance(DAY_MS - (api.clock.now() % DAY_MS));
    const [{ body }] = await times(10, () => translate(user, madrid));
    expect(new Date(body.allowance.resetsAt).toLocaleTimeString('en-GB', madrid)).toBe('00:00:00');

    advanceTo(body.allowance.resetsAt);
    api.clock.advance(-HOUR_MS / 2);
    expect((await translate(user, madrid)).status).toBe(402);
    api.clock.advance(HOUR_MS);
    expect((await translate(user, madrid)).body.allowance.left).toBe(9);
  });

  test('gives no extra day for a change of zone', async () => {
    api.clock.advance(DAY_MS - (api.clock.now() % DAY_MS));
    const [{ body }] = await times(10, () => translate(user, { timeZone: 'Asia/Tokyo' }));
    const { resetsAt } = body.allowance;
    advanceTo(resetsAt);
    api.clock.advance(-HOUR_MS);
    expect((await translate(user, { timeZone: 'Pacific/Auckland' })).status).toBe(402);

    advanceTo(resetsAt);
    const { allowance } = (await translate(user, { timeZone: 'Asia/Shanghai' })).body;
    expect(Date.parse(allowance.resetsAt) - Date.parse(resetsAt)).toBe(DAY_MS + HOUR_MS);
  });

  test('refuses a zone that is no name', async () => {
    expect((await translate(user, { timeZone: 'a\u0000' })).status).toBe(400);
  });
});

describe('the cache', () => {
  const from = ({ id }) => ({ source: { bookId: id, place: 0 } });
  const rowsOf = (where) => api.db.SentenceTranslation.count({ where });

  async function engineCallsForTwoReaders(fields) {
    for (const reader of [user, user, await api.signUp()]) await translate(reader, fields);
    return engine.asked.splice(0).length;
  }

  test('is shared only for text that stands in a catalog book', async () => {
    const book = await addTestBook(api);
    expect(await engineCallsForTwoReaders(from(book))).toBe(1);
    expect(await engineCallsForTwoReaders({ ...from(book), text: 'Mi diario.' })).toBe(2);
    expect(await engineCallsForTwoReaders({})).toBe(2);
  });

  test('is keyed on the preceding text', async () => {
    await translate(user, { text: 'Vino.', before: '¿Y Ana?' });
    await translate(user, { text: 'Vino.', before: '¿Y Juan?' });
    expect(await rowsOf({ ownerId: user.id })).toBe(2);
  });

  test('is keyed on the engine version', async () => {
    await translate(user);
    engine.name = 'another';
    await translate(user);
    expect(await rowsOf({ ownerId: user.id })).toBe(2);
  });

  test("keeps an import's sentences for its owner, and only as long as the book", async () => {
    const book = await addTestBook(api, { ownerId: user.id });
    expect(await engineCallsForTwoReaders(from(book))).toBe(2);
    expect(await rowsOf({ bookId: book.id, ownerId: user.id })).toBe(1);

    await api.db.Book.destroy({ where: { id: book.id } });
    expect((await translate(user, from(book))).status).toBe(200);
    expect(await rowsOf({ ownerId: user.id })).toBe(0);
  });

  test.each([
    { ageDays: 89, expectedRowCount: 1 },
    { ageDays: 91, expectedRowCount: 0 },
  ])(
    'has a row count of $expectedRowCount after a sweep at $ageDays days',
    async ({ ageDays, expectedRowCount }) => {
      await translate(user);
      api.clock.advance(ageDays * DAY_MS);
      await startTranslationSweep(api).stop();
      expect(await rowsOf({ ownerId: user.id })).toBe(expectedRowCount);
    },
  );

  test('goes with the account', async () => {
    await translate(user);
    await user.call('DELETE', '/account');
    expect(await rowsOf({ ownerId: user.id })).toBe(0);
    expect(await api.db.UsageCounter.findByPk(user.id)).toBeNull();
  });
});
