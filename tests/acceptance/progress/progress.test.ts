import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { addDays, getCalendarDate } from '@varco/domain/common/calendar';

import { MIN_BAR_HEIGHT } from '@/components/chartOptions';
import { getAdminContext } from '@/dev/fixtures/adminContext';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createMemberFixture } from '@/dev/fixtures/memberFixture';
import { createPresenceFixture } from '@/dev/fixtures/presenceFixture';
import { createReaderFixture } from '@/dev/fixtures/readerFixture';
import { createDiaryEntryFixtures, createMeasurementFixtures } from '@/dev/fixtures/recordFixtures';
import { getChartDots, layOutChart } from '@/tests/support/progress/chartSteps';
import {
  fillField,
  findButton,
  launchPhone,
  pressButton,
  pressDialogButton,
} from '@/tests/support/steps/commonSteps';

const FIRST_ENTRY_PROMPT = 'Add your first measurement';
const DERIVED_CONTENT = { weightKg: 80, fatMassKg: 16, bodyFatPct: 20, isBodyFatDerived: true };

let centre;
let member;

beforeAll(async () => {
  centre = await createCentreFixture();
});

beforeEach(async () => {
  member = await createMemberFixture(centre);
});

function getPastDate(dayCount) {
  return addDays(getCalendarDate(Date.now(), centre.timezone), -dayCount);
}

function findTab(name) {
  return screen.findByRole('tab', { name });
}

async function openProgress(networkMode = 'forward') {
  const phone = await launchPhone({ account: member });
  const tab = await findTab('Progress');
  act(() => phone.setNetworkMode(networkMode));
  await userEvent.press(tab);
  return phone;
}

async function openStoredMeasurement() {
  await createMeasurementFixtures(member, [{ date: getPastDate(3), ...DERIVED_CONTENT }]);
  await openProgress();
  await userEvent.press(await screen.findByTestId('measurement-row'));
}

async function saveFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) await fillField(label, text);
  await pressButton('Save');
}

async function expectServerMeasurements(expectedDocuments) {
  const query = getAdminContext()
    .firestore.collection('measurements')
    .where('memberId', '==', member.userId);
  await waitFor(async () => {
    const { docs } = await query.get();
    expect(docs.map((document) => document.data())).toMatchObject(expectedDocuments);
  });
}

describe('measurements', () => {
  it('charts a first measurement with its derived body fat', async () => {
    await openProgress();
    await pressButton(FIRST_ENTRY_PROMPT);

    await saveFields({ Weight: '80', 'Fat mass (optional)': '16' });
    await layOutChart();

    expect(getChartDots()).toHaveLength(1);
    expect(await findTab(/^Body fat/)).toHaveTextContent(/20\.0%/);
    await expectServerMeasurements([DERIVED_CONTENT]);
  });

  it('blocks muscle and fat above the weight', async () => {
    await openProgress();
    await pressButton(FIRST_ENTRY_PROMPT);

    await saveFields({ Weight: '80', 'Muscle mass (optional)': '50', 'Fat mass (optional)': '40' });

    expect(
      await screen.findByText('Muscle and fat add up to 90 kg, more than your weight.'),
    ).toBeOnTheScreen();
    expect(screen.queryByTestId('measurement-row')).not.toBeOnTheScreen();
  });

  it('recomputes a derived body fat when the weight is edited', async () => {
    await openStoredMeasurement();

    await saveFields({ Weight: '64' });

    expect(await findTab('Body fat, 25.0%')).toBeOnTheScreen();
    await expectServerMeasurements([{ weightKg: 64, bodyFatPct: 25 }]);
  });

  it('deletes a measurement after confirmation', async () => {
    await openStoredMeasurement();

    await pressButton('Delete measurement');
    await pressDialogButton('Delete');

    expect(await findButton(FIRST_ENTRY_PROMPT)).toBeOnTheScreen();
    await expectServerMeasurements([{ isDeleted: true }]);
  });

  it('computes the change over the selected range', async () => {
    await createMeasurementFixtures(member, [
      { date: getPastDate(300), weightKg: 85 },
      { date: getPastDate(120), weightKg: 82 },
      { date: getPastDate(3), weightKg: 80 },
    ]);
    await openProgress();
    await findTab('Weight, 80.0 kg, change −2.0');

    await userEvent.press(await findTab('12 months'));

    expect(await findTab('Weight, 80.0 kg, change −5.0')).toBeOnTheScreen();
  });
});

describe('after a failed first download', () => {
  it('does not look like an empty history', async () => {
    await openProgress('refuse');

    await screen.findByText('Couldn’t load all your progress.');

    expect(screen.queryByText(FIRST_ENTRY_PROMPT)).not.toBeOnTheScreen();
  });

  it('marks a new measurement as not synced until the network returns', async () => {
    const phone = await openProgress('refuse');
    await pressButton('Add a measurement');
    await saveFields({ Weight: '80' });
    const syncMark = await screen.findByText('Not synced yet');

    act(() => phone.setNetworkMode('forward'));

    await waitFor(() => expect(syncMark).not.toBeOnTheScreen());
    await expectServerMeasurements([{ weightKg: 80 }]);
  });
});

describe('weekly charts', () => {
  async function countNonZeroBars(tileName) {
    await openProgress();
    await pressButton(tileName);
    await layOutChart();
    return screen.getAllByTestId('period-bar').filter(({ props }) => props.height > MIN_BAR_HEIGHT)
      .length;
  }

  it('charts a granted presence', async () => {
    const reader = await createReaderFixture(centre);
    await createPresenceFixture(member, reader);

    expect(await countNonZeroBars(/Weekly visits/)).toBe(1);
  });

  it('charts the volume of a diary entry', async () => {
    const sets = [{ exerciseId: 'back-squat', reps: 10, loadKg: 50 }];
    await createDiaryEntryFixtures(member, [{ date: getPastDate(10), sets }]);

    expect(await countNonZeroBars(/Weekly volume/)).toBe(1);
  });
});
