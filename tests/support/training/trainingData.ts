import { randomUUID } from 'node:crypto';

export function buildSet(loadKg, reps, exerciseId = 'squat') {
  return { exerciseId, loadKg, reps };
}

/** Returns the fields of a free workout that a form supplies. */
export function buildDiaryContent(overrides = {}) {
  return {
    date: '2027-01-12',
    createdAt: 1,
    note: '',
    sets: [buildSet(60, 8)],
    programmeDay: null,
    ...overrides,
  };
}

export function buildDiaryEntry(overrides = {}) {
  return {
    id: randomUUID(),
    memberId: 'member',
    updatedAt: 1,
    isDeleted: false,
    ...buildDiaryContent(overrides),
  };
}

/** Plans each exercise as 4 sets of 8 reps at 60 kg, with a rest of 90 s. */
export function buildProgrammeDay(name, exerciseIds) {
  const items = exerciseIds.map((exerciseId) => ({
    exerciseId,
    sets: 4,
    reps: '8',
    loadKg: 60,
    restSec: 90,
  }));
  return { name, items };
}

export function buildProgramme(overrides = {}) {
  return {
    id: 'programme',
    centreId: 'centre',
    memberId: 'member',
    title: 'Strength base',
    startDate: '2026-12-07',
    active: true,
    days: [
      buildProgrammeDay('Legs', ['squat']),
      buildProgrammeDay('Push', ['press']),
      buildProgrammeDay('Pull', ['row']),
    ],
    updatedAt: 1,
    ...overrides,
  };
}
