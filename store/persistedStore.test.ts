import { waitFor } from '@testing-library/react-native';
import { z } from 'zod';

import { MemoryKeyValueStorage } from '@/dev/fakes/MemoryKeyValueStorage';

import { createPersistedStore } from './persistedStore';

const COUNTER = { name: 'counter', version: 1, schema: z.number(), defaultValue: 0 };

let storage;

async function restoreStore(userId = 'anna', definition = COUNTER) {
  const store = createPersistedStore(storage, userId, definition);
  await waitFor(() => expect(store.getState().isRestored).toBe(true));
  return store;
}

beforeEach(async () => {
  storage = new MemoryKeyValueStorage();
  const store = await restoreStore();
  await store.getState().updateValue(() => 5);
});

it('restores the stored value', async () => {
  const store = await restoreStore();
  expect(store.getState().value).toBe(5);
});

it('does not restore the value of another user', async () => {
  const store = await restoreStore('bruno');
  expect(store.getState().value).toBe(0);
});

it('ignores a value of another version', async () => {
  const store = await restoreStore('anna', { ...COUNTER, version: 2 });
  expect(store.getState().value).toBe(0);
});

it('applies an update made during the restore to the stored value', async () => {
  const store = createPersistedStore(storage, 'anna', COUNTER);
  await store.getState().updateValue((count) => count + 1);
  expect(store.getState().value).toBe(6);
});

it('updates synchronously once restored', async () => {
  const store = await restoreStore();
  void store.getState().updateValue(() => 7);
  expect(store.getState().value).toBe(7);
});

it('rejects when the write fails', async () => {
  const store = await restoreStore();
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk full'));
  await expect(store.getState().updateValue(() => 7)).rejects.toThrow('disk full');
});

it('uses the default value when the read fails', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('I/O error'));
  const store = await restoreStore();
  expect(store.getState().value).toBe(0);
});
