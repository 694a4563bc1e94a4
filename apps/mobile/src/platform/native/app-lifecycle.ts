import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { AppLifecycle } from '../app-lifecycle';

/** iOS's `inactive` counts as the foreground: the app is still visible, as under a system prompt. */
export function createAppLifecycle(): AppLifecycle {
  const foregroundStore = createStore(() => AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => foregroundStore.setState(state !== 'background'));

  return {
    isInForeground: foregroundStore.getState,
    subscribeToForeground: foregroundStore.subscribe,
  };
}
