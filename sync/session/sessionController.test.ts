import { isUserDeleted } from '@/api/sessionDocuments';
import { FakeNetworkMonitor } from '@/dev/fakes/FakeNetworkMonitor';
import { FakeSecureStorage } from '@/dev/fakes/FakeSecureStorage';
import { MemoryKeyValueStorage } from '@/dev/fakes/MemoryKeyValueStorage';
import { getUserKey } from '@/store/versionedStorage';

import { createAppRuntime } from '../appRuntime';
import { INITIAL_RETRY_DELAY_MS } from '../retryingTask';
import { fetchSession } from './fetchSession';
import { createSessionController } from './sessionController';

jest.mock('@/api/auth', () => ({
  getCurrentAccount: () => ({ id: 'staff-1' }),
  addAccountListener: (_firebase, listener) => {
    listener();
    return jest.fn();
  },
}));
jest.mock('@/api/firebaseClients', () => ({ reconnectFirestore: jest.fn() }));
jest.mock('@/api/sessionDocuments', () => ({ isUserDeleted: jest.fn() }));
jest.mock('./fetchSession', () => ({ fetchSession: jest.fn() }));
jest.useFakeTimers();

const SESSION = { role: 'staff', user: { id: 'staff-1' } };

let runtime;
let stopSessionSync;

beforeEach(() => {
  fetchSession.mockResolvedValue(SESSION);
  runtime = createAppRuntime({
    keyValueStorage: new MemoryKeyValueStorage(),
    secureStorage: new FakeSecureStorage(),
    networkMonitor: new FakeNetworkMonitor(),
  });
});

afterEach(() => stopSessionSync());

async function startSessionSync() {
  stopSessionSync = createSessionController(runtime).startSessionSync();
  await jest.advanceTimersByTimeAsync(1);
}

describe('A failed session download', () => {
  beforeEach(async () => {
    fetchSession.mockRejectedValueOnce(new Error('request failed'));
    await startSessionSync();
  });

  it('is retried at once on reconnection', async () => {
    runtime.services.networkMonitor.setConnected(false);
    runtime.services.networkMonitor.setConnected(true);
    await jest.advanceTimersByTimeAsync(1);

    expect(runtime.sessionStore.getState().session).toBe(SESSION);
  });

  it('is retried after a delay when the connection state does not change', async () => {
    await jest.advanceTimersByTimeAsync(INITIAL_RETRY_DELAY_MS);

    expect(runtime.sessionStore.getState().session).toBe(SESSION);
  });
});

describe('The data of signed-out members', () => {
  // The first id is a prefix of the second.
  const MEMBER_IDS = ['member-1', 'member-10'];

  function readDrafts() {
    const storage = runtime.services.keyValueStorage;
    return Promise.all(MEMBER_IDS.map((id) => storage.getItem(getUserKey(id, 'diaryDraft'))));
  }

  beforeEach(async () => {
    for (const id of MEMBER_IDS) {
      await runtime.localMembers.addMember(id);
      await runtime.services.keyValueStorage.setItem(getUserKey(id, 'diaryDraft'), 'draft');
    }
  });

  it('is erased only for a deleted account', async () => {
    isUserDeleted.mockImplementation(async (_firebase, userId) => userId === 'member-1');

    await startSessionSync();

    expect(await readDrafts()).toEqual([null, 'draft']);
  });

  it('is kept while the server is unreachable', async () => {
    isUserDeleted.mockRejectedValue(new Error('request failed'));

    await startSessionSync();

    expect(await readDrafts()).toEqual(['draft', 'draft']);
  });
});
