import type { Lesson } from '@varco/domain/lessons/lesson';
import { buildRoster, type RosterEntry } from '@varco/domain/lessons/roster';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { observeLesson } from '@/api/lessons';

import { combineQueryStates } from '../combineQueryStates';
import { useMembersById } from '../members/useMembersById';
import { useLiveQuery } from '../useLiveQuery';
import { useServices } from '../useServices';
import { useRosterBookings } from './useRosterBookings';

export interface LessonRoster {
  /** Undefined until it has loaded, and null if it does not exist. */
  lesson: Lesson | null | undefined;
  /** A booking is listed once its member has loaded. */
  entries: RosterEntry[];
  /** True once the server has confirmed that there are no bookings. */
  isEmpty: boolean;
  attendedCount: number;
  noShowCount: number;
  error: unknown;
  retryQuery: () => void;
}

export function useLessonRoster(lessonId: string): LessonRoster {
  const { language } = useTranslation().i18n;
  const { firebase } = useServices();
  const lessonQuery = useLiveQuery(['lesson', lessonId], observeLesson(firebase, lessonId));
  const bookingsQuery = useRosterBookings(lessonId);
  const bookings = bookingsQuery.data;
  const membersQuery = useMembersById(bookings?.map((booking) => booking.memberId) ?? []);
  const membersById = membersQuery.data;

  const entries = useMemo(
    () => (bookings && membersById ? buildRoster(bookings, membersById, language) : []),
    [bookings, membersById, language],
  );
  const { error, retryQuery } = combineQueryStates([lessonQuery, bookingsQuery, membersQuery]);

  return {
    lesson: lessonQuery.data,
    entries,
    isEmpty: bookings?.length === 0,
    attendedCount: bookings?.filter(({ state }) => state === 'attended').length ?? 0,
    noShowCount: bookings?.filter(({ state }) => state === 'noShow').length ?? 0,
    error,
    retryQuery,
  };
}
