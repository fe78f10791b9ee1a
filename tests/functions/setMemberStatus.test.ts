import { closeAdminClients } from '@/dev/fixtures/adminContext';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createDeviceFixture } from '@/dev/fixtures/deviceFixture';
import { createMemberAccount, createMemberFixture } from '@/dev/fixtures/memberFixture';

import { callAsAccount, expectRefusal } from './support/callableClient';
import {
  ACTIVE_ACCESS,
  DISABLED_ACCESS,
  PENDING_ACCESS,
  readDeviceAccess,
  readMember,
} from './support/storedDocuments';

let centre;

beforeEach(async () => {
  centre = await createCentreFixture();
});
afterAll(closeAdminClients);

function setMemberStatus(member, status) {
  return callAsAccount(centre.staff, 'setMemberStatus', { memberId: member.userId, status });
}

it.each([
  ['pending', 'rejected'],
  ['rejected', 'pending'],
  ['active', 'suspended'],
  ['suspended', 'active'],
])('changes %s to %s', async (initialStatus, status) => {
  const member = await createMemberFixture(centre, { status: initialStatus });

  await setMemberStatus(member, status);

  expect((await readMember(member)).status).toBe(status);
});

it.each([
  ['pending', 'active'],
  ['pending', 'suspended'],
  ['rejected', 'active'],
  ['rejected', 'suspended'],
  ['active', 'pending'],
  ['active', 'rejected'],
  ['suspended', 'pending'],
  ['suspended', 'rejected'],
])('refuses to change %s to %s', async (initialStatus, status) => {
  const member = await createMemberFixture(centre, { status: initialStatus });

  await expectRefusal(setMemberStatus(member, status), 'invalidStatusTransition');
});

it('succeeds on a repeat', async () => {
  const member = await createMemberFixture(centre, { status: 'rejected' });

  await expect(setMemberStatus(member, 'rejected')).resolves.toBeNull();
});

it('revokes the credential on suspension and keeps the device active', async () => {
  const member = await createMemberFixture(centre);

  await setMemberStatus(member, 'suspended');

  expect(await readDeviceAccess(member.credential)).toEqual({ state: 'active', isActive: false });
});

it('restores the credential on reinstatement', async () => {
  const member = await createMemberFixture(centre, { status: 'suspended' });

  await setMemberStatus(member, 'active');

  expect(await readDeviceAccess(member.credential)).toEqual(ACTIVE_ACCESS);
});

it('does not activate a pending device on reinstatement', async () => {
  const member = await createMemberFixture(centre, { status: 'suspended' });
  const newDevice = await createDeviceFixture(member);

  await setMemberStatus(member, 'active');

  expect(await readDeviceAccess(newDevice)).toEqual(PENDING_ACCESS);
});

it('does not restore the credential of a device that is disabled concurrently', async () => {
  const member = await createMemberFixture(centre, { status: 'suspended' });

  await Promise.all([
    setMemberStatus(member, 'active'),
    callAsAccount(centre.staff, 'disableDevice', { deviceId: member.credential.deviceCode }),
  ]);

  expect(await readDeviceAccess(member.credential)).toEqual(DISABLED_ACCESS);
});

it('refuses a member of another centre', async () => {
  const member = await createMemberAccount(await createCentreFixture());

  await expectRefusal(setMemberStatus(member, 'rejected'), 'notFound');
});
