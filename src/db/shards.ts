import { z } from 'zod';

import type { KeyValueStorage } from '@/types/device';

import { decodeRecord, encodeRecord, readRows } from './record';

type Contents<Entry> = { name: string; schema: z.ZodType<Entry>; keyOf(entry: Entry): string };

/** Few enough that reading them leaves time to draw a frame. */
const ROWS_PER_READ = 4;

/**
 * Entries in numbered rows of a fixed capacity. An entry keeps its row for good, so that changing
 * it writes one small row however many there are. Read before writing, and write one at a time.
 */
export function openShards<Entry>(
  storage: KeyValueStorage,
  { name, schema, keyOf }: Contents<Entry>,
  capacity: number,
) {
  const prefix = `synced/${name}/`;
  const rowSchema = z.array(schema);
  const shards: ReadonlyMap<string, Entry>[] = [];
  const homes = new Map<string, number>();

  function hold(index: number, shard: ReadonlyMap<string, Entry>): void {
    shards[index] = shard;
    for (const key of shard.keys()) homes.set(key, index);
  }

  /** Says whether every row was whole. A damaged one is taken as empty, and is refilled first. */
  async function read(
    storedKeys: readonly string[],
    onRow: (keys: string[]) => void,
  ): Promise<boolean> {
    const count = storedKeys
      .filter((key) => key.startsWith(prefix))
      .reduce((most, key) => Math.max(most, Number(key.slice(prefix.length)) + 1), 0);
    const unread = Array.from({ length: count }, (_, index) => prefix + index);
    let whole = true;
    while (unread.length > 0) {
      for (const [, text] of await readRows(storage, unread.splice(0, ROWS_PER_READ))) {
        const entries = decodeRecord(rowSchema, text);
        // A row that was unreadable for a while can return with entries that have a new home.
        const own = (entries ?? []).filter((entry) => !homes.has(keyOf(entry)));
        whole &&= own.length === entries?.length;
        hold(shards.length, new Map(own.map((entry) => [keyOf(entry), entry])));
        onRow(own.map(keyOf));
      }
    }
    return whole;
  }

  async function write(entries: Entry[]): Promise<void> {
    const drafts = new Map<number, Map<string, Entry>>();
    let open = 0;
    function firstWithRoom(): number {
      while (((drafts.get(open) ?? shards[open])?.size ?? 0) >= capacity) open += 1;
      return open;
    }
    for (const entry of entries) {
      const index = homes.get(keyOf(entry)) ?? firstWithRoom();
      drafts.set(index, (drafts.get(index) ?? new Map(shards[index])).set(keyOf(entry), entry));
    }
    await storage.multiSet(
      [...drafts].map(([index, shard]) => [prefix + index, encodeRecord([...shard.values()])]),
    );
    drafts.forEach((shard, index) => hold(index, shard));
  }

  return {
    read,
    write,
    all: () => shards.flatMap((shard) => [...shard.values()]),
    get: (key: string) => shards[homes.get(key) ?? -1]?.get(key),
  };
}
