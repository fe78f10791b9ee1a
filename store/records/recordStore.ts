import { tombstoneSchema, type Tombstone } from '@varco/domain/common/editableRecord';
import { measurementSchema, type Measurement } from '@varco/domain/progress/measurement';
import { diaryEntrySchema, type DiaryEntry } from '@varco/domain/training/diaryEntry';
import { z } from 'zod';

import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

import { presenceRecordSchema, type PresenceRecord } from './presenceRecord';
import { createRecordCollection, type RecordCollection } from './recordCollection';

export interface EditableRecordsByType {
  diaryEntries: DiaryEntry;
  measurements: Measurement;
}
export type EditableRecordType = keyof EditableRecordsByType;

/** A new record type needs an entry here, a collection below and a remote in `createMemberRuntime`. */
export interface RecordsByType {
  presences: PresenceRecord;
  diaryEntries: DiaryEntry | Tombstone;
  measurements: Measurement | Tombstone;
}
export type RecordType = keyof RecordsByType;

export const RECORD_SCHEMAS: { [Type in RecordType]: z.ZodType<RecordsByType[Type]> } = {
  presences: presenceRecordSchema,
  diaryEntries: z.discriminatedUnion('isDeleted', [diaryEntrySchema, tombstoneSchema]),
  measurements: z.discriminatedUnion('isDeleted', [measurementSchema, tombstoneSchema]),
};

export interface RecordStore {
  collections: { [Type in RecordType]: RecordCollection<RecordsByType[Type]> };
  /** Resolves once `record` is in storage. Its upload follows in the background. */
  saveRecord<Type extends RecordType>(type: Type, record: RecordsByType[Type]): Promise<void>;
  /** Counts the records of every type that the server does not have, refused ones included. */
  countPendingRecords(): Promise<number>;
}

/** Creates the store of one member's own records. It reads nothing until a collection is loaded. */
export function createRecordStore(storage: KeyValueStorage, userId: string): RecordStore {
  function createCollection<Type extends RecordType>(
    recordType: Type,
  ): RecordCollection<RecordsByType[Type]> {
    const format = { version: 1, schema: RECORD_SCHEMAS[recordType] };
    return createRecordCollection<RecordsByType[Type]>({ storage, userId, recordType, format });
  }

  const collections: RecordStore['collections'] = {
    presences: createCollection('presences'),
    diaryEntries: createCollection('diaryEntries'),
    measurements: createCollection('measurements'),
  };

  async function countPendingRecords(): Promise<number> {
    const allCollections = Object.values(collections);
    await Promise.all(allCollections.map((collection) => collection.loadPendingEntries()));
    return allCollections.reduce((sum, { state }) => sum + state.getState().pendingEntries.size, 0);
  }

  return {
    collections,
    saveRecord: (type, record) => collections[type].saveRecord(record),
    countPendingRecords,
  };
}
