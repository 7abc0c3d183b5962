import { addNetworkStateListener } from 'expo-network';

import type { Device } from '@/types/device';

export const onNetworkChange: Device['onNetworkChange'] = (listener) => {
  let previousState: string | undefined;
  const subscription = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
    // Android emits the same state at every change of signal strength, and each event starts a sync.
    const state = [type, isConnected, isInternetReachable].join();
    if (state === previousState) return;
    previousState = state;
    listener(isConnected !== false);
  });
  return () => subscription.remove();
};
