import { expect, jest, test } from '@jest/globals';
import { addNetworkStateListener } from 'expo-network';

import { createNetworkMonitor } from './network-monitor';

// Like the native module, the mock reports the current state when observation starts.
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn((listener: (state: object) => void) => listener({})),
}));

test('reports a change of connection', () => {
  const listener = jest.fn();
  createNetworkMonitor().subscribeToChanges(listener);

  jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isConnected: false });

  expect(listener).toHaveBeenCalledTimes(1);
});

test('does not report the current connection to a new subscriber', () => {
  const listener = jest.fn();

  createNetworkMonitor().subscribeToChanges(listener);

  expect(listener).not.toHaveBeenCalled();
});
