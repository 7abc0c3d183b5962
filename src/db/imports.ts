import { z } from 'zod';

import type { KeyValueStorage } from '@/types/device';

import { storedRecord } from './record';

/** The ids of the imports whose end the reader has yet to be told of. */
export function awaitedImports(storage: KeyValueStorage) {
  return storedRecord(storage, 'awaited-imports', z.array(z.string()));
}
