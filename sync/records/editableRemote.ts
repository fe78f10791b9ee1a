import { writeEditableRecord } from '@/api/editableRecords';
import type { FirebaseClients } from '@/api/firebaseClients';
import { fetchRecordPage } from '@/api/recordPages';
import {
  RECORD_SCHEMAS,
  type EditableRecordType,
  type RecordsByType,
} from '@/store/records/recordStore';

import type { RecordRemote } from './RecordRemote';

export function createEditableRemote<Type extends EditableRecordType>(
  firebase: FirebaseClients,
  memberId: string,
  type: Type,
): RecordRemote<RecordsByType[Type]> {
  type Data = RecordsByType[Type];
  const source = { collectionName: type, schema: RECORD_SCHEMAS[type] };
  return {
    uploadRecord: (record) => writeEditableRecord<Data>(firebase, { ...source, record }),
    downloadPage: (cursor) => fetchRecordPage<Data>(firebase, { ...source, memberId, cursor }),
  };
}
