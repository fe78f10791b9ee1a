import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client';
import { exerciseSchema } from '@varco/domain/training/exercise';
import { programmeSchema } from '@varco/domain/training/programme';
import { z } from 'zod';

import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

import {
  getUserKey,
  parseVersioned,
  serializeVersioned,
  type StorageFormat,
} from './versionedStorage';

function createQuerySchema(queryName: string, dataSchema: z.ZodType): z.ZodType {
  return z.object({
    queryHash: z.string(),
    queryKey: z.tuple([z.literal(queryName)], z.string()),
    state: z.object({ data: dataSchema, dataUpdatedAt: z.number(), status: z.literal('success') }),
  });
}

const persistedQuerySchema = z.union([
  createQuerySchema('exercises', z.array(exerciseSchema)),
  createQuerySchema('activeProgramme', programmeSchema.nullable()),
]);

const persistedClientSchema = z.object({
  clientState: z.object({ mutations: z.tuple([]), queries: z.array(persistedQuerySchema) }),
});

const QUERY_CACHE_FORMAT: StorageFormat<PersistedClient> = {
  version: 1,
  // `custom` validates without stripping the remaining fields, which belong to TanStack Query.
  schema: z.custom<PersistedClient>((value) => persistedClientSchema.safeParse(value).success),
};

const EMPTY_CLIENT: PersistedClient = {
  timestamp: 0,
  buster: '',
  clientState: { mutations: [], queries: [] },
};

/** Stores the persisted queries of `userId`. A corrupt value or another version reads as empty. */
export function createQueryPersister(storage: KeyValueStorage, userId: string): Persister {
  return createAsyncStoragePersister({
    storage,
    key: getUserKey(userId, 'queryCache'),
    // Persisted data rarely changes, and a delayed write would be lost when the app is killed.
    throttleTime: 0,
    serialize: (client) => serializeVersioned(QUERY_CACHE_FORMAT, client),
    deserialize: (text) => parseVersioned(QUERY_CACHE_FORMAT, text) ?? EMPTY_CLIENT,
  });
}
