import type { QueryState } from './useLiveQuery';

/** Reports the first error among `queries`, and retries only those that failed. */
export function combineQueryStates(queries: QueryState[]): QueryState {
  const failedQueries = queries.filter((query) => query.error !== null);

  return {
    isLoading: queries.some((query) => query.isLoading),
    error: failedQueries[0]?.error ?? null,
    retryQuery: () => failedQueries.forEach((query) => query.retryQuery()),
  };
}
