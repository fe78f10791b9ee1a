import type { Presence } from '../access/presence';
import { isVisit, listVisitDates } from '../access/visits';
import { addDays, DAY_MS, DAYS_PER_WEEK, getDayStart, getWeekStart } from '../common/calendar';
import type { CalendarDate, EpochMs } from '../common/fields';
import type { DiaryEntry } from '../training/diaryEntry';
import { computeVolume } from '../training/volume';
import type { SeriesPoint } from './metricSeries';

export type WeeklyMetric = 'visits' | 'volume';

/** Monday to Sunday in the centre's timezone. `endDate` and `endAt` are exclusive. */
interface WeekBounds {
  startDate: CalendarDate;
  endDate: CalendarDate;
  startAt: EpochMs;
  endAt: EpochMs;
}

/** Returns every week that overlaps `rangeStart` to `today`, oldest first. */
export function listWeeks(
  rangeStart: CalendarDate,
  today: CalendarDate,
  timezone: string,
): WeekBounds[] {
  const weeks: WeekBounds[] = [];
  let startDate = getWeekStart(rangeStart);
  while (startDate <= today) {
    const endDate = addDays(startDate, DAYS_PER_WEEK);
    const startAt = weeks.at(-1)?.endAt ?? getDayStart(startDate, timezone);
    weeks.push({ startDate, endDate, startAt, endAt: getDayStart(endDate, timezone) });
    startDate = endDate;
  }
  return weeks;
}

/** A timezone conversion is slow on Hermes, so only a week with a clock change uses any. */
function countVisitDays(visits: Presence[], week: WeekBounds, timezone: string): number {
  const { startAt, endAt } = week;
  const weekVisits = visits.filter(({ at }) => at >= startAt && at < endAt);
  const hasClockChange = endAt - startAt !== DAYS_PER_WEEK * DAY_MS;
  if (hasClockChange) return listVisitDates(weekVisits, timezone).length;
  return new Set(weekVisits.map(({ at }) => Math.floor((at - startAt) / DAY_MS))).size;
}

/** Returns the number of days with a granted presence in each of `weeks`, dated on its Monday. */
export function computeWeeklyVisits(
  presences: Presence[],
  weeks: WeekBounds[],
  timezone: string,
): SeriesPoint[] {
  const visits = presences.filter(isVisit);
  return weeks.map((week) => ({
    date: week.startDate,
    value: countVisitDays(visits, week, timezone),
  }));
}

/** Returns the training volume of each of `weeks` in kilograms, dated on its Monday. */
export function computeWeeklyVolume(entries: DiaryEntry[], weeks: WeekBounds[]): SeriesPoint[] {
  return weeks.map(({ startDate, endDate }) => {
    const weekEntries = entries.filter(({ date }) => date >= startDate && date < endDate);
    return { date: startDate, value: computeVolume(weekEntries.flatMap(({ sets }) => sets)) };
  });
}

export function computeAverage(points: SeriesPoint[]): number {
  return points.reduce((sum, { value }) => sum + value, 0) / points.length;
}
