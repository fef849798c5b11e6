import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import type { NetworkMonitor } from '@/platform/device';

export const expoNetworkMonitor: NetworkMonitor = {
  addReconnectListener(listener) {
    let wasOnline: boolean | undefined;
    // Android emits no event for the initial state.
    void getNetworkStateAsync().then(({ isInternetReachable }) => {
      wasOnline ??= isInternetReachable;
    });
    const subscription = addNetworkStateListener(({ isInternetReachable }) => {
      const hasReconnected = wasOnline === false && isInternetReachable;
      wasOnline = isInternetReachable;
      if (hasReconnected) listener();
    });
    return () => subscription.remove();
  },
};
