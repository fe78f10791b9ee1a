import { screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { tombstoneSchema } from '@varco/domain/common/editableRecord';
import { DateTime } from 'luxon';

import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createExerciseFixture } from '@/dev/fixtures/exerciseFixture';
import { createMemberFixture } from '@/dev/fixtures/memberFixture';
import { createProgrammeFixture } from '@/dev/fixtures/programmeFixture';
import { readDocument } from '@/dev/fixtures/readDocument';
import { createDiaryEntryFixtures } from '@/dev/fixtures/recordFixtures';
import {
  findButton,
  launchPhone,
  pressButton,
  pressDialogButton,
} from '@/tests/support/steps/commonSteps';
import { pressTab } from '@/tests/support/steps/staffSteps';
import { buildProgrammeDay, buildSet } from '@/tests/support/training/trainingData';

let centre;
let exercise;
let member;

beforeAll(async () => {
  centre = await createCentreFixture();
});

beforeEach(async () => {
  member = await createMemberFixture(centre);
  exercise = await createExerciseFixture(centre, { name: 'Kettlebell swing' });
});

async function launchTraining() {
  const phone = await launchPhone({ account: member });
  await pressTab('Training');
  return phone;
}

describe('programme', () => {
  it('offers a free workout when no programme is assigned', async () => {
    await launchTraining();
    await screen.findByText('Your coach hasn’t assigned a programme yet.');

    await pressButton('Start a free workout');

    expect(await findButton(/Add exercise/)).toBeOnTheScreen();
  });

  it('shows a change by staff without a refresh', async () => {
    const { id } = await createProgrammeFixture(centre, member);
    await launchTraining();
    await screen.findByText('Back squat');

    await createProgrammeFixture(centre, member, {
      id,
      days: [buildProgrammeDay('Power', [exercise.id])],
    });

    expect(await findButton('Kettlebell swing, 4 × 8 · 60 kg, rest 1:30')).toBeOnTheScreen();
  });

  it('shows the programme after a restart with no network', async () => {
    await createProgrammeFixture(centre, member);
    const phone = await launchTraining();
    await screen.findByText('Back squat');

    await phone.closeApp();
    phone.setNetworkMode('refuse');
    await phone.launchApp();
    await pressTab('Training');

    expect(await screen.findByText('Back squat')).toBeOnTheScreen();
  });
});

describe('diary', () => {
  let entries;

  beforeEach(async () => {
    const lastMonth = DateTime.now().setZone(centre.timezone).minus({ months: 1 });
    entries = await createDiaryEntryFixtures(member, [
      { date: lastMonth.set({ day: 12 }).toISODate(), sets: [buildSet(50, 10, exercise.id)] },
      { date: lastMonth.set({ day: 15 }).toISODate(), sets: [buildSet(60, 10, exercise.id)] },
    ]);
    await launchTraining();
    await findButton(/500 kg/);
  });

  it('lists only the entries of the selected date', async () => {
    await pressButton('Your diary');
    await pressButton('Previous month');

    await userEvent.press(screen.getByLabelText(/ 12 .*, trained$/));

    const history = within(screen.getByTestId('diary-history'));
    expect(history.getByText(/ kg$/)).toHaveTextContent(/500 kg/);
  });

  it('keeps the name and volume of an exercise that staff archive', async () => {
    await pressButton(/500 kg/);
    await screen.findByText('Kettlebell swing');

    // The new name shows that the archived version has reached the phone.
    await createExerciseFixture(centre, {
      id: exercise.id,
      name: 'Russian swing',
      isArchived: true,
    });

    expect(await findButton(/Russian swing/)).toHaveTextContent(/500 kg/);
  });

  it('deletes an entry from the list and the server', async () => {
    await pressButton(/500 kg/);

    await pressButton('Delete workout');
    await pressDialogButton('Delete');

    await findButton(/600 kg/);
    expect(screen.queryByText(/500 kg/)).not.toBeOnTheScreen();
    await waitFor(async () => {
      const document = await readDocument(`diaryEntries/${entries[0].id}`, tombstoneSchema);
      expect(document.isDeleted).toBe(true);
    });
  });
});
