import { buildDiaryEntry, buildSet } from '@/tests/support/training/trainingData';

import { findBestSet, getLastSets, isNewBest, listExerciseSessions } from './exerciseHistory';

const ENTRIES = [
  buildDiaryEntry({ id: 'morning', date: '2027-01-08', createdAt: 1, sets: [buildSet(70, 3)] }),
  buildDiaryEntry({ id: 'backdated', date: '2027-01-04', createdAt: 3, sets: [buildSet(70, 5)] }),
  buildDiaryEntry({
    id: 'evening',
    date: '2027-01-08',
    createdAt: 2,
    sets: [buildSet(60, 12), buildSet(90, 5, 'row')],
  }),
  buildDiaryEntry({ id: 'unrelated', date: '2027-01-09', sets: [buildSet(40, 8, 'press')] }),
];

describe('listExerciseSessions', () => {
  it('orders the sessions by date, then by createdAt, newest first', () => {
    const sessions = listExerciseSessions(ENTRIES, 'squat');
    expect(sessions.map(({ entryId }) => entryId)).toEqual(['evening', 'morning', 'backdated']);
  });
});

describe('getLastSets', () => {
  it('returns only the sets of the exercise from its latest session', () => {
    expect(getLastSets(ENTRIES, 'squat')).toEqual([buildSet(60, 12)]);
  });

  it('returns no sets for an exercise that was never logged', () => {
    expect(getLastSets(ENTRIES, 'curl')).toEqual([]);
  });
});

describe('findBestSet', () => {
  it('returns the highest reps at the highest load', () => {
    expect(findBestSet(ENTRIES, 'squat')).toEqual(buildSet(70, 5));
  });

  it('returns null for an exercise that was never logged', () => {
    expect(findBestSet(ENTRIES, 'curl')).toBeNull();
  });
});

describe('isNewBest', () => {
  it.each([
    [true, 'a higher load with fewer reps', buildSet(62.5, 5), buildSet(60, 8)],
    [true, 'more reps at body weight', buildSet(0, 11), buildSet(0, 10)],
    [false, 'an equal set', buildSet(60, 8), buildSet(60, 8)],
    [false, 'more reps at a lower load', buildSet(50, 20), buildSet(60, 8)],
    [false, 'the first session', buildSet(60, 8), null],
  ])('is %s for %s', (expected, _description, set, previousBest) => {
    expect(isNewBest(set, previousBest)).toBe(expected);
  });
});
