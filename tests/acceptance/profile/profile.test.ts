import { act, screen, waitFor } from '@testing-library/react-native';
import { memberSchema } from '@varco/domain/accounts/member';

import { createCallerContext } from '@/dev/fixtures/adminContext';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { getExerciseId } from '@/dev/fixtures/exerciseFixture';
import { createMemberFixture } from '@/dev/fixtures/memberFixture';
import { readDocument } from '@/dev/fixtures/readDocument';
import { createDiaryEntryFixtures, createMeasurementFixtures } from '@/dev/fixtures/recordFixtures';
import { handleUpdateMemberProfile } from '@/functions/src/members/updateMemberProfile';
import { createRecordStore } from '@/store/records/recordStore';
import { findToast, launchBadge, pressOpen } from '@/tests/support/badgeScenario';
import { interceptNextCall } from '@/tests/support/interceptNextCall';
import { openProfile, signOut } from '@/tests/support/steps/accountSteps';
import { fillField, launchPhone, pressButton } from '@/tests/support/steps/commonSteps';
import { createTestPhone } from '@/tests/support/testPhone';
import { buildSet } from '@/tests/support/training/trainingData';

const PHOTO_URL = 'data:image/jpeg;base64,/9j/AAAA';

let centre;
let member;

beforeAll(async () => {
  centre = await createCentreFixture();
});

beforeEach(async () => {
  member = await createMemberFixture(centre);
});

async function launchProfile() {
  const phone = await launchPhone({ account: member });
  await openProfile();
  return phone;
}

async function launchProfileWithPendingPresence() {
  const { phone } = await launchBadge();
  interceptNextCall('uploadPresence', () => new Promise(() => undefined));
  await pressOpen();
  await findToast('Opened');
  await openProfile();
  return phone;
}

/** Returns the member as the server stored it. */
async function saveProfile() {
  await pressButton('Save');
  await findToast('Profile updated');
  return readDocument(`members/${member.id}`, memberSchema);
}

async function exportFile(phone, title) {
  await pressButton('Export my data');
  await pressButton(new RegExp(`^${title}`));
  await waitFor(() => expect(phone.fileExporter.files).toHaveLength(1));
  const [header, ...rows] = phone.fileExporter.files[0].text.split('\r\n');
  return { header, rows };
}

describe('Edit profile', () => {
  it('saves a new name', async () => {
    await launchProfile();

    await pressButton('Edit profile');
    await fillField('Full name', ' Niccolò  Ferri ');

    expect(await saveProfile()).toMatchObject({ name: 'Niccolò Ferri' });
    expect(screen.getByText('Niccolò Ferri')).toBeOnTheScreen();
  });

  it('saves a chosen photo', async () => {
    const { photoPicker } = await launchProfile();
    photoPicker.result = { status: 'picked', photoUrl: PHOTO_URL };

    await pressButton('Edit profile');
    await pressButton('Choose photo');
    await screen.findByText('Remove photo');

    expect(await saveProfile()).toMatchObject({ photoUrl: PHOTO_URL });
  });

  it('removes the photo', async () => {
    await handleUpdateMemberProfile(createCallerContext(member), { photoUrl: PHOTO_URL });
    await launchProfile();

    await pressButton('Edit profile');
    await pressButton('Remove photo');

    expect(await saveProfile()).toMatchObject({ photoUrl: null });
  });
});

describe('Export my data', () => {
  it('shares a diary that this phone has never shown', async () => {
    const sets = [buildSet(62.5, 8, getExerciseId(centre, 'back-squat'))];
    await createDiaryEntryFixtures(member, [{ date: '2026-03-02', sets, note: '=1+1' }]);

    expect(await exportFile(await launchProfile(), 'Training diary')).toEqual({
      header: '\uFEFFDate,Workout,Programme day,Exercise,Set,Reps,Load (kg),Note',
      rows: [`2026-03-02,1,,Back squat,1,8,62.5,"'=1+1"`],
    });
  });

  it('includes a pending presence', async () => {
    const { rows } = await exportFile(await launchProfileWithPendingPresence(), 'Visits');

    expect(rows).toEqual([expect.stringMatching(/,Main entrance,Granted,Tap$/)]);
  });

  it('omits a deleted measurement', async () => {
    const [measurement] = await createMeasurementFixtures(member, [
      { date: '2026-03-01', weightKg: 81 },
      { date: '2026-03-02', weightKg: 80.5 },
    ]);
    const phone = await createTestPhone({ account: member });
    const { measurements } = createRecordStore(phone.keyValueStorage, member.id).collections;
    await measurements.saveEdit({ ...measurement, isDeleted: true }, Date.now() + 1);
    await phone.launchApp();
    await openProfile();

    const { rows } = await exportFile(phone, 'Measurements');

    expect(rows).toEqual(['2026-03-02,80.5,,,']);
  });

  it('shares nothing offline, where the history can be incomplete', async () => {
    const phone = await launchProfileWithPendingPresence();
    act(() => phone.setNetworkMode('refuse'));

    await pressButton('Export my data');
    await pressButton(/^Visits/);

    expect(await screen.findByText(/^Nothing was exported/)).toBeOnTheScreen();
    expect(phone.fileExporter.files).toEqual([]);
  });
});

describe('Sign out', () => {
  it('says how many records are pending', async () => {
    await launchProfileWithPendingPresence();

    await pressButton('Sign out');

    expect(await screen.findByText(/^1 entry hasn’t synced yet/)).toBeOnTheScreen();
  });

  it('removes the exported files', async () => {
    const { fileExporter } = await launchProfile();
    await fileExporter.shareFile({ name: 'measurements.csv', text: '80.5' });

    await signOut();

    await waitFor(() => expect(fileExporter.files).toEqual([]));
  });
});
