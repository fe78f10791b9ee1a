import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

import { presenceRecordSchema, type PresenceRecord } from './presenceRecord';
import { createRecordCollection, type RecordCollection } from './recordCollection';

/** A new record type needs an entry here, a collection below and a remote in `createMemberRuntime`. */
export interface RecordsByType {
  presences: PresenceRecord;
}
export type RecordType = keyof RecordsByType;

export interface RecordStore {
  collections: { [Type in RecordType]: RecordCollection<RecordsByType[Type]> };
  /** Resolves once `record` is in storage. Its upload follows in the background. */
  saveRecord<Type extends RecordType>(type: Type, record: RecordsByType[Type]): Promise<void>;
}

/** Creates the store of one member's own records. It reads nothing until a collection is loaded. */
export function createRecordStore(storage: KeyValueStorage, userId: string): RecordStore {
  const collections: RecordStore['collections'] = {
    presences: createRecordCollection({
      storage,
      userId,
      recordType: 'presences',
      format: { version: 1, schema: presenceRecordSchema },
    }),
  };
  return { collections, saveRecord: (type, record) => collections[type].saveRecord(record) };
}
