import type { BookOutline } from '@glosa/core/book';
import { readingsIn, type Glossary } from '@glosa/core/glossary';
import type { Reading } from '@glosa/core/translation';

import { fetchGlossaryOutline, fetchGlossaryShard } from '@/api/translations';
import { glossaryFiles, type GlossaryIndex } from '@/db/glossary-files';
import { createTurns } from '@/utils/turns';

import type { AccountContext } from '../context';

type Book = Pick<BookOutline, 'id'>;
type DownloadOptions = { onProgress?(fraction: number): void; signal?: AbortSignal };
type OpenGlossary = { index: GlossaryIndex; shards: Map<number, Glossary> };

/** Lower than the first `contentVersion` of any book. */
const OUTDATED_VERSION = 0;

function shardOf({ firstWords }: GlossaryIndex, key: string): number {
  return Math.max(
    0,
    firstWords.findLastIndex((word) => word <= key),
  );
}

/** The downloaded word translations of whole books. */
export function createGlossaries({ api, device, files }: AccountContext) {
  const turns = new Map<string, ReturnType<typeof createTurns>>();
  /** Only the book being read stays in memory. */
  let current: { bookId: string; opening: Promise<OpenGlossary | null> } | undefined;
  let lastUsed: OpenGlossary | null = null;

  const stored = (bookId: string) =>
    glossaryFiles(files, bookId)
      .readIndex()
      .catch(() => null);

  function open(bookId: string): Promise<OpenGlossary | null> {
    if (current?.bookId !== bookId) {
      const opening = stored(bookId).then((index) => index && { index, shards: new Map() });
      current = { bookId, opening };
    }
    return current.opening;
  }

  /** Changes to one book's files run in turn. */
  function change(bookId: string, task: () => Promise<void>): Promise<void> {
    const inTurn = turns.get(bookId) ?? createTurns();
    turns.set(bookId, inTurn);
    return inTurn(task).finally(() => {
      current = undefined;
      lastUsed = null;
    });
  }

  /** The next update replaces a damaged copy, whose intact shards go on answering until then. */
  function markOutdated(bookId: string, index: GlossaryIndex): void {
    if (index.contentVersion === OUTDATED_VERSION) return;
    change(bookId, async () => {
      if ((await stored(bookId))?.copy !== index.copy) return;
      await glossaryFiles(files, bookId).writeIndex({ ...index, contentVersion: OUTDATED_VERSION });
    }).catch(() => {});
  }

  function peek(key: string, glossary = lastUsed): Reading[] | undefined {
    const shard = glossary?.shards.get(shardOf(glossary.index, key));
    return shard && readingsIn(shard, key);
  }

  async function get(bookId: string, key: string): Promise<Reading[] | undefined> {
    const glossary = await open(bookId);
    if (!glossary) return undefined;
    lastUsed = glossary;
    const { index, shards } = glossary;
    const number = shardOf(index, key);
    if (!shards.has(number)) {
      const shard = await glossaryFiles(files, bookId)
        .readShard(index.copy, number)
        .catch(() => null);
      if (shard) shards.set(number, shard);
      else markOutdated(bookId, index);
    }
    return peek(key, glossary);
  }

  async function fetchCopy(bookId: string, { onProgress, signal }: DownloadOptions) {
    const book = glossaryFiles(files, bookId);
    const request = { bookId, country: device.region(), signal };
    const outline = await fetchGlossaryOutline(api, request);
    const { contentVersion: version, firstWords } = outline;
    const copy = device.randomUuid();
    try {
      let bytes = 0;
      for (const index of firstWords.keys()) {
        const shard = await fetchGlossaryShard(api, request, { index, version });
        bytes += await book.writeShard(copy, index, shard);
        onProgress?.((index + 1) / firstWords.length);
      }
      await book.writeIndex({ ...outline, bytes, copy });
    } finally {
      await book.sweep();
    }
  }

  return {
    open,
    peek,
    get,
    stored,
    size: async ({ id }: Book) =>
      (await fetchGlossaryOutline(api, { bookId: id, country: device.region() })).bytes,
    /** An older copy goes on answering until the new one is whole. */
    download: ({ id }: Book, options: DownloadOptions = {}) =>
      change(id, () => fetchCopy(id, options)),
    remove: (bookId: string) => change(bookId, glossaryFiles(files, bookId).remove),
  };
}

export type Glossaries = ReturnType<typeof createGlossaries>;
