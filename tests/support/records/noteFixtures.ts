import { z } from 'zod';

import { FakeNetworkMonitor } from '@/dev/fakes/FakeNetworkMonitor';
import { MemoryKeyValueStorage } from '@/dev/fakes/MemoryKeyValueStorage';
import { listEntries } from '@/store/records/collectionState';
import { createRecordCollection } from '@/store/records/recordCollection';
import { createSyncEngine } from '@/sync/records/syncEngine';

import { FakeRecordRemote } from './FakeRecordRemote';

/** The smallest editable record type. A null `text` is a tombstone. */
const noteSchema = z.object({ id: z.string(), text: z.string().nullable(), updatedAt: z.number() });

export function createNote(id, text = 'original', updatedAt = 1) {
  return { id, text, updatedAt };
}

export function createNoteCollection(storage, userId = 'ada') {
  const format = { version: 1, schema: noteSchema };
  return createRecordCollection({ storage, userId, recordType: 'notes', format });
}

export function listNotes(collection) {
  return listEntries(collection.state.getState())
    .map(({ record, ...status }) => ({ ...record, ...status }))
    .sort((first, second) => first.id.localeCompare(second.id));
}

export async function corruptStoredNote(storage, id) {
  const key = (await storage.getAllKeys()).find((storedKey) => storedKey.endsWith(`/${id}`));
  await storage.setItem(key, '{"version":1,"val');
}

/** Runs every promise callback that is ready. Needs Jest's fake timers. */
export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Starts one phone's sync. Pass the `storage` and `remote` of an earlier one to restart it. */
export async function startNoteSync({
  storage = new MemoryKeyValueStorage(),
  remote = new FakeRecordRemote(),
  isConnected = true,
} = {}) {
  const networkMonitor = new FakeNetworkMonitor(isConnected);
  const collection = createNoteCollection(storage);
  const engine = createSyncEngine({ collection, remote, networkMonitor });
  engine.startSync();
  await flushPromises();

  async function saveNotes(...notes) {
    await Promise.all(notes.map(collection.saveRecord));
    await flushPromises();
  }

  async function setConnected(hasConnection) {
    networkMonitor.setConnected(hasConnection);
    await flushPromises();
  }

  return { storage, remote, collection, engine, saveNotes, setConnected };
}
