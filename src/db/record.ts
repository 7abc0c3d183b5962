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

export function storedRecord<T>(storage: KeyValueStorage, key: string, schema: z.ZodType<T>) {
  return {
    read: async () => decodeRecord(schema, await storage.getItem(key)),
    write: (value: T) => storage.setItem(key, encodeRecord(value)),
    remove: () => storage.multiRemove([key]),
  };
}
