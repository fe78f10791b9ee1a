import { addDays, DAYS_PER_WEEK, getWeekStart } from '@varco/domain/common/calendar';
import type { CalendarDate } from '@varco/domain/common/fields';

import type { CentreFixture } from '../fixtures/centreFixture';
import {
  createProgrammeDays,
  createProgrammeFixture,
  type ProgrammeTemplate,
} from '../fixtures/programmeFixture';

const TEMPLATES_BY_TITLE: Record<string, ProgrammeTemplate> = {
  'First steps': {
    'Full body': [
      { key: 'goblet-squat', sets: 3, reps: '12', loadKg: 10, restSec: 60 },
      { key: 'push-up', sets: 3, reps: 'max', loadKg: null, restSec: 60 },
      { key: 'barbell-row', sets: 3, reps: '12', loadKg: 20, restSec: 60 },
      { key: 'crunch', sets: 2, reps: '15', loadKg: null, restSec: 45 },
    ],
  },
  'Upper and lower': {
    Upper: [
      { key: 'bench-press', sets: 4, reps: '6–8', loadKg: 70, restSec: 150 },
      { key: 'pull-up', sets: 4, reps: 'max', loadKg: null, restSec: 120 },
      { key: 'dumbbell-fly', sets: 3, reps: '12', loadKg: 14, restSec: 60 },
      { key: 'dip', sets: 3, reps: '12/10/8', loadKg: null, restSec: 90 },
    ],
    Lower: [
      { key: 'back-squat', sets: 5, reps: '5', loadKg: 95, restSec: 180 },
      { key: 'romanian-deadlift', sets: 3, reps: '8', loadKg: 80, restSec: 120 },
      { key: 'calf-raise', sets: 4, reps: '15', loadKg: 20, restSec: 45 },
    ],
  },
  'Core and posture': {
    Core: [
      { key: 'bird-dog', sets: 3, reps: '10', loadKg: null, restSec: 30 },
      { key: 'glute-bridge', sets: 3, reps: '15', loadKg: null, restSec: 45 },
      { key: 'crunch', sets: 3, reps: '12–15', loadKg: null, restSec: 45 },
    ],
  },
};

export function getEarlierWeekStart(today: CalendarDate, weekCount: number): CalendarDate {
  return addDays(getWeekStart(today), -weekCount * DAYS_PER_WEEK);
}

/** Assigns one template each to the first members of `memberIds`. */
export async function seedOtherProgrammes(
  centre: CentreFixture,
  memberIds: string[],
  today: CalendarDate,
): Promise<void> {
  for (const [index, [title, template]] of Object.entries(TEMPLATES_BY_TITLE).entries()) {
    const userId = memberIds[index];
    if (!userId) throw new RangeError(`memberIds: no member at index ${index}`);
    await createProgrammeFixture(
      centre,
      { userId },
      {
        title,
        startDate: getEarlierWeekStart(today, index + 1),
        days: createProgrammeDays(centre, template),
      },
    );
  }
}
