import type { EpochMs } from '@varco/domain/common/fields';
import { bookingSchema, type Booking } from '@varco/domain/lessons/booking';
import { collection, orderBy, query, Timestamp, where } from 'firebase/firestore';

import type { FirebaseClients } from './firebaseClients';
import { observeDocuments, type Observable } from './observables';

/** Bounds the start of a lesson. `endAt` is exclusive; without it there is no upper bound. */
export interface StartRange {
  startAt: EpochMs;
  endAt?: EpochMs;
}

/** Observes the member's bookings of every state, earliest first. */
export function observeMemberBookings(
  { firestore }: FirebaseClients,
  memberId: string,
  { startAt, endAt }: StartRange,
): Observable<Booking[]> {
  const filters = [
    where('memberId', '==', memberId),
    where('startAt', '>=', Timestamp.fromMillis(startAt)),
  ];
  if (endAt !== undefined) filters.push(where('startAt', '<', Timestamp.fromMillis(endAt)));
  const bookingsQuery = query(collection(firestore, 'bookings'), ...filters, orderBy('startAt'));
  return observeDocuments(bookingsQuery, bookingSchema);
}

/** For staff: a lesson's bookings of every state, in no particular order. */
export function observeLessonBookings(
  { firestore }: FirebaseClients,
  centreId: string,
  lessonId: string,
): Observable<Booking[]> {
  const bookingsQuery = query(
    collection(firestore, 'bookings'),
    where('centreId', '==', centreId),
    where('lessonId', '==', lessonId),
  );
  return observeDocuments(bookingsQuery, bookingSchema);
}
