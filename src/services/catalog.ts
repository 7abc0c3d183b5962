import { HOUR_MS } from '@glosa/core/time';

import { fetchCatalog } from '@/api/catalog';
import { cachedCatalog } from '@/db/catalog';
import { createStore, type Store } from '@/stores/store';
import type { Listing } from '@/types/catalog';

import type { AccountContext } from './context';
import { describeFailure } from './failure';

const FILLING_POLL_MS = 3000;
const RETRY_MS = 20_000;
const MAX_AGE_MS = HOUR_MS;

export type Catalog = {
  /** The books of the phone's present country. Null until the cache or the server gives them. */
  listing: Store<Listing | null>;
  /** Why the last refresh failed. */
  failure: Store<string | null>;
  /** Shows the cached list, then asks the server. Never rejects. */
  refresh(): Promise<void>;
};

export function createCatalog({ api, device, storage, online, onClose }: AccountContext): Catalog {
  const cache = cachedCatalog(storage);
  const listing = createStore<Listing | null>(null);
  const failure = createStore<string | null>(null);
  /** Replaced when the country changes, which voids any answer still on its way. */
  let visit: { country: string | null; loading?: Promise<void> } | null = null;
  let fetchedAt = 0;
  let poll: ReturnType<typeof setTimeout> | undefined;

  async function load(country: string | null): Promise<void> {
    const started = visit;
    const cached = listing.get() ? null : await cache.read().catch(() => null);
    if (visit === started && cached?.country === country) listing.set(cached.listing);

    const fresh = await fetchCatalog(api, country).catch((error: unknown) => {
      if (visit !== started) return;
      failure.set(describeFailure(error));
      poll = setTimeout(refresh, RETRY_MS);
    });
    if (!fresh || visit !== started) return;
    fetchedAt = device.clock.now();
    failure.set(null);
    if (fresh.filling) poll = setTimeout(refresh, FILLING_POLL_MS);
    if (JSON.stringify(fresh) === JSON.stringify(listing.get())) return;
    listing.set(fresh);
    // A full phone still shows the list.
    await cache.write({ country, listing: fresh }).catch(() => {});
  }

  function refresh(): Promise<void> {
    const country = device.region();
    if (visit?.country !== country) {
      visit = { country };
      listing.set(null);
      failure.set(null);
    }
    const current = visit;
    if (!current.loading) clearTimeout(poll);
    return (current.loading ??= load(country).finally(() => (current.loading = undefined)));
  }

  function refreshIfStale(): void {
    if (!visit) return;
    const hasCountryChanged = visit.country !== device.region();
    const hasExpired = device.clock.now() - fetchedAt > MAX_AGE_MS;
    if (hasCountryChanged || hasExpired || failure.get() !== null) void refresh();
  }

  onClose(device.onResume(refreshIfStale));
  onClose(online.subscribe(() => online.get() && refreshIfStale()));
  onClose(() => {
    visit = null;
    clearTimeout(poll);
  });

  return { listing, failure, refresh };
}
