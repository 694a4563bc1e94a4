import { addNetworkStateListener } from 'expo-network';
import { createStore } from 'zustand/vanilla';

import type { NetworkMonitor } from '../network-monitor';

/**
 * Both systems report the current state whenever observation starts. One permanent native listener
 * keeps a new subscriber from receiving that report as a change.
 */
export function createNetworkMonitor(): NetworkMonitor {
  const changeCountStore = createStore(() => 0);
  addNetworkStateListener(() => changeCountStore.setState((changeCount) => changeCount + 1));

  return { subscribeToChanges: (listener) => changeCountStore.subscribe(() => listener()) };
}
