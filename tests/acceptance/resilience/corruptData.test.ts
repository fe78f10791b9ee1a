import { screen, waitFor } from '@testing-library/react-native';
import { getCalendarDate } from '@varco/domain/common/calendar';

import { getAdminContext } from '@/dev/fixtures/adminContext';
import { createProgrammeFixture } from '@/dev/fixtures/programmeFixture';
import { createMeasurementFixtures } from '@/dev/fixtures/recordFixtures';
import { setDocument } from '@/functions/src/common/setDocument';
import { createRecordStore } from '@/store/records/recordStore';
import { getUserKey } from '@/store/versionedStorage';
import { createBadgeScenario, findOpenButton } from '@/tests/support/badgeScenario';
import { pressButton } from '@/tests/support/steps/commonSteps';
import { pressTab, waitForTextRemoval } from '@/tests/support/steps/staffSteps';

const TRUNCATED_JSON = '{"version":1,"value":{"id';
const SYNCED_WEIGHT_PATTERN = /70\.5\skg/;
const PENDING_WEIGHT_PATTERN = /81\.5\skg/;

let centre;
let member;
let phone;
let measurement;

beforeEach(async () => {
  ({ centre, member, phone } = await createBadgeScenario());
  const date = getCalendarDate(Date.now(), centre.timezone);
  [measurement] = await createMeasurementFixtures(member, [{ date, weightKg: 70.5 }]);
  await createProgrammeFixture(centre, member);
});

function storePendingMeasurement() {
  const record = { ...measurement, id: `${measurement.id}-pending`, weightKg: 81.5 };
  return createRecordStore(phone.keyValueStorage, member.id).saveRecord('measurements', record);
}

function findStorageKey(keyPart) {
  return waitFor(async () => {
    const key = (await phone.keyValueStorage.getAllKeys()).find((key) => key.includes(keyPart));
    expect(key).toBeDefined();
    return key;
  });
}

async function expectIntactData() {
  await pressTab('Training');
  await screen.findByText('Back squat');
  await pressTab('Progress');
  await screen.findAllByText(SYNCED_WEIGHT_PATTERN);
  expect(await screen.findAllByText(PENDING_WEIGHT_PATTERN)).not.toHaveLength(0);
}

it.each([
  ['session', 'varco.session'],
  ['synced record', 'measurements/synced/'],
  ['download cursor', 'measurements/downloadProgress'],
  ['query cache', 'queryCache'],
])('restores a corrupt %s from the server', async (_description, keyPart) => {
  await phone.launchApp();
  await pressTab('Progress');
  const key = await findStorageKey(keyPart);
  await phone.closeApp();
  await storePendingMeasurement();
  await phone.keyValueStorage.setItem(key, TRUNCATED_JSON);

  await phone.launchApp();

  await findOpenButton();
  await expectIntactData();
  await waitFor(async () => {
    expect(JSON.parse(await phone.keyValueStorage.getItem(key))).toHaveProperty('value');
  });
});

it.each([
  ['records/presences/pending/id', 'Badge', /^A visit on this phone was damaged/],
  ['records/diaryEntries/pending/id', 'Training', /^A workout on this phone was damaged/],
  ['records/measurements/pending/id', 'Progress', /^A measurement on this phone was damaged/],
  ['diaryDraft', 'Training', /^Your workout in progress was damaged/],
  ['handsFreeSettings', 'Badge', /^Your voice and headset settings were damaged/],
])('reports a corrupt %s on %s, and discards only that', async (name, tab, messagePattern) => {
  const key = getUserKey(member.id, name);
  await storePendingMeasurement();
  await phone.keyValueStorage.setItem(key, TRUNCATED_JSON);
  await phone.launchApp();
  await pressTab(tab);
  await screen.findByText(messagePattern);

  await pressButton('Close');

  await waitForTextRemoval(messagePattern);
  await expectIntactData();
  expect(await phone.keyValueStorage.getItem(key)).not.toBe(TRUNCATED_JSON);
});

it('offers a new code for a corrupt credential, and keeps the records', async () => {
  await phone.launchApp();
  await findOpenButton();
  await phone.closeApp();
  await storePendingMeasurement();
  await phone.secureStorage.setItem(getUserKey(member.id, 'credential'), TRUNCATED_JSON);

  await phone.launchApp();
  await pressButton('Get a new code');

  await screen.findByText('Waiting for your centre');
  await expectIntactData();
});

it('omits malformed server documents, and shows the valid ones', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  // Only the fields by which the app queries.
  const fields = { centreId: centre.id, memberId: member.id, syncedAt: new Date() };
  for (const name of ['readers', 'presences', 'exercises', 'diaryEntries', 'measurements']) {
    await setDocument(getAdminContext().firestore.collection(name).doc(), fields);
  }
  await storePendingMeasurement();

  await phone.launchApp();

  await findOpenButton();
  await expectIntactData();
});
