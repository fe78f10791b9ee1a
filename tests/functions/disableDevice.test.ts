import { HOUR_MS } from '@varco/domain/common/calendar';

import { closeAdminClients, createCallerContext } from '@/dev/fixtures/adminContext';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createMemberAccount, createMemberFixture } from '@/dev/fixtures/memberFixture';
import { handleDisableDevice } from '@/functions/src/devices/disableDevice';

import {
  callAsAccount,
  callWithToken,
  expectRefusal,
  fetchAgedIdToken,
} from './support/callableClient';
import { DISABLED_ACCESS, readDeviceAccess, readFields } from './support/storedDocuments';

let centre;
let member;
let input;

beforeEach(async () => {
  centre = await createCentreFixture();
  member = await createMemberFixture(centre);
  input = { deviceId: member.credential.deviceCode };
});
afterAll(closeAdminClients);

it('lets the owner disable the device after a recent sign-in', async () => {
  await callAsAccount(member, 'disableDevice', input);

  expect(await readDeviceAccess(member.credential)).toEqual(DISABLED_ACCESS);
});

it('refuses the owner more than 5 minutes after sign-in', async () => {
  const idToken = await fetchAgedIdToken(member, 301);

  await expectRefusal(callWithToken(idToken, 'disableDevice', input), 'recentSignInRequired');
});

it('lets staff disable the device without a recent sign-in', async () => {
  await callWithToken(await fetchAgedIdToken(centre.staff, 301), 'disableDevice', input);

  expect(await readDeviceAccess(member.credential)).toEqual(DISABLED_ACCESS);
});

it('keeps disabledAt on a repeat', async () => {
  const disabledAt = Date.now() - HOUR_MS;
  await handleDisableDevice(createCallerContext(centre.staff, disabledAt), input);

  await callAsAccount(centre.staff, 'disableDevice', input);

  expect((await readFields(`devices/${input.deviceId}`)).disabledAt.toMillis()).toBe(disabledAt);
});

it('refuses another member', async () => {
  const otherMember = await createMemberAccount(centre);

  await expectRefusal(callAsAccount(otherMember, 'disableDevice', input), 'notFound');
});

it('refuses staff of another centre', async () => {
  const otherCentre = await createCentreFixture();

  await expectRefusal(callAsAccount(otherCentre.staff, 'disableDevice', input), 'notFound');
});
