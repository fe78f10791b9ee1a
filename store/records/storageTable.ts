import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

import { listKeys, removeKeys } from '../storageKeys';
import { parseVersioned, serializeVersioned, type StorageFormat } from '../versionedStorage';

/** Touches are handled between two reads, so a long history does not block the JS thread. */
const READ_BATCH_SIZE = 100;

/** The values stored under one key prefix, each under its own key. */
interface StorageTable<Value> {
  readValue(id: string): Promise<Value | null>;
  readValues(): Promise<{ values: Value[]; corruptIds: string[] }>;
  writeValues(rows: [id: string, value: Value][]): Promise<void>;
  removeValues(ids: string[]): Promise<void>;
  clearValues(): Promise<void>;
}

export function createStorageTable<Value>(
  storage: KeyValueStorage,
  keyPrefix: string,
  format: StorageFormat<Value>,
): StorageTable<Value> {
  return {
    readValue: async (id) => parseVersioned(format, await storage.getItem(keyPrefix + id)),
    async readValues() {
      const keys = await listKeys(storage, keyPrefix);
      const values: Value[] = [];
      const corruptIds: string[] = [];
      for (let offset = 0; offset < keys.length; offset += READ_BATCH_SIZE) {
        const items = await storage.multiGet(keys.slice(offset, offset + READ_BATCH_SIZE));
        for (const [key, text] of items) {
          const value = parseVersioned(format, text);
          if (value === null) corruptIds.push(key.slice(keyPrefix.length));
          else values.push(value);
        }
      }
      return { values, corruptIds };
    },
    async writeValues(rows) {
      if (rows.length === 0) return;
      await storage.multiSet(
        rows.map(([id, value]) => [keyPrefix + id, serializeVersioned(format, value)]),
      );
    },
    removeValues(ids) {
      const keys = ids.map((id) => keyPrefix + id);
      return removeKeys(storage, keys);
    },
    clearValues: async () => removeKeys(storage, await listKeys(storage, keyPrefix)),
  };
}
