import { isVisit } from '@varco/domain/access/visits';
import { useMemo } from 'react';

import type { PresenceRecord } from '@/store/records/presenceRecord';

import { useRecords, type RecordsResult } from './useRecords';

/** Returns the member's granted presences, newest first. */
export function useGrantedPresences(): RecordsResult<PresenceRecord> {
  const { entries, ...result } = useRecords('presences');
  const grantedEntries = useMemo(
    () =>
      entries
        .filter(({ record }) => isVisit(record))
        .sort((first, second) => second.record.at - first.record.at),
    [entries],
  );
  return { ...result, entries: grantedEntries };
}
