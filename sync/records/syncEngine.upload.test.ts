import { AppState } from 'react-native';

import { BackendError } from '@/api/BackendError';
import { deferNextReply } from '@/tests/support/records/FakeRecordRemote';
import {
  createNote,
  flushPromises,
  listNotes,
  startNoteSync,
} from '@/tests/support/records/noteFixtures';

import { INITIAL_RETRY_DELAY_MS } from '../retryingTask';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function failNextUpload(phone, reason) {
  phone.remote.uploadRecord.mockRejectedValueOnce(new BackendError(reason, `reason=${reason}`));
}

describe('triggers', () => {
  it('uploads a record once when it is saved', async () => {
    const phone = await startNoteSync();

    await phone.saveNotes(createNote('a'));

    expect(phone.remote.uploadRecord).toHaveBeenCalledTimes(1);
    expect(listNotes(phone.collection)).toMatchObject([{ id: 'a', syncStatus: 'synced' }]);
  });

  it('sends nothing while offline', async () => {
    const phone = await startNoteSync({ isConnected: false });

    await phone.saveNotes(createNote('a'));

    expect(phone.remote.uploadRecord).not.toHaveBeenCalled();
  });

  it('uploads on reconnection', async () => {
    const phone = await startNoteSync({ isConnected: false });
    await phone.saveNotes(createNote('a'));

    await phone.setConnected(true);

    expect(phone.remote.listRecords()).toEqual([createNote('a')]);
  });

  it('uploads on return to the foreground', async () => {
    const phone = await startNoteSync();
    failNextUpload(phone, 'networkUnavailable');
    await phone.saveNotes(createNote('a'));

    const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
    handleAppStateChange('active');
    await flushPromises();

    expect(phone.remote.listRecords()).toEqual([createNote('a')]);
  });

  it('uploads after a restart', async () => {
    const { storage, saveNotes } = await startNoteSync({ isConnected: false });
    await saveNotes(createNote('a'));

    const { remote } = await startNoteSync({ storage });

    expect(remote.listRecords()).toEqual([createNote('a')]);
  });

  it('does not repeat an upload that is in flight', async () => {
    const phone = await startNoteSync();
    const sendReply = deferNextReply(phone.remote.uploadRecord);
    await phone.saveNotes(createNote('a'));

    await phone.saveNotes(createNote('b'));
    sendReply();
    await flushPromises();

    expect(phone.remote.uploadRecord.mock.calls).toEqual([[createNote('a')], [createNote('b')]]);
  });
});

describe('failures', () => {
  it.each([
    'networkUnavailable',
    'unauthenticated',
    'permissionDenied',
    'tooManyRequests',
    'unknown',
  ])('retries after %s', async (reason) => {
    const phone = await startNoteSync();
    failNextUpload(phone, reason);
    await phone.saveNotes(createNote('a'));

    await jest.advanceTimersByTimeAsync(INITIAL_RETRY_DELAY_MS);

    expect(phone.remote.listRecords()).toEqual([createNote('a')]);
  });

  it('leaves one document when a reply is lost and the upload is retried', async () => {
    const phone = await startNoteSync();
    phone.remote.uploadRecord.mockImplementationOnce(async (record) => {
      phone.remote.writeRecord(record);
      throw new BackendError('networkUnavailable', 'reply lost');
    });
    await phone.saveNotes(createNote('a'));

    await jest.advanceTimersByTimeAsync(INITIAL_RETRY_DELAY_MS);

    expect(phone.remote.listRecords()).toEqual([createNote('a')]);
    expect(listNotes(phone.collection)).toMatchObject([{ syncStatus: 'synced' }]);
  });

  it.each(['invalidInput', 'permissionDenied', 'networkUnavailable'])(
    'uploads the other records when one fails with %s',
    async (reason) => {
      const phone = await startNoteSync({ isConnected: false });
      await phone.saveNotes(createNote('a'), createNote('b'));
      failNextUpload(phone, reason);

      await phone.setConnected(true);

      expect(phone.remote.listRecords()).toEqual([createNote('b')]);
    },
  );

  it('keeps a refused record and its reason across a restart, without sending it again', async () => {
    const phone = await startNoteSync();
    failNextUpload(phone, 'invalidInput');
    await phone.saveNotes(createNote('a'));

    const { collection, remote } = await startNoteSync({ storage: phone.storage });

    expect(listNotes(collection)).toMatchObject([
      { syncStatus: 'refused', refusalReason: 'invalidInput' },
    ]);
    expect(remote.uploadRecord).not.toHaveBeenCalled();
  });

  it('uploads a refused record once it is edited', async () => {
    const phone = await startNoteSync();
    failNextUpload(phone, 'invalidInput');
    await phone.saveNotes(createNote('a'));

    await phone.saveNotes(createNote('a', 'corrected', 2));

    expect(phone.remote.listRecords()).toMatchObject([{ text: 'corrected' }]);
  });
});

describe('conflicts', () => {
  it('uploads an edit made while the earlier version was uploading', async () => {
    const phone = await startNoteSync();
    const sendReply = deferNextReply(phone.remote.uploadRecord);
    await phone.saveNotes(createNote('a'));

    await phone.saveNotes(createNote('a', 'edited', 2));
    sendReply();
    await flushPromises();

    expect(phone.remote.listRecords()).toMatchObject([{ text: 'edited' }]);
    expect(listNotes(phone.collection)).toMatchObject([{ text: 'edited', syncStatus: 'synced' }]);
  });

  it('keeps a record deleted on both phones when an earlier offline edit arrives later', async () => {
    const editingPhone = await startNoteSync({ isConnected: false });
    const deletingPhone = await startNoteSync({ remote: editingPhone.remote });
    await editingPhone.saveNotes(createNote('a', 'edited', Date.parse('2027-01-10T10:00Z')));
    await deletingPhone.saveNotes(createNote('a', null, Date.parse('2027-01-10T10:05Z')));

    await editingPhone.setConnected(true);
    await deletingPhone.engine.refreshRecords();

    const expectedNotes = [{ text: null, syncStatus: 'synced' }];
    expect(listNotes(editingPhone.collection)).toMatchObject(expectedNotes);
    expect(listNotes(deletingPhone.collection)).toMatchObject(expectedNotes);
  });
});

describe('stopSync', () => {
  it('discards the reply to an upload in flight and starts no other', async () => {
    const phone = await startNoteSync({ isConnected: false });
    await phone.saveNotes(createNote('a'), createNote('b'));
    const sendReply = deferNextReply(phone.remote.uploadRecord);
    await phone.setConnected(true);

    phone.engine.stopSync();
    sendReply();
    await flushPromises();

    expect(phone.remote.uploadRecord).toHaveBeenCalledTimes(1);
    expect(phone.collection.state.getState().pendingEntries.size).toBe(2);
  });
});
