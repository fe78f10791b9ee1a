import { screen } from '@testing-library/react-native';

import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { getExerciseId } from '@/dev/fixtures/exerciseFixture';
import { createMemberFixture } from '@/dev/fixtures/memberFixture';
import { createProgrammeFixture } from '@/dev/fixtures/programmeFixture';
import { createDiaryEntryFixtures } from '@/dev/fixtures/recordFixtures';
import { launchPhone, pressButton } from '@/tests/support/steps/commonSteps';
import { pressTab } from '@/tests/support/steps/staffSteps';
import { buildSet } from '@/tests/support/training/trainingData';

let centre;
let member;

beforeEach(async () => {
  centre = await createCentreFixture();
  member = await createMemberFixture(centre);
  await createProgrammeFixture(centre, member);
});

async function openBackSquat() {
  await pressTab('Training');
  await pressButton(/^Back squat/);
}

describe('Exercise Detail', () => {
  it('shows the cues and no video after an offline restart', async () => {
    const phone = await launchPhone({ account: member });
    await openBackSquat();
    await screen.findByTestId('video-view');

    await phone.closeApp();
    phone.setNetworkMode('refuse');
    await phone.launchApp();
    await openBackSquat();

    expect(await screen.findByText('Push through the whole foot to stand')).toBeOnTheScreen();
    expect(screen.queryByTestId('video-view')).not.toBeOnTheScreen();
  });

  it('shows the history and best of that exercise only', async () => {
    const squatId = getExerciseId(centre, 'back-squat');
    const deadliftId = getExerciseId(centre, 'deadlift');
    await createDiaryEntryFixtures(member, [
      { date: '2024-03-04', sets: [buildSet(70, 5, squatId)] },
      { date: '2024-03-11', sets: [buildSet(65, 8, squatId), buildSet(100, 5, deadliftId)] },
    ]);
    await launchPhone({ account: member });
    await openBackSquat();

    expect(await screen.findByText('Your best · 4 Mar 2024')).toBeOnTheScreen();
    expect(screen.getByText('65 × 8')).toBeOnTheScreen();
    expect(screen.queryByText('100 × 5')).not.toBeOnTheScreen();
  });
});
