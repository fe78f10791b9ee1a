import { MemoryKeyValueStorage } from '@/dev/fakes/MemoryKeyValueStorage';
import {
  corruptStoredNote,
  createNote,
  createNoteCollection,
  listNotes,
} from '@/tests/support/records/noteFixtures';

const CURSOR = { syncedAt: { seconds: 100, nanoseconds: 0 }, id: null };

let storage;
let collection;

beforeEach(() => {
  storage = new MemoryKeyValueStorage();
  collection = createNoteCollection(storage);
});

function storeSyncedNotes(...records) {
  return collection.storePage({ records, cursor: CURSOR, hasMore: false });
}

async function reloadCollection(userId) {
  const reloadedCollection = createNoteCollection(storage, userId);
  await reloadedCollection.loadRecords();
  return reloadedCollection;
}

describe('saveRecord', () => {
  it('keeps a record pending across a restart', async () => {
    await collection.saveRecord(createNote('a'));

    expect(listNotes(await reloadCollection())).toMatchObject([{ id: 'a', syncStatus: 'pending' }]);
  });

  it('writes one key, whatever the length of the history', async () => {
    await storeSyncedNotes(createNote('a'), createNote('b'));
    const multiSet = jest.spyOn(storage, 'multiSet');

    await collection.saveRecord(createNote('c'));

    expect(multiSet.mock.calls.flatMap(([items]) => items)).toHaveLength(1);
  });

  it('rejects and shows nothing when storage fails', async () => {
    jest.spyOn(storage, 'multiSet').mockRejectedValueOnce(new Error('disk full'));

    await expect(collection.saveRecord(createNote('a'))).rejects.toThrow('disk full');
    expect(listNotes(collection)).toEqual([]);
  });

  it('succeeds after an earlier save failed', async () => {
    jest.spyOn(storage, 'multiSet').mockRejectedValueOnce(new Error('disk full'));

    await Promise.allSettled([createNote('a'), createNote('b')].map(collection.saveRecord));

    expect(listNotes(collection)).toMatchObject([{ id: 'b' }]);
  });

  it('rejects a record that its schema could not read back', async () => {
    await expect(collection.saveRecord({ id: 'a' })).rejects.toThrow('updatedAt');
  });

  it('does not wait for the history to load', async () => {
    await storeSyncedNotes(createNote('a'));
    jest.spyOn(storage, 'multiGet').mockReturnValue(new Promise(() => {}));
    void collection.loadRecords();
    await collection.loadPendingEntries();

    await collection.saveRecord(createNote('b'));

    expect(listNotes(collection)).toMatchObject([{ id: 'a' }, { id: 'b' }]);
  });
});

describe('loading', () => {
  it('finds the pending records without reading the history', async () => {
    await storeSyncedNotes(createNote('a'), createNote('b'));
    await collection.saveRecord(createNote('c'));
    const multiGet = jest.spyOn(storage, 'multiGet');

    await createNoteCollection(storage).loadPendingEntries();

    expect(multiGet.mock.calls).toEqual([[[expect.stringMatching(/\/c$/)]]]);
  });

  it('loads a history longer than one read batch', async () => {
    await storeSyncedNotes(...Array.from({ length: 250 }, (_, index) => createNote(`n${index}`)));

    expect(listNotes(await reloadCollection())).toHaveLength(250);
  });

  it('skips a corrupt synced record and keeps the others', async () => {
    await storeSyncedNotes(createNote('a'), createNote('b'));
    await corruptStoredNote(storage, 'a');

    expect(listNotes(await reloadCollection())).toMatchObject([{ id: 'b' }]);
  });

  it('skips a corrupt pending record and keeps the others', async () => {
    await Promise.all([createNote('a'), createNote('b')].map(collection.saveRecord));
    await corruptStoredNote(storage, 'a');

    expect(listNotes(await reloadCollection())).toMatchObject([{ id: 'b' }]);
  });

  it('loads nothing of another user on the same phone', async () => {
    await storeSyncedNotes(createNote('a'));
    await collection.saveRecord(createNote('b'));

    expect(listNotes(await reloadCollection('grace'))).toEqual([]);
  });
});

describe('storePage', () => {
  it('does not replace a pending edit', async () => {
    await collection.saveRecord(createNote('a', 'edited', 2));

    await storeSyncedNotes(createNote('a'));

    expect(listNotes(collection)).toMatchObject([{ text: 'edited', syncStatus: 'pending' }]);
  });

  it('does not replace a later synced version', async () => {
    await storeSyncedNotes(createNote('a', 'edited', 2));

    await storeSyncedNotes(createNote('a'));

    expect(listNotes(await reloadCollection())).toMatchObject([{ text: 'edited' }]);
  });

  it('does not report a full history before the last page', async () => {
    await collection.storePage({ records: [createNote('a')], cursor: CURSOR, hasMore: true });

    expect(collection.state.getState().downloadProgress.hasFullHistory).toBe(false);
  });
});

describe('clearSyncedData', () => {
  it('leaves only the pending records in storage', async () => {
    await storeSyncedNotes(createNote('a'));
    await collection.saveRecord(createNote('b'));

    await collection.clearSyncedData();

    expect(await storage.getAllKeys()).toEqual([expect.stringMatching(/\/pending\/b$/)]);
  });

  it('also removes a page whose write had already started', async () => {
    await Promise.all([storeSyncedNotes(createNote('a')), collection.clearSyncedData()]);

    expect(await storage.getAllKeys()).toEqual([]);
  });
});
