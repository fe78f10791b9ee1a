import { screen, waitFor } from '@testing-library/react-native';

import { getAdminContext } from '@/dev/fixtures/adminContext';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { getExerciseId } from '@/dev/fixtures/exerciseFixture';
import { createMemberFixture } from '@/dev/fixtures/memberFixture';
import { createProgrammeFixture } from '@/dev/fixtures/programmeFixture';
import { createDiaryEntryFixtures } from '@/dev/fixtures/recordFixtures';
import { fillField, findButton, launchPhone, pressButton } from '@/tests/support/steps/commonSteps';
import { pressTab } from '@/tests/support/steps/staffSteps';
import {
  completeSet,
  findSetCheckbox,
  saveDoneSets,
  startNextSession,
} from '@/tests/support/steps/workoutSteps';
import { buildSingleDayProgramme } from '@/tests/support/training/draftData';
import { buildSet } from '@/tests/support/training/trainingData';

/** Creates a member whose programme is 3 sets of 8 back squats at 60 kg. */
async function createScenario() {
  const centre = await createCentreFixture();
  const member = await createMemberFixture(centre);
  const exerciseId = getExerciseId(centre, 'back-squat');
  const { days } = buildSingleDayProgramme([{ exerciseId }]);
  await createProgrammeFixture(centre, member, { days });
  return { member, plannedSet: buildSet(60, 8, exerciseId) };
}

async function logFirstSet(member) {
  const phone = await launchPhone({ account: member });
  await startNextSession();
  await completeSet('Back squat, set 1');
  return phone;
}

async function readServerEntries({ userId }) {
  const diary = getAdminContext().firestore.collection('diaryEntries');
  const { docs } = await diary.where('memberId', '==', userId).get();
  return docs.map((snapshot) => snapshot.data());
}

function expectOnlyServerEntry(member, expectedEntry) {
  return waitFor(async () =>
    expect(await readServerEntries(member)).toMatchObject([expectedEntry]),
  );
}

it('logs the first planned set in 3 taps from launch', async () => {
  const { member } = await createScenario();
  await launchPhone({ account: member });

  await pressTab('Training');
  await pressButton('Start session');
  await completeSet('Back squat, set 1');

  expect(await screen.findByText('1 of 3 sets')).toBeOnTheScreen();
});

it('keeps two of three done sets when the app is killed', async () => {
  const { member } = await createScenario();
  const phone = await logFirstSet(member);
  await completeSet('Back squat, set 2');

  await phone.restartApp();
  await pressTab('Training');
  await pressButton('Resume workout');

  expect(await findSetCheckbox('Back squat, set 1')).toBeChecked();
  expect(await findSetCheckbox('Back squat, set 2')).toBeChecked();
  expect(await findSetCheckbox('Back squat, set 3')).not.toBeChecked();
});

describe('an entry saved in airplane mode', () => {
  async function saveEntryOffline() {
    const { member, plannedSet } = await createScenario();
    const phone = await logFirstSet(member);
    phone.setNetworkMode('refuse');
    await saveDoneSets();
    return { member, plannedSet, phone };
  }

  it('appears locally and reaches the server after reconnecting', async () => {
    const { member, plannedSet, phone } = await saveEntryOffline();
    expect(await screen.findByText('Not synced yet')).toBeOnTheScreen();
    expect(await readServerEntries(member)).toEqual([]);

    phone.setNetworkMode('forward');

    await expectOnlyServerEntry(member, { sets: [plannedSet] });
  });

  it('survives an offline restart and reaches the server after reconnecting', async () => {
    const { member, plannedSet, phone } = await saveEntryOffline();
    await phone.restartApp();
    await pressTab('Training');
    expect(await findButton(/1 set · 480 kg/)).toBeOnTheScreen();

    phone.setNetworkMode('forward');

    await expectOnlyServerEntry(member, { sets: [plannedSet] });
  });
});

it('replaces an edited entry in its summary and on the server', async () => {
  const { member, plannedSet } = await createScenario();
  await createDiaryEntryFixtures(member, [{ date: '2025-03-10', sets: [plannedSet] }]);
  await launchPhone({ account: member });
  await pressTab('Training');
  await pressButton(/1 set · 480 kg/);

  await pressButton('Edit workout');
  await fillField('Back squat, set 1, load in kg', '62,5');
  await pressButton('Save');

  expect(await screen.findByText('62.5 kg × 8')).toBeOnTheScreen();
  await expectOnlyServerEntry(member, {
    date: '2025-03-10',
    sets: [{ ...plannedSet, loadKg: 62.5 }],
  });
});
