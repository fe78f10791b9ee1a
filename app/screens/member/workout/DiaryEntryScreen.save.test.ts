import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildDiaryEntry, buildSet } from '@/tests/support/training/trainingData';
import {
  changeField,
  getSetCheckbox,
  queryButton,
  renderLauncher,
  startWorkout,
  tapButton,
  toggleSet,
} from '@/tests/support/training/workoutScreen';

async function completeWorkout(options?) {
  const app = await startWorkout({ items: [{ sets: 1 }], ...options });
  toggleSet(1);
  return app;
}

describe('saving with incomplete sets', () => {
  it.each([
    ['Count them', [3]],
    ['Drop them', [1]],
    ['Cancel', []],
  ])('on "%s" leaves entries with the set counts %j', async (answer, expectedSetCounts) => {
    const app = await startWorkout();
    toggleSet(1);

    await tapButton('Save');
    await tapButton(answer);

    expect(app.listSavedEntries().map(({ sets }) => sets.length)).toEqual(expectedSetCounts);
  });

  it('does not offer to drop every set', async () => {
    await startWorkout();

    await tapButton('Save');

    expect(screen.getByText('3 sets aren’t ticked')).toBeOnTheScreen();
    expect(queryButton('Drop them')).toBeNull();
  });

  it('refuses to count a set with blank reps', async () => {
    const app = await startWorkout({ items: [{ reps: '10/8/max' }] });

    await tapButton('Save');
    await tapButton('Count them');

    expect(screen.getByText('Reps: Fill in this field.')).toBeOnTheScreen();
    expect(app.listSavedEntries()).toEqual([]);
  });
});

describe('saving', () => {
  it('needs at least one set', async () => {
    await renderLauncher();
    await tapButton('Start free');

    await tapButton('Save');

    expect(screen.getByText('Add at least one set before saving.')).toBeOnTheScreen();
  });

  it('stores the selected date and the note', async () => {
    const app = await completeWorkout();
    await tapButton('Date');
    fireEvent.press(screen.getByLabelText(/ 11 January/));
    changeField('Note (optional)', 'Felt strong ');

    await tapButton('Save');

    expect(app.listSavedEntries()).toMatchObject([{ date: '2027-01-11', note: 'Felt strong' }]);
  });

  it('dates a workout from 23:53 to 00:04 on the day it started', async () => {
    jest.setSystemTime(Date.parse('2027-01-12T23:53:00+01:00'));
    const app = await completeWorkout();
    jest.setSystemTime(Date.parse('2027-01-13T00:04:00+01:00'));

    await tapButton('Save');

    expect(app.listSavedEntries()).toMatchObject([{ date: '2027-01-12' }]);
  });

  it('creates one entry on a double tap', async () => {
    const app = await completeWorkout();
    const saveButton = queryButton('Save');

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(screen.getByText('Summary')).toBeOnTheScreen();
    expect(app.listSavedEntries()).toHaveLength(1);
  });

  it('offers no resume after a kill between the save and the removal of the draft', async () => {
    const app = await completeWorkout();
    const itemsBeforeSave = await app.storage.multiGet(await app.storage.getAllKeys());
    await tapButton('Save');
    await app.storage.multiSet(itemsBeforeSave);

    const restartedApp = await app.restartApp();

    expect(restartedApp.listSavedEntries()).toHaveLength(1);
    expect(queryButton('Resume')).toBeNull();
  });

  it('reports a storage failure and keeps the workout', async () => {
    const app = await completeWorkout();
    jest.spyOn(app.storage, 'multiSet').mockRejectedValue(new Error('disk full'));

    await tapButton('Save');

    expect(screen.getByText(/^Couldn’t save the workout/)).toBeOnTheScreen();
    expect(getSetCheckbox(1)).toBeChecked();
  });
});

describe('the draft', () => {
  it('is created once on a double tap', async () => {
    await renderLauncher();
    const startButton = queryButton('Start');

    fireEvent.press(startButton);
    fireEvent.press(startButton);

    expect(getSetCheckbox(1)).toBeOnTheScreen();
    expect(screen.queryByTestId('confirm-dialog')).toBeNull();
  });

  it('is kept when the member declines to replace it', async () => {
    await completeWorkout();
    await tapButton('Back');

    await tapButton('Start free');
    await tapButton('Keep it');
    await tapButton('Resume');

    expect(getSetCheckbox(1)).toBeChecked();
  });

  it('is replaced after confirmation', async () => {
    await completeWorkout();
    await tapButton('Back');

    await tapButton('Start');
    await tapButton('Discard and start');

    expect(getSetCheckbox(1)).not.toBeChecked();
  });

  it('stays discarded after a restart', async () => {
    const app = await completeWorkout();

    await tapButton('Discard workout');
    await tapButton('Discard');
    await app.restartApp();

    expect(queryButton('Resume')).toBeNull();
  });
});

describe('editing an entry', () => {
  const history = [buildDiaryEntry({ date: '2027-01-05', sets: [buildSet(40, 10, 'press')] })];

  it('shows the name and volume of an archived exercise', async () => {
    await renderLauncher({ history });

    await tapButton('Edit');

    expect(screen.getByText('Press')).toBeOnTheScreen();
    expect(screen.getByText('400 kg')).toBeOnTheScreen();
  });

  it('asks before discarding a change', async () => {
    await renderLauncher({ history });
    await tapButton('Edit');
    changeField('Press, set 1, reps', '12');

    await tapButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('leaves the workout in progress unchanged', async () => {
    await completeWorkout({ history });
    await tapButton('Back');

    await tapButton('Edit');
    changeField('Press, set 1, reps', '12');
    await tapButton('Save');
    await tapButton('Resume');

    expect(getSetCheckbox(1)).toBeChecked();
  });
});
