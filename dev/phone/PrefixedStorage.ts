import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

/** The keys of `storage` that start with `prefix`. It lets browser tabs act as separate phones. */
export class PrefixedStorage implements KeyValueStorage {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
  ) {}

  getItem(key: string): Promise<string | null> {
    return this.storage.getItem(this.prefix + key);
  }

  setItem(key: string, value: string): Promise<void> {
    return this.storage.setItem(this.prefix + key, value);
  }

  removeItem(key: string): Promise<void> {
    return this.storage.removeItem(this.prefix + key);
  }

  async getAllKeys(): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(this.prefix))
      .map((key) => key.slice(this.prefix.length));
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    const entries = await this.storage.multiGet(keys.map((key) => this.prefix + key));
    return entries.map(([key, value]) => [key.slice(this.prefix.length), value]);
  }

  multiSet(entries: readonly (readonly [string, string])[]): Promise<void> {
    return this.storage.multiSet(entries.map(([key, value]) => [this.prefix + key, value]));
  }

  multiRemove(keys: readonly string[]): Promise<void> {
    return this.storage.multiRemove(keys.map((key) => this.prefix + key));
  }
}
