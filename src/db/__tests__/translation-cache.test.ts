import { expect, test, vi } from 'vitest';
import { z } from 'zod';

import { createMemoryDevice } from '../../../test/support/memory-device';
import { openTranslationCache } from '../translation-cache';

const open = ({ storage, clock }) =>
  openTranslationCache(storage, clock, { kind: 'word', schema: z.string(), shardCount: 4 });

test('stays within its size by dropping the oldest entries, and reads one shard for a word', async () => {
  const device = createMemoryDevice();
  const cache = open(device);
  await Promise.all(
    Array.from({ length: 1000 }, (_, index) => cache.set(`palabra${index}`, 'x'.repeat(500))),
  );
  expect([...device.disk.rows.values()].join('').length).toBeLessThan(100_000);

  const reads = vi.spyOn(device.storage, 'getItem');
  const reopened = open(device);
  expect(await reopened.get('palabra999')).toHaveLength(500);
  expect(reads).toHaveBeenCalledOnce();
  expect(await reopened.get('palabra0')).toBeUndefined();
});
