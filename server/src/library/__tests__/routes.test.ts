import { catalogItem, REMOVAL_UNDO_MS } from '@glosa/core/library';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { addTestBook } from '../../../../test/support/books';
import { startTestApi } from '../../../../test/support/test-api';
import { finishRemovals, putImport } from '../items';

let api;
beforeAll(async () => {
  api = await startTestApi();
});
afterAll(() => api.stop());

const now = () => new Date(api.clock.now()).toISOString();
const add = async (user, id, country = 'US') =>
  (await user.call('POST', `/library?country=${country}`, { id, updatedAt: now() })).status;
const remove = (user, id) => user.call('DELETE', `/library/${id}?updatedAt=${now()}`);
const itemsOf = async (user) => (await user.call('GET', '/library')).body.items;
const put = (user, item) =>
  api.db.sequelize.transaction((transaction) => putImport(api, user.id, item, transaction));

async function userWithImport() {
  const user = await api.signUp();
  const outline = await addTestBook(api, { ownerId: user.id, title: 'Mi diario' });
  const item = { ...catalogItem({ ...outline, chapterCount: 2 }, now()), source: 'import' };
  await put(user, item);
  return { user, item };
}

async function erasedBySweep() {
  const erased = [];
  await finishRemovals(api, async (id) => erased.push(id));
  return erased;
}

test('a book is added once, and only in a country that offers it', async () => {
  const user = await api.signUp();
  const { id } = await addTestBook(api, { title: 'La busca', countries: ['CA'] });
  expect([await add(user, id), await add(user, 'no-such-book')]).toEqual([451, 404]);
  expect([await add(user, id, 'CA'), await add(user, id, 'CA')]).toEqual([204, 204]);
  expect(await itemsOf(user)).toMatchObject([
    { id, catalogBookId: id, title: 'La busca', status: 'ready', chapterCount: 2 },
  ]);
});

test('a removal can be undone abroad, but the book cannot be added again later', async () => {
  const user = await api.signUp();
  const { id } = await addTestBook(api, { countries: ['CA'] });
  await add(user, id, 'CA');
  const items = await itemsOf(user);
  await remove(user, id);
  expect(await itemsOf(user)).toEqual([]);
  await add(user, id);
  expect(await itemsOf(user)).toEqual(items);

  await remove(user, id);
  api.clock.advance(REMOVAL_UNDO_MS + 1);
  expect(await add(user, id)).toBe(451);
  expect(await erasedBySweep()).not.toContain(id);
});

test('an import whose removal was undone is never erased', async () => {
  const { user, item } = await userWithImport();
  await remove(user, item.id);
  expect(await erasedBySweep()).not.toContain(item.id);
  await add(user, item.id);
  api.clock.advance(REMOVAL_UNDO_MS + 1);
  expect(await erasedBySweep()).not.toContain(item.id);
  expect(await itemsOf(user)).toEqual([item]);
});

test('a removed import is erased once, and late work does not bring it back', async () => {
  const { user, item } = await userWithImport();
  await remove(user, item.id);
  await put(user, { ...item, wordCount: 9000 });
  expect(await itemsOf(user)).toEqual([]);

  api.clock.advance(REMOVAL_UNDO_MS + 1);
  expect(await erasedBySweep()).toEqual([item.id]);
  expect(await erasedBySweep()).toEqual([]);
  await put(user, item);
  expect(await add(user, item.id)).toBe(404);
  expect((await user.call('GET', '/sync')).body.library).toMatchObject([{ item: null }]);
});

test('the later position wins, whatever the order of arrival and precision of its time', async () => {
  const user = await api.signUp();
  const { id: libraryItemId } = await addTestBook(api);
  const position = { libraryItemId, chapterIndex: 0, offset: 0, percent: 5 };
  const send = (fields) => user.call('PUT', '/position', { ...position, ...fields });
  await send({ sentenceId: '200', updatedAt: '2020-01-01T10:00:00.5Z' });
  await send({ sentenceId: '20', updatedAt: '2020-01-01T10:00:00Z' });
  expect((await send({ sentenceId: '9', percent: 101, updatedAt: now() })).status).toBe(400);
  expect((await user.call('GET', '/sync')).body.positions).toMatchObject([{ sentenceId: '200' }]);
});
