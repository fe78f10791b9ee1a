import { hydrate, type Query, type QueryClient } from '@tanstack/react-query';
import { persistQueryClientSave, type Persister } from '@tanstack/react-query-persist-client';

import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';
import { createQueryPersister } from '@/store/queryPersister';

/** A persisted query is never garbage-collected, because the next write would then omit it. */
export const PERSISTED_QUERY_OPTIONS = { gcTime: Infinity, meta: { isPersisted: true } };

export interface QueryPersistence {
  /** Restores the queries of `userId` in the background and stores each change until it is stopped. */
  startPersistence: (userId: string) => () => void;
  /** Resolves once the latest `startPersistence` has put the stored queries in the cache. */
  waitForRestoration: () => Promise<void>;
  /** Also cancels any write that is still queued. */
  removeStoredQueries: (userId: string) => Promise<void>;
}

function hasPersistedData({ meta, state }: Pick<Query, 'meta' | 'state'>): boolean {
  return meta?.isPersisted === true && state.status === 'success';
}

export function createQueryPersistence(
  storage: KeyValueStorage,
  queryClient: QueryClient,
): QueryPersistence {
  const persistersByUserId = new Map<string, Persister>();
  let restoration = Promise.resolve();

  function startPersistence(userId: string): () => void {
    const persister = createQueryPersister(storage, userId);
    persistersByUserId.set(userId, persister);

    function isCurrentPersister(): boolean {
      return persistersByUserId.get(userId) === persister;
    }

    async function restoreQueries(): Promise<void> {
      const client = await persister.restoreClient();
      if (!client || !isCurrentPersister()) return;
      hydrate(queryClient, client.clientState, {
        defaultOptions: { queries: PERSISTED_QUERY_OPTIONS },
      });
    }

    restoration = restoreQueries().catch((error: unknown) => {
      console.warn(`userId=${userId}: query cache read failed`, error);
    });

    async function saveQueries(): Promise<void> {
      // An earlier write would drop the queries that are only in storage.
      await restoration;
      if (!isCurrentPersister()) return;
      const dehydrateOptions = { shouldDehydrateQuery: hasPersistedData };
      await persistQueryClientSave({ queryClient, persister, dehydrateOptions });
    }

    // `persistQueryClient` would write on every cache event, such as a listener's repeated snapshot.
    const lastDataByQueryHash = new Map<string, unknown>();
    return queryClient.getQueryCache().subscribe(({ type, query }) => {
      if (!hasPersistedData(query)) return;
      const { queryHash, state } = query;
      const isRestored = type === 'added';
      const hasChanged = type === 'updated' && state.data !== lastDataByQueryHash.get(queryHash);
      if (isRestored || hasChanged) lastDataByQueryHash.set(queryHash, state.data);
      if (hasChanged) void saveQueries();
    });
  }

  async function removeStoredQueries(userId: string): Promise<void> {
    const persister = persistersByUserId.get(userId) ?? createQueryPersister(storage, userId);
    persistersByUserId.delete(userId);
    await persister.removeClient();
  }

  return { startPersistence, waitForRestoration: () => restoration, removeStoredQueries };
}
