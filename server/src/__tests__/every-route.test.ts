import { randomUUID } from 'node:crypto';

import { catalogItem } from '@glosa/core/library';
import { afterAll, describe, expect, test } from 'vitest';

import { addTestBook } from '../../../test/support/books';
import { listRoutes } from '../../../test/support/routes';
import { startTestApi } from '../../../test/support/test-api';
import { seedWords, testWord } from '../../../test/support/words';
import { putImport } from '../library/items';

/** Any route that is not named here must ask a guest to sign in. */
const OPEN_TO_GUESTS = [
  /^GET \/(live|health|account\/deleted|catalog|covers\/|conjugations\/)/,
  /^GET \/books\/:id($|\/chunks)/,
  /^POST \/translate$/,
  /^(GET|POST) \/auth\//,
];
const PRIVATE_TEXT = 'Secreto';

const api = await startTestApi();
afterAll(api.stop);

const routes = listRoutes(api.context);

const now = () => new Date(api.clock.now()).toISOString();
const owner = await api.signUp({ premium: true });
const book = await addTestBook(api, {
  ownerId: owner.id,
  title: PRIVATE_TEXT,
  chapters: [PRIVATE_TEXT],
});
const item = { ...catalogItem({ ...book, chapterCount: 1 }, now()), source: 'import' };
await api.db.sequelize.transaction((transaction) => putImport(api, owner.id, item, transaction));
await seedWords(api, owner, [testWord('olla', { translation: PRIVATE_TEXT, grades: ['good'] })]);

async function ownersData() {
  const { library, positions, words, facts } = (await owner.call('GET', '/sync')).body;
  return { library, positions, words, facts, account: (await owner.call('GET', '/account')).body };
}
const before = await ownersData();

/** A well-formed request that names the owner's book, word or review wherever the route allows. */
function callNamingOwnersData(call, route) {
  const [method, pattern] = route.split(' ');
  const ids = { words: 'olla', reviews: before.words[0].reviews[0].id };
  const id = ids[pattern.split('/')[1]] ?? book.id;
  const path = pattern.replace(':index', '0').replace(/:\w+/, id);
  const query = { userId: owner.id, savedWordId: 'olla', updatedAt: now() };
  const body = {
    ...query,
    ...{ id, edit: { note: randomUUID() }, grade: 'again', reviewedAt: now(), value: 1 },
    ...{ libraryItemId: book.id, chapterIndex: 0, sentenceId: '0', offset: 0, percent: 1 },
    ...{ country: 'MX', proof: null },
  };
  return call(method, `${path}?${new URLSearchParams(query)}`, method === 'GET' ? undefined : body);
}

test('the walk finds the routes, and its requests reach the data when the owner makes them', async () => {
  expect(routes).toEqual(expect.arrayContaining(['PUT /words/:id', 'DELETE /account']));
  expect((await callNamingOwnersData(owner.call, 'GET /books/:id')).body.title).toBe(PRIVATE_TEXT);
});

describe.each(routes)('%s', (route) => {
  async function expectNoAccess(call) {
    const { status, body } = await callNamingOwnersData(call, route);
    expect(status).toBeLessThan(500);
    if (/^GET .*:id/.test(route)) expect([401, 404]).toContain(status);
    expect(JSON.stringify(body)).not.toContain(PRIVATE_TEXT);
    expect(JSON.stringify(body)).not.toContain(owner.email);
    expect(await ownersData()).toEqual(before);
    return status;
  }

  test("keeps a guest from a reader's data", async () => {
    const isOpen = OPEN_TO_GUESTS.some((pattern) => pattern.test(route));
    expect((await expectNoAccess(api.guest)) === 401).toBe(!isOpen);
  });

  test('forbids HTTP caching of its response', async () => {
    const caller = route.startsWith('GET') ? owner : await api.signUp({ premium: true });
    const { headers } = await callNamingOwnersData(caller.call, route);
    expect(headers.get('cache-control')).toContain('no-store');
  });

  test("keeps another user from a reader's data", async () => {
    const other = await api.signUp({ premium: true });
    expect(await expectNoAccess(other.call)).not.toBe(401);
  });
});
