import { MemoryKeyValueStorage } from '@/dev/fakes/MemoryKeyValueStorage';
import { createNote, createNoteCollection, listNotes } from '@/tests/support/records/noteFixtures';

const CURSOR = { syncedAt: { seconds: 1, nanoseconds: 0 }, id: null };
const EDIT = { id: 'a', text: 'edited' };
const TOMBSTONE = createNote('a', null, 500);

let storage;
let collection;

beforeEach(async () => {
  storage = new MemoryKeyValueStorage();
  collection = createNoteCollection(storage);
  await collection.loadRecords();
});

function storeDownload(...records) {
  return collection.storePage({ records, cursor: CURSOR, hasMore: false });
}

describe('saveEdit', () => {
  it.each([
    { now: 900, expectedUpdatedAt: 900 },
    { now: 500, expectedUpdatedAt: 501 },
    { now: 100, expectedUpdatedAt: 501 },
  ])(
    'follows a version of 500 with $expectedUpdatedAt at $now',
    async ({ now, expectedUpdatedAt }) => {
      await collection.saveEdit(EDIT, 500);

      await collection.saveEdit(EDIT, now);

      expect(listNotes(collection)).toMatchObject([{ updatedAt: expectedUpdatedAt }]);
    },
  );

  it.each([
    ['synced', () => storeDownload(createNote('a', 'original', 500))],
    ['pending', () => collection.saveEdit(EDIT, 500)],
  ])('follows a %s version that is not loaded yet', async (_status, storeVersion) => {
    await storeVersion();
    const restartedCollection = createNoteCollection(storage);

    await restartedCollection.saveEdit(EDIT, 100);

    expect(listNotes(restartedCollection)).toMatchObject([{ updatedAt: 501 }]);
  });
});

describe('a download', () => {
  it('does not restore a deleted record from an older version', async () => {
    await collection.confirmUpload(TOMBSTONE);

    await storeDownload(createNote('a', 'original', 499));
    const restartedCollection = createNoteCollection(storage);
    await restartedCollection.loadRecords();

    expect(listNotes(collection)).toMatchObject([TOMBSTONE]);
    expect(listNotes(restartedCollection)).toMatchObject([TOMBSTONE]);
  });

  it('does not hide a pending edit behind an older tombstone', async () => {
    await collection.saveEdit(EDIT, 501);

    await storeDownload(TOMBSTONE);

    expect(listNotes(collection)).toMatchObject([{ ...EDIT, syncStatus: 'pending' }]);
  });

  it('replaces a refused edit with a later version', async () => {
    await collection.saveEdit(EDIT, 499);
    await collection.markRefused(
      collection.state.getState().pendingEntries.get('a'),
      'invalidInput',
    );

    await storeDownload(TOMBSTONE);

    expect(listNotes(collection)).toMatchObject([{ ...TOMBSTONE, syncStatus: 'synced' }]);
  });

  it('keeps the identity of the entry list when it repeats known versions', async () => {
    await storeDownload(createNote('a'));
    const expectedEntries = collection.selectEntries(collection.state.getState());

    await storeDownload(createNote('a'));

    expect(collection.selectEntries(collection.state.getState())).toBe(expectedEntries);
  });
});
