import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

import {
  getUserKey,
  isCorruptText,
  parseVersioned,
  serializeVersioned,
  type StorageFormat,
} from './versionedStorage';

export interface PersistedStoreDefinition<Value> extends StorageFormat<Value> {
  /** The last segment of the storage key. */
  name: string;
  /** Applies until the stored value is read, and when that is absent or unreadable. */
  defaultValue: Value;
}

export interface PersistedState<Value> {
  /** False until the stored value has been read. */
  isRestored: boolean;
  /** True when the stored value was unreadable, until `updateValue` replaces it. */
  isCorrupt: boolean;
  value: Value;
  /**
   * Changes `value`, synchronously once `isRestored` is true, and resolves when it is in storage.
   * A failed write rejects and leaves the new value in memory.
   */
  updateValue: (getNextValue: (value: Value) => Value) => Promise<void>;
}

export type PersistedStore<Value> = StoreApi<PersistedState<Value>>;

/** Creates a store for one value of `userId` that exists only on this phone. Sign-out keeps it. */
export function createPersistedStore<Value>(
  storage: KeyValueStorage,
  userId: string,
  definition: PersistedStoreDefinition<Value>,
): PersistedStore<Value> {
  const key = getUserKey(userId, definition.name);
  const store = createStore<PersistedState<Value>>(() => ({
    isRestored: false,
    isCorrupt: false,
    value: definition.defaultValue,
    updateValue,
  }));
  const restoration = restoreValue();

  async function restoreValue(): Promise<void> {
    const text = await storage.getItem(key).catch((error: unknown) => {
      console.warn(`key=${key}: read failed`, error);
      return null;
    });
    const value = parseVersioned(definition, text) ?? definition.defaultValue;
    store.setState({ isRestored: true, isCorrupt: isCorruptText(definition, text), value });
  }

  async function updateValue(getNextValue: (value: Value) => Value): Promise<void> {
    if (!store.getState().isRestored) await restoration;
    const value = getNextValue(store.getState().value);
    store.setState({ isCorrupt: false, value });
    await storage.setItem(key, serializeVersioned(definition, value));
  }

  return store;
}
