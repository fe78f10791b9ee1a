import { getDayStart } from '@varco/domain/common/calendar';

import type { PresenceRecord } from '@/store/records/presenceRecord';

import { useSession } from '../useSession';
import { useToday } from '../useToday';
import { useGrantedPresences } from './useGrantedPresences';
import type { RecordsResult } from './useRecords';

const RECENT_PRESENCE_COUNT = 5;

/**
 * Returns the member's latest granted presences, newest first. A first download starts with the
 * oldest page, so until it completes only today's presences and those not uploaded are included.
 */
export function useRecentPresences(): RecordsResult<PresenceRecord> {
  const { entries, ...result } = useGrantedPresences();
  const { timezone } = useSession().centre;
  const todayStart = getDayStart(useToday(), timezone);

  const recentEntries = result.hasFullHistory
    ? entries
    : entries.filter(
        ({ record, syncStatus }) => syncStatus !== 'synced' || record.at >= todayStart,
      );
  return { ...result, entries: recentEntries.slice(0, RECENT_PRESENCE_COUNT) };
}
