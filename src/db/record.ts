import { z } from 'zod';

import type { KeyValueStorage } from '@/types/device';

/** A release that changes a stored shape raises this, and converts older records in `decodeRecord`. */
const RECORD_FORMAT = 1;

const envelopeSchema = z.object({ v: z.literal(RECORD_FORMAT), data: z.unknown() });

export function encodeRecord(data: unknown): string {
  return JSON.stringify({ v: RECORD_FORMAT, data });
}

/** Null for a missing or damaged record, so that one bad record never stops the app. */
export function decodeRecord<T>(schema: z.ZodType<T>, text: string | null): T | null {
  if (text === null) return null;
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
  } catch {
    return null;
  }
}

/** Null for a missing row, and for one that the storage engine fails to read. */
function readRow(storage: KeyValueStorage, key: string): Promise<string | null> {
  return storage.getItem(key).catch(() => null);
}

/** One unreadable row rejects a whole `multiGet`, so the fallback reads the rows one by one. */
export function readRows(storage: KeyValueStorage, keys: readonly string[]) {
  const readPair = async (key: string) => [key, await readRow(storage, key)] as const;
  return storage.multiGet(keys).catch(() => Promise.all(keys.map(readPair)));
}

export function storedRecord<T>(storage: KeyValueStorage, key: string, schema: z.ZodType<T>) {
  return {
    read: async () => decodeRecord(schema, await readRow(storage, key)),
    write: (value: T) => storage.setItem(key, encodeRecord(value)),
    remove: () => storage.multiRemove([key]),
  };
}

/** A `storedRecord` in two rows, for a value that only this phone has: it survives one bad row. */
export function createMirroredRecord<T>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<T>,
) {
  const keys = [key, `${key}-mirror`];
  return {
    async read(): Promise<T | null> {
      const copies = (await readRows(storage, keys)).map(([, text]) => decodeRecord(schema, text));
      return copies.find((copy) => copy !== null) ?? null;
    },
    write: (value: T) => storage.multiSet(keys.map((rowKey) => [rowKey, encodeRecord(value)])),
    remove: () => storage.multiRemove(keys),
  };
}
