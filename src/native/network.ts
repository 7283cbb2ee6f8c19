import NetInfo from '@react-native-community/netinfo';

import type { Network } from '../device/network';

export function createNetwork(): Network {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;

  // The reachability test would call a Google server every minute on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(state => {
    const wasConnected = isConnected;
    isConnected = state.isConnected !== false;
    if (isConnected !== wasConnected) {
      listeners.forEach(listener => listener(isConnected));
    }
  });

  return {
    isConnected: () => isConnected,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
