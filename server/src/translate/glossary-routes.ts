import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { chunkRequestSchema } from '@glosa/core/catalog';
import {
  glossaryRequestSchema,
  packGlossary,
  WORDS_PER_SHARD,
  type Glossary,
  type GlossaryOutline,
} from '@glosa/core/glossary';
import { normalizeWord } from '@glosa/core/text';
import type { Reading } from '@glosa/core/translation';
import type { IRouter, Request } from 'express';
import { LRUCache } from 'lru-cache';

import { requireUser } from '../auth/identity';
import { readerOf, requireBookAccess } from '../books/access';
import { gzipJson, sendGzippedJson } from '../books/gzip-json';
import { readLookupKeys } from '../books/store';
import type { ApiContext } from '../context';
import { HttpError, notFound, parseInput } from '../http/errors';
import type { Spanish } from '../spanish/types';

const CACHE_BYTES = 24 * 1024 * 1024;
/** Taps are answered between batches of this many look-ups. */
const WORDS_PER_TURN = 10;

async function buildGlossary(spanish: Spanish, words: string[]): Promise<Glossary> {
  const readings = new Map<string, Reading[]>();
  for (const [index, word] of words.entries()) {
    if (index % WORDS_PER_TURN === 0) await yieldToEventLoop();
    readings.set(word, spanish.readings(word));
  }
  return packGlossary(readings);
}

function splitIntoShards(words: string[]): string[][] {
  return Array.from({ length: Math.ceil(words.length / WORDS_PER_SHARD) }, (_, index) =>
    words.slice(index * WORDS_PER_SHARD, (index + 1) * WORDS_PER_SHARD),
  );
}

export function glossaryRoutes(router: IRouter, context: ApiContext): void {
  const gzippedShards = new LRUCache<string, Buffer>({
    maxSize: CACHE_BYTES,
    sizeCalculation: (bytes, key) => bytes.length + key.length,
    fetchMethod: async (key) =>
      gzipJson(await buildGlossary(await context.spanish, key.split('\n'))),
  });

  async function openBook(request: Request<{ id: string }>) {
    await requireUser(request);
    const book = await requireBookAccess(context, await readerOf(request), request.params.id);
    const words = await readLookupKeys(context.db, book.id);
    return { contentVersion: book.contentVersion, words, shards: splitIntoShards(words) };
  }

  router.post('/glossary', async (request, response) => {
    await requireUser(request);
    const { words } = parseInput(glossaryRequestSchema, request.body);
    response.json(await buildGlossary(await context.spanish, words.map(normalizeWord)));
  });

  router.get('/books/:id/glossary', async (request, response) => {
    const { contentVersion, words, shards } = await openBook(request);
    const sample = shards[Math.floor((shards.length - 1) / 2)] ?? [];
    const sampleBytes = JSON.stringify(await buildGlossary(await context.spanish, sample)).length;
    response.json({
      contentVersion,
      bytes: Math.round((sampleBytes * words.length) / Math.max(1, sample.length)),
      firstWords: shards.flatMap((shard) => shard.slice(0, 1)),
    } satisfies GlossaryOutline);
  });

  router.get('/books/:id/glossary/:index', async (request, response) => {
    const { contentVersion, shards } = await openBook(request);
    const { index, version } = parseInput(chunkRequestSchema, {
      ...request.query,
      ...request.params,
    });
    if (version !== undefined && version !== contentVersion) {
      throw new HttpError(409, 'stale-version', 'This book has been updated. Download it again.');
    }
    const shard = shards[index];
    if (!shard) throw notFound('part of this glossary');
    await sendGzippedJson(response, await gzippedShards.forceFetch(shard.join('\n')));
  });
}
