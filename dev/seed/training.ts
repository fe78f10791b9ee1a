import { DAY_MS, getCalendarDate } from '@varco/domain/common/calendar';
import type { EpochMs } from '@varco/domain/common/fields';

import type { AccountFixture } from '../fixtures/accountFixture';
import type { CentreFixture } from '../fixtures/centreFixture';
import { createProgrammeFixture } from '../fixtures/programmeFixture';
import { createDiaryEntryFixtures, createMeasurementFixtures } from '../fixtures/recordFixtures';
import { createDiaryHistory } from './diaryHistory';
import { createMeasurementHistory } from './measurementHistory';
import { getEarlierWeekStart, seedOtherProgrammes } from './programmes';
import type { ScheduledVisit } from './visitSchedule';

interface TrainingSeedOptions {
  centre: CentreFixture;
  regularMember: AccountFixture;
  regularMemberVisits: ScheduledVisit[];
  otherMemberIds: string[];
  now: EpochMs;
}

export async function seedTraining(options: TrainingSeedOptions): Promise<void> {
  const { centre, regularMember, regularMemberVisits, otherMemberIds, now } = options;
  const today = getCalendarDate(now, centre.timezone);
  await seedOtherProgrammes(centre, otherMemberIds, today);

  const programme = await createProgrammeFixture(centre, regularMember, {
    startDate: getEarlierWeekStart(today, 5),
  });
  const workoutTimes = regularMemberVisits
    .filter(({ readerName }) => readerName !== 'pool')
    .map(({ at }) => at)
    .sort((first, second) => first - second);
  const uploadOptions = { syncedAt: now - DAY_MS };
  await createDiaryEntryFixtures(
    regularMember,
    createDiaryHistory(programme, workoutTimes, centre.timezone),
    uploadOptions,
  );
  await createMeasurementFixtures(regularMember, createMeasurementHistory(today), uploadOptions);
}
