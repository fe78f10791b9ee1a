import { isRosterBooking, type RosterBooking } from '@varco/domain/lessons/roster';
import { useMemo } from 'react';

import { observeLessonBookings } from '@/api/bookings';

import { type LiveQuery, useLiveQuery } from '../useLiveQuery';
import { useServices } from '../useServices';
import { useSession } from '../useSession';

/** Observes the lesson's bookings that are not cancelled. */
export function useRosterBookings(lessonId: string): LiveQuery<RosterBooking[]> {
  const { firebase } = useServices();
  const centreId = useSession().centre.id;
  const { data, ...queryState } = useLiveQuery(
    ['lessonBookings', centreId, lessonId],
    observeLessonBookings(firebase, centreId, lessonId),
  );
  const bookings = useMemo(() => data?.filter(isRosterBooking), [data]);
  return { ...queryState, data: bookings };
}
