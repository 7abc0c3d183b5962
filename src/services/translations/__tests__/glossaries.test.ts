import { expect, test } from 'vitest';

import { addTestBook } from '../../../../test/support/books';
import { wordAlone } from '../term';
import { startReadingPhone } from './reading-phone';

const STORY = 'Sin embargo, el constructor vino sin vino. Él díjole que los árboles dormían.';
const ENOUGH_FOR_THREE_SHARDS = Array.from({ length: 995 }, (_, index) => index).join(', ');

async function start() {
  const reading = await startReadingPhone();
  const book = await addTestBook(reading.api, { chapters: [STORY, ENOUGH_FOR_THREE_SHARDS] });
  const words = reading
    .sentencesOf(STORY)
    .flatMap((sentence) => sentence.tokens.map((_, token) => ({ sentence, token })))
    .flatMap((word) => [word, wordAlone(word)]);
  return {
    ...reading,
    book,
    glossaries: () => reading.translations().glossaries,
    glossStory: () => reading.translations().glossAll(book.id, words),
    files: () =>
      [...reading.phone.device.disk.files.keys()].filter((path) => path.includes('glossaries')),
  };
}

test('with the download, every word answers offline as it does online', async () => {
  const { book, glossaries, glossStory, network, phone } = await start();
  const online = await glossStory();
  expect(new Set(online.map(({ kind }) => kind))).toEqual(new Set(['found']));

  const progress = [];
  const estimate = await glossaries().size(book);
  await glossaries().download(book, { onProgress: (fraction) => progress.push(fraction) });
  expect(progress).toEqual([1 / 3, 2 / 3, 1]);
  expect((await glossaries().stored(book.id)).bytes / estimate).toBeCloseTo(1, 0);

  network.cut();
  expect(await glossStory()).toEqual(online);
  await phone.restart();
  expect(await glossStory()).toEqual(online);
});

test('the old copy stays until the new one is whole', async () => {
  const { api, book, glossaries, glossStory, network, files } = await start();
  await glossaries().download(book);
  const [oldFiles, oldGlosses] = [files(), await glossStory()];
  await addTestBook(api, { id: book.id, chapters: [ENOUGH_FOR_THREE_SHARDS] });

  await expect(glossaries().download(book, { onProgress: network.cut })).rejects.toMatchObject({
    code: 'offline',
  });
  expect(files()).toEqual(oldFiles);
  expect(await glossStory()).toEqual(oldGlosses);

  network.mend();
  await glossaries().download(book);
  expect((await glossaries().stored(book.id)).contentVersion).toBe(2);
  expect(files()).toHaveLength(3);
});

test('cancelling leaves nothing, and nor does removing in mid-download', async () => {
  const { book, glossaries, files } = await start();
  const cancel = new AbortController();
  const cancelled = glossaries().download(book, {
    signal: cancel.signal,
    onProgress: () => cancel.abort(),
  });
  await expect(cancelled).rejects.toMatchObject({ code: 'cancelled' });
  expect(files()).toEqual([]);

  await Promise.all([glossaries().download(book), glossaries().remove(book.id)]);
  expect(files()).toEqual([]);
  expect(await glossaries().stored(book.id)).toBeNull();
});

test('the server answers for a damaged shard', async () => {
  const { book, glossaries, glossStory, phone, files } = await start();
  const online = await glossStory();
  await glossaries().download(book);
  phone.device.disk.files.set(
    files().find((path) => path.endsWith('/2.json')),
    '{"v":1,',
  );
  expect(await glossStory()).toEqual(online);
});

test('a damaged shard marks the glossary as outdated', async () => {
  const { book, glossaries, glossStory, phone, files } = await start();
  await glossaries().download(book);
  phone.device.disk.files.delete(files().find((path) => path.endsWith('/2.json')));
  await glossStory();
  await expect.poll(async () => (await glossaries().stored(book.id)).contentVersion).toBe(0);
});
