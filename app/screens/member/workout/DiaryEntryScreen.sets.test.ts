import { fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import { selectMenuAction } from '@/tests/support/steps/menuSteps';
import { buildDiaryEntry, buildSet } from '@/tests/support/training/trainingData';
import {
  changeField,
  getSetCheckbox,
  renderLauncher,
  startWorkout,
  tapButton,
  toggleSet,
} from '@/tests/support/training/workoutScreen';

jest.mock('expo-haptics');

const history = [
  buildDiaryEntry({ date: '2027-01-05', sets: [buildSet(57.5, 8), buildSet(60, 8)] }),
];

describe('completing a set', () => {
  it('updates the set count and the volume', async () => {
    await startWorkout();

    toggleSet(1);
    changeField('Squat, set 2, load in kg', '62,5');
    toggleSet(2);

    expect(screen.getByText('2 of 3 sets')).toBeOnTheScreen();
    expect(screen.getByText('980 kg')).toBeOnTheScreen();
  });

  it('plays a haptic', async () => {
    await startWorkout();
    jest.mocked(impactAsync).mockClear();

    toggleSet(1);

    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  it('is undone by a second tap', async () => {
    await startWorkout();

    toggleSet(1);
    toggleSet(1);

    expect(getSetCheckbox(1)).not.toBeChecked();
  });

  it('is refused at the row while the reps are blank', async () => {
    await startWorkout({ items: [{ reps: 'max' }] });

    toggleSet(1);

    expect(getSetCheckbox(1)).not.toBeChecked();
    expect(screen.getByRole('alert')).toHaveTextContent('Reps: Fill in this field.');
  });
});

it.each([
  ['load in kg', '80kg5', 'Load: Enter a number, like 12.5.'],
  ['load in kg', '1001', 'Load: The maximum is 1,000.'],
  ['reps', '0', 'Reps: The minimum is 1.'],
])('explains the %s "%s" at the row', async (fieldName, text, expectedMessage) => {
  await startWorkout();

  changeField(`Squat, set 1, ${fieldName}`, text);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

describe('with an earlier session', () => {
  it("copies last time's values into the set on a tap", async () => {
    await startWorkout({ history });

    fireEvent.press(screen.getByText('57.5 × 8'));

    expect(screen.getByLabelText('Squat, set 1, load in kg')).toHaveDisplayValue('57.5');
  });

  it('marks a done set that exceeds the best', async () => {
    await startWorkout({ history, items: [{ loadKg: 62.5 }] });
    expect(screen.queryByText('New best')).toBeNull();

    toggleSet(1);

    expect(screen.getByText('New best')).toBeOnTheScreen();
  });

  it('does not mark a set that equals the best', async () => {
    await startWorkout({ history });

    toggleSet(1);

    expect(screen.queryByText('New best')).toBeNull();
  });

  it('marks no new best while the history is incomplete', async () => {
    await startWorkout({ history, hasFullHistory: false, items: [{ loadKg: 62.5 }] });

    toggleSet(1);

    expect(screen.queryByText('New best')).toBeNull();
  });

  it('prefills an added exercise from that session', async () => {
    await renderLauncher({ history });
    await tapButton('Start free');

    await tapButton('Add exercise');
    await tapButton(/^Squat/);

    expect(screen.getAllByLabelText(/load in kg$/).map(({ props }) => props.value)).toEqual([
      '57.5',
      '60',
    ]);
  });
});

it('adds a set', async () => {
  await startWorkout();

  await tapButton('+ Add set');

  expect(getSetCheckbox(4)).toBeOnTheScreen();
});

it('names the limit instead of adding set 201', async () => {
  await startWorkout({ items: Array(25).fill({ sets: 8 }) });

  fireEvent.press(screen.getAllByText('+ Add set')[0]);

  expect(screen.getByText('A workout can have at most 200 sets.')).toBeOnTheScreen();
  expect(screen.getByText('0 of 200 sets')).toBeOnTheScreen();
});

it('removes the selected set and renumbers the rest', async () => {
  await startWorkout({ items: [{ reps: '12/10/8' }] });
  await selectMenuAction('Options for Squat', 'Remove sets');

  await tapButton('Remove Squat, set 2');

  expect(screen.getByLabelText('Squat, set 2, reps')).toHaveDisplayValue('8');
});

it('removes an exercise with done sets only after confirmation', async () => {
  await startWorkout({ items: [{}, { exerciseId: 'row' }] });
  toggleSet(1);

  await selectMenuAction('Options for Squat', 'Remove exercise');
  expect(screen.getByText('1 of 6 sets')).toBeOnTheScreen();
  await tapButton('Remove');

  expect(screen.getByText('0 of 3 sets')).toBeOnTheScreen();
});
