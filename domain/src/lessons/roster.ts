import type { Member } from '../accounts/member';
import type { EpochMs } from '../common/fields';
import type { Booking, BookingState } from './booking';

export type AttendanceState = Exclude<BookingState, 'cancelled'>;
export type RosterBooking = Booking & { state: AttendanceState };

export interface RosterEntry {
  booking: RosterBooking;
  /** Null if the member has deleted their account. */
  member: Member | null;
}

export function isRosterBooking(booking: Booking): booking is RosterBooking {
  return booking.state !== 'cancelled';
}

/** Sorts by name, with deleted members last. Omits a booking whose member is not in `membersById`. */
export function buildRoster(
  bookings: RosterBooking[],
  membersById: ReadonlyMap<string, Member | null>,
  locale: string,
): RosterEntry[] {
  const collator = new Intl.Collator(locale);
  return bookings
    .flatMap((booking) => {
      const member = membersById.get(booking.memberId);
      return member === undefined ? [] : [{ booking, member }];
    })
    .sort(({ member: first }, { member: second }) => {
      if (first && second) return collator.compare(first.name, second.name);
      return Number(first === null) - Number(second === null);
    });
}

/** Returns the states that staff can give `booking`. Setting `booked` undoes a correction. */
export function listAttendanceCorrections(
  {
    state,
    startAt,
    isCorrectedByStaff,
  }: Pick<RosterBooking, 'state' | 'startAt' | 'isCorrectedByStaff'>,
  now: EpochMs,
): AttendanceState[] {
  const corrections: AttendanceState[] = [];
  if (state !== 'attended') corrections.push('attended');
  if (state !== 'noShow' && now >= startAt) corrections.push('noShow');
  if (isCorrectedByStaff) corrections.push('booked');
  return corrections;
}
