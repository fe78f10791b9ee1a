import { buildExercise } from '@/tests/support/exercises/exerciseData';

import { searchExercises } from './exerciseSearch';

const EXERCISES = [
  buildExercise({ name: 'Pull-up', muscleGroup: 'back' }),
  buildExercise({ name: 'plié squat' }),
  buildExercise({ name: 'Back squat' }),
  buildExercise({ name: 'Hack squat', isArchived: true }),
];

function searchNames(overrides = {}) {
  const criteria = { searchText: '', muscleGroup: null, isArchived: false, ...overrides };
  return searchExercises(EXERCISES, criteria).map(({ name }) => name);
}

describe('searchExercises', () => {
  it('sorts by name, ignoring case', () => {
    expect(searchNames()).toEqual(['Back squat', 'plié squat', 'Pull-up']);
  });

  it.each([
    ['pullup', 'Pull-up'],
    [' PULL  up ', 'Pull-up'],
    ['plie', 'plié squat'],
    ['squat back', 'Back squat'],
  ])('matches "%s" to %s', (searchText, expectedName) => {
    expect(searchNames({ searchText })).toEqual([expectedName]);
  });

  it('filters by muscleGroup', () => {
    expect(searchNames({ muscleGroup: 'back' })).toEqual(['Pull-up']);
  });

  it('lists archived exercises separately', () => {
    expect(searchNames({ isArchived: true })).toEqual(['Hack squat']);
  });
});
