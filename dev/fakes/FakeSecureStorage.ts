import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';
import type { SecureStorage } from '@/services/storage/SecureStorage';

import { MemoryKeyValueStorage } from './MemoryKeyValueStorage';

/** expo-secure-store rejects every other key. */
const VALID_KEY_PATTERN = /^[\w.-]+$/;

function getStorageKey(key: string): string {
  if (!VALID_KEY_PATTERN.test(key)) {
    throw new Error(`key=${key}: does not match ${VALID_KEY_PATTERN}`);
  }
  return `secure/${key}`;
}

/** Keeps its items unencrypted in `storage`. */
export class FakeSecureStorage implements SecureStorage {
  constructor(private readonly storage: KeyValueStorage = new MemoryKeyValueStorage()) {}

  async getItem(key: string): Promise<string | null> {
    return this.storage.getItem(getStorageKey(key));
  }

  async setItem(key: string, value: string): Promise<void> {
    await this.storage.setItem(getStorageKey(key), value);
  }

  async removeItem(key: string): Promise<void> {
    await this.storage.removeItem(getStorageKey(key));
  }
}
