import type { EditableRecord, RecordContent } from '@varco/domain/common/editableRecord';

import type { RecordCollection } from './recordCollection';

/** Each action resolves once the change is in storage. Its upload follows in the background. */
export interface RecordActions<Data extends EditableRecord> {
  /** Creates the record `id` or replaces its content. Rejects content that fails the schema. */
  saveRecord: (id: string, content: RecordContent<Data>) => Promise<void>;
  deleteRecord: (id: string) => Promise<void>;
}

export function createRecordActions<Data extends EditableRecord>(
  { saveEdit }: Pick<RecordCollection<Data>, 'saveEdit'>,
  memberId: string,
): RecordActions<Data> {
  return {
    saveRecord(id, content) {
      const record = { ...content, id, memberId, isDeleted: false };
      return saveEdit(record, Date.now());
    },
    deleteRecord(id) {
      const tombstone = { id, memberId, isDeleted: true };
      return saveEdit(tombstone, Date.now());
    },
  };
}
