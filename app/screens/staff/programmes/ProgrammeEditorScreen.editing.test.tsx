import { fireEvent, screen } from '@testing-library/react-native';

import * as textFieldModule from '@/components/TextField';
import { selectMenuAction } from '@/tests/support/steps/menuSteps';
import {
  pasteText,
  pressLabel,
  renderProgrammeEditor,
  selectDay,
  submitDays,
} from '@/tests/support/training/renderProgrammeEditor';
import { buildProgrammeDay } from '@/tests/support/training/trainingData';

function buildDays(dayCount, itemCount) {
  const exerciseIds = ['squat', ...Array(itemCount - 1).fill('press')];
  return Array.from({ length: dayCount }, (_, index) =>
    buildProgrammeDay(`Day ${index + 1}`, exerciseIds),
  );
}

describe('days', () => {
  it('selects an added day', async () => {
    await renderProgrammeEditor();

    await pressLabel('Add day');

    expect(screen.getByRole('tab', { name: 'Day 4' })).toBeSelected();
  });

  it('renames a day', async () => {
    await renderProgrammeEditor();

    await selectMenuAction('Day actions', 'Rename day');
    await pasteText('Name', ' Lower body ');
    await pressLabel('Done');

    expect(screen.getByRole('tab', { name: 'Lower body' })).toBeSelected();
  });

  it('moves a day together with its typed values', async () => {
    await renderProgrammeEditor();
    await pasteText('Sets, Squat', '5');

    await selectMenuAction('Day actions', 'Move later');

    expect(await submitDays()).toMatchObject([
      { name: 'Push', items: [{ exerciseId: 'press', sets: 4 }] },
      { name: 'Legs', items: [{ exerciseId: 'squat', sets: 5 }] },
      { name: 'Pull', items: [{ exerciseId: 'row', sets: 4 }] },
    ]);
  });

  it.each([
    ['Legs', [buildProgrammeDay('Push', ['press']), buildProgrammeDay('Pull', ['row'])]],
    ['Pull', [buildProgrammeDay('Legs', ['squat']), buildProgrammeDay('Push', ['press'])]],
  ])('removes %s after confirmation', async (dayName, expectedDays) => {
    await renderProgrammeEditor();
    await selectDay(dayName);

    await selectMenuAction('Day actions', 'Remove day');
    await pressLabel('Remove day');

    expect(await submitDays()).toEqual(expectedDays);
  });

  it('keeps typed text while another day is selected', async () => {
    await renderProgrammeEditor();
    await pasteText('Load in kg, Squat', '62,5');

    await selectDay('Push');
    await selectDay('Legs');

    expect(screen.getByLabelText('Load in kg, Squat')).toHaveDisplayValue('62,5');
  });

  it('names the limit instead of adding a 15th day', async () => {
    await renderProgrammeEditor({ days: buildDays(14, 1) });

    await pressLabel('Add day');

    expect(await screen.findByText('A programme can have up to 14 days.')).toBeOnTheScreen();
    expect(screen.getAllByRole('tab')).toHaveLength(14);
  });
});

describe('exercises', () => {
  it('moves an exercise together with its typed values', async () => {
    await renderProgrammeEditor({ days: buildDays(1, 2) });
    await pasteText('Reps, Squat', 'max');

    await selectMenuAction('Actions for Squat', 'Move down');

    expect((await submitDays())[0].items).toMatchObject([
      { exerciseId: 'press', reps: '8' },
      { exerciseId: 'squat', reps: 'max' },
    ]);
  });

  it('removes an exercise', async () => {
    await renderProgrammeEditor({ days: buildDays(1, 2) });

    await selectMenuAction('Actions for Squat', 'Remove exercise');

    expect(await submitDays()).toEqual([buildProgrammeDay('Day 1', ['press'])]);
  });

  it('names the limit instead of offering a 31st exercise', async () => {
    await renderProgrammeEditor({ days: buildDays(1, 30) });

    expect(screen.getByText('A day can have up to 30 exercises.')).toBeOnTheScreen();
    expect(screen.queryAllByLabelText('Add exercise').length).toBe(0);
  });

  it('renders only the edited exercise on a keystroke, at 14 days of 30 exercises', async () => {
    const textFieldSpy = jest.spyOn(textFieldModule, 'TextField');
    await renderProgrammeEditor({ days: buildDays(14, 30) });
    textFieldSpy.mockClear();

    fireEvent.changeText(screen.getByLabelText('Load in kg, Squat'), '70');

    const renderedLabels = textFieldSpy.mock.calls.map(([props]) => props['aria-label']);
    expect(renderedLabels).toEqual([
      'Sets, Squat',
      'Reps, Squat',
      'Load in kg, Squat',
      'Rest in seconds, Squat',
    ]);
  });
});
