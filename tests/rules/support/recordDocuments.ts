import { randomUUID } from 'node:crypto';

import { serverTimestamp } from 'firebase/firestore';

export const EDIT_TIME = Date.parse('2026-03-10T10:00:00Z');
export const DIARY_SET = { exerciseId: 'centre_back-squat', reps: 8, loadKg: 62.5 };
export const PROGRAMME_DAY = { programmeId: 'programme', dayIndex: 0, name: 'Legs' };

export const TOMBSTONE = {
  memberId: 'owner',
  updatedAt: new Date(EDIT_TIME),
  syncedAt: serverTimestamp(),
  isDeleted: true,
};

/** A valid document of the caller `owner`, by collection. */
export const RECORD_DOCUMENTS = {
  diaryEntries: {
    ...TOMBSTONE,
    isDeleted: false,
    date: '2026-03-10',
    createdAt: new Date(EDIT_TIME),
    note: '',
    sets: [DIARY_SET],
    programmeDay: PROGRAMME_DAY,
  },
  measurements: {
    ...TOMBSTONE,
    isDeleted: false,
    date: '2020-03-10',
    weightKg: 80,
    muscleMassKg: null,
    fatMassKg: null,
    bodyFatPct: null,
    isBodyFatDerived: false,
  },
};

export function generatePath(collectionName) {
  return `${collectionName}/${randomUUID()}`;
}
