import type { Clock } from '@glosa/core/time';
import { LANGUAGES, TRANSLATION_LIFETIME_MS } from '@glosa/core/translate-api';
import { z } from 'zod';

import type { KeyValueStorage } from '@/types/device';

import { storedRecord } from './record';

/** Small enough to read or write well inside a frame. */
const SHARD_CHARS = 24_000;

type CacheOptions<Value> = { kind: string; schema: z.ZodType<Value>; shardCount: number };

function hashOf(key: string): number {
  let hash = 0;
  for (let at = 0; at < key.length; at += 1) hash = (hash * 31 + key.charCodeAt(at)) % 1_000_003;
  return hash;
}

/**
 * Keeps answers for 90 days, in shards that load when first needed and drop their oldest entries
 * when full. It never rejects: what storage cannot give or take is only a miss.
 */
export function openTranslationCache<Value>(
  storage: KeyValueStorage,
  clock: Clock,
  { kind, schema, shardCount }: CacheOptions<Value>,
) {
  type Entry = { key: string; fetchedAt: number; chars: number; value: Value };
  const shardSchema: z.ZodType<Entry[]> = z.array(
    z.object({ key: z.string(), fetchedAt: z.number(), chars: z.int(), value: schema }),
  );
  const loads = new Map<number, Promise<void>>();
  /** Newest first. */
  const shards = new Map<number, Entry[]>();

  const shardOf = (key: string) => hashOf(key) % shardCount;
  const isFresh = (entry: Entry) => clock.now() - entry.fetchedAt < TRANSLATION_LIFETIME_MS;
  const recordOf = (shard: number) =>
    storedRecord(
      storage,
      `translations/${LANGUAGES.from}-${LANGUAGES.to}/${kind}/${shard}`,
      shardSchema,
    );

  async function read(shard: number): Promise<void> {
    const entries = await recordOf(shard)
      .read()
      .catch(() => null);
    shards.set(shard, entries ?? []);
  }

  function load(shard: number): Promise<void> {
    const loading = loads.get(shard) ?? read(shard);
    loads.set(shard, loading);
    return loading;
  }

  /** Answers from memory alone. */
  function peek(key: string): Value | undefined {
    return shards.get(shardOf(key))?.find((entry) => entry.key === key && isFresh(entry))?.value;
  }

  async function get(key: string): Promise<Value | undefined> {
    await load(shardOf(key));
    return peek(key);
  }

  async function set(key: string, value: Value): Promise<void> {
    const shard = shardOf(key);
    await load(shard);
    const entry = { key, fetchedAt: clock.now(), value };
    const others = (shards.get(shard) ?? []).filter((old) => old.key !== key && isFresh(old));
    let room = SHARD_CHARS;
    const kept = [{ ...entry, chars: JSON.stringify(entry).length }, ...others].filter(
      ({ chars }) => (room -= chars) >= 0,
    );
    shards.set(shard, kept);
    await recordOf(shard)
      .write(kept)
      .catch(() => {});
  }

  async function loadAll(): Promise<void> {
    for (let shard = 0; shard < shardCount; shard += 1) await load(shard);
  }

  return { peek, get, set, loadAll };
}
