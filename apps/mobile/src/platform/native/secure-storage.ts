import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from '../secure-storage';

export function createSecureStorage(): SecureStorage {
  // The default accessibility moves with a backup, and fails if the screen locks mid-operation.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    getItem: (key) => SecureStore.getItemAsync(key, options),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
    deleteItem: (key) => SecureStore.deleteItemAsync(key, options),
  };
}
