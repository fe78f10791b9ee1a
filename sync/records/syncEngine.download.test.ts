import { BackendError } from '@/api/BackendError';
import { deferNextReply, FakeRecordRemote } from '@/tests/support/records/FakeRecordRemote';
import {
  corruptStoredNote,
  createNote,
  flushPromises,
  listNotes,
  startNoteSync,
} from '@/tests/support/records/noteFixtures';

import { INITIAL_RETRY_DELAY_MS } from '../retryingTask';
import { STALE_TIME_MS } from './syncEngine';

const SERVER_NOTES = ['a', 'b', 'c', 'd', 'e'].map((id) => createNote(id));
const NETWORK_ERROR = new BackendError('networkUnavailable', 'connection reset');

let remote;
let phone;

beforeEach(async () => {
  jest.useFakeTimers();
  remote = new FakeRecordRemote();
  SERVER_NOTES.forEach(remote.writeRecord);
  phone = await startNoteSync({ remote });
});

afterEach(() => jest.useRealTimers());

async function restartPhone(options) {
  phone.engine.stopSync();
  remote.downloadPage.mockClear();
  phone = await startNoteSync({ remote, storage: phone.storage, ...options });
}

it('neither loads nor downloads the history until it is requested', () => {
  expect(phone.collection.state.getState().isLoaded).toBe(false);
  expect(remote.downloadPage).not.toHaveBeenCalled();
});

it('downloads every page of the history', async () => {
  await phone.engine.refreshRecords();

  expect(listNotes(phone.collection)).toMatchObject(SERVER_NOTES);
});

it('serves a request made before sync started', async () => {
  phone.engine.stopSync();
  await phone.engine.refreshRecords();

  phone.engine.startSync();
  await flushPromises();

  expect(listNotes(phone.collection)).toMatchObject(SERVER_NOTES);
});

it('downloads only the changes after a restart', async () => {
  await phone.engine.refreshRecords();
  remote.writeRecord(createNote('f'));
  await restartPhone();

  await phone.engine.refreshRecords();

  const pages = await Promise.all(remote.downloadPage.mock.results.map(({ value }) => value));
  expect(pages).toMatchObject([{ records: [createNote('f')] }]);
});

it('downloads the changes on reconnection', async () => {
  await phone.engine.refreshRecords();
  await phone.setConnected(false);
  remote.writeRecord(createNote('a', 'edited', 2));

  await phone.setConnected(true);

  expect(listNotes(phone.collection)[0].text).toBe('edited');
});

it('resumes an interrupted download at the page that failed', async () => {
  remote.downloadPage.mockImplementationOnce(remote.readPage).mockRejectedValueOnce(NETWORK_ERROR);
  await phone.engine.refreshRecords();
  await restartPhone();

  await phone.engine.refreshRecords();

  expect(remote.downloadPage).toHaveBeenCalledTimes(2);
  expect(listNotes(phone.collection)).toMatchObject(SERVER_NOTES);
});

it('reports a failed download until a retry succeeds', async () => {
  remote.downloadPage.mockRejectedValueOnce(NETWORK_ERROR);
  await phone.engine.refreshRecords();
  expect(phone.engine.state.getState().refreshError).toBe(NETWORK_ERROR);

  await jest.advanceTimersByTimeAsync(INITIAL_RETRY_DELAY_MS);

  expect(phone.engine.state.getState().refreshError).toBeNull();
});

it('loads the stored history while offline', async () => {
  await phone.engine.refreshRecords();
  await restartPhone({ isConnected: false });

  await phone.engine.refreshRecords();

  expect(listNotes(phone.collection)).toMatchObject(SERVER_NOTES);
});

it('downloads a corrupt stored record again', async () => {
  await phone.engine.refreshRecords();
  await corruptStoredNote(phone.storage, 'a');
  await restartPhone();

  await phone.engine.refreshRecords();

  expect(listNotes(phone.collection)).toMatchObject(SERVER_NOTES);
});

it('stores nothing from a download that answers after the synced data was cleared', async () => {
  const sendReply = deferNextReply(remote.downloadPage);
  void phone.engine.refreshRecords();
  await flushPromises();

  phone.engine.stopSync();
  await phone.collection.clearSyncedData();
  sendReply();
  await flushPromises();

  expect(await phone.storage.getAllKeys()).toEqual([]);
});

describe('refreshStaleRecords', () => {
  beforeEach(async () => {
    await phone.engine.refreshRecords();
    remote.downloadPage.mockClear();
  });

  it('sends no request within STALE_TIME_MS of a download', async () => {
    await jest.advanceTimersByTimeAsync(STALE_TIME_MS - 1);

    await phone.engine.refreshStaleRecords();

    expect(remote.downloadPage).not.toHaveBeenCalled();
  });

  it('sends one request for several simultaneous callers', async () => {
    await jest.advanceTimersByTimeAsync(STALE_TIME_MS);

    await Promise.all([phone.engine.refreshStaleRecords(), phone.engine.refreshStaleRecords()]);

    expect(remote.downloadPage).toHaveBeenCalledTimes(1);
  });

  it('retries a failed download at once', async () => {
    remote.downloadPage.mockRejectedValueOnce(NETWORK_ERROR);
    await phone.engine.refreshRecords();

    await phone.engine.refreshStaleRecords();

    expect(remote.downloadPage).toHaveBeenCalledTimes(2);
  });
});
