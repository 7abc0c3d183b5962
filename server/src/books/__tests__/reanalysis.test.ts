import { unpackChunk } from '@glosa/core/chunk-codec';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';

import { addTestBook } from '../../../../test/support/books';
import { startTestApi } from '../../../../test/support/test-api';
import { findOutdatedBooks, reanalyzeBook } from '../reanalysis';
import { readOutline } from '../store';

let api, spanish;
beforeAll(async () => {
  api = await startTestApi();
  spanish = await api.spanish;
});
afterAll(() => api.stop());

function addAnalyzedWith(differences, book = {}) {
  return addTestBook({ db: api.db, spanish: { ...spanish, ...differences } }, book);
}

it('never trades an analysis with the reference dictionary for one without', async () => {
  const { id } = await addAnalyzedWith({ version: 'old', hasReference: true });
  const without = { ...spanish, version: 'new', hasReference: false };

  await reanalyzeBook(api.db, without, id);

  expect((await readOutline(api.db, id)).contentVersion).toBe(1);
  expect(await findOutdatedBooks(api.db, without)).not.toContain(id);
  expect(await findOutdatedBooks(api.db, { ...without, hasReference: true })).toContain(id);
});

it('replaces a book once when two workers analyse it together', async () => {
  const { id } = await addAnalyzedWith({ version: 'old' });
  await Promise.all([reanalyzeBook(api.db, spanish, id), reanalyzeBook(api.db, spanish, id)]);
  expect((await readOutline(api.db, id)).contentVersion).toBe(2);
});

it('does not bring back a book that is deleted during its analysis', async () => {
  const { id } = await addAnalyzedWith({ version: 'old' }, { chapters: ['Hola.'] });
  const transaction = await api.db.sequelize.transaction();
  await api.db.Book.destroy({ where: { id }, transaction });
  const analyze = vi.fn(() => {
    void transaction.commit();
    return [];
  });

  await reanalyzeBook(api.db, { ...spanish, analyze }, id);

  expect(analyze).toHaveBeenCalledOnce();
  expect(await api.db.Book.count({ where: { id } })).toBe(0);
});

it('has a worker analyse an import again, at the same places, when the rules change', async () => {
  const owner = await api.signUp();
  const before = await addAnalyzedWith(
    { version: 'old', analyze: () => [] },
    { ownerId: owner.id, chapters: ['Hola.', 'Ya voy.'] },
  );

  await api.startWorker();
  const read = (call) => call('GET', `/books/${before.id}/chunks/1?version=2`);
  await expect.poll(() => read(owner.call), { timeout: 30_000 }).toMatchObject({ status: 200 });

  const [block] = unpackChunk((await read(owner.call)).body);
  expect(block.sentences).toMatchObject([
    { id: String(before.chapters[1].place), text: 'Ya voy.' },
  ]);
  expect((await read(api.guest)).status).toBe(404);
});
