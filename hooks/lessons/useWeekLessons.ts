import type { CalendarDate } from '@varco/domain/common/fields';
import type { Lesson } from '@varco/domain/lessons/lesson';
import { getWeekInterval } from '@varco/domain/lessons/lessonWeek';

import { observeWeekLessons } from '@/api/lessons';

import { useLiveQuery, type LiveQuery } from '../useLiveQuery';
import { useServices } from '../useServices';
import { useSession } from '../useSession';

export function useWeekLessons(weekStart: CalendarDate): LiveQuery<Lesson[]> {
  const { firebase } = useServices();
  const { centre } = useSession();
  const week = getWeekInterval(weekStart, centre.timezone);
  return useLiveQuery(
    ['weekLessons', centre.id, week],
    observeWeekLessons(firebase, centre.id, week),
  );
}
