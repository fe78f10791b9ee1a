import { closeAdminClients } from '@/dev/fixtures/adminContext';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';

import { callAsAccount, expectRefusal } from './support/callableClient';
import { readFields } from './support/storedDocuments';

const SETTINGS = {
  name: 'Harbour Gym',
  timezone: 'Europe/Lisbon',
  bookingCancelHours: 0,
  bookingOpenDays: 14,
};

let centre;

beforeAll(async () => {
  centre = await createCentreFixture();
});
afterAll(closeAdminClients);

it("stores the settings in the caller's centre", async () => {
  await callAsAccount(centre.staff, 'updateCentre', SETTINGS);

  expect(await readFields(`centres/${centre.id}`)).toEqual(SETTINGS);
});

it.each([
  { name: ' ' },
  { timezone: 'Europe/Milan' },
  { bookingCancelHours: -1 },
  { bookingOpenDays: 0 },
  { id: 'otherCentre' },
])('refuses %j', async (changes) => {
  await expectRefusal(
    callAsAccount(centre.staff, 'updateCentre', { ...SETTINGS, ...changes }),
    'invalidInput',
  );
});
