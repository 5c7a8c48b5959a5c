import * as Network from 'expo-network';

import type { Unsubscribe } from '@/device/device';

/**
 * `isConnected` is false on Android for a transport that the module cannot name. `isInternetReachable` depends
 * on Android probing hosts that mainland networks can block.
 */
function isOnline({ type }: Network.NetworkState): boolean {
  return type !== Network.NetworkStateType.NONE;
}

export function subscribeToNetwork(listener: (isOnline: boolean) => void): Unsubscribe {
  // The initial read takes up to 5 s on iOS, and must not overwrite a later event.
  let isInitialStateStale = false;
  void Network.getNetworkStateAsync().then((state) => {
    if (!isInitialStateStale) listener(isOnline(state));
  });
  const subscription = Network.addNetworkStateListener((state) => {
    isInitialStateStale = true;
    listener(isOnline(state));
  });
  return () => {
    isInitialStateStale = true;
    subscription.remove();
  };
}
