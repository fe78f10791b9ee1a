import type { EpochMs } from '@varco/domain/common/fields';
import { ATTENDANCE_WINDOW_MS, deriveBookingState } from '@varco/domain/lessons/attendance';
import type { Booking } from '@varco/domain/lessons/booking';
import { Timestamp } from 'firebase-admin/firestore';

import { getCollection } from '../common/collections';
import type { ServerContext } from '../common/context';
import type { ServerTransactionContext } from '../common/runTransaction';
import { writeBooking } from './bookingDocuments';
import { buildMemberBookingsQuery, readMatchingBookings } from './bookingQueries';
import { runWithMemberLocks } from './runWithMemberLocks';

/** Returns `booking` in the state that its member's stored presences give it. */
export async function resolveAttendance(
  { firestore, now }: ServerContext,
  booking: Booking,
): Promise<Booking> {
  const snapshot = await getCollection(firestore, 'presences')
    .where('centreId', '==', booking.centreId)
    .where('memberId', '==', booking.memberId)
    .where('at', '>=', Timestamp.fromMillis(booking.startAt - ATTENDANCE_WINDOW_MS))
    .where('at', '<=', Timestamp.fromMillis(booking.startAt))
    // Descending, to share the composite index of the staff's visit list.
    .orderBy('at', 'desc')
    .get();
  const grantedPresenceTimes = snapshot.docs
    .map((document) => document.data())
    .filter((presence) => presence.result === 'granted')
    .map((presence) => presence.at.toMillis());
  return { ...booking, state: deriveBookingState(booking, grantedPresenceTimes, now) };
}

/**
 * Applies a granted presence that the same transaction creates to the member's bookings. Reads and
 * then writes, so call it after the transaction's other reads and before its writes.
 */
export function recordAttendance(
  context: ServerTransactionContext,
  memberId: string,
  presenceTime: EpochMs,
): Promise<void> {
  return runWithMemberLocks(context, [memberId], async () => {
    const query = buildMemberBookingsQuery(context, memberId, {
      minStartAt: presenceTime,
      maxStartAt: presenceTime + ATTENDANCE_WINDOW_MS,
    });
    for (const booking of await readMatchingBookings(context, query)) {
      const state = deriveBookingState(booking, [presenceTime], context.now);
      writeBooking(context, { ...booking, state });
    }
  });
}
