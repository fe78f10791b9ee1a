import { z } from 'zod';

import { MemoryKeyValueStorage } from '@/dev/fakes/MemoryKeyValueStorage';

import { createStorageTable } from './storageTable';

it('reads a long table in batches of 100 keys, so that a tap is handled between them', async () => {
  const storage = new MemoryKeyValueStorage();
  const table = createStorageTable(storage, 'numbers/', { version: 1, schema: z.int() });
  await table.writeValues(Array.from({ length: 250 }, (_, index) => [`id${index}`, index]));
  const multiGet = jest.spyOn(storage, 'multiGet');

  await table.readValues();

  expect(multiGet.mock.calls.map(([keys]) => keys.length)).toEqual([100, 100, 50]);
});
