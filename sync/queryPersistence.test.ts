import { QueryClient, QueryObserver, skipToken } from '@tanstack/react-query';

import { MemoryKeyValueStorage } from '@/dev/fakes/MemoryKeyValueStorage';
import { getUserKey } from '@/store/versionedStorage';
import { buildExercise } from '@/tests/support/exercises/exerciseData';
import { buildProgramme } from '@/tests/support/training/trainingData';

import { createQueryPersistence, PERSISTED_QUERY_OPTIONS } from './queryPersistence';

const EXERCISES_KEY = ['exercises', 'centre'];
const PROGRAMME_KEY = ['activeProgramme', 'centre', 'member'];
const STORAGE_KEY = getUserKey('member', 'queryCache');
const EXERCISES = [buildExercise()];
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

let storage;

beforeEach(async () => {
  jest.useFakeTimers();
  storage = new MemoryKeyValueStorage();
  await storeQuery(EXERCISES_KEY, EXERCISES);
});

afterEach(() => jest.useRealTimers());

function startClient(userId = 'member') {
  // TanStack Query disables garbage collection by default where there is no `window`.
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: 1000 } } });
  const persistence = createQueryPersistence(storage, queryClient);
  persistence.startPersistence(userId);
  return { queryClient, persistence };
}

function setPersistedData(queryClient, queryKey, data) {
  const options = { queryKey, queryFn: skipToken, ...PERSISTED_QUERY_OPTIONS };
  new QueryObserver(queryClient, options).subscribe(jest.fn());
  queryClient.setQueryData(queryKey, data);
}

async function storeQuery(queryKey, data) {
  setPersistedData(startClient().queryClient, queryKey, data);
  await jest.runAllTimersAsync();
}

async function restoreQuery(queryKey, userId = 'member') {
  const { queryClient } = startClient(userId);
  await jest.runAllTimersAsync();
  return queryClient.getQueryData(queryKey);
}

describe('query persistence', () => {
  it.each([
    ['a programme', buildProgramme()],
    ['the absence of a programme', null],
  ])('restores %s', async (_, programme) => {
    await storeQuery(PROGRAMME_KEY, programme);
    expect(await restoreQuery(PROGRAMME_KEY)).toEqual(programme);
  });

  it('restores data that is a year old', async () => {
    jest.setSystemTime(Date.now() + YEAR_MS);
    expect(await restoreQuery(EXERCISES_KEY)).toEqual(EXERCISES);
  });

  it('keeps a stored query when another is written during restoration', async () => {
    await storeQuery(PROGRAMME_KEY, null);
    expect(await restoreQuery(EXERCISES_KEY)).toEqual(EXERCISES);
  });

  it('prefers server data that arrives during restoration', async () => {
    await storeQuery(EXERCISES_KEY, []);
    expect(await restoreQuery(EXERCISES_KEY)).toEqual([]);
  });

  it('restores nothing for another user', async () => {
    expect(await restoreQuery(EXERCISES_KEY, 'otherMember')).toBeUndefined();
  });

  it.each([
    ['truncated JSON', (text) => text.slice(0, 40)],
    ['another version', (text) => text.replace('"version":1', '"version":2')],
    ['an invalid exercise', (text) => text.replace('"legs"', '42')],
  ])('discards a stored value with %s', async (_, corruptText) => {
    await storage.setItem(STORAGE_KEY, corruptText(await storage.getItem(STORAGE_KEY)));
    expect(await restoreQuery(EXERCISES_KEY)).toBeUndefined();
  });

  it('writes nothing when a query that is not persisted changes', async () => {
    const setItemSpy = jest.spyOn(storage, 'setItem');
    startClient().queryClient.setQueryData(['weekLessons'], []);
    await jest.runAllTimersAsync();
    expect(setItemSpy).not.toHaveBeenCalled();
  });

  it('writes nothing when the server repeats the restored data', async () => {
    const setItemSpy = jest.spyOn(storage, 'setItem');
    const { queryClient } = startClient();
    await jest.runAllTimersAsync();
    setPersistedData(queryClient, EXERCISES_KEY, [buildExercise()]);
    await jest.runAllTimersAsync();
    expect(setItemSpy).not.toHaveBeenCalled();
  });

  it('cancels a queued write when the stored queries are removed', async () => {
    const { queryClient, persistence } = startClient();
    setPersistedData(queryClient, PROGRAMME_KEY, buildProgramme());
    await persistence.removeStoredQueries('member');
    await jest.runAllTimersAsync();
    expect(await storage.getAllKeys()).toEqual([]);
  });

  it('cancels a restoration when the stored queries are removed', async () => {
    const { queryClient, persistence } = startClient();
    await persistence.removeStoredQueries('member');
    await jest.runAllTimersAsync();
    expect(queryClient.getQueryData(EXERCISES_KEY)).toBeUndefined();
  });
});
