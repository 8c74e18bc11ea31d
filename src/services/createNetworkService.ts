import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { createStore } from 'zustand';

import type { NetworkService } from './services';

export function createNetworkService(): NetworkService {
  // Online until the system answers, so that no offline banner flashes at start-up.
  const store = createStore(() => true);
  // `isInternetReachable` is false on Android wherever Google's connectivity check is blocked.
  const applyState = ({ isConnected }: NetworkState) => store.setState(isConnected !== false);

  addNetworkStateListener(applyState);
  void getNetworkStateAsync().then(applyState);

  return { isOnline: store.getState, subscribe: store.subscribe };
}
