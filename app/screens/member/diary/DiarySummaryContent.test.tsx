import { screen } from '@testing-library/react-native';
import { summarizeExercises } from '@varco/domain/training/diarySummary';

import { renderComponent } from '@/tests/support/renderComponent';
import { buildDiaryEntry, buildSet } from '@/tests/support/training/trainingData';

import { DiarySummaryContent } from './DiarySummaryContent';

jest.mock('@/app/screens/shared/exercises/ExerciseThumbnail', () => ({
  ExerciseThumbnail: () => null,
}));
jest.useFakeTimers();

const RECORD = buildDiaryEntry({
  note: 'Felt strong',
  sets: [buildSet(60, 8), buildSet(62.5, 10)],
});
const HISTORY = [buildDiaryEntry({ date: '2027-01-05' })];

function renderSummary({ isNew = false, syncStatus = 'synced', refusalReason = null } = {}) {
  const summary = {
    entry: { record: RECORD, syncStatus, refusalReason },
    exercises: summarizeExercises(RECORD, HISTORY),
  };
  renderComponent(
    <DiarySummaryContent summary={summary} isNew={isNew} exercisesById={new Map()} />,
  );
}

it('lists every set', () => {
  renderSummary();
  expect(screen.getByText('60 kg × 8')).toBeOnTheScreen();
  expect(screen.getByText('62.5 kg × 10')).toBeOnTheScreen();
});

it('shows the total volume', () => {
  renderSummary();
  expect(screen.getByLabelText('Volume: 1,105 kg')).toBeOnTheScreen();
});

it('shows the note', () => {
  renderSummary();
  expect(screen.getByText('Felt strong')).toBeOnTheScreen();
});

it('marks one set as the new best', () => {
  renderSummary();
  expect(screen.getAllByText('New best')).toHaveLength(1);
});

it('congratulates the member when isNew is true', () => {
  renderSummary({ isNew: true });
  expect(screen.getByText('Well done. You set a new best!')).toBeOnTheScreen();
});

it('omits the saved header when isNew is false', () => {
  renderSummary();
  expect(screen.queryByText('Workout saved')).not.toBeOnTheScreen();
});

it('marks a pending entry', () => {
  renderSummary({ syncStatus: 'pending' });
  expect(screen.getByText('Not synced yet')).toBeOnTheScreen();
});

it('gives the reason for a refused entry', () => {
  renderSummary({ syncStatus: 'refused', refusalReason: 'invalidInput' });
  expect(screen.getByRole('alert')).toHaveTextContent(
    /only on this phone. Some details aren’t valid/,
  );
});
