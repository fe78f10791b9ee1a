import { createProgrammeDraft } from '@varco/domain/training/draftCreation';

import { buildProgramme } from './trainingData';

export const DRAFT_OPTIONS = {
  entryId: 'entry',
  now: Date.parse('2027-01-12T18:00:00+01:00'),
  timezone: 'Europe/Rome',
  locale: 'en-GB',
};

const DEFAULT_ITEM = { exerciseId: 'squat', sets: 3, reps: '8', loadKg: 60, restSec: 90 };

/** Each of `items` overrides 3 sets of 8 squats at 60 kg, with a rest of 90 s. */
export function buildSingleDayProgramme(items) {
  return buildProgramme({
    days: [{ name: 'Legs', items: items.map((item) => ({ ...DEFAULT_ITEM, ...item })) }],
  });
}

export function buildDraft(items) {
  return createProgrammeDraft(buildSingleDayProgramme(items), 0, DRAFT_OPTIONS);
}
