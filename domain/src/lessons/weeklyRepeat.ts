import { addLocalDays, DAYS_PER_WEEK } from '../common/calendar';
import type { EpochMs } from '../common/fields';

/** Returns `weekCount` instants from `startAt` on, a week apart at the same time in `timezone`. */
export function listWeeklyStarts(startAt: EpochMs, weekCount: number, timezone: string): EpochMs[] {
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    addLocalDays(startAt, weekIndex * DAYS_PER_WEEK, timezone),
  );
}
