import { useMemo } from 'react';

import { createRecordActions, type RecordActions } from '@/store/records/recordActions';
import type { EditableRecordsByType, EditableRecordType } from '@/store/records/recordStore';

import { useMemberRuntime } from '../useMemberRuntime';
import { useMemberSession } from '../useMemberSession';

export function useRecordActions<Type extends EditableRecordType>(
  type: Type,
): RecordActions<EditableRecordsByType[Type]> {
  const collection = useMemberRuntime().recordStore.collections[type];
  const memberId = useMemberSession().user.id;
  return useMemo(() => createRecordActions(collection, memberId), [collection, memberId]);
}
