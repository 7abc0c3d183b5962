import { useNavigation } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import type { Store } from '@/stores/store';

/** As `useStore`, but a screen that is covered does no work until it is in front again. */
export function useFocusedStore<T>(store: Store<T>): T {
  const navigation = useNavigation();
  function subscribe(onChange: () => void) {
    const stops = [
      store.subscribe(() => navigation.isFocused() && onChange()),
      navigation.addListener('focus', onChange),
    ];
    return () => stops.forEach((stop) => stop());
  }
  return useSyncExternalStore(subscribe, store.get);
}
