import { DAY_MS, HOUR_MS } from '@varco/domain/common/calendar';
import { Timestamp } from 'firebase-admin/firestore';

import { closeAdminClients } from '@/dev/fixtures/adminContext';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createDeviceFixture } from '@/dev/fixtures/deviceFixture';
import { createMemberAccount, createMemberFixture } from '@/dev/fixtures/memberFixture';

import {
  callAsAccount,
  callWithToken,
  expectRefusal,
  fetchAgedIdToken,
} from './support/callableClient';
import { createDeviceInput } from './support/deviceInput';
import {
  DISABLED_ACCESS,
  listDeviceStates,
  PENDING_ACCESS,
  readDeviceAccess,
  readFields,
  readMember,
} from './support/storedDocuments';

let centre;
let member;

beforeEach(async () => {
  centre = await createCentreFixture();
  member = await createMemberAccount(centre);
});
afterAll(closeAdminClients);

async function registerDevice(account, input = createDeviceInput()) {
  await callAsAccount(account, 'registerDevice', input);
  return input;
}

async function createDevices(deviceCount, createdAt) {
  for (let index = 0; index < deviceCount; index += 1) {
    await createDeviceFixture(member, { createdAt });
  }
}

it('creates a pending device that does not hold the secret hash', async () => {
  const { deviceCode } = await registerDevice(member);

  expect(await readFields(`devices/${deviceCode}`)).toEqual({
    memberId: member.userId,
    centreId: centre.id,
    deviceCode,
    secretRef: `credentials/${deviceCode}`,
    platform: 'android',
    modelName: null,
    state: 'pending',
    createdAt: expect.any(Timestamp),
    activatedAt: null,
    disabledAt: null,
    isRegisteredAfterLink: false,
  });
});

it.each([
  ['active', true],
  ['suspended', true],
  ['rejected', false],
])('for member status %s, sets isRegisteredAfterLink to %s', async (status, expectedValue) => {
  const { deviceCode } = await registerDevice(await createMemberFixture(centre, { status }));

  expect(await readFields(`devices/${deviceCode}`)).toHaveProperty(
    'isRegisteredAfterLink',
    expectedValue,
  );
});

it('stores the secret hash in an inactive credential', async () => {
  const { deviceCode, secretHash } = await registerDevice(member);

  expect(await readFields(`credentials/${deviceCode}`)).toMatchObject({
    secretHash,
    isActive: false,
  });
});

it('keeps the registration code for the first device', async () => {
  const { registrationCode } = await readMember(member);

  await registerDevice(member);

  expect((await readMember(member)).registrationCode).toBe(registrationCode);
});

it('renews the registration code for a second device', async () => {
  await registerDevice(member);
  const { registrationCode } = await readMember(member);

  await registerDevice(member);

  expect((await readMember(member)).registrationCode).not.toBe(registrationCode);
});

it('disables the previous pending device', async () => {
  const previousDevice = await registerDevice(member);

  await registerDevice(member);

  expect(await readDeviceAccess(previousDevice)).toEqual(DISABLED_ACCESS);
});

it('adds a pending device beside the active one', async () => {
  const activeMember = await createMemberFixture(centre);

  await registerDevice(activeMember);

  expect(await listDeviceStates(activeMember)).toEqual(['active', 'pending']);
});

it('leaves the first device of an already linked member pending', async () => {
  await callAsAccount(centre.staff, 'linkMember', { memberId: member.userId, cardNumber: '1' });

  const device = await registerDevice(member);

  expect(await readDeviceAccess(device)).toEqual(PENDING_ACCESS);
});

it('leaves one pending device after concurrent registrations', async () => {
  await Promise.all([registerDevice(member), registerDevice(member)]);

  expect(await listDeviceStates(member)).toEqual(['disabled', 'pending']);
});

describe('known deviceCode', () => {
  it('keeps the registration code on a repeat', async () => {
    const input = await registerDevice(member);
    const { registrationCode } = await readMember(member);

    await registerDevice(member, input);

    expect((await readMember(member)).registrationCode).toBe(registrationCode);
  });

  it('keeps a disabled device disabled on a repeat', async () => {
    const input = await registerDevice(member);
    await registerDevice(member);

    await registerDevice(member, input);

    expect(await readDeviceAccess(input)).toEqual(DISABLED_ACCESS);
  });

  it('refuses another secret hash', async () => {
    const { deviceCode } = await registerDevice(member);

    await expectRefusal(
      registerDevice(member, { ...createDeviceInput(), deviceCode }),
      'deviceCodeInUse',
    );
  });

  it('refuses another owner', async () => {
    const input = await registerDevice(member);

    await expectRefusal(
      registerDevice(await createMemberAccount(centre), input),
      'deviceCodeInUse',
    );
  });
});

describe('sign-in older than 5 minutes', () => {
  it('refuses a new device', async () => {
    const idToken = await fetchAgedIdToken(member, 301);

    await expectRefusal(
      callWithToken(idToken, 'registerDevice', createDeviceInput()),
      'recentSignInRequired',
    );
  });

  it('accepts a repeat', async () => {
    const input = await registerDevice(member);
    const idToken = await fetchAgedIdToken(member, 301);

    await expect(callWithToken(idToken, 'registerDevice', input)).resolves.toBeNull();
  });
});

describe('daily limit', () => {
  it('refuses the 11th device in 24 hours', async () => {
    await createDevices(10, Date.now() - 23 * HOUR_MS);

    await expectRefusal(registerDevice(member), 'deviceLimitReached');
  });

  it('does not count devices older than 24 hours', async () => {
    await createDevices(10, Date.now() - DAY_MS);

    expect(await readDeviceAccess(await registerDevice(member))).toEqual(PENDING_ACCESS);
  });
});
