import { screen, userEvent } from '@testing-library/react-native';

import { useExercises } from '@/hooks/exercises/useExercises';
import { buildExercise } from '@/tests/support/exercises/exerciseData';
import { renderComponent } from '@/tests/support/renderComponent';

import { ExercisePickerSheet } from './ExercisePickerSheet';

jest.mock('@/hooks/exercises/useExercises', () => ({ useExercises: jest.fn() }));

const SQUAT = buildExercise({ thumbnailUrl: null });
const EXERCISES = [
  SQUAT,
  { ...SQUAT, id: 'dip', name: 'Dip', muscleGroup: 'arms' },
  { ...SQUAT, id: 'lunge', name: 'Lunge', isArchived: true },
];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderPicker(queryState = {}) {
  useExercises.mockReturnValue({ data: EXERCISES, error: null, isLoading: false, ...queryState });
  const handlers = { onSelect: jest.fn(), onClose: jest.fn() };
  renderComponent(<ExercisePickerSheet isVisible {...handlers} />);
  return handlers;
}

function getListedNames() {
  return EXERCISES.map(({ name }) => name).filter((name) => screen.queryByText(name));
}

describe('ExercisePickerSheet', () => {
  it('omits archived exercises', () => {
    renderPicker();
    expect(getListedNames()).toEqual(['Back squat', 'Dip']);
  });

  it('closes with the pressed exercise', async () => {
    const { onSelect, onClose } = renderPicker();
    await userEvent.press(screen.getByText('Back squat'));
    expect(onSelect).toHaveBeenCalledWith(SQUAT);
    expect(onClose).toHaveBeenCalled();
  });

  it('filters by muscle group', async () => {
    renderPicker();
    await userEvent.press(screen.getByRole('tab', { name: 'Arms' }));
    expect(getListedNames()).toEqual(['Dip']);
  });

  it('offers to clear a search that has no results', async () => {
    renderPicker();
    await userEvent.paste(screen.getByLabelText('Search exercises'), 'plank');
    await userEvent.press(screen.getByRole('button', { name: 'Show all' }));
    expect(getListedNames()).toEqual(['Back squat', 'Dip']);
  });

  it('shows a retry, not an empty library, after a failed load', () => {
    renderPicker({ data: undefined, error: new Error('listener failed') });
    expect(screen.getByText('Try again')).toBeOnTheScreen();
    expect(screen.queryByText('No exercises yet')).not.toBeOnTheScreen();
  });
});
