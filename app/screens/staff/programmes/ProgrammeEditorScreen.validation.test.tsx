import { screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { selectMenuAction } from '@/tests/support/steps/menuSteps';
import {
  pasteText,
  pressLabel,
  renderProgrammeEditor,
  selectDay,
} from '@/tests/support/training/renderProgrammeEditor';
import { buildProgrammeDay } from '@/tests/support/training/trainingData';

const SETS_MESSAGE = 'Sets: The maximum is 20.';
const EMPTY_DAY_MESSAGE = 'Every day needs at least one exercise.';
const SET_LIMIT_MESSAGE = 'A day can have at most 200 sets.';

async function submitErrorOnHiddenDay() {
  await renderProgrammeEditor({
    days: [buildProgrammeDay('Legs', ['squat']), buildProgrammeDay('Upper', ['press', 'row'])],
  });
  await selectDay('Upper');
  await pasteText('Sets, Row', '21');
  await selectDay('Legs');
  await pressLabel('Save changes');
}

describe('programme validation', () => {
  it('selects the day that has the error', async () => {
    await submitErrorOnHiddenDay();

    expect(await screen.findByText(SETS_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Upper, needs correcting' })).toBeSelected();
  });

  it('scrolls to the exercise that has the error', async () => {
    const scrollSpy = jest.spyOn(FlatList.prototype, 'scrollToIndex').mockImplementation();

    await submitErrorOnHiddenDay();

    await waitFor(() =>
      expect(scrollSpy).toHaveBeenCalledWith(expect.objectContaining({ index: 1 })),
    );
  });

  it('removes the mark of a day that is corrected', async () => {
    await submitErrorOnHiddenDay();
    await screen.findByText(SETS_MESSAGE);

    await pasteText('Sets, Row', '2');

    expect(screen.queryAllByLabelText('Upper, needs correcting').length).toBe(0);
  });

  it('reports an added day that has no exercises', async () => {
    await renderProgrammeEditor();
    await pressLabel('Add day');
    await selectDay('Legs');

    await pressLabel('Save changes');

    expect(await screen.findByText(EMPTY_DAY_MESSAGE)).toBeOnTheScreen();
  });

  it('reports a day whose last exercise was removed', async () => {
    await renderProgrammeEditor();
    await selectMenuAction('Actions for Squat', 'Remove exercise');

    await pressLabel('Save changes');

    expect(await screen.findByText(EMPTY_DAY_MESSAGE)).toBeOnTheScreen();
  });

  it('shows the set limit of a day until the sets are reduced', async () => {
    const { name, items } = buildProgrammeDay('Legs', ['squat', ...Array(10).fill('press')]);
    await renderProgrammeEditor({
      days: [{ name, items: items.map((item) => ({ ...item, sets: 19 })) }],
    });
    await pressLabel('Save changes');
    await screen.findByText(SET_LIMIT_MESSAGE);

    await pasteText('Sets, Squat', '10');

    await waitFor(() => expect(screen.queryAllByText(SET_LIMIT_MESSAGE).length).toBe(0));
  });
});
