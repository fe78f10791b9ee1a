import { closeAdminClients } from '@/dev/fixtures/adminContext';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createExerciseInput, getExerciseId } from '@/dev/fixtures/exerciseFixture';

import { callAsAccount, expectRefusal } from './support/callableClient';
import { readFields } from './support/storedDocuments';

let centre;
let otherCentre;

beforeAll(async () => {
  [centre, otherCentre] = await Promise.all([createCentreFixture(), createCentreFixture()]);
});
afterAll(closeAdminClients);

/** Returns the fields as stored. */
async function saveExercise(options) {
  const input = createExerciseInput(options);
  await callAsAccount(centre.staff, 'saveExercise', input);
  return readFields(`exercises/${input.id}`);
}

it('stores a new exercise in the centre of the caller', async () => {
  const { id, ...fields } = createExerciseInput();

  expect(await saveExercise({ id, ...fields })).toEqual({ ...fields, centreId: centre.id });
});

it('trims a pasted video URL', async () => {
  const { videoUrl } = await saveExercise({ videoUrl: ' https://example.com/swing.mp4\n' });

  expect(videoUrl).toBe('https://example.com/swing.mp4');
});

it.each(['videoUrl', 'thumbnailUrl'])('refuses an http %s and names the field', async (field) => {
  await expect(saveExercise({ [field]: 'http://example.com/swing' })).rejects.toMatchObject({
    reason: 'invalidInput',
    message: `${field}: invalidHttpsUrl`,
  });
});

it('archives a starter exercise in one centre only', async () => {
  const exercise = await saveExercise({ id: getExerciseId(centre, 'dip'), isArchived: true });

  const otherExercise = await readFields(`exercises/${getExerciseId(otherCentre, 'dip')}`);
  expect([exercise.isArchived, otherExercise.isArchived]).toEqual([true, false]);
});

it('refuses to overwrite an exercise of another centre', async () => {
  await expectRefusal(saveExercise({ id: getExerciseId(otherCentre, 'crunch') }), 'notFound');
});
