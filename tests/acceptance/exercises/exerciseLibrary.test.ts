import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { getAdminContext } from '@/dev/fixtures/adminContext';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createExerciseFixture, listStarterExercises } from '@/dev/fixtures/exerciseFixture';
import { getUserKey } from '@/store/versionedStorage';
import { dropNextReply } from '@/tests/support/interceptNextCall';
import {
  fillField,
  findButton,
  NETWORK_ERROR_MESSAGE,
  pressButton,
  pressDialogButton,
  selectOption,
} from '@/tests/support/steps/commonSteps';
import { launchStaffApp, pressTab, signOutStaff } from '@/tests/support/steps/staffSteps';

const VIDEO_URL = 'https://videos.example/swing.mp4';

let centre;

beforeEach(async () => {
  centre = await createCentreFixture();
});

async function readExercises(name) {
  const { docs } = await getAdminContext()
    .firestore.collection('exercises')
    .where('centreId', '==', centre.id)
    .where('name', '==', name)
    .get();
  return docs.map((document) => ({ ...document.data(), id: document.id }));
}

async function openLibrary() {
  const phone = await launchStaffApp(centre);
  await pressTab('Programmes');
  await pressButton(/^Exercise library/);
  await screen.findByText('Back squat');
  return phone;
}

async function fillNewExercise() {
  await openLibrary();
  await pressButton('Add exercise');
  await fillField('Name', ' Kettlebell  swing');
  await selectOption('Muscle group', 'glutes');
  await fillField('Video link', ` ${VIDEO_URL} `);
}

describe('the exercise library', () => {
  it('adds an exercise with the previewed video', async () => {
    await fillNewExercise();
    await pressButton('Preview video');
    expect((await screen.findByTestId('video-view')).props.player.source).toBe(VIDEO_URL);
    await userEvent.press(screen.getByText('Close'));
    await pressButton('Add to library');

    await screen.findByText('Exercise added');
    expect(await readExercises('Kettlebell swing')).toMatchObject([
      { muscleGroup: 'glutes', videoUrl: VIDEO_URL },
    ]);
  });

  it('creates no duplicate when a save is retried after a lost reply', async () => {
    await fillNewExercise();
    dropNextReply('saveExercise');
    await pressButton('Add to library');
    await screen.findByText(NETWORK_ERROR_MESSAGE);
    await pressButton('Add to library');

    await screen.findByText('Exercise added');
    expect(await readExercises('Kettlebell swing')).toHaveLength(1);
  });

  it('renames a starter exercise and keeps its media', async () => {
    const [backSquat] = listStarterExercises(centre);
    await openLibrary();
    await pressButton('Back squat');
    await fillField('Name', 'Barbell squat');
    await pressButton('Save changes');

    await findButton('Barbell squat');
    expect(await readExercises('Barbell squat')).toEqual([{ ...backSquat, name: 'Barbell squat' }]);
  });

  it('moves an archived exercise to the Archived list', async () => {
    await openLibrary();
    await pressButton('Back squat');
    await pressButton('Archive exercise');
    await pressDialogButton('Archive');
    await findButton('Restore exercise');
    await pressButton('Back');

    expect(screen.queryByText('Back squat')).not.toBeOnTheScreen();
    await pressTab('Archived');
    expect(await screen.findByText('Back squat')).toBeOnTheScreen();
  });

  it('restores an archived exercise', async () => {
    const { name } = await createExerciseFixture(centre, { isArchived: true });
    await openLibrary();
    await pressTab('Archived');
    await pressButton(name);
    await pressButton('Restore exercise');

    await screen.findByText('Exercise restored');
    expect(await readExercises(name)).toMatchObject([{ isArchived: false }]);
  });

  it('is removed from storage on sign-out', async () => {
    const { keyValueStorage } = await openLibrary();
    const storageKey = getUserKey(centre.staff.userId, 'queryCache');
    expect(await keyValueStorage.getItem(storageKey)).toContain('Back squat');

    // By label, because the name "Back" also matches the rows of that muscle group.
    await userEvent.press(screen.getByLabelText('Back'));
    await signOutStaff();

    await waitFor(async () => expect(await keyValueStorage.getItem(storageKey)).toBeNull());
  });
});
