import { MINUTE_MS } from '@varco/domain/common/calendar';

import { handleFinalizeBookings } from '@/functions/src/bookings/finalizeBookings';

import { getAdminContext } from '../fixtures/adminContext';

/** Stands in for Cloud Scheduler, because the emulator never triggers a scheduled function. */
export function startFinalizeBookingsTimer(): void {
  setInterval(() => {
    handleFinalizeBookings(getAdminContext()).catch(console.error);
  }, MINUTE_MS);
}
