import { useFocusEffect } from '@react-navigation/native';
import { useEffect } from 'react';

import type { Listing } from '@/types/catalog';

import { useFocusedStore } from './use-focused-store';
import { useAccount } from './use-services';

/** The catalog as last seen. It is asked for only if nothing has loaded it yet. */
export function useListing(): Listing | null {
  const { catalog } = useAccount();
  useEffect(() => {
    if (!catalog.listing.get()) void catalog.refresh();
  }, [catalog]);
  return useFocusedStore(catalog.listing);
}

/** The catalog, asked for again each time that the screen comes to the front. */
export function useFreshListing(): Listing | null {
  const { catalog } = useAccount();
  useFocusEffect(() => void catalog.refresh());
  return useFocusedStore(catalog.listing);
}
