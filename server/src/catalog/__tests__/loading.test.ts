import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { testSource } from '../../../../test/support/books';
import { startTestApi } from '../../../../test/support/test-api';
import { createLogger } from '../../logger';
import { loadWork, withdrawOtherWorks } from '../loading';
import { readStories } from '../stories';
import { readWorks } from '../works';

const stories = await readStories();

let api, warnings;
beforeEach(async () => {
  warnings = [];
  const write = (line) => warnings.push(JSON.parse(line).msg);
  api = await startTestApi({ logger: createLogger({ LOG_LEVEL: 'warn' }, { write }) });
});
afterEach(() => api.stop());

const catalog = async () => (await api.guest('GET', '/catalog')).body.books;

function work(changes = {}, text = 'Hola.') {
  return {
    entry: { ...stories[0].entry, ...changes },
    readSource: vi.fn(async () => testSource([text])),
  };
}

describe('a worker with no network and no mirror', () => {
  it('loads the starter stories, and says in one line what is missing', async () => {
    const isFilling = async () => (await api.guest('GET', '/catalog')).body.filling;
    expect(await isFilling()).toBe(true);
    await api.startWorker();
    await expect.poll(isFilling, { timeout: 30_000 }).toBe(false);

    const classics = (await readWorks()).length - stories.length;
    expect(warnings).toEqual([
      expect.stringMatching(
        `${classics} of the classics and the reference dictionary.*CONTENT_MIRROR`,
      ),
    ]);
    expect(await catalog()).toMatchObject(
      stories.map(({ entry }) => ({ id: entry.id, level: 'A2', edition: 'retelling' })),
    );
  });
});

describe('loadWork', () => {
  it('updates a description and a date without reading the file', async () => {
    await loadWork(api, work(), 0);
    const changes = { description: 'Better.', firstPublished: 1335 };
    const changed = work(changes);

    expect(await loadWork(api, changed, 0)).toBe('current');
    expect(changed.readSource).not.toHaveBeenCalled();
    expect(await catalog()).toMatchObject([{ ...changes, contentVersion: 1 }]);
  });

  it('replaces a changed text, but keeps the old one while the file is missing', async () => {
    await loadWork(api, work(), 0);
    const changed = work({ fingerprint: 'new' }, 'Buenos días.');

    expect(await loadWork(api, { ...changed, readSource: async () => null }, 0)).toBe('missing');
    expect(await catalog()).toMatchObject([{ wordCount: 1, contentVersion: 1 }]);
    expect(await loadWork(api, changed, 0)).toBe('loaded');
    expect(await catalog()).toMatchObject([{ wordCount: 2, contentVersion: 2 }]);
  });

  it('logs a work that does not fit its file, rather than failing', async () => {
    const readSource = () => Promise.reject(new Error('No such marker.'));
    expect(await loadWork(api, { ...work({ title: 'Roto' }), readSource }, 0)).toBe('unreadable');
    expect(warnings).toEqual(['Could not read Roto']);
  });

  it('stores a book once when two workers load it together', async () => {
    const outcomes = await Promise.all([loadWork(api, work(), 0), loadWork(api, work(), 0)]);
    expect(outcomes.sort()).toEqual(['current', 'loaded']);
    expect(await catalog()).toMatchObject([{ contentVersion: 1 }]);
  });
});

it('stops listing a work that left the manifest, and keeps its text for libraries', async () => {
  const [kept, withdrawn] = [work({ id: 'kept' }), work({ id: 'withdrawn' })];
  await loadWork(api, kept, 0);
  await loadWork(api, withdrawn, 1);

  await withdrawOtherWorks(api.db, [kept]);

  expect(await catalog()).toMatchObject([{ id: 'kept' }]);
  expect(await api.db.Book.count()).toBe(2);
});
