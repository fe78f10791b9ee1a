import { getCalendarDate, getDayStart, MINUTE_MS } from '@varco/domain/common/calendar';
import type { EpochMs } from '@varco/domain/common/fields';

import type { MemberFixture } from '../fixtures/memberFixture';
import { createPresenceFixture } from '../fixtures/presenceFixture';
import type { SeededReaders } from './readers';

const PRESENCES = [
  { ageMin: 3, readerName: 'entrance', method: 'tap', result: 'granted' },
  { ageMin: 11, readerName: 'pool', method: 'voice', result: 'granted' },
  { ageMin: 26, readerName: 'entrance', method: 'tap', result: 'denied' },
  { ageMin: 48, readerName: 'entrance', method: 'headset', result: 'granted' },
  { ageMin: 95, readerName: 'clock', method: 'voice', result: 'granted' },
  { ageMin: 170, readerName: 'entrance', method: 'tap', result: 'granted' },
] as const;

/** Gives each of the first members one presence between the centre's midnight and `now`. */
export async function seedTodayPresences(
  members: MemberFixture[],
  readers: SeededReaders,
  timezone: string,
  now: EpochMs,
): Promise<void> {
  const dayStart = getDayStart(getCalendarDate(now, timezone), timezone);
  for (const [index, { ageMin, readerName, ...fields }] of PRESENCES.entries()) {
    const member = members[index];
    const at = Math.max(dayStart, now - ageMin * MINUTE_MS);
    if (member) await createPresenceFixture(member, readers[readerName], { ...fields, at });
  }
}
