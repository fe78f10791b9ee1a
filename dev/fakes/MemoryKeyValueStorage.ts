import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

export class MemoryKeyValueStorage implements KeyValueStorage {
  private readonly valuesByKey = new Map<string, string>();

  async getItem(key: string): Promise<string | null> {
    return this.valuesByKey.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.valuesByKey.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.valuesByKey.delete(key);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.valuesByKey.keys()];
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    return keys.map((key) => [key, this.valuesByKey.get(key) ?? null]);
  }

  async multiSet(entries: readonly (readonly [string, string])[]): Promise<void> {
    entries.forEach(([key, value]) => this.valuesByKey.set(key, value));
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    keys.forEach((key) => this.valuesByKey.delete(key));
  }
}
