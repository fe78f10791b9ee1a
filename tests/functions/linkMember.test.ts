import { closeAdminClients } from '@/dev/fixtures/adminContext';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createDeviceFixture } from '@/dev/fixtures/deviceFixture';
import { createMemberAccount, createMemberFixture } from '@/dev/fixtures/memberFixture';

import { callAsAccount, collectOutcomes, expectRefusal } from './support/callableClient';
import { createDeviceInput } from './support/deviceInput';
import {
  ACTIVE_ACCESS,
  PENDING_ACCESS,
  queryFields,
  readDeviceAccess,
  readFields,
  readMember,
} from './support/storedDocuments';

let centre;

beforeEach(async () => {
  centre = await createCentreFixture();
});
afterAll(closeAdminClients);

function createPendingMember() {
  return createMemberFixture(centre, { status: 'pending' });
}

function linkMember(member, overrides = {}) {
  return callAsAccount(centre.staff, 'linkMember', {
    memberId: member.userId,
    cardNumber: '0048 2210',
    ...overrides,
  });
}

it('sets the member active with the card number', async () => {
  const member = await createPendingMember();

  await linkMember(member);

  expect(await readMember(member)).toMatchObject({ status: 'active', cardNumber: '0048 2210' });
});

it('activates the pending device', async () => {
  const member = await createPendingMember();

  await linkMember(member);

  expect(await readDeviceAccess(member.credential)).toEqual(ACTIVE_ACCESS);
});

it('makes the card number searchable', async () => {
  const member = await createPendingMember();

  await linkMember(member);

  expect((await readFields(`members/${member.id}`)).searchPrefixes).toContain('00482210');
});

it('links a member who has no device', async () => {
  const member = await createMemberAccount(centre);

  await linkMember(member);

  expect((await readMember(member)).status).toBe('active');
});

it('does not activate a newer device on a repeat', async () => {
  const member = await createPendingMember();
  await linkMember(member);
  const newDevice = await createDeviceFixture(member);

  await linkMember(member);

  expect(await readDeviceAccess(newDevice)).toEqual(PENDING_ACCESS);
});

it.each(['active', 'rejected', 'suspended'])('refuses a member who is %s', async (status) => {
  const member = await createMemberFixture(centre, { status });

  await expectRefusal(linkMember(member), 'invalidStatusTransition');
});

it('refuses a member of another centre', async () => {
  const member = await createMemberAccount(await createCentreFixture());

  await expectRefusal(linkMember(member), 'notFound');
});

describe('card number', () => {
  it.each(['AB 0048', 'ab-0048', ' aB0048 '])(
    'refuses "%s" when AB 0048 is in use',
    async (cardNumber) => {
      await createMemberFixture(centre, { cardNumber: 'AB 0048' });

      await expectRefusal(
        linkMember(await createPendingMember(), { cardNumber }),
        'cardNumberInUse',
      );
    },
  );

  it('treats leading zeros as significant', async () => {
    await createMemberFixture(centre, { cardNumber: '0048' });

    await expect(linkMember(await createPendingMember(), { cardNumber: '48' })).resolves.toBeNull();
  });

  it('accepts a number that is in use at another centre', async () => {
    await createMemberFixture(await createCentreFixture(), { cardNumber: '77' });

    await expect(linkMember(await createPendingMember(), { cardNumber: '77' })).resolves.toBeNull();
  });

  it('accepts a number that contains a slash', async () => {
    await expect(
      linkMember(await createPendingMember(), { cardNumber: '2026/48' }),
    ).resolves.toBeNull();
  });

  it('gives a number to only one of two concurrent links', async () => {
    const members = [await createPendingMember(), await createPendingMember()];

    const outcomes = await collectOutcomes(members.map((member) => linkMember(member)));

    expect(outcomes).toEqual(['cardNumberInUse', 'success']);
  });

  it('reserves only one number when a member is linked to two concurrently', async () => {
    const member = await createPendingMember();

    await collectOutcomes(['1', '2'].map((cardNumber) => linkMember(member, { cardNumber })));

    expect(await queryFields('cardNumbers', 'memberId', member.id)).toHaveLength(1);
  });
});

describe('registration code', () => {
  it('accepts the current code', async () => {
    const member = await createPendingMember();

    await expect(
      linkMember(member, { registrationCode: member.registrationCode }),
    ).resolves.toBeNull();
  });

  it('refuses a code that a second device has replaced', async () => {
    const member = await createPendingMember();
    await createDeviceFixture(member);

    await expectRefusal(
      linkMember(member, { registrationCode: member.registrationCode }),
      'registrationCodeChanged',
    );
  });

  it('never activates a device that registers concurrently', async () => {
    const member = await createPendingMember();
    const newDevice = createDeviceInput();

    await collectOutcomes([
      linkMember(member, { registrationCode: member.registrationCode }),
      callAsAccount(member, 'registerDevice', newDevice),
    ]);

    expect(await readDeviceAccess(newDevice)).toEqual(PENDING_ACCESS);
  });
});
