import { z } from 'zod';

import { listingSchema } from '@/types/catalog';
import type { KeyValueStorage } from '@/types/device';

import { storedRecord } from './record';

const cachedCatalogSchema = z.object({ country: z.string().nullable(), listing: listingSchema });

export function cachedCatalog(storage: KeyValueStorage) {
  return storedRecord(storage, 'catalog', cachedCatalogSchema);
}
