import { useQuery } from '@tanstack/react-query';
import type { Lesson, TimeInterval } from '@varco/domain/lessons/lesson';
import { findRoomConflicts, getConflictSearchRange } from '@varco/domain/lessons/roomConflicts';
import { useTranslation } from 'react-i18next';

import { fetchLessonsInRanges } from '@/api/timetable';

import { useFormatter } from '../useFormatter';
import { useServices } from '../useServices';
import { useSession } from '../useSession';

export interface RoomCheck {
  /** Names the lessons that occupy the room. Null if none is known. */
  warning: string | null;
  hasFailed: boolean;
  /** Reads the lessons again. It never rejects: after a failure it returns the last known warning. */
  refreshWarning: () => Promise<string | null>;
}

/** `isOwnLesson` selects the lessons that the form itself writes, which are not conflicts. */
export function useRoomCheck(
  room: string,
  intervals: TimeInterval[],
  isOwnLesson: (lesson: Lesson) => boolean,
): RoomCheck {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const { firebase } = useServices();
  const { centre } = useSession();
  const ranges = intervals.map(getConflictSearchRange);
  // The room is compared on the phone, so typing it causes no further read.
  const { data, isError, refetch } = useQuery({
    queryKey: ['lessonsInRanges', centre.id, ranges],
    queryFn: () => fetchLessonsInRanges(firebase, centre.id, ranges),
    enabled: room.trim() !== '',
    gcTime: 0,
  });

  function formatWarning(lessons: Lesson[] = []): string | null {
    const otherLessons = lessons.filter((lesson) => !isOwnLesson(lesson));
    const [conflict, ...otherConflicts] = findRoomConflicts(otherLessons, { room, intervals });
    if (!conflict) return null;
    const warning = t('timetable.roomCheck.conflict', {
      room: conflict.room,
      title: conflict.title,
      date: formatDate(conflict.startAt, 'weekdayDayMonth'),
      time: formatTime(conflict.startAt),
    });
    if (otherConflicts.length === 0) return warning;
    return `${warning} ${t('timetable.roomCheck.otherConflicts', { count: otherConflicts.length })}`;
  }

  async function refreshWarning(): Promise<string | null> {
    const result = await refetch({ cancelRefetch: false });
    return formatWarning(result.data);
  }

  return { warning: formatWarning(data), hasFailed: isError, refreshWarning };
}
