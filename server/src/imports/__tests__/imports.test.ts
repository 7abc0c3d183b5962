import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';

import { unpackChunk } from '@glosa/core/chunk-codec';
import { libraryItemSchema, REMOVAL_UNDO_MS } from '@glosa/core/library';
import { IMPORT_TIMEOUT_MS, MAX_EPUB_BYTES } from '@glosa/core/limits';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import {
  buildEpub,
  buildPictureEpub,
  buildProtectedEpub,
  noise,
  PNG,
  PROSE,
  uploadEpub,
} from '../../../../test/support/epub';
import { startTestApi } from '../../../../test/support/test-api';
import { processImport } from '../process';
import { sweepImports } from '../upkeep';

let api;
let user;
beforeAll(async () => void (api = await startTestApi()));
beforeEach(async () => void (user = await api.signUp({ premium: true })));
afterAll(() => api.stop());

const library = async () => (await user.call('GET', '/library')).body.items;
const now = () => new Date(api.clock.now()).toISOString();
const remove = (id) => user.call('DELETE', `/library/${id}?updatedAt=${now()}`);
const upload = async (bytes?, options?) => (await uploadEpub(user, bytes, options)).body;

async function importBook(bytes?, options?) {
  await processImport(api.context, (await upload(bytes, options)).id);
  return (await library())[0];
}

function sweepAfter(ms) {
  api.clock.advance(ms);
  return sweepImports(api.context);
}

async function tablesHolding(id) {
  const columns = { Import: 'id', ImportPart: 'importId', ImportCover: 'importId', Book: 'id' };
  const tables = [];
  for (const [model, column] of Object.entries(columns)) {
    if (await api.db[model].count({ where: { [column]: id } })) tables.push(model);
  }
  return tables;
}

/** Gives the status that a request gets when only its headers have been sent. */
async function statusBeforeBody(token, length) {
  const headers = { authorization: `Bearer ${token}`, 'content-length': length };
  const sending = request(`${api.url}/imports`, { method: 'POST', headers });
  sending.flushHeaders();
  const [answer] = await once(sending, 'response');
  sending.destroy();
  return answer.statusCode;
}

describe('an upload', () => {
  test('becomes a book that only its owner can read', async () => {
    const bytes = buildEpub({ cover: PNG, files: { 'OPS/plate.jpg': noise(2_500_000) } });
    const { status, body } = await uploadEpub(user, bytes);
    expect(status).toBe(202);
    expect(libraryItemSchema.parse(body)).toMatchObject({
      title: 'El molinero',
      status: 'processing',
      fileSizeBytes: bytes.length,
    });

    await processImport(api.context, body.id);
    const [item] = await library();
    expect(item).toMatchObject({ id: body.id, status: 'ready', notice: null, chapterCount: 1 });
    expect(await tablesHolding(item.id)).toEqual(['Import', 'ImportCover', 'Book']);
    const text = `/books/${item.id}/chunks/0`;
    expect(unpackChunk((await user.call('GET', text)).body)[1].text).toBe(PROSE);
    expect((await user.call('GET', item.coverUrl)).headers.get('content-type')).toBe('image/png');

    const other = await api.signUp();
    expect((await other.call('GET', text)).status).toBe(404);
    expect((await other.call('GET', item.coverUrl)).status).toBe(404);
    expect((await api.guest('GET', item.coverUrl)).status).toBe(401);
  });

  test('has a word with soft hyphens as one token', async () => {
    const { id } = await importBook(
      buildEpub({ pages: { 'a.xhtml': '<p>La ven&#173;ta&#173;na.</p>' } }),
    );
    const [{ sentences }] = unpackChunk((await user.call('GET', `/books/${id}/chunks/0`)).body);
    expect(sentences[0].text).toBe('La ventana.');
    expect(sentences[0].tokens[1]).toMatchObject({
      surface: 'ventana',
      lemma: 'ventana',
      start: 3,
      end: 10,
    });
  });

  test("without a title takes its file's name", async () => {
    const item = await importBook(buildEpub({ title: '' }), { name: 'El_año_nuevo.EPUB' });
    expect(item.title).toBe('El año nuevo');
  });

  test.each([
    ['not-spanish', { 'a.xhtml': 'The miller lived by the river. '.repeat(9) }],
    ['incomplete', { 'a.xhtml': PROSE, 'b.xhtml': null }],
  ])('is ready with the notice %s', async (notice, pages) => {
    expect(await importBook(buildEpub({ pages }))).toMatchObject({ status: 'ready', notice });
  });

  test('of pictures fails with that reason', async () => {
    const item = await importBook(buildPictureEpub());
    expect(item).toMatchObject({ status: 'failed', failureReason: 'no-text' });
    expect(await tablesHolding(item.id)).toEqual(['Import']);
  });

  test('sent and processed twice makes one book', async () => {
    const id = randomUUID();
    const answers = await Promise.all([upload(buildEpub(), { id }), upload(buildEpub(), { id })]);
    expect(answers[0]).toEqual(answers[1]);
    await Promise.all([processImport(api.context, id), processImport(api.context, id)]);
    expect(await library()).toMatchObject([{ id, status: 'ready' }]);
    expect((await user.call('GET', `/books/${id}`)).body.contentVersion).toBe(1);
  });

  test("cannot take the id of someone else's book", async () => {
    const { id } = await importBook();
    const answer = await uploadEpub(await api.signUp({ premium: true }), buildEpub(), { id });
    expect(answer).toMatchObject({ status: 409, body: { code: 'id-taken' } });
  });
});

describe('a refusal', () => {
  test.each([
    [422, 'copy-protected', buildProtectedEpub, 'a.epub'],
    [422, 'invalid', () => noise(MAX_EPUB_BYTES), 'a.epub'],
    [415, 'not-epub', buildEpub, 'a.pdf'],
    [413, 'too-large', () => Buffer.alloc(MAX_EPUB_BYTES + 1), 'a.epub'],
  ])('%i %s leaves nothing', async (status, code, make, name) => {
    const id = randomUUID();
    expect(await uploadEpub(user, make(), { id, name })).toMatchObject({ status, body: { code } });
    expect(await library()).toEqual([]);
    expect(await tablesHolding(id)).toEqual([]);
  });

  test('comes before the body for a free account, or a file that says it is too large', async () => {
    expect(await statusBeforeBody((await api.signUp()).token, 1000)).toBe(402);
    expect(await statusBeforeBody(user.token, 2 * MAX_EPUB_BYTES)).toBe(413);
  });

  test('answers a request without a file', async () => {
    expect((await user.call('POST', '/imports', {})).status).toBe(400);
    const multipart = { 'content-type': 'multipart/form-data; boundary=x' };
    expect((await user.call('POST', '/imports', {}, multipart)).status).toBe(400);
  });
});

test('with no worker, an import times out after ten minutes and stays failed', async () => {
  const { id } = await upload();
  await sweepAfter(IMPORT_TIMEOUT_MS * 0.9);
  expect(await library()).toMatchObject([{ status: 'processing' }]);

  api.clock.advance(IMPORT_TIMEOUT_MS * 0.1);
  const timedOut = [{ status: 'failed', failureReason: 'timeout' }];
  await expect.poll(library, { timeout: 30_000 }).toMatchObject(timedOut);
  await processImport(api.context, id);
  expect(await library()).toMatchObject(timedOut);
  expect(await tablesHolding(id)).toEqual(['Import']);
});

describe('deleting', () => {
  test('can be undone for a while, and then erases the book', async () => {
    const { id } = await importBook(buildEpub({ cover: PNG }));
    await remove(id);
    await sweepAfter(REMOVAL_UNDO_MS / 2);
    await user.call('POST', '/library', { id, updatedAt: now() });
    await sweepAfter(REMOVAL_UNDO_MS);
    expect((await user.call('GET', `/books/${id}`)).status).toBe(200);

    await remove(id);
    await sweepAfter(REMOVAL_UNDO_MS);
    expect((await uploadEpub(user, buildEpub(), { id })).status).toBe(409);
    expect(await tablesHolding(id)).toEqual([]);
  });

  test.each([
    ['the book', (id) => remove(id).then(() => sweepAfter(REMOVAL_UNDO_MS))],
    ['the account', () => user.call('DELETE', '/account')],
  ])('%s in mid-processing leaves nothing', async (_name, erase) => {
    const { id } = await upload(buildEpub({ cover: PNG }));
    // The worker's only transaction is the one that stores the finished book.
    const sequelize = Object.create(api.db.sequelize);
    sequelize.transaction = (work) => erase(id).then(() => api.db.sequelize.transaction(work));
    await processImport({ ...api.context, db: { ...api.db, sequelize } }, id);
    expect(await tablesHolding(id)).toEqual([]);
  });
});
