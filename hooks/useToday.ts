import { getCalendarDate, MINUTE_MS } from '@varco/domain/common/calendar';
import type { CalendarDate } from '@varco/domain/common/fields';
import { useMemo } from 'react';

import { useNow } from './useNow';
import { useSession } from './useSession';

/** Every UTC offset is a multiple of 15 minutes, so one tick falls on each local midnight. */
const TICK_INTERVAL_MS = 15 * MINUTE_MS;

/** Returns the current day in the centre's timezone. */
export function useToday(): CalendarDate {
  const now = useNow(TICK_INTERVAL_MS);
  const { timezone } = useSession().centre;
  return useMemo(() => getCalendarDate(now, timezone), [now, timezone]);
}
