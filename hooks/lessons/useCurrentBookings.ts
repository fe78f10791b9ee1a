import { addDays, getDayStart } from '@varco/domain/common/calendar';
import type { Booking } from '@varco/domain/lessons/booking';

import type { LiveQuery } from '../useLiveQuery';
import { useSession } from '../useSession';
import { useToday } from '../useToday';
import { useMemberBookings } from './useMemberBookings';

/** A lesson that was moved to an earlier day can be over while its notice still applies. */
const LOOKBACK_DAYS = 7;

/** Returns the member's recent and future bookings, independently of the selected week. */
export function useCurrentBookings(): LiveQuery<Booking[]> {
  const { timezone } = useSession().centre;
  const firstDate = addDays(useToday(), -LOOKBACK_DAYS);
  return useMemberBookings({ startAt: getDayStart(firstDate, timezone) });
}
