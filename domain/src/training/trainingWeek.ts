import { addDays, DAY_MS, DAYS_PER_WEEK, getWeekStart } from '../common/calendar';
import type { CalendarDate } from '../common/fields';
import type { DiaryEntry } from './diaryEntry';

/** Week 1 is the Monday-to-Sunday week of `startDate`. Returns null before `startDate`. */
export function getProgrammeWeekNumber(
  startDate: CalendarDate,
  today: CalendarDate,
): number | null {
  if (today < startDate) return null;
  const elapsedMs = Date.parse(today) - Date.parse(getWeekStart(startDate));
  return Math.floor(elapsedMs / (DAYS_PER_WEEK * DAY_MS)) + 1;
}

/** Counts the entries, free workouts included, in the Monday-to-Sunday week of `today`. */
export function countWeekSessions(entries: DiaryEntry[], today: CalendarDate): number {
  const weekStart = getWeekStart(today);
  const nextWeekStart = addDays(weekStart, DAYS_PER_WEEK);
  return entries.filter(({ date }) => date >= weekStart && date < nextWeekStart).length;
}
