import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

export async function listKeys(storage: KeyValueStorage, keyPrefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
}

export async function removeKeys(storage: KeyValueStorage, keys: string[]): Promise<void> {
  // AsyncStorage rejects an empty batch.
  if (keys.length > 0) await storage.multiRemove(keys);
}
