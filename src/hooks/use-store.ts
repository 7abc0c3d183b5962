import { useSyncExternalStore } from 'react';

import type { Store } from '@/stores/store';

export function useStore<T>(store: Store<T>): T {
  return useSyncExternalStore(store.subscribe, store.get);
}

/** Renders again only when the selected value changes. `select` must not build a new object. */
export function useStoreSelector<T, Selected>(
  store: Store<T>,
  select: (value: T) => Selected,
): Selected {
  return useSyncExternalStore(store.subscribe, () => select(store.get()));
}
