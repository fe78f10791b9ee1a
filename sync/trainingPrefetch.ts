import type { QueryKey } from '@tanstack/react-query';
import type { User } from '@varco/domain/accounts/user';

import { fetchExercises } from '@/api/exercises';
import { fetchActiveProgramme } from '@/api/programmes';

import type { AppRuntime } from './appRuntime';
import { PERSISTED_QUERY_OPTIONS } from './queryPersistence';
import { createRetryingTask } from './retryingTask';

export function getExercisesKey(centreId: string): QueryKey {
  return ['exercises', centreId];
}

export function getActiveProgrammeKey(centreId: string, memberId: string): QueryKey {
  return ['activeProgramme', centreId, memberId];
}

/**
 * Downloads the programme and the exercises of `user` unless they are stored, so that Training works
 * offline before it was ever opened. Returns the function that stops the retries.
 */
export function startTrainingPrefetch(runtime: AppRuntime, user: User): () => void {
  const { queryClient, queryPersistence } = runtime;
  const { firebase, networkMonitor } = runtime.services;
  const abortController = new AbortController();
  const { signal } = abortController;

  function fetchIfAbsent(queryKey: QueryKey, queryFn: () => Promise<unknown>): Promise<unknown> {
    return queryClient.ensureQueryData({ ...PERSISTED_QUERY_OPTIONS, queryKey, queryFn });
  }

  async function prefetchQueries(): Promise<void> {
    await queryPersistence.waitForRestoration();
    if (signal.aborted) return;
    await Promise.all([
      fetchIfAbsent(getExercisesKey(user.centreId), () => fetchExercises(firebase, user.centreId)),
      fetchIfAbsent(getActiveProgrammeKey(user.centreId, user.id), () =>
        fetchActiveProgramme(firebase, user.centreId, user.id),
      ),
    ]);
  }

  const prefetchTask = createRetryingTask(prefetchQueries, signal);
  const removeNetworkListener = networkMonitor.addListener((isConnected) => {
    if (isConnected) void prefetchTask.requestRun();
  });
  void prefetchTask.requestRun();

  return () => {
    abortController.abort();
    removeNetworkListener();
  };
}
