import type { EpochMs } from '../common/fields';
import type { Booking, BookingNotice } from './booking';

export interface LessonNotice extends BookingNotice, Pick<Booking, 'title' | 'startAt'> {
  /** Differs for each change, so that a dismissal does not hide a later change of the same lesson. */
  id: string;
}

/** A notice expires once the lesson's end and its previous start have both passed. */
export function listLessonNotices(bookings: Booking[], now: EpochMs): LessonNotice[] {
  return bookings.flatMap(({ id, state, title, startAt, endAt, notice }) => {
    if (!notice || now >= Math.max(endAt, notice.previousStartAt)) return [];
    // A presence sets `attended` before the start, while the member still needs the new time.
    const hasAttended = state === 'attended' && now >= startAt;
    if (notice.kind === 'moved' && (state === 'cancelled' || hasAttended)) return [];
    return [{ ...notice, id: `${id}_${notice.createdAt}`, title, startAt }];
  });
}
