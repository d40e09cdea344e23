import * as SecureStore from 'expo-secure-store';

import type { TextStorage } from './storage.service';

const options = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** Bound to this device: no backup carries it to another. For small values that hold coordinates. */
export const deviceStorage: TextStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, options),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
  removeItem: (key) => SecureStore.deleteItemAsync(key, options),
};
