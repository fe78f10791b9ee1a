import type { DeviceCredential } from '@varco/domain/access/deviceCredential';
import { DAY_MS, HOUR_MS } from '@varco/domain/common/calendar';
import type { EpochMs } from '@varco/domain/common/fields';

import { handleActivateDevice } from '@/functions/src/devices/activateDevice';
import { handleDisableDevice } from '@/functions/src/devices/disableDevice';

import { createCallerContext } from '../fixtures/adminContext';
import type { CentreFixture } from '../fixtures/centreFixture';
import { createDeviceFixture } from '../fixtures/deviceFixture';
import {
  createMemberFixture,
  type MemberFixture,
  type MemberOptions,
} from '../fixtures/memberFixture';
import { TEST_LOGINS, TEST_PASSWORD } from './testLogins';

export interface SeededMembers {
  /** The member who has a history in every area. */
  regularMember: MemberFixture;
  /** The phone that `regularMember` used until `disabledAt`. */
  previousDevice: { credential: DeviceCredential; disabledAt: EpochMs };
  /** Each with the credential of their newest phone. */
  members: MemberFixture[];
}

const PROFILES = {
  member: {
    name: 'Giulia Rinaldi',
    birthDate: '1991-05-08',
    cardNumber: '0048 2210',
    platform: 'android',
    modelName: 'Galaxy S21',
  },
  newMember: { name: 'Marco Conti', birthDate: '1999-09-17', cardNumber: '0048 2388' },
  newPhone: {
    name: 'Niccolò Ferri',
    birthDate: '1986-02-14',
    cardNumber: '0048 1975',
    platform: 'android',
    modelName: 'Pixel 7',
  },
  disabledPhone: { name: 'Elena Moretti', birthDate: '1979-12-02', cardNumber: '0048 1642' },
  pending: { name: 'Luca Bianchi', birthDate: '1994-03-03', status: 'pending' },
  suspended: {
    name: 'Davide Greco',
    birthDate: '1983-07-29',
    cardNumber: '0048 1307',
    status: 'suspended',
  },
  rejected: { name: 'Paolo Serra', birthDate: '2001-10-11', status: 'rejected' },
} satisfies Record<string, MemberOptions>;

/** Seeds the members that have a test login. */
export async function seedMembers(centre: CentreFixture, now: EpochMs): Promise<SeededMembers> {
  function seedMember(
    loginName: keyof typeof PROFILES,
    accountAgeMs: number,
  ): Promise<MemberFixture> {
    return createMemberFixture(centre, {
      ...PROFILES[loginName],
      email: TEST_LOGINS[loginName],
      password: TEST_PASSWORD,
      createdAt: now - accountAgeMs,
    });
  }

  const regularMember = await seedMember('member', 400 * DAY_MS);
  const previousDevice = { credential: regularMember.credential, disabledAt: now - 180 * DAY_MS };
  regularMember.credential = await createDeviceFixture(regularMember, {
    platform: 'android',
    modelName: 'Pixel 9',
    createdAt: previousDevice.disabledAt,
  });
  await handleActivateDevice(createCallerContext(centre.staff, previousDevice.disabledAt), {
    deviceId: regularMember.credential.deviceCode,
  });

  const newPhoneMember = await seedMember('newPhone', 520 * DAY_MS);
  newPhoneMember.credential = await createDeviceFixture(newPhoneMember, { modelName: 'iPhone 17' });

  const disabledPhoneMember = await seedMember('disabledPhone', 610 * DAY_MS);
  await handleDisableDevice(createCallerContext(centre.staff, now - 2 * DAY_MS), {
    deviceId: disabledPhoneMember.credential.deviceCode,
  });

  const members = [
    regularMember,
    newPhoneMember,
    disabledPhoneMember,
    await seedMember('newMember', DAY_MS),
    await seedMember('pending', HOUR_MS),
    await seedMember('suspended', 700 * DAY_MS),
    await seedMember('rejected', 12 * DAY_MS),
  ];
  return { regularMember, previousDevice, members };
}
