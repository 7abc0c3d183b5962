import type { Block, BookOutline } from '@glosa/core/book';
import { unpackChunk } from '@glosa/core/chunk-codec';
import QuickLRU from 'quick-lru';

import { createBookApi } from '@/api/books';
import { ApiError } from '@/api/client';
import { openBookFiles } from '@/db/book-files';
import { createStore, type Store } from '@/stores/store';
import type { Downloadable } from '@/types/downloads';

import type { AccountContext } from '../context';
import { createCopies, type Copies } from './copies';
import { createCovers } from './covers';
import { downloadChunks } from './text-download';

const CHUNKS_IN_MEMORY = 8;
const STALE = 'stale-version';

/** A book's text, from memory, the phone or the server. Requests reject with an ApiError. */
export type Books = {
  outline(bookId: string): Promise<BookOutline>;
  /** The code "stale-version" means that the outline must be asked for again. */
  chunk(outline: BookOutline, index: number): Promise<Block[]>;
  /** The server's outline, whichever version the phone reads. */
  latestOutline(bookId: string, signal?: AbortSignal): Promise<BookOutline>;
  text: Downloadable;
  /** Zero when the phone holds nothing of the book. */
  versionInUse(bookId: string): Promise<number>;
  /** How often a downloaded book has turned out to be damaged or out of date. */
  flaws: Store<number>;
  covers: ReturnType<typeof createCovers>;
  trimSamples: Copies['trim'];
};

// Reading goes on when the phone is too full to keep what is read.
const ignoreFullPhone = () => {};

export function createBooks({ api, device, files: fileStorage }: AccountContext): Books {
  const server = createBookApi(api, () => device.region());
  const files = openBookFiles(fileStorage);
  const copies = createCopies(files, device.clock);
  const chunks = new QuickLRU<string, Promise<Block[]>>({ maxSize: CHUNKS_IN_MEMORY });
  const flaws = createStore(0);
  const reportFlaw = () => flaws.set(flaws.get() + 1);
  const latestVersions = new Map<string, number>();
  const refusedVersions = new Map<string, number>();

  const isCurrent = ({ id, contentVersion }: BookOutline) =>
    (latestVersions.get(id) ?? contentVersion) === contentVersion;

  async function askServer(id: string, signal?: AbortSignal): Promise<BookOutline> {
    const latest = await server.outline(id, signal);
    latestVersions.set(id, latest.contentVersion);
    return latest;
  }

  const text: Downloadable = {
    async stored(id) {
      const copy = await copies.get(id);
      return copy?.bytes ? { bytes: copy.bytes, current: isCurrent(copy.outline) } : null;
    },
    async download(id, transfer) {
      const latest = await askServer(id, transfer.signal);
      await copies.begin(latest);
      await copies.complete(latest, await downloadChunks({ server, files }, latest, transfer));
    },
    remove: copies.remove,
  };

  async function latestOutline(id: string, signal?: AbortSignal): Promise<BookOutline> {
    const latest = await askServer(id, signal);
    if ((await text.stored(id))?.current === false) reportFlaw();
    return latest;
  }

  async function outline(id: string): Promise<BookOutline> {
    const copy = await copies.get(id);
    if (copy && refusedVersions.get(id) !== copy.outline.contentVersion) {
      // Looks for a newer version in the background. Offline, the next opening does.
      if (copy.bytes && !latestVersions.has(id)) latestOutline(id).catch(() => {});
      return copy.outline;
    }
    const latest = await askServer(id);
    await copies.adopt(latest).catch(ignoreFullPhone);
    return latest;
  }

  async function loadChunk(wanted: BookOutline, index: number): Promise<Block[]> {
    const { id, contentVersion } = wanted;
    const copy = await copies.get(id);
    const stored = await files.readChunk(wanted, index);
    if (stored) return stored.blocks;
    if (copy && copy.outline.contentVersion > contentVersion) {
      throw new ApiError(409, STALE, 'This book has been updated.');
    }
    if (copy?.bytes && copy.outline.contentVersion === contentVersion) {
      await copies.markIncomplete(id).then(reportFlaw, ignoreFullPhone);
    }

    const packed = await server.chunk(wanted, index).catch((error: unknown) => {
      if (error instanceof ApiError && error.code === STALE)
        refusedVersions.set(id, contentVersion);
      throw error;
    });
    files.writeChunk(wanted, index, packed).catch(ignoreFullPhone);
    return unpackChunk(packed);
  }

  function chunk(wanted: BookOutline, index: number): Promise<Block[]> {
    const key = `${wanted.id}/${wanted.contentVersion}/${index}`;
    const blocks = chunks.get(key) ?? loadChunk(wanted, index);
    chunks.set(key, blocks);
    blocks.catch(() => chunks.delete(key));
    return blocks;
  }

  return {
    outline,
    chunk,
    latestOutline,
    text,
    flaws,
    versionInUse: async (id) => (await copies.get(id))?.outline.contentVersion ?? 0,
    covers: createCovers(api, files),
    trimSamples: copies.trim,
  };
}
