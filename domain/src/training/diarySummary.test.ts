import { buildDiaryEntry, buildSet } from '@/tests/support/training/trainingData';

import { summarizeExercises } from './diarySummary';

const EARLIER_ENTRY = buildDiaryEntry({ date: '2027-01-05', sets: [buildSet(60, 8)] });

it('groups alternating sets by exercise, in logged order', () => {
  const entry = buildDiaryEntry({
    sets: [buildSet(60, 8), buildSet(40, 10, 'row'), buildSet(62.5, 6)],
  });

  expect(summarizeExercises(entry, [entry])).toMatchObject([
    { exerciseId: 'squat', volumeKg: 855 },
    { exerciseId: 'row', volumeKg: 400 },
  ]);
});

it('marks only the first of the best sets as a new best', () => {
  const entry = buildDiaryEntry({ sets: [buildSet(62.5, 8), buildSet(65, 6), buildSet(65, 6)] });

  expect(summarizeExercises(entry, [entry, EARLIER_ENTRY])).toMatchObject([{ newBestIndex: 1 }]);
});

it('keeps a new best that a later entry exceeds', () => {
  const entry = buildDiaryEntry({ sets: [buildSet(65, 8)] });
  const laterEntry = buildDiaryEntry({ date: '2027-01-19', sets: [buildSet(70, 8)] });

  expect(summarizeExercises(entry, [laterEntry, entry, EARLIER_ENTRY])).toMatchObject([
    { newBestIndex: 0 },
  ]);
});

it('marks no new best in the first session of an exercise', () => {
  expect(summarizeExercises(EARLIER_ENTRY, [EARLIER_ENTRY])).toMatchObject([
    { newBestIndex: null },
  ]);
});
