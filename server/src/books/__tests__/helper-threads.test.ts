import { afterAll, expect, test, vi } from 'vitest';

import { contentContext } from '../../../../test/support/books';
import { PROSE } from '../../../../test/support/epub';
import { loadSpanish } from '../../spanish/load';
import { createHelperThreads } from '../helper-threads';
import { prepareBook } from '../prepare';

const context = contentContext();
const spanish = await loadSpanish(context);
const threads = createHelperThreads(context, 1);
afterAll(threads.stop);

const novel = {
  title: 'El molinero',
  author: null,
  firstStoryChapter: 1,
  chapters: [450, 460, 470, 480, 1].map((paragraphs, index) => ({
    title: `Capítulo ${index + 1}`,
    blocks: Array(paragraphs).fill({ kind: 'paragraph', text: PROSE }),
  })),
};

const comparable = ({ chunks, ...rest }) => ({
  ...rest,
  chunks: chunks.map(({ chapter, data }) => [chapter, Buffer.from(data).toString('base64')]),
});

test('a book that a helper shares comes out the same', async () => {
  const helper = vi.fn(await threads.getAnalyzers(spanish.version)[0]);
  const shared = await prepareBook(novel, spanish, [Promise.resolve(helper)]);
  expect(helper).toHaveBeenCalled();
  expect(comparable(shared)).toEqual(comparable(await prepareBook(novel, spanish)));
});

test('a helper with other dictionaries stays out', async () => {
  expect(await threads.getAnalyzers('another version')[0]).toBeNull();
});

test('a helper that never gets ready delays nothing', async () => {
  const { outline } = await prepareBook(novel, spanish, [new Promise(() => {})]);
  expect(outline.chapters).toHaveLength(5);
});

test('a helper that fails gives an error, and no book with a gap', async () => {
  const helpers = [Promise.resolve(() => Promise.reject(new Error('Out of memory')))];
  await expect(prepareBook(novel, spanish, helpers)).rejects.toThrow('Out of memory');
});
