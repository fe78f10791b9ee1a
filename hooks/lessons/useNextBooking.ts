import { MINUTE_MS } from '@varco/domain/common/calendar';
import type { Booking } from '@varco/domain/lessons/booking';
import { findNextBooking } from '@varco/domain/lessons/nextBooking';

import { useNow } from '../useNow';
import { useSession } from '../useSession';
import { useCurrentBookings } from './useCurrentBookings';

/** Returns today's next booking. It reports no loading or error state: Badge must work offline. */
export function useNextBooking(): Booking | undefined {
  const { timezone } = useSession().centre;
  const { data: bookings = [] } = useCurrentBookings();
  return findNextBooking(bookings, useNow(MINUTE_MS), timezone);
}
