import type { Booking } from '@varco/domain/lessons/booking';

import { observeMemberBookings, type StartRange } from '@/api/bookings';

import { useLiveQuery, type LiveQuery } from '../useLiveQuery';
import { useMemberSession } from '../useMemberSession';
import { useServices } from '../useServices';

export function useMemberBookings(range: StartRange): LiveQuery<Booking[]> {
  const { firebase } = useServices();
  const { member } = useMemberSession();
  return useLiveQuery(
    ['memberBookings', member.id, range],
    observeMemberBookings(firebase, member.id, range),
  );
}
