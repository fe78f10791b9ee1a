import { screen, userEvent } from '@testing-library/react-native';

import { renderComponent } from '@/tests/support/renderComponent';
import { buildProgramme, buildProgrammeDay } from '@/tests/support/training/trainingData';

import { ProgrammeOverview } from './ProgrammeOverview';

jest.mock('@/app/screens/shared/exercises/ExerciseThumbnail', () => ({
  ExerciseThumbnail: () => null,
}));

const [LEGS, PUSH, PULL] = buildProgramme().days;

function buildOverview(props = {}) {
  return (
    <ProgrammeOverview
      days={[LEGS, PUSH, PULL]}
      progress={{ nextDayIndex: 1, weekSessionCount: 2 }}
      exercisesById={new Map([['press', { name: 'Bench press' }]])}
      hasDraft={false}
      {...props}
    />
  );
}

function selectDay(name) {
  return userEvent.press(screen.getByRole('tab', { name }));
}

function getSelectedDay() {
  return screen.getByRole('tab', { selected: true });
}

it('selects the suggested day', () => {
  renderComponent(buildOverview());
  expect(getSelectedDay()).toHaveTextContent('B · Push');
});

it('starts the day that the member selected', async () => {
  const onStartDay = jest.fn();
  renderComponent(buildOverview({ onStartDay }));

  await selectDay('A · Legs');
  await userEvent.press(screen.getByRole('button', { name: 'Start session' }));

  expect(onStartDay).toHaveBeenCalledWith(0);
});

it('labels a day that is not suggested by its position', async () => {
  renderComponent(buildOverview());
  await selectDay('C · Pull');
  expect(screen.getByText('Day 3 of 3')).toBeOnTheScreen();
});

it.each([
  ['keeps the selected day when it is moved', [PULL, LEGS, PUSH], 'A · Pull'],
  ['returns to the suggested day when the selected one is removed', [LEGS, PUSH], 'B · Push'],
])('%s', async (_title, days, expected) => {
  renderComponent(buildOverview());
  await selectDay('C · Pull');

  screen.rerender(buildOverview({ days }));

  expect(getSelectedDay()).toHaveTextContent(expected);
});

it('suggests no day without the full diary', () => {
  renderComponent(buildOverview({ progress: null }));
  expect(screen.queryByText('Up next')).not.toBeOnTheScreen();
});

it.each([
  [2, 3, '2 of 3'],
  [4, 3, '4'],
  [2, 14, '2'],
])('shows %i sessions with %i days as "%s"', (weekSessionCount, dayCount, expected) => {
  const days = Array.from({ length: dayCount }, () => buildProgrammeDay('Legs', ['squat']));
  renderComponent(buildOverview({ days, progress: { nextDayIndex: 0, weekSessionCount } }));

  expect(screen.getByTestId('week-sessions')).toHaveTextContent(expected);
});

it('opens the pressed exercise', async () => {
  const onOpenExercise = jest.fn();
  renderComponent(buildOverview({ onOpenExercise }));

  await userEvent.press(screen.getByLabelText('Bench press, 4 × 8 · 60 kg, rest 1:30'));

  expect(onOpenExercise).toHaveBeenCalledWith('press');
});
