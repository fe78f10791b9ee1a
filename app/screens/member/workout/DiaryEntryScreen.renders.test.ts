import * as exerciseHistory from '@varco/domain/training/exerciseHistory';

import * as earlierEntriesHook from '@/hooks/workout/useEarlierEntries';
import * as exerciseCardHook from '@/hooks/workout/useExerciseCard';
import * as setRowHook from '@/hooks/workout/useSetRow';
import * as launcherHook from '@/hooks/workout/useWorkoutLauncher';
import { buildDiaryEntry } from '@/tests/support/training/trainingData';
import { changeField, startWorkout, toggleSet } from '@/tests/support/training/workoutScreen';

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['completing a set', () => toggleSet(2)],
  ['typing', () => changeField('Squat, set 2, reps', '7')],
])('%s', (_, changeSecondSet) => {
  beforeEach(() =>
    startWorkout({ items: [{}, { exerciseId: 'row' }], history: [buildDiaryEntry()] }),
  );

  it('renders only that row', () => {
    const rowRender = jest.spyOn(setRowHook, 'useSetRow');

    changeSecondSet();

    expect(rowRender.mock.calls).toEqual([[{ exerciseKey: 0, setKey: 1 }]]);
  });

  it.each([
    ['render an exercise card', exerciseCardHook, 'useExerciseCard'],
    ['render the list', earlierEntriesHook, 'useEarlierEntries'],
    ['render the covered screen', launcherHook, 'useWorkoutLauncher'],
    ['search the history', exerciseHistory, 'findBestSet'],
  ])('does not %s', (_, moduleExports, functionName) => {
    const spy = jest.spyOn(moduleExports, functionName);

    changeSecondSet();

    expect(spy).not.toHaveBeenCalled();
  });
});
