import { createHash, randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Logger } from 'pino';
import { z } from 'zod';

import type { ContentSettings } from '../settings';
import { download } from './download';

export const pinnedFileSchema = z.object({
  /** The path under the cache or the mirror. */
  file: z.string(),
  url: z.url(),
  sha256: z.hash('sha256'),
});
export type PinnedFile = z.infer<typeof pinnedFileSchema>;

export type ContentContext = { settings: ContentSettings; logger: Logger };

function matches(bytes: Buffer, pinned: PinnedFile): boolean {
  return createHash('sha256').update(bytes).digest('hex') === pinned.sha256;
}

async function writeWhole(target: string, bytes: Buffer): Promise<void> {
  const partial = `${target}.${randomUUID()}`;
  await mkdir(path.dirname(target), { recursive: true });
  await writeFile(partial, bytes);
  await rename(partial, target);
}

async function downloadToCache(
  pinned: PinnedFile,
  { settings, logger }: ContentContext,
): Promise<Buffer> {
  const bytes = await download(pinned.url, pinned.file, logger);
  if (!matches(bytes, pinned)) throw new Error(`${pinned.url} does not have its pinned sha256`);

  await writeWhole(path.join(settings.CONTENT_CACHE, pinned.file), bytes).catch((err: unknown) => {
    logger.warn({ err }, `Could not keep ${pinned.file}: make CONTENT_CACHE a writable folder.`);
  });
  return bytes;
}

/** Reads a file from the mirror, the cache or its URL. Null when none has the pinned bytes. */
export async function readPinnedFile(
  pinned: PinnedFile,
  context: ContentContext,
): Promise<Buffer | null> {
  const { CONTENT_MIRROR, CONTENT_CACHE, CONTENT_DOWNLOADS } = context.settings;
  for (const folder of CONTENT_MIRROR ? [CONTENT_MIRROR, CONTENT_CACHE] : [CONTENT_CACHE]) {
    const bytes = await readFile(path.join(folder, pinned.file)).catch(() => null);
    if (bytes && matches(bytes, pinned)) return bytes;
  }
  if (!CONTENT_DOWNLOADS) return null;
  return downloadToCache(pinned, context).catch((error: unknown) => {
    context.logger.debug({ err: error }, `Could not download ${pinned.file}`);
    return null;
  });
}
