import type { PresenceMethod } from '@varco/domain/access/presence';
import type { EpochMs } from '@varco/domain/common/fields';
import { DateTime } from 'luxon';

export interface ScheduledVisit {
  at: EpochMs;
  readerName: 'entrance' | 'pool';
  method: PresenceMethod;
}

const WEEK_COUNT = 53;
const HOLIDAY_WEEK_OFFSETS = [9, 21, 22, 38];

/** `days` counts from Monday. One visit in every `skipInterval` weeks is missed. */
const WEEKLY_VISITS = [
  { days: 1, hour: 18, readerName: 'entrance', method: 'tap', skipInterval: 11 },
  { days: 3, hour: 7, readerName: 'entrance', method: 'headset', skipInterval: 4 },
  { days: 4, hour: 18, readerName: 'entrance', method: 'tap', skipInterval: 7 },
  { days: 5, hour: 10, readerName: 'pool', method: 'voice', skipInterval: 2 },
] as const;

/** Returns a regular member's visits in the year before `now`. */
export function createVisitSchedule(timezone: string, now: EpochMs): ScheduledVisit[] {
  const currentWeekStart = DateTime.fromMillis(now, { zone: timezone }).startOf('week');
  const visits: ScheduledVisit[] = [];
  for (let weekOffset = 0; weekOffset < WEEK_COUNT; weekOffset += 1) {
    if (HOLIDAY_WEEK_OFFSETS.includes(weekOffset)) continue;
    const weekStart = currentWeekStart.minus({ weeks: weekOffset });
    for (const { days, hour, readerName, method, skipInterval } of WEEKLY_VISITS) {
      const minute = (weekOffset * 17 + days * 12) % 45;
      const at = weekStart.plus({ days }).set({ hour, minute }).toMillis();
      const isSkipped = (weekOffset + 1) % skipInterval === 0;
      if (at < now && !isSkipped) visits.push({ at, readerName, method });
    }
  }
  return visits;
}
