import { DAY_MS } from '@varco/domain/common/calendar';

import { closeAdminClients } from '@/dev/fixtures/adminContext';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createDeviceFixture, generateCredential } from '@/dev/fixtures/deviceFixture';
import { createMemberFixture } from '@/dev/fixtures/memberFixture';

import { callAsAccount, collectOutcomes, expectRefusal } from './support/callableClient';
import { createDeviceInput } from './support/deviceInput';
import {
  ACTIVE_ACCESS,
  DISABLED_ACCESS,
  listDeviceStates,
  PENDING_ACCESS,
  readDeviceAccess,
} from './support/storedDocuments';

let centre;

beforeEach(async () => {
  centre = await createCentreFixture();
});
afterAll(closeAdminClients);

function activateDevice({ deviceCode }) {
  return callAsAccount(centre.staff, 'activateDevice', { deviceId: deviceCode });
}

it('activates the pending device of an active member', async () => {
  const newDevice = await createDeviceFixture(await createMemberFixture(centre));

  await activateDevice(newDevice);

  expect(await readDeviceAccess(newDevice)).toEqual(ACTIVE_ACCESS);
});

it('disables the previously active device', async () => {
  const member = await createMemberFixture(centre, { createdAt: Date.now() - 365 * DAY_MS });

  await activateDevice(await createDeviceFixture(member));

  expect(await readDeviceAccess(member.credential)).toEqual(DISABLED_ACCESS);
});

it('does not activate a newer device on a repeat', async () => {
  const member = await createMemberFixture(centre);
  const newDevice = await createDeviceFixture(member);

  await activateDevice(member.credential);

  expect(await readDeviceAccess(newDevice)).toEqual(PENDING_ACCESS);
});

it('refuses a device that a newer one has replaced', async () => {
  const member = await createMemberFixture(centre);
  const replacedDevice = await createDeviceFixture(member);
  await createDeviceFixture(member);

  await expectRefusal(activateDevice(replacedDevice), 'deviceDisabled');
});

it('leaves one active and one pending device when another registers concurrently', async () => {
  const member = await createMemberFixture(centre);
  const secondDevice = await createDeviceFixture(member);

  await collectOutcomes([
    activateDevice(secondDevice),
    callAsAccount(member, 'registerDevice', createDeviceInput()),
  ]);

  expect(await listDeviceStates(member)).toEqual(['active', 'disabled', 'pending']);
});

it.each(['pending', 'rejected', 'suspended'])(
  'refuses the device of a %s member',
  async (status) => {
    const newDevice = await createDeviceFixture(await createMemberFixture(centre, { status }));

    await expectRefusal(activateDevice(newDevice), 'memberNotActive');
  },
);

it('refuses a device of another centre', async () => {
  const member = await createMemberFixture(await createCentreFixture());

  await expectRefusal(activateDevice(await createDeviceFixture(member)), 'notFound');
});

it('refuses an unknown device', async () => {
  await expectRefusal(activateDevice(generateCredential()), 'notFound');
});
