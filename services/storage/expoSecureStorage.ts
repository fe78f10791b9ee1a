import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  type SecureStoreOptions,
} from 'expo-secure-store';

import type { SecureStorage } from './SecureStorage';

/** Items stay readable while the phone is locked, and no backup restores them to another phone. */
const STORE_OPTIONS: SecureStoreOptions = {
  keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export function createExpoSecureStorage(): SecureStorage {
  return {
    getItem: (key) => getItemAsync(key, STORE_OPTIONS),
    setItem: (key, value) => setItemAsync(key, value, STORE_OPTIONS),
    removeItem: (key) => deleteItemAsync(key, STORE_OPTIONS),
  };
}
