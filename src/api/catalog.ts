import { listingSchema, type Listing } from '@/types/catalog';

import type { ApiClient } from './client';

export function fetchCatalog(api: ApiClient, country: string | null): Promise<Listing> {
  return api.request(listingSchema, { url: '/catalog', params: { country } });
}
